"""How much each verse resembles a weighted set of verses, in all languages at once."""

import numpy as np

from manhal.search.arrays import (
    FloatArray,
    IntArray,
    compute_dot_products,
    compute_idf,
    find_top_indexes,
    sum_rows,
)
from manhal.search.index.model import SearchModel

SHARED_TERM_COUNT = 60
LATENT_WEIGHT = 0.4
TERM_WEIGHT = 0.3


def score_latent_similarity(
    model: SearchModel, verses: IntArray, weights: FloatArray
) -> FloatArray:
    centroid = compute_dot_products(model.verse_vectors[verses].T, weights.astype(np.float32))
    cosines = compute_dot_products(model.verse_vectors, centroid / np.linalg.norm(centroid))
    return np.maximum(cosines, 0)


def score_term_similarity(model: SearchModel, verses: IntArray, weights: FloatArray) -> FloatArray:
    term_weights = sum_rows(model.verse_terms, verses, weights / weights.sum())
    candidates = np.flatnonzero(term_weights > 0)
    candidates = candidates[model.term_frequencies[candidates] > 1]
    term_weights = term_weights[candidates] ** 2 * compute_idf(model.term_frequencies[candidates])
    best = find_top_indexes(term_weights, SHARED_TERM_COUNT)
    scores = sum_rows(model.term_verses, candidates[best], term_weights[best])
    scores /= scores.max()
    return scores


def score_similarity(model: SearchModel, verses: IntArray, weights: FloatArray) -> FloatArray:
    latent = score_latent_similarity(model, verses, weights)
    return LATENT_WEIGHT * latent + TERM_WEIGHT * score_term_similarity(model, verses, weights)
