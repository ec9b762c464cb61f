import pytest

from manhal.corpus.identifiers import Language


def test_every_uthmani_verse_of_three_or_more_words_is_detected(corpus, detector):
    verses = [verse for verse in corpus.quran.arabic if len(verse.split()) >= 3]

    missed = [item for item in verses if not detector.contains_quran_like_text(item, Language.AR)]

    assert missed == []


def test_unvoweled_verse_inside_prose_is_detected(corpus, detector):
    text = f"تذكر دائما {corpus.quran.search_spelling[0]} في يومك"

    assert detector.contains_quran_like_text(text, Language.AR)


def test_verse_typed_with_urdu_letters_is_detected(corpus, detector):
    verse = corpus.quran.search_spelling[8].translate(str.maketrans("كيه", "کیہ"))

    assert detector.contains_quran_like_text(verse, Language.UR)


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("ar", "﴿كلام مؤلف﴾"),
        ("ar", "ذَهَبَ الوَلَدُ مُسْرِعًا"),
        ("ar", "قال الله تعالى: كلام مؤلف هنا"),
        ("ar", "وفي الآية «كلام مؤلف لا أصل له»"),
        ("ur", "اللہ تعالیٰ فرماتا ہے: یہ ایک بنایا ہوا جملہ ہے"),
        ("en", "Remember كلام مؤلف today."),
        ("en", "Remember ﻛﻼﻡ today."),
        ("en", 'The verse promises "an invented line of text".'),
        ("en", "The verse promises 'an invented line of text'."),
        ("en", "Allah says: an invented line of text."),
        ("en", "> An invented line of text"),
        ("fr", "Le verset : « une phrase tout inventée »."),
        ("tr", "Allah şöyle buyurur: uydurma bir cümle."),
        ("id", "Allah berfirman: sebuah kalimat rekaan."),
        ("ha", "Allah Ya ce: wata jimla ce kawai."),
        ("bn", "আল্লাহ বলেন: একটি বানানো বাক্য।"),
    ],
)
def test_invented_quotation_is_detected(detector, language, text):
    assert detector.contains_quran_like_text(text, Language(language))


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "The Prophet ﷺ was told that Allah's help is near. It's the believers' comfort."),
        ("en", 'The word "sabr" means steady patience. Allah says that He is near.'),
        ("en", "Musa عليه السلام asked for help."),
        ("fr", "L'épreuve n'est qu'un passage, et l'aide d'Allah est proche."),
        ("ha", "Addu'a tana kawo sauƙi ga al'umma da 'yan'uwa."),
        ("ar", "تذكّرك الآية بأن الله سبحانه وتعالى قريب منك في الدنيا والآخرة، فخذ وقتًا هادئًا."),
        ("ur", "یہ آیت یاد دلاتی ہے کہ اللہ تعالیٰ صبر کرنے والوں کے قریب ہے۔"),
    ],
)
def test_ordinary_prose_passes(detector, language, text):
    assert not detector.contains_quran_like_text(text, Language(language))
