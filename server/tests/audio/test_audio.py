import asyncio

import pytest

from manhal.audio.origin import format_origin_url
from manhal.audio.settings import AudioSettings
from tests.loopback import Reply

URL = "/audio/2/153.mp3"
BAD_REPLIES = {
    "error status": Reply([b"ID3\x03" * 500], status=500),
    "error page with status 200": Reply([b"<html>" * 500], content_type="audio/mpeg"),
    "empty body": Reply([], content_type="audio/mpeg"),
    "dropped connection": Reply([b"ID3\x03" * 500], content_type="audio/mpeg", ending="abort"),
}


async def test_miss_is_downloaded_and_served_as_recitation(client, origin, mp3):
    response = await client.get(URL)

    assert origin.paths == ["/002153.mp3"]
    assert response.content == mp3
    assert response.headers["Content-Type"] == "audio/mpeg"
    assert response.headers["X-Audio-Source"] == "recitation"


async def test_file_in_the_directory_needs_no_download(client, origin, audio_directory):
    (audio_directory / "002153.mp3").write_bytes(b"stored")

    response = await client.get(URL)

    assert (response.content, origin.paths) == (b"stored", [])


async def test_simultaneous_misses_share_one_download(client, origin, mp3):
    responses = await asyncio.gather(*(client.get(URL) for _ in range(20)))

    assert {response.content for response in responses} == {mp3}
    assert len(origin.paths) == 1


async def test_cancelled_request_does_not_cancel_a_shared_download(audio_library, mp3):
    first, second = (asyncio.create_task(audio_library.get_file("2:153")) for _ in range(2))
    await asyncio.sleep(0)

    first.cancel()

    assert (await second).path.read_bytes() == mp3


async def test_range_returns_part_of_the_file(client, mp3):
    response = await client.get(URL, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, mp3[100:200])
    assert response.headers["Content-Range"] == f"bytes 100-199/{len(mp3)}"


async def test_current_etag_returns_not_modified(client):
    etag = (await client.get(URL)).headers["ETag"]

    response = await client.get(URL, headers={"If-None-Match": f'"other", W/{etag}'})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("path", ["2/287", "115/1", "0/1", "1/0", "-1/1"])
async def test_verse_that_does_not_exist_is_not_found(client, origin, path):
    response = await client.get(f"/audio/{path}.mp3")

    assert (response.status_code, origin.paths) == (404, [])


@pytest.mark.parametrize("case", BAD_REPLIES)
async def test_bad_origin_reply_is_never_cached(client, origin, audio_directory, case):
    origin.reply = BAD_REPLIES[case]

    response = await client.get(URL)

    assert (response.status_code, response.json()["code"]) == (503, "audio_unavailable")
    assert list(audio_directory.iterdir()) == []


async def test_failed_download_is_tried_again(client, origin, mp3):
    origin.reply = BAD_REPLIES["error status"]
    await client.get(URL)
    origin.reply = Reply([mp3])

    assert (await client.get(URL)).content == mp3


async def test_unwritable_directory_is_reported(client, audio_directory):
    audio_directory.rmdir()
    audio_directory.touch()

    response = await client.get(URL)

    assert (response.status_code, response.json()["code"]) == (503, "audio_unavailable")


async def test_audio_requires_a_token(anonymous_client):
    assert (await anonymous_client.get(URL)).status_code == 401


def test_origin_template_can_number_verses_through_the_mushaf():
    assert format_origin_url("/{number}.mp3", "2:1") == "/8.mp3"


@pytest.mark.parametrize(
    "origin_url", ["http://audio.test/{surah}.mp3", "http://audio.test/{verse}", "/{number}.mp3"]
)
def test_origin_template_that_cannot_address_each_verse_is_rejected(tmp_path, origin_url):
    with pytest.raises(ValueError, match="AUDIO_ORIGIN_URL must"):
        AudioSettings(directory=tmp_path, origin_url=origin_url)
