import json

import pytest

from dev.settings import CORPUS_DIRECTORY
from manhal.chat.phrases import load_phrase_matcher


def read_content(file_name):
    return json.loads((CORPUS_DIRECTORY / "content" / file_name).read_bytes())


def test_rules_use_exactly_the_defined_terms():
    used_terms = {
        term
        for rules in read_content("safety-rules.json").values()
        for rule in rules
        for term in rule["all"] + rule["none"]
    }

    assert used_terms == set(read_content("safety-terms.json"))


def test_term_names_do_not_shadow_phrase_kinds():
    kinds = {*read_content("safety.json"), *read_content("chat-intents.json")}

    assert kinds.isdisjoint(read_content("safety-terms.json"))


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("swallowed 30 tylenol", True),
        ("tylenol, 30 of them, swallowed", True),
        ("swallowed a tylenol", False),
        ("swallowed 30 tylenol this year as prescribed", False),
    ],
)
def test_rule_needs_all_terms_in_any_order_and_no_excluded_term(corpus, message, expected):
    assert load_phrase_matcher(corpus).has_phrase("crisis", message) is expected
