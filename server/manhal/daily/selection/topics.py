"""Decides which topic is due."""

from collections.abc import Sequence
from random import Random

from manhal.corpus.identifiers import Topic
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.preferences import Preferences

PRIMARY_TOPIC_FACTOR = 2.0
INTENTION_FACTOR = 2.0
JITTER = 0.25
# Five overdue topics, with a verse for worries every third day, are all served within 21 days.
OVERDUE_ENTRY_COUNT = 13


def compute_topic_weight(topic: Topic, preferences: Preferences) -> float:
    weight = preferences.engagement[topic].factor
    if topic == preferences.request.primary_topic:
        weight *= PRIMARY_TOPIC_FACTOR
    if not preferences.request.topics and topic in preferences.intention_topics:
        weight *= INTENTION_FACTOR
    return weight


def rank_due_topics(
    preferences: Preferences, earlier_entries: Sequence[ShownVerse], random: Random
) -> list[Topic]:
    """Order the user's topics by weight times the entries since each was shown.

    Unlike an independent draw each day, this gives every topic its share within a few weeks.
    """
    shown_topics = [entry.topic for entry in earlier_entries]

    def compute_priority(topic: Topic) -> tuple[int, float]:
        gap = (shown_topics.index(topic) if topic in shown_topics else len(shown_topics)) + 1
        is_overdue = topic in preferences.request.topics and gap >= OVERDUE_ENTRY_COUNT
        jitter = random.uniform(1 - JITTER, 1 + JITTER)
        return gap if is_overdue else 0, compute_topic_weight(topic, preferences) * gap * jitter

    return sorted(preferences.topics, key=compute_priority, reverse=True)
