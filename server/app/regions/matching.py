"""Finds Gyeonggi cities and districts in addresses, titles and complex names."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from app.regions.aliases import ALIASES_BY_DISTRICT_CODE, NEIGHBORHOODS_BY_DISTRICT_CODE
from app.regions.table import REGION_BY_DISTRICT_CODE, REGIONS, Region
from app.text import clean_text

REGION_BY_STEM = {region.korean_name[:-1]: region for region in REGIONS}

# A name must start a word: 분양주택 contains 양주, and 화성남양 contains 성남.
WORD_START = r"(?:(?<![가-힣])|(?<=경기)|(?<=경기도))"
# Words that start with a place name but mean something else, and 동 names such as 오산동.
HOMONYMS = r"광주 ?광역|고양이|이천[만원]|미사용|김포공항|(?:오산|시흥|양평|성남|하남)동(?![가-힣])"
# The lazy compass prefix reads 서수원 as 수원 and leaves 남양주 whole.
CITY_PATTERN = re.compile(rf"{WORD_START}[동서남북]??(?!{HOMONYMS})({'|'.join(REGION_BY_STEM)})")
ALIAS_PATTERN_BY_DISTRICT_CODE = {
    code: re.compile(rf"{WORD_START}(?!{HOMONYMS})(?:{'|'.join(aliases)})")
    for code, aliases in ALIASES_BY_DISTRICT_CODE.items()
}
OTHER_PROVINCE_PATTERN = re.compile(
    r"(?<![가-힣])(?:서울|인천|부산|대구|대전|울산|세종|강원|충[청북남]|전[라북남]|경[상북남]|제주"
    r"|광주 ?광역|광주시? (?:[동서남북]|광산)구)"
)
# 광주광역시, and neighborhoods in other provinces that have the name of a Gyeonggi city.
NAMESAKE_PATTERN = re.compile(
    r"광주 ?[·ㆍ,/]? ?전남|전남 ?[·ㆍ,/]? ?광주|광주시? (?:[동서남북]|광산)구|광주하남"
    r"|서울 (?:양평|시흥)"
)
PROVINCE_WIDE_PATTERN = re.compile(r"(?:경기도?|도내|수도권) ?(?:내 )?전 ?지?역|31개 ?시\W?군")
LIST_SEPARATOR_PATTERN = re.compile(r"[,·ㆍ‧・･/&+]| 및 ")


@dataclass(frozen=True)
class Location:
    region_code: str
    # The `LAWD_CD`. None if the region has several districts and the text names none of them.
    district_code: str | None = None


def is_outside_gyeonggi(address: str) -> bool:
    return OTHER_PROVINCE_PATTERN.match(clean_text(address)) is not None


def is_province_wide(text: str) -> bool:
    return PROVINCE_WIDE_PATTERN.search(clean_text(text)) is not None


def locate_address(address: str) -> Location | None:
    """Return the location of one postal address, or None if it names no Gyeonggi city."""
    cleaned_address = clean_text(address)
    match = CITY_PATTERN.search(cleaned_address)
    if match is None or is_outside_gyeonggi(cleaned_address):
        return None
    return locate_in_region(REGION_BY_STEM[match[1]], cleaned_address[match.end() :])


def locate_name(name: str) -> Location | None:
    """Return the location of one complex, or None unless `name` identifies exactly one."""
    locations = find_locations(name)
    return locations[0] if len(locations) == 1 else None


def locate_complex(name: str, address: str) -> Location | None:
    if is_outside_gyeonggi(address):
        return None
    return locate_address(address) or locate_name(name)


def find_locations(text: str) -> list[Location]:
    """Return each location that a title or other free text names, in order of appearance."""
    searched_text = NAMESAKE_PATTERN.sub(" ", clean_text(text))
    return deduplicate_locations(
        location
        for list_item in LIST_SEPARATOR_PATTERN.split(searched_text)
        for location in find_cities(list_item) or find_aliases(list_item)
    )


def deduplicate_locations(locations: Iterable[Location | None]) -> list[Location]:
    return list(dict.fromkeys(filter(None, locations)))


def find_cities(text: str) -> list[Location]:
    stems = dict.fromkeys(CITY_PATTERN.findall(text))
    return [locate_in_region(REGION_BY_STEM[stem], text) for stem in stems]


def find_aliases(text: str) -> list[Location]:
    if OTHER_PROVINCE_PATTERN.search(text):
        return []
    return [
        Location(REGION_BY_DISTRICT_CODE[code].code, code)
        for code, pattern in ALIAS_PATTERN_BY_DISTRICT_CODE.items()
        if pattern.search(text)
    ]


def locate_in_region(region: Region, text: str) -> Location:
    if not region.districts:
        return Location(region.code, region.code)
    named_codes = [district.code for district in region.districts if district.korean_name in text]
    codes = named_codes or [code for code in region.district_codes if has_place_name(text, code)]
    return Location(region.code, codes[0] if len(codes) == 1 else None)


def has_place_name(text: str, district_code: str) -> bool:
    aliases = ALIASES_BY_DISTRICT_CODE.get(district_code, ())
    neighborhoods = NEIGHBORHOODS_BY_DISTRICT_CODE.get(district_code, ())
    return any(name in text for name in aliases + neighborhoods)
