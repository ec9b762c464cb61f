"""Decides what a message is about, given its conversation, and which verses ground the answer."""

from dataclasses import replace
from functools import cached_property
from random import Random

from manhal.chat.phrases import load_phrase_matcher
from manhal.chat.schemas import ChatRequest, HistoryMessage
from manhal.chat.starters import list_subject_stems
from manhal.chat.subject_search import CANDIDATE_COUNT, SubjectSearch
from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language, Topic
from manhal.corpus.verse_keys import is_verse_key
from manhal.generation.chat_text import AnswerKind, Retrieval
from manhal.generation.citations import find_cited_keys
from manhal.generation.guide_texts import load_guide_texts
from manhal.search.service import SearchService
from manhal.search.situations import SituationMatcher

RESULT_COUNT = 5
# A longer message with a pronoun usually names its own subject.
MAX_ANAPHORIC_STEM_COUNT = 2
CONTINUED_KINDS = {AnswerKind.PERSONAL, AnswerKind.QUESTION, AnswerKind.STORY}
REFERENCE_KINDS = {AnswerKind.REFERENCE, AnswerKind.SURAH}


def list_answer_keys(history: list[HistoryMessage]) -> list[str]:
    """Return the keys that answers cited, the latest answer's first."""
    return [
        key
        for message in reversed(history)
        if message.role == "assistant"
        for key in message.cited_verse_keys or filter(is_verse_key, find_cited_keys(message.text))
    ]


class ChatRetriever:
    def __init__(self, corpus: Corpus, search: SearchService, matcher: SituationMatcher) -> None:
        self._corpus = corpus
        self._search = search
        self._matcher = matcher

    @cached_property
    def _subjects(self) -> SubjectSearch:
        return SubjectSearch(self._corpus, self._search, self._matcher)

    def warm_up(self) -> None:
        self._subjects.search_subject("mercy", Language.EN)

    def retrieve_verses(self, request: ChatRequest) -> Retrieval:
        """Return a result with at least one verse."""
        answered_keys = list_answer_keys(request.history)
        retrieval = self._search_conversation(request, answered_keys)
        if retrieval.kind in CONTINUED_KINDS:
            new_keys = [key for key in retrieval.verse_keys if key not in answered_keys]
            if not retrieval.is_follow_up:
                new_keys += [key for key in retrieval.verse_keys if key in answered_keys]
            retrieval = replace(retrieval, verse_keys=new_keys[:RESULT_COUNT])
        if retrieval.verse_keys:
            return retrieval
        kind = AnswerKind.NO_MATCH if retrieval.kind in CONTINUED_KINDS else retrieval.kind
        return Retrieval(kind=kind, verse_keys=[self._choose_topic_verse(request)])

    def _search_conversation(self, request: ChatRequest, answered_keys: list[str]) -> Retrieval:
        phrases, language = load_phrase_matcher(self._corpus), request.language
        seed_keys = request.verse_keys
        if not seed_keys and phrases.has_phrase("sameVerse", request.message):
            seed_keys = answered_keys[:1]
        retrieval = self._subjects.search_subject(request.message, language, seed_keys)
        if retrieval.kind not in CONTINUED_KINDS or not self._is_follow_up(
            request.message, language
        ):
            return retrieval
        for question in reversed(request.history):
            if question.role == "user" and (
                question.cited_verse_keys or not self._is_follow_up(question.text, language)
            ):
                return self._continue_subject(question, request)
        return retrieval

    def _is_follow_up(self, message: str, language: Language) -> bool:
        phrases = load_phrase_matcher(self._corpus)
        remainder = phrases.remove_phrases("followUp", message)
        stem_count = self._count_stems(remainder, language)
        return stem_count == 0 or (
            stem_count <= MAX_ANAPHORIC_STEM_COUNT
            and phrases.has_phrase("anaphora", message)
            and not phrases.has_phrase("personal", message)
        )

    def _continue_subject(self, question: HistoryMessage, request: ChatRequest) -> Retrieval:
        language = request.language
        earlier = self._subjects.search_subject(question.text, language, question.cited_verse_keys)
        if earlier.kind not in CONTINUED_KINDS | REFERENCE_KINDS or not earlier.verse_keys:
            return earlier
        related_keys = self._search.find_related_verse_keys(
            earlier.verse_keys[0], CANDIDATE_COUNT, is_pool_only=earlier.kind != AnswerKind.STORY
        )
        if earlier.kind in REFERENCE_KINDS:
            return Retrieval(kind=AnswerKind.QUESTION, verse_keys=related_keys, is_follow_up=True)
        keys = earlier.verse_keys
        detail = load_phrase_matcher(self._corpus).remove_phrases("followUp", request.message)
        if earlier.kind != AnswerKind.PERSONAL and self._count_stems(detail, language):
            # The follow-up's own words narrow the subject, as in "What happened to his brother?".
            query = f"{question.text} {detail}"
            keys = self._search.find_verse_keys(query, language, CANDIDATE_COUNT)
        verse_keys = list(dict.fromkeys([*keys, *related_keys]))
        return replace(earlier, verse_keys=verse_keys, is_follow_up=True)

    def _count_stems(self, text: str, language: Language) -> int:
        return len(list_subject_stems(self._subjects.analyzers[language], text))

    def _choose_topic_verse(self, request: ChatRequest) -> str:
        random = Random(f"{len(request.history)}:{request.message}")
        topic = random.choice(request.topics or [Topic.MERCY])
        answer = load_guide_texts(self._corpus).starter_answers[topic][0]
        return random.choice(answer.verse_keys)
