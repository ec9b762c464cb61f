"""Fixtures that every domain shares.

A domain's own `conftest.py` overrides `settings` or `dependencies` with `dataclasses.replace`.
"""

import logging

import hypothesis
import pytest

from dev.database import create_temporary_database
from dev.settings import CORPUS_DIRECTORY, LIFTED_RATE_LIMITS, SEARCH_SETTINGS
from manhal.app import create_app
from manhal.auth.settings import AuthSettings
from manhal.corpus.corpus import Corpus
from manhal.corpus.settings import CorpusSettings
from manhal.database.base import load_metadata
from manhal.dependencies import build_dependencies
from manhal.generation.settings import LlmSettings
from manhal.logs import configure_logging
from manhal.settings import Settings
from tests.clients import create_client, sign_in_as_guest
from tests.generation.model_server import run_model_server

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")
# structlog's default renderer takes seconds to print an exception.
configure_logging()


@pytest.fixture(scope="session")
def corpus():
    return Corpus(CORPUS_DIRECTORY)


@pytest.fixture(scope="session")
def database_settings():
    with create_temporary_database() as database_settings:
        yield database_settings


@pytest.fixture(scope="session")
def base_settings(database_settings):
    return Settings(
        auth=AuthSettings(jwt_secret="test-secret-of-at-least-32-characters"),
        corpus=CorpusSettings(directory=CORPUS_DIRECTORY),
        database=database_settings,
        llm=LlmSettings(base_url=None, model=None),
        rate_limit=LIFTED_RATE_LIMITS,
        search=SEARCH_SETTINGS,
    )


@pytest.fixture
def settings(base_settings):
    return base_settings


@pytest.fixture(scope="session")
async def base_dependencies(base_settings):
    dependencies = build_dependencies(base_settings)
    yield dependencies
    await dependencies.database.close()


@pytest.fixture
async def database(base_dependencies):
    """Transactions really commit, so concurrency is real. Every table is emptied afterwards."""
    database = base_dependencies.database
    yield database
    async with database.begin() as session:
        for table in reversed(load_metadata().sorted_tables):
            await session.execute(table.delete())


@pytest.fixture
def dependencies(base_dependencies, database):
    return base_dependencies


@pytest.fixture
def app(settings, dependencies):
    return create_app(settings, dependencies)


@pytest.fixture
async def anonymous_client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def guest(anonymous_client):
    """A signed-in guest, with `user_id` and `headers`."""
    return await sign_in_as_guest(anonymous_client)


@pytest.fixture
async def client(app, guest):
    """A client that sends the token of `guest`."""
    async with create_client(app, guest.headers) as client:
        yield client


@pytest.fixture
async def model_server():
    async with run_model_server() as model_server:
        yield model_server


@pytest.fixture
def read_logs(capsys):
    """Return a function that reads what the production logging wrote."""
    handlers = logging.root.handlers[:]
    configure_logging()
    yield lambda: "".join(capsys.readouterr())
    logging.root.handlers = handlers
