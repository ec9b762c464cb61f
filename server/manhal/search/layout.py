"""Where each verse stands in the mushaf, as arrays in verse order."""

import numpy as np

from manhal.corpus.corpus import Corpus
from manhal.corpus.verse_keys import SURAH_VERSE_COUNTS, VERSE_KEYS, expand_verse_range
from manhal.search.arrays import FloatArray

NEIGHBOR_WEIGHTS = (1.0, 0.6, 0.36)


class VerseLayout:
    def __init__(self, corpus: Corpus) -> None:
        self.surah_indexes = np.repeat(np.arange(len(SURAH_VERSE_COUNTS)), SURAH_VERSE_COUNTS)
        passage_lengths = [len(expand_verse_range(ruku)) for ruku in corpus.quran.divisions.rukus]
        self.passage_indexes = np.repeat(np.arange(len(passage_lengths)), passage_lengths)
        self.is_in_pool = np.array([key in corpus.library.daily_verses for key in VERSE_KEYS])
        familiar_keys = corpus.library.familiar_verse_keys
        self.is_familiar = np.array([key in familiar_keys for key in VERSE_KEYS])
        log_lengths = np.log([len(verse.split()) for verse in corpus.quran.search_spelling])
        self.standardized_lengths = (log_lengths - log_lengths.mean()) / log_lengths.std()
        surahs = self.surah_indexes
        self._neighbor_weights = {
            distance: (weight * (surahs[distance:] == surahs[:-distance])).astype(np.float32)
            for distance, weight in enumerate(NEIGHBOR_WEIGHTS, start=1)
        }

    def sum_neighbors(self, values: FloatArray) -> FloatArray:
        """Return, for each verse, the distance-weighted values of its neighbours in the surah."""
        total = np.zeros_like(values)
        for distance, weights in self._neighbor_weights.items():
            total[distance:] += values[:-distance] * weights
            total[:-distance] += values[distance:] * weights
        return total
