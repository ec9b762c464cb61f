from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from manhal.analytics.models import EventCount, TrackedEvent
from manhal.analytics.service import purge_tracked_events
from manhal.jobs.job import JobContext


async def read_rows(database, *columns):
    async with database.begin() as session:
        return sorted(tuple(row) for row in await session.execute(select(*columns)))


async def test_events_are_counted_by_name_and_country(anonymous_client, database):
    body = {"events": ["appOpened", "chatOpened", "appOpened"], "country": "NG"}

    responses = [await anonymous_client.post("/events", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [202, 202]
    assert await read_rows(database, EventCount.name, EventCount.country, EventCount.count) == [
        ("appOpened", "NG", 4),
        ("chatOpened", "NG", 2),
    ]
    assert await read_rows(database, TrackedEvent.name) == []


@pytest.mark.parametrize(
    "fields", [{"events": ["2:255"]}, {"events": []}, {"country": "Lagos"}, {"advertisingId": "x"}]
)
async def test_free_text_is_refused(anonymous_client, fields):
    response = await anonymous_client.post("/events", json={"events": ["appOpened"]} | fields)

    assert response.status_code == 422


@pytest.mark.parametrize(("day_count", "is_kept"), [(89, True), (90, False)])
async def test_advertising_identifier_is_kept_for_90_days(
    anonymous_client, settings, dependencies, database, day_count, is_kept
):
    advertising_id = uuid4()
    body = {"events": ["appOpened"], "advertisingId": str(advertising_id)}
    await anonymous_client.post("/events", json=body)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
        await purge_tracked_events(JobContext(settings, dependencies))

    expected_rows = [(advertising_id,)] if is_kept else []
    assert await read_rows(database, TrackedEvent.advertising_id) == expected_rows
