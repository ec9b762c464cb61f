from typing import Annotated

from pydantic import Field

from manhal.corpus.identifiers import Language
from manhal.corpus.verse_keys import VerseKey
from manhal.schemas import ApiModel, SafeText


class SearchRequest(ApiModel):
    query: Annotated[SafeText, Field(min_length=1, max_length=300)]
    language: Language = Field(
        description="The language of the snippets. The query may be in any of the nine."
    )
    limit: int = Field(default=20, ge=1, le=50)


class SearchResult(ApiModel):
    verse_key: VerseKey
    snippet: str = Field(
        description="The translation, or the Uthmani text in Arabic. An ellipsis marks a cut."
    )
    matched_words: list[str] = Field(
        description="The folded words of the verse that match the query, for highlighting."
    )


class SearchResponse(ApiModel):
    results: list[SearchResult]
