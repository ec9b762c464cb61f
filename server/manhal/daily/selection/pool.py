from dataclasses import dataclass
from functools import cache

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Topic


@dataclass(frozen=True, kw_only=True)
class PoolVerse:
    key: str
    # Best-fitting first.
    topics: tuple[Topic, ...]
    situation_ids: frozenset[str]
    arabic_word_count: int
    is_familiar: bool


class Pool:
    """The curated daily verses, indexed for selection."""

    def __init__(self, corpus: Corpus) -> None:
        self.library = library = corpus.library
        self.verses = {
            key: PoolVerse(
                key=key,
                topics=tuple(topics),
                situation_ids=frozenset(
                    item.id for item in library.situations.values() if key in item.verse_keys
                ),
                arabic_word_count=len(corpus.quran.get_arabic(key).split()),
                is_familiar=key in library.familiar_verse_keys,
            )
            for key, topics in library.daily_verses.items()
        }
        self.verses_by_topic = {
            topic: [verse for verse in self.verses.values() if topic in verse.topics]
            for topic in Topic
        }


@cache
def load_pool(corpus: Corpus) -> Pool:
    return Pool(corpus)
