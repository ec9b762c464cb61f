"""Matches free text to the life situations of the content library."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import compress

import numpy as np
from numpy.typing import NDArray

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.search.analyzer import RELATED_LANGUAGES, load_analyzers
from manhal.search.arrays import FloatArray, IntArray, find_top_indexes, sum_rows
from manhal.search.index.cache import SearchIndex
from manhal.search.situation_features import extract_features, hash_features

MIN_EVIDENCE = 0.5
MAX_MATCH_COUNT = 3
# A match this far below the best one is explained by the same words.
MIN_RELATIVE_EVIDENCE = 0.55
OTHER_LANGUAGE_WEIGHT = 0.7
LOANWORD_WEIGHT = 0.6
# "Sick" is the whole name of one situation, and only part of "a sick child".
WHOLE_NAME_EVIDENCE = 0.3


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
    def __init__(self, corpus: Corpus, index: SearchIndex) -> None:
        self._index = index
        self._analyzers = load_analyzers(corpus.library.directory)
        self._situation_ids = list(corpus.library.situations)
        self._name_stems = {
            language: [
                set(analyzer.stem_text(corpus.texts[language].situations[key].name))
                for key in self._situation_ids
            ]
            for language, analyzer in self._analyzers.items()
        }

    def match_situations(self, text: str, language: Language) -> list[SituationMatch]:
        """Return the likely situations, best first. `text` need not be in `language`."""
        words = self._analyzers[language].split_words(text)
        likeliest = min(
            dict.fromkeys([language, *Language]),
            key=lambda other: len(self._list_unknown_words(words, other)),
        )
        candidates = [self._sum_evidence(words, language)]
        if likeliest != language:
            candidates.append(OTHER_LANGUAGE_WEIGHT * self._sum_evidence(words, likeliest))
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
        evidence = self._sum_own_evidence(words, language)
        if language in RELATED_LANGUAGES and (
            loanwords := self._list_unknown_words(words, language)
        ):
            for related_language in RELATED_LANGUAGES[language]:
                evidence += LOANWORD_WEIGHT * self._sum_own_evidence(loanwords, related_language)
        return evidence

    def _sum_own_evidence(self, words: list[str], language: Language) -> FloatArray:
        features = extract_features(words, self._analyzers[language])
        rows, is_known = self._find_rows(features, language)
        weights = np.array(list(features.values()))
        evidence = sum_rows(self._index.model.situation_weights, rows[is_known], weights[is_known])
        for index, stems in enumerate(self._name_stems[language]):
            if stems and features.keys() >= stems:
                evidence[index] += WHOLE_NAME_EVIDENCE
        return evidence

    def _list_unknown_words(self, words: list[str], language: Language) -> list[str]:
        analyzer = self._analyzers[language]
        content_words = [word for word in words if word not in analyzer.function_words]
        _, is_known = self._find_rows(map(analyzer.stem_word, content_words), language)
        return list(compress(content_words, ~is_known))

    def _find_rows(
        self, features: Iterable[str], language: Language
    ) -> tuple[IntArray, NDArray[np.bool]]:
        """Return each feature's row in `situation_weights`, and whether it has one."""
        all_keys = self._index.model.situation_feature_keys
        keys = hash_features(features, language)
        rows = np.searchsorted(all_keys, keys)
        return rows, all_keys.take(rows, mode="clip") == keys
