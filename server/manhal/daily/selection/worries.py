"""Worries get a verse on the first day and then every third, so they do not fill the week."""

from collections.abc import Container, Sequence
from random import Random

from manhal.corpus.schemas import Situation
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.pool import Pool, PoolVerse
from manhal.daily.selection.preferences import Preferences

ENTRIES_BETWEEN_WORRY_VERSES = 2


def find_worry_situation(verse_key: str, situations: Sequence[Situation]) -> Situation | None:
    return next((item for item in situations if verse_key in item.verse_keys), None)


def draw_worry_verse(
    pool: Pool,
    preferences: Preferences,
    earlier_entries: Sequence[ShownVerse],
    excluded_keys: Container[str],
    random: Random,
) -> PoolVerse | None:
    """Return a verse of the user's topics that fits their worries, if one is due and left."""
    if any(entry.is_for_worries for entry in earlier_entries[:ENTRIES_BETWEEN_WORRY_VERSES]):
        return None

    def count_shown_verses(situation: Situation) -> int:
        return sum(
            entry.verse_key in situation.verse_keys
            for entry in earlier_entries
            if entry.is_for_worries
        )

    # Several worries take turns, starting with the best match.
    for situation in sorted(preferences.worry_situations, key=count_shown_verses):
        verses = [
            pool.verses[key]
            for key in situation.verse_keys
            if key not in excluded_keys and set(pool.verses[key].topics) & set(preferences.topics)
        ]
        if verses:
            # A situation lists its best verses first.
            return random.choices(verses, [0.5**rank for rank in range(len(verses))])[0]
    return None
