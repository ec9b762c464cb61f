"""A scripted HTTP server on the loopback interface, which can also stall or drop a response."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass, field


@dataclass
class Reply:
    """`ending` is "close", "stall" (until the client disconnects) or "abort" (mid-body)."""

    parts: list[bytes]
    status: int = 200
    content_type: str = "application/json"
    ending: str = "close"


@dataclass
class LoopbackServer:
    """Answers every request with `reply`, and records the requests' paths and bodies."""

    url: str = ""
    reply: Reply = field(default_factory=lambda: Reply([], status=503))
    paths: list[str] = field(default_factory=list)
    bodies: list[bytes] = field(default_factory=list)
    request_received: asyncio.Event = field(default_factory=asyncio.Event)
    client_disconnected: asyncio.Event = field(default_factory=asyncio.Event)

    async def handle_connection(self, reader, writer):
        head = (await reader.readuntil(b"\r\n\r\n")).decode()
        length_field = head.lower().partition("content-length:")[2] or "0"
        self.paths.append(head.split()[1])
        self.bodies.append(await reader.readexactly(int(length_field.split()[0])))
        self.request_received.set()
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
    async def run(self):
        async with await asyncio.start_server(self.handle_connection, "127.0.0.1", 0) as server:
            self.url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
            yield self
