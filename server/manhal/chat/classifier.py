"""Recognizes a crisis or a request for a ruling. The app scores a crisis in the same way."""

import math
from itertools import combinations_with_replacement
from typing import Literal

from manhal.chat.phrases import load_phrase_matcher
from manhal.corpus.corpus import Corpus
from manhal.corpus.json_files import read_json_file
from manhal.schemas import ApiModel

SafetyKind = Literal["crisis", "ruling"]

NGRAM_LENGTHS = (3, 5)
MAX_PAIR_DISTANCE = 3
# A shorter text has too few features, so its phrases alone decide.
MIN_WORD_COUNT = 3
# A long text is scored in overlapping windows, so that one sentence is not diluted by the rest.
WINDOW_WORD_COUNT = 30
WINDOW_STRIDE = 15
FEATURE_SEPARATOR = "|"


class ClassifierWeights(ApiModel):
    bias: float
    # Added when the text has a phrase of the kind, or fits one of its rules.
    phrase_weight: float
    features_by_weight: dict[float, str]


def extract_features(words: list[str], terms: list[str]) -> set[str]:
    """Return the words, their character n-grams, and the pairs of nearby words and of `terms`."""
    # A term has phrases in every language, so what its pairs learn in one holds in all.
    features = {f"#{first}#{second}" for first, second in combinations_with_replacement(terms, 2)}
    for index, word in enumerate(words):
        padded = f"<{word}>"
        features.add(padded)
        for length in NGRAM_LENGTHS:
            features.update(
                padded[start : start + length] for start in range(len(padded) - length + 1)
            )
        next_words = words[index + 1 : index + 1 + MAX_PAIR_DISTANCE]
        features.update(f"{word} {next_word}" for next_word in next_words)
    return features


def list_windows(words: list[str]) -> list[list[str]]:
    last_start = max(len(words) - WINDOW_WORD_COUNT, 0)
    starts = [*range(0, last_start, WINDOW_STRIDE), last_start]
    return [words[start : start + WINDOW_WORD_COUNT] for start in starts]


class SafetyClassifier:
    """A linear classifier for one kind of message, in all nine languages."""

    def __init__(self, corpus: Corpus, kind: SafetyKind) -> None:
        self._kind = kind
        self._phrases = load_phrase_matcher(corpus)
        stored = read_json_file(
            corpus.library.directory / f"{kind}-weights.json", ClassifierWeights
        )
        self._bias = stored.bias
        self._phrase_weight = stored.phrase_weight
        self._weights = {
            feature: weight
            for weight, features in stored.features_by_weight.items()
            for feature in features.split(FEATURE_SEPARATOR)
        }

    def matches_text(self, text: str) -> bool:
        has_phrase = self._phrases.has_phrase(self._kind, text)
        words = self._phrases.split_words(text)
        if len(words) < MIN_WORD_COUNT:
            return has_phrase
        score = max(map(self._score_words, list_windows(words)))
        return self._bias + score + self._phrase_weight * has_phrase > 0

    def _score_words(self, words: list[str]) -> float:
        features = extract_features(words, self._phrases.find_terms(self._kind, words))
        return sum(self._weights.get(feature, 0) for feature in features) / math.sqrt(len(features))
