"""Finds the terms, in any language, that stand for each stem of a query."""

from functools import lru_cache

import numpy as np

from manhal.corpus.identifiers import Language
from manhal.search.analyzer import RELATED_LANGUAGES
from manhal.search.arrays import find_similar_columns, take_row_maximum
from manhal.search.concepts import Concept, expand_stem
from manhal.search.index.model import SearchModel
from manhal.search.layout import VerseLayout
from manhal.search.query import Query
from manhal.search.thesaurus import Thesaurus
from manhal.search.vocabulary import Vocabulary

TRANSLATION_COUNT = 3
TRANSLATION_WEIGHT = 0.9
MIN_TRANSLATION_COSINE = 0.3
MIN_RELATIVE_TRANSLATION_COSINE = 0.75

RELATED_LANGUAGE_WEIGHT = 0.8
MIN_COGNATE_LENGTH = 5
# Each holds a relevance for every verse, about 25 kB.
CACHED_CONCEPT_COUNT = 1024


def translate_to_english(model: SearchModel, variants: dict[int, float]) -> dict[int, float]:
    """English has the most texts, so a modern word reaches more verses through its translation."""
    occurrences = take_row_maximum(model.term_parallel_texts, variants)
    rows = np.flatnonzero(occurrences)
    term_ids, cosines = find_similar_columns(
        model.parallel_text_english_terms,
        model.english_parallel_squared_norms,
        rows,
        occurrences[rows],
        TRANSLATION_COUNT,
    )
    minimum = max(MIN_TRANSLATION_COSINE, MIN_RELATIVE_TRANSLATION_COSINE * cosines.max(initial=0))
    weight = TRANSLATION_WEIGHT * max(variants.values(), default=0)
    return {
        term_id: weight * cosine**0.5
        for term_id, cosine in zip(term_ids.tolist(), cosines.tolist(), strict=True)
        if cosine > minimum
    }


class QueryExpander:
    def __init__(
        self,
        model: SearchModel,
        layout: VerseLayout,
        vocabularies: dict[Language, Vocabulary],
        thesaurus: Thesaurus,
    ) -> None:
        self._model = model
        self._layout = layout
        self._vocabularies = vocabularies
        self._thesaurus = thesaurus
        self._get_concept = lru_cache(CACHED_CONCEPT_COUNT)(self._build_concept)

    def expand_query(self, query: Query) -> list[Concept]:
        equivalents = dict(zip(query.stems, self._thesaurus.find_equivalents(query), strict=True))
        return [
            self._get_concept(stem, query.language, tuple(item.items()), query.has_single_stem)
            for stem, item in equivalents.items()
        ]

    def _build_concept(
        self,
        stem: str,
        language: Language,
        equivalents: tuple[tuple[tuple[int, ...], float], ...],
        is_only_stem: bool,
    ) -> Concept:
        variants = self._weigh_variants(stem, language)
        return expand_stem(self._model, self._layout, variants, dict(equivalents), is_only_stem)

    def _weigh_variants(self, stem: str, language: Language) -> dict[int, float]:
        vocabulary = self._vocabularies[language]
        variants = vocabulary.weigh_variants(stem)
        if stem not in vocabulary.term_ids and len(stem) >= MIN_COGNATE_LENGTH:
            for related_language in RELATED_LANGUAGES.get(language, []):
                cognates = self._vocabularies[related_language].weigh_variants(stem)
                variants |= {
                    key: RELATED_LANGUAGE_WEIGHT * value for key, value in cognates.items()
                }
        if language != Language.EN:
            variants = translate_to_english(self._model, variants) | variants
        return variants
