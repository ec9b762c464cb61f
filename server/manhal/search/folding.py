"""Character folding. The app applies the same `folding.json` in the same order."""

import re
import unicodedata
from pathlib import Path

from manhal.corpus.json_files import read_json_file
from manhal.schemas import ApiModel


class FoldingRules(ApiModel):
    """Each string is the body of a regular expression's character class."""

    honorific_signs: str
    apostrophes: str
    # French words that an apostrophe ends. Any other apostrophe is inside its word.
    elisions: list[str]
    removed_characters: str
    replacements: dict[str, str]
    word_characters: str


class Folding:
    def __init__(self, content_directory: Path) -> None:
        rules = read_json_file(content_directory / "folding.json", FoldingRules)
        self._replacements = rules.replacements
        self._honorific = re.compile(f"[{rules.honorific_signs}]")
        self._removed = re.compile(f"[{rules.removed_characters}]")
        self._replaced = re.compile("|".join(rules.replacements))
        self._elision = re.compile(rf"\b({'|'.join(rules.elisions)})[{rules.apostrophes}]")
        self._apostrophe = re.compile(f"[{rules.apostrophes}]")
        self._word = re.compile(f"[{rules.word_characters}]+")

    def split_words(self, text: str) -> list[str]:
        """Return the words of `text` without case, accents, vowel marks or keyboard variants."""
        # NFKD would expand an honorific sign into several words.
        text = unicodedata.normalize("NFKD", self._honorific.sub(" ", text)).lower()
        text = self._removed.sub("", text)
        text = self._replaced.sub(lambda match: self._replacements[match[0]], text)
        text = self._apostrophe.sub("", self._elision.sub(r"\1 ", text))
        return self._word.findall(text)
