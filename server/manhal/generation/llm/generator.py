from collections.abc import AsyncGenerator

from manhal.corpus.corpus import Corpus
from manhal.generation.chat_text import ChatContext
from manhal.generation.commentary_text import CommentaryContext, CommentaryText
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.llm.chat import stream_chat_text
from manhal.generation.llm.client import LlmClient
from manhal.generation.llm.commentary import generate_commentary_text
from manhal.generation.llm.daily import generate_daily_text
from manhal.generation.llm.quran_detector import QuranTextDetector

PROMPT_VERSION = 1


class LlmGenerator:
    """Writes with a self-hosted language model. A failure never falls back to other text."""

    def __init__(self, client: LlmClient, detector: QuranTextDetector, corpus: Corpus) -> None:
        self.version = f"llm-{PROMPT_VERSION}-{client.model}"
        self._client = client
        self._detector = detector
        self._corpus = corpus

    async def generate_daily(self, context: DailyContext) -> DailyText:
        return await generate_daily_text(self._client, self._detector, context)

    async def generate_commentary(self, context: CommentaryContext) -> CommentaryText:
        return await generate_commentary_text(self._client, self._detector, context)

    def stream_chat(self, context: ChatContext) -> AsyncGenerator[str, None]:
        return stream_chat_text(self._client, self._detector, self._corpus, context)
