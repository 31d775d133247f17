"""Text that editors read, in both languages of the console."""

from dataclasses import dataclass
from http import HTTPStatus

from santaku.errors import AppError
from santaku.schemas import Locale


@dataclass(frozen=True)
class LocalizedText:
    ja: str
    en: str

    def get_text(self, locale: Locale) -> str:
        return self.ja if locale == "ja" else self.en

    def format(self, **values: object) -> "LocalizedText":
        """Fill the placeholders. A value that is itself localized keeps to each language."""

        def format_text(locale: Locale) -> str:
            return self.get_text(locale).format_map(
                {
                    name: value.get_text(locale) if isinstance(value, LocalizedText) else value
                    for name, value in values.items()
                }
            )

        return LocalizedText(format_text("ja"), format_text("en"))


class LocalizedError(AppError):
    """Invalid input from an editor, who is shown `reason`."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, reason: LocalizedText) -> None:
        super().__init__(reason.en)
        self.reason = reason
