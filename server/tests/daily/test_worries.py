import pytest
from sqlalchemy import text

from manhal.corpus.identifiers import Language, Topic
from manhal.search.situations import SituationMatch
from tests.daily.simulation import SimulatedUser

SITUATION_IDS = {
    "money": ["money", "debt", "housing"],
    "grief": ["bereavement", "parentLoss"],
    "illness": ["illness", "chronicPain"],
}
WORRIES = {
    "money": {
        "en": "Bills keep piling up and we have no money left",
        "ar": "أنا قلق بسبب قلة المال وكثرة الفواتير",
        "tr": "Param yetmiyor, faturaları ödeyemiyorum",
        "fr": "Je n'ai plus d'argent pour régler mes factures",
        "ur": "پیسوں کی بہت تنگی ہے، بل ادا نہیں ہو رہے",
        "bn": "টাকার খুব অভাব, সংসার চালাতে পারছি না",
        "id": "Uang saya habis dan tagihan menumpuk",
        "ms": "Duit tak cukup untuk bayar bil bulan ini",
        "ha": "Ba ni da kuɗi, talauci ya dame ni",
    },
    "grief": {
        "en": "My aunt died last month and the grief is heavy",
        "ar": "توفي صديقي الشهر الماضي وأنا حزين على فراقه",
        "tr": "Teyzem geçen ay vefat etti, yas tutuyorum",
        "fr": "Ma tante est décédée et je suis en deuil",
        "ur": "میرے دوست کا انتقال ہو گیا ہے اور بہت غم ہے",
        "bn": "আমার বন্ধু মারা গেছে, শোক কাটছে না",
        "id": "Paman saya meninggal bulan lalu dan saya masih berduka",
        "ms": "Sahabat saya meninggal dunia bulan lepas",
        "ha": "Abokina ya rasu a watan jiya",
    },
    "illness": {
        "en": "I have been sick for months and fear for my health",
        "ar": "أنا مريض منذ أشهر وأخاف على صحتي",
        "tr": "Aylardır hastayım, sağlığım için korkuyorum",
        "fr": "Je suis malade depuis des mois",
        "ur": "میں کئی مہینوں سے بیمار ہوں",
        "bn": "আমি কয়েক মাস ধরে অসুস্থ",
        "id": "Saya sakit sudah berbulan-bulan",
        "ms": "Saya sakit sejak beberapa bulan lalu",
        "ha": "Ina fama da rashin lafiya tsawon watanni",
    },
}
MARKER = "zqxjkvw"
PRIVATE_WORRIES = f"Money is tight since {MARKER} and the bills are piling up"


async def dump_database(database):
    """Return every row of every table, including those that no model declares."""
    async with database.begin() as session:
        names = await session.scalars(
            text("SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'")
        )
        queries = [text(f"SELECT row::text FROM {name} AS row") for name in names]
        return "\n".join([row for query in queries for row in await session.scalars(query)])


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("subject", WORRIES)
async def test_worries_bring_a_fitting_verse_within_3_days(post_daily, pool, subject, language):
    fields = {
        "language": language,
        "topics": ["patience", "provision", "knowledge"],
        "worries": WORRIES[subject][language],
    }

    entries = [(await post_daily(day, **fields)).json() for day in range(3)]

    assert any(
        entry["selectionReason"]["kind"] == "worries"
        and not pool.verses[entry["verseKey"]].situation_ids.isdisjoint(SITUATION_IDS[subject])
        for entry in entries
    )


def test_every_situation_is_served_at_once_by_any_topic_that_holds_a_verse(pool):
    for situation in pool.library.situations.values():
        for topic in {topic for key in situation.verse_keys for topic in pool.verses[key].topics}:
            user = SimulatedUser(pool, topics=[topic], worry_situations=[situation])

            assert user.open_day().verse_key in situation.verse_keys


def test_worries_do_not_override_the_topics(pool):
    situation = pool.library.situations["illness"]

    for topic in Topic:
        selection = SimulatedUser(pool, topics=[topic], worry_situations=[situation]).open_day()

        assert topic in pool.verses[selection.verse_key].topics


def test_worries_leave_most_days_to_other_verses(pool):
    user = SimulatedUser(pool, worry_situations=[pool.library.situations["money"]])

    kinds = [selection.reason.kind for selection in user.open_days(21)]

    assert 7 <= kinds.count("worries") <= 10


def test_two_worries_are_both_served_in_the_first_week(pool):
    situations = [pool.library.situations[name] for name in ["debt", "bereavement"]]

    keys = {
        item.verse_key for item in SimulatedUser(pool, worry_situations=situations).open_days(7)
    }

    assert all(keys & set(situation.verse_keys) for situation in situations)


async def test_unrelated_worries_change_nothing(post_daily):
    assert (await post_daily(worries=MARKER)).json()["selectionReason"]["kind"] == "topic"


@pytest.mark.parametrize("error", [None, RuntimeError(PRIVATE_WORRIES)])
async def test_worries_reach_no_table_log_job_or_response(
    post_daily, database, generator, read_logs, job_queue, error
):
    generator.error = error

    accepted = await post_daily(topics=[], worries=PRIVATE_WORRIES)
    rejected = await post_daily(worries=PRIVATE_WORRIES * 20)

    assert (accepted.json()["selectionReason"]["kind"], rejected.status_code) == ("worries", 422)
    assert MARKER not in repr(job_queue.mock_calls)
    assert MARKER not in accepted.text + rejected.text + read_logs() + await dump_database(database)


async def test_generator_sees_the_situation_and_not_the_worries(post_daily, generator, corpus):
    await post_daily(topics=[], worries=PRIVATE_WORRIES)

    [context] = generator.contexts
    assert context.situation in corpus.texts[Language.EN].situations.values()
    assert MARKER not in repr(context)


async def test_ambiguous_worries_steer_the_verse_but_not_the_words(
    post_daily, generator, dependencies, monkeypatch
):
    matches = [SituationMatch("parentLoss", 0.57), SituationMatch("widowhood", 0.55)]
    monkeypatch.setattr(dependencies.situation_matcher, "match_situations", lambda *_: matches)

    entry = (await post_daily(topics=[], worries="A death in the family")).json()

    assert entry["selectionReason"]["kind"] == "worries"
    assert generator.contexts[0].situation is None
