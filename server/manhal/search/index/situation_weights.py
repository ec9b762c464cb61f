"""Weighs the words of each language by the life situations that they point to."""

import numpy as np
from scipy.sparse import csr_array, diags_array

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.schemas import SituationText
from manhal.search.analyzer import Analyzer
from manhal.search.arrays import IntArray
from manhal.search.index.weighting import saturate
from manhal.search.situation_features import extract_features, hash_features

KEYWORD_FREQUENCY = 5.0
# Shared among the words of a phrase, since a long one has more that are incidental.
PHRASE_FREQUENCY = 6.0
SENTENCE_FREQUENCY = 0.25
# A word of one phrase is often incidental, so it gets under half of a keyword's evidence.
HALF_FREQUENCY = 3.0
MAX_EVIDENCE = 1.2
IDF_EXPONENT = 2


def list_texts(situation: SituationText) -> list[tuple[str, float]]:
    """Return each text with the frequency that its features count as."""
    return [
        *((text, KEYWORD_FREQUENCY) for text in [situation.name, *situation.keywords]),
        *((text, PHRASE_FREQUENCY / len(text.split())) for text in situation.phrases),
        *((text, SENTENCE_FREQUENCY) for text in situation.sentences),
    ]


def train_situation_weights(
    corpus: Corpus, analyzers: dict[Language, Analyzer]
) -> tuple[IntArray, csr_array]:
    """Return the sorted feature keys, and a features-by-situations matrix."""
    keys: list[IntArray] = []
    columns: list[int] = []
    frequencies: list[float] = []
    for language, analyzer in analyzers.items():
        for column, situation_id in enumerate(corpus.library.situations):
            situation = corpus.texts[language].situations[situation_id]
            for text, frequency in list_texts(situation):
                features = extract_features(analyzer.split_words(text), analyzer)
                keys.append(hash_features(features, language))
                columns += [column] * len(features)
                frequencies += [frequency] * len(features)
    sorted_keys, rows = np.unique(np.concatenate(keys), return_inverse=True)
    weights = MAX_EVIDENCE * saturate(csr_array((frequencies, (rows, columns))), HALF_FREQUENCY)
    # Squared, so that incidental uses elsewhere do not weaken a situation's keyword.
    squares = weights.power(2)
    situation_counts = squares.sum(axis=1) / squares.max(axis=1).toarray()
    idf = 1 - np.log(situation_counts) / np.log(len(corpus.library.situations))
    return sorted_keys, (diags_array(idf**IDF_EXPONENT) @ weights).tocsr()
