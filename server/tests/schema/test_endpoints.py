"""Sends every operation of the OpenAPI document valid, extreme and oversized requests."""

import json
import re
from dataclasses import replace
from functools import cache
from urllib.parse import quote
from uuid import uuid4

import pytest

from dev.apple_sign_in import DevAppleSignIn
from dev.audio import build_dev_audio_library
from dev.openapi import render_openapi_document
from dev.settings import LIFTED_RATE
from dev.stores import DEV_STORE_GATEWAYS
from manhal.billing.subscription import Store
from manhal.reports.settings import ReportSettings
from tests.account_fixtures import RecordingJobQueue
from tests.accounts import sign_in_with_apple
from tests.billing.app_store import AppStore
from tests.billing.play_store import PlayStore
from tests.schema.examples import generate_examples, load_operations
from tests.schema.mutations import mutate_examples

OPERATIONS = {operation.label: operation for operation in load_operations()}
# No generated value carries a store's signature. The tests of billing send valid notifications.
SIGNED_OPERATIONS = ["POST /purchase/notifications/apple", "POST /purchase/notifications/google"]
EXPECTED_REFUSAL = re.compile("must not contain NUL|nonce was already used")
FIELD_NAMES = {"surah", "ayah"} | {
    name
    for schema in json.loads(render_openapi_document())["components"]["schemas"].values()
    for name in schema.get("properties", {})
}


@cache
def get_examples(label):
    return generate_examples(OPERATIONS[label])


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def build_request_options(operation, example):
    path_parameters = {
        name: quote(encode_text(value)[:1000]) for name, value in example.path_parameters.items()
    }
    query = "&".join(
        f"{name}={quote(encode_text(value)[:1000])}" for name, value in example.query.items()
    )
    options = {"url": f"{operation.path.format(**path_parameters)}?{query}"}
    if operation.path == "/reports":
        fields = {name: value for name, value in example.body.items() if value is not None}
        return options | {"files": {name: (None, encode_text(fields[name])) for name in fields}}
    return options | {"content": json.dumps(example.body)}


@pytest.fixture
def settings(settings):
    return replace(settings, reports=ReportSettings(rate_per_user=LIFTED_RATE))


@pytest.fixture
def store_gateways(label):
    if label not in SIGNED_OPERATIONS:
        yield DEV_STORE_GATEWAYS
        return
    with PlayStore() as play_store:
        yield {Store.APPLE: AppStore().create_gateway(), Store.GOOGLE: play_store.create_gateway()}
        play_store.shutdown()


@pytest.fixture
def dependencies(dependencies, settings, store_gateways, tmp_path):
    return replace(
        dependencies,
        apple_sign_in=DevAppleSignIn(),
        audio_library=build_dev_audio_library(settings.audio, tmp_path),
        job_queue=RecordingJobQueue(),
        store_gateways=store_gateways,
    )


@pytest.fixture
async def send_examples(anonymous_client, label):
    async def send_examples(examples):
        operation, responses = OPERATIONS[label], []
        for example in examples:
            # A new account has unused quota and no cached entry.
            if not responses or responses[-1].is_success:
                account = await sign_in_with_apple(anonymous_client, uuid4().hex)
            options = build_request_options(operation, example)
            content_type = {"Content-Type": "application/json"} if "content" in options else {}
            headers = account.headers | content_type
            responses.append(
                await anonymous_client.request(operation.method, headers=headers, **options)
            )
        return responses

    return send_examples


@pytest.mark.parametrize("label", [label for label in OPERATIONS if label not in SIGNED_OPERATIONS])
async def test_valid_requests_succeed(send_examples, label, read_logs):
    responses = await send_examples(get_examples(label))

    refusals = [response.text for response in responses if not response.is_success]
    assert [refusal for refusal in refusals if not EXPECTED_REFUSAL.search(refusal)] == []
    assert len(refusals) < len(responses) / 2
    assert '"level": "error"' not in read_logs()


@pytest.mark.parametrize("label", OPERATIONS)
async def test_extreme_values_cause_no_server_error(send_examples, label, read_logs):
    examples = get_examples(label)

    responses = await send_examples([examples[0], *mutate_examples(examples, FIELD_NAMES)])

    assert [response.request for response in responses if response.is_server_error] == []
    # A generator's crash is logged, and answered with status 200.
    assert [line for line in read_logs().splitlines() if '"level": "error"' in line] == []


@pytest.mark.parametrize("label", [label for label, item in OPERATIONS.items() if item.body])
async def test_oversized_body_is_refused(send_examples, label):
    example = get_examples(label)[0]

    (response,) = await send_examples([replace(example, body={"text": "a" * 6 * 2**20})])

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
