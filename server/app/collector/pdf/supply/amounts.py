"""Reads and validates the amounts of one table row. One doubtful amount rejects all of them."""

import re

from app.announcements.content import UnitPrice
from app.collector.pdf.layout.tables import Cell
from app.collector.pdf.supply.columns import Column, Role, select_columns
from app.collector.pdf.supply.numbers import parse_amount

# Each range spans less than a factor of 1,000, so that confusing 원 with 천원 falls outside it.
PLAUSIBLE_RANGES_KRW = {
    Role.DEPOSIT: range(1_000_000, 1_000_000_000),
    Role.RENT: range(10_000, 10_000_000),
    Role.SALE_PRICE: range(50_000_000, 5_000_000_000),
}
ABSENT_AMOUNT_PATTERN = re.compile(r"[-‑–0]|(?:해당)?없음")


def read_price(row: list[Cell], columns: list[Column]) -> UnitPrice:
    """Return a price without amounts if any check fails."""
    total_role = Role.DEPOSIT if select_columns(columns, Role.DEPOSIT) else Role.SALE_PRICE
    totals = read_amounts(row, columns, total_role)
    rents = read_amounts(row, columns, Role.RENT)
    installments = read_amounts(row, columns, Role.INSTALLMENT)
    if not is_plausible(totals, total_role) or (rents and not is_plausible(rents, Role.RENT)):
        return UnitPrice()
    if has_unreadable_rent(columns):
        return UnitPrice()
    if len(installments) > 1 and sum(amount or 0 for amount in installments) != totals[0]:
        return UnitPrice()
    if total_role is Role.SALE_PRICE:
        return UnitPrice(sale_price_krw=None if rents else totals[0])
    return UnitPrice(deposit_krw=totals[0], monthly_rent_krw=rents[0] if rents else None)


def read_amounts(row: list[Cell], columns: list[Column], role: Role) -> list[int | None]:
    """Return one value for each cell with `role`: None if unreadable, and nothing for a dash."""
    units_by_cell = {
        row[column.index]: column.krw_per_unit for column in select_columns(columns, role)
    }
    return [
        parse_amount(get_amount_text(cell), krw_per_unit)
        for cell, krw_per_unit in units_by_cell.items()
        if not ABSENT_AMOUNT_PATTERN.fullmatch(cell.compact_text)
    ]


def get_amount_text(cell: Cell) -> str:
    """Thousands separators prove that digits belong together, despite gaps or a line break."""
    return cell.compact_text if cell.lines and "," in cell.lines[0].text else cell.spaced_text


def has_unreadable_rent(columns: list[Column]) -> bool:
    """A deposit without the rent that the table mentions would look like a rent-free home."""
    mentions_rent = any("임대료" in "".join(column.path) for column in columns)
    return mentions_rent and not select_columns(columns, Role.RENT)


def is_plausible(amounts: list[int | None], role: Role) -> bool:
    return len(amounts) == 1 and (amounts[0] or 0) in PLAUSIBLE_RANGES_KRW[role]
