from collections.abc import AsyncGenerator

from manhal.corpus.corpus import Corpus
from manhal.generation.chat_text import ChatContext
from manhal.generation.commentary_text import CommentaryContext, CommentaryText
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.extractive.chat import ChatComposer
from manhal.generation.extractive.commentary import CommentaryComposer
from manhal.generation.extractive.daily import compose_daily_text


class ExtractiveGenerator:
    """Composes text from the content library and scholars' tafsir. It needs no model."""

    version = "extractive-1"

    def __init__(self, corpus: Corpus) -> None:
        self._corpus = corpus

    async def generate_daily(self, context: DailyContext) -> DailyText:
        return compose_daily_text(self._corpus, context)

    async def generate_commentary(self, context: CommentaryContext) -> CommentaryText:
        return CommentaryComposer(self._corpus, context).compose_text()

    async def stream_chat(self, context: ChatContext) -> AsyncGenerator[str, None]:
        for index, paragraph in enumerate(ChatComposer(self._corpus, context).list_paragraphs()):
            yield f"\n\n{paragraph}" if index else paragraph
