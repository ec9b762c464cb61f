from dataclasses import replace

import pytest

from manhal.billing.subscription import Store
from tests.billing.app_store import AppStore
from tests.billing.play_store import PlayStore
from tests.clients import create_client, sign_in_as_guest


@pytest.fixture
def app_store():
    return AppStore()


@pytest.fixture
def play_store():
    with PlayStore() as play_store:
        yield play_store
        play_store.shutdown()


@pytest.fixture
def dependencies(dependencies, app_store, play_store):
    gateways = {Store.APPLE: app_store.create_gateway(), Store.GOOGLE: play_store.create_gateway()}
    return replace(dependencies, store_gateways=gateways)


@pytest.fixture
async def other_guest(anonymous_client):
    return await sign_in_as_guest(anonymous_client)


@pytest.fixture
async def other_client(app, other_guest):
    async with create_client(app, other_guest.headers) as client:
        yield client
