from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from manhal.corpus.verse_keys import VERSE_KEYS

FloatArray = NDArray[np.floating[Any]]
IntArray = NDArray[np.integer[Any]]

# Added to squared norms, so that one shared text does not make two rare terms equivalent.
COSINE_SHRINKAGE = 0.7


def find_top_indexes(values: FloatArray, count: int) -> IntArray:
    """Return the indexes of the `count` largest positive values, largest first."""
    indexes = np.flatnonzero(values > 0)
    if len(indexes) > count:
        indexes = np.sort(indexes[np.argpartition(-values[indexes], count)[:count]])
    return indexes[np.argsort(-values[indexes], kind="stable")]


def get_row(matrix: csr_array, row: int) -> tuple[IntArray, FloatArray]:
    """Return a row's column indexes and values, without SciPy's indexing overhead."""
    start, end = matrix.indptr[row], matrix.indptr[row + 1]
    return matrix.indices[start:end], matrix.data[start:end]


def sum_rows(matrix: csr_array, rows: IntArray, weights: FloatArray) -> FloatArray:
    """Return `weights @ matrix[rows]`, without SciPy's overhead for two temporary matrices."""
    total = np.zeros(matrix.shape[1], np.float32)
    starts = matrix.indptr[rows]
    lengths = matrix.indptr[rows + 1] - starts
    positions = np.arange(lengths.sum()) + np.repeat(starts + lengths - lengths.cumsum(), lengths)
    values = matrix.data.take(positions) * np.repeat(weights, lengths)
    np.add.at(total, matrix.indices.take(positions), values.astype(np.float32))
    return total


def take_row_maximum(matrix: csr_array, weights_by_row: dict[int, float]) -> FloatArray:
    """Return the element-wise maximum of the weighted rows."""
    maximum = np.zeros(matrix.shape[1], np.float32)
    for row, weight in weights_by_row.items():
        columns, values = get_row(matrix, row)
        maximum[columns] = np.maximum(maximum[columns], weight * values)
    return maximum


def compute_squared_row_norms(matrix: csr_array) -> FloatArray:
    squared_norms: FloatArray = matrix.power(2).sum(axis=1)
    return squared_norms


def compute_idf(frequencies: FloatArray) -> FloatArray:
    """`frequencies` are sums of saturated weights, where one plain occurrence is one half."""
    idf: FloatArray = np.maximum(np.log(len(VERSE_KEYS) / (2 * frequencies + 3)), 0.1)
    return idf


def compute_dot_products(vectors: FloatArray, vector: FloatArray) -> FloatArray:
    # `@` would start BLAS threads, which stall when the cores are busy.
    products: FloatArray = np.vecdot(vectors, vector.astype(np.float32))
    return products


def find_similar_columns(
    matrix: csr_array, squared_norms: FloatArray, rows: IntArray, weights: FloatArray, count: int
) -> tuple[IntArray, FloatArray]:
    """Return the `count` columns most like the vector of `weights` in `rows`, with the cosines."""
    products = sum_rows(matrix, rows, weights)
    columns = np.flatnonzero(products > 0)
    squared_norm = float(np.square(weights).sum())
    cosines = products[columns] / np.sqrt(
        (squared_norms[columns] + COSINE_SHRINKAGE) * (squared_norm + COSINE_SHRINKAGE)
    )
    best = find_top_indexes(cosines, count)
    return columns[best], cosines[best]
