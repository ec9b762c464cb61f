"""Runs a query against the loaded model."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.search.analyzer import load_analyzers
from manhal.search.arrays import FloatArray
from manhal.search.expansion import QueryExpander
from manhal.search.index.model import SearchModel
from manhal.search.layout import VerseLayout
from manhal.search.personal import is_personal, score_situation_verses
from manhal.search.phrases import PhraseFinder
from manhal.search.query import detect_language, parse_query
from manhal.search.ranking import apply_feedback, is_answerable, score_coverage, select_verses
from manhal.search.similarity import score_similarity
from manhal.search.situations import SituationMatcher
from manhal.search.thesaurus import Thesaurus
from manhal.search.vocabulary import Vocabulary

# A shorter exact phrase ("my mother") can be personal as well.
MIN_QUOTATION_WORD_COUNT = 4
PERSONAL_TEXT_WEIGHT = 0.35
SITUATION_COUNT = 4
# Stemming merges senses ("universe", "universal"), so the typed form is the stronger match.
EXACT_WORD_WEIGHT = 0.15


@dataclass(frozen=True)
class Ranking:
    scores: FloatArray
    quoted_verses: list[int]
    is_personal: bool
    # The terms that stand for the query, for highlighting.
    term_ids: frozenset[int]


class SearchEngine:
    def __init__(self, corpus: Corpus, model: SearchModel, matcher: SituationMatcher) -> None:
        self._library = corpus.library
        self._model = model
        self._matcher = matcher
        self._phrases = PhraseFinder(model)
        self.layout = VerseLayout(corpus)
        terms = model.term_text.tobytes().decode().split("\n")
        analyzers = load_analyzers(corpus.library.directory)
        self.vocabularies = {
            language: Vocabulary(
                model,
                analyzers[language],
                {terms[term_id]: term_id for term_id in range(start, end)},
            )
            for language, (start, end) in zip(
                Language, pairwise(model.language_offsets), strict=True
            )
        }
        thesaurus = Thesaurus(corpus, self.vocabularies)
        self._expander = QueryExpander(model, self.layout, self.vocabularies, thesaurus)

    def rank_verses(self, text: str, interface_language: Language) -> Ranking:
        language = detect_language(text, interface_language, self.vocabularies, self._model)
        query = parse_query(text, self.vocabularies[language])
        words = query.words
        concepts = self._expander.expand_query(query)
        term_ids = frozenset[int]().union(*(concept.term_ids for concept in concepts))
        coverage = score_coverage(query, concepts)
        best_coverage = float(coverage.max())
        quoted_verses = self._phrases.find_verse_indexes(words, language)
        if quoted_verses:
            # A quoted verse is Arabic even when the query was read as Urdu.
            term_ids |= self.vocabularies[Language.AR].find_term_ids(words)
        is_quotation = bool(quoted_verses) and len(words) >= MIN_QUOTATION_WORD_COUNT
        matches = self._matcher.rank_situations(words, language, SITUATION_COUNT)
        if not is_quotation and is_personal(query, matches, best_coverage):
            pool_scores = apply_feedback(
                self._model, self.layout, query, coverage * self.layout.is_in_pool
            )
            scores = score_situation_verses(self._library, matches)
            scores += PERSONAL_TEXT_WEIGHT * pool_scores * self.layout.is_in_pool
            return Ranking(scores, [], True, term_ids)
        if query.has_single_stem:
            analyzer = query.vocabulary.analyzer
            word = next(word for word in words if analyzer.get_term(word) in query.stems)
            coverage[self._phrases.find_word_verses(word, language)] *= 1 + EXACT_WORD_WEIGHT
        scores = apply_feedback(self._model, self.layout, query, coverage)
        quoted_verses.sort(key=lambda verse: -scores[verse])
        if not is_answerable(concepts, best_coverage):
            scores = np.zeros_like(scores)
        return Ranking(scores, quoted_verses, False, term_ids)

    def select_results(self, ranking: Ranking, limit: int, *, is_pool_only: bool) -> list[int]:
        is_allowed = self.layout.is_in_pool | (not is_pool_only)
        quoted_verses = [verse for verse in ranking.quoted_verses if is_allowed[verse]]
        verses = select_verses(ranking.scores * is_allowed, self.layout, limit)
        return list(dict.fromkeys(quoted_verses + verses))[:limit]

    def find_related_verses(self, verse: int, limit: int, *, is_pool_only: bool) -> list[int]:
        scores = score_similarity(self._model, np.array([verse]), np.ones(1))
        scores[self.layout.passage_indexes == self.layout.passage_indexes[verse]] = 0
        return select_verses(
            scores * (self.layout.is_in_pool | (not is_pool_only)), self.layout, limit
        )
