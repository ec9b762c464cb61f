from datetime import UTC, datetime

import jwt
import pytest
import time_machine

from tests.billing.api_calls import get_daily_limit, notify_apple_status, verify_receipt
from tests.billing.app_store import ACTIVE, REVOKED
from tests.billing.certificates import CertificateChain


async def assert_rejected(client, receipt):
    response = await verify_receipt(client, "apple", receipt)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert await get_daily_limit(client) == 10


async def test_valid_receipt_returns_the_entitlement(client, app_store):
    response = await verify_receipt(client, "apple", app_store.sign_receipt())

    expires_at = datetime.fromtimestamp(app_store.get_milliseconds(29) / 1000, UTC)
    assert response.json() == {
        "isSubscriber": True,
        "productId": "manhal.plus.monthly",
        "store": "apple",
        "expiresAt": expires_at.strftime("%Y-%m-%dT%H:%M:%SZ"),
        "willRenew": True,
        "state": "active",
    }


async def test_sandbox_receipt_is_accepted_for_app_review(client, app_store):
    await verify_receipt(client, "apple", app_store.sign_receipt(environment="Sandbox"))

    assert await get_daily_limit(client) == 200


async def test_receipt_is_accepted_during_a_status_outage(client, app_store):
    app_store.is_available = False

    await verify_receipt(client, "apple", app_store.sign_receipt())

    assert await get_daily_limit(client) == 200


async def test_restore_reports_a_cancelled_renewal(client, app_store):
    app_store.current_status = app_store.build_status(ACTIVE, will_renew=False)

    entitlement = (await verify_receipt(client, "apple", app_store.sign_receipt())).json()

    assert (entitlement["isSubscriber"], entitlement["willRenew"]) == (True, False)


@pytest.mark.parametrize(("offset_seconds", "expected_limit"), [(-5, 200), (0, 10)])
async def test_access_ends_at_expiry(client, app_store, offset_seconds, expected_limit):
    await verify_receipt(client, "apple", app_store.sign_receipt())

    with time_machine.travel(app_store.get_milliseconds(29) / 1000 + offset_seconds):
        assert await get_daily_limit(client) == expected_limit


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"productId": "manhal.other"},
        {"type": "Consumable"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
async def test_receipt_with_a_wrong_claim_is_rejected(client, app_store, overrides):
    await assert_rejected(client, app_store.sign_receipt(**overrides))


async def test_receipt_with_an_altered_payload_is_rejected(client, app_store):
    header, _, signature = app_store.sign_receipt(start_day=-40).split(".")
    payload = app_store.sign_receipt().split(".")[1]

    await assert_rejected(client, f"{header}.{payload}.{signature}")


async def test_receipt_from_another_root_is_rejected(client, app_store):
    await assert_rejected(client, CertificateChain().sign(app_store.build_transaction()))


async def test_foreign_chain_that_appends_the_pinned_root_is_rejected(client, app_store):
    chain = CertificateChain()
    chain.x5c[2] = app_store.chain.x5c[2]

    await assert_rejected(client, chain.sign(app_store.build_transaction()))


@pytest.mark.parametrize(
    "defect",
    [
        {"leaf_marker": None},
        {"intermediate_marker": None},
        {"leaf_valid_until": datetime(2021, 1, 1, tzinfo=UTC)},
    ],
    ids=lambda defect: next(iter(defect)),
)
async def test_defective_chain_under_the_pinned_root_is_rejected(client, app_store, defect):
    chain = CertificateChain(app_store.chain.root, **defect)

    await assert_rejected(client, chain.sign(app_store.build_transaction()))


@pytest.mark.parametrize("environment", ["Production", "Xcode"])
async def test_unsigned_receipt_is_rejected(client, app_store, environment):
    transaction = app_store.build_transaction(environment=environment)

    await assert_rejected(
        client, jwt.encode(transaction, None, "none", {"x5c": app_store.chain.x5c})
    )


@pytest.mark.parametrize("x5c", [None, 3, [], [1, 2, 3], ["a", "b", "ق"], {"2": "a"}], ids=repr)
async def test_receipt_with_a_malformed_chain_is_rejected(client, app_store, x5c):
    app_store.chain.x5c = x5c

    await assert_rejected(client, app_store.sign_receipt())


@pytest.mark.parametrize("receipt", ["text", "a.b.c", "ق", "dev:manhal.plus.monthly:1"])
async def test_text_that_is_not_a_jws_is_rejected(client, receipt):
    await assert_rejected(client, receipt)


@pytest.mark.parametrize(
    ("overrides", "expected_state"),
    [
        ({"start_day": -40}, "expired"),
        ({"isUpgraded": True}, "expired"),
        ({"revocationDate": 1}, "revoked"),
    ],
)
async def test_ended_receipt_grants_nothing(client, app_store, overrides, expected_state):
    response = await verify_receipt(client, "apple", app_store.sign_receipt(**overrides))

    assert response.json()["state"] == expected_state
    assert await get_daily_limit(client) == 10


async def test_receipt_saved_before_a_refund_grants_nothing(client, app_store):
    await notify_apple_status(client, app_store, "REFUND", REVOKED)

    await verify_receipt(client, "apple", app_store.sign_receipt())

    assert await get_daily_limit(client) == 10


async def test_refund_is_found_without_its_notification(client, app_store):
    app_store.current_status = app_store.build_status(REVOKED)

    await verify_receipt(client, "apple", app_store.sign_receipt())

    assert await get_daily_limit(client) == 10
