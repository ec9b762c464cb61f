"""Converts between stored rows, the generator's input and the API's entry."""

from dataclasses import asdict

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language, Topic
from manhal.corpus.schemas import Situation
from manhal.daily.lease import Lease
from manhal.daily.models import DailyGeneration, DailySelection
from manhal.daily.schemas import DailyEntry, DailyRequest, DailyStatus, SelectionReason
from manhal.daily.selection.worries import find_worry_situation
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.grounding import ReaderProfile, build_grounding


def build_daily_context(
    corpus: Corpus, request: DailyRequest, lease: Lease, worry_situations: list[Situation]
) -> DailyContext:
    verse_key = lease.selection.verse_key
    # A verse suits any of several close matches, but words about the wrong one would hurt.
    is_unambiguous = len(worry_situations) == 1
    situation = find_worry_situation(verse_key, worry_situations) if is_unambiguous else None
    return DailyContext(
        grounding=build_grounding(corpus, verse_key, request.language),
        profile=ReaderProfile(
            language=request.language,
            knowledge_level=request.knowledge_level,
            topics=tuple(request.topics),
            intention=request.intention,
            life_situation=request.life_situation,
            quality=request.quality,
            journal_style=request.journal_style,
        ),
        topic=Topic(lease.selection.reason["topic"]),
        situation=corpus.texts[request.language].situations[situation.id] if situation else None,
        recent_texts=lease.recent_texts,
        seed=f"{lease.key.user_id}:{request.date}",
    )


def read_text(generation: DailyGeneration | None) -> DailyText | None:
    if generation is None or generation.status != DailyStatus.READY:
        return None
    return DailyText(
        reflection=generation.reflection,
        journal_prompt=generation.journal_prompt,
        practice=generation.practice,
        dua=generation.dua,
    )


def build_entry(
    selection: DailySelection, language: Language, text: DailyText | None
) -> DailyEntry:
    """Return a ready entry, or a failed one that holds only the verses when `text` is None."""
    reason = SelectionReason.model_validate(selection.reason)
    return DailyEntry(
        date=selection.date,
        language=language,
        status=DailyStatus.READY if text else DailyStatus.FAILED,
        verse_key=selection.verse_key,
        topic=reason.topic,
        selection_reason=reason,
        related_verse_key=selection.related_verse_key,
        quranic_dua_id=selection.quranic_dua_id,
        upcoming_verse_keys=selection.upcoming_verse_keys,
        **(asdict(text) if text else {}),
    )
