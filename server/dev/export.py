"""Prints the data that `npm run generate` writes to generated files, as one JSON object."""

import json

from app.guide.service import load_guide
from app.main import create_app
from app.regions.table import REGIONS, District, Region


def serialize_area(area: Region | District) -> dict[str, object]:
    return {"code": area.code, "name": {"ko": area.korean_name, "en": area.english_name}}


def serialize_region(region: Region) -> dict[str, object]:
    districts = [serialize_area(district) for district in region.districts]
    return serialize_area(region) | {"districts": districts}


def print_exports() -> None:
    exports = {
        "openapi": create_app().openapi(),
        "regions": [serialize_region(region) for region in REGIONS],
        "guide": load_guide().model_dump(mode="json"),
    }
    print(json.dumps(exports))


if __name__ == "__main__":
    print_exports()
