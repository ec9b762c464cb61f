from manhal.errors import ApiError, ErrorCode


class AudioUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.AUDIO_UNAVAILABLE
