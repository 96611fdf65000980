import json
from datetime import date
from pathlib import Path

import pytest

from app.announcements.enums import SourceStatus
from app.announcements.status import derive_status
from tests.support.announcements import build_announcement

# The app's tests read the same cases, which keeps the two implementations equivalent.
STATUS_CASES = json.loads(Path(__file__).with_name("status_cases.json").read_bytes())


def parse_optional_date(text):
    return date.fromisoformat(text) if text else None


@pytest.mark.parametrize("case", STATUS_CASES, ids=lambda case: case["name"])
def test_derives_status(case):
    announcement = build_announcement(
        apply_start=parse_optional_date(case["applyStart"]),
        apply_end=parse_optional_date(case["applyEnd"]),
        source_status=SourceStatus(case["sourceStatus"]),
    )

    assert derive_status(announcement, date.fromisoformat(case["today"])) == case["expected"]
