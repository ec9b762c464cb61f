"""Expands one stem of a query into a relevance for every verse."""

from dataclasses import dataclass

import numpy as np

from manhal.search.arrays import (
    FloatArray,
    IntArray,
    compute_idf,
    find_similar_columns,
    find_top_indexes,
    sum_rows,
    take_row_maximum,
)
from manhal.search.index.model import SearchModel
from manhal.search.layout import VerseLayout
from manhal.search.similarity import score_latent_similarity
from manhal.search.thesaurus import Equivalents

RARE_MATCH_EXPONENT = 0.5
MAX_EVIDENCE_VERSE_COUNT = 35
ASSOCIATED_TERM_COUNT = 20
ASSOCIATION_WEIGHT = 0.35
ASSOCIATION_SATURATION = 0.2
FULL_COHERENCE = 0.3
COHERENCE_EXPONENT = 0.3

# For a query of one stem only: among several it costs time and improves nothing.
LATENT_WEIGHT = 0.15
# The passage supplies the stems that a verse lacks, which a query of one stem does not need.
PASSAGE_WEIGHT = 0.3
SINGLE_STEM_PASSAGE_WEIGHT = 0.05
NEIGHBOR_WEIGHT = 0.35
# Below 1, matching every stem weakly beats matching a few strongly.
RELEVANCE_EXPONENT = 0.7


@dataclass(frozen=True)
class Concept:
    weight: float
    # From 0 to 1, per verse.
    relevance: FloatArray
    # The terms that stand for the stem, in any language.
    term_ids: frozenset[int]
    # From 0 to 1: how surely the stem is a word that the corpus uses.
    recognition: float


def find_associated_terms(model: SearchModel, matches: FloatArray) -> tuple[IntArray, FloatArray]:
    """Return the terms of all languages that occur in the same verses, with their cosines."""
    rows = find_top_indexes(matches, MAX_EVIDENCE_VERSE_COUNT)
    return find_similar_columns(
        model.verse_terms, model.term_squared_norms, rows, matches[rows], ASSOCIATED_TERM_COUNT
    )


def match_verses(
    model: SearchModel, term_weights: dict[int, float], expressions: Equivalents
) -> FloatArray:
    matches = take_row_maximum(model.term_verses, term_weights)
    for term_ids, weight in expressions.items():
        rows = [take_row_maximum(model.term_verses, {term_id: weight}) for term_id in term_ids]
        matches = np.maximum(matches, np.min(rows, axis=0))
    if term_weights and matches.any():
        # A word that only a note or a tag uses is still the best evidence for its subject.
        matches *= max(1, 0.5 * max(term_weights.values()) / matches.max()) ** RARE_MATCH_EXPONENT
    return matches


def expand_stem(
    model: SearchModel,
    layout: VerseLayout,
    variants: dict[int, float],
    equivalents: Equivalents,
    is_only_stem: bool,
) -> Concept:
    term_weights = {ids[0]: weight for ids, weight in equivalents.items() if len(ids) == 1}
    term_weights |= {key: max(weight, term_weights.get(key, 0)) for key, weight in variants.items()}
    expressions = {ids: weight for ids, weight in equivalents.items() if len(ids) > 1}
    matches = match_verses(model, term_weights, expressions)
    relevance = (1 - ASSOCIATION_WEIGHT) * matches
    associated_ids, cosines = find_associated_terms(model, matches)
    # A word that names a subject is translated consistently; a filler word is not.
    coherence = float(cosines.mean()) if len(cosines) else 0.0
    if coherence:
        support = sum_rows(model.term_verses, associated_ids, cosines / cosines.sum())
        support *= (0.5 + ASSOCIATION_SATURATION) / (support + ASSOCIATION_SATURATION)
        relevance += ASSOCIATION_WEIGHT * min(1, coherence / FULL_COHERENCE) * support
    if coherence and is_only_stem:
        best = find_top_indexes(matches, MAX_EVIDENCE_VERSE_COUNT)
        latent = score_latent_similarity(model, best, matches[best] ** 2)
        relevance += LATENT_WEIGHT * min(1, 2 * matches.max()) * (1 - relevance) * latent
    neighbors = layout.sum_neighbors(2 * relevance**2)
    passages = take_row_maximum(model.term_passages, term_weights)[layout.passage_indexes]
    passage_weight = SINGLE_STEM_PASSAGE_WEIGHT if is_only_stem else PASSAGE_WEIGHT
    context = NEIGHBOR_WEIGHT * neighbors / (1 + neighbors) + passage_weight * passages
    relevance += (1 - relevance) * context
    return Concept(
        weight=float(compute_idf(matches.sum())) * (coherence + 0.05) ** COHERENCE_EXPONENT,
        relevance=relevance**RELEVANCE_EXPONENT,
        term_ids=frozenset([*term_weights, *associated_ids[cosines > FULL_COHERENCE].tolist()]),
        recognition=max([*term_weights.values(), *expressions.values()], default=0),
    )
