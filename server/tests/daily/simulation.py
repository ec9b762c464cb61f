"""A user who opens the app every day, run against the pure selection functions."""

from datetime import date, timedelta

from manhal.daily.schemas import DailyRequest, EngagementSignal, SelectionReasonKind
from manhal.daily.selection.history import NO_REPEAT_DAYS, ShownVerse
from manhal.daily.selection.preferences import resolve_preferences
from manhal.daily.selection.select import select_daily_verse

START_DATE = date(2027, 1, 1)
FIVE_TOPICS = ["patience", "gratitude", "family", "knowledge", "creation"]


class SimulatedUser:
    def __init__(self, pool, seed="user", worry_situations=(), **profile):
        self.pool = pool
        self.seed = str(seed)
        self.worry_situations = worry_situations
        self.profile = {"language": "en", "knowledge_level": "beginner", "topics": [], **profile}
        self.history = []
        self.signals = []

    @property
    def today(self):
        return START_DATE + timedelta(days=len(self.history))

    def build_request(self, **overrides):
        fields = {"date": self.today, "engagement_signals": self.signals, **self.profile}
        return DailyRequest(**fields | overrides)

    def select_verse(self, **overrides):
        """Return today's selection without recording it."""
        history = self.history[-NO_REPEAT_DAYS:]
        preferences = resolve_preferences(
            self.pool,
            self.build_request(**overrides),
            history,
            worry_situations=self.worry_situations,
            account_date=START_DATE,
        )
        return select_daily_verse(self.pool, preferences, history, self.seed)

    def open_day(self):
        selection = self.select_verse()
        self.history.append(
            ShownVerse(
                date=self.today,
                verse_key=selection.verse_key,
                topic=selection.reason.topic,
                is_for_worries=selection.reason.kind == SelectionReasonKind.WORRIES,
                related_verse_key=selection.related_verse_key,
                quranic_dua_id=selection.quranic_dua_id,
            )
        )
        return selection

    def open_days(self, day_count, signal_type=None, signal_topics=()):
        """Open each day, and send `signal_type` on the days that show one of `signal_topics`."""
        selections = []
        for _ in range(day_count):
            selections.append(self.open_day())
            if self.history[-1].topic in signal_topics:
                self.send_signal(signal_type, self.history[-1])
        return selections

    def send_signal(self, signal_type, entry):
        self.signals.append(
            EngagementSignal(verse_key=entry.verse_key, signal_type=signal_type, date=entry.date)
        )


def get_shortest_repeat_gap(values):
    """Return the smallest distance between two equal values, or the length when all differ."""
    last_indexes, shortest_gap = {}, len(values)
    for index, value in enumerate(values):
        if value in last_indexes:
            shortest_gap = min(shortest_gap, index - last_indexes[value])
        last_indexes[value] = index
    return shortest_gap


def count_topic(selections, topic):
    return sum(selection.reason.topic == topic for selection in selections)
