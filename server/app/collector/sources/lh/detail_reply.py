"""Combines the replies of LH's detail and supply APIs for one post."""

from app.announcements.content import AnnouncementContent, EligibilityItem
from app.collector.attachments import Attachment, select_announcement_pdf
from app.collector.posts import PostDetail
from app.collector.schedule import build_schedule_steps, get_application_window
from app.collector.sources.data_go_kr import Record
from app.collector.sources.lh.envelope import OFFICIAL_URL, parse_data_sets
from app.collector.sources.lh.schedule import parse_schedule_record
from app.collector.sources.lh.supply import parse_supply_units, read_first
from app.collector.urls import resolve_site_url
from app.regions.matching import (
    Location,
    deduplicate_locations,
    find_locations,
    is_outside_gyeonggi,
    is_province_wide,
    locate_complex,
)

DEFAULT_ELIGIBILITY_CATEGORY = "공통신청자격"


def parse_detail_replies(
    detail_body: bytes, supply_body: bytes, base_url: str = OFFICIAL_URL
) -> PostDetail:
    data_sets = parse_data_sets(detail_body)
    complexes = [read_name_and_address(record) for record in data_sets["dsSbd"]]
    units = parse_supply_units(parse_data_sets(supply_body), dict(complexes))
    entries = [entry for row in data_sets["dsSplScdl"] for entry in parse_schedule_record(row)]
    area_text = ", ".join(record["ARAG_RCR_HSH_CTS"] for record in data_sets["dsEtcInfo"])
    return PostDetail(
        window=get_application_window(entries),
        content=AnnouncementContent(
            supply_units=units,
            eligibility_items=parse_eligibility_items(data_sets["dsEtcList"]),
            schedule_steps=build_schedule_steps(entries),
        ),
        pdf=select_announcement_pdf(parse_attachments(data_sets["dsAhflInfo"], base_url)),
        complex_locations=deduplicate_locations(
            [locate_complex(name, address) for name, address in complexes]
            + [Location(unit.region_code, unit.district_code) for unit in units if unit.region_code]
        ),
        text_locations=find_locations(area_text),
        is_province_wide=is_province_wide(area_text),
        is_outside_gyeonggi=bool(complexes)
        and all(is_outside_gyeonggi(address) for _, address in complexes),
    )


def read_name_and_address(record: Record) -> tuple[str, str]:
    address = read_first(record, "LGDN_ADR", "LCT_ARA_ADR")
    address_detail = read_first(record, "LGDN_DTL_ADR", "LCT_ARA_DTL_ADR")
    return read_first(record, "LCC_NT_NM", "BZDT_NM"), f"{address} {address_detail}".strip()


def parse_eligibility_items(records: list[Record]) -> list[EligibilityItem]:
    return [
        EligibilityItem(
            category=record["PAN_ETC_INF_CD_NM"] or DEFAULT_ELIGIBILITY_CATEGORY,
            text=record["ETC_CTS"],
            order=index,
        )
        for index, record in enumerate(records)
        if record["ETC_CTS"]
    ]


def parse_attachments(records: list[Record], base_url: str) -> list[Attachment]:
    return [
        Attachment(name=record["CMN_AHFL_NM"], url=url, label=record["SL_PAN_AHFL_DS_CD_NM"])
        for record in records
        if (url := resolve_site_url(record["AHFL_URL"], base_url, OFFICIAL_URL))
    ]
