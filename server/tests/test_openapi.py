import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from app.main import create_app
from tests.support.announcements import insert_announcement

schema = schemathesis.openapi.from_dict(
    create_app().openapi(),
    config=schemathesis.Config.from_dict({"seed": 1, "generation": {"allow-x00": True}}),
)


@pytest.fixture
async def api_app(settings, clock, context):
    await insert_announcement(context)
    settings.device_requests_per_minute = 1_000_000
    return create_app(settings, clock)


@schema.parametrize()
@hypothesis_settings(max_examples=100, suppress_health_check=list(HealthCheck))
def test_returns_a_documented_response_and_no_server_error(case, api_app):
    case.call_and_validate(
        app=api_app,
        base_url="http://api.test",
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
