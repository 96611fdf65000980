import asyncio

import httpx
import pytest

from dev.loopback import serve_on_loopback
from dev.publish import find_region_code, main
from dev.upstream.app import create_upstream_app


def build_arguments(upstream_url):
    return ["--type", "happy", "--region", "41110", "--port", str(httpx.URL(upstream_url).port - 1)]


@pytest.mark.parametrize("text", ["41110", "suwon", "Suwon", "수원", " 수원시 "])
def test_accepts_a_region_code_or_name(text):
    assert find_region_code(text) == "41110"


def test_lists_the_choices_for_an_unknown_region():
    with pytest.raises(SystemExit, match=r"41110 \(Suwon\)"):
        find_region_code("서울")


def test_names_the_fix_when_the_server_is_not_running(refusing_url):
    with pytest.raises(SystemExit, match="npm run dev"):
        main(build_arguments(refusing_url))


@pytest.mark.parametrize(("korean_time", "is_quiet"), [("12:00", False), ("23:00", True)])
async def test_mentions_quiet_hours_only_during_them(
    tmp_path, clock, capsys, korean_time, is_quiet
):
    clock.set_korean_time(f"2027-01-13 {korean_time}")

    async with serve_on_loopback(create_upstream_app(tmp_path / "posts.jsonl", clock)) as url:
        await asyncio.to_thread(main, build_arguments(url), clock)

    assert ("at 08:00" in capsys.readouterr().out) == is_quiet
