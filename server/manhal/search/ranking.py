"""Scores the verses for a query's concepts, and picks the results."""

import math
from itertools import pairwise
from statistics import fmean

import numpy as np

from manhal.corpus.verse_keys import VERSE_KEYS
from manhal.search.analyzer import FUNCTION_TERM_PREFIX
from manhal.search.arrays import (
    FloatArray,
    compute_idf,
    find_top_indexes,
)
from manhal.search.concepts import Concept
from manhal.search.index.model import SearchModel
from manhal.search.layout import VerseLayout
from manhal.search.query import Query
from manhal.search.similarity import score_similarity

PAIR_WEIGHT = 0.2
FUNCTION_PAIR_WEIGHT = 0.1
# Below this, any result would be noise.
MIN_EVIDENCE = 0.3

FEEDBACK_VERSE_COUNT = 8
# One stem names a subject with many verses, where a question has few answers.
SINGLE_STEM_FEEDBACK_VERSE_COUNT = 20
FEEDBACK_SHARPNESS = 4
# A longer verse is more often a complete statement.
LENGTH_WEIGHT = 0.04
# Among equal matches, people expect the well-known verse.
FAMILIAR_WEIGHT = 0.05
# Pool verses have notes and tags in every language, which inflates their term frequencies.
POOL_PENALTY = 0.04

CANDIDATE_COUNT = 150
MIN_RELATIVE_SCORE = 0.25
ADJACENCY_PENALTY = 0.5
ADJACENCY_DECAY = 0.6
# What remains of a verse's score at each distance from a selected verse.
ADJACENCY_FACTORS = 1 - ADJACENCY_PENALTY * ADJACENCY_DECAY ** np.arange(-1, 24)


def score_coverage(query: Query, concepts: list[Concept]) -> FloatArray:
    """Return the weighted share of the query that each verse expresses, with word order a bonus."""
    scores = np.zeros(len(VERSE_KEYS), np.float32)
    if not concepts:
        return scores
    for concept in concepts:
        scores += concept.weight * concept.relevance
    for first, second in dict.fromkeys(pairwise(query.terms)):
        verses, values = query.vocabulary.find_pair_verses(first, second)
        weight = FUNCTION_PAIR_WEIGHT if FUNCTION_TERM_PREFIX in first + second else PAIR_WEIGHT
        scores[verses] += weight * compute_idf(np.array(len(verses) / 2)) * values
    return scores / sum(concept.weight for concept in concepts)


def is_answerable(concepts: list[Concept], best_coverage: float) -> bool:
    """Whether some verse covers enough of the query; unknown words raise the requirement."""
    recognition = fmean(concept.recognition for concept in concepts) if concepts else 0.0
    return best_coverage * math.sqrt(recognition) >= MIN_EVIDENCE


def apply_feedback(
    model: SearchModel, layout: VerseLayout, query: Query, coverage: FloatArray
) -> FloatArray:
    """Raise the verses that resemble the best matches. The best score becomes 1."""
    if not coverage.any():
        return coverage
    scores: FloatArray = coverage / coverage.max()
    count = SINGLE_STEM_FEEDBACK_VERSE_COUNT if query.has_single_stem else FEEDBACK_VERSE_COUNT
    best = find_top_indexes(scores, count)
    scores += score_similarity(model, best, scores[best] ** FEEDBACK_SHARPNESS)
    scores *= 1 + LENGTH_WEIGHT * layout.standardized_lengths + FAMILIAR_WEIGHT * layout.is_familiar
    scores *= 1 - POOL_PENALTY * layout.is_in_pool
    scores /= scores.max()
    return scores


def select_verses(scores: FloatArray, layout: VerseLayout, limit: int) -> list[int]:
    """Pick the best verses one by one, lowering the neighbours of each so that passages vary."""
    candidates = find_top_indexes(scores, CANDIDATE_COUNT)
    candidates = candidates[scores[candidates] >= MIN_RELATIVE_SCORE * scores.max()]
    remaining = scores[candidates]
    # Verses of different surahs are as far apart as the table reaches.
    positions = candidates + len(ADJACENCY_FACTORS) * layout.surah_indexes[candidates]
    factors = ADJACENCY_FACTORS.take(np.abs(positions[:, None] - positions), mode="clip")
    selected = []
    for _ in range(min(limit, len(candidates))):
        best = remaining.argmax()
        selected.append(int(candidates[best]))
        remaining *= factors[best]
        remaining[best] = -np.inf
    return selected
