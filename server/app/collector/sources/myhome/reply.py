"""Parses the replies of 마이홈's rental and sale APIs, which have one record per complex."""

import unicodedata
from dataclasses import dataclass

import httpx

from app.announcements.content import AnnouncementContent, SupplyUnit
from app.announcements.enums import ScheduleStepKind
from app.collector.classification import (
    classify_status,
    classify_supply_type,
    is_recruitment,
    is_revision_title,
)
from app.collector.dates import Period, is_valid_period, parse_period
from app.collector.fields import (
    is_source_id,
    parse_optional_date,
    require_date,
    require_source_id,
    require_text,
)
from app.collector.http_client import ParseError
from app.collector.posts import ListPage, ListRow, PostDetail, PostId, Site, parse_list_rows
from app.collector.schedule import (
    APPLICATION_LABEL,
    ScheduleEntry,
    build_schedule_steps,
    get_application_window,
)
from app.collector.sources.data_go_kr import Record, load_reply, read_records
from app.collector.supply import assign_location, parse_integer
from app.collector.urls import parse_web_url
from app.regions.matching import (
    Location,
    deduplicate_locations,
    find_locations,
    is_outside_gyeonggi,
    locate_complex,
    locate_name,
)
from app.text import clean_text

SUCCESS_CODE = "00"
NO_DATA_CODE = "03"
# Only the sale API's records lack `suplyTyNm` and the rent fields.
SALE_TYPE_NAME = "분양주택"
NAMES_BY_PROVIDER = {"LH": ("LH", "한국토지주택공사"), "GH": ("GH", "경기주택도시공사")}
SITE_AND_ID_PARAM_BY_PROVIDER = {"LH": (Site.LH, "panId"), "GH": (Site.GH, "pbancNo")}


@dataclass(frozen=True)
class Reply:
    records: list[Record]
    total_count: int


def parse_reply(body: bytes) -> Reply:
    match load_reply(body):
        case {"response": {"header": {"resultCode": str(code)}}} if code == NO_DATA_CODE:
            return Reply([], 0)
        case {"response": {"header": {"resultCode": code}}} if code != SUCCESS_CODE:
            raise ParseError(f"the reply has resultCode={code!r}, expected {SUCCESS_CODE!r}")
        case {"response": {"body": {"totalCount": total_count} as reply_body}}:
            reply = Reply(
                read_records(reply_body.get("item")), parse_integer(str(total_count)) or 0
            )
            if reply.total_count and not reply.records:
                raise ParseError(f"the reply has totalCount={reply.total_count} but no item")
            return reply
    raise ParseError("the reply has no response.body.totalCount")


def group_records(records: list[Record]) -> ListPage:
    records_by_id: dict[str, list[Record]] = {}
    for record in records:
        records_by_id.setdefault(record["pblancId"], []).append(record)
    return parse_list_rows(records_by_id.values(), parse_post, has_next_page=False)


def parse_post(records: list[Record]) -> ListRow:
    record = records[0]
    title = require_text("pblancNm", clean_text(record["pblancNm"]))
    provider = normalize_provider(require_text("suplyInsttNm", record["suplyInsttNm"]))
    type_name = record["suplyTyNm"] or ("" if "rentGtn" in record else SALE_TYPE_NAME)
    url = parse_web_url(record["url"]) or parse_web_url(record["pcUrl"])
    if url is None:
        raise ParseError("neither url nor pcUrl is an HTTP or HTTPS URL")
    return ListRow(
        site=Site.MYHOME,
        source_id=require_source_id("pblancId", record["pblancId"]),
        provider=provider,
        title=title,
        supply_type=classify_supply_type(type_name, title),
        is_recruitment=is_recruitment(type_name, title),
        status=classify_status("", f"{record['sttusNm']} {title}"),
        source_url=str(url),
        posted_date=require_date("rcritPblancDe", record["rcritPblancDe"]),
        is_revision=is_revision_title(f"{record['sttusNm']} {title}"),
        linked_ids=find_linked_ids(provider, url, record["beforePblancId"]),
        embedded_detail=parse_detail(records),
    )


def normalize_provider(name: str) -> str:
    """A copy merges with the provider's own post only if both spell the provider alike."""
    normalized_name = unicodedata.normalize("NFKC", name).upper()
    for provider, names in NAMES_BY_PROVIDER.items():
        if normalized_name.startswith(names):
            return provider
    return name


def find_linked_ids(provider: str, url: httpx.URL, previous_id: str) -> list[PostId]:
    """Return the provider's own post, and the 마이홈 post that this one corrects."""
    post_ids = [PostId(Site.MYHOME, previous_id)]
    if provider in SITE_AND_ID_PARAM_BY_PROVIDER:
        site, param_name = SITE_AND_ID_PARAM_BY_PROVIDER[provider]
        post_ids.insert(0, PostId(site, url.params.get(param_name, "")))
    return [post_id for post_id in post_ids if is_source_id(post_id.source_id)]


def parse_detail(all_records: list[Record]) -> PostDetail:
    local_records = [
        record for record in all_records if not is_outside_gyeonggi(read_address(record))
    ]
    records = local_records or all_records
    entries = [entry for record in records for entry in parse_schedule_entries(record)]
    units = [unit for unit in map(parse_supply_unit, records) if unit != SupplyUnit()]
    return PostDetail(
        window=get_application_window(entries),
        content=AnnouncementContent(
            supply_units=units, schedule_steps=build_schedule_steps(entries)
        ),
        complex_locations=deduplicate_locations(
            [*map(locate_record, records), *map(find_conflicting_location, records)]
        ),
        is_outside_gyeonggi=not local_records,
    )


def parse_schedule_entries(record: Record) -> list[ScheduleEntry]:
    window = Period(
        start_date=parse_optional_date("beginDe", record["beginDe"]),
        end_date=parse_optional_date("endDe", record["endDe"]),
    )
    steps = (
        (ScheduleStepKind.APPLICATION, APPLICATION_LABEL, window),
        (ScheduleStepKind.FINAL_RESULT, "당첨자 발표", parse_period(record["przwnerPresnatnDe"])),
    )
    return [
        ScheduleEntry(kind, label, period, record["hsmpNm"])
        for kind, label, period in steps
        if period and is_valid_period(period)
    ]


def parse_supply_unit(record: Record) -> SupplyUnit:
    deposit, monthly_rent = parse_integer(record["rentGtn"]), parse_integer(record["mtRntchrg"])
    unit = SupplyUnit(
        complex_name=record["hsmpNm"] or record["signguNm"] or None,
        units=parse_integer(record["sumSuplyCo"]),
        deposit_krw=deposit,
        monthly_rent_krw=monthly_rent,
        is_minimum_amount=deposit is not None or monthly_rent is not None,
    )
    return assign_location(unit, locate_record(record))


def locate_record(record: Record) -> Location | None:
    return locate_complex(record["hsmpNm"], read_address(record))


def find_conflicting_location(record: Record) -> Location | None:
    """Return the city that the title and the complex both name, if the address is in another.

    마이홈 has listed a sale in 의정부 under an address in 남양주.
    """
    address_location, name_location = locate_record(record), locate_name(record["hsmpNm"])
    if address_location is None or name_location is None:
        return None
    title_codes = {location.region_code for location in find_locations(record["pblancNm"])}
    is_conflict = name_location.region_code in title_codes - {address_location.region_code}
    return name_location if is_conflict else None


def read_address(record: Record) -> str:
    return f"{record['brtcNm']} {record['signguNm']} {record['fullAdres']}"
