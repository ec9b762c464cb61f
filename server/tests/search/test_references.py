import pytest

from manhal.corpus.identifiers import Language


@pytest.mark.parametrize(
    "text",
    [
        "2:255",
        "2.255",
        "2 255",
        "٢:٢٥٥",
        "২:২৫৫",
        "sourate 2 verset 255",
        "baqara 255",
        "Al-Baqarah 2:255",
        "سورة البقرة ٢٥٥",
        "ayatul kursi",
        "آیت الکرسی",
    ],
)
def test_reference_finds_only_its_verse(find_keys, text):
    assert find_keys(text) == ["2:255"]


def test_range_ends_at_the_last_verse_of_its_surah(find_keys):
    assert find_keys("112:3-9") == ["112:3", "112:4"]


def test_surah_finds_its_first_verses(find_keys):
    assert find_keys("surah yaseen", limit=2) == ["36:1", "36:2"]


@pytest.mark.parametrize("text", ["2:287", "2:0", "115:1"])
def test_verse_that_does_not_exist_finds_nothing(find_keys, text):
    assert find_keys(text) == []


@pytest.mark.parametrize("text", ["Maryam", "7 heavens", "surah", "1 2 3 4"])
def test_other_text_is_no_reference(search_service, text):
    assert search_service.resolve_reference(text) is None


@pytest.mark.parametrize("language", Language)
def test_every_surah_name_resolves(search_service, corpus, language):
    names = [surah.name for surah in corpus.texts[language].surahs]

    references = [search_service.resolve_reference(f"{name} 3") for name in names]

    assert references == [[f"{number}:3"] for number in range(1, 115)]
