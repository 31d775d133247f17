from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from santaku.schemas import ApiModel, Locale

MIN_TIMER_SECONDS = 3
MAX_TIMER_SECONDS = 10

get_timezone_names = cache(available_timezones)


def check_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("expected an IANA time zone name such as Asia/Tokyo")
    return name


Language = Literal["system", "ja", "en"]
Theme = Literal["system", "light", "dark"]
TimerSeconds = Annotated[int, Field(ge=MIN_TIMER_SECONDS, le=MAX_TIMER_SECONDS)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimezoneName = Annotated[str, AfterValidator(check_timezone)]


class Settings(ApiModel):
    show_translation: bool
    timer_seconds: TimerSeconds | None
    """Null when the timer is off."""
    autoplay_audio: bool
    notify_enabled: bool
    notify_time: TimeOfDay
    """HH:mm in `timezone`."""
    timezone: str
    locale: Locale
    """Language of e-mail and notifications: `language`, with "system" resolved by the app."""
    language: Language
    theme: Theme


class SettingsUpdate(ApiModel):
    """An omitted field keeps its value, so that two devices do not undo each other's changes."""

    show_translation: bool | None = None
    timer_seconds: TimerSeconds | None = None
    """Null switches the timer off."""
    autoplay_audio: bool | None = None
    notify_enabled: bool | None = None
    notify_time: TimeOfDay | None = None
    timezone: TimezoneName | None = None
    locale: Locale | None = None
    language: Language | None = None
    theme: Theme | None = None

    def get_changed_fields(self) -> dict[str, object]:
        """Return the fields that were sent. Null is a value only for `timer_seconds`."""
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True).items()
            if value is not None or name == "timer_seconds"
        }
