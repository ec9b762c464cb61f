import pytest

from manhal.corpus.identifiers import Language


@pytest.fixture(scope="module")
def matcher(base_dependencies):
    return base_dependencies.situation_matcher


def match_ids(matcher, text, language=Language.EN):
    return [match.situation_id for match in matcher.match_situations(text, language)]


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("We cannot afford this month's rent", "money"),
        ("still grieving after the funeral", "bereavement"),
        ("The doctor diagnosed cancer", "illness"),
        ("exam tomorrow", "exams"),
    ],
)
def test_text_matches_its_situation(matcher, text, expected_id):
    assert match_ids(matcher, text)[0] == expected_id


def test_text_in_another_language_than_the_interface_matches(matcher):
    assert match_ids(matcher, "I lost my job", Language.TR)[0] == "jobLoss"


def test_two_worries_both_match(matcher):
    assert {"debt", "exams"} <= set(match_ids(matcher, "my debts and my exams"))


@pytest.mark.parametrize("text", ["", "?!", "qwrtp zxcvb", "the and of"])
def test_text_without_a_situation_matches_nothing(matcher, text):
    assert match_ids(matcher, text) == []


def test_whole_name_of_a_situation_outranks_part_of_another(matcher):
    assert match_ids(matcher, "saya sakit", Language.ID)[0] == "illness"


def test_cause_outranks_the_feeling(matcher):
    assert match_ids(matcher, "توفي صديقي وأنا حزين على فراقه", Language.AR)[0] == "bereavement"
