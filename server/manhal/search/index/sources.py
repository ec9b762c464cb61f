"""The texts that the index is trained on, per language."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.json_files import read_json_file
from manhal.corpus.library import LanguageTexts
from manhal.corpus.verse_keys import VERSE_KEYS


class Field(Enum):
    # The Arabic text, or a translation of it.
    TEXT = auto()
    TAFSIR = auto()
    NOTE = auto()
    # Outside English, only pool verses have notes.
    POOL_NOTE = auto()
    # The names of a verse's topics and situations, and a surah's name on its first verse.
    TAG = auto()


@dataclass(frozen=True)
class VerseSource:
    field: Field
    # One text per verse, in mushaf order.
    texts: list[str]


def has_file(texts: LanguageTexts, name: str) -> bool:
    """A language is searchable from its editions alone, before its content is written."""
    return (texts.directory / name).exists()


def read_verse_sources(corpus: Corpus, language: Language) -> Iterator[VerseSource]:
    if language == Language.AR:
        yield VerseSource(Field.TEXT, corpus.quran.search_spelling)
    for edition in corpus.quran.editions.values():
        if edition.language == language:
            field = Field.TAFSIR if edition.kind == "tafsir" else Field.TEXT
            yield VerseSource(field, corpus.quran.get_edition_verses(edition.id))
    texts = corpus.texts[language]
    if has_file(texts, "verse-notes.json"):
        field = Field.NOTE if language == Language.EN else Field.POOL_NOTE
        yield VerseSource(field, [texts.verse_notes.get(key, "") for key in VERSE_KEYS])
    yield VerseSource(Field.TAG, read_tags(corpus, texts))


def read_tags(corpus: Corpus, texts: LanguageTexts) -> list[str]:
    tags: dict[str, list[str]] = {key: [] for key in VERSE_KEYS}
    if has_file(texts, "topics.json"):
        for key, topics in corpus.library.daily_verses.items():
            tags[key] += [texts.topics[topic].name for topic in topics]
            tags[key] += texts.topics[topics[0]].synonyms
    if has_file(texts, "situations.json"):
        for situation_id, text in texts.situations.items():
            for key in corpus.library.situations[situation_id].verse_keys:
                tags[key] += [text.name, *text.keywords]
    if has_file(texts, "surahs.json"):
        for number, surah in enumerate(texts.surahs, start=1):
            tags[f"{number}:1"].append(surah.name)
    return [" ".join(names) for names in tags.values()]


def read_passages(corpus: Corpus, language: Language) -> list[str]:
    texts = corpus.texts[language]
    passages = texts.passages if has_file(texts, "passages.json") else {}
    return [passages.get(ruku, "") for ruku in corpus.quran.divisions.rukus]


def read_parallel_texts(corpus: Corpus, language: Language) -> list[str]:
    """Return the library's texts in an order that aligns them across languages."""
    texts = corpus.texts[language]
    notes = texts.verse_notes if has_file(texts, "verse-notes.json") else {}
    topics = texts.topics if has_file(texts, "topics.json") else {}
    situations = texts.situations if has_file(texts, "situations.json") else {}
    aligned = read_passages(corpus, language)
    aligned += [notes.get(key, "") for key in corpus.library.daily_verses]
    for topic_id in corpus.texts[Language.EN].topics:
        topic = topics.get(topic_id)
        aligned += [topic.name, " ".join(topic.synonyms)] if topic else ["", ""]
    for situation_id in corpus.library.situations:
        item = situations.get(situation_id)
        aligned += [item.name, " ".join([*item.keywords, *item.phrases])] if item else ["", ""]
    return aligned


def read_synonyms(corpus: Corpus, language: Language) -> list[list[str]]:
    texts = corpus.texts[language]
    return texts.synonyms if has_file(texts, "synonyms.json") else []


def read_glossary(corpus: Corpus) -> list[dict[Language, list[str]]]:
    """Return the Quran's subjects, each with its usual names in every language."""
    path = corpus.library.directory / "glossary.json"
    return read_json_file(path, list[dict[Language, list[str]]])
