from datetime import UTC, datetime

import pytest

from dev.api_process import build_environment
from manhal.quota.reservation import RESERVATION_LIFETIME


@pytest.fixture
def environment(settings):
    """The variables of a process that shares the test's database and tokens."""
    secret = settings.auth.jwt_secret.get_secret_value()
    return build_environment(settings.database) | {"JWT_SECRET": secret}


@pytest.fixture
def expire_leases(time_machine):
    return lambda: time_machine.move_to(datetime.now(UTC) + RESERVATION_LIFETIME)
