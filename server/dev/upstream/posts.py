"""The posts that the fake announcement sites serve."""

from datetime import date, timedelta
from pathlib import Path
from typing import Any, Literal, NamedTuple

import yaml
from fastapi import HTTPException
from pydantic import BaseModel, ConfigDict

from app.announcements.enums import SupplyType

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
DATE_FIELDS = ("posted_date", "apply_start", "apply_end")


class Unit(NamedTuple):
    unit_type: str
    category: str
    area_m2: float
    unit_count: int
    # The deposit, or the sale price in a presale post.
    amount_krw: int
    monthly_rent_krw: int | None = None


class HousingComplex(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    name: str
    address: str
    units: tuple[Unit, ...]

    @property
    def region_name(self) -> str:
        return self.address.split()[1]

    @property
    def unit_count(self) -> int:
        return sum(unit.unit_count for unit in self.units)

    @property
    def area_range(self) -> str:
        areas = [unit.area_m2 for unit in self.units]
        return f"{min(areas)} ~ {max(areas)}"


class Post(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    id: int
    provider: str
    title: str
    supply_type: SupplyType
    posted_date: date
    apply_start: date | None
    apply_end: date | None
    complexes: tuple[HousingComplex, ...] = ()
    # The applicant categories of a post without complexes.
    categories: tuple[str, ...] = ()
    revision_tag: Literal["정정공고", "취소공고"] | None = None
    has_pdf: bool = True

    @property
    def tagged_title(self) -> str:
        return f"[{self.revision_tag}] {self.title}" if self.revision_tag else self.title

    def is_closed(self, today: date) -> bool:
        return self.apply_end is not None and self.apply_end < today

    def get_status_label(self, today: date) -> str:
        if self.is_closed(today):
            return "접수마감"
        return "접수중" if self.apply_start and self.apply_start <= today else "공고중"


def load_sample_posts(site_name: str, today: date) -> list[Post]:
    samples = yaml.safe_load((SAMPLES_DIRECTORY / f"{site_name}.yaml").read_bytes())
    return [
        build_sample_post({"provider": site_name.upper()} | sample, today) for sample in samples
    ]


def build_sample_post(sample: dict[str, Any], today: date) -> Post:
    dates = [None if days is None else today + timedelta(days) for days in sample.pop("days")]
    return Post.model_validate(sample | dict(zip(DATE_FIELDS, dates, strict=True)))


def find_post(posts: list[Post], post_id: int) -> Post:
    post = next((post for post in posts if post.id == post_id), None)
    if post is None:
        raise HTTPException(404, f"No post has id={post_id}")
    return post


def sort_newest_first(posts: list[Post]) -> list[Post]:
    return sorted(posts, key=lambda post: (post.posted_date, post.id), reverse=True)


def get_page_slice(page_number: int, page_size: int) -> slice:
    return slice((page_number - 1) * page_size, page_number * page_size)
