"""The texts that the index is trained on, per language."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language, Topic
from manhal.corpus.json_files import read_json_file
from manhal.corpus.library import LanguageTexts
from manhal.corpus.verse_keys import VERSE_KEYS


class Field(Enum):
    # The Arabic text, or a translation of it.
    TEXT = auto()
    TAFSIR = auto()
    NOTE = auto()
    # A verse's subject headings, with the primary ones twice.
    SUBJECT = auto()
    TRANSLATED_SUBJECT = auto()
    # Outside English, only pool verses have notes.
    POOL_NOTE = auto()
    # The names of a verse's topics and situations, and a surah's name on its first verse.
    TAG = auto()


@dataclass(frozen=True)
class VerseSource:
    field: Field
    # One text per verse, in mushaf order.
    texts: list[str]


def read_verse_sources(corpus: Corpus, language: Language) -> Iterator[VerseSource]:
    if language == Language.AR:
        yield VerseSource(Field.TEXT, corpus.quran.search_spelling)
    for edition in corpus.quran.editions.values():
        if edition.language == language:
            field = Field.TAFSIR if edition.kind == "tafsir" else Field.TEXT
            yield VerseSource(field, corpus.quran.get_edition_verses(edition.id))
    texts = corpus.texts[language]
    field = Field.NOTE if language == Language.EN else Field.POOL_NOTE
    yield VerseSource(field, [texts.verse_notes.get(key, "") for key in VERSE_KEYS])
    field = Field.SUBJECT if language == Language.EN else Field.TRANSLATED_SUBJECT
    yield VerseSource(field, read_subjects(corpus, language))
    yield VerseSource(Field.TAG, read_tags(corpus, texts))


def name_subject(corpus: Corpus, heading: str, language: Language) -> str:
    if language == Language.EN:
        return heading
    return " ".join(corpus.texts[language].subject_names[heading])


def read_subjects(corpus: Corpus, language: Language) -> list[str]:
    texts = []
    for key in VERSE_KEYS:
        subjects = corpus.library.verse_subjects[key]
        headings = 2 * subjects.primary + subjects.secondary
        texts.append(" ".join(name_subject(corpus, heading, language) for heading in headings))
    return texts


def read_tags(corpus: Corpus, texts: LanguageTexts) -> list[str]:
    tags: dict[str, list[str]] = {key: [] for key in VERSE_KEYS}
    for key, topics in corpus.library.daily_verses.items():
        tags[key] += [texts.topics[topic].name for topic in topics]
        tags[key] += texts.topics[topics[0]].synonyms
    for situation_id, text in texts.situations.items():
        for key in corpus.library.situations[situation_id].verse_keys:
            tags[key] += [text.name, *text.keywords]
    for number, surah in enumerate(texts.surahs, start=1):
        tags[f"{number}:1"].append(surah.name)
    return [" ".join(names) for names in tags.values()]


def read_passages(corpus: Corpus, language: Language) -> list[str]:
    return [corpus.texts[language].passages[ruku] for ruku in corpus.quran.divisions.rukus]


def read_parallel_texts(corpus: Corpus, language: Language) -> list[str]:
    """Return the library's texts in an order that aligns them across languages."""
    texts = corpus.texts[language]
    aligned = read_passages(corpus, language)
    aligned += [texts.verse_notes[key] for key in corpus.library.daily_verses]
    for topic in Topic:
        aligned += [texts.topics[topic].name, " ".join(texts.topics[topic].synonyms)]
    for situation_id in corpus.library.situations:
        situation = texts.situations[situation_id]
        aligned += [situation.name, " ".join([*situation.keywords, *situation.phrases])]
    headings = corpus.texts[Language.AR].subject_names
    return aligned + [name_subject(corpus, heading, language) for heading in headings]


def read_glossary(corpus: Corpus) -> list[dict[Language, list[str]]]:
    """Return the Quran's subjects, each with its usual names in every language."""
    path = corpus.library.directory / "glossary.json"
    return read_json_file(path, list[dict[Language, list[str]]])
