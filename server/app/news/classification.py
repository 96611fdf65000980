"""Decides from a headline whether an article is about housing, and which tag it has."""

import re

from app.news.schemas import NewsTag
from app.regions.matching import find_cities

HOUSING_PATTERN = re.compile(
    r"주택|주거|부동산|아파트|오피스텔|집값|내\s?집|청약|분양|전세|월세|임대|임차인|세입자|입주자"
    r"|재건축|재개발|신도시|공공택지|공시가격|특별공급|토지거래허가|(?<![A-Za-z])[LG]H(?![A-Za-z])"
    # A supply target, as in "26.8만호".
    r"|\d\s?[만천]\s?호"
)
# Phrases about other subjects that contain one of the housing terms.
UNRELATED_PATTERN = re.compile(
    r"전세\s?버스|전세기(?![간금준])|전세계(?!약)|주거래|청약\s?철회|공모주\s?청약|혁신도시"
    r"|(?:농기계|장비|차량|자전거|농지|텃밭|농장|동물|[려기][견묘]|묘목|산업단지|산단|용지)"
    r"\s?(?:무상\s?|무료\s?)?(?:임대|분양)"
)
SUBSCRIPTION_PATTERN = re.compile(r"청약|입주자|특별공급|우선공급|당첨|모집\s?공고|입주\s?자격")
PROVINCE_PATTERN = re.compile(
    # After an industry's name, 경기 means the business cycle.
    r"(?<!부동산 )(?<!건설 )(?<!주택 )\b경기(?:도|주택도시|행복주택|\s?(?:남부|북부|지역|광주))"
    r"|(?<![A-Za-z])GH(?![A-Za-z])"
)
# In national news, 광주 alone is the metropolitan city, not the city in Gyeonggi.
GWANGJU_REGION_CODE = "41610"


def is_housing_title(title: str) -> bool:
    return HOUSING_PATTERN.search(UNRELATED_PATTERN.sub(" ", title)) is not None


def classify_title(title: str, default_tag: NewsTag) -> NewsTag:
    if SUBSCRIPTION_PATTERN.search(title):
        return NewsTag.SUBSCRIPTION
    if has_gyeonggi_name(title):
        return NewsTag.GYEONGGI
    return default_tag


def has_gyeonggi_name(title: str) -> bool:
    region_codes = {city.region_code for city in find_cities(title)} - {GWANGJU_REGION_CODE}
    return bool(region_codes or PROVINCE_PATTERN.search(title))
