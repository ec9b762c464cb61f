from manhal.corpus.corpus import Corpus
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.extractive.daily import compose_daily_text


class ExtractiveGenerator:
    """Composes text from the content library and scholars' tafsir. It needs no model."""

    version = "extractive-1"

    def __init__(self, corpus: Corpus) -> None:
        self._corpus = corpus

    async def generate_daily(self, context: DailyContext) -> DailyText:
        return compose_daily_text(self._corpus, context)
