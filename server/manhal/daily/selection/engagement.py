"""Learns from what the user does how often each topic should come."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from statistics import fmean

from manhal.corpus.identifiers import Topic
from manhal.daily.schemas import EngagementSignal, SignalType
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.pool import Pool

HALF_LIFE_DAYS = 21
ACTIONS = [kind for kind in SignalType if kind not in (SignalType.MORE, SignalType.LESS)]
MAX_ACTION_FACTOR = 25
# Added to a topic's showings, so that one action on one showing is not yet a certainty.
PRIOR_SHOWING_COUNT = 0.5
# One fresh "more" triples a topic's weight and one "less" divides it by three.
REQUEST_FACTOR = 3
MAX_NET_REQUESTS = 2

# Each count is weighted by its age.
TopicCounts = dict[Topic, float]


@dataclass(frozen=True)
class TopicEngagement:
    factor: float
    # The kind of signal that contributed most; None when nothing raised the topic.
    signal_type: SignalType | None


def measure_engagement(
    pool: Pool, signals: Sequence[EngagementSignal], history: Sequence[ShownVerse], day: date
) -> dict[Topic, TopicEngagement]:
    showings: TopicCounts = defaultdict(float)
    for entry in history:
        showings[entry.topic] += compute_decay(entry.date, day)

    shown_topics = {entry.verse_key: entry.topic for entry in history}
    counts = {kind: dict.fromkeys(Topic, 0.0) for kind in SignalType}
    # Listening to one verse ten times in a day says no more than listening once.
    distinct = {(item.verse_key, item.signal_type, item.date, item.topic): item for item in signals}
    for signal in distinct.values():
        for topic in get_signal_topics(pool, signal, shown_topics):
            counts[signal.signal_type][topic] += compute_decay(signal.date, day)

    return {
        topic: combine_signals(
            interests={kind: measure_interest(topic, counts[kind], showings) for kind in ACTIONS},
            net_requests=counts[SignalType.MORE][topic] - counts[SignalType.LESS][topic],
        )
        for topic in Topic
    }


def compute_decay(event_date: date, day: date) -> float:
    return float(0.5 ** (max(0, (day - event_date).days) / HALF_LIFE_DAYS))


def get_signal_topics(
    pool: Pool, signal: EngagementSignal, shown_topics: dict[str, Topic]
) -> Sequence[Topic]:
    if topic := signal.topic or shown_topics.get(signal.verse_key):
        return [topic]
    verse = pool.verses.get(signal.verse_key)
    return verse.topics if verse else []


def measure_interest(topic: Topic, actions: TopicCounts, showings: TopicCounts) -> float:
    """Return how much more often per showing the user acts on `topic` than on others, 0 to 1.

    Comparing rates keeps a habit, such as listening every day, from favoring any topic.
    """
    if not actions[topic] or list(showings) == [topic]:
        return 0
    rate = min(1.0, actions[topic] / (showings.get(topic, 0) + PRIOR_SHOWING_COUNT))
    other_rates = [
        min(1.0, actions[other] / count) for other, count in showings.items() if other != topic
    ]
    return max(0.0, rate - fmean(other_rates or [0]))


def combine_signals(interests: dict[SignalType, float], net_requests: float) -> TopicEngagement:
    # Squaring keeps a stray action from outweighing a steady interest.
    action_factor = 1 + (MAX_ACTION_FACTOR - 1) * min(1.0, sum(interests.values())) ** 2
    request_factor = REQUEST_FACTOR ** max(-MAX_NET_REQUESTS, min(MAX_NET_REQUESTS, net_requests))

    if net_requests < 0:
        # While a request for less is fresh, it also cancels what the user's actions suggested.
        return TopicEngagement(action_factor ** max(0.0, 1 + net_requests) * request_factor, None)
    if request_factor > action_factor:
        return TopicEngagement(action_factor * request_factor, SignalType.MORE)
    signal_type = max(interests, key=interests.__getitem__) if action_factor > 1 else None
    return TopicEngagement(action_factor * request_factor, signal_type)
