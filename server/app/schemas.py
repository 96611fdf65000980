"""The base class of request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        # Responses always include fields that have defaults, so generated types mark them required.
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    detail: str
