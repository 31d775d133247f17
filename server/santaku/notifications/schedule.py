"""When a daily notification is due."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_occurrence(notify_time: time, timezone: ZoneInfo, local_date: date) -> datetime:
    """Return the instant in UTC, which stays unambiguous when daylight saving time changes."""
    return datetime.combine(local_date, notify_time, timezone).astimezone(UTC)


def get_next_occurrence(notify_time: time, timezone: ZoneInfo, now: datetime) -> datetime:
    """Return today's occurrence, or tomorrow's if today's is not after `now`."""
    today = now.astimezone(timezone).date()
    occurrence = get_occurrence(notify_time, timezone, today)
    if occurrence > now:
        return occurrence
    return get_occurrence(notify_time, timezone, today + timedelta(days=1))
