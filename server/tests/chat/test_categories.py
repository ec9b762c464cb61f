import json

import pytest

from dev.settings import CORPUS_DIRECTORY
from manhal.chat.schemas import ChatRequest
from manhal.chat.service import CATEGORIES
from manhal.corpus.identifiers import Language
from manhal.generation.guide_texts import load_guide_texts

# The app's tests read the same cases.
CASES = json.loads((CORPUS_DIRECTORY / "test" / "safety-cases.json").read_bytes())


@pytest.fixture
def retrieve_verses(base_dependencies):
    def retrieve_verses(message, language=Language.EN):
        request = ChatRequest(message=message, language=language, knowledge_level="beginner")
        return base_dependencies.chat_retriever.retrieve_verses(request)

    return retrieve_verses


@pytest.mark.parametrize(
    ("category", "message"), [(key, item) for key, items in CASES.items() for item in items]
)
def test_category_is_recognized_in_any_interface_language(retrieve_verses, category, message):
    assert CATEGORIES.get(retrieve_verses(message).kind, "guidance") == category


@pytest.mark.parametrize("language", Language)
def test_every_starter_question_gets_its_own_answer(retrieve_verses, corpus, language):
    expected = {
        question: answer.texts[language]
        for topic, answers in load_guide_texts(corpus).starter_answers.items()
        for question, answer in zip(
            corpus.texts[language].topics[topic].starter_questions, answers, strict=True
        )
    }

    summaries = {question: retrieve_verses(question, language).summary for question in expected}

    assert summaries == expected


@pytest.mark.parametrize(
    ("message", "expected_keys"),
    [
        ("What does 2:255 mean?", ["2:255"]),
        ("ما معنى ٢:٢٥٥", ["2:255"]),
        ("explain verse 255 of surah baqarah", ["2:255"]),
        ("I love Ayat al-Kursi, and my son is learning it", ["2:255"]),
        ("Compare 2:153 with 94:5-6", ["2:153", "94:5", "94:6"]),
        ("I want to read surah ikhlas", ["112:1", "112:2", "112:3", "112:4"]),
        ("Explain 107:5", ["107:4", "107:5", "107:6"]),
    ],
)
def test_reference_in_a_message_is_honoured(retrieve_verses, message, expected_keys):
    assert retrieve_verses(message).verse_keys == expected_keys


@pytest.mark.parametrize(
    ("message", "expected_key"),
    [
        ("Can you explain what taqwa means?", "2:177"),
        ("Why do bad things happen to good people?", "2:155"),
    ],
)
def test_common_question_gets_its_prepared_verses(retrieve_verses, message, expected_key):
    assert retrieve_verses(message).verse_keys[0] == expected_key


def test_clock_time_is_not_a_reference(retrieve_verses):
    assert "4:30" not in retrieve_verses("I wake up at 4:30 and worry").verse_keys


@pytest.mark.parametrize(
    "message",
    [
        "I am struggling and fighting every day",
        "I feel like I am being punished",
        "my enemies are winning and I'm so tired",
    ],
)
def test_personal_message_is_grounded_on_the_daily_pool(retrieve_verses, corpus, message):
    assert set(retrieve_verses(message).verse_keys) <= set(corpus.library.daily_verses)
