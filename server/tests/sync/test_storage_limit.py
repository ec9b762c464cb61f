import pytest

from manhal.sync import storage_limit
from tests.accounts import build_change, post_sync

LARGE_DATA = {"body": "a" * 2000}


@pytest.fixture
async def post_changes(anonymous_client, account, monkeypatch):
    """Return the statuses of changes to an account that has no room for a second large record."""
    monkeypatch.setattr(storage_limit, "MAX_ACCOUNT_BYTES", 4000)

    async def post_changes(*changes):
        results = (await post_sync(anonymous_client, account, changes))["results"]
        return [result["status"] for result in results]

    await post_changes(build_change("first", LARGE_DATA))
    return post_changes


async def test_change_over_the_limit_is_rejected_alone(post_changes):
    statuses = await post_changes(build_change("large", LARGE_DATA), build_change("small", {}))

    assert statuses == ["rejected", "accepted"]


async def test_edit_counts_only_its_growth(post_changes):
    assert await post_changes(build_change("first", LARGE_DATA, baseRevision=1)) == ["accepted"]


async def test_deletion_frees_space(post_changes):
    await post_changes(build_change("first", None, baseRevision=1))

    assert await post_changes(build_change("large", LARGE_DATA)) == ["accepted"]
