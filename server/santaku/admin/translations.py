"""Text of the console, from the catalogs in locales/."""

import tomllib
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import get_args

from santaku.schemas import Locale

CATALOG_DIRECTORY = Path(__file__).parent / "locales"


def flatten_table(table: Mapping[str, object], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, dict):
            yield from flatten_table(value, f"{prefix}{name}.")
        else:
            yield prefix + name, str(value)


def load_catalog(locale: Locale) -> dict[str, str]:
    text = (CATALOG_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8")
    return dict(flatten_table(tomllib.loads(text)))


CATALOGS: dict[Locale, dict[str, str]] = {
    locale: load_catalog(locale) for locale in get_args(Locale)
}


@dataclass(frozen=True)
class Translator:
    locale: Locale

    def translate(self, key: str, /, **parameters: object) -> str:
        """Format the message `key`, or `key`_one if it exists and the `count` parameter is 1."""
        catalog = CATALOGS[self.locale]
        singular = catalog.get(f"{key}_one") if parameters.get("count") == 1 else None
        return (singular or catalog[key]).format(**parameters)

    def format_date(self, day: date, style: str = "short") -> str:
        return self.translate(
            f"date.{style}",
            year=day.year,
            month=self.translate(f"date.months.{day.month}"),
            day=day.day,
            weekday=self.translate(f"date.weekdays.{day.weekday()}"),
        )

    def choose_title(self, title: str, title_en: str) -> str:
        return title if self.locale == "ja" else title_en
