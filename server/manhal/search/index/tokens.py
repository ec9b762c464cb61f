"""Turns one language's texts into sparse counts."""

from dataclasses import dataclass
from itertools import chain

import numpy as np
from scipy.sparse import csr_array

from manhal.search.analyzer import Analyzer
from manhal.search.arrays import IntArray


@dataclass(frozen=True)
class Tokens:
    """The words of a list of texts, as parallel arrays in reading order."""

    term_ids: IntArray
    text_indexes: IntArray
    text_count: int

    def count_terms(self, term_count: int) -> csr_array:
        """Return a terms-by-texts matrix."""
        ones = np.ones(len(self.term_ids), np.float32)
        shape = (term_count, self.text_count)
        return csr_array((ones, (self.term_ids, self.text_indexes)), shape=shape)

    def list_pairs(self) -> tuple[IntArray, IntArray, IntArray]:
        """Return the first terms, the second terms and the texts of all adjacent words."""
        is_same_text = self.text_indexes[1:] == self.text_indexes[:-1]
        return (
            self.term_ids[:-1][is_same_text],
            self.term_ids[1:][is_same_text],
            self.text_indexes[1:][is_same_text],
        )


class Tokenizer:
    """Numbers the terms of one language in order of appearance, from `first_term_id`."""

    def __init__(self, analyzer: Analyzer, first_term_id: int) -> None:
        self.term_ids: dict[str, int] = {}
        self._analyzer = analyzer
        self._first_term_id = first_term_id
        self._term_ids_by_chunk: dict[str, list[int]] = {}

    def tokenize(self, texts: list[str]) -> Tokens:
        rows = [list(chain.from_iterable(map(self._get_term_ids, text.split()))) for text in texts]
        text_indexes = np.repeat(np.arange(len(texts), dtype=np.int32), list(map(len, rows)))
        return Tokens(np.fromiter(chain.from_iterable(rows), np.int32), text_indexes, len(texts))

    def _get_term_ids(self, chunk: str) -> list[int]:
        # The editions repeat few distinct chunks, so each is folded and stemmed once.
        if chunk not in self._term_ids_by_chunk:
            terms = map(self._analyzer.get_term, self._analyzer.split_words(chunk))
            self._term_ids_by_chunk[chunk] = [
                self.term_ids.setdefault(term, self._first_term_id + len(self.term_ids))
                for term in terms
            ]
        return self._term_ids_by_chunk[chunk]
