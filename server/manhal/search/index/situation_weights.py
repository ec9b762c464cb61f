"""Weighs the words of each language by the life situations that they point to."""

import numpy as np
from scipy.sparse import csr_array, diags_array

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.search.analyzer import Analyzer
from manhal.search.arrays import IntArray
from manhal.search.index.weighting import saturate
from manhal.search.situation_features import extract_features, hash_features

KEYWORD_FREQUENCY = 5.0
PHRASE_FREQUENCY = 1.0
SENTENCE_FREQUENCY = 0.25
IDF_EXPONENT = 2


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
            for texts, frequency in (
                ([situation.name, *situation.keywords], KEYWORD_FREQUENCY),
                (situation.phrases, PHRASE_FREQUENCY),
                (situation.sentences, SENTENCE_FREQUENCY),
            ):
                for text in texts:
                    features = extract_features(analyzer.split_words(text), analyzer)
                    keys.append(hash_features(features, language))
                    columns += [column] * len(features)
                    frequencies += [frequency] * len(features)
    sorted_keys, rows = np.unique(np.concatenate(keys), return_inverse=True)
    weights = saturate(csr_array((frequencies, (rows, columns))))
    situation_counts = weights.sum(axis=1) / weights.max(axis=1).toarray()
    idf = 1 - np.log(situation_counts) / np.log(len(corpus.library.situations))
    return sorted_keys, (diags_array(idf**IDF_EXPONENT) @ weights).tocsr()
