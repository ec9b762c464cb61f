"""JSON logs on standard output, free of user text and tokens."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keep an exception's type and frames. Its message can quote user text, so it is dropped."""
    exception = event.pop("exc_info", None)
    if isinstance(exception, tuple):
        exception = exception[1]
    if isinstance(exception, BaseException):
        event["exception_type"] = type(exception).__qualname__
        event["frames"] = [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(exception.__traceback__)
        ]
    return event


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors, wrapper_class=structlog.make_filtering_bound_logger(logging.INFO)
    )
    # Libraries log URLs and request bodies below WARNING.
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
