"""Turns token counts into the model's matrices."""

from collections import defaultdict

import numpy as np
from scipy.sparse import csr_array, diags_array
from sklearn.preprocessing import normalize
from sklearn.utils.extmath import randomized_svd

from manhal.corpus.verse_keys import VERSE_KEYS
from manhal.search.arrays import FloatArray, IntArray, compute_idf
from manhal.search.index.model import encode_term_pairs
from manhal.search.index.sources import Field
from manhal.search.index.tokens import Tokens

FIELD_WEIGHTS = {
    Field.TEXT: 1.0,
    Field.TAFSIR: 1.0,
    Field.NOTE: 0.8,
    Field.SUBJECT: 0.8,
    Field.TRANSLATED_SUBJECT: 0.8,
    Field.POOL_NOTE: 0.5,
    Field.TAG: 0.3,
}
# BM25's `b`.
LENGTH_NORMALIZATION = 0.1
# Below 1, a word that only one of many translators chose still counts.
AGREEMENT_EXPONENT = 0.7
LATENT_DIMENSION_COUNT = 192
MIN_LATENT_VERSE_COUNT = 3


def saturate(counts: csr_array, half_count: float = 1.0) -> csr_array:
    """Map each count into [0, 1), with `half_count` at one half."""
    saturated = counts.astype(np.float32)
    saturated.data /= saturated.data + half_count
    return saturated


def weigh_verse_fields(sources: list[tuple[Field, Tokens]], term_count: int) -> csr_array:
    """Return one language's BM25F term frequencies, as a terms-by-verses matrix."""
    counts_by_field = defaultdict(list)
    for field, tokens in sources:
        counts_by_field[field].append(tokens.count_terms(term_count))
    total = csr_array((term_count, len(VERSE_KEYS)), dtype=np.float32)
    for field, counts in counts_by_field.items():
        mean_counts = sum(counts[1:], counts[0]) / len(counts)
        lengths = mean_counts.sum(axis=0)
        if lengths.any():
            relative_lengths = lengths / lengths[lengths > 0].mean()
            scales = FIELD_WEIGHTS[field] / (1 + LENGTH_NORMALIZATION * (relative_lengths - 1))
            total += mean_counts.power(AGREEMENT_EXPONENT) @ diags_array(scales)
    return total


def train_verse_vectors(term_verses: csr_array) -> FloatArray:
    """Latent semantic analysis of each verse's texts in all languages together."""
    shared_terms = term_verses[np.diff(term_verses.indptr) >= MIN_LATENT_VERSE_COUNT]
    weighted = diags_array(compute_idf(shared_terms.sum(axis=1))) @ shared_terms
    vectors, singular_values, _ = randomized_svd(
        normalize(weighted.T.tocsr()), LATENT_DIMENSION_COUNT + 1, n_iter=2, random_state=0
    )
    # The first component holds what all verses share.
    unit_vectors: FloatArray = normalize((vectors * np.sqrt(singular_values))[:, 1:])
    return np.ascontiguousarray(unit_vectors, np.float32)


def count_term_pairs(sources: list[Tokens]) -> tuple[IntArray, csr_array]:
    """Return the sorted keys of all adjacent term pairs, and a pairs-by-verses matrix."""
    first_ids, second_ids, verse_indexes = map(
        np.concatenate, zip(*(tokens.list_pairs() for tokens in sources), strict=True)
    )
    keys, rows = np.unique(encode_term_pairs(first_ids, second_ids), return_inverse=True)
    counts = csr_array(
        (np.ones(len(rows), np.float32), (rows.astype(np.int32), verse_indexes)),
        shape=(len(keys), len(VERSE_KEYS)),
    )
    return keys, counts.minimum(np.iinfo(np.uint8).max).astype(np.uint8)
