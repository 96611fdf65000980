"""Reads `dsSplScdl`, which has one row per complex for rentals and per category for sales."""

from app.announcements.enums import ScheduleStepKind
from app.collector.dates import Period, is_valid_period, parse_date, parse_period_field
from app.collector.schedule import APPLICATION_LABEL, ScheduleEntry
from app.collector.sources.data_go_kr import Record

# Kind, label, start field and end field. LH's two back ends name the document fields differently.
STEP_FIELDS = (
    (ScheduleStepKind.OTHER, "주택 열람", "HS_VIE_ST_DT", "HS_VIE_ED_DT"),
    (
        ScheduleStepKind.SHORTLIST_RESULT,
        "서류제출 대상자 발표",
        "PPR_SBM_OPE_ANC_DT",
        "PPR_SBM_OPE_ANC_DT",
    ),
    (ScheduleStepKind.DOCUMENT_SUBMISSION, "서류 제출", "PPR_ACP_ST_DT", "PPR_ACP_CLSG_DT"),
    (ScheduleStepKind.FINAL_RESULT, "당첨자 발표", "PZWR_ANC_DT", "PZWR_ANC_DT"),
    (
        ScheduleStepKind.DOCUMENT_SUBMISSION,
        "당첨자 서류 제출",
        "PZWR_PPR_SBM_ST_DT",
        "PZWR_PPR_SBM_ED_DT",
    ),
    (ScheduleStepKind.CONTRACT, "계약", "CTRT_ST_DT", "CTRT_ED_DT"),
)


def parse_schedule_record(record: Record) -> list[ScheduleEntry]:
    target = record["HS_SBSC_ACP_TRG_CD_NM"] or record["SBD_LGO_NM"]
    steps = [(ScheduleStepKind.APPLICATION, APPLICATION_LABEL, read_application_period(record))]
    steps += [(kind, label, read_period(record, *fields)) for kind, label, *fields in STEP_FIELDS]
    return [ScheduleEntry(kind, label, period, target) for kind, label, period in steps if period]


def read_application_period(record: Record) -> Period | None:
    """`ACP_DTTM` repeats the dates with times of day, or holds only `~`."""
    dated_period = read_period(record, "SBSC_ACP_ST_DT", "SBSC_ACP_CLSG_DT")
    return parse_period_field(record["ACP_DTTM"]) or dated_period


def read_period(record: Record, start_field: str, end_field: str) -> Period | None:
    period = Period(parse_date(record[start_field]), end_date=parse_date(record[end_field]))
    return period if is_valid_period(period) else None
