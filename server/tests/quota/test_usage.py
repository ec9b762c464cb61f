from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.quota.calls import spend_calls


async def get_usage(client, timezone="UTC"):
    return (await client.get("/usage", headers={"X-Timezone": timezone})).json()


async def test_new_user_has_10_calls_until_local_midnight(client):
    zone = ZoneInfo("Asia/Jakarta")
    today = datetime.now(zone).date()

    assert await get_usage(client, zone.key) == {
        "date": today.isoformat(),
        "aiCalls": 0,
        "dailyLimit": 10,
        "isSubscriber": False,
        "resetsAt": f"{today}T17:00:00Z",
    }


@pytest.mark.parametrize("path", ["/test/generate", "/test/stream?token_count=1"])
async def test_call_over_quota_gets_429_with_top_level_fields(client, database, guest, path):
    await spend_calls(database, guest.user_id, 10)

    response = await client.post(path)

    assert response.status_code == 429
    assert response.json() == {
        "code": "quota_exceeded",
        "message": "The daily limit of 10 AI calls is reached.",
        "quota": True,
        "dailyLimit": 10,
        "resetsAt": (await get_usage(client))["resetsAt"],
        "isSubscriber": False,
    }


@pytest.mark.parametrize(("token_count", "expected_calls"), [(0, 0), (3, 1)])
async def test_stream_is_charged_at_its_first_token(client, token_count, expected_calls):
    await client.post("/test/stream", params={"token_count": token_count})

    assert (await get_usage(client))["aiCalls"] == expected_calls


@pytest.mark.parametrize("timezone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
async def test_changing_zone_does_not_reset_usage(client, database, guest, timezone):
    await spend_calls(database, guest.user_id, 10)
    usage = await get_usage(client)

    response = await client.post("/test/generate", headers={"X-Timezone": timezone})

    assert response.status_code == 429
    assert await get_usage(client, timezone) == usage


@pytest.mark.parametrize(("offset_seconds", "expected_calls"), [(-5, 0), (0, 10)])
async def test_quota_renews_at_the_reset(client, database, guest, offset_seconds, expected_calls):
    await spend_calls(database, guest.user_id, 10)
    resets_at = datetime.fromisoformat((await get_usage(client))["resetsAt"]).astimezone(UTC)

    with time_machine.travel(resets_at + timedelta(seconds=offset_seconds)):
        assert await spend_calls(database, guest.user_id, 11) == expected_calls
