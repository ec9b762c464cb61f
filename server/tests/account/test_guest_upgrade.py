import asyncio

import pytest

from tests.accounts import post_sync, sign_in_with_apple
from tests.billing.api_calls import verify_receipt
from tests.quota.calls import spend_calls


@pytest.fixture
async def subscribed_guest(client, guest, database):
    await verify_receipt(client, "apple", "dev:manhal.plus.monthly:1")
    await spend_calls(database, guest.user_id, 3)
    return guest


async def get_allowance(client, user):
    usage = (await client.get("/usage", headers=user.headers)).json()
    return usage["aiCalls"], usage["isSubscriber"]


async def test_first_sign_in_upgrades_the_guest(client, subscribed_guest):
    account = await sign_in_with_apple(client)

    assert account.user_id == subscribed_guest.user_id
    assert await get_allowance(client, account) == (3, True)
    assert (await post_sync(client, account))["cursor"] == 0


async def test_existing_account_takes_the_guests_subscription_and_usage(
    client, account, subscribed_guest
):
    merged_account = await sign_in_with_apple(client)

    assert merged_account.user_id == account.user_id
    assert await get_allowance(client, account) == (3, True)


async def test_merged_guests_token_does_not_report_a_deleted_account(
    client, account, subscribed_guest
):
    await sign_in_with_apple(client)

    assert await get_allowance(client, subscribed_guest) == (3, False)


async def test_invalid_guest_token_does_not_block_sign_in(anonymous_client, account):
    headers = {"Authorization": "Bearer expired"}

    assert (await sign_in_with_apple(anonymous_client, headers=headers)).user_id == account.user_id


async def test_one_apple_account_is_never_merged_into_another(anonymous_client, account):
    other_account = await sign_in_with_apple(anonymous_client, "bilal", account.headers)

    assert other_account.user_id != account.user_id


async def test_concurrent_first_sign_ins_share_one_account(anonymous_client):
    accounts = await asyncio.gather(*(sign_in_with_apple(anonymous_client) for _ in range(8)))

    assert len({account.user_id for account in accounts}) == 1
