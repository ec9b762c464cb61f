"""A client for a self-hosted chat-completions server: llama.cpp, Ollama or vLLM."""

import asyncio
import time
from collections.abc import AsyncGenerator, Iterator, Sequence
from contextlib import contextmanager
from typing import TypeVar

import httpx2
import openai
from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel, Field

from manhal.generation.errors import GenerationError
from manhal.generation.settings import LlmSettings

Output = TypeVar("Output", bound=BaseModel)
Messages = Sequence[ChatCompletionMessageParam]

CONNECT_TIMEOUT_SECONDS = 5
TEMPERATURE = 0.6


# The openai package does not validate responses. These models hold the fields that are used,
# which leaves out a model's reasoning.
class MessageContent(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    message: MessageContent = MessageContent()
    delta: MessageContent = MessageContent()
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class CompletionChunk(BaseModel):
    # The usage chunk has no choices.
    choices: list[Choice]


class LlmClient:
    """Every failure, a truncated answer included, is raised as `GenerationError`."""

    def __init__(self, settings: LlmSettings) -> None:
        if settings.base_url is None or settings.model is None:
            raise ValueError("LlmClient requires settings.base_url and settings.model")
        self.model = settings.model
        self._settings = settings
        self._completions = openai.AsyncOpenAI(
            base_url=str(settings.base_url),
            # Without an explicit key the package would send OPENAI_API_KEY to this server.
            api_key=settings.api_key.get_secret_value() if settings.api_key else "none",
            timeout=openai.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            max_retries=0,
        ).chat.completions

    async def complete_json(
        self, messages: Messages, output_type: type[Output], max_tokens: int
    ) -> Output:
        """Return the model's answer, constrained to and validated against `output_type`."""
        with translate_failures():
            async with asyncio.timeout(self._settings.timeout_seconds):
                response = await self._completions.with_raw_response.create(
                    model=self.model,
                    messages=messages,
                    max_tokens=max_tokens,
                    temperature=TEMPERATURE,
                    response_format={
                        "type": "json_schema",
                        "json_schema": {
                            "name": output_type.__name__,
                            "strict": True,
                            "schema": output_type.model_json_schema(),
                        },
                    },
                )
            choice = Completion.model_validate_json(response.content).choices[0]
            check_finish_reason(choice.finish_reason)
            return output_type.model_validate_json(choice.message.content or "")

    async def stream_text(self, messages: Messages, max_tokens: int) -> AsyncGenerator[str, None]:
        """Yield the answer's fragments. Closing the generator cancels the upstream request."""
        deadline = time.monotonic() + self._settings.timeout_seconds

        def limit_wait() -> asyncio.Timeout:
            remaining_seconds = deadline - time.monotonic()
            return asyncio.timeout(min(self._settings.idle_timeout_seconds, remaining_seconds))

        finish_reason = None
        with translate_failures():
            async with limit_wait():
                stream = await self._completions.create(
                    model=self.model,
                    messages=messages,
                    max_tokens=max_tokens,
                    temperature=TEMPERATURE,
                    stream=True,
                )
            async with stream:
                while True:
                    # A timeout must not span a yield, or it would cancel the consumer's code.
                    async with limit_wait():
                        chunk = await anext(stream, None)
                    if chunk is None:
                        break
                    for choice in CompletionChunk.model_validate(
                        chunk, from_attributes=True
                    ).choices:
                        finish_reason = choice.finish_reason or finish_reason
                        if choice.delta.content:
                            yield choice.delta.content
        check_finish_reason(finish_reason)


def check_finish_reason(finish_reason: str | None) -> None:
    if finish_reason == "length":
        raise GenerationError("The model's answer was truncated at max_tokens.")
    if finish_reason != "stop":
        raise GenerationError("The model's answer ended without finish_reason 'stop'.")


@contextmanager
def translate_failures() -> Iterator[None]:
    """Raise `GenerationError` with a fixed message, since a server's error can quote the prompt."""
    try:
        yield
    except (TimeoutError, openai.APITimeoutError) as error:
        raise GenerationError("The model server timed out.") from error
    except openai.APIStatusError as error:
        raise GenerationError(f"The model server answered {error.status_code}.") from error
    except (openai.APIConnectionError, httpx2.HTTPError) as error:
        raise GenerationError("The connection to the model server failed.") from error
    except openai.OpenAIError as error:
        raise GenerationError("The model server reported an error.") from error
    except ValueError as error:
        raise GenerationError("The model's answer does not match its schema.") from error
