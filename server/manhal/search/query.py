"""Reads a query: its language, and the stems that name its subject."""

from dataclasses import dataclass
from itertools import zip_longest

from manhal.corpus.identifiers import Language
from manhal.search.index.model import SearchModel
from manhal.search.vocabulary import Vocabulary

# Bounds the work for a chat message, which is longer than a search query.
MAX_STEM_COUNT = 16
# Another language must know this much more of the query than the interface's language does.
INTERFACE_LANGUAGE_MARGIN = 0.2
FREQUENCY_TIE_BREAK = 0.1
# Folding replaces these with Arabic letters.
URDU_LETTERS = frozenset("ہےیکھں")


@dataclass(frozen=True)
class Query:
    vocabulary: Vocabulary
    words: list[str]
    # Stems and function words, without the words that only frame the request.
    terms: list[str]
    stems: list[str]
    is_question: bool

    @property
    def language(self) -> Language:
        return self.vocabulary.analyzer.language

    @property
    def has_single_stem(self) -> bool:
        return len(set(self.stems)) == 1


def parse_query(text: str, vocabulary: Vocabulary) -> Query:
    analyzer = vocabulary.analyzer
    words = analyzer.remove_honorifics(analyzer.split_words(text))
    subject_words = [
        word
        for word, next_word in zip_longest(words, words[1:], fillvalue="")
        if word not in analyzer.framing_words or vocabulary.is_collocation(word, next_word)
    ]
    if not analyzer.stem_content_words(subject_words):
        subject_words = words
    stems = analyzer.stem_content_words(subject_words)[:MAX_STEM_COUNT]
    terms = list(map(analyzer.get_term, subject_words))
    is_question = (
        text.rstrip().endswith(("?", "؟"))
        or not analyzer.question_words.isdisjoint(words[:1])
        or len(subject_words) < len(words)
    )
    return Query(vocabulary, words, terms, stems, is_question)


def detect_language(
    text: str,
    interface_language: Language,
    vocabularies: dict[Language, Vocabulary],
    model: SearchModel,
) -> Language:
    """Return the language that knows the largest share of the words of `text`."""
    words = vocabularies[interface_language].analyzer.split_words(text)
    is_urdu_keyboard = interface_language != Language.AR and not URDU_LETTERS.isdisjoint(text)
    expected_language = Language.UR if is_urdu_keyboard else interface_language

    def score_word(word: str, vocabulary: Vocabulary) -> float:
        analyzer = vocabulary.analyzer
        if word in analyzer.function_words or word in analyzer.framing_words:
            return 1 + FREQUENCY_TIE_BREAK
        term_id = vocabulary.term_ids.get(analyzer.stem_word(word))
        if term_id is None:
            return 0
        frequency = float(model.term_frequencies[term_id])
        return 1 + FREQUENCY_TIE_BREAK * frequency / (frequency + 5)

    def score_language(language: Language) -> float:
        total = sum(score_word(word, vocabularies[language]) for word in words)
        return total + INTERFACE_LANGUAGE_MARGIN * len(words) * (language == expected_language)

    return max(Language, key=score_language)
