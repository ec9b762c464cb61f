"""Finds the verses that a message names, such as "2:255" or "Surah al-Ikhlas"."""

import re
from collections.abc import Iterator, Sequence

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.json_files import read_json_file
from manhal.corpus.verse_keys import get_neighbor_keys, is_verse_key, parse_verse_key
from manhal.generation.citations import find_cited_keys
from manhal.search.analyzer import Analyzer
from manhal.search.folding import Folding
from manhal.search.references import ReferenceWords
from manhal.search.service import SearchService

CLOCK_TIME = re.compile(
    r"\b(?:(?<!look )at|until|till|à|vers|الساعة|saat|jam|pukul|[kƙ]arfe) \d\d?:[0-5]\d\b"
    r"|\b\d\d?:[0-5]\d ?(?:[ap]\.?m\b|بجے|টা)",
    re.IGNORECASE,
)
MAX_NAME_WORD_COUNT = 6
MAX_SCANNED_WORD_COUNT = 30
SENTENCE_END = re.compile(r"[.!?][\"'\]) ]*$")


def iterate_windows(words: Sequence[str]) -> Iterator[Sequence[str]]:
    """Yield runs of consecutive words, longest first."""
    for length in range(MAX_NAME_WORD_COUNT, 0, -1):
        for start in range(len(words) - length + 1):
            yield words[start : start + length]


class ReferenceFinder:
    def __init__(self, corpus: Corpus, search: SearchService) -> None:
        self._search = search
        directory = corpus.library.directory
        words = read_json_file(directory / "reference-words.json", ReferenceWords)
        split_words = Folding(directory).split_words
        self._surah_words = set(split_words(words.surah_words))
        self._marker_words = self._surah_words | set(split_words(words.verse_words))

    def find_verse_keys(
        self, message: str, analyzer: Analyzer, *, requires_marker: bool
    ) -> list[str] | None:
        """Return None if `message` has no reference, and no keys if its verse does not exist.

        With `requires_marker`, a name counts only beside a word such as "surah" or "ayat".
        """
        if keys := find_cited_keys(CLOCK_TIME.sub(" ", message)):
            return list(filter(is_verse_key, keys))
        words = analyzer.split_words(message)[:MAX_SCANNED_WORD_COUNT]
        # Short words such as "of" can stand between a verse number and its surah.
        joined_words = [
            word for word in words if len(word) > 2 or word not in analyzer.function_words
        ]
        for window in (*iterate_windows(joined_words), *iterate_windows(words)):
            # Names are matched loosely, so "read surah" would name ar-Ra'd.
            if window[-1] in self._surah_words and analyzer.language != Language.TR:
                continue
            has_name = any(not word.isdigit() and word not in self._marker_words for word in window)
            if not has_name and self._surah_words.isdisjoint(window):
                continue
            if requires_marker and self._marker_words.isdisjoint(window):
                continue
            if (named_keys := self._search.resolve_reference(" ".join(window))) is not None:
                return named_keys
        return None


def complete_sentence(corpus: Corpus, verse_key: str) -> list[str]:
    """Add a neighbor that shares a sentence with the verse, as 107:5 does with 107:4."""

    def ends_sentence(key: str) -> bool:
        return bool(SENTENCE_END.search(corpus.quran.get_translation(key, Language.EN)))

    keys = [verse_key]
    if verse_key not in corpus.library.daily_verses:
        keys += [
            neighbor
            for neighbor in get_neighbor_keys(verse_key)
            if not ends_sentence(min(neighbor, verse_key, key=parse_verse_key))
        ]
    return sorted(keys, key=parse_verse_key)
