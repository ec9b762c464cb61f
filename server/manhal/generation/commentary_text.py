"""The input and output of `GuidanceGenerator.generate_commentary`."""

from dataclasses import dataclass

from manhal.corpus.identifiers import Topic
from manhal.generation.grounding import ReaderProfile, VerseGrounding


@dataclass(frozen=True, kw_only=True)
class CommentaryContext:
    grounding: VerseGrounding
    # Commentary is shared between users, so the profile holds only the language and level.
    profile: ReaderProfile
    topic: Topic | None


@dataclass(frozen=True, kw_only=True)
class CommentaryText:
    meaning: str
    context: str
    practical_advice: str
    # Set when `meaning` is a scholar's own text.
    meaning_edition_id: str | None = None
    # False when `meaning` covers only the passage.
    is_about_verse: bool = True
