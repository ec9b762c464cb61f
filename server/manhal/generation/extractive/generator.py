import hashlib
from collections.abc import AsyncGenerator
from functools import cached_property

from manhal.corpus.corpus import Corpus
from manhal.generation.chat_text import ChatContext
from manhal.generation.commentary_text import CommentaryContext, CommentaryText
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.extractive.chat import ChatComposer
from manhal.generation.extractive.commentary import CommentaryComposer
from manhal.generation.extractive.daily import compose_daily_text

COMPOSITION_VERSION = 1


class ExtractiveGenerator:
    """Composes text from the content library and scholars' tafsir. It needs no model."""

    def __init__(self, corpus: Corpus) -> None:
        self._corpus = corpus

    @cached_property
    def version(self) -> str:
        """Includes the content library's digest, so that editing it renews cached text."""
        digest = hashlib.sha256()
        for path in sorted(self._corpus.library.directory.rglob("*.json")):
            digest.update(path.read_bytes())
        return f"extractive-{COMPOSITION_VERSION}-{digest.hexdigest()[:12]}"

    async def generate_daily(self, context: DailyContext) -> DailyText:
        return compose_daily_text(self._corpus, context)

    async def generate_commentary(self, context: CommentaryContext) -> CommentaryText:
        return CommentaryComposer(self._corpus, context).compose_text()

    async def stream_chat(self, context: ChatContext) -> AsyncGenerator[str, None]:
        for index, paragraph in enumerate(ChatComposer(self._corpus, context).list_paragraphs()):
            yield f"\n\n{paragraph}" if index else paragraph
