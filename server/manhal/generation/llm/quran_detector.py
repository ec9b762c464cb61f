"""Recognizes text that a reader could take for the Quran, whether it is accurate or invented."""

import re
import unicodedata
from collections.abc import Iterator, Sequence

from manhal.corpus.identifiers import Language
from manhal.corpus.quran import Quran

ARABIC_SCRIPT_LANGUAGES = {Language.AR, Language.UR}
# Shorter sequences, such as "في الدنيا والآخرة", are also everyday language.
MATCHED_WORD_COUNT = 4
SHORT_VERSE_WORD_COUNT = 3

ARABIC_LETTER = re.compile("[\u0621-\u064a\u066e-\u06d3]")
# Alef wasla, pause and verse-end signs, ornate brackets and the basmala ligature.
MUSHAF_SIGN = re.compile("[\u0671\u06d6-\u06ed\ufd3e\ufd3f\ufdfd]")
VOWELED_WORD = r"(?:[\u0621-\u064a]+[\u064b-\u0652\u0670]+){2,}[\u0621-\u064a]*"
VOWELED_PHRASE = re.compile(rf"{VOWELED_WORD}(?:\s+{VOWELED_WORD}){{2}}")
QUOTED_TEXT = re.compile(
    r'"([^"]*)"|[“„]([^”“]*)[”“]|”([^”“]*)“|«([^»]*)»|\{([^}]*)\}'
    r"|(?<!\w)['‘](\w.*?)['’](?!\w)|^>(.*)",
    re.MULTILINE,
)
# "Allah says:" and its equivalents, which introduce a quotation without quotation marks.
ATTRIBUTION = re.compile(
    r"(?:allah|god|lord|qur.?an|verse|dieu|coran|ayet|ayat|الله|اللہ|আল্লাহ)[^.!?:\n]{0,40}"
    r"(?:\b(?:says|said|reads|states|dit|buyur\w*|berfirman|ce|cewa)|বলে\w*|فرم\w+ \w+)\s*:"
    r"|(?:قال|يقول|قوله|قول|firman)[^.!?:\n]{0,15}(?:الله|تعالى|سبحانه|allah)[^.!?:\n]{0,30}:",
    re.IGNORECASE,
)
HONORIFIC = re.compile("[ﷺﷻﷲ]|صلى الله عليه وسلم|عليه(?:ما?)? السلام|سبحانه وتعالى|عز وجل|جل جلاله")
# Uthmani, common and Urdu spellings differ in these letters. Alef and hamza are dropped.
LETTER_FOLDING = str.maketrans("ىیےکةۃہھ", "يييكهههه", "اٱءـ")


def split_folded_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(
        character for character in decomposed if unicodedata.category(character) not in ("Mn", "Cf")
    )
    return re.findall(r"[^\W\d_]+", letters.translate(LETTER_FOLDING))


def iterate_phrases(words: Sequence[str], word_count: int) -> Iterator[str]:
    for start in range(len(words) - word_count + 1):
        yield " ".join(words[start : start + word_count])


class QuranTextDetector:
    def __init__(self, quran: Quran) -> None:
        self._phrases: set[str] = set()
        for verse in [*quran.arabic, *quran.search_spelling]:
            words = split_folded_words(verse)
            word_count = max(SHORT_VERSE_WORD_COUNT, min(len(words), MATCHED_WORD_COUNT))
            self._phrases.update(iterate_phrases(words, word_count))

    def contains_quran_like_text(self, text: str, language: Language) -> bool:
        if MUSHAF_SIGN.search(text) or contains_quotation(text):
            return True
        # NFKC turns Arabic presentation forms into ordinary letters.
        text = unicodedata.normalize("NFKC", HONORIFIC.sub(" ", text))
        if language not in ARABIC_SCRIPT_LANGUAGES:
            return bool(ARABIC_LETTER.search(text))
        return bool(VOWELED_PHRASE.search(text)) or self._contains_quran_phrase(text)

    def _contains_quran_phrase(self, text: str) -> bool:
        words = split_folded_words(text)
        return any(
            phrase in self._phrases
            for word_count in (SHORT_VERSE_WORD_COUNT, MATCHED_WORD_COUNT)
            for phrase in iterate_phrases(words, word_count)
        )


def contains_quotation(text: str) -> bool:
    """A quoted term passes. Anything longer would be read as the words of the verse."""
    return bool(ATTRIBUTION.search(text)) or any(
        len(match.group().strip("«» ").split()) >= SHORT_VERSE_WORD_COUNT
        for match in QUOTED_TEXT.finditer(text)
    )
