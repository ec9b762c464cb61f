import asyncio
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from manhal.auth.models import User
from manhal.corpus.identifiers import Topic


async def start_paused_request(post_daily, generator):
    generator.resumed.clear()
    request = asyncio.create_task(post_daily())
    await generator.started.wait()
    generator.started.clear()
    return request


async def test_simultaneous_requests_generate_and_charge_once(
    post_daily, generator, get_ai_call_count
):
    responses = await asyncio.gather(*(post_daily(topics=[topic]) for topic in Topic))

    assert len({response.raise_for_status().text for response in responses}) == 1
    assert (len(generator.contexts), await get_ai_call_count()) == (1, 1)


async def test_simultaneous_languages_share_the_verse(post_daily):
    responses = await asyncio.gather(
        post_daily(language="en", topics=["hope"]), post_daily(language="ar", topics=["justice"])
    )

    assert len({response.json()["verseKey"] for response in responses}) == 1


async def test_simultaneous_dates_never_share_a_verse(post_daily):
    responses = await asyncio.gather(*(post_daily(day, verseKey="2:153") for day in range(8)))

    assert len({response.json()["verseKey"] for response in responses}) == 8


async def test_no_connection_is_held_while_generating(post_daily, generator, database):
    request = await start_paused_request(post_daily, generator)

    connection_count = database.engine.pool.checkedout()

    generator.resumed.set()
    await request
    assert connection_count == 0


async def test_expired_lease_is_taken_over_and_charged_once(
    post_daily, generator, get_ai_call_count, time_machine
):
    time_machine.move_to(datetime.now(UTC).replace(hour=12))
    stalled_request = await start_paused_request(post_daily, generator)
    time_machine.shift(timedelta(minutes=2))
    retry = await start_paused_request(post_daily, generator)

    generator.resumed.set()

    assert (await stalled_request).json() == (await retry).json()
    assert await get_ai_call_count() == 1


async def test_account_deleted_during_generation_is_reported(post_daily, generator, database):
    request = await start_paused_request(post_daily, generator)
    async with database.begin() as session:
        await session.execute(delete(User))

    generator.resumed.set()

    assert (await request).json()["code"] == "account_deleted"
