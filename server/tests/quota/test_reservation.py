from datetime import UTC, datetime

import anyio
import pytest
import time_machine
from sqlalchemy import delete

from manhal.auth.models import User
from manhal.quota.errors import QuotaExceededError
from manhal.quota.reservation import RESERVATION_LIFETIME, reserve_ai_call
from tests.quota.calls import UTC_ZONE, spend_calls


@pytest.fixture
def reserve_call(database, guest):
    return lambda: reserve_ai_call(database, guest.user_id, UTC_ZONE)


async def test_free_user_gets_exactly_10_calls(database, guest):
    assert await spend_calls(database, guest.user_id, 11) == 10


async def test_failed_generation_is_not_charged(database, guest, reserve_call):
    with pytest.raises(RuntimeError):
        async with await reserve_call():
            raise RuntimeError("generation failed")

    assert await spend_calls(database, guest.user_id, 11) == 10


async def test_cancelled_generation_is_not_charged(database, guest, reserve_call):
    with anyio.CancelScope() as scope:
        async with await reserve_call():
            scope.cancel()
            await anyio.sleep_forever()

    assert await spend_calls(database, guest.user_id, 11) == 10


async def test_confirmation_survives_cancellation(database, guest, reserve_call):
    with anyio.CancelScope() as scope:
        async with await reserve_call() as reservation:
            scope.cancel()
            await reservation.confirm()

    assert await spend_calls(database, guest.user_id, 10) == 9


async def test_call_in_progress_counts_towards_the_limit(database, guest, reserve_call):
    await spend_calls(database, guest.user_id, 9)
    await reserve_call()

    with pytest.raises(QuotaExceededError):
        await reserve_call()


async def test_reservation_of_a_killed_process_expires_uncharged(database, guest, reserve_call):
    await reserve_call()

    with time_machine.travel(datetime.now(UTC) + RESERVATION_LIFETIME):
        assert await spend_calls(database, guest.user_id, 11) == 10


async def test_committed_transaction_charges_once(database, guest, reserve_call):
    async with await reserve_call() as reservation:
        async with database.begin() as session:
            await reservation.confirm_in_transaction(session)
        await reservation.confirm()

    assert await spend_calls(database, guest.user_id, 10) == 9


async def test_rolled_back_transaction_is_not_charged(database, guest, reserve_call):
    async with await reserve_call() as reservation, database.begin() as session:
        await reservation.confirm_in_transaction(session)
        await session.rollback()

    assert await spend_calls(database, guest.user_id, 11) == 10


async def test_reservation_holds_no_connection(database, reserve_call):
    async with await reserve_call():
        assert database.engine.pool.checkedout() == 0


async def test_confirmation_after_account_deletion_stores_nothing(database, client, reserve_call):
    reservation = await reserve_call()
    async with database.begin() as session:
        await session.execute(delete(User))

    await reservation.confirm()

    assert (await client.get("/usage")).json()["code"] == "account_deleted"
