"""Trains the retrieval model from the editions, the tafsirs and the content library."""

from dataclasses import dataclass
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array, diags_array
from tqdm import tqdm

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.search.analyzer import FUNCTION_TERM_PREFIX, Analyzer, load_analyzers
from manhal.search.arabic import compute_key_costs
from manhal.search.arrays import compute_squared_row_norms
from manhal.search.index import sources, weighting
from manhal.search.index.displayed_words import index_displayed_words
from manhal.search.index.model import SearchModel
from manhal.search.index.situation_weights import train_situation_weights
from manhal.search.index.sources import Field
from manhal.search.index.tokens import Tokenizer, Tokens
from manhal.search.phrases import fold_phrase_texts

STEP_COUNT_AFTER_TOKENIZING = 3
# These repeat one text in nine languages, which would pass for a strong association.
CURATED_FIELDS = (Field.TRANSLATED_SUBJECT, Field.POOL_NOTE, Field.TAG)


@dataclass(frozen=True)
class LanguageTokens:
    term_ids: dict[str, int]
    verse_sources: list[tuple[Field, Tokens]]
    passages: Tokens
    parallel_texts: Tokens


def tokenize_language(corpus: Corpus, analyzer: Analyzer, first_term_id: int) -> LanguageTokens:
    language = analyzer.language
    tokenizer = Tokenizer(analyzer, first_term_id)
    verse_sources = sources.read_verse_sources(corpus, language)
    # A synonym that no text uses is still a known word of its language.
    groups = [entry[language] for entry in sources.read_glossary(corpus)]
    groups += corpus.texts[language].synonyms
    tokenizer.tokenize([" ".join(group) for group in groups])
    return LanguageTokens(
        tokenizer.term_ids,
        [(source.field, tokenizer.tokenize(source.texts)) for source in verse_sources],
        tokenizer.tokenize(sources.read_passages(corpus, language)),
        tokenizer.tokenize(sources.read_parallel_texts(corpus, language)),
    )


def index_arabic_keys(term_ids: dict[str, int]) -> tuple[NDArray[np.str_], csr_array]:
    entries = [
        (key, term_id, 1 - cost)
        for term, term_id in term_ids.items()
        if not term.startswith(FUNCTION_TERM_PREFIX)
        for key, cost in compute_key_costs(term).items()
    ]
    keys, columns, values = zip(*entries, strict=True)
    sorted_keys, rows = np.unique(keys, return_inverse=True)
    return sorted_keys, csr_array((values, (rows, columns)), dtype=np.float32)


def train_model(corpus: Corpus) -> SearchModel:
    analyzers = load_analyzers(corpus.library.directory)
    step_count = len(Language) + STEP_COUNT_AFTER_TOKENIZING
    progress = tqdm(total=step_count, desc="Building the search index", unit="step")
    terms: list[str] = []
    tokens: dict[Language, LanguageTokens] = {}
    for language in Language:
        tokens[language] = tokenize_language(corpus, analyzers[language], len(terms))
        terms += tokens[language].term_ids
        progress.update()
    languages = tokens.values()
    is_content_term = [not term.startswith(FUNCTION_TERM_PREFIX) for term in terms]
    content_mask = diags_array(np.array(is_content_term, np.float32), format="csr")

    def combine_languages(matrices: list[csr_array], half_count: float) -> csr_array:
        return weighting.saturate(content_mask @ sum(matrices[1:], matrices[0]), half_count)

    def weigh_verses(source_lists: list[list[tuple[Field, Tokens]]]) -> csr_array:
        matrices = [weighting.weigh_verse_fields(items, len(terms)) for items in source_lists]
        return combine_languages(matrices, half_count=1)

    term_verses = weigh_verses([item.verse_sources for item in languages])
    primary_sources = [
        [source for source in item.verse_sources if source[0] not in CURATED_FIELDS]
        for item in languages
    ]
    primary_term_verses = weigh_verses(primary_sources)
    passages = combine_languages([item.passages.count_terms(len(terms)) for item in languages], 0.5)
    parallel_texts = combine_languages(
        [item.parallel_texts.count_terms(len(terms)) for item in languages], 0.5
    )
    english_parallel_texts = parallel_texts[: len(tokens[Language.EN].term_ids)]
    verse_vectors = weighting.train_verse_vectors(primary_term_verses)
    progress.update()
    pair_keys, pair_verses = weighting.count_term_pairs(
        [text for items in primary_sources for _, text in items]
    )
    progress.update()
    arabic_keys, arabic_key_terms = index_arabic_keys(tokens[Language.AR].term_ids)
    phrase_verses = fold_phrase_texts(corpus.quran, analyzers[Language.AR].split_words)
    displayed = index_displayed_words(
        corpus.quran, analyzers, {language: item.term_ids for language, item in tokens.items()}
    )
    encoded_words = [word.encode() for word in displayed.words]
    situation_feature_keys, situation_weights = train_situation_weights(corpus, analyzers)
    progress.update()
    progress.close()
    return SearchModel(
        term_text=np.frombuffer("\n".join(terms).encode(), np.uint8),
        language_offsets=np.array([0, *accumulate(len(item.term_ids) for item in languages)]),
        term_verses=term_verses,
        verse_terms=primary_term_verses.T.tocsr(),
        term_frequencies=term_verses.sum(axis=1),
        term_squared_norms=compute_squared_row_norms(primary_term_verses),
        term_passages=passages,
        term_parallel_texts=parallel_texts,
        parallel_text_english_terms=english_parallel_texts.T.tocsr(),
        english_parallel_squared_norms=compute_squared_row_norms(english_parallel_texts),
        verse_vectors=verse_vectors,
        pair_keys=pair_keys,
        pair_verses=pair_verses,
        arabic_keys=arabic_keys,
        arabic_key_terms=arabic_key_terms,
        phrase_text=np.frombuffer(b"".join(phrase_verses), np.uint8),
        phrase_offsets=np.array([0, *accumulate(map(len, phrase_verses))]),
        word_text=np.frombuffer(b"".join(encoded_words), np.uint8),
        word_offsets=np.array([0, *accumulate(map(len, encoded_words))], np.int32),
        word_term_ids=np.array(displayed.term_ids, np.int32),
        word_positions=displayed.positions,
        situation_feature_keys=situation_feature_keys,
        situation_weights=situation_weights,
    )
