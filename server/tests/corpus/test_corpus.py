import json

from manhal.corpus.identifiers import Language, Topic
from manhal.corpus.verse_keys import (
    SURAH_VERSE_COUNTS,
    VERSE_KEYS,
    expand_verse_range,
    get_neighbor_keys,
)


def test_verse_counts_match_the_built_corpus(corpus):
    assert tuple(surah.verse_count for surah in corpus.quran.surahs) == SURAH_VERSE_COUNTS


def test_topics_match_the_content_library(corpus):
    topics = json.loads((corpus.library.directory / "topics.json").read_text())

    assert [topic["id"] for topic in topics] == list(Topic)


def test_every_language_has_a_displayed_edition(corpus):
    assert set(corpus.quran.displayed_editions) == set(Language)


def test_translation_is_looked_up_by_verse_key(corpus):
    assert "patience and prayer" in corpus.quran.get_translation("2:153", Language.EN)


def test_every_verse_belongs_to_a_ruku(corpus):
    assert tuple(corpus.quran.rukus_by_verse_key) == VERSE_KEYS


def test_range_is_inclusive():
    assert expand_verse_range("94:5-7") == ["94:5", "94:6", "94:7"]


def test_neighbors_stay_within_the_surah():
    assert get_neighbor_keys("1:7", distance=2) == ["1:5", "1:6"]
