from datetime import date
from statistics import median

from manhal.corpus.identifiers import Topic
from manhal.daily.schemas import SelectionReason
from manhal.daily.schemas import SelectionReasonKind as Kind
from manhal.daily.selection.pool import PoolVerse
from manhal.daily.selection.preferences import Preferences
from manhal.daily.selection.verse_weights import (
    compute_familiar_factor,
    compute_mood_factor,
    fits_life_situation,
)
from manhal.daily.selection.worries import find_worry_situation

MIN_ENGAGEMENT_RATIO = 1.5


def explain_selection(
    verse: PoolVerse, topic: Topic, preferences: Preferences, day: date, entry_count: int
) -> SelectionReason:
    """Name the most personal of the user's answers that `verse` fits."""
    request = preferences.request
    if find_worry_situation(verse.key, preferences.worry_situations):
        return SelectionReason(kind=Kind.WORRIES, topic=topic)
    if compute_mood_factor(verse, preferences, day) > 1:
        return SelectionReason(kind=Kind.MOOD, topic=topic, mood=request.mood)
    if fits_life_situation(verse, preferences):
        return SelectionReason(
            kind=Kind.LIFE_SITUATION, topic=topic, life_situation=request.life_situation
        )
    if is_favored_by_engagement(topic, preferences):
        signal_type = preferences.engagement[topic].signal_type
        return SelectionReason(kind=Kind.ENGAGEMENT, topic=topic, signal_type=signal_type)
    if compute_familiar_factor(verse, preferences, entry_count) > 1:
        return SelectionReason(kind=Kind.FAMILIAR, topic=topic)
    if topic == request.primary_topic:
        return SelectionReason(kind=Kind.PRIMARY_TOPIC, topic=topic)
    if topic in request.topics:
        return SelectionReason(kind=Kind.TOPIC, topic=topic)
    if not preferences.intention_topics.isdisjoint(verse.topics):
        return SelectionReason(kind=Kind.INTENTION, topic=topic, intention=request.intention)
    return SelectionReason(kind=Kind.DISCOVERY, topic=topic)


def is_favored_by_engagement(topic: Topic, preferences: Preferences) -> bool:
    engagement = preferences.engagement[topic]
    other_factors = [
        preferences.engagement[other].factor for other in preferences.topics if other != topic
    ]
    if topic not in preferences.topics or engagement.signal_type is None or not other_factors:
        return False
    return engagement.factor >= MIN_ENGAGEMENT_RATIO * median(other_factors)
