import asyncio
from contextlib import aclosing

import pytest
from pydantic import BaseModel

from manhal.generation.errors import GenerationError
from manhal.generation.llm.client import LlmClient
from manhal.generation.settings import LlmSettings
from tests.generation.model_server import (
    DONE_EVENT,
    build_completion_reply,
    build_error_reply,
    build_json_reply,
    build_stream_reply,
    build_text_stream_reply,
    encode_chunk,
    encode_event,
    run_model_server,
)
from tests.loopback import Reply

MESSAGES = [{"role": "user", "content": "Hello"}]
FIRST_CHUNK = encode_chunk(content="Be")
ERROR_EVENT = encode_event({"error": {"code": 500, "message": "…", "type": "server_error"}})
LOADING = build_error_reply(503, "unavailable_error")
OVER_CONTEXT = build_error_reply(400, "exceed_context_size_error")

COMPLETION_FAILURES = {
    "loading": (LOADING, "answered 503"),
    "over context": (OVER_CONTEXT, "answered 400"),
    "truncated": (build_completion_reply('{"text":"Be', "length"), "truncated"),
    "no finish reason": (build_completion_reply('{"text":"Be"}', None), "finish_reason"),
    "null content": (build_completion_reply(None), "schema"),
    "prose": (build_completion_reply("Here it is."), "schema"),
    "missing field": (build_completion_reply("{}"), "schema"),
    "no choices": (build_json_reply({"choices": []}), "schema"),
    "proxy page": (Reply([b"<html>"], content_type="text/html"), "schema"),
    "dropped connection": (Reply([b'{"cho'], ending="abort"), "connection"),
}
STREAM_FAILURES = {
    "loading": (LOADING, "answered 503"),
    "over context": (OVER_CONTEXT, "answered 400"),
    "llama-server error": (build_stream_reply(FIRST_CHUNK, ERROR_EVENT), "reported an error"),
    "vLLM error": (build_stream_reply(FIRST_CHUNK, ERROR_EVENT, DONE_EVENT), "reported an error"),
    "Ollama error": (build_stream_reply(FIRST_CHUNK, encode_chunk()), "finish_reason"),
    "truncated": (build_stream_reply(FIRST_CHUNK, encode_chunk("length"), DONE_EVENT), "truncated"),
    "invalid JSON": (build_stream_reply(b"data: {\n\n"), "schema"),
    "invalid UTF-8": (build_stream_reply(b'data: {"error":"\xff"}\n\n'), "schema"),
    "dropped connection": (build_stream_reply(FIRST_CHUNK, ending="abort"), "connection"),
}


class Answer(BaseModel):
    text: str


async def complete_answer(settings):
    return await LlmClient(settings).complete_json(MESSAGES, Answer, max_tokens=20)


async def collect_stream(settings):
    return [text async for text in LlmClient(settings).stream_text(MESSAGES, max_tokens=20)]


async def test_completion_is_parsed_into_the_output_type(model_server):
    model_server.reply = build_completion_reply('{"text" : "Be patient" } ')

    assert await complete_answer(model_server.build_settings()) == Answer(text="Be patient")


async def test_completion_request_carries_the_schema_and_max_tokens(model_server):
    model_server.reply = build_completion_reply('{"text":""}')

    await complete_answer(model_server.build_settings())

    [request] = model_server.requests
    assert request["response_format"]["json_schema"]["schema"] == Answer.model_json_schema()
    assert request["max_tokens"] == 20


@pytest.mark.parametrize("case", COMPLETION_FAILURES)
async def test_failed_completion_raises_without_a_retry(model_server, case):
    model_server.reply, expected_message = COMPLETION_FAILURES[case]

    with pytest.raises(GenerationError, match=expected_message):
        await complete_answer(model_server.build_settings())

    assert len(model_server.requests) == 1


async def test_stalled_completion_times_out(model_server):
    model_server.reply = Reply([], ending="stall")

    with pytest.raises(GenerationError, match="timed out"):
        await complete_answer(model_server.build_settings(timeout_seconds=0.3))


async def test_stopped_server_raises():
    async with run_model_server() as stopped_server:
        settings = stopped_server.build_settings()

    with pytest.raises(GenerationError, match="connection"):
        await complete_answer(settings)


async def test_stream_yields_only_answer_text(model_server):
    model_server.reply = build_stream_reply(
        encode_chunk(role="assistant", content=None),
        encode_chunk(reasoning_content="thinking"),
        encode_chunk(reasoning="thinking", content=""),
        FIRST_CHUNK,
        encode_chunk("stop", content=" patient"),
        encode_event({"choices": [], "usage": {"total_tokens": 2}}),
        DONE_EVENT,
    )

    assert await collect_stream(model_server.build_settings()) == ["Be", " patient"]


async def test_stream_survives_a_split_character(model_server):
    body = b"".join(build_text_stream_reply("صبر").parts)
    model_server.reply = build_stream_reply(*(bytes([byte]) for byte in body))

    assert await collect_stream(model_server.build_settings()) == ["صبر"]


@pytest.mark.parametrize("case", STREAM_FAILURES)
async def test_failed_stream_raises(model_server, case):
    model_server.reply, expected_message = STREAM_FAILURES[case]

    with pytest.raises(GenerationError, match=expected_message):
        await collect_stream(model_server.build_settings())


async def test_stalled_stream_times_out(model_server):
    model_server.reply = build_stream_reply(FIRST_CHUNK, ending="stall")

    with pytest.raises(GenerationError, match="timed out"):
        await collect_stream(model_server.build_settings(idle_timeout_seconds=0.3))


async def test_closing_a_stream_disconnects_from_the_server(model_server):
    model_server.reply = build_stream_reply(FIRST_CHUNK, ending="stall")
    client = LlmClient(model_server.build_settings())

    async with aclosing(client.stream_text(MESSAGES, max_tokens=20)) as stream:
        await anext(stream)

    assert await asyncio.wait_for(model_server.client_disconnected.wait(), timeout=10)


def test_model_without_a_server_is_rejected():
    with pytest.raises(ValueError, match="must be set together"):
        LlmSettings(model="qwen")
