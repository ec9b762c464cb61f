"""Any order and repetition of the same deliveries gives the same entitlement."""

import asyncio
import random

import pytest

from tests.billing.api_calls import (
    get_entitlement,
    notify_apple_status,
    post_google_notification,
    verify_receipt,
)
from tests.billing.app_store import ACTIVE, BILLING_RETRY, EXPIRED, GRACE_PERIOD, REVOKED

# In chronological order: (notification type, status, arguments, state after it).
APPLE_HISTORY = [
    ("SUBSCRIBED", ACTIVE, {"start_day": -70, "signed_day": -70}, "expired"),
    ("DID_RENEW", ACTIVE, {"start_day": -40, "signed_day": -40}, "expired"),
    (
        "DID_FAIL_TO_RENEW",
        GRACE_PERIOD,
        {"start_day": -40, "signed_day": -10, "grace_end_day": 6},
        "gracePeriod",
    ),
    ("GRACE_PERIOD_EXPIRED", BILLING_RETRY, {"start_day": -40, "signed_day": -9}, "onHold"),
    ("EXPIRED", EXPIRED, {"start_day": -40, "signed_day": -8, "will_renew": False}, "expired"),
    ("SUBSCRIBED", ACTIVE, {"start_day": -7, "signed_day": -7}, "active"),
    ("REFUND", REVOKED, {"start_day": -70, "signed_day": -6}, "active"),
    (
        "DID_CHANGE_RENEWAL_STATUS",
        ACTIVE,
        {"start_day": -7, "signed_day": -5, "will_renew": False},
        "active",
    ),
    ("REFUND", REVOKED, {"start_day": -7, "signed_day": -4, "will_renew": False}, "revoked"),
    ("REFUND_REVERSED", ACTIVE, {"start_day": -7, "signed_day": -3, "will_renew": False}, "active"),
]


def shuffle_with_repeats(items, seed):
    generator = random.Random(seed)
    deliveries = [*items, *generator.choices(items, k=len(items))]
    generator.shuffle(deliveries)
    return deliveries


async def deliver_apple_events(client, app_store, buyer, events):
    app_store.original_transaction_id = str(buyer.user_id.int)
    for notification_type, status, arguments, _ in events:
        token = str(buyer.user_id)
        await notify_apple_status(
            client, app_store, notification_type, status, appAccountToken=token, **arguments
        )


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize("event_count", range(2, len(APPLE_HISTORY) + 1))
async def test_apple_notifications_converge(
    client, guest, other_client, other_guest, app_store, event_count, seed
):
    events = APPLE_HISTORY[:event_count]
    await deliver_apple_events(client, app_store, guest, events)

    await deliver_apple_events(client, app_store, other_guest, shuffle_with_repeats(events, seed))

    entitlement = await get_entitlement(other_client)
    assert entitlement == await get_entitlement(client)
    assert entitlement["state"] == events[-1][-1]


async def test_parallel_notifications_and_receipts_converge(client, app_store):
    notifications = [
        notify_apple_status(client, app_store, notification_type, status, **arguments)
        for notification_type, status, arguments, _ in APPLE_HISTORY[:-1] * 2
    ]
    receipt = app_store.sign_receipt(start_day=-7)

    await asyncio.gather(*notifications, verify_receipt(client, "apple", receipt))

    assert (await get_entitlement(client))["state"] == "revoked"


@pytest.mark.parametrize("seed", range(8))
async def test_google_notifications_of_a_replacement_chain_converge(
    client, guest, play_store, seed
):
    buyer = {"externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(guest.user_id)}}
    first = play_store.add_purchase("manhal.plus.yearly", expiry_day=300, **buyer)
    second = play_store.add_purchase(linkedPurchaseToken=first, **buyer)
    third = play_store.add_purchase(
        state="ON_HOLD", expiry_day=-1, linkedPurchaseToken=second, **buyer
    )

    for token in shuffle_with_repeats([first, second, third], seed):
        (await post_google_notification(client, play_store, token)).raise_for_status()

    assert (await get_entitlement(client))["state"] == "onHold"
