from contextlib import aclosing

import pytest
from pydantic import HttpUrl

from app.notifications.jobs import open_push_jobs
from app.notifications.senders.gateway_client import GatewayClient
from dev.push_gateway.tls_gateway import open_tls_gateway
from tests.notifications.gateway import GatewaySpy


@pytest.fixture
def spy():
    return GatewaySpy()


@pytest.fixture
async def gateway(tmp_path, clock, spy):
    async with open_tls_gateway(tmp_path, clock, spy.record_push) as tls_gateway:
        tls_gateway.interceptors.append(spy.intercept_request)
        yield tls_gateway


@pytest.fixture
async def gateway_client(gateway):
    async with aclosing(GatewayClient(HttpUrl(gateway.url), gateway.ca_file)) as client:
        yield client


@pytest.fixture
def settings(settings, gateway):
    return gateway.configure_settings(settings)


@pytest.fixture
async def jobs(context):
    """The push jobs of one running worker."""
    async with open_push_jobs(context) as push_jobs:
        yield push_jobs
