"""Stemmers for folded words: Snowball where it tolerates folding, affix stripping elsewhere."""

import re
from collections.abc import Callable
from dataclasses import dataclass

import Stemmer

from manhal.corpus.identifiers import Language
from manhal.search.folding import Folding

SNOWBALL_ALGORITHMS = {
    Language.EN: "english",
    Language.FR: "french",
}


@dataclass(frozen=True, kw_only=True)
class AffixRules:
    prefixes: str = ""
    suffixes: str
    max_suffix_count: int
    min_stem_length: int


# Snowball's Indonesian stemmer merges distinct words (persatuan, satu), so its roots only
# propose variants.
MALAY_CLITICS = AffixRules(suffixes="nya lah kah pun ku mu", max_suffix_count=2, min_stem_length=4)
AFFIX_RULES = {
    Language.ID: MALAY_CLITICS,
    Language.MS: MALAY_CLITICS,
    Language.AR: AffixRules(
        prefixes="وبال وال بال كال فال ولل لل ال و",
        suffixes="هما كما ها هم هن كم نا ون ين وا ا",
        max_suffix_count=1,
        min_stem_length=3,
    ),
    Language.TR: AffixRules(
        suffixes="ler lar nin nun in un den dan ten tan nde nda de da te ta dir dur tir tur "
        "yla yle la le ya ye yi yu si su ni nu na ne im um miz muz niz nuz iyor uyor mak mek "
        "mis mus di du ti tu lik luk lig lug i u a e",
        max_suffix_count=4,
        min_stem_length=4,
    ),
    Language.UR: AffixRules(
        suffixes="یوں یاں ؤں ئیں وں یں ات نا نے تا تے ی ا ہ",
        max_suffix_count=1,
        min_stem_length=3,
    ),
    Language.BN: AffixRules(
        suffixes="দেরকে দের গুলো গুলি সমূহ গণ েরা ের য়ের রা কে তে টি টা ছি ছে েন বে য় র ে ই ও া ি",
        max_suffix_count=2,
        min_stem_length=3,
    ),
    Language.HA: AffixRules(
        suffixes="nsu rsu nku rku nmu rmu nsa rsa nta rta nka rka na ta wa n r a i u e o",
        max_suffix_count=2,
        min_stem_length=4,
    ),
}


class AffixStemmer:
    """Strips the longest affixes that leave a stem of the minimum length."""

    def __init__(self, rules: AffixRules, folding: Folding) -> None:
        prefixes = "|".join(sorted(folding.split_words(rules.prefixes), key=len, reverse=True))
        suffixes = "|".join(folding.split_words(rules.suffixes))
        self._prefix = re.compile(f"^(?:{prefixes})(?=.{{{rules.min_stem_length}}})")
        self._suffix = re.compile(f"(?<=.{{{rules.min_stem_length}}})(?:{suffixes})$")
        self._max_suffix_count = rules.max_suffix_count

    def stem_word(self, word: str) -> str:
        word = self._prefix.sub("", word, count=1)
        for _ in range(self._max_suffix_count):
            word, removed_count = self._suffix.subn("", word, count=1)
            if not removed_count:
                break
        return word


def create_stemmer(language: Language, folding: Folding) -> Callable[[str], str]:
    if language in AFFIX_RULES:
        return AffixStemmer(AFFIX_RULES[language], folding).stem_word
    # A cache size of 0 keeps the words of worries out of process memory.
    stem_word: Callable[[str], str] = Stemmer.Stemmer(SNOWBALL_ALGORITHMS[language], 0).stemWord
    return stem_word


def create_root_finder(language: Language) -> Callable[[str], str]:
    """Return a function from a stem to the root that it shares with its derived words."""
    if language not in (Language.ID, Language.MS):
        return lambda stem: stem
    find_root: Callable[[str], str] = Stemmer.Stemmer("indonesian", 0).stemWord
    return find_root
