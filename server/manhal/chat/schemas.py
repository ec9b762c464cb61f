from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from manhal.corpus.identifiers import Intention, KnowledgeLevel, Language, Topic
from manhal.corpus.verse_keys import VerseKey
from manhal.errors import ErrorCode
from manhal.schemas import ApiModel, SafeText

MAX_VERSE_COUNT = 7


class ChatCategory(StrEnum):
    GUIDANCE = "guidance"
    RULING = "ruling"
    CRISIS = "crisis"


class HistoryMessage(ApiModel):
    role: Literal["user", "assistant"]
    text: Annotated[SafeText, Field(max_length=10_000)]
    cited_verse_keys: list[VerseKey] = Field(
        default=[], max_length=50, description="For a question, the `verseKeys` sent with it."
    )


class ChatRequest(ApiModel):
    message: Annotated[SafeText, StringConstraints(max_length=1000, pattern=r"\S")]
    language: Language
    knowledge_level: KnowledgeLevel
    history: list[HistoryMessage] = Field(default=[], max_length=20, description="Oldest first.")
    intention: Intention | None = None
    topics: list[Topic] = Field(default=[], max_length=5)
    verse_keys: list[VerseKey] = Field(
        default=[], max_length=MAX_VERSE_COUNT, description="The verses that `message` is about."
    )


class TokenEvent(ApiModel):
    type: Literal["token"] = "token"
    text: str


class CitedEvent(ApiModel):
    type: Literal["cited"] = "cited"
    verse_keys: list[str]


class DoneEvent(ApiModel):
    type: Literal["done"] = "done"
    category: ChatCategory


class ErrorEvent(ApiModel):
    type: Literal["error"] = "error"
    code: ErrorCode


ChatEvent = TokenEvent | CitedEvent | DoneEvent | ErrorEvent
