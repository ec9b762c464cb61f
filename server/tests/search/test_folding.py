import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.settings import CORPUS_DIRECTORY
from manhal.search.folding import Folding

split_words = Folding(CORPUS_DIRECTORY / "content").split_words


@pytest.mark.parametrize(
    ("variant", "plain"),
    [
        ("إِيَّاكَ نَعْبُدُ", "اياك نعبد"),
        ("ءَامَنُوا۟ بِٱللَّهِ", "آمنوا بالله"),
        ("ذلک الکتاب لا ریب فیہ", "ذلك الكتاب لا ريب فيه"),
        ("اللـــه", "الله"),
        ("İNSANLARI", "insanları"),
        ("cœurs désespérés", "coeurs desesperes"),
        ("l’aile", "l aile"),
        ("Qur'an", "quran"),
        ("haƙuri", "hakuri"),
        ("হ\u09df", "হ\u09af\u09bc"),
        ("٢:২۵5", "2 255"),
        ("Prophet ﷺ", "prophet"),
    ],
)
def test_variant_folds_like_its_plain_form(variant, plain):
    assert split_words(variant) == split_words(plain)


def test_bengali_vowel_signs_are_kept():
    assert split_words("দিন দান") == ["দিন", "দান"]


@given(st.text())
def test_words_are_never_empty_or_spaced(text):
    assert all(word and word.split() == [word] for word in split_words(text))
