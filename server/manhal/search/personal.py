"""Recognizes a query about the person's own life, and scores the pool for it."""

import numpy as np

from manhal.corpus.library import Library
from manhal.corpus.verse_keys import VERSE_INDEXES, VERSE_KEYS
from manhal.search.arrays import FloatArray
from manhal.search.query import Query
from manhal.search.situations import SituationMatch

FEELING_EVIDENCE = 0.9
FIRST_PERSON_EVIDENCE = 0.55
QUESTION_EVIDENCE = -0.45
# A query that some verse covers well is about the text.
COVERAGE_EVIDENCE = -1.0
MIN_PERSONAL_EVIDENCE = 0.35
MIN_SUFFIXED_WORD_LENGTH = 5

# Hardship in general, for words that name no single situation.
GENERAL_SITUATION = SituationMatch("struggling", 0.3)
CONFIDENCE_EXPONENT = 3
RANK_DECAY = 0.88


def is_personal(query: Query, matches: list[SituationMatch], best_coverage: float) -> bool:
    analyzer = query.vocabulary.analyzer
    words = query.words
    is_first_person = not analyzer.first_person_words.isdisjoint(words) or any(
        len(word) >= MIN_SUFFIXED_WORD_LENGTH and word.endswith(analyzer.first_person_suffixes)
        for word in words
    )
    evidence = (
        (matches[0].confidence if matches else 0)
        + FEELING_EVIDENCE * (not analyzer.feeling_words.isdisjoint(words))
        + FIRST_PERSON_EVIDENCE * is_first_person
        + QUESTION_EVIDENCE * query.is_question
        + COVERAGE_EVIDENCE * best_coverage
    )
    return evidence >= MIN_PERSONAL_EVIDENCE


def score_situation_verses(library: Library, matches: list[SituationMatch]) -> FloatArray:
    """Return scores up to 1, highest for the verses that several matching situations share."""
    scores = np.zeros(len(VERSE_KEYS), np.float32)
    for match in matches:
        verses = [VERSE_INDEXES[key] for key in library.situations[match.situation_id].verse_keys]
        weight = match.confidence**CONFIDENCE_EXPONENT
        scores[verses] += weight * RANK_DECAY ** np.arange(len(verses))
    return scores / scores.max() if matches else scores
