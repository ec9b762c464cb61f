from dataclasses import replace

import jwt
import pytest

from manhal.app import create_app
from manhal.auth.apple import identity_token
from manhal.auth.apple.errors import AppleUnavailableError
from tests.accounts import build_credential
from tests.auth.apple_server import AppleServer
from tests.clients import create_client

INVALID = (401, "invalid_apple_credential")
UNAVAILABLE = (503, "apple_unavailable")


@pytest.fixture
def apple():
    with AppleServer() as apple:
        yield apple
        apple.shutdown()


@pytest.fixture
def dependencies(dependencies, apple):
    return replace(dependencies, apple_sign_in=apple.create_client())


@pytest.fixture
def without_key_cooldown(monkeypatch):
    monkeypatch.setattr(identity_token, "KEYS_COOLDOWN_SECONDS", 0)


@pytest.fixture
def post_credential(anonymous_client):
    async def post_credential(credential):
        response = await anonymous_client.post("/auth/apple", json=credential)
        return response.status_code, response.json().get("code")

    return post_credential


async def test_genuine_credential_gives_a_working_token(anonymous_client, apple):
    body = (await anonymous_client.post("/auth/apple", json=apple.issue_credential())).json()

    headers = {"Authorization": f"Bearer {body['accessToken']}"}
    assert (await anonymous_client.get("/usage", headers=headers)).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.test"},
        {"aud": "another.app"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": "another-digest"},
    ],
    ids=str,
)
async def test_token_with_a_wrong_claim_is_rejected(post_credential, apple, claims):
    assert await post_credential(apple.issue_credential(claims)) == INVALID


async def test_token_signed_with_another_key_is_rejected(post_credential, apple):
    assert await post_credential(apple.issue_credential(signing_key_id="second")) == INVALID


async def test_unsigned_token_is_rejected(post_credential, apple):
    credential = apple.issue_credential()
    claims = jwt.decode(credential["identityToken"], options={"verify_signature": False})
    token = jwt.encode(claims, None, "none", {"kid": "first"})

    assert await post_credential(credential | {"identityToken": token}) == INVALID


async def test_token_of_the_development_login_is_rejected(post_credential):
    assert await post_credential(build_credential("amina")) == INVALID


async def test_nonce_is_accepted_once(post_credential, apple):
    credential = apple.issue_credential()
    await post_credential(credential)

    assert await post_credential(credential | {"authorizationCode": apple.issue_code()}) == INVALID


async def test_unknown_authorization_code_is_rejected(post_credential, apple):
    assert await post_credential(apple.issue_credential() | {"authorizationCode": "x"}) == INVALID


async def test_authorization_code_of_another_subject_is_rejected(post_credential, apple):
    credential = apple.issue_credential() | {"authorizationCode": apple.issue_code("other")}

    assert await post_credential(credential) == INVALID


async def test_unknown_key_ids_do_not_refetch_the_cached_keys_at_once(post_credential, apple):
    await post_credential(apple.issue_credential())

    results = [await post_credential(apple.issue_credential(key_id="second")) for _ in range(3)]

    assert (results, apple.key_request_count) == ([INVALID] * 3, 1)


async def test_rotated_key_is_fetched(without_key_cooldown, post_credential, apple):
    await post_credential(apple.issue_credential())
    apple.published_key_ids = ["second"]

    assert await post_credential(apple.issue_credential(key_id="second")) == (200, None)


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
@pytest.mark.parametrize("status", [200, 500])
async def test_outage_at_apple_is_not_a_rejection(post_credential, apple, path, status):
    apple.outage_statuses[path] = status

    assert await post_credential(apple.issue_credential()) == UNAVAILABLE


async def test_cached_keys_outlast_an_outage(post_credential, apple):
    await post_credential(apple.issue_credential())
    apple.outage_statuses["/auth/keys"] = 500

    assert await post_credential(apple.issue_credential()) == (200, None)


async def test_server_without_an_apple_key_signs_nobody_in(settings, base_dependencies):
    async with create_client(create_app(settings, base_dependencies)) as client:
        response = await client.post("/auth/apple", json=build_credential("amina"))

    assert (response.status_code, response.json()["code"]) == UNAVAILABLE


async def test_revocation_sends_the_refresh_token(apple):
    await apple.create_client().revoke_grant("refresh-subject")

    assert apple.revoked_tokens == ["refresh-subject"]


async def test_refused_revocation_raises(apple):
    with pytest.raises(AppleUnavailableError):
        await apple.create_client(team_id="OTHER").revoke_grant("refresh-subject")
