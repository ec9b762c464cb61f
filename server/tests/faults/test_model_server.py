import json
from dataclasses import replace

import pytest

from manhal.generation.factory import build_generator
from tests.faults.calls import get_ai_call_count, is_ai_call_answered, post_ai_call
from tests.generation.model_server import (
    build_completion_reply,
    build_stream_reply,
    build_text_stream_reply,
    encode_chunk,
)

SENTENCE = "Help is sought in holding steady and in prayer."
FAILURE_MARKERS = {
    "/daily": '"status":"failed"',
    "/commentary": '"code":"generation_failed"',
    "/chat": '"code":"generation_failed"',
}


def build_parts_reply(*part_names):
    return build_completion_reply(json.dumps(dict.fromkeys(part_names, SENTENCE)))


COMPLETE_REPLIES = {
    "/daily": build_parts_reply("reflection", "journal_prompt", "practice", "dua"),
    "/commentary": build_parts_reply("meaning", "context", "practical_advice"),
    "/chat": build_text_stream_reply(SENTENCE),
}

pytestmark = pytest.mark.parametrize("path", FAILURE_MARKERS)


@pytest.fixture
def dependencies(dependencies, model_server, corpus):
    return replace(dependencies, generator=build_generator(model_server.build_settings(), corpus))


@pytest.fixture
async def interrupted_response(client, model_server, path):
    model_server.reply = build_stream_reply(encode_chunk(content="Hold on. And"), ending="abort")
    return await post_ai_call(client, path)


async def test_interrupted_generation_is_reported_and_free(interrupted_response, client, path):
    assert FAILURE_MARKERS[path] in interrupted_response.text
    assert await get_ai_call_count(client) == 0


async def test_retry_succeeds_at_once(interrupted_response, client, model_server, path):
    model_server.reply = COMPLETE_REPLIES[path]

    assert await is_ai_call_answered(client, path)
    assert await get_ai_call_count(client) == 1
