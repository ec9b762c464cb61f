"""The input of `GuidanceGenerator.stream_chat`."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from manhal.corpus.identifiers import Topic
from manhal.generation.grounding import ReaderProfile


class AnswerKind(Enum):
    CRISIS = auto()
    RULING = auto()
    OUTSIDE_QURAN = auto()
    GREETING = auto()
    THANKS = auto()
    NO_MATCH = auto()
    NO_SUCH_VERSE = auto()
    REFERENCE = auto()
    SURAH = auto()
    PERSONAL = auto()
    STORY = auto()
    QUESTION = auto()


@dataclass(frozen=True, kw_only=True)
class Retrieval:
    """What the search found for a message. An answer may cite nothing else."""

    kind: AnswerKind
    # Best first, and never empty.
    verse_keys: Sequence[str]
    is_follow_up: bool = False
    situation_id: str | None = None
    topic: Topic | None = None
    # The library's direct answer to a common question.
    summary: str | None = None


@dataclass(frozen=True)
class ChatTurn:
    role: str
    text: str


@dataclass(frozen=True, kw_only=True)
class ChatContext:
    message: str
    history: Sequence[ChatTurn]
    profile: ReaderProfile
    retrieval: Retrieval
