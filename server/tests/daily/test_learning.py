from random import Random

import pytest

from manhal.corpus.identifiers import Topic
from tests.daily.simulation import FIVE_TOPICS, SimulatedUser, count_topic

SEEDS = range(10)
THIRD_WEEK = slice(14, 21)


def create_user(pool, seed, topics=FIVE_TOPICS, **options):
    return SimulatedUser(pool, seed, topics=topics, primary_topic=topics[0], **options)


def count_in_third_week(pool, topic, signal_type=None, signal_topics=()):
    return sum(
        count_topic(
            create_user(pool, seed).open_days(21, signal_type, signal_topics)[THIRD_WEEK], topic
        )
        for seed in SEEDS
    )


@pytest.mark.parametrize(
    "signal_type", ["bookmark", "journal", "listen", "share", "commentary", "more"]
)
def test_engaged_topic_comes_twice_as_often_by_week_3(pool, signal_type):
    engaged_count = count_in_third_week(pool, "family", signal_type, ["family"])

    assert engaged_count >= 2 * count_in_third_week(pool, "family")


@pytest.mark.parametrize("signal_type", ["bookmark", "more", "less"])
@pytest.mark.parametrize("seed", range(5))
def test_each_of_five_topics_appears_in_every_21_days(pool, signal_type, seed):
    topics = Random(seed).sample(list(Topic), 5)
    user = create_user(pool, seed, topics, worry_situations=[pool.library.situations["money"]])

    shown = [item.reason.topic for item in user.open_days(90, signal_type, [topics[1]])]

    assert all(set(shown[start : start + 21]) == set(topics) for start in range(70))


def test_asking_for_less_halves_a_topic(pool):
    reduced_count = count_in_third_week(pool, "patience", "less", ["patience"])

    assert reduced_count <= count_in_third_week(pool, "patience") / 2


def test_old_signals_fade(pool):
    user = create_user(pool, 0)
    user.open_days(21, "bookmark", ["family"])

    later_selections = user.open_days(120)

    assert count_topic(later_selections[-30:], "family") <= 7


def test_repeated_signal_counts_once(pool):
    users = [create_user(pool, 0), create_user(pool, 0)]
    for user, repeat_count in zip(users, [1, 10], strict=True):
        user.open_days(14, "listen", ["family"])
        user.signals = user.signals[:1] * repeat_count

    assert users[0].open_days(14) == users[1].open_days(14)


def test_reason_names_the_signal_that_raised_the_topic(pool):
    selections = create_user(pool, 0).open_days(21, "journal", ["family"])

    reason = [item.reason for item in selections if item.reason.topic == "family"][-1]
    assert (reason.kind, reason.signal_type) == ("engagement", "journal")


def test_listening_to_every_verse_changes_no_selection(pool):
    listener_selections = create_user(pool, 0).open_days(30, "listen", FIVE_TOPICS)

    assert listener_selections == create_user(pool, 0).open_days(30)


def test_bookmarks_count_for_a_user_who_listens_every_day(pool):
    user = create_user(pool, 0)
    selections = []
    for _ in range(21):
        selections += user.open_days(1, "bookmark", ["family"])
        user.send_signal("listen", user.history[-1])

    assert count_topic(selections[THIRD_WEEK], "family") >= 4


def test_one_bookmark_does_not_take_over_the_month(pool):
    user = create_user(pool, 0)
    user.open_days(7)
    user.send_signal("bookmark", next(item for item in user.history if item.topic == "family"))

    assert count_topic(user.open_days(30), "family") <= 10
