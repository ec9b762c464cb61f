from itertools import pairwise

import pytest

from manhal.commentary.topics import find_verse_topic
from manhal.corpus.identifiers import KnowledgeLevel, Language
from manhal.corpus.verse_keys import VERSE_KEYS
from manhal.generation.commentary_text import CommentaryContext
from manhal.generation.extractive.commentary import CommentaryComposer
from manhal.generation.grounding import ReaderProfile, build_grounding
from manhal.generation.llm.output_checks import is_in_language_script


@pytest.fixture(scope="module")
def topics(corpus):
    return {key: find_verse_topic(corpus, key) for key in VERSE_KEYS}


@pytest.fixture
def compose_parts(corpus, topics):
    def compose_parts(verse_key, language, level):
        context = CommentaryContext(
            grounding=build_grounding(corpus, verse_key, language),
            profile=ReaderProfile(language=language, knowledge_level=level),
            topic=topics[verse_key],
        )
        text = CommentaryComposer(corpus, context).compose_text()
        return text.meaning, text.context, text.practical_advice

    return compose_parts


@pytest.mark.parametrize("language", Language)
def test_every_verse_deepens_with_each_level(compose_parts, language):
    def is_deepening(verse_key):
        lengths = [
            len("".join(compose_parts(verse_key, language, item))) for item in KnowledgeLevel
        ]
        return lengths[0] < lengths[1] < lengths[2]

    assert [key for key in VERSE_KEYS if not is_deepening(key)] == []


@pytest.mark.parametrize("language", [item for item in Language if item != Language.EN])
def test_every_verse_is_explained_in_the_requested_language(compose_parts, corpus, language):
    english = corpus.texts[Language.EN]
    english_texts = {*english.verse_notes.values(), *english.passages.values()}

    parts = {
        part for key in VERSE_KEYS for part in compose_parts(key, language, KnowledgeLevel.BEGINNER)
    }

    assert english_texts.isdisjoint(parts)
    assert [part for part in parts if not is_in_language_script(part, language)] == []


def test_adjacent_verses_differ_in_english(compose_parts):
    meanings = [compose_parts(key, Language.EN, KnowledgeLevel.BEGINNER)[0] for key in VERSE_KEYS]

    assert all(first != second for first, second in pairwise(meanings))
