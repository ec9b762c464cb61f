"""Cuts the part of a verse that shows why it matched."""

from collections.abc import Container
from functools import lru_cache

from manhal.search.vocabulary import Vocabulary

MAX_WORD_COUNT = 40
LEADING_WORD_COUNT = 8
CACHED_WORD_COUNT = 16_384
CACHED_TEXT_COUNT = 16_384
ELLIPSIS = "…"

# A folded word, and the id of its term if the index has one.
WordTerm = tuple[str, int | None]


@lru_cache(maxsize=CACHED_TEXT_COUNT)
def find_word_terms(text: str, vocabulary: Vocabulary) -> tuple[WordTerm, ...]:
    words = dict.fromkeys(vocabulary.analyzer.split_words(text))
    return tuple(find_word_term(word, vocabulary) for word in words)


@lru_cache(maxsize=CACHED_WORD_COUNT)
def find_word_term(word: str, vocabulary: Vocabulary) -> WordTerm:
    return word, vocabulary.term_ids.get(vocabulary.analyzer.get_term(word))


def find_matched_words(text: str, vocabulary: Vocabulary, term_ids: Container[int]) -> list[str]:
    """Return the distinct folded words of `text` whose terms are among `term_ids`."""
    return [word for word, term_id in find_word_terms(text, vocabulary) if term_id in term_ids]


def cut_snippet(text: str, vocabulary: Vocabulary, matched_words: list[str]) -> str:
    """Return `text`, or an excerpt from just before its first match, marked with ellipses."""
    words = text.split(" ")
    if len(words) <= MAX_WORD_COUNT:
        return text
    split_words = vocabulary.analyzer.split_words
    matches = (
        index
        for index, word in enumerate(words if matched_words else [])
        if any(part in matched_words for part in split_words(word))
    )
    start = min(max(next(matches, 0) - LEADING_WORD_COUNT, 0), len(words) - MAX_WORD_COUNT)
    end = start + MAX_WORD_COUNT
    return ELLIPSIS * (start > 0) + " ".join(words[start:end]) + ELLIPSIS * (end < len(words))
