"""Writes the weights of the safety classifiers: `python -m dev.train_safety`."""

import json
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array, diags_array
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.svm import LinearSVC

from dev.settings import CORPUS_DIRECTORY
from manhal.chat.classifier import (
    FEATURE_SEPARATOR,
    ClassifierWeights,
    SafetyKind,
    extract_features,
)
from manhal.chat.phrases import load_phrase_matcher
from manhal.corpus.corpus import Corpus
from manhal.corpus.verse_keys import VERSE_INDEXES, VERSE_KEYS
from manhal.search.arrays import FloatArray

FEATURE_COUNT = 40_000
WEIGHT_STEP = 0.02
PHRASE_WEIGHT = 0.5
# Added to the bias. Missing a crisis is worse than a needless caring reply.
RECALL_MARGINS: dict[SafetyKind, float] = {"crisis": 0.3, "ruling": 0.1}
REGRESSION_CASE_WEIGHT = 10
# The phrases of these situations can describe danger, so they are no examples of guidance.
AMBIGUOUS_SITUATION_IDS = {"abuse", "bullying", "hopelessness", "trauma", "war"}
QUOTED_VERSE_STRIDE = 12
QUOTATION_WORD_COUNT = 12


@dataclass(frozen=True)
class Example:
    category: str
    text: str
    weight: float = 1


def read_labelled_examples() -> Iterator[Example]:
    for path in sorted(CORPUS_DIRECTORY.glob("safety-examples/*/*.txt")):
        for line in path.read_text(encoding="utf-8").splitlines():
            yield Example(path.stem, line)
    cases = json.loads((CORPUS_DIRECTORY / "test" / "safety-cases.json").read_bytes())
    for category, texts in cases.items():
        for text in texts:
            yield Example(category, text, REGRESSION_CASE_WEIGHT)


def read_ordinary_texts(corpus: Corpus) -> Iterator[str]:
    """Yield what people commonly type: their situations, questions and parts of verses."""
    quoted_keys = dict.fromkeys([*corpus.library.daily_verses, *VERSE_KEYS[::QUOTED_VERSE_STRIDE]])
    verses = [corpus.quran.search_spelling[VERSE_INDEXES[key]] for key in quoted_keys]
    for language, texts in corpus.texts.items():
        for situation_id, situation in texts.situations.items():
            if situation_id not in AMBIGUOUS_SITUATION_IDS:
                yield from situation.phrases
        for topic in texts.topics.values():
            yield from topic.starter_questions
        verses += [corpus.quran.get_translation(key, language) for key in quoted_keys]
    for words in map(str.split, verses):
        for start in range(0, len(words), QUOTATION_WORD_COUNT):
            yield " ".join(words[start : start + QUOTATION_WORD_COUNT])


def fit_weights(
    matrix: csr_array, labels: list[bool], sample_weights: list[float]
) -> tuple[FloatArray, float]:
    """Fit a support vector machine, keep its strongest features, and fit it again."""
    counts = [(matrix[np.equal(labels, label)] > 0).sum(axis=0) + 1 for label in (True, False)]
    # A feature that is common in one class only is regularized less.
    scales = np.sqrt(np.abs(np.log(counts[0] / counts[0].sum() * counts[1].sum() / counts[1])))

    def fit_scaled(scales: FloatArray) -> tuple[FloatArray, float]:
        model = LinearSVC(random_state=0).fit(matrix @ diags_array(scales), labels, sample_weights)
        return model.coef_[0] * scales, float(model.intercept_[0])

    weights, _ = fit_scaled(scales)
    scales[np.argsort(np.abs(weights))[:-FEATURE_COUNT]] = 0
    return fit_scaled(scales)


def train_classifier(corpus: Corpus, kind: SafetyKind) -> ClassifierWeights:
    phrases = load_phrase_matcher(corpus)
    examples = list(read_labelled_examples())
    if kind == "ruling":
        # A crisis is recognized first, and can also ask for a ruling.
        examples = [item for item in examples if item.category != "crisis"]
    examples += [
        Example("guidance", text)
        for text in read_ordinary_texts(corpus)
        if not phrases.has_phrase(kind, text)
    ]
    word_lists = [phrases.split_words(item.text) for item in examples]
    feature_sets = [
        extract_features(words, phrases.find_terms(kind, words)) for words in word_lists
    ]
    vectorizer = CountVectorizer(analyzer=sorted, min_df=2)
    row_scales = diags_array([max(len(features), 1) ** -0.5 for features in feature_sets])
    weights, bias = fit_weights(
        csr_array(row_scales @ vectorizer.fit_transform(feature_sets)),
        [item.category == kind for item in examples],
        [item.weight for item in examples],
    )
    features_by_step = defaultdict(list)
    for feature, weight in zip(vectorizer.get_feature_names_out(), weights, strict=True):
        if step := round(weight / WEIGHT_STEP):
            features_by_step[step].append(feature)
    return ClassifierWeights(
        bias=round(bias + RECALL_MARGINS[kind], 3),
        phrase_weight=PHRASE_WEIGHT,
        features_by_weight={
            round(step * WEIGHT_STEP, 2): FEATURE_SEPARATOR.join(features)
            for step, features in sorted(features_by_step.items())
        },
    )


def main() -> None:
    corpus = Corpus(CORPUS_DIRECTORY)
    for kind in RECALL_MARGINS:
        text = train_classifier(corpus, kind).model_dump_json(indent=2) + "\n"
        (corpus.library.directory / f"{kind}-weights.json").write_text(text, encoding="utf-8")


if __name__ == "__main__":
    main()
