"""Resolves a request's profile into what the selection rules compare verses with."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from manhal.corpus.identifiers import Topic
from manhal.corpus.schemas import Situation
from manhal.daily.schemas import DailyRequest
from manhal.daily.selection.engagement import TopicEngagement, measure_engagement
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.pool import Pool


@dataclass(frozen=True, kw_only=True)
class Preferences:
    request: DailyRequest
    # The user's topics, or every topic when they chose none.
    topics: tuple[Topic, ...]
    intention_topics: frozenset[Topic]
    life_situation_ids: frozenset[str]
    mood_situation_ids: frozenset[str]
    mood_date: date
    # Best match first.
    worry_situations: Sequence[Situation]
    engagement: dict[Topic, TopicEngagement]


def resolve_preferences(
    pool: Pool,
    request: DailyRequest,
    history: Sequence[ShownVerse],
    *,
    worry_situations: Sequence[Situation],
    account_date: date,
) -> Preferences:
    mappings = pool.library.profile_situations
    return Preferences(
        request=request,
        # A fixed order makes the draw independent of the order in the request.
        topics=tuple(topic for topic in Topic if topic in request.topics or not request.topics),
        intention_topics=frozenset(
            mappings.intention[request.intention] if request.intention else ()
        ),
        life_situation_ids=frozenset(
            mappings.life_situation[request.life_situation] if request.life_situation else ()
        ),
        mood_situation_ids=frozenset(mappings.mood[request.mood] if request.mood else ()),
        mood_date=request.mood_date or account_date,
        worry_situations=worry_situations,
        engagement=measure_engagement(pool, request.engagement_signals, history, request.date),
    )
