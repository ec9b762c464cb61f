from collections.abc import AsyncGenerator
from typing import Protocol

from manhal.generation.chat_text import ChatContext
from manhal.generation.commentary_text import CommentaryContext, CommentaryText
from manhal.generation.daily_text import DailyContext, DailyText


class GuidanceGenerator(Protocol):
    """Writes the text around verses, never a verse. Each method raises `GenerationError`."""

    @property
    def version(self) -> str:
        """Changes whenever cached output must be generated again."""

    async def generate_daily(self, context: DailyContext) -> DailyText: ...

    async def generate_commentary(self, context: CommentaryContext) -> CommentaryText: ...

    def stream_chat(self, context: ChatContext) -> AsyncGenerator[str, None]:
        """Yield text that cites at least one retrieved verse. Closing it stops the generation."""
