"""What the search route, the daily verse, commentary and chat ask of the index."""

from dataclasses import dataclass
from functools import cached_property

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.verse_keys import VERSE_INDEXES, VERSE_KEYS
from manhal.search.engine import SearchEngine
from manhal.search.index.cache import SearchIndex
from manhal.search.index.displayed_words import ARABIC_TEXT_INDEX, EDITION_TEXT_INDEXES
from manhal.search.references import ReferenceResolver
from manhal.search.schemas import SearchResult
from manhal.search.situations import SituationMatcher
from manhal.search.snippets import WordMatcher, cut_snippet


@dataclass(frozen=True)
class MessageMatches:
    verse_keys: list[str]
    # Whether the message tells of the person's own feelings or circumstances.
    is_personal: bool


class SearchService:
    """Each call takes a few milliseconds of CPU. A query may be in any of the nine languages.

    The parts load on first use, so that a process that never searches does not pay for them.
    """

    def __init__(self, corpus: Corpus, index: SearchIndex, matcher: SituationMatcher) -> None:
        self._index = index
        self._corpus = corpus
        self._matcher = matcher

    @cached_property
    def _references(self) -> ReferenceResolver:
        return ReferenceResolver(self._corpus)

    @cached_property
    def _engine(self) -> SearchEngine:
        return SearchEngine(self._corpus, self._index.model, self._matcher)

    def warm_up(self) -> None:
        """Load every part, building the index first if it is stale."""
        for language in Language:
            self.search("mercy", language, limit=1)

    def search(self, query: str, language: Language, limit: int) -> list[SearchResult]:
        verse_keys, term_ids = self._find_matches(query, language, limit, is_pool_only=False)
        matcher = WordMatcher(self._index.model, term_ids)
        return [self._build_result(key, language, matcher) for key in verse_keys]

    def find_verse_keys(
        self, query: str, language: Language, limit: int, *, is_pool_only: bool = False
    ) -> list[str]:
        """Return the best verses, or none. A personal query gets only verses of the daily pool."""
        return self._find_matches(query, language, limit, is_pool_only=is_pool_only)[0]

    def find_related_verse_keys(
        self, verse_key: str, limit: int, *, is_pool_only: bool = False
    ) -> list[str]:
        """Return the verses closest in meaning, from outside the verse's own passage."""
        index = VERSE_INDEXES[verse_key]
        verses = self._engine.find_related_verses(index, limit, is_pool_only=is_pool_only)
        return [VERSE_KEYS[verse] for verse in verses]

    def search_message(
        self, message: str, language: Language, limit: int, *, is_pool_only: bool
    ) -> MessageMatches:
        """Like `find_verse_keys` for text that is no reference, and also classify it."""
        ranking = self._engine.rank_verses(message, language)
        verses = self._engine.select_results(
            ranking, limit, is_pool_only=is_pool_only or ranking.is_personal
        )
        return MessageMatches([VERSE_KEYS[verse] for verse in verses], ranking.is_personal)

    def resolve_reference(self, text: str) -> list[str] | None:
        """Return the verses that the whole of `text` names, or None if it is no reference."""
        return self._references.resolve_reference(text)

    def _find_matches(
        self, query: str, language: Language, limit: int, *, is_pool_only: bool
    ) -> tuple[list[str], frozenset[int]]:
        referenced_keys = None if is_pool_only else self.resolve_reference(query)
        if referenced_keys is not None:
            return referenced_keys[:limit], frozenset()
        ranking = self._engine.rank_verses(query, language)
        verses = self._engine.select_results(ranking, limit, is_pool_only=is_pool_only)
        return [VERSE_KEYS[verse] for verse in verses], ranking.term_ids

    def _build_result(
        self, verse_key: str, language: Language, matcher: WordMatcher
    ) -> SearchResult:
        quran, verse = self._corpus.quran, VERSE_INDEXES[verse_key]
        translation_words = matcher.find_matched_words(EDITION_TEXT_INDEXES[language], verse)
        arabic_words = matcher.find_matched_words(ARABIC_TEXT_INDEX, verse)
        if language == Language.AR:
            text, positions = quran.get_arabic(verse_key), arabic_words.values()
        else:
            text, positions = quran.get_translation(verse_key, language), translation_words.values()
        return SearchResult(
            verse_key=verse_key,
            snippet=cut_snippet(text, min(positions, default=0)),
            matched_words=list(translation_words | arabic_words),
        )
