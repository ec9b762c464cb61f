from dataclasses import replace
from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from manhal.corpus.identifiers import LifeSituation, Topic
from tests.daily.simulation import FIVE_TOPICS, SimulatedUser, get_shortest_repeat_gap


def check_year_has_no_repeat(user):
    keys = [selection.verse_key for selection in user.open_days(365)]

    assert get_shortest_repeat_gap(keys) > 60
    assert all(set(user.pool.verses[key].topics) & set(user.profile["topics"]) for key in keys)


@pytest.mark.parametrize("topic", Topic)
def test_single_topic_lasts_a_year_without_a_repeat_in_60_days(pool, topic):
    check_year_has_no_repeat(SimulatedUser(pool, topics=[topic]))


@settings(max_examples=8)
@given(
    topics=st.lists(st.sampled_from(Topic), min_size=2, max_size=5, unique=True),
    life_situation=st.sampled_from(LifeSituation),
    seed=st.integers(),
)
def test_any_topic_set_lasts_a_year_without_a_repeat_in_60_days(pool, topics, life_situation, seed):
    check_year_has_no_repeat(
        SimulatedUser(pool, seed, topics=topics, life_situation=life_situation)
    )


def test_selection_does_not_depend_on_topic_order(pool):
    forward = SimulatedUser(pool, topics=FIVE_TOPICS)
    backward = SimulatedUser(pool, topics=FIVE_TOPICS[::-1])

    assert forward.open_days(5) == backward.open_days(5)


def test_users_with_one_profile_get_different_verses(pool):
    keys = {SimulatedUser(pool, seed, topics=["hope"]).open_day().verse_key for seed in range(20)}

    assert len(keys) >= 10


def test_user_without_topics_sees_every_topic(pool):
    selections = SimulatedUser(pool).open_days(30)

    assert {selection.reason.topic for selection in selections} == set(Topic)


def test_verses_that_the_phone_showed_are_excluded(pool):
    last_key, *shown_keys = (verse.key for verse in pool.verses_by_topic[Topic.HOPE])

    selection = SimulatedUser(pool, topics=["hope"]).select_verse(recent_verse_keys=shown_keys)

    assert selection.verse_key == last_key


def test_exhausted_topic_widens_instead_of_repeating(pool):
    shown_keys = [verse.key for verse in pool.verses_by_topic[Topic.HOPE]]

    selection = SimulatedUser(pool, topics=["hope"]).select_verse(recent_verse_keys=shown_keys)

    assert selection.verse_key not in shown_keys
    assert selection.reason.kind == "discovery"


def test_verse_of_a_later_date_is_excluded(pool):
    user = SimulatedUser(pool, topics=["hope"])
    first_date, first_key = user.today, user.open_day().verse_key
    user.history = [replace(user.history[0], date=first_date + timedelta(days=60))]

    assert user.select_verse(date=first_date).verse_key != first_key


def test_plan_comes_true_when_nothing_changes(pool):
    user = SimulatedUser(pool, topics=FIVE_TOPICS, mood="sad", relationship_level="new")

    first, *following = user.open_days(8)

    assert first.upcoming_verse_keys == [selection.verse_key for selection in following]


def test_planned_verse_is_kept(pool):
    assert SimulatedUser(pool).select_verse(verse_key="2:153").verse_key == "2:153"


def test_planned_verse_outside_the_pool_is_replaced(pool):
    assert SimulatedUser(pool).select_verse(verse_key="107:4").verse_key in pool.verses


def test_planned_verse_that_would_repeat_is_replaced(pool):
    user = SimulatedUser(pool)
    shown_key = user.open_day().verse_key

    assert user.select_verse(verse_key=shown_key).verse_key != shown_key


@pytest.mark.parametrize("topic", Topic)
def test_related_verse_shares_the_topic_and_varies(pool, topic):
    selections = SimulatedUser(pool, topics=[topic]).open_days(60)

    related_keys = [selection.related_verse_key for selection in selections]
    assert all(topic in pool.verses[key].topics for key in related_keys)
    assert all(item.related_verse_key != item.verse_key for item in selections)
    assert get_shortest_repeat_gap(related_keys) > 28


@pytest.mark.parametrize("topic", Topic)
def test_quranic_dua_shares_a_topic_with_the_verse_and_varies(pool, topic):
    selections = SimulatedUser(pool, topics=[topic]).open_days(60)

    dua_ids = [selection.quranic_dua_id for selection in selections]
    first_dua = next(dua for dua in pool.library.duas if dua.id == dua_ids[0])
    assert set(first_dua.topics) & set(pool.verses[selections[0].verse_key].topics)
    assert get_shortest_repeat_gap(dua_ids) > 14
