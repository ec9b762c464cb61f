import asyncio

import httpx
import pytest

from dev.api_process import run_api_process
from tests.faults.calls import AI_CALL_BODIES, get_ai_call_count, is_ai_call_answered, post_ai_call
from tests.faults.waiting import wait_until
from tests.generation.model_server import build_stream_reply, encode_chunk


@pytest.fixture
async def interrupted_results(environment, model_server, guest):
    """Kill a real API process while each kind of AI call waits for the model."""
    model_server.reply = build_stream_reply(encode_chunk(content="Hold on. And"), ending="stall")
    environment |= {"LLM_BASE_URL": f"{model_server.url}/v1", "LLM_MODEL": "stand-in"}
    with run_api_process(environment) as api:
        async with httpx.AsyncClient(
            base_url=api.url, headers=guest.headers, timeout=None, trust_env=False
        ) as client:
            requests = [post_ai_call(client, path) for path in AI_CALL_BODIES]
            results = asyncio.gather(*requests, return_exceptions=True)
            await wait_until(lambda: len(model_server.bodies) == len(requests))
            api.process.kill()
            return await results


async def test_calls_of_a_killed_process_are_free_and_succeed_on_another(
    interrupted_results, client, expire_leases
):
    assert all(isinstance(result, httpx.TransportError) for result in interrupted_results)
    assert await get_ai_call_count(client) == 0

    expire_leases()

    assert all([await is_ai_call_answered(client, path) for path in AI_CALL_BODIES])
    assert await get_ai_call_count(client) == len(AI_CALL_BODIES)
