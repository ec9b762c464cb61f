"""Chooses library sentences so that a daily reader does not meet one again soon."""

import math
from collections.abc import Iterable, Sequence
from random import Random


class SentenceRotation:
    """Chooses against `recent_texts`: one part of the reader's latest entries, newest first."""

    def __init__(self, recent_texts: Sequence[str], random: Random) -> None:
        self._recent_texts = recent_texts
        self._random = random

    def get_age(self, sentence: str) -> float:
        """Return how many entries ago `sentence` appeared: 1 for the latest, infinity for none."""
        ages = (age for age, text in enumerate(self._recent_texts, start=1) if sentence in text)
        return next(ages, math.inf)

    def was_any_used(self, sentences: Iterable[str], within: int) -> bool:
        return any(self.get_age(sentence) <= within for sentence in sentences)

    def choose_oldest(self, sentences: Sequence[str]) -> str:
        return max(self._random.sample(sentences, len(sentences)), key=self.get_age)

    def choose_unused(self, groups: Iterable[Sequence[str]], min_age: int) -> str | None:
        """Return the oldest sentence of the first group that has one at least `min_age` old."""
        oldest_sentences = (self.choose_oldest(group) for group in groups if group)
        return next((item for item in oldest_sentences if self.get_age(item) >= min_age), None)

    def choose_required(self, groups: Sequence[Sequence[str]], min_age: int) -> str:
        return self.choose_unused(groups, min_age) or self.choose_oldest(groups[0])
