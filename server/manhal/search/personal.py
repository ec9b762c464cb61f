"""Recognizes a query about the person's own life, and scores the pool for it."""

import numpy as np

from manhal.corpus.library import Library
from manhal.corpus.verse_keys import VERSE_INDEXES, VERSE_KEYS
from manhal.search.arrays import FloatArray
from manhal.search.query import Query
from manhal.search.situations import SituationMatch

SITUATION_EVIDENCE = 0.65
MAX_SITUATION_EVIDENCE = 1.5
FEELING_EVIDENCE = 0.9
FIRST_PERSON_EVIDENCE = 0.65
# "Surgery tomorrow" tells of the person's own life without a pronoun.
ADJACENT_DAY_EVIDENCE = 0.4
QUESTION_EVIDENCE = -0.45
LONG_STATEMENT_EVIDENCE = 0.25
LONG_STATEMENT_WORD_COUNT = 7
# A query that some verse covers well is about the text.
COVERAGE_EVIDENCE = -1.0
MIN_PERSONAL_EVIDENCE = 0.35
# A half-remembered verse can be in the first person too.
PARAPHRASE_STEM_COUNT = 3
PARAPHRASE_COVERAGE = 0.8
MIN_SUFFIXED_WORD_LENGTH = 5

# Hardship in general, for words that name no single situation.
GENERAL_SITUATION_ID = "struggling"
GENERAL_EVIDENCE = 0.4
EVIDENCE_EXPONENT = 2
RANK_DECAY = 0.92
# Weaker matches are not scaled up to 1, so that the query's own words decide more.
FULL_SCORE = 1.0


def is_personal(query: Query, matches: list[SituationMatch], best_coverage: float) -> bool:
    if len(query.stems) >= PARAPHRASE_STEM_COUNT and best_coverage >= PARAPHRASE_COVERAGE:
        return False
    analyzer = query.vocabulary.analyzer
    words = query.words
    is_first_person = not analyzer.first_person_words.isdisjoint(words) or any(
        len(word) >= MIN_SUFFIXED_WORD_LENGTH and word.endswith(analyzer.first_person_suffixes)
        for word in words
    )
    evidence = (
        SITUATION_EVIDENCE * min(matches[0].evidence if matches else 0, MAX_SITUATION_EVIDENCE)
        + FEELING_EVIDENCE * (not analyzer.feeling_words.isdisjoint(words))
        + FIRST_PERSON_EVIDENCE * is_first_person
        + ADJACENT_DAY_EVIDENCE * (not analyzer.adjacent_day_words.isdisjoint(words))
        + QUESTION_EVIDENCE * query.is_question
        + LONG_STATEMENT_EVIDENCE
        * (len(words) >= LONG_STATEMENT_WORD_COUNT and not query.is_question)
        + COVERAGE_EVIDENCE * best_coverage
    )
    return evidence >= MIN_PERSONAL_EVIDENCE


def score_situation_verses(library: Library, matches: list[SituationMatch]) -> FloatArray:
    """Return scores up to 1, highest for the verses that several matching situations share."""
    scores = np.zeros(len(VERSE_KEYS), np.float32)
    general_match = SituationMatch(GENERAL_SITUATION_ID, GENERAL_EVIDENCE)
    for match in [*matches, general_match]:
        verses = [VERSE_INDEXES[key] for key in library.situations[match.situation_id].verse_keys]
        weight = match.evidence**EVIDENCE_EXPONENT
        scores[verses] += weight * RANK_DECAY ** np.arange(len(verses))
    scores /= max(scores.max(), FULL_SCORE)
    return scores
