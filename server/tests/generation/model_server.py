"""A scripted chat-completions server on the loopback interface."""

import json

from manhal.generation.settings import LlmSettings
from tests.loopback import LoopbackServer, Reply

DONE_EVENT = b"data: [DONE]\n\n"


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


class ModelServer(LoopbackServer):
    @property
    def requests(self):
        return [json.loads(body) for body in self.bodies]

    def build_settings(self, **overrides):
        return LlmSettings(base_url=f"{self.url}/v1", model="stand-in", **overrides)


def run_model_server():
    return ModelServer().run()
