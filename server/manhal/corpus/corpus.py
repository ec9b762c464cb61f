from pathlib import Path

from manhal.corpus.identifiers import Language
from manhal.corpus.library import LanguageTexts, Library
from manhal.corpus.quran import Quran


class Corpus:
    """Read access to the Quran text and the content library."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.quran = Quran(directory / "build")
        self.library = Library(directory / "content")
        self.texts = {
            language: LanguageTexts(directory / "content" / language) for language in Language
        }
