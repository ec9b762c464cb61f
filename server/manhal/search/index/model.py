"""The trained retrieval model, and its memory-mapped files."""

from dataclasses import dataclass, fields
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from manhal.search.arrays import FloatArray, IntArray

SPARSE_PARTS = ("data", "indices", "indptr", "shape")


@dataclass(frozen=True, kw_only=True)
class SearchModel:
    """A term is a stem of one language. Term ids run through the languages in enum order."""

    # The terms' UTF-8 text, one a line, and the first term id of each language.
    term_text: NDArray[np.uint8]
    language_offsets: IntArray
    # How strongly each verse expresses each term, from 0 to 1.
    term_verses: csr_array
    term_frequencies: FloatArray
    # The transpose without the curated fields, and its terms' squared norms.
    verse_terms: csr_array
    term_squared_norms: FloatArray
    term_passages: csr_array
    # Occurrence in the library texts that exist in every language.
    term_parallel_texts: csr_array
    parallel_text_english_terms: csr_array
    english_parallel_squared_norms: FloatArray
    # Unit vectors in one latent space for all languages.
    verse_vectors: FloatArray
    # How often each pair of adjacent terms occurs in each verse.
    # Row `i` belongs to the sorted `pair_keys[i]`.
    pair_keys: IntArray
    pair_verses: csr_array
    # One minus the cost of each Arabic term under each of the sorted `arabic_keys`.
    arabic_keys: NDArray[np.str_]
    arabic_key_terms: csr_array
    # The folded texts of `PhraseFinder` in UTF-8, and where each verse of each text starts.
    phrase_text: NDArray[np.uint8]
    phrase_offsets: IntArray
    # The fields of `DisplayedWords`, with the words in UTF-8 and where each starts.
    word_text: NDArray[np.uint8]
    word_offsets: IntArray
    word_term_ids: IntArray
    word_positions: csr_array
    # The evidence that each of the sorted `situation_feature_keys` gives for each life situation.
    situation_feature_keys: IntArray
    situation_weights: csr_array


SPARSE_FIELD_NAMES = {field.name for field in fields(SearchModel) if field.type is csr_array}


def encode_term_pairs(first_ids: IntArray, second_ids: IntArray) -> IntArray:
    return (first_ids.astype(np.int64) << 32) | second_ids


def save_model(model: SearchModel, directory: Path) -> None:
    for field in fields(model):
        value = getattr(model, field.name)
        if field.name in SPARSE_FIELD_NAMES:
            for part in SPARSE_PARTS:
                np.save(directory / f"{field.name}.{part}.npy", getattr(value, part))
        else:
            np.save(directory / f"{field.name}.npy", value)


def load_model(directory: Path) -> SearchModel:
    def map_array(name: str) -> NDArray[Any]:
        # `asarray` keeps the mapping and drops the slow `memmap` subclass.
        return np.asarray(np.load(directory / f"{name}.npy", mmap_mode="r"))

    values: dict[str, Any] = {}
    for field in fields(SearchModel):
        if field.name in SPARSE_FIELD_NAMES:
            *arrays, shape = (map_array(f"{field.name}.{part}") for part in SPARSE_PARTS)
            values[field.name] = csr_array(tuple(arrays), shape=tuple(shape))
        else:
            values[field.name] = map_array(field.name)
    return SearchModel(**values)
