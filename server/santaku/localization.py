"""Text that editors read, in both languages of the console."""

from dataclasses import dataclass

from santaku.schemas import Locale


@dataclass(frozen=True)
class LocalizedText:
    ja: str
    en: str

    def get_text(self, locale: Locale) -> str:
        return self.ja if locale == "ja" else self.en

    def format(self, **values: object) -> "LocalizedText":
        return LocalizedText(self.ja.format(**values), self.en.format(**values))
