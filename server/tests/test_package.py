"""The wheel, built and installed offline outside the checkout."""

import subprocess
import sys
from zipfile import ZipFile

import httpx
import pytest

from dev.api_process import build_environment, run_api_process
from dev.database import create_empty_database
from dev.settings import SERVER_DIRECTORY
from tests.clients import sign_in_as_guest
from tests.faults.calls import is_ai_call_answered


def run_module(*arguments, environment=None):
    subprocess.run([sys.executable, "-m", *arguments], check=True, env=environment)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    run_module("build", "--wheel", "--no-isolation", "--outdir", output_directory, SERVER_DIRECTORY)
    return next(output_directory.glob("*.whl"))


@pytest.fixture
def installed_api(wheel_path, tmp_path, monkeypatch):
    run_module("pip", "install", "--no-index", "--no-deps", "--target", tmp_path, wheel_path)
    # `python -m` imports from the working directory first.
    monkeypatch.chdir(tmp_path)
    with create_empty_database() as database:
        environment = build_environment(database)
        run_module("manhal", "migrate", environment=environment)
        with run_api_process(environment) as api:
            yield api


def test_wheel_holds_only_the_server_package(wheel_path):
    paths = [name.split("/") for name in ZipFile(wheel_path).namelist()]

    assert {path[0] for path in paths if not path[0].endswith(".dist-info")} == {"manhal"}
    assert [path for path in paths if {"benchmarks", "dev", "tests"} & set(path)] == []


async def test_installed_wheel_migrates_and_serves_a_daily_verse(installed_api):
    async with httpx.AsyncClient(base_url=installed_api.url, trust_env=False) as client:
        client.headers.update((await sign_in_as_guest(client)).headers)

        assert await is_ai_call_answered(client, "/daily")
