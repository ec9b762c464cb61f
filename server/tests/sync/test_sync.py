import asyncio
import json

import pytest
from sqlalchemy import select

from manhal.sync import repository
from manhal.sync.models import SyncRecord
from tests.accounts import build_change, post_sync


@pytest.fixture
def sync(anonymous_client, account):
    return lambda *changes, cursor=0: post_sync(anonymous_client, account, changes, cursor)


def list_statuses(response):
    return [result["status"] for result in response["results"]]


def list_data(response):
    return [record["data"] for record in response["changes"]]


async def test_change_reaches_another_device(sync):
    await sync(build_change("1", {"body": "صبر 🌙 \x00"}, schemaVersion=2))

    assert (await sync())["changes"] == [
        {
            "collection": "journal",
            "id": "1",
            "revision": 1,
            "schemaVersion": 2,
            "data": {"body": "صبر 🌙 \x00"},
        }
    ]


async def test_sender_receives_earlier_changes_but_not_its_own(sync):
    await sync(build_change("1", {"body": "earlier"}))

    response = await sync(build_change("2", {"body": "own"}))

    assert (list_data(response), response["cursor"]) == ([{"body": "earlier"}], 2)


async def test_repeated_change_is_applied_once(sync):
    change = build_change("1", {"body": "text"})
    first_response = await sync(change)

    second_response = await sync(change)

    assert second_response["results"] == first_response["results"]
    assert second_response["cursor"] == 1


async def test_concurrent_edit_gets_the_current_record(sync):
    await sync(build_change("1", {"body": "first"}))

    [result] = (await sync(build_change("1", {"body": "second"}), cursor=1))["results"]

    assert (result["status"], result["current"]["data"]) == ("conflict", {"body": "first"})


async def test_further_edit_after_a_lost_response_is_no_conflict(sync):
    change = build_change("1", {"body": "first"})
    await sync(change)

    response = await sync(change | {"editCount": 2, "data": {"body": "second"}})

    assert list_statuses(response) == ["accepted"]


async def test_late_duplicate_does_not_restore_a_deleted_record(sync):
    change = build_change("1", {"body": "text"})
    await sync(change)
    await sync(build_change("1", None, baseRevision=1))

    response = await sync(change)

    assert (list_statuses(response), list_data(response)) == (["superseded"], [None])


@pytest.mark.parametrize("versions", [[None, {"body": "edit"}], [{"body": "edit"}, None]])
async def test_edit_beats_a_concurrent_delete_in_either_order(sync, versions):
    await sync(build_change("1", {"body": "original"}))

    for data in versions:
        await sync(build_change("1", data, baseRevision=1))

    assert list_data(await sync()) == [{"body": "edit"}]


async def test_tombstone_holds_no_content(sync, database):
    await sync(build_change("1", {"body": "text"}))

    await sync(build_change("1", None, baseRevision=1))

    async with database.begin() as session:
        assert list(await session.scalars(select(SyncRecord.data))) == [None]


@pytest.mark.parametrize(
    "fields",
    [
        {"collection": "worries"},
        {"collection": "profile", "data": {"worries": "my exam"}},
        {"data": {"body": "x" * 70_000}},
        {"data": {"body": "\ud800"}},
        {"data": {"number": float("inf")}},
        {"data": json.loads('{"a":' * 230 + "1" + "}" * 230)},
    ],
    ids=["worries", "worries field", "oversized", "lone surrogate", "infinity", "deep nesting"],
)
async def test_rejected_change_is_not_stored_and_blocks_no_other(
    anonymous_client, account, sync, fields
):
    changes = [build_change("1", {"body": "text"}) | fields, build_change("2", {"body": "kept"})]

    response = await anonymous_client.post(
        "/sync",
        content=json.dumps({"cursor": 0, "changes": changes}),
        headers=account.headers | {"Content-Type": "application/json"},
    )

    assert list_statuses(response.json()) == ["rejected", "accepted"]
    assert list_data(await sync()) == [{"body": "kept"}]


@pytest.mark.parametrize(("limit_name", "limit"), [("PAGE_RECORD_COUNT", 2), ("PAGE_BYTES", 20)])
async def test_pages_hold_every_record_once(sync, monkeypatch, limit_name, limit):
    monkeypatch.setattr(repository, limit_name, limit)
    await sync(*(build_change(str(index), {"index": index}) for index in range(4)))

    pages = [await sync(build_change("4", {"index": 4}))]
    while pages[-1]["hasMore"]:
        pages.append(await sync(cursor=pages[-1]["cursor"]))

    indexes = [[data["index"] for data in list_data(page)] for page in pages]
    assert indexes == [[0, 1], [2, 3], [4]]


async def test_concurrent_requests_get_consecutive_revisions(sync):
    responses = await asyncio.gather(*(sync(build_change(str(index), {})) for index in range(20)))

    assert sorted(each["results"][0]["revision"] for each in responses) == list(range(1, 21))


async def test_guest_cannot_sync(client):
    response = await client.post("/sync", json={"cursor": 0, "changes": []})

    assert (response.status_code, response.json()["code"]) == (403, "sign_in_required")
