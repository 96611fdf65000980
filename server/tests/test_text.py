import unicodedata

import pytest

from app.text import clean_text


@pytest.mark.parametrize(
    "text",
    [
        "행복\0 주택",
        "\ufeff행복\u00a0주\u200b택",
        " 행복\r\n\t주택\ue000 ",
        unicodedata.normalize("NFD", "행복 주택"),
    ],
)
def test_cleans_text(text):
    assert clean_text(text) == "행복 주택"
