"""Chooses the second verse and the Quranic dua that accompany a daily verse."""

from collections.abc import Container, Sequence
from random import Random

from manhal.corpus.identifiers import Topic
from manhal.corpus.schemas import QuranicDua
from manhal.corpus.verse_keys import get_neighbor_keys
from manhal.daily.selection.history import ShownVerse
from manhal.daily.selection.pool import Pool, PoolVerse

RECENT_ENTRY_COUNT = 14
ADJACENT_VERSE_DISTANCE = 2


def choose_related_verse_key(
    pool: Pool,
    verse: PoolVerse,
    topic: Topic,
    earlier_entries: Sequence[ShownVerse],
    upcoming_keys: Container[str],
    random: Random,
) -> str:
    """Prefer a verse from elsewhere, not seen lately, that shares most situations and topics."""
    recent_keys = {entry.verse_key for entry in earlier_entries[:RECENT_ENTRY_COUNT]}
    recent_related_keys = {
        entry.related_verse_key for entry in earlier_entries[: 2 * RECENT_ENTRY_COUNT]
    }
    adjacent_keys = get_neighbor_keys(verse.key, ADJACENT_VERSE_DISTANCE)

    def compute_priority(other: PoolVerse) -> tuple[bool, bool, bool, float]:
        similarity = len(other.situation_ids & verse.situation_ids)
        similarity += len(set(other.topics) & set(verse.topics)) + (other.topics[0] == topic)
        return (
            other.key not in recent_related_keys,
            other.key not in recent_keys and other.key not in upcoming_keys,
            other.key not in adjacent_keys,
            similarity + random.random(),
        )

    others = (other for other in pool.verses_by_topic[topic] if other.key != verse.key)
    return max(others, key=compute_priority).key


def choose_quranic_dua_id(
    pool: Pool,
    verse: PoolVerse,
    topic: Topic,
    earlier_entries: Sequence[ShownVerse],
    random: Random,
) -> str:
    """Prefer a dua not seen lately, then the closest topic, then the one unseen for longest."""
    ranked_topics = pool.library.rank_topics(verse.key, topic)
    shown_ids = [entry.quranic_dua_id for entry in earlier_entries]

    def compute_priority(dua: QuranicDua) -> tuple[bool, bool, int, float]:
        age = shown_ids.index(dua.id) if dua.id in shown_ids else len(shown_ids)
        ranks = (rank for rank, item in enumerate(ranked_topics) if item in dua.topics)
        return (
            dua.id not in shown_ids[:RECENT_ENTRY_COUNT],
            # A dua mainly for children is also tagged with hope, but suits few verses of hope.
            dua.topics[0] in verse.topics,
            -next(ranks, len(ranked_topics)),
            age + random.random(),
        )

    # The daily verse is already on the screen.
    others = (dua for dua in pool.library.duas if dua.verse_key != verse.key)
    return max(others, key=compute_priority).id
