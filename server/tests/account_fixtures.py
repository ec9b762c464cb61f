"""Fixtures for tests that need an Apple account. A domain's `conftest.py` imports them."""

from dataclasses import replace

import pytest

from dev.apple_sign_in import DevAppleSignIn
from dev.stores import DEV_STORE_GATEWAYS
from manhal.auth.apple.errors import AppleUnavailableError
from tests.accounts import sign_in_with_apple


class RecordingAppleSignIn(DevAppleSignIn):
    def __init__(self):
        self.revoked_tokens = []
        self.is_available = True

    async def revoke_grant(self, refresh_token):
        if not self.is_available:
            raise AppleUnavailableError("is_available is false")
        self.revoked_tokens.append(refresh_token)


class RecordingJobQueue:
    def __init__(self):
        self.jobs = []

    async def enqueue(self, job_name, *ids):
        self.jobs.append((job_name, *ids))
        return True


@pytest.fixture
def apple_sign_in():
    return RecordingAppleSignIn()


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def dependencies(dependencies, apple_sign_in, job_queue):
    return replace(
        dependencies,
        apple_sign_in=apple_sign_in,
        job_queue=job_queue,
        store_gateways=DEV_STORE_GATEWAYS,
    )


@pytest.fixture
async def account(anonymous_client):
    """A user who signed in with Apple, with `user_id` and `headers`."""
    return await sign_in_with_apple(anonymous_client)
