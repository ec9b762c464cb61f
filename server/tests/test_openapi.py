from dev.openapi import OPENAPI_PATH, render_openapi_document


def test_committed_openapi_document_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()

    assert is_current, "openapi.json is stale; run `python -m dev.openapi` in server/"
