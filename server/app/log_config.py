"""Logging setup of the API and the worker."""

import logging

from app.config import LogLevel


def configure_logging(log_level: LogLevel) -> None:
    """Apply `log_level` to this package only.

    Libraries stay at WARNING: below it, they log URLs and headers that hold keys and push tokens.
    """
    logging.basicConfig(
        level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    logging.getLogger("app").setLevel(log_level)
