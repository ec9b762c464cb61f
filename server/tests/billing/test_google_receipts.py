import pytest

from tests.billing.api_calls import get_daily_limit, get_entitlement, verify_receipt


@pytest.mark.parametrize(
    ("state", "expiry_day", "expected"),
    [
        ("ACTIVE", 30, (True, "active", True)),
        ("ACTIVE", -1, (False, "expired", False)),
        ("CANCELED", 10, (True, "active", False)),
        ("CANCELED", -1, (False, "expired", False)),
        ("IN_GRACE_PERIOD", 3, (True, "gracePeriod", True)),
        ("ON_HOLD", -1, (False, "onHold", True)),
        ("PAUSED", -1, (False, "paused", True)),
        ("PENDING", None, (False, "pending", True)),
        ("PENDING_PURCHASE_CANCELED", None, (False, "expired", False)),
        ("EXPIRED", 30, (False, "expired", False)),
        ("UNSPECIFIED", 30, (False, "expired", False)),
    ],
)
async def test_entitlement_follows_the_store_state(client, play_store, state, expiry_day, expected):
    token = play_store.add_purchase(state=state, expiry_day=expiry_day)

    entitlement = (await verify_receipt(client, "google", token)).json()

    assert (entitlement["isSubscriber"], entitlement["state"], entitlement["willRenew"]) == expected


@pytest.mark.parametrize(("state", "expected"), [("ACTIVE", True), ("PENDING", False)])
async def test_only_a_paid_purchase_is_acknowledged(client, play_store, state, expected):
    token = play_store.add_purchase(state=state)

    await verify_receipt(client, "google", token)

    assert play_store.is_acknowledged(token) is expected


@pytest.mark.parametrize(
    "receipt", ["unknown", "..", "a/../b", "ق", "a" * 3000], ids=lambda text: text[:9]
)
async def test_unknown_token_is_rejected(client, receipt):
    response = await verify_receipt(client, "google", receipt)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")


@pytest.mark.parametrize("suffix", ["#1", "?a", " "])
async def test_variant_of_a_token_is_not_a_second_subscription(client, play_store, suffix):
    response = await verify_receipt(client, "google", play_store.add_purchase() + suffix)

    assert response.status_code == 422


async def test_token_of_another_product_is_rejected(client, play_store):
    response = await verify_receipt(client, "google", play_store.add_purchase("manhal.other"))

    assert response.status_code == 422


async def test_outage_gives_503(client, play_store):
    play_store.is_available = False

    response = await verify_receipt(client, "google", play_store.add_purchase())

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_token_saved_before_a_refund_grants_nothing(client, other_client, play_store):
    token = play_store.add_purchase()
    await verify_receipt(client, "google", token)
    play_store.set_state(token, "EXPIRED", expiry_day=0)

    await verify_receipt(other_client, "google", token)

    assert [await get_daily_limit(client), await get_daily_limit(other_client)] == [10, 10]


async def test_replaced_token_grants_nothing(client, other_client, play_store):
    old_token = play_store.add_purchase()
    await verify_receipt(client, "google", play_store.add_purchase(linkedPurchaseToken=old_token))

    await verify_receipt(other_client, "google", old_token)

    assert [await get_daily_limit(client), await get_daily_limit(other_client)] == [200, 10]


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
async def test_unpaid_replacement_leaves_the_old_token_valid(client, play_store, state):
    old_token = play_store.add_purchase()
    await verify_receipt(client, "google", old_token)
    new_token = play_store.add_purchase("manhal.plus.yearly", state, linkedPurchaseToken=old_token)

    await verify_receipt(client, "google", new_token)

    entitlement = await get_entitlement(client)
    assert (entitlement["isSubscriber"], entitlement["productId"]) == (True, "manhal.plus.monthly")


async def test_access_token_is_reused(client, play_store):
    for _ in range(2):
        await verify_receipt(client, "google", play_store.add_purchase())

    assert play_store.access_token_request_count == 1
