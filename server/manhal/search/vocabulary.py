"""The terms of one language, and the other spellings of a query's stem."""

import numpy as np

from manhal.search.analyzer import Analyzer
from manhal.search.arrays import FloatArray, IntArray, compute_dot_products, get_row
from manhal.search.index.model import SearchModel, encode_term_pairs
from manhal.search.spelling import SpellingIndex

MAX_CANDIDATE_COUNT = 40
PAIR_HALF_COUNT = 0.5
MIN_COLLOCATION_VERSE_COUNT = 15

VARIANT_WEIGHT = 0.8
MIN_VARIANT_WEIGHT = 0.1
# A variant gets no weight at the first cosine between the latent vectors, and all at the second.
MEANING_COSINE_RANGE = (0.15, 0.65)
# At this frequency a stem's latent vector and its spelling count equally.
RELIABLE_FREQUENCY = 0.5
MIN_SPELLING_SIMILARITY = 0.6
SPELLING_EXPONENT = 3


class Vocabulary:
    def __init__(self, model: SearchModel, analyzer: Analyzer, term_ids: dict[str, int]) -> None:
        self.analyzer = analyzer
        self.term_ids = term_ids
        self._model = model
        self._spelling = SpellingIndex(model, analyzer.language, term_ids)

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
                verses, counts = get_row(self._model.pair_verses, row)
                return verses, counts / (counts + PAIR_HALF_COUNT)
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
        candidates = sorted(
            self._spelling.find_similar_terms(stem).items(), key=lambda item: -item[1]
        )
        term_ids = [term_id for term_id, _ in candidates[:MAX_CANDIDATE_COUNT]]
        spelling = np.array([value for _, value in candidates[:MAX_CANDIDATE_COUNT]])
        weights = spelling**SPELLING_EXPONENT * (spelling > MIN_SPELLING_SIMILARITY)
        own_id = self.term_ids.get(stem)
        if own_id is not None:
            cosines = self._compare_meanings(own_id, term_ids)
            meaning = np.interp(cosines, MEANING_COSINE_RANGE, (0, 1)) * np.sqrt(spelling)
            frequency = self._model.term_frequencies[own_id]
            weights += (meaning - weights) * frequency / (frequency + RELIABLE_FREQUENCY)
        variants = {
            term_id: weight
            for term_id, weight in zip(term_ids, (VARIANT_WEIGHT * weights).tolist(), strict=True)
            if weight > MIN_VARIANT_WEIGHT
        }
        return variants if own_id is None else {**variants, own_id: 1.0}

    def _compare_meanings(self, term_id: int, other_ids: list[int]) -> FloatArray:
        """Return the cosines between latent term vectors, each the sum of its verses' vectors."""
        vectors = self._model.term_verses[[term_id, *other_ids]] @ self._model.verse_vectors
        # A synonym that no verse uses has a zero vector.
        vectors /= np.maximum(np.linalg.norm(vectors, axis=1, keepdims=True), 1e-9)
        return compute_dot_products(vectors[1:], vectors[0])
