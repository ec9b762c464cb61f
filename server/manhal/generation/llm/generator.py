from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.llm.client import LlmClient
from manhal.generation.llm.daily import generate_daily_text
from manhal.generation.llm.quran_detector import QuranTextDetector

PROMPT_VERSION = 1


class LlmGenerator:
    """Writes with a self-hosted language model. A failure never falls back to other text."""

    def __init__(self, client: LlmClient, detector: QuranTextDetector) -> None:
        self.version = f"llm-{PROMPT_VERSION}-{client.model}"
        self._client = client
        self._detector = detector

    async def generate_daily(self, context: DailyContext) -> DailyText:
        return await generate_daily_text(self._client, self._detector, context)
