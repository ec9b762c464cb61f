"""Finds the verses that contain a query word for word."""

import re
from collections.abc import Callable, Iterator

import numpy as np

from manhal.corpus.identifiers import Language
from manhal.corpus.quran import Quran
from manhal.corpus.verse_keys import VERSE_KEYS
from manhal.search.arrays import IntArray
from manhal.search.index.model import SearchModel

# The Arabic entry is the Quran itself, not al-Muyassar.
TRANSLATION_LANGUAGES: list[Language] = [item for item in Language if item != Language.AR]
# The common and the Uthmani spelling come first among the texts.
ARABIC_TEXT_INDEXES = (0, 1)
# The two spellings, and people's typing, differ mostly in these letters and in spacing.
UNSTABLE_ARABIC_CHARACTERS = str.maketrans("", "", "اء ")
ARABIC_LETTER = re.compile("[\u0621-\u064a]")
MIN_WORD_COUNT = 2
MIN_ARABIC_LETTER_COUNT = 6
MIN_WORD_COUNT_ACROSS_VERSES = 5
# A phrase with more occurrences is a formula, and ranking by meaning orders its verses.
MAX_OCCURRENCE_COUNT = 40


def reduce_arabic(words: list[str]) -> str:
    return "".join(words).translate(UNSTABLE_ARABIC_CHARACTERS)


def delimit_words(words: list[str]) -> str:
    return "".join(f"<{word}>" for word in words)


def get_translation_index(language: Language) -> int:
    return len(ARABIC_TEXT_INDEXES) + TRANSLATION_LANGUAGES.index(language)


def fold_phrase_texts(quran: Quran, split_words: Callable[[str], list[str]]) -> list[bytes]:
    """Return every verse of every text that `PhraseFinder` searches."""
    verses = [reduce_arabic(split_words(verse)) for verse in quran.search_spelling + quran.arabic]
    for language in TRANSLATION_LANGUAGES:
        translation = quran.get_edition_verses(quran.displayed_editions[language].id)
        verses += [delimit_words(split_words(verse)) for verse in translation]
    return [verse.encode() for verse in verses]


class PhraseFinder:
    def __init__(self, model: SearchModel) -> None:
        self._text = model.phrase_text.tobytes()
        self._offsets = model.phrase_offsets

    def find_verse_indexes(self, words: list[str], language: Language) -> list[int]:
        if len(words) < MIN_WORD_COUNT:
            return []
        phrases = {}
        arabic_phrase = reduce_arabic(words)
        if ARABIC_LETTER.search(arabic_phrase) and len(arabic_phrase) >= MIN_ARABIC_LETTER_COUNT:
            phrases = dict.fromkeys(ARABIC_TEXT_INDEXES, arabic_phrase)
        if language in TRANSLATION_LANGUAGES:
            phrases[get_translation_index(language)] = delimit_words(words)
        verse_indexes = {
            index % len(VERSE_KEYS)
            for text_index, phrase in phrases.items()
            for span in self._find_spans(phrase.encode(), text_index)
            if len(span) == 1 or len(words) >= MIN_WORD_COUNT_ACROSS_VERSES
            for index in span
        }
        return sorted(verse_indexes)

    def find_word_verses(self, word: str, language: Language) -> IntArray:
        """Return the indexes of the verses whose displayed translation has the folded `word`."""
        if language not in TRANSLATION_LANGUAGES:
            return np.zeros(0, np.int64)
        phrase = delimit_words([word]).encode()
        positions = list(self._find_positions(phrase, get_translation_index(language)))
        return (np.searchsorted(self._offsets, positions, side="right") - 1) % len(VERSE_KEYS)

    def _find_spans(self, phrase: bytes, text_index: int) -> list[range]:
        """Return the range of `phrase_offsets` entries that each occurrence covers."""
        spans = []
        for position in self._find_positions(phrase, text_index):
            bounds = [position, position + len(phrase) - 1]
            first, last = np.searchsorted(self._offsets, bounds, side="right") - 1
            spans.append(range(first, last + 1))
            if len(spans) > MAX_OCCURRENCE_COUNT:
                return []
        return spans

    def _find_positions(self, phrase: bytes, text_index: int) -> Iterator[int]:
        start = self._offsets[text_index * len(VERSE_KEYS)]
        end = self._offsets[(text_index + 1) * len(VERSE_KEYS)]
        while (position := self._text.find(phrase, start, end)) >= 0:
            yield position
            start = position + len(phrase)
