from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from manhal.corpus.identifiers import Topic

NO_REPEAT_DAYS = 60


@dataclass(frozen=True, slots=True)
class ShownVerse:
    date: date
    verse_key: str
    topic: Topic
    is_for_worries: bool = False
    related_verse_key: str | None = None
    quranic_dua_id: str | None = None


def get_earlier_entries(history: Iterable[ShownVerse], day: date) -> list[ShownVerse]:
    """Return the entries of the 60 days before `day`, newest first."""
    earlier = (entry for entry in history if 0 < (day - entry.date).days <= NO_REPEAT_DAYS)
    return sorted(earlier, key=lambda entry: entry.date, reverse=True)


def get_nearby_verse_keys(history: Iterable[ShownVerse], day: date) -> set[str]:
    """Look both ways, since travel or a wrong phone clock can request dates out of order."""
    return {entry.verse_key for entry in history if abs((day - entry.date).days) <= NO_REPEAT_DAYS}
