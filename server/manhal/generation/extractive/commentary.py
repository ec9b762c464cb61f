"""Composes commentary from the library and tafsir. Each level adds to the one below."""

from bisect import bisect_right
from random import Random

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import JournalStyle, KnowledgeLevel, Language
from manhal.corpus.quran import MUYASSAR_EDITION_ID
from manhal.corpus.verse_keys import (
    VERSE_INDEXES,
    expand_verse_range,
    get_neighbor_keys,
    parse_verse_key,
)
from manhal.generation.commentary_text import CommentaryContext, CommentaryText
from manhal.generation.guide_texts import load_guide_texts

# Plain tafsirs that explain every verse.
PLAIN_TAFSIR_IDS = {Language.AR: MUYASSAR_EDITION_ID, Language.ID: "id/muntakhab"}


class CommentaryComposer:
    def __init__(self, corpus: Corpus, context: CommentaryContext) -> None:
        self._quran = corpus.quran
        self._grounding = context.grounding
        self._level = context.profile.knowledge_level
        self._texts = corpus.texts[context.profile.language]
        self._sentences = load_guide_texts(corpus).commentary[context.profile.language]
        self._topic_text = self._texts.topics[context.topic] if context.topic else None
        self._tafsir_id = PLAIN_TAFSIR_IDS.get(context.profile.language)
        self._surah = corpus.quran.get_surah(context.grounding.verse_key)
        self._surah_name = self._texts.surahs[self._surah.number - 1].name

    def compose_text(self) -> CommentaryText:
        grounding = self._grounding
        verse_meaning = (
            self._quran.get_edition_text(grounding.verse_key, self._tafsir_id)
            if self._tafsir_id
            else grounding.note
        )
        setting = self._describe_passage() if verse_meaning else self._describe_position()
        return CommentaryText(
            meaning=verse_meaning or grounding.passage_summary,
            context="\n\n".join([setting, *self._list_deeper_context()]),
            practical_advice="\n\n".join(self._list_advice()),
            meaning_edition_id=self._tafsir_id,
            is_about_verse=verse_meaning is not None,
        )

    def _describe_passage(self) -> str:
        return self._sentences.passage.format(
            range=self._grounding.passage_range, summary=self._grounding.passage_summary
        )

    def _describe_position(self) -> str:
        _, ayah = parse_verse_key(self._grounding.verse_key)
        return self._sentences.position.format(
            ayah=ayah, surah=self._surah_name, range=self._grounding.passage_range
        )

    def _list_deeper_context(self) -> list[str]:
        if self._level == KnowledgeLevel.BEGINNER:
            return []
        setting = self._sentences.surah_setting[self._surah.revelation_place].format(
            surah=self._surah_name, count=self._surah.verse_count
        )
        if self._level == KnowledgeLevel.INTERMEDIATE:
            return [setting]
        juz_indexes = [VERSE_INDEXES[key] for key in self._quran.divisions.juzs]
        order = self._sentences.revelation_order.format(
            order=self._surah.revelation_order,
            juz=bisect_right(juz_indexes, VERSE_INDEXES[self._grounding.verse_key]),
        )
        return [*self._list_adjacent_passages(), f"{setting} {order}"]

    def _list_adjacent_passages(self) -> list[str]:
        passage_keys = expand_verse_range(self._grounding.passage_range)
        paragraphs = []
        for template, edge_key, direction in (
            (self._sentences.previous_passage, passage_keys[0], -1),
            (self._sentences.next_passage, passage_keys[-1], 1),
        ):
            for key in get_neighbor_keys(edge_key):
                if VERSE_INDEXES[key] - VERSE_INDEXES[edge_key] == direction:
                    passage = self._quran.rukus_by_verse_key[key]
                    paragraphs.append(
                        template.format(range=passage, summary=self._texts.passages[passage])
                    )
        return paragraphs

    def _list_advice(self) -> list[str]:
        random = Random(self._grounding.verse_key)
        practices, questions = self._sentences.reading_practices, self._sentences.reading_questions
        if self._topic_text:
            practices = self._topic_text.practices
            questions = self._topic_text.journal_prompts[JournalStyle.REFLECTIVE]
        # Where a tafsir gives the meaning, the library's reflection belongs with the advice.
        paragraphs = [self._grounding.note] if self._tafsir_id and self._grounding.note else []
        paragraphs.append(random.choice(practices))
        if self._level != KnowledgeLevel.BEGINNER:
            paragraphs.append(self._sentences.question.format(question=random.choice(questions)))
        if self._level == KnowledgeLevel.ADVANCED:
            paragraphs.append(
                self._sentences.study_step.format(range=self._grounding.passage_range)
            )
        return paragraphs
