"""Replies that no generator writes, so that no message can talk a model out of them."""

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.generation.chat_text import AnswerKind, Retrieval
from manhal.generation.citations import format_citation
from manhal.generation.guide_texts import load_guide_texts

ASK_SCHOLAR_VERSE_KEY = "16:43"


def compose_fixed_reply(corpus: Corpus, retrieval: Retrieval, language: Language) -> str | None:
    """Return None when the answer is the generator's to write."""
    sentences = load_guide_texts(corpus).chat[language]
    citations = [format_citation(corpus.texts[language], [key]) for key in retrieval.verse_keys]
    is_scholar_verse = retrieval.verse_keys[0] == ASK_SCHOLAR_VERSE_KEY
    lead = sentences.ask_scholar_lead if is_scholar_verse else sentences.reference_lead
    background = lead.format(reference=citations[0])
    suggestion = sentences.suggestion_lead.format(reference=citations[0])
    if retrieval.kind == AnswerKind.RULING:
        # The verses get no notes: beside a legal question, a paraphrase would read as a verdict.
        paragraphs = [sentences.ruling_opening, sentences.ruling_referral, background]
        paragraphs += [sentences.next_leads[0].format(reference=item) for item in citations[1:]]
        return "\n\n".join(paragraphs)
    return {
        AnswerKind.CRISIS: sentences.crisis.format(reference=citations[0]),
        AnswerKind.OUTSIDE_QURAN: f"{sentences.outside_quran}\n\n{background}",
        AnswerKind.GREETING: f"{sentences.greeting}\n\n{suggestion}",
        AnswerKind.THANKS: f"{sentences.thanks}\n\n{suggestion}",
        AnswerKind.NO_MATCH: f"{sentences.no_match}\n\n{suggestion}",
        AnswerKind.NO_SUCH_VERSE: f"{sentences.no_such_verse}\n\n{suggestion}",
    }.get(retrieval.kind)
