"""Matches the phrases of the content library. Their syntax is described in docs/guide.md."""

import re
from collections.abc import Iterable
from functools import cache
from itertools import chain

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.json_files import read_json_file
from manhal.schemas import ApiModel
from manhal.search.folding import Folding

PHRASE_FILES = ("safety.json", "safety-terms.json", "chat-intents.json")
LITERAL = re.compile(r"[^ ()|?!^$*~-]+")
# A letter typed three times or more for emphasis, as in "dieee".
ELONGATION = re.compile(r"([^0-9])\1{2,}")
CAPTURING_GROUP = re.compile(r"\((?!\?)")


class TermRule(ApiModel):
    """Matches a text that has each term of `all`, in any order, and no term of `none`."""

    all: list[str]
    none: list[str]


class PhraseMatcher:
    """A message may be in any language, so each kind of phrase is matched in all nine."""

    def __init__(self, corpus: Corpus) -> None:
        directory = corpus.library.directory
        self._folding = Folding(directory)
        self._patterns = {
            kind: self.compile_phrases(chain(*phrases.values()))
            for file_name in PHRASE_FILES
            for kind, phrases in read_json_file(
                directory / file_name, dict[str, dict[Language, list[str]]]
            ).items()
        }
        self._rules = read_json_file(directory / "safety-rules.json", dict[str, list[TermRule]])
        self._terms = {
            kind: sorted({term for rule in rules for term in rule.all + rule.none})
            for kind, rules in self._rules.items()
        }

    def has_phrase(self, kind: str, text: str) -> bool:
        text = " ".join(self.split_words(text))
        if exceptions := self._patterns.get(f"{kind}Exceptions"):
            text = exceptions.sub(" _", text)

        @cache
        def has_term(term: str) -> bool:
            return self._patterns[term].search(text) is not None

        return has_term(kind) or any(
            all(map(has_term, rule.all)) and not any(map(has_term, rule.none))
            for rule in self._rules.get(kind, [])
        )

    def find_terms(self, kind: str, words: list[str]) -> list[str]:
        """Return those terms of the kind's rules that occur in the folded `words`, sorted."""
        text = " ".join(words)
        return [term for term in self._terms[kind] if self._patterns[term].search(text)]

    def remove_phrases(self, kind: str, text: str) -> str:
        """Return the rest of `text`, folded."""
        return self._patterns[kind].sub("", self.fold_text(text))

    def split_words(self, text: str) -> list[str]:
        """Return the folded words of `text`, without letters repeated for emphasis."""
        return ELONGATION.sub(r"\1", self.fold_text(text)).split()

    def fold_text(self, text: str) -> str:
        return " ".join(self._folding.split_words(text))

    def compile_phrases(self, phrases: Iterable[str]) -> re.Pattern[str]:
        """Return a pattern for folded text. An Arabic conjunction may precede a phrase."""
        # The space that folding leaves after a French elision is optional: "jai" is "j'ai".
        source = LITERAL.sub(
            lambda match: "-".join(self._folding.split_words(match[0])), "|".join(phrases)
        )
        source = CAPTURING_GROUP.sub("(?:", source)
        source = source.replace("*", "[^ ]*").replace(" ~", "(?: [^ ]+){0,4}").replace("-", " ?")
        return re.compile(f"(?:^| )[وف]?(?:{source})(?= |$)")


@cache
def load_phrase_matcher(corpus: Corpus) -> PhraseMatcher:
    return PhraseMatcher(corpus)
