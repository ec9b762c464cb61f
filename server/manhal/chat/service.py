import asyncio
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog

from manhal.chat.schemas import (
    ChatCategory,
    ChatEvent,
    ChatRequest,
    CitedEvent,
    DoneEvent,
    ErrorEvent,
    TokenEvent,
)
from manhal.dependencies import Dependencies
from manhal.errors import ErrorCode
from manhal.generation.chat_text import AnswerKind, ChatContext, ChatTurn, Retrieval
from manhal.generation.citations import find_cited_keys
from manhal.generation.errors import GenerationError
from manhal.generation.fixed_replies import compose_fixed_reply
from manhal.generation.grounding import ReaderProfile
from manhal.quota.reservation import Reservation, reserve_ai_call

CATEGORIES = {AnswerKind.CRISIS: ChatCategory.CRISIS, AnswerKind.RULING: ChatCategory.RULING}
MAX_INLINE_MESSAGE_LENGTH = 300

logger = structlog.get_logger()


def build_context(request: ChatRequest, retrieval: Retrieval) -> ChatContext:
    return ChatContext(
        message=request.message,
        history=[ChatTurn(message.role, message.text) for message in request.history],
        profile=ReaderProfile(
            language=request.language,
            knowledge_level=request.knowledge_level,
            topics=tuple(request.topics),
            intention=request.intention,
        ),
        retrieval=retrieval,
    )


async def stream_text(
    dependencies: Dependencies, context: ChatContext
) -> AsyncGenerator[str, None]:
    reply = compose_fixed_reply(dependencies.corpus, context.retrieval, context.profile.language)
    if reply:
        yield reply
        return
    async with aclosing(dependencies.generator.stream_chat(context)) as fragments:
        async for fragment in fragments:
            yield fragment


async def stream_events(
    dependencies: Dependencies, context: ChatContext, reservation: Reservation | None
) -> AsyncGenerator[ChatEvent, None]:
    answer = ""
    has_failed = False
    try:
        async with aclosing(stream_text(dependencies, context)) as fragments:
            async for fragment in fragments:
                answer += fragment
                yield TokenEvent(text=fragment)
    except GenerationError as error:
        has_failed = True
        logger.warning("chat_generation_failed", reason=error.message)
    except Exception as error:
        # The 200 is already sent, so only an event can report the failure.
        has_failed = True
        logger.error("chat_generation_crashed", exc_info=error)
    finally:
        # This also runs on a disconnect: an answer that is stopped after its first token counts.
        if reservation:
            await (reservation.confirm() if answer and not has_failed else reservation.release())
    if has_failed:
        yield ErrorEvent(code=ErrorCode.GENERATION_FAILED)
        return
    retrieved_keys = context.retrieval.verse_keys
    yield CitedEvent(verse_keys=[key for key in find_cited_keys(answer) if key in retrieved_keys])
    yield DoneEvent(category=CATEGORIES.get(context.retrieval.kind, ChatCategory.GUIDANCE))


async def retrieve_verses(dependencies: Dependencies, request: ChatRequest) -> Retrieval:
    """A thread contends for the interpreter lock, so only a long search is worth one."""
    if request.history or len(request.message) > MAX_INLINE_MESSAGE_LENGTH:
        return await asyncio.to_thread(dependencies.chat_retriever.retrieve_verses, request)
    return dependencies.chat_retriever.retrieve_verses(request)


@asynccontextmanager
async def open_answer(
    dependencies: Dependencies, user_id: UUID, zone: ZoneInfo, request: ChatRequest
) -> AsyncIterator[AsyncIterator[ChatEvent]]:
    """Search and reserve first, so that a 429 precedes the stream. A crisis reply is free."""
    retrieval = await retrieve_verses(dependencies, request)
    context = build_context(request, retrieval)
    if retrieval.kind == AnswerKind.CRISIS:
        yield stream_events(dependencies, context, reservation=None)
        return
    async with (
        await reserve_ai_call(dependencies.database, user_id, zone) as reservation,
        aclosing(stream_events(dependencies, context, reservation)) as events,
    ):
        yield events
