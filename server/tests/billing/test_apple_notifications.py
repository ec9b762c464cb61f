import pytest
import time_machine

from tests.billing.api_calls import (
    get_daily_limit,
    get_entitlement,
    notify_apple_status,
    post_apple_notification,
    verify_receipt,
)
from tests.billing.app_store import ACTIVE, BILLING_RETRY, EXPIRED, GRACE_PERIOD, REVOKED, AppStore


@pytest.mark.parametrize(
    ("notification_type", "status", "arguments", "expected"),
    [
        ("DID_RENEW", ACTIVE, {"start_day": -1}, (True, "active", True)),
        ("DID_FAIL_TO_RENEW", GRACE_PERIOD, {"grace_end_day": 5}, (True, "gracePeriod", True)),
        ("DID_FAIL_TO_RENEW", BILLING_RETRY, {}, (False, "onHold", True)),
        ("EXPIRED", EXPIRED, {"will_renew": False}, (False, "expired", False)),
    ],
)
async def test_outcome_of_a_renewal(
    client, app_store, notification_type, status, arguments, expected
):
    await verify_receipt(client, "apple", app_store.sign_receipt(start_day=-31))

    arguments = {"start_day": -31} | arguments
    await notify_apple_status(client, app_store, notification_type, status, **arguments)

    entitlement = await get_entitlement(client)
    assert (entitlement["isSubscriber"], entitlement["state"], entitlement["willRenew"]) == expected


async def test_cancellation_keeps_access_until_expiry(client, app_store):
    await verify_receipt(client, "apple", app_store.sign_receipt())

    await notify_apple_status(
        client, app_store, "DID_CHANGE_RENEWAL_STATUS", ACTIVE, will_renew=False
    )

    entitlement = await get_entitlement(client)
    assert (entitlement["isSubscriber"], entitlement["willRenew"]) == (True, False)


async def test_refund_ends_access(client, app_store):
    await verify_receipt(client, "apple", app_store.sign_receipt())

    await notify_apple_status(client, app_store, "REFUND", REVOKED)

    assert await get_daily_limit(client) == 10


async def test_reversed_refund_restores_access(client, app_store):
    await verify_receipt(client, "apple", app_store.sign_receipt())
    await notify_apple_status(client, app_store, "REFUND", REVOKED, signed_day=-0.5)

    await notify_apple_status(client, app_store, "REFUND_REVERSED", ACTIVE)

    assert await get_daily_limit(client) == 200


async def test_refund_of_an_earlier_period_keeps_access(client, app_store):
    await verify_receipt(client, "apple", app_store.sign_receipt())

    await notify_apple_status(client, app_store, "REFUND", REVOKED, start_day=-31)

    assert await get_daily_limit(client) == 200


@pytest.mark.parametrize(("day", "expected_limit"), [(4, 200), (5, 10)])
async def test_restore_keeps_the_grace_period_until_it_ends(client, app_store, day, expected_limit):
    grace = {"start_day": -31, "signed_day": -1, "grace_end_day": 5}
    await notify_apple_status(client, app_store, "DID_FAIL_TO_RENEW", GRACE_PERIOD, **grace)

    await verify_receipt(client, "apple", app_store.sign_receipt(start_day=-31, signed_day=0))

    with time_machine.travel(app_store.get_milliseconds(day) / 1000):
        assert await get_daily_limit(client) == expected_limit


async def test_buyer_gets_access_without_sending_the_receipt(client, app_store, guest):
    token = str(guest.user_id)

    await notify_apple_status(client, app_store, "SUBSCRIBED", ACTIVE, appAccountToken=token)

    assert await get_daily_limit(client) == 200


async def test_test_notification_is_acknowledged(client, app_store):
    response = await post_apple_notification(client, app_store.sign_notification("TEST", {}))

    assert response.status_code == 200


async def test_notification_from_another_root_is_refused(client, guest):
    forger = AppStore()
    data = forger.build_status(ACTIVE, appAccountToken=str(guest.user_id))

    response = await post_apple_notification(client, forger.sign_notification("SUBSCRIBED", data))

    assert (response.status_code, await get_daily_limit(client)) == (401, 10)


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo"])
async def test_notification_with_a_forged_nested_value_is_refused(client, app_store, field):
    data = app_store.build_status(ACTIVE) | {field: AppStore().build_status(ACTIVE)[field]}

    response = await post_apple_notification(client, app_store.sign_notification("DID_RENEW", data))

    assert response.status_code == 401


@pytest.mark.parametrize("overrides", [{"bundleId": "app.other"}, {"appAppleId": 1}], ids=str)
async def test_notification_for_another_app_is_refused(client, app_store, overrides):
    data = app_store.build_status(ACTIVE) | overrides

    response = await post_apple_notification(client, app_store.sign_notification("DID_RENEW", data))

    assert response.status_code == 401
