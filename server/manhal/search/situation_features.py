"""The features by which free text is matched to a life situation."""

from collections.abc import Iterable
from itertools import pairwise
from zlib import crc32

import numpy as np

from manhal.corpus.identifiers import Language
from manhal.search.analyzer import FUNCTION_TERM_PREFIX, Analyzer
from manhal.search.arrays import IntArray

PAIR_WEIGHT = 0.6
# Shared among a stem's trigrams, which match the inflections that stemming misses.
TRIGRAMS_WEIGHT = 0.5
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


def hash_features(features: Iterable[str], language: Language) -> IntArray:
    """Return the features' keys in the index, which stores no feature text."""
    return np.array([crc32(f"{language} {feature}".encode()) for feature in features], np.uint32)
