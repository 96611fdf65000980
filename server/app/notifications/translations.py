"""The `str.format` templates of push texts."""

from collections.abc import Callable
from dataclasses import dataclass

from app.announcements.enums import SupplyType
from app.devices.enums import Language
from app.regions.table import Region


@dataclass(frozen=True)
class Translation:
    heading: str
    unknown_region_heading: str
    province: str
    several_regions: str
    date: str
    window: str
    one_day_window: str
    window_without_start: str
    window_without_end: str
    get_region_name: Callable[[Region], str]
    supply_types: dict[SupplyType, str]


TRANSLATIONS = {
    Language.KOREAN: Translation(
        heading="{region} {supply_type} 새 공고",
        unknown_region_heading="{supply_type} 새 공고 (지역 확인)",
        province="경기 전역",
        several_regions="{region} 외 {other_count}곳",
        date="{date.month}.{date.day}",
        window="접수 {start} ~ {end}",
        one_day_window="접수 {start} 하루",
        window_without_start="접수 {end}까지",
        window_without_end="접수 {start}부터",
        get_region_name=lambda region: region.korean_name,
        supply_types={
            SupplyType.HAPPY: "행복주택",
            SupplyType.NATIONAL: "국민임대",
            SupplyType.INTEGRATED: "통합공공임대",
            SupplyType.PERMANENT: "영구임대",
            SupplyType.PURCHASED: "매입임대",
            SupplyType.JEONSE: "전세임대",
            SupplyType.LONG_TERM_JEONSE: "장기전세",
            SupplyType.PRESALE: "분양",
            SupplyType.COMMERCIAL: "상가임대",
            SupplyType.OTHER: "기타",
        },
    ),
    Language.ENGLISH: Translation(
        heading="New in {region}: {supply_type}",
        unknown_region_heading="New: {supply_type} (check the region)",
        province="all of Gyeonggi",
        several_regions="{region} and {other_count} more",
        date="{date:%b} {date.day}",
        window="Apply {start} – {end}",
        one_day_window="Apply on {start} only",
        window_without_start="Apply by {end}",
        window_without_end="Apply from {start}",
        get_region_name=lambda region: region.english_name,
        supply_types={
            SupplyType.HAPPY: "Happy housing",
            SupplyType.NATIONAL: "National rental",
            SupplyType.INTEGRATED: "Integrated rental",
            SupplyType.PERMANENT: "Permanent rental",
            SupplyType.PURCHASED: "Purchased rental",
            SupplyType.JEONSE: "Jeonse rental",
            SupplyType.LONG_TERM_JEONSE: "Long-term jeonse",
            SupplyType.PRESALE: "Presale",
            SupplyType.COMMERCIAL: "Commercial rental",
            SupplyType.OTHER: "Other",
        },
    ),
}
