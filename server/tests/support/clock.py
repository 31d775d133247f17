from datetime import datetime, timedelta

from santaku.clock import JST

START_TIME = datetime(2027, 1, 21, 12, 0, tzinfo=JST)
TODAY = START_TIME.date()
YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)


def parse_jst(text):
    """Parse a time of START_TIME's year, such as "01-22 07:00"."""
    return datetime.fromisoformat(f"{START_TIME.year}-{text}").replace(tzinfo=JST)


class ManualClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
