import pytest

from tests.collector.support.harness import open_collector
from tests.collector.support.sites import FakeSites
from tests.notifications.support import register_device


@pytest.fixture
def sites():
    return FakeSites()


@pytest.fixture
async def new_collector(context, sites):
    """A collector that has never run, and one device that follows everything."""
    await register_device(context)
    async with open_collector(context, sites) as collector:
        yield collector


@pytest.fixture
async def collector(new_collector, sites, clock):
    """A collector whose first import, one minute ago, found empty lists."""
    await new_collector.run_jobs("gh_rental", "lh", "myhome_rental")
    sites.requested_urls.clear()
    clock.advance_time(minutes=1)
    return new_collector
