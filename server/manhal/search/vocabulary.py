"""The terms of one language, and the other spellings of a query's stem."""

import math
from bisect import bisect_left
from os.path import commonprefix

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA

from manhal.corpus.identifiers import Language
from manhal.search.analyzer import Analyzer
from manhal.search.arabic import compute_key_costs
from manhal.search.arrays import FloatArray, IntArray, compute_dot_products, get_row
from manhal.search.index.model import SearchModel, encode_term_pairs

MIN_SHARED_PREFIX_LENGTH = 4
# Two words rarely share this many letters by chance, however they end.
LONG_PREFIX_LENGTH = 6
LONG_PREFIX_SIMILARITY = 0.85
MIN_TYPO_LENGTH = 5
MAX_CANDIDATE_COUNT = 40
MIN_COLLOCATION_VERSE_COUNT = 15

VARIANT_WEIGHT = 0.8
MIN_VARIANT_WEIGHT = 0.1
# A variant gets no weight at the first cosine between the latent vectors, and all at the second.
MEANING_COSINE_RANGE = (0.15, 0.65)
# At this frequency a stem's latent vector and its spelling count equally.
RELIABLE_FREQUENCY = 0.5
MIN_SPELLING_SIMILARITY = 0.6
SPELLING_EXPONENT = 3


def compare_prefixes(first: str, second: str) -> float:
    shared_length = len(commonprefix([first, second]))
    similarity = 2 * shared_length / (len(first) + len(second))
    return max(similarity, LONG_PREFIX_SIMILARITY * (shared_length >= LONG_PREFIX_LENGTH))


class Vocabulary:
    def __init__(self, model: SearchModel, analyzer: Analyzer, term_ids: dict[str, int]) -> None:
        self.analyzer = analyzer
        self.term_ids = term_ids
        self._model = model
        self._sorted_terms = sorted(term_ids)

    def stem_text(self, text: str) -> tuple[str, ...]:
        return tuple(self.analyzer.stem_content_words(self.analyzer.split_words(text)))

    def find_term_ids(self, words: list[str]) -> set[int]:
        stems = self.analyzer.stem_content_words(words)
        return {self.term_ids[stem] for stem in stems if stem in self.term_ids}

    def find_pair_verses(self, first_term: str, second_term: str) -> tuple[IntArray, FloatArray]:
        """Return the verses where `second_term` follows `first_term`, with their weights."""
        keys = self._model.pair_keys
        if first_term in self.term_ids and second_term in self.term_ids:
            term_ids = np.array([self.term_ids[first_term], self.term_ids[second_term]])
            key = encode_term_pairs(term_ids[:1], term_ids[1:])[0]
            row = int(np.searchsorted(keys, key))
            if row < len(keys) and keys[row] == key:
                return get_row(self._model.pair_verses, row)
        return np.zeros(0, np.int32), np.zeros(0, np.float32)

    def is_collocation(self, word: str, next_word: str) -> bool:
        """Whether `word` and a following subject word form a term, as in "ذكر الله"."""
        analyzer = self.analyzer
        if next_word in analyzer.function_words or next_word in analyzer.framing_words:
            return False
        verses, _ = self.find_pair_verses(analyzer.stem_word(word), analyzer.stem_word(next_word))
        return len(verses) >= MIN_COLLOCATION_VERSE_COUNT

    def weigh_variants(self, stem: str) -> dict[int, float]:
        """Return the weights of `stem` and of the terms that are spelt like it and mean the same.

        Meaning keeps "health" from matching "wealth". For an unknown stem only spelling is left.
        """
        candidates = sorted(self._find_candidates(stem).items(), key=lambda item: -item[1])
        term_ids = [term_id for term_id, _ in candidates[:MAX_CANDIDATE_COUNT]]
        spelling = np.array([value for _, value in candidates[:MAX_CANDIDATE_COUNT]])
        weights = spelling**SPELLING_EXPONENT * (spelling > MIN_SPELLING_SIMILARITY)
        own_id = self.term_ids.get(stem)
        if own_id is not None:
            vectors = self._model.term_vectors
            cosines = compute_dot_products(vectors[term_ids], vectors[own_id])
            meaning = np.interp(cosines, MEANING_COSINE_RANGE, (0, 1)) * np.sqrt(spelling)
            frequency = self._model.term_frequencies[own_id]
            weights += (meaning - weights) * frequency / (frequency + RELIABLE_FREQUENCY)
        variants = {
            term_id: weight
            for term_id, weight in zip(term_ids, (VARIANT_WEIGHT * weights).tolist(), strict=True)
            if weight > MIN_VARIANT_WEIGHT
        }
        return variants if own_id is None else {**variants, own_id: 1.0}

    def _find_candidates(self, stem: str) -> dict[int, float]:
        """Return the terms that are spelt like `stem`, with similarities from 0 to 1."""
        is_arabic = self.analyzer.language == Language.AR
        candidates = self._match_arabic_keys(stem) if is_arabic else self._match_prefixes(stem)
        if stem not in self.term_ids and len(stem) >= MIN_TYPO_LENGTH:
            terms = self._list_terms(stem[0])
            for term, _, _ in process.extract(stem, terms, scorer=OSA.distance, score_cutoff=1):
                term_id = self.term_ids[term]
                candidates[term_id] = max(candidates.get(term_id, 0), 1 - 1 / len(stem))
        return candidates

    def _match_prefixes(self, stem: str) -> dict[int, float]:
        if len(stem) < MIN_SHARED_PREFIX_LENGTH - 1:
            return {}
        terms = self._list_terms(stem[: max(MIN_SHARED_PREFIX_LENGTH, math.ceil(len(stem) / 2))])
        terms += [stem[:length] for length in range(MIN_SHARED_PREFIX_LENGTH, len(stem))]
        return {
            self.term_ids[term]: compare_prefixes(term, stem)
            for term in terms
            if term in self.term_ids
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
