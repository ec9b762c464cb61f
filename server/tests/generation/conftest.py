import pytest

from manhal.generation.llm.quran_detector import QuranTextDetector


@pytest.fixture(scope="session")
def detector(corpus):
    return QuranTextDetector(corpus.quran)
