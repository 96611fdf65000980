"""Normalization of text from upstream pages, API responses and PDFs."""

import unicodedata

# Control (including NUL, which PostgreSQL rejects), format, private-use and surrogate characters.
UNPRINTABLE_CATEGORIES = frozenset({"Cc", "Cf", "Co", "Cs"})


def clean_text(text: str) -> str:
    """Compose Hangul, remove unprintable characters and collapse whitespace."""
    printable_text = "".join(
        character
        for character in text
        if character.isspace() or unicodedata.category(character) not in UNPRINTABLE_CATEGORIES
    )
    return " ".join(unicodedata.normalize("NFC", printable_text).split())


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def clean_lines(text: str) -> str:
    """Apply `clean_text` to each line, and drop empty lines."""
    return "\n".join(filter(None, map(clean_text, text.splitlines())))
