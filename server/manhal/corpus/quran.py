from functools import cached_property
from pathlib import Path

from manhal.corpus.identifiers import Language
from manhal.corpus.json_files import read_json_file
from manhal.corpus.schemas import Divisions, Edition, Surah
from manhal.corpus.verse_keys import VERSE_INDEXES, expand_verse_range, parse_verse_key

MUYASSAR_EDITION_ID = "ar/muyassar"


class Quran:
    """The built text in `corpus/build/`. Each file is read on first use.

    Verse lists are in mushaf order; `VERSE_INDEXES` maps a key to its index.
    """

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self._verses_by_edition_id: dict[str, list[str]] = {}

    @cached_property
    def arabic(self) -> list[str]:
        return read_json_file(self.directory / "arabic.json", list[str])

    @cached_property
    def search_spelling(self) -> list[str]:
        return read_json_file(self.directory / "search-spelling.json", list[str])

    @cached_property
    def transliteration(self) -> list[str]:
        return read_json_file(self.directory / "transliteration.json", list[str])

    @cached_property
    def editions(self) -> dict[str, Edition]:
        editions = read_json_file(self.directory / "manifest.json", list[Edition])
        return {edition.id: edition for edition in editions}

    @cached_property
    def displayed_editions(self) -> dict[Language, Edition]:
        return {item.language: item for item in self.editions.values() if item.is_displayed}

    @cached_property
    def surahs(self) -> list[Surah]:
        return read_json_file(self.directory / "surahs.json", list[Surah])

    @cached_property
    def divisions(self) -> Divisions:
        return read_json_file(self.directory / "divisions.json", Divisions)

    @cached_property
    def rukus_by_verse_key(self) -> dict[str, str]:
        return {key: ruku for ruku in self.divisions.rukus for key in expand_verse_range(ruku)}

    def get_edition_verses(self, edition_id: str) -> list[str]:
        if edition_id not in self._verses_by_edition_id:
            path = self.directory / self.editions[edition_id].path
            self._verses_by_edition_id[edition_id] = read_json_file(path, list[str])
        return self._verses_by_edition_id[edition_id]

    def warm_up(self) -> None:
        """Read the displayed editions and the tafsirs, so that no request waits for one."""
        for edition in self.editions.values():
            if edition.is_displayed or edition.kind == "tafsir":
                self.get_edition_verses(edition.id)

    def get_edition_text(self, verse_key: str, edition_id: str) -> str:
        return self.get_edition_verses(edition_id)[VERSE_INDEXES[verse_key]]

    def get_arabic(self, verse_key: str) -> str:
        return self.arabic[VERSE_INDEXES[verse_key]]

    def get_translation(self, verse_key: str, language: Language) -> str:
        """Return the displayed edition's text, which in Arabic is al-Muyassar."""
        return self.get_edition_text(verse_key, self.displayed_editions[language].id)

    def get_surah(self, verse_key: str) -> Surah:
        surah_number, _ = parse_verse_key(verse_key)
        return self.surahs[surah_number - 1]
