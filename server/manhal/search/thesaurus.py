"""The written equivalents of a query's words: synonyms, and English names from the glossary."""

from collections import defaultdict

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.search.index.sources import read_glossary
from manhal.search.query import Query
from manhal.search.vocabulary import Vocabulary

SYNONYM_WEIGHT = 0.3
GLOSSARY_NAME_WEIGHT = 0.7
TRANSLATION_WEIGHT = 1.0
MAX_EXPRESSION_LENGTH = 3

Equivalents = dict[tuple[int, ...], float]
"""The weights of expressions, each given as the term ids that a verse must all contain."""


class Thesaurus:
    def __init__(self, corpus: Corpus, vocabularies: dict[Language, Vocabulary]) -> None:
        self._vocabularies = vocabularies
        self._equivalents: dict[tuple[Language, tuple[str, ...]], Equivalents] = defaultdict(dict)
        for language in Language:
            for group in corpus.texts[language].synonyms:
                self._add_equivalents(language, group, language, group, SYNONYM_WEIGHT)
        for entry in read_glossary(corpus):
            english = entry[Language.EN]
            for language, names in entry.items():
                self._add_equivalents(language, names, language, names, GLOSSARY_NAME_WEIGHT)
                if language != Language.EN:
                    self._add_equivalents(language, names, Language.EN, english, TRANSLATION_WEIGHT)

    def find_equivalents(self, query: Query) -> list[Equivalents]:
        """For each stem of `query`, return the equivalents of the expressions that it is in."""
        stems = query.stems
        equivalents: list[Equivalents] = [{} for _ in stems]
        for length in range(1, MAX_EXPRESSION_LENGTH + 1):
            for start in range(len(stems) - length + 1):
                key = (query.language, tuple(stems[start : start + length]))
                for position in range(start, start + length):
                    equivalents[position] |= self._equivalents.get(key, {})
        return equivalents

    def _add_equivalents(
        self,
        language: Language,
        texts: list[str],
        target_language: Language,
        target_texts: list[str],
        weight: float,
    ) -> None:
        target = self._vocabularies[target_language]
        targets = [stems for stems in map(target.analyzer.stem_text, target_texts) if stems]
        for stems in map(self._vocabularies[language].analyzer.stem_text, texts):
            equivalents = self._equivalents[language, stems]
            for target_stems in targets:
                term_ids = tuple(target.term_ids[stem] for stem in target_stems)
                equivalents[term_ids] = max(weight, equivalents.get(term_ids, 0))
