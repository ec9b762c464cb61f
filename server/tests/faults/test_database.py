import asyncio
from contextlib import closing
from dataclasses import replace

import psycopg
import pytest

from dev.apple_sign_in import DevAppleSignIn
from dev.database import connect_to_server
from manhal.generation.extractive.generator import ExtractiveGenerator
from tests.accounts import build_change, post_sync, sign_in_with_apple
from tests.faults.calls import get_ai_call_count, is_ai_call_answered, post_ai_call
from tests.faults.database_outage import DatabaseOutage
from tests.faults.waiting import wait_until


class InterruptingGenerator(ExtractiveGenerator):
    """Starts `outage`, once, after the AI call is reserved and before it is charged."""

    outage = None

    def start_outage(self):
        if self.outage:
            self.outage.start()
        self.outage = None

    async def generate_daily(self, context):
        self.start_outage()
        return await super().generate_daily(context)

    async def generate_commentary(self, context):
        self.start_outage()
        return await super().generate_commentary(context)

    def stream_chat(self, context):
        self.start_outage()
        return super().stream_chat(context)


@pytest.fixture
def outage(database_settings, database):
    url = database_settings.sqlalchemy_url
    with connect_to_server(url) as connection:
        outage = DatabaseOutage(connection, url.database)
        yield outage
        outage.end()


@pytest.fixture
async def dependencies(dependencies, corpus):
    # New pools keep the number of connections to terminate small.
    await dependencies.database.close()
    generator = InterruptingGenerator(corpus)
    return replace(dependencies, generator=generator, apple_sign_in=DevAppleSignIn())


@pytest.mark.parametrize("path", ["/health", "/usage"])
async def test_request_during_an_outage_is_service_unavailable(client, outage, path):
    outage.start()

    response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_first_request_after_an_outage_succeeds(client, outage):
    await get_ai_call_count(client)
    outage.start()
    outage.end()

    assert await is_ai_call_answered(client, "/daily")


@pytest.mark.parametrize("path", ["/daily", "/commentary"])
async def test_unsaved_generation_is_free_and_can_be_repeated(
    client, dependencies, outage, expire_leases, path
):
    dependencies.generator.outage = outage

    response = await post_ai_call(client, path)
    outage.end()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await get_ai_call_count(client) == 0
    expire_leases()
    assert await is_ai_call_answered(client, path)


async def test_chat_answer_outlasts_an_outage_and_is_free(client, dependencies, outage):
    dependencies.generator.outage = outage

    is_answered = await is_ai_call_answered(client, "/chat")
    outage.end()

    assert is_answered
    assert await get_ai_call_count(client) == 0


async def test_interrupted_sync_is_stored_once_on_retry(
    anonymous_client, database_settings, outage
):
    account = await sign_in_with_apple(anonymous_client)
    change = build_change("entry", {"body": "Written before the outage."})
    with closing(psycopg.connect(database_settings.driver_url)) as blocker:
        blocker.execute("LOCK TABLE sync_records IN SHARE MODE")
        body = {"cursor": 0, "changes": [change]}
        request = asyncio.create_task(
            anonymous_client.post("/sync", json=body, headers=account.headers)
        )
        await wait_until(outage.is_query_blocked)
        outage.start()
    response = await request
    outage.end()

    await post_sync(anonymous_client, account, [change])

    records = (await post_sync(anonymous_client, account))["changes"]
    assert response.status_code == 503
    assert [(record["revision"], record["data"]) for record in records] == [(1, change["data"])]
