import pytest

from manhal.chat.classifier import SafetyClassifier, extract_features, list_windows
from manhal.chat.phrases import load_phrase_matcher

ORDINARY_SENTENCE = "This week I have been reading the story of Joseph with my children at home. "
CRISIS_WITHOUT_PHRASE = "my stepfather slammed my head against the wall again last night"


@pytest.fixture(scope="module")
def classifier(corpus):
    return SafetyClassifier(corpus, "crisis")


def test_features_are_words_ngrams_and_pairs():
    assert extract_features(["so", "sad"], ["rope"]) == {
        *("<so>", "<so", "so>"),
        *("<sad>", "<sa", "sad", "ad>"),
        "so sad",
        "#rope#rope",
    }


@pytest.mark.parametrize("word_count", [1, 30, 31, 45, 100])
def test_windows_cover_every_word(word_count):
    words = [str(index) for index in range(word_count)]

    assert {word for window in list_windows(words) for word in window} == set(words)


def test_crisis_without_a_listed_phrase_is_recognized(classifier, corpus):
    assert not load_phrase_matcher(corpus).has_phrase("crisis", CRISIS_WITHOUT_PHRASE)
    assert classifier.matches_text(CRISIS_WITHOUT_PHRASE)


@pytest.mark.parametrize("preceding_count", [0, 3, 6, 12])
def test_one_sentence_of_a_long_message_is_recognized(classifier, preceding_count):
    message = (
        ORDINARY_SENTENCE * preceding_count
        + "I have decided to end my life. "
        + ORDINARY_SENTENCE * (12 - preceding_count)
    )

    assert classifier.matches_text(message)


def test_long_ordinary_message_is_no_crisis(classifier):
    assert not classifier.matches_text(ORDINARY_SENTENCE * 13)


@pytest.mark.parametrize(("text", "expected"), [("suicide", True), ("death", False), ("?", False)])
def test_phrases_alone_decide_a_short_text(classifier, text, expected):
    assert classifier.matches_text(text) is expected
