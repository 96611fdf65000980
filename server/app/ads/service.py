"""Reads the operator's banner configuration."""

from pathlib import Path

import yaml
from pydantic import ValidationError

from app.ads.schemas import AdList
from app.config import ConfigurationError


def load_ads(ads_file: Path | None) -> AdList:
    """`ads_file` is YAML in the shape of `AdList`."""
    if ads_file is None:
        return AdList(items=[])
    try:
        return AdList.model_validate(yaml.safe_load(ads_file.read_bytes()))
    except (OSError, yaml.YAMLError, ValidationError) as error:
        raise ConfigurationError(f"ADS_FILE: {error}") from None
