"""The one source of the current time."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

JST = ZoneInfo("Asia/Tokyo")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_jst_date(moment: datetime) -> date:
    """Return the date of the daily schedule, which changes at midnight JST."""
    return moment.astimezone(JST).date()
