from datetime import datetime, timedelta

from app.clock import KST

DEFAULT_TIME = datetime(2027, 1, 13, 12, 0, tzinfo=KST)


def parse_korean_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=KST)


class FakeClock:
    def __init__(self):
        self.current_time = DEFAULT_TIME

    def __call__(self):
        return self.current_time

    def set_korean_time(self, text):
        self.current_time = parse_korean_time(text)

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)
