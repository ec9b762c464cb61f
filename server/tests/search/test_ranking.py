import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from manhal.corpus.identifiers import Language
from manhal.corpus.verse_keys import is_verse_key


@pytest.mark.parametrize(
    ("query", "language", "expected_key"),
    [
        ("اياك نعبد واياك نستعين", "ar", "1:5"),
        ("ذلک الکتاب لا ریب فیہ", "ur", "2:2"),
        ("ذلك الكتاب لا ريب فيه", "en", "2:2"),
        ("ŞAH DAMARINDAN DAHA YAKINIZ", "tr", "50:16"),
        ("aile de l'humilite", "fr", "17:24"),
        ("my Lord, increase me in knowledge", "en", "20:114"),
        ("God does not burden a soul beyond its capacity", "en", "2:286"),
    ],
)
def test_quoted_verse_ranks_first(find_keys, query, language, expected_key):
    assert find_keys(query, language)[0] == expected_key


@pytest.mark.parametrize(
    ("query", "language"), [("burning bush", "en"), ("buisson ardent", "fr"), ("yanan çalı", "tr")]
)
def test_subject_heading_finds_a_verse_without_its_words(find_keys, query, language):
    assert "20:10" in find_keys(query, language)


def test_pasted_uthmani_text_finds_its_verse(find_keys, corpus):
    assert find_keys(corpus.quran.get_arabic("2:153"), "ar")[0] == "2:153"


def test_quotation_across_verses_finds_each(find_keys):
    assert set(find_keys("قل هو الله أحد الله الصمد", "ar")[:2]) == {"112:1", "112:2"}


def test_common_spelling_finds_verses_that_the_mushaf_spells_differently(find_keys):
    assert {"4:136", "57:7"} <= set(find_keys("آمنوا بالله ورسوله", "ar"))


def test_basmala_finds_its_two_verses_first(find_keys):
    assert set(find_keys("بسم الله الرحمن الرحيم", "ar")[:2]) == {"1:1", "27:30"}


@pytest.mark.parametrize(
    ("query", "language"),
    [
        ("honey", "en"),
        ("العسل", "ar"),
        ("süzme bal", "tr"),
        ("miel", "fr"),
        ("شہد", "ur"),
        ("মধু", "bn"),
        ("madu", "id"),
        ("madu", "ms"),
        ("zuma", "ha"),
    ],
)
@pytest.mark.parametrize("is_interface_language", [True, False])
def test_subject_is_found_in_every_language(find_keys, query, language, is_interface_language):
    interface_language = language if is_interface_language else "fr" if language == "en" else "en"

    assert {"16:68", "16:69", "47:15"} & set(find_keys(query, interface_language, limit=3))


def test_frame_of_a_question_is_ignored(find_keys):
    assert find_keys("What does the Quran say about spiders?")[0] == "29:41"


def test_honorific_is_ignored(find_keys):
    assert find_keys("ناقة صالح عليه السلام", "ar") == find_keys("ناقة صالح", "ar")


def test_typing_error_is_corrected(find_keys):
    assert find_keys("pomegarnates")[0] in {"6:99", "6:141", "55:68"}


def test_similar_spelling_with_another_meaning_does_not_match(search_service):
    results = search_service.search("health", Language.EN, limit=20)

    assert all("wealth" not in result.matched_words for result in results)


@pytest.mark.parametrize("query", ["qwrtp zxcvb", "chocolate cake recipe", "?!", "日本語", " "])
def test_query_outside_the_quran_finds_nothing(find_keys, query):
    assert find_keys(query) == []


def test_pool_only_search_stays_in_the_pool(find_keys, corpus):
    keys = find_keys("fighting", is_pool_only=True)

    assert set(keys) <= corpus.library.daily_verses.keys()


def test_related_verses_come_from_other_passages(search_service):
    keys = search_service.find_related_verse_keys("2:173", limit=3)

    assert "16:115" in keys
    assert "2:174" not in keys


@settings(max_examples=60)
@given(query=st.text(max_size=60), language=st.sampled_from(Language))
def test_any_text_gives_distinct_verse_keys(search_service, query, language):
    keys = [result.verse_key for result in search_service.search(query, language, limit=10)]

    assert all(map(is_verse_key, keys))
    assert len(keys) == len(set(keys))


def test_single_word_prefers_verses_with_its_typed_form(find_keys, corpus):
    keys = find_keys("believing", limit=3)

    assert all("believing" in corpus.quran.get_translation(key, Language.EN) for key in keys)
