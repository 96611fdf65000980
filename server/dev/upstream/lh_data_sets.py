"""The data sets of LH's detail and supply APIs. Sales and rentals use different field names."""

from datetime import date

from app.announcements.enums import ScheduleStepKind, SupplyType
from dev.upstream.post_content import build_eligibility_items, build_schedule, format_step_period
from dev.upstream.posts import HousingComplex, Post, Unit

Row = dict[str, str]
DataSets = dict[str, list[Row]]

COMPACT_DATE_FORMAT = "%Y%m%d"
DOTTED_DATE_FORMAT = "%Y.%m.%d"


def format_dates(date_format: str, **date_by_field: date | None) -> Row:
    return {field: day.strftime(date_format) if day else "" for field, day in date_by_field.items()}


def build_detail_data_sets(post: Post, pdf_url: str) -> DataSets:
    attachment = {
        "AHFL_URL": pdf_url,
        "CMN_AHFL_NM": f"{post.title}.pdf",
        "SL_PAN_AHFL_DS_CD_NM": "정정공고문(PDF)" if post.revision_tag else "공고문(PDF)",
    }
    data_sets = {"dsSplScdl": [build_schedule_row(post)], "dsAhflInfo": [attachment]}
    if post.supply_type in (SupplyType.PURCHASED, SupplyType.JEONSE):
        conditions = "\n".join(item.text for item in build_eligibility_items(post))
        data_sets["dsEtcList"] = [{"PAN_ETC_INF_CD_NM": "공통신청자격", "ETC_CTS": conditions}]
    else:
        data_sets["dsSbd"] = [build_complex_row(post, housing) for housing in post.complexes]
    return data_sets


def build_schedule_row(post: Post) -> Row:
    schedule = build_schedule(post)
    submission = schedule[ScheduleStepKind.DOCUMENT_SUBMISSION]
    row = {"ACP_DTTM": format_step_period(schedule[ScheduleStepKind.APPLICATION])}
    common_dates = {
        "PZWR_ANC_DT": schedule[ScheduleStepKind.FINAL_RESULT].date,
        "CTRT_ST_DT": schedule[ScheduleStepKind.CONTRACT].date,
        "CTRT_ED_DT": schedule[ScheduleStepKind.CONTRACT].end_date,
    }
    if post.supply_type is SupplyType.PRESALE:
        row["HS_SBSC_ACP_TRG_CD_NM"] = "일반공급"
        return row | format_dates(
            COMPACT_DATE_FORMAT,
            PZWR_PPR_SBM_ST_DT=submission.date,
            PZWR_PPR_SBM_ED_DT=submission.end_date,
            **common_dates,
        )
    return row | format_dates(
        DOTTED_DATE_FORMAT,
        SBSC_ACP_ST_DT=post.apply_start,
        SBSC_ACP_CLSG_DT=post.apply_end,
        PPR_SBM_OPE_ANC_DT=schedule[ScheduleStepKind.SHORTLIST_RESULT].date,
        PPR_ACP_ST_DT=submission.date,
        PPR_ACP_CLSG_DT=submission.end_date,
        **common_dates,
    )


def build_complex_row(post: Post, housing: HousingComplex) -> Row:
    locality, _, lot_number = housing.address.rpartition(" ")
    if post.supply_type is SupplyType.PRESALE:
        return {"BZDT_NM": housing.name, "LCT_ARA_ADR": locality, "LCT_ARA_DTL_ADR": lot_number}
    return {"LCC_NT_NM": housing.name, "LGDN_ADR": locality, "LGDN_DTL_ADR": lot_number}


def build_supply_row(post: Post, housing: HousingComplex, unit: Unit) -> Row:
    if post.supply_type is SupplyType.PRESALE:
        return {
            "BZDT_NM": housing.name,
            "HTY_NM": unit.unit_type,
            "RSDN_DDO_AR": str(unit.area_m2),
            "SIL_HSH_CNT": str(unit.unit_count),
            "SIL_AMT": str(unit.amount_krw),
        }
    if post.supply_type is SupplyType.PURCHASED:
        min_area_m2 = int(unit.area_m2) // 10 * 10
        return {
            "SGG_NM": f"경기도 {housing.region_name}",
            "DNG_HS_ADR": housing.name,
            "HTY_DS_NM": f"{min_area_m2}~{min_area_m2 + 10}㎡",
            "LTR_SPL_RMNO": str(unit.unit_count),
        }
    return {
        "SBD_LGO_NM": housing.name,
        "HTY_NNA": f"{unit.unit_type}({unit.category})",
        "DDO_AR": str(unit.area_m2),
        "NOW_HSH_CNT": str(unit.unit_count),
        "LS_GMY": "공고문 참조",
        "RFE": "공고문 참조",
    }
