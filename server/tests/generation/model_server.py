"""A scripted chat-completions server on the loopback interface."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from manhal.generation.settings import LlmSettings

DONE_EVENT = b"data: [DONE]\n\n"


@dataclass
class Reply:
    """`ending` is "close", "stall" (until the client disconnects) or "abort" (mid-body)."""

    parts: list[bytes]
    status: int = 200
    content_type: str = "application/json"
    ending: str = "close"


def build_json_reply(body, status=200):
    return Reply([json.dumps(body).encode()], status)


def build_completion_reply(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return build_json_reply({"choices": [{"message": message, "finish_reason": finish_reason}]})


def build_error_reply(status, error_type):
    return build_json_reply({"error": {"code": status, "type": error_type, "message": "…"}}, status)


def encode_event(body):
    return f"data: {json.dumps(body, ensure_ascii=False)}\n\n".encode()


def encode_chunk(finish_reason=None, **delta):
    return encode_event({"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]})


def build_stream_reply(*parts, ending="close"):
    return Reply(list(parts), content_type="text/event-stream", ending=ending)


def build_text_stream_reply(*fragments):
    return build_stream_reply(
        encode_chunk(role="assistant", content=None),
        *(encode_chunk(content=fragment) for fragment in fragments),
        encode_chunk("stop"),
        DONE_EVENT,
    )


@dataclass
class ModelServer:
    """Answers every request with `reply`, and records the request bodies."""

    port: int = 0
    reply: Reply = field(default_factory=lambda: build_error_reply(503, "unavailable_error"))
    requests: list[dict] = field(default_factory=list)
    client_disconnected: asyncio.Event = field(default_factory=asyncio.Event)

    def build_settings(self, **overrides):
        return LlmSettings(
            base_url=f"http://127.0.0.1:{self.port}/v1", model="stand-in", **overrides
        )

    async def handle_connection(self, reader, writer):
        head = (await reader.readuntil(b"\r\n\r\n")).decode().lower()
        body_length = int(head.split("content-length:")[1].split()[0])
        self.requests.append(json.loads(await reader.readexactly(body_length)))
        reply = self.reply
        writer.write(
            f"HTTP/1.1 {reply.status} Status\r\nContent-Type: {reply.content_type}\r\n"
            "Transfer-Encoding: chunked\r\nConnection: close\r\n\r\n".encode()
        )
        for part in reply.parts:
            writer.write(b"%x\r\n%b\r\n" % (len(part), part))
            await writer.drain()
        if reply.ending == "stall":
            await reader.read()
            self.client_disconnected.set()
        elif reply.ending == "close":
            writer.write(b"0\r\n\r\n")
        writer.close()


@asynccontextmanager
async def run_model_server():
    model_server = ModelServer()
    async with await asyncio.start_server(model_server.handle_connection, "127.0.0.1", 0) as server:
        model_server.port = server.sockets[0].getsockname()[1]
        yield model_server
