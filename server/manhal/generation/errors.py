from manhal.errors import ApiError, ErrorCode


class GenerationError(ApiError):
    """The generator produced nothing usable. The message is logged, so it quotes no text."""

    status_code = 503
    code = ErrorCode.GENERATION_FAILED
