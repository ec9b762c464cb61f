"""Learns from what the user does how often each topic should come."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from manhal.corpus.identifiers import Topic
from manhal.daily.schemas import EngagementSignal, SignalType
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.pool import Pool

HALF_LIFE_DAYS = 21
ACTION_WEIGHTS = {
    SignalType.BOOKMARK: 1.0,
    SignalType.SHARE: 1.0,
    SignalType.JOURNAL: 1.0,
    SignalType.COMMENTARY: 0.9,
    SignalType.LISTEN: 0.8,
}
MAX_ACTION_FACTOR = 10
# One fresh "more" triples a topic's weight and one "less" divides it by three.
REQUEST_FACTOR = 3
MAX_NET_REQUESTS = 2


@dataclass(frozen=True)
class TopicEngagement:
    factor: float
    # The kind of signal that contributed most; None when nothing raised the topic.
    signal_type: SignalType | None


def compute_decay(event_date: date, day: date) -> float:
    return float(0.5 ** (max(0, (day - event_date).days) / HALF_LIFE_DAYS))


def measure_engagement(
    pool: Pool, signals: Sequence[EngagementSignal], history: Sequence[ShownVerse], day: date
) -> dict[Topic, TopicEngagement]:
    exposures: dict[Topic, float] = defaultdict(float)
    for entry in history:
        exposures[entry.topic] += compute_decay(entry.date, day)

    shown_topics = {entry.verse_key: entry.topic for entry in history}
    totals: dict[Topic, dict[SignalType, float]] = {topic: defaultdict(float) for topic in Topic}
    # Listening to one verse ten times in a day says no more than listening once.
    distinct = {(item.verse_key, item.signal_type, item.date, item.topic): item for item in signals}
    for signal in distinct.values():
        for topic in get_signal_topics(pool, signal, shown_topics):
            totals[topic][signal.signal_type] += compute_decay(signal.date, day)

    return {topic: summarize_topic(totals[topic], exposures[topic]) for topic in Topic}


def get_signal_topics(
    pool: Pool, signal: EngagementSignal, shown_topics: dict[str, Topic]
) -> Sequence[Topic]:
    if signal.topic:
        return [signal.topic]
    is_request = signal.signal_type not in ACTION_WEIGHTS
    if is_request and signal.verse_key in shown_topics:
        return [shown_topics[signal.verse_key]]
    verse = pool.verses.get(signal.verse_key)
    return verse.topics if verse else []


def summarize_topic(totals: dict[SignalType, float], exposure: float) -> TopicEngagement:
    actions = {kind: totals[kind] * weight for kind, weight in ACTION_WEIGHTS.items()}
    # Actions count per showing. Otherwise a user who listens every day would get ever more of
    # whichever topic came most. Squaring keeps a stray action from outweighing a steady interest.
    action_rate = min(1.0, sum(actions.values()) / (exposure + 0.5))
    action_factor = 1 + (MAX_ACTION_FACTOR - 1) * action_rate**2

    net_requests = totals[SignalType.MORE] - totals[SignalType.LESS]
    request_factor = REQUEST_FACTOR ** max(-MAX_NET_REQUESTS, min(MAX_NET_REQUESTS, net_requests))

    if net_requests < 0:
        # While a request for less is fresh, it also cancels what the user's actions suggested.
        return TopicEngagement(action_factor ** max(0.0, 1 + net_requests) * request_factor, None)
    if request_factor > action_factor:
        return TopicEngagement(action_factor * request_factor, SignalType.MORE)
    signal_type = max(actions, key=actions.__getitem__) if action_rate > 0 else None
    return TopicEngagement(action_factor * request_factor, signal_type)
