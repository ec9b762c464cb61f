"""Weighs how well a verse fits the user, within one topic."""

from datetime import date

from manhal.corpus.identifiers import RelationshipLevel, Topic, VerseLength
from manhal.daily.selection.pool import PoolVerse
from manhal.daily.selection.preferences import Preferences

BEST_TOPIC_FACTOR = 3
INTENTION_FACTOR = 1.5
LIFE_SITUATION_FACTOR = 6
MOOD_FACTOR = 12
MOOD_DAYS = 21
FAMILIAR_FACTORS = {RelationshipLevel.NEW: 20, RelationshipLevel.RETURNING: 4}
NEWCOMER_ENTRY_COUNT = 30
LENGTH_FACTOR = 10
MAX_SHORT_WORD_COUNT = 14
MIN_LONG_WORD_COUNT = 22


def fits_life_situation(verse: PoolVerse, preferences: Preferences) -> bool:
    return not verse.situation_ids.isdisjoint(preferences.life_situation_ids)


def compute_mood_factor(verse: PoolVerse, preferences: Preferences, day: date) -> float:
    """A mood passes, so its effect fades to nothing over `MOOD_DAYS`."""
    if verse.situation_ids.isdisjoint(preferences.mood_situation_ids):
        return 1
    remaining_share = max(0.0, 1 - abs((day - preferences.mood_date).days) / MOOD_DAYS)
    return 1 + (MOOD_FACTOR - 1) * remaining_share


def compute_familiar_factor(verse: PoolVerse, preferences: Preferences, entry_count: int) -> float:
    level = preferences.request.relationship_level
    if level is None or not verse.is_familiar or entry_count >= NEWCOMER_ENTRY_COUNT:
        return 1
    return FAMILIAR_FACTORS.get(level, 1)


def fits_length(verse: PoolVerse, length: VerseLength | None) -> bool:
    if length == VerseLength.SHORT:
        return verse.arabic_word_count <= MAX_SHORT_WORD_COUNT
    return length == VerseLength.LONG and verse.arabic_word_count >= MIN_LONG_WORD_COUNT


def compute_verse_weight(
    verse: PoolVerse, topic: Topic, preferences: Preferences, day: date, entry_count: int
) -> float:
    weight = compute_mood_factor(verse, preferences, day)
    weight *= compute_familiar_factor(verse, preferences, entry_count)
    if verse.topics[0] == topic:
        weight *= BEST_TOPIC_FACTOR
    if not preferences.intention_topics.isdisjoint(verse.topics):
        weight *= INTENTION_FACTOR
    if fits_life_situation(verse, preferences):
        weight *= LIFE_SITUATION_FACTOR
    if fits_length(verse, preferences.request.verse_length):
        weight *= LENGTH_FACTOR
    return weight
