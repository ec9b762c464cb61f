"""Runs the production entry point in its own process, for benchmarks and fault tests."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from dev.settings import CORPUS_DIRECTORY, LIFTED_RATE, SEARCH_SETTINGS
from manhal.database.settings import DatabaseSettings

# Covers a build of the search index.
STARTUP_TIMEOUT_SECONDS = 300


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    url: str


def build_environment(database: DatabaseSettings) -> dict[str, str]:
    return {
        **{name: value for name, value in os.environ.items() if not name.startswith("LLM_")},
        "CORPUS_DIRECTORY": str(CORPUS_DIRECTORY),
        "DATABASE_URL": database.url.get_secret_value(),
        "JWT_SECRET": secrets.token_urlsafe(48),
        "RATE_LIMIT_PER_ADDRESS": LIFTED_RATE,
        "RATE_LIMIT_PER_USER": LIFTED_RATE,
        "RATE_LIMIT_SIGN_IN": LIFTED_RATE,
        "REPORTS_RATE_PER_USER": LIFTED_RATE,
        "SEARCH_INDEX_DIRECTORY": str(SEARCH_SETTINGS.index_directory),
    }


@contextmanager
def run_api_process(environment: Mapping[str, str], worker_count: int = 1) -> Iterator[ApiProcess]:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    command = [sys.executable, "-m", "manhal", "serve", f"--port={port}"]
    with subprocess.Popen(
        [*command, f"--workers={worker_count}"], env=environment, stdout=subprocess.DEVNULL
    ) as process:
        try:
            api = ApiProcess(process, f"http://127.0.0.1:{port}")
            wait_until_healthy(api)
            yield api
        finally:
            process.terminate()


def wait_until_healthy(api: ApiProcess) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx.Client(base_url=api.url, trust_env=False) as client:
        while api.process.poll() is None and time.monotonic() < deadline:
            try:
                client.get("/health").raise_for_status()
            except httpx.TransportError:
                time.sleep(0.1)
            else:
                return
    raise RuntimeError(f"the server at {api.url} did not start")
