from dataclasses import replace
from typing import Annotated

import pytest
from pydantic import Field

from dev.database import render_url
from manhal.app import MEBIBYTE, create_app
from manhal.database.engine import Database
from manhal.database.settings import DatabaseSettings
from manhal.http.timezone import ClientTimezone
from manhal.schemas import ApiModel, SafeText
from tests.clients import create_client

JSON_HEADERS = {"Content-Type": "application/json"}


class Note(ApiModel):
    note_text: Annotated[SafeText, Field(max_length=5)]


@pytest.fixture
def app(app):
    @app.post("/notes")
    async def echo_note(note: Note) -> Note:
        return note

    @app.post("/crash")
    async def raise_with_note(note: Note):
        raise RuntimeError(note.note_text)

    @app.get("/zone")
    async def get_zone_name(zone: ClientTimezone):
        return zone.key

    return app


async def test_unknown_path_uses_the_error_format(client):
    response = await client.get("/missing")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_invalid_field_is_named_without_its_value(client):
    response = await client.post("/notes", json={"noteText": "private text"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert "noteText" in response.json()["message"]
    assert "private" not in response.text


async def test_length_counts_code_points(client):
    response = await client.post("/notes", json={"noteText": "😀" * 5})

    assert response.json() == {"noteText": "😀" * 5}


@pytest.mark.parametrize(
    "body",
    [
        rb'{"noteText":"\u0000"}',
        rb'{"noteText":"\ud83d"}',
        b'{"noteText":"\xff"}',
        b"{",
        b"[" * 9999,
    ],
)
async def test_unusable_body_is_an_invalid_request(client, body):
    response = await client.post("/notes", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_declared_oversized_body_is_refused(client):
    response = await client.post("/notes", content=b" " * (MEBIBYTE + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 65536

    response = await client.post("/notes", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_crash_is_logged_without_its_message(client, read_logs):
    response = await client.post("/crash", json={"noteText": "qwxyz"})

    logs = read_logs()
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "RuntimeError" in logs
    assert "qwxyz" not in logs


async def test_request_log_holds_the_route_template_and_no_token(client, guest, read_logs):
    await client.get("/audio/2/999.mp3")

    logs = read_logs()
    assert '"/audio/{surah}/{ayah}.mp3"' in logs
    assert guest.access_token not in logs


async def test_health_is_ok_with_a_database(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_unusable_database_is_service_unavailable(settings, dependencies):
    url = settings.database.sqlalchemy_url.set(database="manhal_absent")
    database = Database(DatabaseSettings(url=render_url(url)))

    async with create_client(
        create_app(settings, replace(dependencies, database=database))
    ) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_timezone_defaults_to_utc(client):
    assert (await client.get("/zone")).json() == "UTC"


@pytest.mark.parametrize("name", ["Mars/Olympus", "Asia", "../UTC"])
async def test_unknown_timezone_is_an_invalid_request(client, name):
    assert (await client.get("/zone", headers={"X-Timezone": name})).status_code == 422
