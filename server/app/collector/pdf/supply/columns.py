"""Assigns a role to each column of a table from its header path."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from itertools import takewhile

from app.announcements.unit_matching import APPLICANT_GROUP_PATTERN
from app.collector.pdf.supply.headers import DataTable, HeaderPath
from app.collector.pdf.supply.numbers import parse_money_unit


class Role(Enum):
    IGNORED = auto()
    UNRECOGNIZED = auto()
    REGION = auto()
    COMPLEX = auto()
    UNIT_TYPE = auto()
    CATEGORY = auto()
    AREA = auto()
    COUNT = auto()
    DEPOSIT = auto()
    RENT = auto()
    SALE_PRICE = auto()
    INSTALLMENT = auto()


# The first pattern found in the header path, joined with ">", gives the role.
ROLE_PATTERNS = (
    # Conversions between deposit and rent, caps, examples and superseded values.
    (
        Role.IGNORED,
        r"(?<!분양)전환(?!전)|최대|최소|추가납부|증액|감액|증감|한도|상한|하한|할증|예시|가정\)",
    ),
    (
        Role.IGNORED,
        r"정정전|변경전|당초|시세|감정|확장|옵션|관리비(?!별도|제외)|부가세(?!포함|별도)",
    ),
    (Role.INSTALLMENT, r"계약금|중도금|잔금|융자금|주택도시기금"),
    (Role.IGNORED, r"(?:연|년|연간|년간|총)임대료|임대료.*(?:[년연]\)|총액)"),
    (Role.DEPOSIT, r"(?:보증금|전세금)(?!.*임대료)"),
    (Role.RENT, r"(?:^|>)(?![^>]*보증금)[^>]*(?:임대료|월세)"),
    (Role.SALE_PRICE, r"(?:주택가격|분양가|공급금액|공급가격|예정가격)[^>]*(?:>[합총]?계)?$"),
    (Role.AREA, r"전용(?:면적)?(?:\([^>]*\))?$"),
    (Role.IGNORED, r"건설|기존|대기|현재|공고일"),
    (
        Role.IGNORED,
        r"차후|총세대|단지규모|(?<!계)층|면적|(?:^|>)공가[^>]*$|잔여예비|비고",
    ),
    (
        Role.COUNT,
        r"모집(?!단위|대상$|지역|계층)|(?:공급|임대|금회)[^>]*(?:호수|세대|물량)|금회공급|^합?계$",
    ),
    (Role.IGNORED, r"호수|세대수"),
    (Role.COMPLEX, r"(?:단지|블록|블럭|지구|주택명|BL)(?:명|이름)?(?:\([^>]*\))?$"),
    (Role.UNIT_TYPE, r"공급형|주택형|형별|타입|평형|신청형|(?i:type)|^호실|상가번호"),
    (Role.REGION, r"(?:지역|시·?군(?:·?구)?|지자체)명?$"),
    (Role.CATEGORY, r"대상|계층|구분|구간|순위|자격|소득|공급유형|신청유형"),
)
AMOUNT_LABEL_PATTERN = re.compile(
    r"보증금|전세금|임대료|월세|가격|분양가|금액|계약금|중도금|잔금|융자금"
)
GENERIC_LABEL_PATTERN = re.compile(r"(?:기본|표준)?임대조건|\((?:단위:)?[천만]?원\)")
TOTAL_PATTERN = re.compile(r"[합소총]?계(?:\(.*\))?")
UNIT_TYPE_PATTERN = re.compile(r"\d{2,3}(?:\.\d+)?(?:[A-Za-z형㎡(]|$)|\d+호")
ROOM_NUMBER_PATTERN = re.compile(r"B?\d[01]\d호")
CATEGORY_PATTERN = re.compile(
    rf"{APPLICANT_GROUP_PATTERN.pattern}|소득|\W?[가나]\W?군|\d구간|\d순위"
)


@dataclass(frozen=True)
class Column:
    index: int
    role: Role
    path: HeaderPath
    group: str
    """The applicant category in the header of an amount, such as 가군. Often empty."""
    krw_per_unit: int


def classify_columns(table: DataTable) -> list[Column]:
    is_for_sale = any("분양" in "".join(path) for path in table.header_paths)
    columns = []
    for index, path in enumerate(table.header_paths):
        role = refine_role(classify_header(path), [row[index].compact_text for row in table.rows])
        # The reserve price of an auction is a sale price only if the table is about a sale.
        if role is Role.SALE_PRICE and "예정가격" in "".join(path) and not is_for_sale:
            role = Role.IGNORED
        krw_per_unit = find_money_unit(path, table.unit_note)
        columns.append(Column(index, role, path, get_column_group(path), krw_per_unit))
    return columns


def classify_header(path: HeaderPath) -> Role:
    text = ">".join(path)
    return next(
        (role for role, pattern in ROLE_PATTERNS if re.search(pattern, text)), Role.UNRECOGNIZED
    )


def refine_role(role: Role, cell_texts: list[str]) -> Role:
    """Headers such as 구분 or 유형 are too vague, so the column's cells decide."""
    type_count = sum(bool(UNIT_TYPE_PATTERN.match(text)) for text in cell_texts)
    if role is Role.CATEGORY and type_count > len(cell_texts) / 2:
        return Role.UNIT_TYPE
    if role is Role.UNRECOGNIZED and all(map(ROOM_NUMBER_PATTERN.fullmatch, cell_texts)):
        return Role.UNIT_TYPE
    if role is Role.UNRECOGNIZED and any(map(CATEGORY_PATTERN.match, cell_texts)):
        return Role.CATEGORY
    return role


def find_money_unit(path: HeaderPath, unit_note: str) -> int:
    """Default to won: an amount that is really in thousands then fails the range check."""
    return next(filter(None, map(parse_money_unit, [*reversed(path), unit_note])), 1)


def get_column_group(path: HeaderPath) -> str:
    labels = list(takewhile(lambda label: not AMOUNT_LABEL_PATTERN.search(label), path))
    labels += filter(CATEGORY_PATTERN.match, path[len(labels) + 1 :])
    return " ".join(GENERIC_LABEL_PATTERN.sub("", label) for label in labels).strip()


def select_columns(columns: list[Column], role: Role) -> list[Column]:
    return [column for column in columns if column.role is role]


def select_count_columns(columns: list[Column]) -> list[Column]:
    """Return the columns whose sum is the number of households recruited in this round."""
    candidates = select_columns(columns, Role.COUNT)
    if not select_columns(columns, Role.REGION):
        # Only in a table of cities does a bare 계 count households.
        candidates = [
            column for column in candidates if not TOTAL_PATTERN.fullmatch(column.path[0])
        ]
    for keyword in ("모집", "금회"):
        if preferred := [column for column in candidates if keyword in "".join(column.path)]:
            candidates = preferred
            break
    if totals := [column for column in candidates if TOTAL_PATTERN.fullmatch(column.path[-1])]:
        return [min(totals, key=lambda column: len(column.path))]
    return [column for column in candidates if column.path[0] == candidates[0].path[0]]
