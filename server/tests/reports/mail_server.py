"""An SMTP server on the loopback interface that keeps what it receives."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager
from dataclasses import dataclass, field


@dataclass
class MailServer:
    port: int = 0
    is_refusing: bool = False
    is_stalling: bool = False
    connection_count: int = 0
    messages: list = field(default_factory=list)

    async def handle_connection(self, reader, writer):
        self.connection_count += 1
        if self.is_stalling:
            await reader.read()
        writer.write(b"421 Unavailable\r\n" if self.is_refusing else b"220 Ready\r\n")
        while line := await reader.readline():
            if line.startswith(b"DATA"):
                writer.write(b"354 Continue\r\n")
                content = await reader.readuntil(b"\r\n.\r\n")
                self.messages.append(email.message_from_bytes(content, policy=email.policy.SMTP))
            writer.write(b"221 Bye\r\n" if line.startswith(b"QUIT") else b"250 OK\r\n")
        writer.close()

    @asynccontextmanager
    async def run(self):
        async with await asyncio.start_server(self.handle_connection, "127.0.0.1", 0) as server:
            self.port = server.sockets[0].getsockname()[1]
            yield self
