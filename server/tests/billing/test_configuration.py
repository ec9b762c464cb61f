import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import ValidationError

from dev.app import create_dev_app
from manhal.app import create_app
from manhal.billing.errors import InvalidNotificationError
from manhal.billing.factory import build_store_gateways
from manhal.billing.settings import AppStoreSettings, GooglePlaySettings
from manhal.billing.subscription import Store
from tests.billing.api_calls import get_entitlement, verify_receipt
from tests.billing.certificates import encode_private_key
from tests.clients import create_client

DEV_RECEIPT = "dev:manhal.plus.yearly:subscription-1"
PRIVATE_KEY = encode_private_key(ec.generate_private_key(ec.SECP256R1())).decode()


@pytest.fixture
async def production_client(settings, base_dependencies, guest):
    async with create_client(create_app(settings, base_dependencies), guest.headers) as client:
        yield client


@pytest.fixture
async def dev_client(settings, guest):
    app = create_dev_app(settings)
    async with create_client(app, guest.headers) as client:
        yield client
    await app.state.dependencies.database.close()


async def test_user_without_a_purchase_has_no_entitlement(client):
    assert await get_entitlement(client) == {
        "isSubscriber": False,
        "productId": None,
        "store": None,
        "expiresAt": None,
        "willRenew": False,
        "state": "none",
    }


@pytest.mark.parametrize("store", Store)
async def test_unconfigured_store_refuses(production_client, store):
    response = await verify_receipt(production_client, store, DEV_RECEIPT)

    assert (response.status_code, response.json()["code"]) == (422, "store_not_configured")


async def test_configured_app_store_trusts_only_apples_root(app_store):
    settings = AppStoreSettings(app_apple_id=1, issuer_id="i", key_id="k", private_key=PRIVATE_KEY)
    gateway = build_store_gateways(settings, GooglePlaySettings())[Store.APPLE]

    with pytest.raises(InvalidNotificationError, match="INVALID_CERTIFICATE"):
        await gateway.verify_notification(app_store.sign_receipt(), None)


def test_partial_configuration_names_the_missing_variables(monkeypatch):
    monkeypatch.setenv("GOOGLE_PLAY_PUSH_EMAIL", "push@manhal.test")

    with pytest.raises(ValidationError, match="GOOGLE_PLAY_PRIVATE_KEY, GOOGLE_PLAY_PUSH_AUDIENCE"):
        GooglePlaySettings()


def test_unreadable_private_key_is_refused():
    with pytest.raises(ValidationError, match="private_key"):
        AppStoreSettings(app_apple_id=1, issuer_id="i", key_id="k", private_key="text")


@pytest.mark.parametrize("store", Store)
async def test_dev_entry_accepts_a_fake_receipt(dev_client, store):
    entitlement = (await verify_receipt(dev_client, store, DEV_RECEIPT)).json()

    assert (entitlement["isSubscriber"], entitlement["productId"]) == (True, "manhal.plus.yearly")


async def test_dev_entry_rejects_an_unknown_product(dev_client):
    assert (await verify_receipt(dev_client, "apple", "dev:other:1")).status_code == 422


async def test_dev_entry_sets_usage(dev_client):
    await dev_client.post("/dev/usage", json={"aiCalls": 10})

    assert (await dev_client.get("/usage")).json()["aiCalls"] == 10


async def test_production_has_no_route_that_sets_usage(production_client):
    assert (await production_client.post("/dev/usage", json={"aiCalls": 0})).status_code == 404
