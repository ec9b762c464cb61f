import pytest
from sqlalchemy import update

from manhal.account.revocation import REVOKE_GRANT_JOB, revoke_grant, revoke_pending_grants
from manhal.auth.models import User
from manhal.database.base import load_metadata
from manhal.jobs.job import JobContext
from manhal.quota.models import QuotaUsage
from tests.account.sample_rows import insert_user_rows, list_filled_tables
from tests.accounts import build_change, post_sync, sign_in_with_apple


@pytest.fixture
def job_context(settings, dependencies):
    return JobContext(settings, dependencies)


async def delete_account(client, user):
    assert (await client.delete("/account", headers=user.headers)).status_code == 204


async def test_no_table_keeps_a_row_of_the_user(client, guest, database, job_context):
    async with database.begin() as session:
        filled_tables = await insert_user_rows(session, guest.user_id)
        await session.execute(update(QuotaUsage).values(timezone="UTC"))
        assert await list_filled_tables(session) == filled_tables

    await delete_account(client, guest)
    await revoke_pending_grants(job_context)

    async with database.begin() as session:
        # A subscription's store state outlives the account, unlinked.
        assert await list_filled_tables(session) == {"subscriptions"}
        assert await list_filled_tables(session, str(guest.user_id)) == set()


def test_every_user_id_column_has_a_foreign_key():
    columns = [column for table in load_metadata().sorted_tables for column in table.columns]

    assert [str(each) for each in columns if "user_id" in each.name and not each.foreign_keys] == []


async def test_deletion_erases_a_guest_that_was_merged_into_the_account(
    account, client, guest, database
):
    await sign_in_with_apple(client)

    await delete_account(client, account)

    async with database.begin() as session:
        assert await session.get(User, guest.user_id) is None


async def test_deletion_leaves_other_users_records(anonymous_client, account):
    other_account = await sign_in_with_apple(anonymous_client, "bilal")
    await post_sync(anonymous_client, other_account, [build_change("1", {"body": "kept"})])

    await delete_account(anonymous_client, account)

    assert len((await post_sync(anonymous_client, other_account))["changes"]) == 1


async def test_deleted_accounts_token_stays_ended_after_a_new_sign_in(anonymous_client, account):
    await delete_account(anonymous_client, account)
    await sign_in_with_apple(anonymous_client)

    response = await anonymous_client.get("/usage", headers=account.headers)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_queued_job_revokes_the_apple_grant_once(
    anonymous_client, account, job_queue, apple_sign_in, job_context
):
    await delete_account(anonymous_client, account)
    [(job_name, revocation_id)] = job_queue.jobs

    await revoke_grant(job_context, revocation_id)
    await revoke_grant(job_context, revocation_id)

    assert job_name == REVOKE_GRANT_JOB.name
    assert apple_sign_in.revoked_tokens == ["refresh-dev:amina"]


async def test_revocation_is_retried_after_an_outage(
    anonymous_client, account, apple_sign_in, job_context
):
    apple_sign_in.is_available = False
    await delete_account(anonymous_client, account)
    await revoke_pending_grants(job_context)

    apple_sign_in.is_available = True
    await revoke_pending_grants(job_context)

    assert apple_sign_in.revoked_tokens == ["refresh-dev:amina"]
