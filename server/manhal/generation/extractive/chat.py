"""Composes a chat answer. The app shows a cited verse after the paragraph that cites it."""

from collections.abc import Iterator, Sequence
from random import Random

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import KnowledgeLevel
from manhal.generation.chat_text import AnswerKind, ChatContext
from manhal.generation.citations import format_citation, group_consecutive_keys
from manhal.generation.guide_texts import load_guide_texts

VERSE_COUNTS = {
    KnowledgeLevel.BEGINNER: 2,
    KnowledgeLevel.INTERMEDIATE: 3,
    KnowledgeLevel.ADVANCED: 3,
}
STORY_VERSE_COUNT = 3
MAX_EXPLAINED_RANGE_LENGTH = 4


class ChatComposer:
    def __init__(self, corpus: Corpus, context: ChatContext) -> None:
        self._corpus = corpus
        self._retrieval = context.retrieval
        self._profile = context.profile
        self._texts = corpus.texts[context.profile.language]
        self._sentences = load_guide_texts(corpus).chat[context.profile.language]
        self._earlier_text = " ".join(turn.text for turn in context.history)
        self._random = Random(f"{len(context.history)}:{context.message}")
        self._summarized_passages: set[str] = set()

    def list_paragraphs(self) -> list[str]:
        match self._retrieval.kind:
            case AnswerKind.REFERENCE:
                paragraphs = [*self._explain_references(), self._suggest_practice()]
            case AnswerKind.SURAH:
                paragraphs = list(self._introduce_surah())
            case _:
                paragraphs = [*self._present_verses(), self._suggest_practice()]
        return [paragraph for paragraph in paragraphs if paragraph]

    def _explain_references(self) -> Iterator[str]:
        for keys in group_consecutive_keys(self._retrieval.verse_keys):
            yield self._cite_verses(self._sentences.reference_lead, keys)
            if len(keys) <= MAX_EXPLAINED_RANGE_LENGTH:
                yield from (self._texts.verse_notes.get(key, "") for key in keys)
            yield self._summarize_passage(keys[0])

    def _introduce_surah(self) -> Iterator[str]:
        first_key = self._retrieval.verse_keys[0]
        surah = self._corpus.quran.get_surah(first_key)
        settings = load_guide_texts(self._corpus).commentary[self._profile.language].surah_setting
        yield settings[surah.revelation_place].format(
            surah=self._texts.surahs[surah.number - 1].name, count=surah.verse_count
        )
        yield self._cite_verses(self._sentences.surah_lead, [first_key])
        for key in self._retrieval.verse_keys:
            yield self._texts.passages[self._corpus.quran.rukus_by_verse_key[key]]

    def _present_verses(self) -> Iterator[str]:
        level = self._profile.knowledge_level
        is_story = self._retrieval.kind == AnswerKind.STORY
        verse_count = STORY_VERSE_COUNT if is_story else VERSE_COUNTS[level]
        first_key, *other_keys = self._retrieval.verse_keys[:verse_count]
        first_lead = self._cite_verses(self._choose(self._sentences.first_leads), [first_key])
        yield f"{self._choose_opening()} {first_lead}"
        yield self._explain_verse(first_key)
        if level == KnowledgeLevel.ADVANCED and self._retrieval.kind != AnswerKind.PERSONAL:
            yield self._summarize_passage(first_key)
        leads = self._random.sample(self._sentences.next_leads, len(other_keys))
        for lead, key in zip(leads, other_keys, strict=True):
            yield self._cite_verses(lead, [key])
            yield self._explain_verse(key)

    def _choose_opening(self) -> str:
        retrieval = self._retrieval
        if retrieval.is_follow_up:
            return self._choose(self._sentences.follow_up_openings)
        if retrieval.summary:
            return retrieval.summary
        if retrieval.situation_id:
            return self._choose(self._texts.situations[retrieval.situation_id].sentences)
        if retrieval.kind == AnswerKind.PERSONAL:
            return self._choose(self._sentences.personal_openings)
        return self._choose(self._sentences.question_openings)

    def _explain_verse(self, verse_key: str) -> str:
        """A story is told by its passage, as is a verse that has no note in this language."""
        note = self._texts.verse_notes.get(verse_key, "")
        # After a prepared answer, a whole passage's summary would only stray from the question.
        if self._retrieval.summary or (note and self._retrieval.kind != AnswerKind.STORY):
            return note
        return self._summarize_passage(verse_key) or note

    def _summarize_passage(self, verse_key: str) -> str:
        """Return the summary of the verse's passage once in a conversation, and then nothing."""
        passage = self._corpus.quran.rukus_by_verse_key[verse_key]
        summary = self._texts.passages[passage]
        if passage in self._summarized_passages or summary in self._earlier_text:
            return ""
        self._summarized_passages.add(passage)
        is_story = self._retrieval.kind == AnswerKind.STORY
        return summary if is_story else self._sentences.passage.format(summary=summary)

    def _suggest_practice(self) -> str:
        if self._retrieval.topic is None:
            return ""
        practice = self._choose(self._texts.topics[self._retrieval.topic].practices)
        return self._choose(self._sentences.practices).format(practice=practice)

    def _cite_verses(self, template: str, verse_keys: Sequence[str]) -> str:
        return template.format(reference=format_citation(self._texts, verse_keys))

    def _choose(self, sentences: Sequence[str]) -> str:
        """Prefer a sentence whose fixed beginning has not appeared in this conversation."""
        unused = [item for item in sentences if item.split("{")[0] not in self._earlier_text]
        return self._random.choice(unused or sentences)
