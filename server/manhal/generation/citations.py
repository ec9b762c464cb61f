"""References in an answer's text. The app shows the stored verse for each."""

import re
from collections.abc import Sequence

from manhal.corpus.library import LanguageTexts
from manhal.corpus.verse_keys import expand_verse_range, parse_verse_key

# `\d` matches Arabic and Bengali digits too.
CITATION = re.compile(r"(?<!\d)(\d{1,4}) ?: ?(\d{1,4})(?:[-–](\d{1,3}))?(?!\d)")


def expand_citation(match: re.Match[str]) -> list[str]:
    surah, first_ayah, last_ayah = int(match[1]), int(match[2]), int(match[3] or 0)
    return expand_verse_range(f"{surah}:{first_ayah}-{max(first_ayah, last_ayah)}")


def find_cited_keys(text: str) -> list[str]:
    """Return each key once, with ranges expanded, whether or not its verse exists."""
    return list(
        dict.fromkeys(key for match in CITATION.finditer(text) for key in expand_citation(match))
    )


def group_consecutive_keys(verse_keys: Sequence[str]) -> list[list[str]]:
    groups: list[list[str]] = []
    for key in verse_keys:
        surah, ayah = parse_verse_key(key)
        if groups and groups[-1][-1] == f"{surah}:{ayah - 1}":
            groups[-1].append(key)
        else:
            groups.append([key])
    return groups


def format_citation(texts: LanguageTexts, consecutive_keys: Sequence[str]) -> str:
    """Return "Al-Baqarah 2:153" or "Al-Ikhlas 112:1-4"."""
    surah, last_ayah = parse_verse_key(consecutive_keys[-1])
    range_end = f"-{last_ayah}" if len(consecutive_keys) > 1 else ""
    return f"{texts.surahs[surah - 1].name} {consecutive_keys[0]}{range_end}"
