"""Splits a model's stream into units that can be checked before the user sees them."""

import re
from collections.abc import AsyncGenerator, AsyncIterable

SENTENCE_END = re.compile(r"(?:[.!?؟۔।][\"”»)]*\s|\n)\s*(?=\S)")
QUOTATION_MARK_PAIRS = (("“", "”"), ("«", "»"), ("{", "}"), ("\ufd3f", "\ufd3e"))
OPEN_SINGLE_QUOTATION = re.compile(r"(?<!\w)['‘]\w(?:(?!['’](?!\w)).)*$", re.DOTALL)


def has_open_quotation(text: str) -> bool:
    return (
        text.count('"') % 2 == 1
        or any(text.count(start) != text.count(end) for start, end in QUOTATION_MARK_PAIRS)
        or bool(OPEN_SINGLE_QUOTATION.search(text))
    )


def find_sentence_end(text: str) -> int | None:
    """A quotation stays whole, and stays with the words and colon that introduce it."""
    for match in SENTENCE_END.finditer(text):
        sentence = text[: match.end()]
        if not has_open_quotation(sentence) and not sentence.rstrip("* \n").endswith(":"):
            return match.end()
    return None


async def split_sentences(fragments: AsyncIterable[str]) -> AsyncGenerator[str, None]:
    """Yield each sentence with the whitespace that follows it."""
    buffer = ""
    async for fragment in fragments:
        buffer += fragment
        while end := find_sentence_end(buffer):
            yield buffer[:end]
            buffer = buffer[end:]
    if buffer:
        yield buffer
