"""Reads the guide file and builds the response from it."""

from pathlib import Path

import yaml

from app.config import ConfigurationError
from app.guide.definition import GuideDefinition
from app.guide.limits import build_program
from app.guide.placeholders import collect_figures, fill_placeholders
from app.guide.schemas import FaqEntry, Guide, GuideContent

DEFAULT_GUIDE_FILE = Path(__file__).with_name("guide.yaml")


def load_guide(guide_file: Path | None = None) -> Guide:
    """`guide_file` is the operator's replacement for DEFAULT_GUIDE_FILE."""
    try:
        document = yaml.load((guide_file or DEFAULT_GUIDE_FILE).read_bytes(), yaml.CSafeLoader)
        return build_guide(GuideDefinition.model_validate(document))
    except (OSError, yaml.YAMLError, ValueError) as error:
        raise ConfigurationError(f"GUIDE_FILE: {error}") from None


def build_guide(definition: GuideDefinition) -> Guide:
    rules = definition.limit_rules
    guide = Guide(
        **definition.model_dump(include=set(GuideContent.model_fields)),
        faq_entries=[
            FaqEntry(**entry.model_dump(), order=index)
            for index, entry in enumerate(definition.faq_entries)
        ],
        programs=[build_program(rules, program) for program in rules.programs],
        limit_sources=[*rules.income_tables.values(), rules.asset_table],
    )
    return Guide.model_validate(fill_placeholders(guide.model_dump(), collect_figures(rules)))
