"""Sockets are served by another process than the one that publishes the events."""

import asyncio
import json
import multiprocessing
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from manhal.app import create_app
from manhal.dependencies import build_dependencies
from manhal.realtime.events import EventType, publish_event
from tests.accounts import build_change, post_sync
from tests.quota.calls import spend_calls

EVENT_TIMEOUT_SECONDS = 60


def serve_app(settings, listener):
    app = create_app(settings, build_dependencies(settings))
    uvicorn.Server(uvicorn.Config(app, log_level="error")).run([listener])


@pytest.fixture(scope="module")
def socket_url(base_settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        spawn = multiprocessing.get_context("spawn")
        process = spawn.Process(target=serve_app, args=(base_settings, listener))
        process.start()
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/realtime"
        process.kill()
        process.join()


async def receive_event(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), EVENT_TIMEOUT_SECONDS))


async def receive_close_frame(connection):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_event(connection)
    return closure.value.rcvd.code, closure.value.rcvd.reason


@pytest.fixture
def open_socket(socket_url):
    @asynccontextmanager
    async def open_socket(user=None):
        async with connect(socket_url, proxy=None, open_timeout=EVENT_TIMEOUT_SECONDS) as device:
            if user:
                await device.send(json.dumps({"accessToken": user.access_token}))
                assert await receive_event(device) == {"type": "ready"}
            yield device

    return open_socket


async def test_sync_reaches_each_of_the_users_devices(open_socket, anonymous_client, account):
    async with open_socket(account) as first, open_socket(account) as second:
        await post_sync(anonymous_client, account, [build_change("1", {"body": "text"})])

        events = [await receive_event(first), await receive_event(second)]

    assert events == [{"type": "sync", "revision": 1}] * 2


async def test_user_receives_their_usage_event_and_nobody_elses_events(
    open_socket, anonymous_client, account, guest, database
):
    async with open_socket(guest) as device:
        await post_sync(anonymous_client, account, [build_change("1", {})])
        await spend_calls(database, guest.user_id, 1)

        assert await receive_event(device) == {"type": "usage"}


async def test_moving_a_subscription_tells_its_previous_owner(open_socket, client, guest, account):
    receipt = {"store": "apple", "receipt": "dev:manhal.plus.monthly:1"}
    await client.post("/purchase/verify", json=receipt)

    async with open_socket(guest) as device:
        await client.post("/purchase/verify", json=receipt, headers=account.headers)

        assert await receive_event(device) == {"type": "entitlement"}


async def test_event_of_a_rolled_back_transaction_is_not_sent(open_socket, guest, database):
    async with open_socket(guest) as device:
        async with database.begin() as session:
            await publish_event(session, guest.user_id, EventType.ENTITLEMENT)
            await session.rollback()
        await spend_calls(database, guest.user_id, 1)

        assert await receive_event(device) == {"type": "usage"}


@pytest.mark.parametrize("message", ['{"accessToken": "forged"}', "{}", "not JSON", b"\xff"])
async def test_socket_without_a_valid_token_is_closed(open_socket, message):
    async with open_socket() as device:
        await device.send(message)

        assert await receive_close_frame(device) == (4401, "unauthorized")


async def test_lost_database_connection_closes_sockets_and_a_new_one_works(
    open_socket, guest, database
):
    async with open_socket(guest) as device:
        async with database.begin() as session:
            await session.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND query = 'LISTEN user_events'"
                )
            )
        assert await receive_close_frame(device) == (1013, "")

    async with open_socket(guest) as device:
        await spend_calls(database, guest.user_id, 1)
        assert await receive_event(device) == {"type": "usage"}
