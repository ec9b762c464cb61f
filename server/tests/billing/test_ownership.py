import asyncio
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import delete

from manhal.auth.models import User
from manhal.billing.ownership import transfer_subscriptions_and_usage, unlink_subscriptions
from manhal.quota.reservation import reserve_ai_call
from tests.billing.api_calls import get_daily_limit, notify_apple_status, verify_receipt
from tests.billing.app_store import ACTIVE, REVOKED
from tests.quota.calls import UTC_ZONE, spend_calls


@pytest.fixture
async def receipt(client, app_store):
    """The receipt of the subscription that `guest` holds."""
    receipt = app_store.sign_receipt()
    await verify_receipt(client, "apple", receipt)
    return receipt


async def delete_user(database, user_id):
    async with database.begin() as session:
        await unlink_subscriptions(session, user_id)
        await session.execute(delete(User).filter_by(id=user_id))


async def test_purchase_raises_the_limit_at_once(client, database, guest, app_store):
    await spend_calls(database, guest.user_id, 10)

    await verify_receipt(client, "apple", app_store.sign_receipt())

    assert await spend_calls(database, guest.user_id, 200) == 190


async def test_restore_moves_the_subscription(client, other_client, receipt):
    await verify_receipt(other_client, "apple", receipt)

    assert [await get_daily_limit(client), await get_daily_limit(other_client)] == [10, 200]


async def test_parallel_restores_leave_one_subscriber(client, other_client, receipt):
    clients = [client, other_client]

    await asyncio.gather(*(verify_receipt(each, "apple", receipt) for each in clients * 5))

    assert sorted([await get_daily_limit(each) for each in clients]) == [10, 200]


async def test_expired_receipt_cannot_take_the_subscription(other_client, app_store, receipt):
    await verify_receipt(other_client, "apple", app_store.sign_receipt(start_day=-31))

    assert await get_daily_limit(other_client) == 10


async def test_renewal_stays_with_the_restoring_user(guest, other_client, app_store, receipt):
    await verify_receipt(other_client, "apple", receipt)

    renewal = {"start_day": 0, "appAccountToken": str(guest.user_id)}
    await notify_apple_status(other_client, app_store, "DID_RENEW", ACTIVE, **renewal)

    assert await get_daily_limit(other_client) == 200


async def test_passing_a_receipt_between_guests_yields_200_calls(
    database, client, guest, other_client, other_guest, receipt
):
    admitted_count = 0

    for holder_client, holder in [(client, guest), (other_client, other_guest)] * 3:
        await verify_receipt(holder_client, "apple", receipt)
        admitted_count += await spend_calls(database, holder.user_id, 60)

    assert admitted_count == 200


async def test_giving_up_a_subscription_earns_no_free_calls(database, guest, other_client, receipt):
    await spend_calls(database, guest.user_id, 15)

    await verify_receipt(other_client, "apple", receipt)

    assert await spend_calls(database, guest.user_id, 1) == 0


async def test_calls_in_progress_move_with_the_subscription(database, guest, other_client, receipt):
    for _ in range(3):
        await reserve_ai_call(database, guest.user_id, UTC_ZONE)

    await verify_receipt(other_client, "apple", receipt)

    assert (await other_client.get("/usage")).json()["aiCalls"] == 3


async def test_passing_a_receipt_to_a_later_zone_earns_no_early_reset(
    database, guest, other_client, other_guest, receipt
):
    midnight = datetime.now(UTC).replace(hour=0, minute=0, second=0, microsecond=0) + timedelta(1)
    with time_machine.travel(midnight - timedelta(hours=1)):
        await spend_calls(database, guest.user_id, 1)
        await spend_calls(database, other_guest.user_id, 1, ZoneInfo("Atlantic/Cape_Verde"))

    with time_machine.travel(midnight):
        await verify_receipt(other_client, "apple", receipt)
        usage = (await other_client.get("/usage")).json()

    assert datetime.fromisoformat(usage["resetsAt"]) == midnight + timedelta(days=1)


async def test_restore_after_account_deletion_keeps_the_usage(
    database, guest, other_client, receipt
):
    await spend_calls(database, guest.user_id, 15)
    await delete_user(database, guest.user_id)

    await verify_receipt(other_client, "apple", receipt)

    usage = (await other_client.get("/usage")).json()
    assert (usage["aiCalls"], usage["dailyLimit"]) == (15, 200)


async def test_refund_outlives_the_account(database, guest, other_client, app_store, receipt):
    await notify_apple_status(other_client, app_store, "REFUND", REVOKED)
    await delete_user(database, guest.user_id)

    await verify_receipt(other_client, "apple", receipt)

    assert await get_daily_limit(other_client) == 10


async def test_merging_a_guest_moves_the_subscription(
    database, guest, other_guest, other_client, receipt
):
    async with database.begin() as session:
        await transfer_subscriptions_and_usage(session, guest.user_id, other_guest.user_id)

    assert await get_daily_limit(other_client) == 200


async def test_merging_a_free_guest_moves_the_usage(database, guest, other_guest):
    await spend_calls(database, guest.user_id, 7)

    async with database.begin() as session:
        await transfer_subscriptions_and_usage(session, guest.user_id, other_guest.user_id)

    assert await spend_calls(database, other_guest.user_id, 10) == 3
