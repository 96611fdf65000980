"""Gyeonggi's 31 cities and counties and their districts, by 법정동 code prefix."""

from dataclasses import dataclass

PROVINCE_CODE = "41"


@dataclass(frozen=True)
class District:
    """A 구 of a large city."""

    code: str
    korean_name: str
    english_name: str


@dataclass(frozen=True)
class Region:
    """A city (시) or county (군)."""

    code: str
    korean_name: str
    english_name: str
    districts: tuple[District, ...] = ()

    @property
    def district_codes(self) -> tuple[str, ...]:
        """The `LAWD_CD` values of transaction data. A region without 구 uses its own code."""
        return tuple(district.code for district in self.districts) or (self.code,)


REGIONS = (
    Region(
        "41110",
        "수원시",
        "Suwon",
        (
            District("41111", "장안구", "Jangan-gu"),
            District("41113", "권선구", "Gwonseon-gu"),
            District("41115", "팔달구", "Paldal-gu"),
            District("41117", "영통구", "Yeongtong-gu"),
        ),
    ),
    Region(
        "41130",
        "성남시",
        "Seongnam",
        (
            District("41131", "수정구", "Sujeong-gu"),
            District("41133", "중원구", "Jungwon-gu"),
            District("41135", "분당구", "Bundang-gu"),
        ),
    ),
    Region("41150", "의정부시", "Uijeongbu"),
    Region(
        "41170",
        "안양시",
        "Anyang",
        (
            District("41171", "만안구", "Manan-gu"),
            District("41173", "동안구", "Dongan-gu"),
        ),
    ),
    Region(
        "41190",
        "부천시",
        "Bucheon",
        (
            District("41192", "원미구", "Wonmi-gu"),
            District("41194", "소사구", "Sosa-gu"),
            District("41196", "오정구", "Ojeong-gu"),
        ),
    ),
    Region("41210", "광명시", "Gwangmyeong"),
    Region("41220", "평택시", "Pyeongtaek"),
    Region("41250", "동두천시", "Dongducheon"),
    Region(
        "41270",
        "안산시",
        "Ansan",
        (
            District("41271", "상록구", "Sangnok-gu"),
            District("41273", "단원구", "Danwon-gu"),
        ),
    ),
    Region(
        "41280",
        "고양시",
        "Goyang",
        (
            District("41281", "덕양구", "Deogyang-gu"),
            District("41285", "일산동구", "Ilsandong-gu"),
            District("41287", "일산서구", "Ilsanseo-gu"),
        ),
    ),
    Region("41290", "과천시", "Gwacheon"),
    Region("41310", "구리시", "Guri"),
    Region("41360", "남양주시", "Namyangju"),
    Region("41370", "오산시", "Osan"),
    Region("41390", "시흥시", "Siheung"),
    Region("41410", "군포시", "Gunpo"),
    Region("41430", "의왕시", "Uiwang"),
    Region("41450", "하남시", "Hanam"),
    Region(
        "41460",
        "용인시",
        "Yongin",
        (
            District("41461", "처인구", "Cheoin-gu"),
            District("41463", "기흥구", "Giheung-gu"),
            District("41465", "수지구", "Suji-gu"),
        ),
    ),
    Region("41480", "파주시", "Paju"),
    Region("41500", "이천시", "Icheon"),
    Region("41550", "안성시", "Anseong"),
    Region("41570", "김포시", "Gimpo"),
    Region(
        "41590",
        "화성시",
        "Hwaseong",
        (
            District("41591", "만세구", "Manse-gu"),
            District("41593", "효행구", "Hyohaeng-gu"),
            District("41595", "병점구", "Byeongjeom-gu"),
            District("41597", "동탄구", "Dongtan-gu"),
        ),
    ),
    Region("41610", "광주시", "Gwangju"),
    Region("41630", "양주시", "Yangju"),
    Region("41650", "포천시", "Pocheon"),
    Region("41670", "여주시", "Yeoju"),
    Region("41800", "연천군", "Yeoncheon"),
    Region("41820", "가평군", "Gapyeong"),
    Region("41830", "양평군", "Yangpyeong"),
)

REGION_BY_CODE = {region.code: region for region in REGIONS}
REGION_BY_DISTRICT_CODE = {code: region for region in REGIONS for code in region.district_codes}
REGION_CODES = tuple(REGION_BY_CODE)
DISTRICT_CODES = tuple(REGION_BY_DISTRICT_CODE)
