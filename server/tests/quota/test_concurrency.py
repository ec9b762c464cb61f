"""The limit holds across server processes."""

import asyncio
import multiprocessing
import socket
from collections import Counter

import httpx
import pytest
import uvicorn

from dev.stores import DevStoreGateway
from manhal.app import create_app
from manhal.billing.service import redeem_receipt
from manhal.billing.subscription import Store
from manhal.dependencies import build_dependencies
from tests.quota.routes import router


def serve_app(settings, listener):
    app = create_app(settings, build_dependencies(settings))
    app.include_router(router)
    uvicorn.Server(uvicorn.Config(app, log_level="error")).run([listener])


@pytest.fixture(scope="module")
def origins(base_settings):
    listeners = [socket.create_server(("127.0.0.1", 0), backlog=512) for _ in range(2)]
    processes = [
        multiprocessing.get_context("spawn").Process(target=serve_app, args=(base_settings, each))
        for each in listeners
    ]
    for process in processes:
        process.start()
    yield [f"http://127.0.0.1:{listener.getsockname()[1]}" for listener in listeners]
    for process, listener in zip(processes, listeners, strict=True):
        process.kill()
        process.join()
        listener.close()


async def count_statuses(origins, headers, call_count):
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
    async with httpx.AsyncClient(headers=headers, limits=limits, timeout=60) as client:
        for origin in origins:
            await client.get(f"{origin}/health")
        responses = await asyncio.gather(
            *(client.post(f"{origins[index % 2]}/test/generate") for index in range(call_count))
        )
    return Counter(response.status_code for response in responses)


async def test_100_parallel_calls_of_a_free_user_admit_10(origins, client, guest):
    assert await count_statuses(origins, guest.headers, 100) == {200: 10, 429: 90}
    assert (await client.get("/usage")).json()["aiCalls"] == 10


async def test_300_parallel_calls_of_a_subscriber_admit_200(origins, client, guest, database):
    gateway = DevStoreGateway(Store.APPLE)
    await redeem_receipt(database, gateway, guest.user_id, "dev:manhal.plus.monthly:1")

    assert await count_statuses(origins, guest.headers, 300) == {200: 200, 429: 100}
    assert (await client.get("/usage")).json()["aiCalls"] == 200
