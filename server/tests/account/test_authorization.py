"""Covers every operation in the OpenAPI file, so that a new route is tested unasked."""

import json
import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import Text, cast, literal_column, select

from dev.openapi import OPENAPI_PATH
from manhal.auth.settings import AuthSettings
from manhal.auth.tokens import encode_access_token
from manhal.database.base import load_metadata
from tests.accounts import build_change, post_sync, sign_in_with_apple

PATHS = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in PATHS.items()
    for method, operation in operations.items()
}
PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/apple",
    "POST /auth/guest",
    "POST /events",
    "POST /purchase/notifications/apple",
    "POST /purchase/notifications/google",
}
AUTHENTICATED_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
PRIVATE_TEXT = "a private journal entry"
TODAY = str(datetime.now(UTC).date())
READER = {"language": "en", "knowledgeLevel": "beginner"}
# A valid request for each operation that has a body or a query.
REQUESTS = {
    "GET /related-verses": {"params": {"verseKey": "2:153"}},
    "POST /chat": {"json": {"message": "What is patience?", **READER}},
    "POST /commentary": {"json": {"verseKey": "2:153", "level": "beginner", "language": "en"}},
    "POST /daily": {"json": {"date": TODAY, "topics": [], **READER}},
    "POST /purchase/verify": {"json": {"store": "apple", "receipt": "dev:manhal.plus.yearly:2"}},
    "POST /reports": {"data": {"reason": "other", "text": "A generated text."}},
    "POST /search": {"json": {"query": "patience", "language": "en", "limit": 5}},
    "POST /sync": {"json": {"cursor": 0, "changes": [build_change("1", None, baseRevision=1)]}},
}


async def call_operation(client, name, token):
    method, path = name.split()
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    url = re.sub(r"\{\w+\}", "1", path)
    return await client.request(method, url, headers=headers, **REQUESTS.get(name, {}))


async def read_user_rows(database, user_id):
    async with database.begin() as session:
        rows = set()
        for table in load_metadata().sorted_tables:
            row_text = cast(literal_column(table.name), Text)
            query = select(row_text).select_from(table).where(row_text.contains(str(user_id)))
            rows.update(await session.scalars(query))
        return rows


@pytest.mark.parametrize("name", AUTHENTICATED_OPERATIONS)
@pytest.mark.parametrize("token_kind", ["missing", "expired", "forged"])
async def test_operation_needs_a_valid_token(anonymous_client, account, settings, name, token_kind):
    now = datetime.now(UTC)
    tokens = {
        "missing": None,
        "expired": encode_access_token(account.user_id, now - timedelta(days=91), settings.auth),
        "forged": encode_access_token(account.user_id, now, AuthSettings(jwt_secret="x" * 32)),
    }

    response = await call_operation(anonymous_client, name, tokens[token_kind])

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("name", AUTHENTICATED_OPERATIONS)
async def test_operation_neither_reads_nor_changes_another_users_records(
    anonymous_client, account, database, name
):
    await post_sync(anonymous_client, account, [build_change("1", {"body": PRIVATE_TEXT})])
    await call_operation(anonymous_client, "POST /daily", account.access_token)
    receipt = {"store": "apple", "receipt": "dev:manhal.plus.monthly:1"}
    await anonymous_client.post("/purchase/verify", json=receipt, headers=account.headers)
    rows = await read_user_rows(database, account.user_id)
    other_account = await sign_in_with_apple(anonymous_client, "bilal")

    response = await call_operation(anonymous_client, name, other_account.access_token)

    assert response.status_code != 422, f"add a valid request for {name} to REQUESTS"
    assert not re.search(f"{PRIVATE_TEXT}|{account.user_id}|plus.monthly", response.text)
    assert await read_user_rows(database, account.user_id) == rows
