"""HTML access shared by GH's list and detail parsers."""

import re

from bs4 import BeautifulSoup, Tag
from bs4.element import NavigableString

from app.collector.http_client import ParseError
from app.text import clean_text, remove_whitespace

BODY_END_PATTERN = re.compile(r"</body\s*>", re.IGNORECASE)
LINE_BREAK_TAGS = frozenset({"br", "div", "li", "p", "tr"})


def parse_document(body: bytes, root_class: str) -> tuple[BeautifulSoup, Tag]:
    """Return the document and its element of class `root_class`."""
    markup = body.decode("utf-8-sig", errors="replace")
    # html.parser would nest the list's cells, which have no closing tags.
    document = BeautifulSoup(markup, "lxml") if root_class in markup else None
    root = document.select_one(f".{root_class}") if document else None
    if document is None or root is None:
        raise ParseError(f"the page has no element of class {root_class!r}")
    # lxml closes open elements silently, so a truncated page would lose rows without an error.
    if not BODY_END_PATTERN.search(markup, markup.index(root_class)):
        raise ParseError("the page is truncated: it has no closing body tag")
    return document, root


def read_text(element: Tag | None) -> str:
    return clean_text(element.get_text()) if element else ""


def read_label(element: Tag) -> str:
    return remove_whitespace(read_text(element))


def read_attribute(element: Tag, name: str) -> str:
    return str(element.get(name, "")).strip()


def read_fields(element: Tag) -> dict[str, str]:
    """Map each row header in `element` to the cell beside it. The first of equal headers wins."""
    return {
        read_label(header): read_text(header.find_next_sibling("td"))
        for header in reversed(element.find_all("th", scope="row"))
    }


def read_lines(element: Tag) -> list[str]:
    """Return the lines that a browser would render; newlines in the markup are only spaces."""
    lines = [""]
    for node in element.descendants:
        if isinstance(node, Tag) and node.name in LINE_BREAK_TAGS:
            lines.append("")
        elif type(node) is NavigableString:
            lines[-1] += node
    return [line for line in map(clean_text, lines) if line]
