"""Relates the versions of a post. LH posts a revision without a reference to the original."""

from collections.abc import Mapping
from datetime import timedelta

from app.announcements.enums import SourceStatus
from app.collector.classification import split_title_words
from app.collector.posts import ListRow, Site

# How far back to look for the original of a revision that does not repeat the original's date.
MAX_REVISION_DELAY = timedelta(days=30)


def rank_version(row: ListRow) -> tuple[bool, bool, tuple[int, str]]:
    """The provider's own site outranks 마이홈's copy, and a later version an earlier one."""
    return row.site is not Site.MYHOME, row.is_revision, row.post_id.sort_key


def match_announcement(row: ListRow, versions_by_id: Mapping[str, list[ListRow]]) -> str | None:
    """Return the id of the announcement of which `row` is another version."""
    candidates = []
    for announcement_id, versions in versions_by_id.items():
        latest = max(versions, key=rank_version)
        has_equal_title = any(is_equal_title(row.title, version.title) for version in versions)
        if can_join(row, versions) and (has_equal_title or is_retitled_revision(row, versions)):
            rank = (has_equal_title, latest.is_superseded, latest.posted_date, latest.source_id)
            candidates.append((rank, announcement_id))
    return max(candidates)[1] if candidates else None


def is_retitled_revision(row: ListRow, versions: list[ListRow]) -> bool:
    """True if `row` adds words to the title of a post that can have a later version."""
    latest = max(versions, key=rank_version)
    # LH marks a post as superseded only until its deadline.
    can_have_later_version = latest.is_superseded or latest.status is SourceStatus.CLOSED
    has_added_words = any(is_extended_title(version.title, row.title) for version in versions)
    return row.is_revision and can_have_later_version and has_added_words


def can_join(row: ListRow, versions: list[ListRow]) -> bool:
    if any(is_repost(row, version) or is_repost(version, row) for version in versions):
        return False
    if row.is_revision:
        return any(is_same_round(version, row) for version in versions)
    # Two originals on one site are separate rounds, whatever their titles.
    if any(version.site is row.site and not version.is_revision for version in versions):
        return False
    return any(version.is_revision and is_same_round(row, version) for version in versions)


def is_repost(row: ListRow, earlier_row: ListRow) -> bool:
    """True if `earlier_row` is a cancellation and `row` is an original published after it."""
    post_id, earlier_id = row.provider_post_id, earlier_row.provider_post_id
    return (
        earlier_row.status is SourceStatus.CANCELLED
        and not row.is_revision
        and post_id.site is earlier_id.site
        and post_id.sort_key > earlier_id.sort_key
    )


def is_same_round(original: ListRow, revision: ListRow) -> bool:
    return (
        original.provider == revision.provider
        and original.supply_type is revision.supply_type
        and original.posted_date <= revision.posted_date
    )


def is_equal_title(title: str, other_title: str) -> bool:
    return "".join(split_title_words(title)) == "".join(split_title_words(other_title))


def is_extended_title(original_title: str, title: str) -> bool:
    """True if `title` has every word of `original_title`."""
    return set(split_title_words(original_title)) <= set(split_title_words(title))
