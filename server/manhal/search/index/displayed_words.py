"""Indexes the words of the texts that a result shows, so that a request need not fold them."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from scipy.sparse import csr_array

from manhal.corpus.identifiers import Language
from manhal.corpus.quran import Quran
from manhal.search.analyzer import Analyzer

# The displayed editions come first, in enum order, and then the Arabic in common spelling.
EDITION_TEXT_INDEXES = {language: index for index, language in enumerate(Language)}
ARABIC_TEXT_INDEX = len(Language)


@dataclass(frozen=True)
class DisplayedWords:
    # The folded word and the term id of each word id.
    words: list[str]
    term_ids: list[int]
    # A row per verse of each text: its word ids in reading order, and where each first occurs.
    positions: csr_array


def index_displayed_words(
    quran: Quran, analyzers: dict[Language, Analyzer], term_ids: dict[Language, dict[str, int]]
) -> DisplayedWords:
    texts = [
        (language, quran.get_edition_verses(quran.displayed_editions[language].id))
        for language in Language
    ]
    texts.append((Language.AR, quran.search_spelling))
    word_ids: dict[tuple[Language, str], int] = {}
    columns: list[int] = []
    positions: list[int] = []
    row_offsets = [0]
    for language, verses in texts:
        split_words = cache(analyzers[language].split_words)
        for verse in verses:
            first_positions: dict[str, int] = {}
            for position, chunk in enumerate(verse.split()):
                for word in split_words(chunk):
                    first_positions.setdefault(word, position)
            columns += [
                word_ids.setdefault((language, word), len(word_ids)) for word in first_positions
            ]
            positions += first_positions.values()
            row_offsets.append(len(columns))
    return DisplayedWords(
        words=[word for _, word in word_ids],
        term_ids=[
            term_ids[language][analyzers[language].get_term(word)] for language, word in word_ids
        ],
        positions=csr_array(
            (
                np.array(positions, np.int16),
                np.array(columns, np.int32),
                np.array(row_offsets, np.int32),
            )
        ),
    )
