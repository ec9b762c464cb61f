import json
from dataclasses import dataclass

import pytest


@dataclass
class Answer:
    events: list[dict]

    @property
    def text(self):
        return "".join(event["text"] for event in self.events if event["type"] == "token")

    @property
    def cited_keys(self):
        return next(event["verseKeys"] for event in self.events if event["type"] == "cited")

    @property
    def category(self):
        return self.events[-1]["category"]

    def build_history(self, question):
        return [
            {"role": "user", "text": question},
            {"role": "assistant", "text": self.text, "citedVerseKeys": self.cited_keys},
        ]


@pytest.fixture
def post_chat(client):
    async def post_chat(message, **fields):
        body = {"message": message, "language": "en", "knowledgeLevel": "beginner"}
        return await client.post("/chat", json=body | fields)

    return post_chat


@pytest.fixture
def ask_guide(post_chat):
    async def ask_guide(message, **fields):
        lines = (await post_chat(message, **fields)).raise_for_status().text.split("\n")
        return Answer([json.loads(line[5:]) for line in lines if line.startswith("data:")])

    return ask_guide
