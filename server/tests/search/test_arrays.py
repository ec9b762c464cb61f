import numpy as np
import pytest
from scipy.sparse import csr_array

from manhal.search.arrays import sum_rows

MATRIX = csr_array(np.array([[1, 0, 2], [0, 0, 0], [3, 4, 0]], np.float32))


@pytest.mark.parametrize("row_indexes", [[], [1], [2, 0], [0, 1, 2, 0]])
def test_sum_of_rows_equals_the_matrix_product(row_indexes):
    rows = np.array(row_indexes, np.int32)
    weights = np.arange(len(rows)) + 0.5

    assert sum_rows(MATRIX, rows, weights).tolist() == (weights @ MATRIX[rows]).tolist()
