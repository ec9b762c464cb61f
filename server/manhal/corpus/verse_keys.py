"""Verse keys (`2:255`), ranges (`2:153-163`) and 0-based indexes in mushaf order."""

from typing import Annotated

from pydantic import AfterValidator, Field

# Verses per surah in the Hafs numbering. Request validation needs them before any corpus is read.
SURAH_VERSE_COUNTS = (
    7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135,
    112, 78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85,
    54, 53, 89, 59, 37, 35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13,
    14, 11, 11, 18, 12, 12, 30, 52, 52, 44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42,
    29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8, 8, 19, 5, 8, 8, 11,
    11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
)  # fmt: skip

VERSE_KEYS = tuple(
    f"{surah}:{ayah}"
    for surah, verse_count in enumerate(SURAH_VERSE_COUNTS, start=1)
    for ayah in range(1, verse_count + 1)
)
VERSE_INDEXES = {verse_key: index for index, verse_key in enumerate(VERSE_KEYS)}


def is_verse_key(text: str) -> bool:
    return text in VERSE_INDEXES


def parse_verse_key(verse_key: str) -> tuple[int, int]:
    """Return the surah and ayah numbers."""
    surah, ayah = verse_key.split(":")
    return int(surah), int(ayah)


def expand_verse_range(verse_range: str) -> list[str]:
    """Return the keys of an inclusive range within one surah, or of a single key."""
    first_key, _, last_ayah = verse_range.partition("-")
    surah, first_ayah = parse_verse_key(first_key)
    return [f"{surah}:{ayah}" for ayah in range(first_ayah, int(last_ayah or first_ayah) + 1)]


def get_neighbor_keys(verse_key: str, distance: int = 1) -> list[str]:
    """Return the other keys of the same surah that are at most `distance` verses away."""
    surah, ayah = parse_verse_key(verse_key)
    nearby_keys = (f"{surah}:{other}" for other in range(ayah - distance, ayah + distance + 1))
    return [key for key in nearby_keys if key != verse_key and is_verse_key(key)]


def validate_verse_key(text: str) -> str:
    if not is_verse_key(text):
        raise ValueError("no verse has this key")
    return text


VerseKey = Annotated[
    str,
    Field(pattern=r"^[0-9]{1,3}:[0-9]{1,3}$", examples=["2:153"]),
    AfterValidator(validate_verse_key),
]
