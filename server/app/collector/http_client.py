"""The HTTP client for all upstream requests: deadlines, size limits and crawling rules."""

import asyncio
import ssl
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from time import monotonic

import httpx
from protego import Protego

from app.collector.urls import is_same_site, parse_web_url
from app.config import Settings

REQUEST_DEADLINE_SECONDS = 60
DEFAULT_MAX_BYTES = 10 * 1024 * 1024
ROBOTS_CACHE_SECONDS = 3600
MAX_REDIRECT_COUNT = 5


class UpstreamError(Exception):
    """An upstream request failed, or its response is unusable. The message holds no secret."""


class RobotsDisallowedError(UpstreamError):
    pass


class ResponseTooLargeError(UpstreamError):
    pass


class ParseError(UpstreamError):
    """A response does not have the expected format."""


@dataclass(frozen=True)
class UpstreamResponse:
    status_code: int
    body: bytes
    redirect_location: str | None = None


class UpstreamClient:
    """One instance is shared by all jobs, so that the crawl delay holds across them."""

    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._settings = settings
        self._robots_by_host: dict[str, tuple[float, Protego]] = {}
        self._next_request_time: defaultdict[str, float] = defaultdict(float)

    async def fetch_page(self, url: str, max_bytes: int = DEFAULT_MAX_BYTES) -> bytes:
        """Fetch a website's page or file, obeying robots.txt and the crawl delay."""
        page_url = require_web_url(url)
        response = await self._follow_redirects(page_url, max_bytes, self._apply_crawling_rules)
        if response.status_code != httpx.codes.OK:
            raise UpstreamError(f"{describe_url(page_url)} returned HTTP {response.status_code}")
        return response.body

    async def fetch_api(self, url: str, params: Mapping[str, str | int]) -> UpstreamResponse:
        """Call an API. Any HTTP status is returned, because the body identifies the error."""
        api_url = require_web_url(url).copy_merge_params(params)
        return await self._follow_redirects(api_url, DEFAULT_MAX_BYTES)

    async def _follow_redirects(
        self,
        url: httpx.URL,
        max_bytes: int,
        prepare_request: Callable[[httpx.URL], Awaitable[None]] | None = None,
    ) -> UpstreamResponse:
        """Call `prepare_request` for every hop, so that a redirect cannot bypass it."""
        for _ in range(MAX_REDIRECT_COUNT + 1):
            if prepare_request:
                await prepare_request(url)
            response = await self._send_request(url, max_bytes)
            if response.redirect_location is None:
                return response
            url = resolve_redirect(url, response.redirect_location)
        raise UpstreamError(f"{describe_url(url)} exceeds {MAX_REDIRECT_COUNT} redirects")

    async def _apply_crawling_rules(self, url: httpx.URL) -> None:
        await self._check_robots(url)
        await self._wait_for_crawl_delay(url)

    async def _check_robots(self, url: httpx.URL) -> None:
        if url.host in self._settings.robots_exempt_hosts:
            return
        cache_entry = self._robots_by_host.get(url.host)
        if cache_entry is None or cache_entry[0] < monotonic():
            cache_entry = (monotonic() + ROBOTS_CACHE_SECONDS, await self._fetch_robots(url))
            self._robots_by_host[url.host] = cache_entry
        if not cache_entry[1].can_fetch(str(url), self._settings.user_agent):
            raise RobotsDisallowedError(f"robots.txt disallows {describe_url(url)}")

    async def _fetch_robots(self, url: httpx.URL) -> Protego:
        """RFC 9309: a 4xx response allows every path, and a 5xx response allows none."""
        response = await self._follow_redirects(
            url.join("/robots.txt"), DEFAULT_MAX_BYTES, self._wait_for_crawl_delay
        )
        if httpx.codes.is_server_error(response.status_code):
            raise UpstreamError(f"{url.host}/robots.txt returned HTTP {response.status_code}")
        body = response.body if response.status_code == httpx.codes.OK else b""
        return Protego.parse(body.decode(errors="replace"))

    async def _wait_for_crawl_delay(self, url: httpx.URL) -> None:
        request_time = max(monotonic(), self._next_request_time[url.host])
        self._next_request_time[url.host] = request_time + self._settings.crawl_delay_seconds
        await asyncio.sleep(request_time - monotonic())

    async def _send_request(self, url: httpx.URL, max_bytes: int) -> UpstreamResponse:
        body = bytearray()
        try:
            async with (
                # httpx applies its timeout to each read, which a trickling body never exceeds.
                asyncio.timeout(self._http_client.timeout.read),
                self._http_client.stream("GET", url) as response,
            ):
                async for chunk in response.aiter_bytes():
                    body += chunk
                    if len(body) > max_bytes:
                        raise ResponseTooLargeError(
                            f"{describe_url(url)} exceeds max_bytes={max_bytes}"
                        )
        except (httpx.HTTPError, httpx.InvalidURL, UnicodeError, TimeoutError) as error:
            # The cause is dropped because httpx exceptions hold the URL with its service key.
            raise UpstreamError(f"{describe_url(url)} failed: {describe_error(error)}") from None
        location = response.headers["Location"] if response.has_redirect_location else None
        return UpstreamResponse(response.status_code, bytes(body), location)


def require_web_url(url: str) -> httpx.URL:
    web_url = parse_web_url(url)
    if web_url is None:
        raise UpstreamError(f"url={url.partition('?')[0]!r} is not a valid HTTP or HTTPS URL")
    return web_url


def resolve_redirect(url: httpx.URL, location: str) -> httpx.URL:
    target_url = parse_web_url(location, url)
    if target_url is None or not is_same_site(target_url, url):
        raise UpstreamError(f"{describe_url(url)} redirects to another site")
    # Servers behind a TLS proxy emit `http` locations; following one would drop encryption.
    return target_url.copy_with(scheme="https") if url.scheme == "https" else target_url


def describe_error(error: Exception) -> str:
    """Keep the text of connection errors only: it names the TLS or DNS fault and holds no URL."""
    error_name = type(error).__name__
    return f"{error_name}: {error}" if isinstance(error, httpx.ConnectError) else error_name


def describe_url(url: httpx.URL) -> str:
    """Return host and path only: the query string can hold a service key."""
    return f"{url.host}{url.path}"


def create_tls_context(settings: Settings) -> ssl.SSLContext:
    tls_context = httpx.create_ssl_context()
    if settings.upstream_ca_file:
        tls_context.load_verify_locations(settings.upstream_ca_file)
    if settings.upstream_tls_ciphers:
        tls_context.set_ciphers(settings.upstream_tls_ciphers)
    return tls_context


@asynccontextmanager
async def open_upstream_client(
    settings: Settings,
    transport: httpx.AsyncBaseTransport | None = None,
    deadline_seconds: float = REQUEST_DEADLINE_SECONDS,
) -> AsyncIterator[UpstreamClient]:
    async with httpx.AsyncClient(
        headers={"User-Agent": settings.user_agent},
        timeout=deadline_seconds,
        verify=create_tls_context(settings),
        transport=transport,
    ) as http_client:
        yield UpstreamClient(http_client, settings)
