"""Inserts devices in bulk, for load tests and benchmarks."""

from sqlalchemy import text

from app.context import ServerContext
from app.devices.enums import Platform

# Tokens have realistic lengths: 64 characters for APNs and 160 for FCM.
INSERT_DEVICES = text("""
    INSERT INTO devices (
        push_token, platform, language, enabled, regions, supply_types, quiet_hours, registered_at
    )
    SELECT
        repeat(md5(:platform || number), CASE :platform WHEN 'ios' THEN 2 ELSE 5 END),
        :platform,
        CASE WHEN number % 10 = 0 THEN 'en' ELSE 'ko' END,
        true,
        CASE WHEN number % 3 = 0 THEN ARRAY['all'] ELSE ARRAY['41110', '41130', '41460'] END,
        CASE WHEN number % 2 = 0 THEN ARRAY['all'] ELSE ARRAY['happy', 'national'] END,
        false,
        :now
    FROM generate_series(1, :device_count) AS number
""")


async def insert_devices(context: ServerContext, platform: Platform, device_count: int) -> None:
    """Insert devices that all follow happy housing in Suwon and have no quiet hours."""
    parameters = {"platform": platform.value, "device_count": device_count, "now": context.clock()}
    async with context.engine.begin() as connection:
        await connection.execute(INSERT_DEVICES, parameters)
