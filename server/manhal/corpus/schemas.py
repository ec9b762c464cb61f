"""The records of the corpus's JSON files."""

from typing import Literal

from manhal.corpus.identifiers import (
    Intention,
    JournalStyle,
    Language,
    LifeSituation,
    Mood,
    Quality,
    Topic,
)
from manhal.schemas import ApiModel


class Edition(ApiModel):
    id: str
    language: Language
    translator: str
    kind: Literal["translation", "tafsir"]
    is_displayed: bool
    path: str


class Surah(ApiModel):
    number: int
    verse_count: int
    first_verse_index: int
    arabic_name: str
    revelation_place: Literal["mecca", "medina"]
    revelation_order: int


class Divisions(ApiModel):
    juzs: list[str]
    rukus: list[str]
    sajdas: list[str]


class QuranicDua(ApiModel):
    id: str
    verse_key: str
    topics: list[Topic]


class Situation(ApiModel):
    id: str
    topics: list[Topic]
    # Pool verses, best first.
    verse_keys: list[str]


class ProfileSituations(ApiModel):
    life_situation: dict[LifeSituation, list[str]]
    mood: dict[Mood, list[str]]
    intention: dict[Intention, list[Topic]]


class TopicText(ApiModel):
    name: str
    synonyms: list[str]
    journal_prompts: dict[JournalStyle, list[str]]
    practices: list[str]
    personal_duas: list[str]
    starter_questions: list[str]


class SituationText(ApiModel):
    name: str
    sentences: list[str]
    phrases: list[str]
    keywords: list[str]


class ProfileText(ApiModel):
    life_situation: dict[LifeSituation, list[str]]
    intention: dict[Intention, list[str]]
    quality: dict[Quality, list[str]]


class VerseSubjects(ApiModel):
    # The headings for which the verse is a key text, and the others that it speaks of.
    primary: list[str]
    secondary: list[str]


class SurahText(ApiModel):
    name: str
    meaning: str
    aliases: list[str]
