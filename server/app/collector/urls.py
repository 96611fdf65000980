"""Validation of URLs that come from upstream responses."""

import httpx

MAX_PORT = 65535


def parse_web_url(reference: str, base_url: httpx.URL | str = "") -> httpx.URL | None:
    """Resolve `reference`. Return None unless it is an HTTP(S) URL without credentials."""
    try:
        url = httpx.URL(base_url).join(reference.strip())
        has_valid_authority = url.host and not url.userinfo and 0 <= (url.port or 0) <= MAX_PORT
    except (httpx.InvalidURL, ValueError):
        return None
    return url if url.scheme in ("http", "https") and has_valid_authority else None


def is_same_site(url: httpx.URL, site_url: httpx.URL) -> bool:
    """True if `url` is in the registered domain of `site_url` and has the same explicit port."""
    is_same_domain = get_registered_domain(url.host) == get_registered_domain(site_url.host)
    return is_same_domain and url.port == site_url.port


def get_registered_domain(host: str) -> str:
    """Return `gh.or.kr` for `apply-cdn.gh.or.kr`. An IP address is returned whole."""
    labels = host.split(".")
    if labels[-1].isdigit():
        return host
    has_second_level_suffix = len(labels) > 2 and len(labels[-1]) == 2 and len(labels[-2]) <= 3
    return ".".join(labels[-3:] if has_second_level_suffix else labels[-2:])


def resolve_site_url(reference: str, base_url: str, official_url: str) -> str | None:
    """Resolve a link that the server will download. Return None if it leaves both sites."""
    url = parse_web_url(reference, base_url)
    if url is None or not reference.strip():
        return None
    is_trusted = any(is_same_site(url, httpx.URL(site)) for site in (base_url, official_url))
    return str(url) if is_trusted else None
