"""Generates valid requests from the OpenAPI document."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from dev.openapi import render_openapi_document
from manhal.corpus.verse_keys import VERSE_KEYS
from manhal.sync.validation import SYNCED_COLLECTIONS

EXAMPLE_COUNT = 20
VERSE_KEY_PATTERN = "^[0-9]{1,3}:[0-9]{1,3}$"
# The rules that a schema cannot state. Without them, most examples would stop at validation.
ACCEPTED_VALUES = {
    ("DailyRequest", "date"): [str(datetime.now(UTC).date())],
    ("SyncChange", "collection"): sorted(SYNCED_COLLECTIONS),
    ("VerifyPurchaseRequest", "receipt"): ["dev:manhal.plus.monthly:1"],
}


@dataclass(frozen=True)
class Example:
    path_parameters: dict
    query: dict
    body: dict | None


def restrict_verse_keys(schema):
    is_verse_key = schema.get("pattern") == VERSE_KEY_PATTERN
    return {"type": "string", "enum": list(VERSE_KEYS[::89])} if is_verse_key else schema


def load_operations():
    document = json.loads(render_openapi_document(), object_hook=restrict_verse_keys)
    schemas = document["components"]["schemas"]
    for (name, field), values in ACCEPTED_VALUES.items():
        schemas[name]["properties"][field] = {"type": "string", "enum": values}
    schemas["ChatRequest"]["properties"]["message"]["pattern"] = "[a-z]"
    # The tests of reports cover the screenshot.
    del schemas["ReportForm"]["properties"]["screenshot"]
    for parameter in document["paths"]["/audio/{surah}/{ayah}.mp3"]["get"]["parameters"][:2]:
        parameter["schema"] |= {"minimum": 1, "maximum": 3}
    return [result.ok() for result in schemathesis.openapi.from_dict(document).get_all_operations()]


def generate_examples(operation):
    examples = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy())
    def collect_example(case):
        body = case.body if isinstance(case.body, dict) else None
        examples.append(Example(dict(case.path_parameters or {}), dict(case.query or {}), body))

    collect_example()
    return examples
