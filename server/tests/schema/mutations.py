"""Replaces one value of a valid request at a time with an extreme one."""

from dataclasses import asdict

from tests.schema.examples import Example

EXTREME_STRINGS = [
    "",
    " ",
    "a\x00b",
    "a\ud800b",
    "\u202e\u0651😀",
    "a" * 70_000,
    "9" * 290,
    "999:999",
]
EXTREME_DATES = ["0001-01-01", "9999-12-31", "2027-02-30"]
EXTREME_NUMBERS = [-1, 0, 2**31, 2**53 - 1, 2**64, 1e308, float("nan")]
EXTREME_VALUES = [*EXTREME_STRINGS, *EXTREME_DATES, *EXTREME_NUMBERS, None, [], {"\ud800": "\x00"}]


def list_locations(value, location=()):
    """Yield the keys that lead to each member of `value`, with only the first item of a list."""
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(min(1, len(value))):
            yield (*location, key)
            yield from list_locations(value[key], (*location, key))


def replace_value(container, location, value):
    key, *remaining_keys = location
    copy = container.copy()
    copy[key] = replace_value(container[key], remaining_keys, value) if remaining_keys else value
    return copy


def mutate_examples(examples, field_names):
    """Yield each extreme value at each location that an example has and the schema names."""
    parts_by_location = {
        location: parts
        for parts in map(asdict, reversed(examples))
        for location in list_locations(parts)
        if len(location) > 1 and all(key == 0 or key in field_names for key in location[1:])
    }
    for location, parts in parts_by_location.items():
        for value in EXTREME_VALUES:
            yield Example(**replace_value(parts, location, value))
