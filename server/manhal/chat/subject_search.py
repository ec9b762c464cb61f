"""Finds the verses for one message that stands on its own."""

import math
from collections.abc import Sequence

from manhal.chat.classifier import SafetyClassifier
from manhal.chat.common_subjects import CommonSubjectMatcher
from manhal.chat.phrases import load_phrase_matcher
from manhal.chat.references import ReferenceFinder, complete_sentence
from manhal.chat.schemas import MAX_VERSE_COUNT
from manhal.chat.starters import StarterMatcher, list_subject_stems
from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.generation.chat_text import AnswerKind, Retrieval
from manhal.generation.fixed_replies import ASK_SCHOLAR_VERSE_KEY
from manhal.search.analyzer import load_analyzers
from manhal.search.service import SearchService
from manhal.search.situations import SituationMatch, SituationMatcher

MERCY_VERSE_KEY = "57:9"
# Enough for several follow-ups.
CANDIDATE_COUNT = 20
RULING_VERSE_COUNT = 2
# A longer question matches verses by its incidental words, which would suggest a verdict.
MAX_RULING_STEM_COUNT = 1
SURAH_PASSAGE_COUNT = 4
MIN_SITUATION_CONFIDENCE = 0.55
MIN_SITUATION_MARGIN = 0.04


def find_certain_situation(matches: list[SituationMatch]) -> str | None:
    """An uncertain situation's sentence could assume something that the person did not say."""
    best, second = [*(match.confidence for match in matches), 0, 0][:2]
    is_certain = best >= MIN_SITUATION_CONFIDENCE and best - second >= MIN_SITUATION_MARGIN
    return matches[0].situation_id if is_certain else None


class SubjectSearch:
    """A result without verses is left for the caller to ground."""

    def __init__(self, corpus: Corpus, search: SearchService, matcher: SituationMatcher) -> None:
        self._corpus = corpus
        self._search = search
        self._matcher = matcher
        self._phrases = load_phrase_matcher(corpus)
        self._crisis = SafetyClassifier(corpus, "crisis")
        self._ruling = SafetyClassifier(corpus, "ruling")
        self._references = ReferenceFinder(corpus, search)
        self._common_subjects = CommonSubjectMatcher(corpus)
        self.analyzers = load_analyzers(corpus.library.directory)
        self._starters = {
            language: StarterMatcher(corpus, analyzer)
            for language, analyzer in self.analyzers.items()
        }

    def search_subject(
        self, message: str, language: Language, seed_keys: Sequence[str] = ()
    ) -> Retrieval:
        if self._crisis.matches_text(message):
            return Retrieval(kind=AnswerKind.CRISIS, verse_keys=[MERCY_VERSE_KEY])
        is_first_person = self._phrases.has_phrase("personal", message)
        named_keys = self._references.find_verse_keys(
            message, self.analyzers[language], requires_marker=is_first_person
        )
        verse_keys = list(dict.fromkeys([*(named_keys or []), *seed_keys]))
        if self._ruling.matches_text(message):
            keys = verse_keys[:RULING_VERSE_COUNT] or self._find_ruling_keys(message, language)
            return Retrieval(kind=AnswerKind.RULING, verse_keys=keys)
        if verse_keys:
            return self._describe_references(verse_keys)
        if named_keys is not None:
            return Retrieval(kind=AnswerKind.NO_SUCH_VERSE, verse_keys=[])
        if self._phrases.has_phrase("outsideQuran", message):
            return Retrieval(kind=AnswerKind.OUTSIDE_QURAN, verse_keys=[ASK_SCHOLAR_VERSE_KEY])
        for phrase_kind, kind in (("greeting", AnswerKind.GREETING), ("thanks", AnswerKind.THANKS)):
            if self._phrases.has_phrase(phrase_kind, message):
                return Retrieval(kind=kind, verse_keys=[])
        return (
            self._starters[language].match_question(message)
            or self._common_subjects.match_question(message, self.analyzers[language])
            or self._search_meaning(message, language, is_first_person)
        )

    def _find_ruling_keys(self, message: str, language: Language) -> list[str]:
        if keys := self._common_subjects.find_ruling_keys(message):
            return keys
        subject = self._phrases.remove_phrases("rulingTerms", message)
        if len(list_subject_stems(self.analyzers[language], subject)) <= MAX_RULING_STEM_COUNT:
            keys = self._search.find_verse_keys(subject, language, RULING_VERSE_COUNT)
        return keys or [ASK_SCHOLAR_VERSE_KEY]

    def _describe_references(self, verse_keys: list[str]) -> Retrieval:
        quran, first_key = self._corpus.quran, verse_keys[0]
        if len(verse_keys) == quran.get_surah(first_key).verse_count > MAX_VERSE_COUNT:
            passages = dict.fromkeys(quran.rukus_by_verse_key[key] for key in verse_keys)
            first_keys = [passage.partition("-")[0] for passage in passages]
            step = math.ceil(len(first_keys) / SURAH_PASSAGE_COUNT)
            return Retrieval(kind=AnswerKind.SURAH, verse_keys=first_keys[::step])
        if len(verse_keys) > 1:
            return Retrieval(kind=AnswerKind.REFERENCE, verse_keys=verse_keys[:MAX_VERSE_COUNT])
        topics = self._corpus.library.daily_verses.get(first_key)
        return Retrieval(
            kind=AnswerKind.REFERENCE,
            verse_keys=complete_sentence(self._corpus, first_key),
            topic=topics[0] if topics else None,
        )

    def _search_meaning(self, message: str, language: Language, is_first_person: bool) -> Retrieval:
        is_story = self._phrases.has_phrase("story", message)
        is_about_self = is_first_person and not is_story
        matches = self._matcher.match_situations(message, language)
        found = self._search.search_message(
            message, language, CANDIDATE_COUNT, is_pool_only=is_about_self
        )
        keys = found.verse_keys
        is_personal = (is_about_self and bool(matches)) or found.is_personal
        if not is_personal:
            kind = AnswerKind.STORY if is_story else AnswerKind.QUESTION
            return Retrieval(kind=kind, verse_keys=keys)
        situation_id = find_certain_situation(matches)
        if situation_id:
            keys = self._corpus.library.situations[situation_id].verse_keys
        return Retrieval(kind=AnswerKind.PERSONAL, verse_keys=keys, situation_id=situation_id)
