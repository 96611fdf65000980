import asyncio
import gzip
import ssl

import httpx
import pytest
import trustme
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from app.collector.http_client import (
    ResponseTooLargeError,
    RobotsDisallowedError,
    UpstreamError,
    open_upstream_client,
)
from app.config import Settings
from tests.support.waiting import wait_until

SITE = "https://www.site.test"
ROBOTS_TEXT = "User-agent: *\nDisallow: /private"


class FakeWebsite:
    """Answers with `page` unless `responses` has the path."""

    def __init__(self):
        self.responses = {"/robots.txt": {"status_code": 200, "text": ROBOTS_TEXT}}
        self.requests = []

    def add_redirect(self, path, location):
        self.responses[path] = {"status_code": 302, "headers": {"Location": location}}

    def list_paths(self):
        return [request.url.path for request in self.requests]

    def handle_request(self, request):
        self.requests.append(request)
        return httpx.Response(
            **self.responses.get(request.url.path, {"status_code": 200, "text": "page"})
        )

    def open_client(self, settings, **overrides):
        transport = httpx.MockTransport(self.handle_request)
        return open_upstream_client(settings.model_copy(update=overrides), transport)


@pytest.fixture
def settings():
    """The client needs no database."""
    return Settings.model_construct(crawl_delay_seconds=0)


@pytest.fixture
def website():
    return FakeWebsite()


@pytest.fixture
async def client(settings, website):
    async with website.open_client(settings) as upstream_client:
        yield upstream_client


async def test_sends_descriptive_user_agent(client, website):
    await client.fetch_page(f"{SITE}/list")

    assert website.requests[-1].headers["User-Agent"].startswith("Jipkkachi/")


async def test_reads_robots_once_for_several_pages(client, website):
    await client.fetch_page(f"{SITE}/1")
    await client.fetch_page(f"{SITE}/2")

    assert website.list_paths() == ["/robots.txt", "/1", "/2"]


@pytest.mark.parametrize("path", ["/private", "/moved", "/moved-to-subdomain"])
async def test_never_requests_disallowed_path(client, website, path):
    website.add_redirect("/moved", "/private")
    website.add_redirect("/moved-to-subdomain", "https://cdn.site.test/private")

    with pytest.raises(RobotsDisallowedError):
        await client.fetch_page(SITE + path)

    assert "/private" not in website.list_paths()


async def test_ignores_robots_of_exempt_host(settings, website):
    async with website.open_client(settings, robots_exempt_hosts=["www.site.test"]) as client:
        assert await client.fetch_page(f"{SITE}/private") == b"page"


async def test_missing_robots_allows_every_path(client, website):
    website.responses["/robots.txt"] = {"status_code": 404}

    assert await client.fetch_page(f"{SITE}/private") == b"page"


@pytest.mark.parametrize("failing_path", ["/robots.txt", "/list"])
async def test_raises_for_server_error(client, website, failing_path):
    website.responses[failing_path] = {"status_code": 503}

    with pytest.raises(UpstreamError, match=f"{failing_path} returned HTTP 503"):
        await client.fetch_page(f"{SITE}/list")


async def test_crawl_delay_holds_only_requests_to_the_same_host(settings, website):
    async with website.open_client(settings, crawl_delay_seconds=3600) as client:
        tasks = [
            asyncio.create_task(client.fetch_page(url)) for url in (SITE, "https://other.test")
        ]
        await wait_until(lambda: len(website.requests) >= 2)
        for task in tasks:
            task.cancel()

    assert website.list_paths() == ["/robots.txt", "/robots.txt"]


async def test_follows_redirect_within_the_site_without_dropping_tls(client, website):
    website.add_redirect("/moved", "http://cdn.site.test/file")

    await client.fetch_page(f"{SITE}/moved")

    assert website.requests[-1].url == "https://cdn.site.test/file"


@pytest.mark.parametrize("path", ["/moved", "/robots.txt"])
@pytest.mark.parametrize(
    "location", ["https://other.test/", f"{SITE}:8443/", "ftp://www.site.test/", "https://[invalid"]
)
async def test_refuses_redirect_to_another_site(client, website, path, location):
    website.add_redirect(path, location)

    with pytest.raises(UpstreamError):
        await client.fetch_page(f"{SITE}/moved")

    assert website.list_paths()[-1] == path


async def test_stops_redirect_loop(client, website):
    website.add_redirect("/loop", "/loop")

    with pytest.raises(UpstreamError, match="exceeds 5 redirects"):
        await client.fetch_page(f"{SITE}/loop")


@pytest.mark.parametrize(
    "url",
    [
        "",
        "/relative",
        "file:///announcement.pdf",
        "https://",
        "https://site.test:port/",
        "https://site.test:99999/",
        "https://user@site.test/",
        "https://site.test/\0",
        "https://xn--a.test/",
    ],
)
async def test_rejects_invalid_url(client, url):
    with pytest.raises(UpstreamError, match="not a valid HTTP or HTTPS URL"):
        await client.fetch_page(url)


async def test_limits_decompressed_size(client, website):
    website.responses["/file"] = {
        "status_code": 200,
        "headers": {"Content-Encoding": "gzip"},
        "content": gzip.compress(bytes(5000)),
    }

    with pytest.raises(ResponseTooLargeError):
        await client.fetch_page(f"{SITE}/file", max_bytes=1000)


async def test_api_error_omits_the_query_string(settings):
    def fail_request(request):
        raise httpx.ReadError(str(request.url))

    async with open_upstream_client(settings, httpx.MockTransport(fail_request)) as client:
        with pytest.raises(UpstreamError, match=r"^www\.site\.test/api failed: ReadError$"):
            await client.fetch_api(f"{SITE}/api", {"serviceKey": "secret"})


@pytest.fixture
async def incomplete_chain_url(tmp_path):
    """A loopback server that omits its intermediate certificate, which `chain.pem` holds."""
    root_authority = trustme.CA()
    intermediate_authority = root_authority.create_child_ca()
    certificate = intermediate_authority.issue_cert("127.0.0.1")
    (tmp_path / "chain.pem").write_bytes(
        root_authority.cert_pem.bytes() + intermediate_authority.cert_pem.bytes()
    )
    (tmp_path / "root.pem").write_bytes(root_authority.cert_pem.bytes())
    (tmp_path / "server.pem").write_bytes(
        certificate.private_key_pem.bytes() + certificate.cert_chain_pems[0].bytes()
    )
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(tmp_path / "server.pem")

    async def handle_request(_):
        return web.Response(text="page")

    server = RawTestServer(handle_request, host="127.0.0.1")
    await server.start_server(ssl=tls_context)
    yield str(server.make_url("/list"))
    await server.close()


async def test_reports_incomplete_certificate_chain(settings, incomplete_chain_url, tmp_path):
    settings.upstream_ca_file = tmp_path / "root.pem"

    async with open_upstream_client(settings) as client:
        with pytest.raises(UpstreamError, match="CERTIFICATE_VERIFY_FAILED"):
            await client.fetch_page(incomplete_chain_url)


async def test_completes_certificate_chain_from_ca_file(settings, incomplete_chain_url, tmp_path):
    settings.upstream_ca_file = tmp_path / "chain.pem"

    async with open_upstream_client(settings) as client:
        assert await client.fetch_page(incomplete_chain_url) == b"page"
