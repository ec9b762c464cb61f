from typing import Literal

from pydantic import Field

from manhal.corpus.identifiers import KnowledgeLevel, Language
from manhal.corpus.verse_keys import VerseKey
from manhal.schemas import ApiModel


class CommentaryRequest(ApiModel):
    verse_key: VerseKey
    level: KnowledgeLevel
    language: Language


class CommentarySource(ApiModel):
    """A published edition."""

    id: str = Field(examples=["ar/muyassar"])
    kind: Literal["translation", "tafsir"]
    language: Language
    author: str


class Quotation(ApiModel):
    source: CommentarySource
    text: str


class CommentaryContent(ApiModel):
    meaning: str
    context: str
    practical_advice: str
    meaning_source: CommentarySource | None = Field(
        description="Set when `meaning` is a scholar's text. All other parts are AI-written."
    )
    scope: Literal["verse", "passage"] = Field(description="What `meaning` explains.")
    english_note: str | None = Field(description="Set when `scope` is `passage`.")
    related_verse_keys: list[str] = Field(description="From the intermediate level.")
    quotations: list[Quotation] = Field(
        description="At the advanced level: other renderings, then classical tafsir."
    )
    sources: list[CommentarySource]


class Commentary(CommentaryContent):
    is_cached: bool


class RelatedVerses(ApiModel):
    verse_keys: list[str]
