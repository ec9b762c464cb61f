from collections.abc import Iterable
from pathlib import Path

from manhal.corpus.identifiers import Language
from manhal.corpus.json_files import read_json_file
from manhal.schemas import ApiModel
from manhal.search.folding import Folding
from manhal.search.stemming import create_stemmer

# Function words are indexed only as halves of word pairs.
FUNCTION_TERM_PREFIX = "_"

# Where a word that its own language's texts lack may be a loanword or a cognate.
RELATED_LANGUAGES = {
    Language.TR: [Language.EN],
    Language.FR: [Language.EN],
    Language.UR: [Language.AR],
    Language.ID: [Language.MS, Language.EN],
    Language.MS: [Language.ID, Language.EN],
    Language.HA: [Language.EN],
}


class QueryWords(ApiModel):
    """One language's entry of `query-words.json`. Each string is a space-separated word list."""

    function: str
    # Words that frame a request ("what does the Quran say about") without naming its subject.
    framing: str
    first_person: str
    question: str
    feeling: str
    # Words that say how long something has lasted, and not what it is.
    duration: str
    adjacent_day: str
    first_person_suffixes: str
    honorifics: list[str]


class Analyzer:
    """Turns the folded words of one language into index terms."""

    def __init__(self, language: Language, folding: Folding, query_words: QueryWords) -> None:
        self.language = language
        self.split_words = folding.split_words
        self.stem_word = create_stemmer(language, folding)
        self.function_words = frozenset(folding.split_words(query_words.function))
        self.framing_words = frozenset(folding.split_words(query_words.framing))
        self.first_person_words = frozenset(folding.split_words(query_words.first_person))
        self.question_words = frozenset(folding.split_words(query_words.question))
        self.feeling_words = frozenset(folding.split_words(query_words.feeling))
        self.duration_words = frozenset(folding.split_words(query_words.duration))
        self.adjacent_day_words = frozenset(folding.split_words(query_words.adjacent_day))
        self.first_person_suffixes = tuple(folding.split_words(query_words.first_person_suffixes))
        self._honorifics = [" ".join(folding.split_words(text)) for text in query_words.honorifics]

    def remove_honorifics(self, words: list[str]) -> list[str]:
        text = f" {' '.join(words)} "
        for honorific in self._honorifics:
            text = text.replace(f" {honorific} ", " ")
        return text.split()

    def get_term(self, word: str) -> str:
        return FUNCTION_TERM_PREFIX + word if word in self.function_words else self.stem_word(word)

    def stem_content_words(self, words: Iterable[str]) -> list[str]:
        return [self.stem_word(word) for word in words if word not in self.function_words]

    def stem_text(self, text: str) -> tuple[str, ...]:
        return tuple(self.stem_content_words(self.split_words(text)))


def load_analyzers(content_directory: Path) -> dict[Language, Analyzer]:
    folding = Folding(content_directory)
    words = read_json_file(content_directory / "query-words.json", dict[Language, QueryWords])
    return {language: Analyzer(language, folding, words[language]) for language in Language}
