"""`guide.json`: the sentences that join library texts. Fields in braces are `str.format` names."""

from functools import cache

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language, Topic
from manhal.corpus.json_files import read_json_file
from manhal.schemas import ApiModel


class CommentarySentences(ApiModel):
    passage: str
    position: str
    surah_setting: dict[str, str]
    revelation_order: str
    previous_passage: str
    next_passage: str
    question: str
    study_step: str
    reading_practices: list[str]
    reading_questions: list[str]


class ChatSentences(ApiModel):
    crisis: str
    greeting: str
    thanks: str
    no_match: str
    no_such_verse: str
    outside_quran: str
    ruling_opening: str
    ruling_referral: str
    ask_scholar_lead: str
    suggestion_lead: str
    reference_lead: str
    surah_lead: str
    passage: str
    question_openings: list[str]
    personal_openings: list[str]
    follow_up_openings: list[str]
    first_leads: list[str]
    next_leads: list[str]
    practices: list[str]


class StarterAnswer(ApiModel):
    verse_keys: list[str]
    texts: dict[Language, str]


class GuideTexts(ApiModel):
    commentary: dict[Language, CommentarySentences]
    chat: dict[Language, ChatSentences]
    # In the order of each topic's starter questions. The first also introduces the topic.
    starter_answers: dict[Topic, list[StarterAnswer]]


@cache
def load_guide_texts(corpus: Corpus) -> GuideTexts:
    return read_json_file(corpus.library.directory / "guide.json", GuideTexts)
