"""Finds the terms of one language that are spelt like a stem."""

import math
from bisect import bisect_left
from collections import defaultdict
from os.path import commonprefix

from rapidfuzz import process
from rapidfuzz.distance import OSA

from manhal.corpus.identifiers import Language
from manhal.search.arabic import compute_key_costs
from manhal.search.arrays import get_row
from manhal.search.index.model import SearchModel
from manhal.search.stemming import create_root_finder

MIN_SHARED_PREFIX_LENGTH = 4
# Two words rarely share this many letters by chance, however they end.
LONG_PREFIX_LENGTH = 6
LONG_PREFIX_SIMILARITY = 0.85
SHARED_ROOT_SIMILARITY = 0.9
MIN_TYPO_LENGTH = 5


def compare_prefixes(first: str, second: str) -> float:
    shared_length = len(commonprefix([first, second]))
    similarity = 2 * shared_length / (len(first) + len(second))
    return max(similarity, LONG_PREFIX_SIMILARITY * (shared_length >= LONG_PREFIX_LENGTH))


class SpellingIndex:
    def __init__(self, model: SearchModel, language: Language, term_ids: dict[str, int]) -> None:
        self._model = model
        self._language = language
        self._term_ids = term_ids
        self._sorted_terms = sorted(term_ids)
        self._find_root = create_root_finder(language)
        self._derived_terms: dict[str, list[str]] = defaultdict(list)
        for term in term_ids:
            if (root := self._find_root(term)) != term:
                self._derived_terms[root].append(term)

    def find_similar_terms(self, stem: str) -> dict[int, float]:
        """Return the terms that are spelt like `stem`, with similarities from 0 to 1."""
        is_arabic = self._language == Language.AR
        candidates = self._match_arabic_keys(stem) if is_arabic else self._match_prefixes(stem)
        root = self._find_root(stem)
        for term in [root, *self._derived_terms.get(root, [])]:
            if term in self._term_ids:
                candidates[self._term_ids[term]] = SHARED_ROOT_SIMILARITY
        if stem not in self._term_ids and len(stem) >= MIN_TYPO_LENGTH:
            terms = self._list_terms(stem[0])
            for term, _, _ in process.extract(stem, terms, scorer=OSA.distance, score_cutoff=1):
                term_id = self._term_ids[term]
                candidates[term_id] = max(candidates.get(term_id, 0), 1 - 1 / len(stem))
        return candidates

    def _match_prefixes(self, stem: str) -> dict[int, float]:
        if len(stem) < MIN_SHARED_PREFIX_LENGTH - 1:
            return {}
        terms = self._list_terms(stem[: max(MIN_SHARED_PREFIX_LENGTH, math.ceil(len(stem) / 2))])
        terms += [stem[:length] for length in range(MIN_SHARED_PREFIX_LENGTH, len(stem))]
        return {
            self._term_ids[term]: compare_prefixes(term, stem)
            for term in terms
            if term in self._term_ids
        }

    def _match_arabic_keys(self, stem: str) -> dict[int, float]:
        keys = self._model.arabic_keys
        candidates: dict[int, float] = {}
        for key, cost in compute_key_costs(stem).items():
            row = bisect_left(keys, key)
            if row < len(keys) and keys[row] == key:
                term_ids, values = get_row(self._model.arabic_key_terms, row)
                for term_id, value in zip(term_ids.tolist(), values.tolist(), strict=True):
                    candidates[term_id] = max(candidates.get(term_id, 0), value - cost)
        return candidates

    def _list_terms(self, prefix: str) -> list[str]:
        terms = self._sorted_terms
        return terms[bisect_left(terms, prefix) : bisect_left(terms, prefix + "\uffff")]
