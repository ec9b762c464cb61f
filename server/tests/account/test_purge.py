from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from manhal.account.purge import purge_inactive_guests, purge_used_nonces
from manhal.auth.models import UsedNonce, User
from manhal.jobs.job import JobContext
from tests.billing.api_calls import verify_receipt


@pytest.fixture
def run_job_later(settings, dependencies, database):
    async def run_job_later(job, day_count, column=User.id):
        """Return the values of `column` that remain."""
        with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
            await job(JobContext(settings, dependencies))
        async with database.begin() as session:
            return list(await session.scalars(select(column)))

    return run_job_later


async def test_long_inactive_guest_is_purged_and_an_account_is_not(guest, account, run_job_later):
    assert await run_job_later(purge_inactive_guests, 181) == [account.user_id]


async def test_guest_is_kept_for_90_days_after_the_token_expires(guest, run_job_later):
    assert await run_job_later(purge_inactive_guests, 179) == [guest.user_id]


async def test_guest_with_a_subscription_is_kept(client, guest, run_job_later):
    await verify_receipt(client, "apple", "dev:manhal.plus.yearly:1")

    assert await run_job_later(purge_inactive_guests, 181) == [guest.user_id]


async def test_guest_whose_subscription_ended_long_ago_is_purged(client, run_job_later):
    await verify_receipt(client, "apple", "dev:manhal.plus.monthly:1")

    assert await run_job_later(purge_inactive_guests, 181) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(1, 1), (3, 0)])
async def test_used_nonce_is_kept_for_two_days(account, run_job_later, day_count, expected_count):
    digests = await run_job_later(purge_used_nonces, day_count, UsedNonce.digest)

    assert len(digests) == expected_count
