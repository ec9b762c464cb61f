"""Selects a day's verse. Every function is pure: the same inputs and seed give the same result."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from manhal.corpus.identifiers import Topic
from manhal.daily.schemas import SelectionReason
from manhal.daily.selection.companions import choose_quranic_dua_id, choose_related_verse_key
from manhal.daily.selection.history import ShownVerse, get_earlier_entries, get_nearby_verse_keys
from manhal.daily.selection.pool import Pool, PoolVerse
from manhal.daily.selection.preferences import Preferences
from manhal.daily.selection.reason import explain_selection
from manhal.daily.selection.topics import rank_due_topics
from manhal.daily.selection.verse_weights import compute_verse_weight
from manhal.daily.selection.worries import draw_worry_verse, find_worry_situation

PLAN_DAYS = 7


@dataclass(frozen=True, kw_only=True)
class Selection:
    verse_key: str
    reason: SelectionReason
    related_verse_key: str
    quranic_dua_id: str
    upcoming_verse_keys: list[str]


def select_daily_verse(
    pool: Pool, preferences: Preferences, history: Sequence[ShownVerse], seed: str
) -> Selection:
    day = preferences.request.date
    shown = draw_verse(pool, preferences, history, day, seed)
    shown = accept_planned_verse(pool, preferences, history, shown)
    verse, topic = pool.verses[shown.verse_key], shown.topic
    upcoming_keys = plan_upcoming_verses(pool, preferences, [*history, shown], seed)
    earlier_entries = get_earlier_entries(history, day)
    random = Random(f"{seed}:{day}:companions")
    return Selection(
        verse_key=verse.key,
        reason=explain_selection(verse, topic, preferences, day, len(earlier_entries)),
        related_verse_key=choose_related_verse_key(
            pool, verse, topic, earlier_entries, upcoming_keys, random
        ),
        quranic_dua_id=choose_quranic_dua_id(pool, verse, topic, earlier_entries, random),
        upcoming_verse_keys=upcoming_keys,
    )


def draw_verse(
    pool: Pool, preferences: Preferences, history: Sequence[ShownVerse], day: date, seed: str
) -> ShownVerse:
    random = Random(f"{seed}:{day}")
    earlier_entries = get_earlier_entries(history, day)
    # A key that the server's history dates is excluded by that date, so that it frees up on time.
    undated_keys = set(preferences.request.recent_verse_keys) - {item.verse_key for item in history}
    excluded_keys = get_nearby_verse_keys(history, day) | undated_keys

    worry_verse = draw_worry_verse(pool, preferences, earlier_entries, excluded_keys, random)
    if worry_verse:
        return describe_shown_verse(
            worry_verse, choose_topic(worry_verse, preferences), preferences, day
        )

    due_topics = rank_due_topics(preferences, earlier_entries, random)
    # When the user's topics are used up, a related topic is better than a repeat.
    for topic in [*due_topics, *pool.library.related_topics[due_topics[0]], *Topic]:
        verses = [verse for verse in pool.verses_by_topic[topic] if verse.key not in excluded_keys]
        if verses:
            weights = [
                compute_verse_weight(verse, topic, preferences, day, len(earlier_entries))
                for verse in verses
            ]
            return describe_shown_verse(random.choices(verses, weights)[0], topic, preferences, day)
    raise ValueError(f"the pool has no verse outside the {len(excluded_keys)} excluded_keys")


def accept_planned_verse(
    pool: Pool, preferences: Preferences, history: Sequence[ShownVerse], drawn: ShownVerse
) -> ShownVerse:
    """Keep the verse that the phone already showed, unless it is outside the pool or a repeat."""
    planned = pool.verses.get(preferences.request.verse_key or "")
    if planned is None or planned.key in {
        drawn.verse_key,
        *get_nearby_verse_keys(history, drawn.date),
    }:
        return drawn
    return describe_shown_verse(
        planned, choose_topic(planned, preferences), preferences, drawn.date
    )


def plan_upcoming_verses(
    pool: Pool, preferences: Preferences, history: Sequence[ShownVerse], seed: str
) -> list[str]:
    entries_by_date = {entry.date: entry for entry in history}
    days = [preferences.request.date + timedelta(days=offset + 1) for offset in range(PLAN_DAYS)]
    for day in days:
        if day not in entries_by_date:
            planned_history = list(entries_by_date.values())
            entries_by_date[day] = draw_verse(pool, preferences, planned_history, day, seed)
    return [entries_by_date[day].verse_key for day in days]


def choose_topic(verse: PoolVerse, preferences: Preferences) -> Topic:
    return next((topic for topic in verse.topics if topic in preferences.topics), verse.topics[0])


def describe_shown_verse(
    verse: PoolVerse, topic: Topic, preferences: Preferences, day: date
) -> ShownVerse:
    situation = find_worry_situation(verse.key, preferences.worry_situations)
    return ShownVerse(day, verse.key, topic, is_for_worries=situation is not None)
