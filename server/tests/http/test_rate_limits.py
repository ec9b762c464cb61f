from dataclasses import replace

import pytest
from starlette.requests import HTTPConnection

from manhal.http.rate_limiter import RateLimiter
from manhal.http.rate_limits import get_client_key
from manhal.http.settings import RateLimitSettings
from tests.clients import sign_in_as_guest


@pytest.fixture
def settings(settings):
    return replace(settings, rate_limit=RateLimitSettings(per_user="1/hour", sign_in="2/hour"))


@pytest.fixture
def dependencies(dependencies):
    return replace(dependencies, rate_limiter=RateLimiter("memory://"))


def get_key_of_host(host):
    return get_client_key(HTTPConnection({"type": "http", "client": (host, 1)}))


async def test_guest_creation_is_limited_without_opening_the_paywall(anonymous_client):
    responses = [await anonymous_client.post("/auth/guest") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[2].json()["code"] == "rate_limited"
    assert "quota" not in responses[2].json()
    assert 0 < int(responses[2].headers["Retry-After"]) <= 3600


async def test_each_user_has_their_own_limit(client, anonymous_client):
    other_guest = await sign_in_as_guest(anonymous_client)
    await client.post("/auth/refresh")

    own_response = await client.post("/auth/refresh")
    other_response = await client.post("/auth/refresh", headers=other_guest.headers)

    assert (own_response.status_code, other_response.status_code) == (429, 200)


def test_addresses_of_one_ipv6_network_share_a_key():
    assert get_key_of_host("2001:db8::1") == get_key_of_host("2001:db8::2")


def test_ipv4_mapped_address_has_its_ipv4_key():
    assert get_key_of_host("::ffff:192.0.2.1") == "192.0.2.1"
