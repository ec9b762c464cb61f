"""Matches free text to the life situations of the content library."""

import math
from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.schemas import SituationText
from manhal.search.analyzer import Analyzer, load_analyzers

MIN_CONFIDENCE = 0.4
MAX_MATCH_COUNT = 3
# A match this far below the best one is explained by the same words.
MIN_RELATIVE_EVIDENCE = 0.55

KEYWORD_FREQUENCY = 3.0
SENTENCE_FREQUENCY = 0.25
BIGRAM_WEIGHT = 0.5
PREFIX_WEIGHT = 0.4
PREFIX_LENGTH = 5
OTHER_LANGUAGE_WEIGHT = 0.7


@dataclass(frozen=True)
class SituationMatch:
    situation_id: str
    # From 0 to 1. One distinctive keyword gives about 0.6.
    confidence: float


def extract_features(words: list[str], analyzer: Analyzer) -> dict[str, float]:
    stems = analyzer.stem_content_words(words)
    all_stems = map(analyzer.stem_word, words)
    return {
        **{f"{stem[:PREFIX_LENGTH]}*": PREFIX_WEIGHT for stem in stems},
        **{" ".join(pair): BIGRAM_WEIGHT for pair in pairwise(all_stems)},
        **dict.fromkeys(stems, 1.0),
    }


def compute_feature_weights(
    situations: dict[str, SituationText], analyzer: Analyzer
) -> dict[str, dict[str, float]]:
    """Return each feature's saturated, IDF-scaled weight in the situations that have it."""
    frequencies: dict[str, dict[str, float]] = defaultdict(lambda: defaultdict(float))
    for situation_id, situation in situations.items():
        for texts, frequency in (
            ([situation.name, *situation.keywords], KEYWORD_FREQUENCY),
            (situation.phrases, 1.0),
            (situation.sentences, SENTENCE_FREQUENCY),
        ):
            for text in texts:
                for feature in extract_features(analyzer.split_words(text), analyzer):
                    frequencies[feature][situation_id] += frequency
    weights = {}
    for feature, row in frequencies.items():
        saturated = {key: frequency / (frequency + 1) for key, frequency in row.items()}
        spread = sum(saturated.values()) / max(saturated.values())
        idf = 1 - math.log(spread) / math.log(len(situations))
        weights[feature] = {key: value * idf**2 for key, value in saturated.items()}
    return weights


class SituationMatcher:
    def __init__(self, corpus: Corpus) -> None:
        self._analyzers = load_analyzers(corpus.library.directory)
        self._weights = {
            language: compute_feature_weights(texts.situations, self._analyzers[language])
            for language, texts in corpus.texts.items()
            if (texts.directory / "situations.json").exists()
        }

    def match_situations(self, text: str, language: Language) -> list[SituationMatch]:
        """Return the likely situations, best first. `text` need not be in `language`."""
        words = self._analyzers[language].split_words(text)
        evidence = max(
            (self._sum_evidence(words, candidate, language) for candidate in self._weights),
            key=lambda row: max(row.values(), default=0),
        )
        ranked = sorted(evidence.items(), key=lambda item: -item[1])[:MAX_MATCH_COUNT]
        matches = [
            SituationMatch(situation_id, 1 - math.exp(-value))
            for situation_id, value in ranked
            if value >= MIN_RELATIVE_EVIDENCE * ranked[0][1]
        ]
        return [match for match in matches if match.confidence >= MIN_CONFIDENCE]

    def _sum_evidence(
        self, words: list[str], language: Language, interface_language: Language
    ) -> dict[str, float]:
        prior = 1.0 if language == interface_language else OTHER_LANGUAGE_WEIGHT
        evidence: dict[str, float] = defaultdict(float)
        for feature, query_weight in extract_features(words, self._analyzers[language]).items():
            for situation_id, weight in self._weights[language].get(feature, {}).items():
                evidence[situation_id] += prior * query_weight * weight
        return evidence
