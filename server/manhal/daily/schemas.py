import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from manhal.corpus.identifiers import (
    Intention,
    JournalStyle,
    KnowledgeLevel,
    Language,
    LifeSituation,
    Mood,
    Quality,
    RelationshipLevel,
    Topic,
    VerseLength,
)
from manhal.corpus.verse_keys import VerseKey
from manhal.schemas import ApiModel, SafeText


class SignalType(StrEnum):
    BOOKMARK = "bookmark"
    JOURNAL = "journal"
    LISTEN = "listen"
    SHARE = "share"
    COMMENTARY = "commentary"
    MORE = "more"
    LESS = "less"


class EngagementSignal(ApiModel):
    verse_key: VerseKey
    signal_type: SignalType
    date: datetime.date
    topic: Topic | None = Field(
        default=None, description="The topic shown with the verse; the verse's own when absent."
    )


class DailyRequest(ApiModel):
    date: datetime.date = Field(description="The local date, within a year of the server's.")
    language: Language
    knowledge_level: KnowledgeLevel
    topics: list[Topic] = Field(max_length=5, description="Empty means every topic.")
    primary_topic: Topic | None = None
    intention: Intention | None = None
    relationship_level: RelationshipLevel | None = None
    life_situation: LifeSituation | None = None
    mood: Mood | None = None
    mood_date: datetime.date | None = Field(
        default=None, description="When `mood` was answered; the account's creation when absent."
    )
    quality: Quality | None = None
    journal_style: JournalStyle | None = None
    verse_length: VerseLength | None = None
    worries: Annotated[SafeText, Field(max_length=300)] | None = Field(
        default=None, repr=False, description="Sent only with consent. Never stored or logged."
    )
    engagement_signals: list[EngagementSignal] = Field(default=[], max_length=1000)
    recent_verse_keys: list[VerseKey] = Field(
        default=[],
        max_length=200,
        description="Daily verses that the phone showed within 60 days of `date`, newest first.",
    )
    verse_key: VerseKey | None = Field(
        default=None, description="The planned verse that the phone already showed for `date`."
    )


class SelectionReasonKind(StrEnum):
    TOPIC = "topic"
    PRIMARY_TOPIC = "primaryTopic"
    ENGAGEMENT = "engagement"
    WORRIES = "worries"
    LIFE_SITUATION = "lifeSituation"
    MOOD = "mood"
    INTENTION = "intention"
    FAMILIAR = "familiar"
    DISCOVERY = "discovery"


class SelectionReason(ApiModel):
    """Why the verse was chosen, as identifiers that the app translates.

    `topic` is always set. Kind `engagement` sets `signalType`; kinds `lifeSituation`, `mood` and
    `intention` set the field of that name. `familiar` is a well-known verse for a newcomer, and
    `discovery` a topic that the user did not choose. `worries` never says which worry.
    """

    kind: SelectionReasonKind
    topic: Topic
    signal_type: SignalType | None = None
    life_situation: LifeSituation | None = None
    mood: Mood | None = None
    intention: Intention | None = None


class DailyStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class DailyEntry(ApiModel):
    date: datetime.date
    language: Language
    status: DailyStatus = Field(description="The server answers `ready` or `failed`.")
    verse_key: VerseKey
    topic: Topic
    selection_reason: SelectionReason
    reflection: str = Field(default="", description="Empty unless `status` is `ready`.")
    journal_prompt: str | None = None
    practice: str | None = Field(default=None, description="One small thing to do today.")
    dua: str | None = Field(
        default=None, description="A personal supplication, not from the Quran or Sunnah."
    )
    quranic_dua_id: str | None = Field(default=None, description="An id in `duas.json`.")
    related_verse_key: VerseKey | None = None
    upcoming_verse_keys: list[VerseKey] = Field(
        description="A provisional plan for the 7 days after `date`, in order."
    )
    completed: bool = Field(default=False, description="Kept by the phone; always false here.")
    completed_at: datetime.datetime | None = None
