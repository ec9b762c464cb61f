"""Signs in with the Apple stand-in, and builds sync requests."""

from uuid import UUID, uuid4

from tests.clients import SignedInUser


def build_credential(name):
    return {"identityToken": f"dev:{name}", "authorizationCode": "code", "nonce": uuid4().hex}


async def sign_in_with_apple(client, name="amina", headers=None):
    response = await client.post("/auth/apple", json=build_credential(name), headers=headers)
    body = response.raise_for_status().json()
    return SignedInUser(UUID(body["userId"]), body["accessToken"])


def build_change(record_id, data, **fields):
    return {
        "collection": "journal",
        "id": record_id,
        "changeId": uuid4().hex,
        "editCount": 1,
        "baseRevision": 0,
        "schemaVersion": 1,
        "data": data,
        **fields,
    }


async def post_sync(client, user, changes=(), cursor=0):
    body = {"cursor": cursor, "changes": list(changes)}
    return (await client.post("/sync", json=body, headers=user.headers)).raise_for_status().json()
