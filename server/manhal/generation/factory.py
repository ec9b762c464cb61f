from manhal.corpus.corpus import Corpus
from manhal.generation.extractive.generator import ExtractiveGenerator
from manhal.generation.generator import GuidanceGenerator
from manhal.generation.settings import LlmSettings


def build_generator(settings: LlmSettings, corpus: Corpus) -> GuidanceGenerator:
    if settings.base_url is None:
        return ExtractiveGenerator(corpus)
    # The `openai` package is the slowest import, so only a server that uses it loads it.
    from manhal.generation.llm.client import LlmClient
    from manhal.generation.llm.generator import LlmGenerator
    from manhal.generation.llm.quran_detector import QuranTextDetector

    return LlmGenerator(LlmClient(settings), QuranTextDetector(corpus.quran), corpus)
