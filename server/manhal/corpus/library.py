"""The content library in `corpus/content/`. Each file is read on first use."""

from collections import Counter
from functools import cached_property
from itertools import permutations
from pathlib import Path

from manhal.corpus.identifiers import Topic
from manhal.corpus.json_files import read_json_file
from manhal.corpus.schemas import (
    ProfileSituations,
    ProfileText,
    QuranicDua,
    Situation,
    SituationText,
    SurahText,
    TopicText,
    VerseSubjects,
)


class Library:
    """The files that are the same in every language."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    @cached_property
    def daily_verses(self) -> dict[str, list[Topic]]:
        """The daily pool: each verse's topics, best-fitting first."""
        return read_json_file(self.directory / "daily-verses.json", dict[str, list[Topic]])

    @cached_property
    def familiar_verse_keys(self) -> frozenset[str]:
        return read_json_file(self.directory / "familiar-verses.json", frozenset[str])

    @cached_property
    def verse_subjects(self) -> dict[str, VerseSubjects]:
        return read_json_file(self.directory / "verse-subjects.json", dict[str, VerseSubjects])

    @cached_property
    def duas(self) -> list[QuranicDua]:
        return read_json_file(self.directory / "duas.json", list[QuranicDua])

    @cached_property
    def situations(self) -> dict[str, Situation]:
        situations = read_json_file(self.directory / "situations.json", list[Situation])
        return {situation.id: situation for situation in situations}

    @cached_property
    def profile_situations(self) -> ProfileSituations:
        return read_json_file(self.directory / "profile-situations.json", ProfileSituations)

    @cached_property
    def related_topics(self) -> dict[Topic, list[Topic]]:
        """For each topic, the others by how many pool verses they share with it."""
        counts: dict[Topic, Counter[Topic]] = {topic: Counter() for topic in Topic}
        for topics in self.daily_verses.values():
            for topic, other_topic in permutations(topics, 2):
                counts[topic][other_topic] += 1
        return {topic: [other for other, _ in counts[topic].most_common()] for topic in Topic}

    def rank_topics(self, verse_key: str, topic: Topic) -> list[Topic]:
        """Return `topic`, then the pool verse's other topics, then those related to `topic`."""
        return list(
            dict.fromkeys([topic, *self.daily_verses[verse_key], *self.related_topics[topic]])
        )


class LanguageTexts:
    """The files of one language."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    @cached_property
    def verse_notes(self) -> dict[str, str]:
        return read_json_file(self.directory / "verse-notes.json", dict[str, str])

    @cached_property
    def subject_names(self) -> dict[str, list[str]]:
        """The names of each English subject heading. English has no such file."""
        return read_json_file(self.directory / "subjects.json", dict[str, list[str]])

    @cached_property
    def passages(self) -> dict[str, str]:
        """A summary of each ruku, by its range."""
        return read_json_file(self.directory / "passages.json", dict[str, str])

    @cached_property
    def topics(self) -> dict[Topic, TopicText]:
        return read_json_file(self.directory / "topics.json", dict[Topic, TopicText])

    @cached_property
    def situations(self) -> dict[str, SituationText]:
        return read_json_file(self.directory / "situations.json", dict[str, SituationText])

    @cached_property
    def profile(self) -> ProfileText:
        return read_json_file(self.directory / "profile.json", ProfileText)

    @cached_property
    def surahs(self) -> list[SurahText]:
        return read_json_file(self.directory / "surahs.json", list[SurahText])

    @cached_property
    def verse_names(self) -> dict[str, list[str]]:
        return read_json_file(self.directory / "verse-names.json", dict[str, list[str]])

    @cached_property
    def synonyms(self) -> list[list[str]]:
        return read_json_file(self.directory / "synonyms.json", list[list[str]])
