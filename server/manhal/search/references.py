"""Resolves `2:255`, `baqara 255` and `Ayat al-Kursi`, by the same rules and data as the app."""

import re
from collections import defaultdict

from manhal.corpus.corpus import Corpus
from manhal.corpus.json_files import read_json_file
from manhal.corpus.verse_keys import SURAH_VERSE_COUNTS, expand_verse_range, is_verse_key
from manhal.schemas import ApiModel
from manhal.search.folding import Folding

NUMBER_OR_NAME = re.compile(r"[0-9]+|[^0-9]+")
REPEATED_LETTER = re.compile(r"([^0-9])\1+")
ARTICLE_OR_SILENT_ENDING = re.compile("^ال|(?<=..)[hه]$")
VOWEL = re.compile("[aiu]")


class ReferenceWords(ApiModel):
    surah_words: str
    verse_words: str
    articles: str
    # Latin spellings of one Arabic sound.
    spellings: dict[str, str]


class ReferenceResolver:
    def __init__(self, corpus: Corpus) -> None:
        self._split_words = Folding(corpus.library.directory).split_words
        words = read_json_file(corpus.library.directory / "reference-words.json", ReferenceWords)
        self._surah_words = set(self._split_words(words.surah_words))
        self._verse_words = set(self._split_words(words.verse_words))
        self._articles = set(self._split_words(words.articles))
        self._spellings = words.spellings
        self._spelling = re.compile("|".join(words.spellings))
        self._verse_keys: dict[str, str] = {}
        self._surah_numbers: dict[str, int] = {}
        for texts in corpus.texts.values():
            for verse_key, names in texts.verse_names.items():
                for key in self._list_name_keys(names):
                    self._verse_keys.setdefault(key, verse_key)
            for number, surah in enumerate(texts.surahs, start=1):
                for key in self._list_name_keys([surah.name, *surah.aliases]):
                    self._surah_numbers.setdefault(key, number)
        self._surah_numbers_by_consonants: dict[str, set[int]] = defaultdict(set)
        for key, number in self._surah_numbers.items():
            self._surah_numbers_by_consonants[VOWEL.sub("", key)].add(number)

    def resolve_reference(self, text: str) -> list[str] | None:
        """Return the verses that `text` names: none if they do not exist, None if no reference."""
        # Folding alone would turn the Turkish surah name Şûrâ into the word "sura".
        text = text.lower().replace("ş", "sh")
        words = [part for word in self._split_words(text) for part in NUMBER_OR_NAME.findall(word)]
        for key in self._build_keys(words):
            if key in self._verse_keys:
                return expand_verse_range(self._verse_keys[key])
        numbers = [int(word) for word in words if word.isdigit()]
        full_name = [word for word in words if not word.isdigit() and word not in self._surah_words]
        name = [word for word in full_name if word not in self._verse_words]
        if name:
            # The name Ta-Ha contains a Hausa verse word.
            surah_number = self._find_surah_number(
                [*self._build_keys(full_name), *self._build_keys(name)]
            )
            # A name alone ("Maryam") is a subject unless a word such as "surah" comes with it.
            if surah_number is None or (not numbers and self._surah_words.isdisjoint(words)):
                return None
            if len(numbers) < 2 or numbers[0] != surah_number:
                numbers.insert(0, surah_number)
        return list_verse_keys(*numbers) if 1 <= len(numbers) <= 3 else None

    def _find_surah_number(self, keys: list[str]) -> int | None:
        for key in keys:
            if key in self._surah_numbers:
                return self._surah_numbers[key]
        consonants = VOWEL.sub("", keys[-1])
        numbers = self._surah_numbers_by_consonants.get(consonants, set())
        return min(numbers) if len(numbers) == 1 and len(consonants) > 2 else None

    def _list_name_keys(self, names: list[str]) -> list[str]:
        return [key for name in names for key in self._build_keys(self._split_words(name)) if key]

    def _build_keys(self, words: list[str]) -> list[str]:
        """Return the loose spelling of a name, with and without its articles."""
        keys = []
        for parts in (words, [word for word in words if word not in self._articles]):
            key = self._spelling.sub(lambda match: self._spellings[match[0]], "".join(parts))
            keys.append(ARTICLE_OR_SILENT_ENDING.sub("", REPEATED_LETTER.sub(r"\1", key)))
        return keys


def list_verse_keys(surah: int, first_ayah: int | None = None, last_ayah: int = 0) -> list[str]:
    if not is_verse_key(f"{surah}:{1 if first_ayah is None else first_ayah}"):
        return []
    verse_count = SURAH_VERSE_COUNTS[surah - 1]
    if first_ayah is None:
        return expand_verse_range(f"{surah}:1-{verse_count}")
    return expand_verse_range(
        f"{surah}:{first_ayah}-{min(max(first_ayah, last_ayah), verse_count)}"
    )
