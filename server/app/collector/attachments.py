"""Selects the announcement PDF among a post's attachments."""

import hashlib
import re
from collections.abc import Iterable

from pydantic import BaseModel

from app.text import remove_whitespace

VERSION_LENGTH = 12
SUPPLEMENT_PATTERN = re.compile(
    r"포스터|[팸팜]플[릿렛]|리플[릿렛]|주택(?:내역|목록)|연락처|신청서|동의서|위임장|서식|양식"
    r"|평면도|배치도|(?:접수|신청)방법|대비표|정오표|Q[&n]A|FAQ",
    re.IGNORECASE,
)
REVISION_PATTERN = re.compile("정정|수정|변경")


class Attachment(BaseModel):
    name: str
    url: str
    size_bytes: int | None = None
    # The source's own description of the file, such as `정정공고문(PDF)`.
    label: str = ""

    @property
    def version(self) -> str:
        """A replaced file has another upload timestamp or file id in its URL, or another size."""
        digest = hashlib.sha256(f"{self.url} {self.size_bytes}".encode())
        return digest.hexdigest()[:VERSION_LENGTH]


def select_announcement_pdf(attachments: Iterable[Attachment]) -> Attachment | None:
    candidates = [
        attachment
        for attachment in attachments
        if attachment.name.lower().endswith(".pdf")
        and (is_named_announcement(attachment) or not is_supplement(attachment))
    ]
    return max(candidates, key=rank_attachment, default=None)


def is_named_announcement(attachment: Attachment) -> bool:
    return "공고문" in attachment.label + attachment.name


def is_supplement(attachment: Attachment) -> bool:
    return SUPPLEMENT_PATTERN.search(remove_whitespace(attachment.name)) is not None


def rank_attachment(attachment: Attachment) -> tuple[bool, ...]:
    return (
        "공고문" in attachment.label,
        not is_supplement(attachment),
        "공고" in attachment.label + attachment.name,
        REVISION_PATTERN.search(attachment.label) is not None,
        REVISION_PATTERN.search(attachment.name) is not None,
    )
