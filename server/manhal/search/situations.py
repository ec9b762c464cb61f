"""Matches free text to the life situations of the content library."""

import math
from dataclasses import dataclass

import numpy as np

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.search.analyzer import RELATED_LANGUAGES, load_analyzers
from manhal.search.arrays import FloatArray, find_top_indexes
from manhal.search.index.sources import has_file
from manhal.search.situation_features import SituationFeatures

MIN_EVIDENCE = 0.5
MAX_MATCH_COUNT = 3
# A match this far below the best one is explained by the same words.
MIN_RELATIVE_EVIDENCE = 0.55
OTHER_LANGUAGE_WEIGHT = 0.7
LOANWORD_WEIGHT = 0.6


@dataclass(frozen=True)
class SituationMatch:
    situation_id: str
    # One distinctive keyword gives about 1.
    evidence: float

    @property
    def confidence(self) -> float:
        """From 0 to 1."""
        return 1 - math.exp(-self.evidence)


class SituationMatcher:
    def __init__(self, corpus: Corpus) -> None:
        self._analyzers = load_analyzers(corpus.library.directory)
        self._situation_ids = list(corpus.library.situations)
        self._features = {
            language: SituationFeatures(
                [texts.situations[key] for key in self._situation_ids], self._analyzers[language]
            )
            for language, texts in corpus.texts.items()
            if has_file(texts, "situations.json")
        }

    def match_situations(self, text: str, language: Language) -> list[SituationMatch]:
        """Return the likely situations, best first. `text` need not be in `language`."""
        words = self._analyzers[language].split_words(text)
        candidates = (
            self._sum_evidence(words, other) * (1 if other == language else OTHER_LANGUAGE_WEIGHT)
            for other in Language
        )
        evidence = max(candidates, key=lambda values: float(values.max()))
        minimum = max(MIN_EVIDENCE, MIN_RELATIVE_EVIDENCE * float(evidence.max()))
        return self._list_matches(evidence * (evidence >= minimum), MAX_MATCH_COUNT)

    def rank_situations(
        self, words: list[str], language: Language, limit: int
    ) -> list[SituationMatch]:
        """Return the situations with any evidence in `words` of `language`, best first."""
        return self._list_matches(self._sum_evidence(words, language), limit)

    def _list_matches(self, evidence: FloatArray, limit: int) -> list[SituationMatch]:
        return [
            SituationMatch(self._situation_ids[index], float(evidence[index]))
            for index in find_top_indexes(evidence, limit)
        ]

    def _sum_evidence(self, words: list[str], language: Language) -> FloatArray:
        if language not in self._features:
            return np.zeros(len(self._situation_ids))
        evidence = self._features[language].sum_evidence(words)
        unknown_words = self._features[language].list_unknown_words(words)
        for related_language in RELATED_LANGUAGES.get(language, []):
            if unknown_words and related_language in self._features:
                related_features = self._features[related_language]
                evidence += LOANWORD_WEIGHT * related_features.sum_evidence(unknown_words)
        return evidence
