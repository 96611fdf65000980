"""Posts a new announcement on the fake GH site of a running `npm run dev`."""

from argparse import ArgumentParser

import httpx

from app.announcements.enums import SupplyType
from app.clock import Clock, get_current_time
from app.notifications.timing import get_quiet_hours_end
from app.regions.table import REGIONS
from dev.loopback import DEFAULT_API_PORT, DevPorts, build_loopback_url


def create_argument_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m dev.publish", description=__doc__)
    parser.add_argument(
        "--type", required=True, type=str.lower, choices=[member.value for member in SupplyType]
    )
    parser.add_argument("--region", required=True, help="a code or a name: 41110, Suwon, 수원시")
    parser.add_argument("--port", type=int, default=DEFAULT_API_PORT, help="the API's port")
    return parser


def find_region_code(text: str) -> str:
    for region in REGIONS:
        names = (region.korean_name, region.korean_name[:-1], region.english_name.lower())
        if text.strip().lower() in (region.code, *names):
            return region.code
    choices = ", ".join(f"{region.code} ({region.english_name})" for region in REGIONS)
    raise SystemExit(f"--region {text} is not a city or county in Gyeonggi. Choose from {choices}")


def publish_announcement(api_port: int, supply_type: str, region_code: str) -> dict[str, str]:
    upstream_url = build_loopback_url(DevPorts.from_api_port(api_port).upstream)
    body = {"supplyType": supply_type, "regionCode": region_code}
    try:
        response = httpx.post(f"{upstream_url}/dev/announcements", json=body, timeout=30)
        response.raise_for_status()
    except (httpx.HTTPError, OverflowError):
        raise SystemExit(
            f"The fake GH site does not answer at {upstream_url}: start it with `npm run dev`"
        ) from None
    published: dict[str, str] = response.json()
    return published


def main(argv: list[str] | None = None, clock: Clock = get_current_time) -> None:
    arguments = create_argument_parser().parse_args(argv)
    region_code = find_region_code(arguments.region)
    published = publish_announcement(arguments.port, arguments.type, region_code)
    print(f"Published {published['announcementId']}: {published['title']}")
    if quiet_hours_end := get_quiet_hours_end(clock()):
        print(f"Devices with quiet hours on get the push at {quiet_hours_end:%H:%M %Z}.")


if __name__ == "__main__":
    main()
