"""Keys that inflected and derived forms of one Arabic word share."""

INFLECTION_PREFIXES = "ا ف ب ل ك ي ت ن س في فت فا لي لت لن سي ست سن با لا"
DERIVATION_PREFIXES = "م مت يت است مست يست تست نست"
SUFFIXES = "ه ي ت ك ا ن و ات ان يه ته تي تك تم تن ني وه اته اتي يات"
WEAK_LETTERS = str.maketrans("", "", "اويء")
ROOT_KEY_PREFIX = "#"
MIN_CORE_LENGTH = 3

# Subtracted from a similarity of 1, once for each of the two words.
AFFIX_COST = 0.07
SHORT_KEY_COST = 0.03
ROOT_COST = 0.12


def strip_affixes(stem: str, prefixes: str) -> dict[str, int]:
    """Return each possible core of `stem` with the number of affixes removed."""
    suffixes = [suffix for suffix in ["", *SUFFIXES.split()] if stem.endswith(suffix)]
    cores = {stem: 0}
    for prefix in filter(stem.startswith, ["", *prefixes.split()]):
        for suffix in suffixes:
            core = stem[len(prefix) : len(stem) - len(suffix)]
            if len(core) >= MIN_CORE_LENGTH:
                cores[core] = bool(prefix) + bool(suffix)
    return cores


def compute_key_costs(stem: str) -> dict[str, float]:
    """Return the cores and consonantal roots of `stem`, each with its cost."""
    costs = {
        core: AFFIX_COST * affix_count + SHORT_KEY_COST * (len(core) <= MIN_CORE_LENGTH)
        for core, affix_count in strip_affixes(stem, INFLECTION_PREFIXES).items()
    }
    cores = strip_affixes(stem, f"{INFLECTION_PREFIXES} {DERIVATION_PREFIXES}")
    for core, affix_count in cores.items():
        root = core.translate(WEAK_LETTERS)
        if len(root) > 1:
            key = ROOT_KEY_PREFIX + root
            cost = ROOT_COST + AFFIX_COST * (affix_count / 2 + (len(root) < MIN_CORE_LENGTH))
            costs[key] = min(cost, costs.get(key, 1))
    return costs
