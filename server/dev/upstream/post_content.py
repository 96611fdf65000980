"""The supply table, conditions, schedule and documents of a fake post, and its PDF."""

from datetime import time, timedelta
from functools import lru_cache

import yaml
from fastapi import Response
from pydantic import BaseModel

from app.announcements.content import (
    AnnouncementContent,
    EligibilityItem,
    RequiredDocument,
    ScheduleStep,
    SupplyUnit,
)
from app.announcements.enums import ScheduleStepKind, SupplyType
from dev.upstream.pdf import render_announcement_pdf
from dev.upstream.posts import SAMPLES_DIRECTORY, Post

# GH's detail page states the file size. With a fixed size, it need not wait for the rendering.
PDF_SIZE_BYTES = 180_000
OPENING_TIME = time(10)
CLOSING_TIME = time(17)
# Kind, label, and the first and last day as offsets from the application deadline.
STEPS_AFTER_DEADLINE = (
    (ScheduleStepKind.SHORTLIST_RESULT, "서류제출대상자 발표", 9, None),
    (ScheduleStepKind.DOCUMENT_SUBMISSION, "서류제출", 12, 18),
    (ScheduleStepKind.FINAL_RESULT, "당첨자 발표", 84, None),
    (ScheduleStepKind.CONTRACT, "계약체결", 98, 100),
)


class CategoryRequirements(BaseModel):
    conditions: list[str]
    documents: list[RequiredDocument]


class Requirements(BaseModel):
    common_documents: list[RequiredDocument]
    categories: dict[str, CategoryRequirements]


REQUIREMENTS = Requirements.model_validate(
    yaml.safe_load((SAMPLES_DIRECTORY / "requirements.yaml").read_bytes())
)


def list_categories(post: Post) -> list[str]:
    names = {unit.category for housing in post.complexes for unit in housing.units}
    return [name for name in REQUIREMENTS.categories if name in names or name in post.categories]


def build_supply_units(post: Post) -> list[SupplyUnit]:
    is_sale = post.supply_type is SupplyType.PRESALE
    return [
        SupplyUnit(
            complex_name=housing.name,
            unit_type=unit.unit_type,
            category=unit.category,
            exclusive_area_m2=unit.area_m2,
            units=unit.unit_count,
            deposit_krw=None if is_sale else unit.amount_krw,
            monthly_rent_krw=unit.monthly_rent_krw,
            sale_price_krw=unit.amount_krw if is_sale else None,
        )
        for housing in post.complexes
        for unit in housing.units
    ]


def build_eligibility_items(post: Post) -> list[EligibilityItem]:
    return [
        EligibilityItem(category=category, text=text, order=order)
        for category in list_categories(post)
        for order, text in enumerate(REQUIREMENTS.categories[category].conditions)
    ]


def build_schedule(post: Post) -> dict[ScheduleStepKind, ScheduleStep]:
    """Return every step. A post without a deadline has no dates for the later ones."""
    application = ScheduleStep(
        kind=ScheduleStepKind.APPLICATION,
        label="신청접수",
        date=post.apply_start,
        time=OPENING_TIME,
        end_date=post.apply_end,
        end_time=CLOSING_TIME,
    )
    schedule = {application.kind: application}
    for kind, label, start_offset, end_offset in STEPS_AFTER_DEADLINE:
        step = schedule[kind] = ScheduleStep(kind=kind, label=label)
        if post.apply_end:
            step.date = post.apply_end + timedelta(start_offset)
            step.end_date = post.apply_end + timedelta(end_offset) if end_offset else None
    return schedule


def format_step_period(step: ScheduleStep) -> str:
    """Write the period as GH's pages and LH's API do: `2027.01.25 10:00 ~ 2027.01.27 17:00`."""
    if step.date is None:
        return ""
    start = f"{step.date:%Y.%m.%d} {OPENING_TIME:%H:%M}"
    if step.end_date:
        return f"{start} ~ {step.end_date:%Y.%m.%d} {CLOSING_TIME:%H:%M}"
    return f"{start} ~" if step.kind is ScheduleStepKind.APPLICATION else start


def build_documents(post: Post) -> list[RequiredDocument]:
    document_by_name = {
        document.name: document
        for category in list_categories(post)
        for document in REQUIREMENTS.categories[category].documents
    }
    return [*REQUIREMENTS.common_documents, *document_by_name.values()]


def build_content(post: Post) -> AnnouncementContent:
    return AnnouncementContent(
        supply_units=build_supply_units(post),
        eligibility_items=build_eligibility_items(post),
        schedule_steps=list(build_schedule(post).values()),
        required_documents=build_documents(post),
    )


@lru_cache
def render_post_pdf(post: Post) -> bytes:
    pdf_bytes = render_announcement_pdf(post.tagged_title, post.posted_date, build_content(post))
    # White space before the final keyword changes no object's offset.
    objects, keyword, ending = pdf_bytes.rpartition(b"startxref")
    return objects + b"\n" * (PDF_SIZE_BYTES - len(pdf_bytes)) + keyword + ending


def create_pdf_response(post: Post) -> Response:
    return Response(render_post_pdf(post), media_type="application/octet-stream")
