import asyncio

from fastapi import Response
from fastapi.responses import FileResponse

from manhal.audio.library import AudioFile


class Mp3Response(FileResponse):
    """Starlette's file response supplies `ETag`, `Range` and `If-Range`."""

    media_type = "audio/mpeg"
    # Each chunk costs a thread pool round trip, and most verses fit in one of this size.
    chunk_size = 512 * 1024


async def build_audio_response(
    file: AudioFile, if_none_match: str | None, is_range_request: bool
) -> Response:
    headers = {"X-Audio-Source": file.source, "Cache-Control": "private, max-age=86400"}
    status = file.path.stat()
    response = Mp3Response(
        file.path, media_type=Mp3Response.media_type, headers=headers, stat_result=status
    )
    etag = response.headers["ETag"]
    known_etags = [item.strip().removeprefix("W/") for item in (if_none_match or "").split(",")]
    if etag in known_etags or "*" in known_etags:
        return Response(status_code=304, headers={**headers, "ETag": etag})
    if is_range_request or status.st_size > Mp3Response.chunk_size:
        return response
    # One thread pool round trip, where streaming needs three and a task group.
    return Response(await asyncio.to_thread(file.path.read_bytes), headers=response.headers)
