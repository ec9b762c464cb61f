"""Finds the words of a verse that matched, and cuts the part that shows them."""

import numpy as np

from manhal.corpus.verse_keys import VERSE_KEYS
from manhal.search.arrays import get_row
from manhal.search.index.model import SearchModel

MAX_WORD_COUNT = 40
LEADING_WORD_COUNT = 8
ELLIPSIS = "…"


class WordMatcher:
    """Matches the displayed texts against the terms of one query."""

    def __init__(self, model: SearchModel, term_ids: frozenset[int]) -> None:
        self._model = model
        self._is_matched_term = np.zeros(len(model.term_frequencies), bool)
        self._is_matched_term[list(term_ids)] = True

    def find_matched_words(self, text_index: int, verse: int) -> dict[str, int]:
        """Return the matching folded words in reading order, each with its first position."""
        model = self._model
        word_ids, positions = get_row(model.word_positions, text_index * len(VERSE_KEYS) + verse)
        is_match = self._is_matched_term[model.word_term_ids[word_ids]]
        words = map(self._get_word, word_ids[is_match].tolist())
        return dict(zip(words, positions[is_match].tolist(), strict=True))

    def _get_word(self, word_id: int) -> str:
        start, end = self._model.word_offsets[word_id : word_id + 2].tolist()
        return self._model.word_text[start:end].tobytes().decode()


def cut_snippet(text: str, match_position: int) -> str:
    """Return `text`, or an excerpt from just before `match_position`, marked with ellipses."""
    words = text.split()
    if len(words) <= MAX_WORD_COUNT:
        return text
    start = min(max(match_position - LEADING_WORD_COUNT, 0), len(words) - MAX_WORD_COUNT)
    end = start + MAX_WORD_COUNT
    return ELLIPSIS * (start > 0) + " ".join(words[start:end]) + ELLIPSIS * (end < len(words))
