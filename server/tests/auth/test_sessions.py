from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import delete

from manhal.auth.models import User
from manhal.auth.settings import AuthSettings
from manhal.auth.tokens import encode_access_token
from tests.clients import sign_in_as_guest


async def refresh_with_token(client, token):
    return await client.post("/auth/refresh", headers={"Authorization": f"Bearer {token}"})


def get_expiry(token):
    return jwt.decode(token, options={"verify_signature": False})["exp"]


async def test_each_guest_is_a_new_user(anonymous_client, guest):
    other_guest = await sign_in_as_guest(anonymous_client)

    assert other_guest.user_id != guest.user_id


async def test_refresh_extends_the_same_users_session(client, guest):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=30)):
        body = (await client.post("/auth/refresh")).json()

    assert body["userId"] == str(guest.user_id)
    assert get_expiry(body["accessToken"]) > get_expiry(guest.access_token)


async def test_missing_token_is_unauthorized(anonymous_client):
    response = await anonymous_client.post("/auth/refresh")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_expired_token_is_unauthorized(client):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=91)):
        response = await client.post("/auth/refresh")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_secret_is_unauthorized(anonymous_client, guest):
    other_settings = AuthSettings(jwt_secret="x" * 32)
    token = encode_access_token(guest.user_id, datetime.now(UTC), other_settings)

    response = await refresh_with_token(anonymous_client, token)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_unsigned_token_is_unauthorized(anonymous_client, guest):
    claims = {"sub": str(guest.user_id), "exp": datetime.now(UTC) + timedelta(days=1)}

    response = await refresh_with_token(anonymous_client, jwt.encode(claims, None, "none"))

    assert response.status_code == 401


async def test_token_of_a_deleted_user_reports_account_deleted(client, database):
    async with database.begin() as session:
        await session.execute(delete(User))

    response = await client.post("/auth/refresh")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_short_jwt_secret_is_rejected():
    with pytest.raises(ValueError, match="jwt_secret"):
        AuthSettings(jwt_secret="secret")
