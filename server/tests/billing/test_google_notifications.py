import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.billing.api_calls import (
    get_daily_limit,
    get_entitlement,
    post_google_notification,
    verify_receipt,
)

PATH = "/purchase/notifications/google"


@pytest.fixture
async def purchase_token(client, play_store):
    token = play_store.add_purchase()
    await verify_receipt(client, "google", token)
    return token


@pytest.mark.parametrize(
    ("state", "expiry_day", "expected_state"),
    [("IN_GRACE_PERIOD", 3, "gracePeriod"), ("ON_HOLD", -1, "onHold"), ("EXPIRED", 0, "expired")],
)
async def test_notification_applies_the_current_state(
    client, play_store, purchase_token, state, expiry_day, expected_state
):
    play_store.set_state(purchase_token, state, expiry_day)

    await post_google_notification(client, play_store, purchase_token)

    assert (await get_entitlement(client))["state"] == expected_state


async def test_voided_purchase_ends_access(client, play_store, purchase_token):
    play_store.set_state(purchase_token, "EXPIRED", expiry_day=0)
    notification = {"voidedPurchaseNotification": {"purchaseToken": purchase_token}}

    await client.post(PATH, **play_store.build_push_request(notification))

    assert await get_daily_limit(client) == 10


async def test_completed_pending_purchase_is_delivered(client, play_store):
    token = play_store.add_purchase(state="PENDING", expiry_day=None)
    await verify_receipt(client, "google", token)
    play_store.set_state(token, "ACTIVE", expiry_day=30)

    await post_google_notification(client, play_store, token)

    assert (await get_daily_limit(client), play_store.is_acknowledged(token)) == (200, True)


async def test_replacement_goes_to_the_same_user(client, play_store, purchase_token):
    token = play_store.add_purchase("manhal.plus.yearly", linkedPurchaseToken=purchase_token)

    await post_google_notification(client, play_store, token)

    assert (await get_entitlement(client))["productId"] == "manhal.plus.yearly"


async def test_purchase_without_a_user_stays_unacknowledged(client, play_store):
    token = play_store.add_purchase()

    response = await post_google_notification(client, play_store, token)

    assert (response.status_code, play_store.is_acknowledged(token)) == (200, False)


async def test_outage_asks_for_redelivery(client, play_store, purchase_token):
    play_store.is_available = False

    response = await post_google_notification(client, play_store, purchase_token)

    assert response.status_code == 503


@pytest.mark.parametrize(
    "notification",
    [
        {"testNotification": {"version": "1.0"}},
        {"subscriptionNotification": {"purchaseToken": "unknown"}},
        {"subscriptionNotification": "unreadable"},
    ],
    ids=["test", "unknown token", "unreadable"],
)
async def test_notification_without_effect_is_acknowledged(client, play_store, notification):
    response = await client.post(PATH, **play_store.build_push_request(notification))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "defect",
    [
        {"aud": "https://other.test"},
        {"iss": "https://other.test"},
        {"email": "other@other.test"},
        {"email_verified": False},
        {"exp": 1},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
    ids=lambda defect: next(iter(defect)),
)
async def test_defective_push_token_is_refused(client, play_store, defect):
    response = await post_google_notification(client, play_store, "token", **defect)

    assert response.status_code == 401


async def test_missing_push_token_is_refused(anonymous_client, play_store):
    response = await anonymous_client.post(PATH, json=play_store.build_push_request({})["json"])

    assert response.status_code == 401
