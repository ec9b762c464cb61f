"""Finds the topic whose practices suit a verse."""

from functools import cache

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language, Topic
from manhal.search.analyzer import Analyzer, load_analyzers

# The other topics' names occur in passing, as "knowledge" does in an account of disbelief.
PRACTICAL_TOPICS = (
    Topic.PATIENCE,
    Topic.GRATITUDE,
    Topic.FORGIVENESS,
    Topic.PRAYER,
    Topic.GENEROSITY,
    Topic.PROVISION,
)


@cache
def load_english_analyzer(corpus: Corpus) -> Analyzer:
    return load_analyzers(corpus.library.directory)[Language.EN]


def find_verse_topic(corpus: Corpus, verse_key: str) -> Topic | None:
    """Return a pool verse's main topic, or a topic that the verse's English note names."""
    if verse_key in corpus.library.daily_verses:
        return corpus.library.daily_verses[verse_key][0]
    analyzer = load_english_analyzer(corpus)
    note_words = analyzer.split_words(corpus.texts[Language.EN].verse_notes[verse_key])
    note_stems = analyzer.stem_content_words(note_words)
    return next((item for item in PRACTICAL_TOPICS if analyzer.stem_word(item) in note_stems), None)
