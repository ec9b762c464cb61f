from fastapi import Response
from fastapi.responses import FileResponse

from manhal.audio.library import AudioFile


class Mp3Response(FileResponse):
    """Starlette's file response supplies `ETag`, `Range` and `If-Range`."""

    media_type = "audio/mpeg"
    # Each chunk costs a thread pool round trip, and most verses fit in one of this size.
    chunk_size = 512 * 1024


def build_audio_response(file: AudioFile, if_none_match: str | None) -> Response:
    headers = {"X-Audio-Source": file.source, "Cache-Control": "private, max-age=86400"}
    response = Mp3Response(
        file.path, media_type=Mp3Response.media_type, headers=headers, stat_result=file.path.stat()
    )
    etag = response.headers["ETag"]
    known_etags = [item.strip().removeprefix("W/") for item in (if_none_match or "").split(",")]
    if etag in known_etags or "*" in known_etags:
        return Response(status_code=304, headers={**headers, "ETag": etag})
    return response
