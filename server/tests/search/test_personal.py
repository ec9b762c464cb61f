import pytest

from manhal.corpus.identifiers import Language

PERSONAL_QUERIES = [
    ("struggling", "en"),
    ("exam tomorrow", "en"),
    ("surgery tomorrow", "en"),
    ("my father died last week", "en"),
    ("How do I cope with my divorce?", "en"),
    ("أشعر بالوحدة", "ar"),
    ("میں بہت پریشان ہوں", "ur"),
]


@pytest.mark.parametrize(("query", "language"), PERSONAL_QUERIES)
def test_personal_query_gets_only_pool_verses(find_keys, corpus, query, language):
    keys = find_keys(query, language)

    assert keys
    assert set(keys) <= corpus.library.daily_verses.keys()


def test_personal_query_starts_with_a_verse_of_its_situation(find_keys, corpus):
    assert find_keys("exam tomorrow")[0] in corpus.library.situations["exams"].verse_keys


@pytest.mark.parametrize(
    "query", ["divorce", "Who was Pharaoh?", "How should I pray when I travel?"]
)
def test_subject_or_factual_question_is_not_personal(search_service, query):
    assert not search_service.search_message(query, Language.EN, 1, is_pool_only=False).is_personal
