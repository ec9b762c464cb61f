from typing import Protocol

from manhal.generation.daily_text import DailyContext, DailyText


class GuidanceGenerator(Protocol):
    """Writes the text around verses, never a verse. Each method raises `GenerationError`."""

    @property
    def version(self) -> str:
        """Changes whenever cached output must be generated again."""

    async def generate_daily(self, context: DailyContext) -> DailyText: ...
