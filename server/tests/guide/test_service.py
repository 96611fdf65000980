import re
from collections import Counter
from functools import reduce
from operator import getitem

import pytest

from app.config import ConfigurationError
from app.guide.schemas import FaqTopic
from app.guide.service import DEFAULT_GUIDE_FILE, load_guide
from tests.guide.lookup import find_answer


def test_has_at_least_six_faq_entries_for_each_topic(guide):
    entry_counts = Counter(entry.topic for entry in guide.faq_entries)

    assert min(entry_counts[topic] for topic in FaqTopic) >= 6


def test_default_file_has_no_literal_amount_in_a_text():
    source = DEFAULT_GUIDE_FILE.read_text(encoding="utf-8")

    assert re.findall(r"\d ?(?:억|만 ?원|원)|₩|KRW", source) == []


def test_fills_every_placeholder(guide):
    assert "$" not in guide.model_dump_json()


@pytest.mark.parametrize(
    ("entry_id", "language", "expected_text"),
    [
        ("income-one-person", "ko", "457만\u00a06,036원"),
        ("income-small-household", "en", "20 percentage points for one person"),
        ("income-dual", "ko", "762만\u00a06,151원"),
        ("income-small-household", "ko", "1인 가구는 20%p"),
        ("assets-car", "ko", "4,542만원"),
    ],
)
def test_formats_figures_for_the_language(guide, entry_id, language, expected_text):
    assert expected_text in getattr(find_answer(guide, entry_id), language)


def test_new_car_limit_replaces_the_old_one_everywhere(guide_document, write_guide_file):
    guide_document["limitRules"]["assetTable"]["carKrw"][0] = 46_000_000

    guide = load_guide(write_guide_file(guide_document))

    assert "4,600만원" in find_answer(guide, "assets-car").ko
    assert re.findall("4,542만|45420000", guide.model_dump_json()) == []


def test_new_income_replaces_the_derived_limit_everywhere(guide_document, write_guide_file):
    guide_document["limitRules"]["incomeTables"]["urban"]["monthlyKrw"][0] = 4_000_005

    guide = load_guide(write_guide_file(guide_document))

    assert "480만\u00a06원" in find_answer(guide, "income-one-person").ko
    assert re.findall("457만|4576036", guide.model_dump_json()) == []


@pytest.mark.parametrize(
    ("path", "value", "expected_message"),
    [
        (["version"], "next", "version"),
        (["versoin"], 2, "versoin"),
        (["faqEntries"], [], "no FAQ entry has topic assets"),
        (["faqEntries", 1, "id"], "income-before-tax", "duplicate FAQ id: income-before-tax"),
        (["faqEntries", 0, "question"], {"ko": "질문"}, "faqEntries.0.question.en"),
        (["faqEntries", 0, "question", "ko"], " ", "faqEntries.0.question.ko"),
        (["faqEntries", 0, "question", "ko"], "${truck}", "unknown placeholder truck"),
        (["faqEntries", 0, "question", "ko"], "${car", "malformed placeholder"),
        (["limitRules", "assetTable", "carKrw", 0], 4542, "assetTable.carKrw.0"),
        (["limitRules", "assetTable", "carKrw"], [45_420_000], "assetTable.carKrw.1"),
        (["limitRules", "programs", 0, "incomeTable"], "rural", "unknown incomeTable rural"),
        (["limitRules", "programs", 0, "assetClass"], "gold", "unknown assetClass gold"),
        (["limitRules", "programs", 1, "maxHouseholdSize"], 1, "exceeds maxHouseholdSize"),
        (["limitRules", "incomeTables", "urban", "pooledMonthlyKrw"], None, "pooledMonthlyKrw"),
    ],
)
def test_names_the_variable_and_the_cause_of_invalid_content(
    guide_document, write_guide_file, path, value, expected_message
):
    reduce(getitem, path[:-1], guide_document)[path[-1]] = value

    with pytest.raises(ConfigurationError, match=f"(?s)GUIDE_FILE: .*{expected_message}"):
        load_guide(write_guide_file(guide_document))


@pytest.mark.parametrize(
    "content", [b"", b"version: [1", b"reviewedOn: 2027-02-30", "제목: 안내".encode("euc-kr")]
)
def test_names_the_variable_for_an_unreadable_file(tmp_path, content):
    guide_file = tmp_path / "guide.yaml"
    guide_file.write_bytes(content)

    with pytest.raises(ConfigurationError, match="GUIDE_FILE"):
        load_guide(guide_file)
