"""The input and output of `GuidanceGenerator.generate_daily`."""

from collections.abc import Sequence
from dataclasses import dataclass

from manhal.corpus.identifiers import Topic
from manhal.corpus.schemas import SituationText
from manhal.generation.grounding import ReaderProfile, VerseGrounding


@dataclass(frozen=True, kw_only=True)
class DailyText:
    reflection: str
    journal_prompt: str
    practice: str
    dua: str


@dataclass(frozen=True, kw_only=True)
class DailyContext:
    grounding: VerseGrounding
    profile: ReaderProfile
    topic: Topic
    # The library's text for the situation that the verse was chosen for, never the user's words.
    situation: SituationText | None = None
    # The reader's latest entries in this language, newest first.
    recent_texts: Sequence[DailyText] = ()
    seed: str
