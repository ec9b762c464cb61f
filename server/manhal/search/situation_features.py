"""Weighs the words of one language by the life situations that they point to."""

from itertools import pairwise

import numpy as np
from scipy.sparse import csr_array, diags_array

from manhal.corpus.schemas import SituationText
from manhal.search.analyzer import FUNCTION_TERM_PREFIX, Analyzer
from manhal.search.arrays import FloatArray, sum_rows

KEYWORD_FREQUENCY = 5.0
PHRASE_FREQUENCY = 1.0
SENTENCE_FREQUENCY = 0.25
PAIR_WEIGHT = 0.3
# Shared among a stem's trigrams, which match the inflections that stemming misses.
TRIGRAMS_WEIGHT = 0.5
IDF_EXPONENT = 2
# "Sick" is the whole name of one situation, and only part of "a sick child".
WHOLE_NAME_EVIDENCE = 0.3
# In "my friend died and I am sad", the cause is more specific than the feeling.
FEELING_WEIGHT = 0.75
MIN_CAUSE_STEM_COUNT = 3


def extract_features(words: list[str], analyzer: Analyzer) -> dict[str, float]:
    """Return the weights of the stems, their trigrams and the adjacent pairs in `words`."""
    words = [
        word
        for word in words
        if word not in analyzer.framing_words and word not in analyzer.duration_words
    ]
    terms = list(map(analyzer.get_term, words))
    stems = [term for term in terms if not term.startswith(FUNCTION_TERM_PREFIX)]
    features = dict.fromkeys(stems, 1.0)
    for word, term in zip(words, terms, strict=True):
        if (
            word in analyzer.feeling_words
            and term in features
            and len(stems) >= MIN_CAUSE_STEM_COUNT
        ):
            features[term] = FEELING_WEIGHT
    for first, second in pairwise(terms):
        if first in stems or second in stems:
            features[f"{first} {second}"] = PAIR_WEIGHT
    for stem in stems:
        padded = f"<{stem}>"
        for start in range(len(stem)):
            features[f"#{padded[start : start + 3]}"] = TRIGRAMS_WEIGHT / len(stem)
    return features


class SituationFeatures:
    def __init__(self, situations: list[SituationText], analyzer: Analyzer) -> None:
        self._analyzer = analyzer
        self._name_stems = [
            set(analyzer.stem_content_words(analyzer.split_words(situation.name)))
            for situation in situations
        ]
        self._rows: dict[str, int] = {}
        rows: list[int] = []
        columns: list[int] = []
        frequencies: list[float] = []
        for column, situation in enumerate(situations):
            for texts, frequency in (
                ([situation.name, *situation.keywords], KEYWORD_FREQUENCY),
                (situation.phrases, PHRASE_FREQUENCY),
                (situation.sentences, SENTENCE_FREQUENCY),
            ):
                for text in texts:
                    features = extract_features(analyzer.split_words(text), analyzer)
                    rows += [self._rows.setdefault(item, len(self._rows)) for item in features]
                    columns += [column] * len(features)
                    frequencies += [frequency] * len(features)
        weights = csr_array((frequencies, (rows, columns)), dtype=np.float32)
        weights.data /= weights.data + 1
        situation_counts = weights.sum(axis=1) / weights.max(axis=1).toarray()
        idf = 1 - np.log(situation_counts) / np.log(len(situations))
        self._weights = (diags_array(idf**IDF_EXPONENT) @ weights).tocsr()

    def list_unknown_words(self, words: list[str]) -> list[str]:
        analyzer = self._analyzer
        content_words = (word for word in words if word not in analyzer.function_words)
        return [word for word in content_words if analyzer.stem_word(word) not in self._rows]

    def sum_evidence(self, words: list[str]) -> FloatArray:
        """Return the evidence for each situation."""
        features = extract_features(words, self._analyzer)
        known = [feature for feature in features if feature in self._rows]
        rows = np.array([self._rows[feature] for feature in known], np.int32)
        evidence = sum_rows(self._weights, rows, np.array([features[feature] for feature in known]))
        is_named = [bool(stems) and stems <= features.keys() for stems in self._name_stems]
        evidence[is_named] += WHOLE_NAME_EVIDENCE
        return evidence
