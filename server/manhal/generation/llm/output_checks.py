"""Checks on a model's text that a JSON schema cannot express."""

import unicodedata
from collections.abc import Container

from manhal.corpus.identifiers import Language
from manhal.generation.citations import find_cited_keys
from manhal.generation.errors import GenerationError
from manhal.generation.llm.quran_detector import QuranTextDetector
from manhal.schemas import UNSTORABLE_CHARACTER

NON_LATIN_SCRIPTS = {Language.AR: "ARABIC", Language.UR: "ARABIC", Language.BN: "BENGALI"}
MIN_SCRIPT_SHARE = 0.8


def is_in_language_script(text: str, language: Language) -> bool:
    script = NON_LATIN_SCRIPTS.get(language, "LATIN")
    names = [unicodedata.name(character, "") for character in text if character.isalpha()]
    matching_count = sum(name.startswith(script) for name in names)
    return matching_count > 0 and matching_count >= MIN_SCRIPT_SHARE * len(names)


def check_generated_text(
    text: str, language: Language, given_verse_keys: Container[str], detector: QuranTextDetector
) -> None:
    """Raise `GenerationError` unless `text` is fit to store and show."""
    if UNSTORABLE_CHARACTER.search(text):
        raise GenerationError("The model's text contains NUL or a lone surrogate.")
    if detector.contains_quran_like_text(text, language):
        raise GenerationError("The model's text quotes or imitates the Quran.")
    if not is_in_language_script(text, language):
        raise GenerationError(f"The model's text is not in the script of language {language}.")
    if any(key not in given_verse_keys for key in find_cited_keys(text)):
        raise GenerationError("The model's text cites a verse that it was not given.")
