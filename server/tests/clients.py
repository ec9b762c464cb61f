from dataclasses import dataclass
from uuid import UUID

import httpx


@dataclass(frozen=True)
class SignedInUser:
    user_id: UUID
    access_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def create_client(app, headers=None):
    transport = httpx.ASGITransport(app)
    return httpx.AsyncClient(transport=transport, base_url="http://manhal.test", headers=headers)


async def sign_in_as_guest(client):
    body = (await client.post("/auth/guest", json={})).raise_for_status().json()
    return SignedInUser(UUID(body["userId"]), body["accessToken"])
