from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from manhal.billing.reconciliation import reconcile_subscriptions
from manhal.jobs.job import JobContext
from tests.billing.api_calls import get_daily_limit, get_entitlement, verify_receipt
from tests.billing.app_store import ACTIVE


@pytest.fixture
def context(settings, dependencies):
    return JobContext(settings, dependencies)


async def test_missed_apple_renewal_is_applied(client, app_store, context):
    await verify_receipt(client, "apple", app_store.sign_receipt(start_day=-31))
    app_store.current_status = app_store.build_status(ACTIVE, start_day=-1)

    await reconcile_subscriptions(context)

    assert await get_daily_limit(client) == 200


@pytest.mark.parametrize(("expiry_day", "expected_state"), [(0.02, "gracePeriod"), (20, "active")])
async def test_only_subscriptions_near_expiry_are_checked(
    client, play_store, context, expiry_day, expected_state
):
    token = play_store.add_purchase(expiry_day=expiry_day)
    await verify_receipt(client, "google", token)
    play_store.set_state(token, "IN_GRACE_PERIOD", expiry_day=3)

    await reconcile_subscriptions(context)

    assert (await get_entitlement(client))["state"] == expected_state


async def test_missed_recovery_from_hold_is_applied(client, play_store, context):
    token = play_store.add_purchase(state="ON_HOLD", expiry_day=-10)
    await verify_receipt(client, "google", token)
    play_store.set_state(token, "ACTIVE", expiry_day=30)

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=7)):
        await reconcile_subscriptions(context)

    assert await get_daily_limit(client) == 200


async def test_failed_acknowledgement_grants_access_and_is_retried(client, play_store, context):
    token = play_store.add_purchase()
    play_store.accepts_acknowledgements = False
    response = await verify_receipt(client, "google", token)
    play_store.accepts_acknowledgements = True

    await reconcile_subscriptions(context)

    assert (response.json()["isSubscriber"], play_store.is_acknowledged(token)) == (True, True)


async def test_outage_of_one_store_does_not_stop_the_other(client, app_store, play_store, context):
    await verify_receipt(client, "apple", app_store.sign_receipt(start_day=-31))
    token = play_store.add_purchase(expiry_day=-1)
    await verify_receipt(client, "google", token)
    play_store.set_state(token, "ACTIVE", expiry_day=30)
    app_store.is_available = False

    await reconcile_subscriptions(context)

    assert await get_daily_limit(client) == 200
