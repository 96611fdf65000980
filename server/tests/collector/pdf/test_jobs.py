import asyncio
from dataclasses import replace
from datetime import date, timedelta

import httpx
import pytest

from app.announcements.models import Announcement
from app.announcements.store import save_announcement
from app.collector.http_client import open_upstream_client
from app.collector.pdf.jobs import create_pdf_jobs
from app.collector.pdf.limits import MAX_PDF_BYTES
from tests.collector.pdf.builder import build_pdf
from tests.support.announcements import insert_announcement
from tests.support.clock import DEFAULT_TIME

CORRUPT_PDF = b"%PDF-1.7\ngarbage\n%%EOF"


class FakeFileServer:
    def __init__(self, body):
        self.body = body
        self.status_code = 200
        self.robots_text = ""
        self.requested_paths = []
        self.on_download = None

    async def handle_request(self, request):
        if request.url.path == "/robots.txt":
            return httpx.Response(200, text=self.robots_text)
        self.requested_paths.append(request.url.path)
        if self.on_download:
            await self.on_download()
        return httpx.Response(self.status_code, content=self.body)


@pytest.fixture(scope="module")
def pdf_bytes():
    return build_pdf(["주택형|임대보증금(천원)|월임대료(원)", "26A|40,000|170,000"])


@pytest.fixture
def server(pdf_bytes):
    return FakeFileServer(pdf_bytes)


async def insert_post(context, name="1", **overrides):
    fields = {"id": f"gh-{name}", "pdf_url": f"https://files.test/{name}", "pdf_version": "v1"}
    return await insert_announcement(context, **(fields | overrides))


async def update_post(context, **changes):
    async with context.create_session() as session:
        announcement = await session.get(Announcement, "gh-1")
        await save_announcement(session, announcement.sqlmodel_update(changes), context.clock())
        await session.commit()


async def load_post(context, name="1"):
    async with context.create_session() as session:
        return await session.get(Announcement, f"gh-{name}")


async def run_job(context, server):
    transport = httpx.MockTransport(server.handle_request)
    async with open_upstream_client(context.settings, transport) as client:
        [job] = create_pdf_jobs(context, client)
        await job.run()


async def test_stores_the_extracted_content_as_an_update(context, server):
    original = await insert_post(context)

    await run_job(context, server)

    announcement = await load_post(context)
    assert announcement.pdf_content.supply_units[0].deposit_krw == 40_000_000
    assert announcement.updated_at > original.updated_at


async def test_reads_a_version_once_across_runs_and_replicas(context, server):
    await insert_post(context)

    await asyncio.gather(run_job(context, server), run_job(context, server))
    await run_job(context, server)

    assert server.requested_paths == ["/1"]


async def test_reads_active_announcements_first_and_then_the_newest(context, server):
    server.status_code = 503
    await insert_post(context, "closed", apply_end=date(2027, 1, 1))
    await insert_post(context, "old", posted_at=DEFAULT_TIME - timedelta(days=9))
    await insert_post(context, "new", posted_at=DEFAULT_TIME - timedelta(days=1), apply_end=None)

    await run_job(context, server)

    assert server.requested_paths == ["/new", "/old", "/closed"]


async def test_reads_a_new_post_before_the_rest_of_a_backlog(context, server):
    async def publish_post():
        server.on_download = None
        await insert_post(context, "new")

    server.status_code, server.on_download = 503, publish_post
    for age in (1, 2):
        await insert_post(context, f"old{age}", posted_at=DEFAULT_TIME - timedelta(days=age))

    await run_job(context, server)

    assert server.requested_paths == ["/old1", "/new", "/old2"]


async def test_discards_content_of_a_file_that_was_withdrawn_meanwhile(context, server):
    await insert_post(context)
    server.on_download = lambda: update_post(context, pdf_url=None, pdf_version=None)

    await run_job(context, server)

    assert (await load_post(context)).pdf_content is None


async def test_leaves_the_announcement_intact_when_its_file_is_corrupt(context, server):
    original = await insert_post(context)
    server.body = CORRUPT_PDF

    await run_job(context, server)

    assert (await load_post(context)).model_dump() == original.model_dump()


@pytest.mark.parametrize("padding_size", [0, MAX_PDF_BYTES], ids=["corrupt", "oversized"])
async def test_does_not_download_an_unusable_version_again(context, server, clock, padding_size):
    await insert_post(context)
    server.body = CORRUPT_PDF + bytes(padding_size)
    await run_job(context, server)
    clock.advance_time(days=30)

    await run_job(context, server)

    assert server.requested_paths == ["/1"]


async def test_reads_the_version_that_replaces_a_corrupt_one(context, server, pdf_bytes):
    await insert_post(context)
    server.body = CORRUPT_PDF
    await run_job(context, server)
    server.body = pdf_bytes
    await update_post(context, pdf_version="v2")

    await run_job(context, server)

    assert (await load_post(context)).pdf_content is not None


@pytest.mark.parametrize(
    ("status_code", "body"),
    [(503, b""), (200, b"<Root><ErrorCode>-1</ErrorCode></Root>"), (200, b"%PDF-1.7\n1 0 obj")],
    ids=["server error", "error page", "truncated file"],
)
async def test_recovers_from_a_failed_download(
    context, server, clock, pdf_bytes, status_code, body
):
    await insert_post(context)
    server.status_code, server.body = status_code, body
    await run_job(context, server)
    server.status_code, server.body = 200, pdf_bytes
    clock.advance_time(minutes=1)

    await run_job(context, server)

    assert (await load_post(context)).pdf_content is not None


async def test_waits_longer_after_each_failed_download(context, server, clock):
    await insert_post(context)
    server.status_code = 503
    request_counts = []

    for _ in range(5):
        await run_job(context, server)
        request_counts.append(len(server.requested_paths))
        clock.advance_time(minutes=1)

    assert request_counts == [1, 2, 2, 3, 3]


async def test_skips_a_disallowed_file_without_a_warning(context, server, caplog):
    await insert_post(context)
    server.robots_text = "User-agent: *\nDisallow: /"

    await run_job(context, server)

    assert server.requested_paths == []
    assert "WARNING" not in caplog.text


async def test_reads_a_disallowed_file_once_its_host_is_exempt(context, server):
    await insert_post(context)
    server.robots_text = "User-agent: *\nDisallow: /"
    await run_job(context, server)
    settings = context.settings.model_copy(update={"robots_exempt_hosts": ["files.test"]})

    await run_job(replace(context, settings=settings), server)

    assert (await load_post(context)).pdf_content is not None
