from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.llm.client import LlmClient
from manhal.generation.llm.output_checks import check_generated_text
from manhal.generation.llm.prompting import (
    build_data_message,
    build_system_message,
    describe_reader,
    describe_verse,
)
from manhal.generation.llm.quran_detector import QuranTextDetector

# Bengali and Urdu take several tokens a word.
MAX_TOKENS = 1500
RECENT_PROMPT_COUNT = 3

Sentence = Annotated[str, Field(min_length=10, max_length=400)]


class DailyOutput(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    reflection: str = Field(min_length=40, max_length=1200)
    journal_prompt: Sentence
    practice: Sentence
    dua: Sentence


async def generate_daily_text(
    client: LlmClient, detector: QuranTextDetector, context: DailyContext
) -> DailyText:
    grounding, profile = context.grounding, context.profile
    data = {
        "verse": describe_verse(grounding),
        "topic": context.topic,
        "reader": describe_reader(profile),
        "situation": context.situation.name if context.situation else None,
        "recentJournalPrompts": [
            text.journal_prompt for text in context.recent_texts[:RECENT_PROMPT_COUNT]
        ],
    }
    messages = [build_system_message("daily", profile), build_data_message(data)]
    parts = (await client.complete_json(messages, DailyOutput, MAX_TOKENS)).model_dump()
    given_keys = {grounding.verse_key, *grounding.neighbor_translations}
    for part in parts.values():
        check_generated_text(part, profile.language, given_keys, detector)
    return DailyText(**parts)
