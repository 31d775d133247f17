"""Finds a section from the chapter and section cells, each a number or a title."""

import re
import unicodedata
from collections.abc import Iterable

from santaku.content.storage import StoredSection
from santaku.spreadsheets.columns import normalize_name
from santaku.spreadsheets.errors import UNKNOWN_SECTION, InvalidCellError

NUMBER_PATTERN = re.compile(r"(?:第|chapter|section)?\s*(\d{1,3})(?:\.0+)?\s*[章節]?")
SECTION_ID_PATTERN = re.compile(r"(\d{1,3})-(\d{1,3})")


def normalize_reference(text: str) -> str:
    """Give "01", "1" and "第１章" one spelling, and likewise "01-2" and "1-2"."""
    folded = unicodedata.normalize("NFKC", text).casefold()
    if match := NUMBER_PATTERN.fullmatch(folded) or SECTION_ID_PATTERN.fullmatch(folded):
        return "-".join(str(int(number)) for number in match.groups())
    return normalize_name(folded)


class SectionIndex:
    def __init__(self, sections: Iterable[StoredSection]) -> None:
        self._section_ids: dict[tuple[str, str], set[str]] = {}
        for section in sections:
            chapters = (section.chapter_order, section.chapter_title, section.chapter_title_en, "")
            names = (section.order, section.id, section.title, section.title_en)
            for chapter in chapters:
                for name in names:
                    key = (normalize_reference(str(chapter)), normalize_reference(str(name)))
                    self._section_ids.setdefault(key, set()).add(section.id)
        self._chapter_names = {chapter_name for chapter_name, _ in self._section_ids}

    def has_chapter(self, chapter: str) -> bool:
        return normalize_reference(chapter) in self._chapter_names

    def get_section_id(self, chapter: str, section: str) -> str:
        """`chapter` may be empty where `section` alone identifies one section."""
        key = (normalize_reference(chapter), normalize_reference(section))
        section_ids = self._section_ids.get(key, set())
        if len(section_ids) != 1:
            raise InvalidCellError(UNKNOWN_SECTION.format(chapter=chapter, section=section))
        return next(iter(section_ids))
