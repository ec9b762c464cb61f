"""What both generators are told about a verse and its reader."""

from dataclasses import dataclass

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import (
    Intention,
    JournalStyle,
    KnowledgeLevel,
    Language,
    LifeSituation,
    Quality,
    Topic,
)
from manhal.corpus.quran import MUYASSAR_EDITION_ID
from manhal.corpus.verse_keys import get_neighbor_keys


@dataclass(frozen=True, kw_only=True)
class ReaderProfile:
    """Identifiers only: nothing that the reader typed."""

    language: Language
    knowledge_level: KnowledgeLevel
    topics: tuple[Topic, ...] = ()
    intention: Intention | None = None
    life_situation: LifeSituation | None = None
    quality: Quality | None = None
    journal_style: JournalStyle | None = None


@dataclass(frozen=True, kw_only=True)
class VerseGrounding:
    """Texts are in the reader's language, except `muyassar`, which is Arabic."""

    verse_key: str
    translation: str
    neighbor_translations: dict[str, str]
    passage_range: str
    passage_summary: str
    muyassar: str
    # Every verse has a note in English; in other languages only the daily pool does.
    note: str | None


def build_grounding(corpus: Corpus, verse_key: str, language: Language) -> VerseGrounding:
    quran, texts = corpus.quran, corpus.texts[language]
    passage_range = quran.rukus_by_verse_key[verse_key]
    return VerseGrounding(
        verse_key=verse_key,
        translation=quran.get_translation(verse_key, language),
        neighbor_translations={
            key: quran.get_translation(key, language) for key in get_neighbor_keys(verse_key)
        },
        passage_range=passage_range,
        passage_summary=texts.passages[passage_range],
        muyassar=quran.get_edition_text(verse_key, MUYASSAR_EDITION_ID),
        note=texts.verse_notes.get(verse_key),
    )
