from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo, available_timezones

from hypothesis import given, settings
from hypothesis import strategies as st

from manhal.quota.day import QuotaDay, advance_day, get_local_date, merge_days, start_day

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)
JAKARTA = ZoneInfo("Asia/Jakarta")
PARIS = ZoneInfo("Europe/Paris")
zones = st.sampled_from(sorted(available_timezones())).map(ZoneInfo)


def test_day_ends_at_next_local_midnight():
    assert start_day(JAKARTA, NOW).resets_at == datetime(2027, 3, 11, tzinfo=JAKARTA)


def test_date_is_the_local_date():
    assert get_local_date(start_day(ZoneInfo("Pacific/Kiritimati"), NOW)) == date(2027, 3, 11)


def test_day_with_daylight_saving_change_ends_at_local_midnight():
    day = start_day(PARIS, datetime(2027, 3, 27, 12, tzinfo=PARIS))

    next_day = advance_day(day, PARIS, day.resets_at)

    assert next_day.resets_at - day.resets_at == timedelta(hours=23)


def test_zone_change_has_no_effect_before_reset():
    day = start_day(PARIS, NOW)

    assert advance_day(day, JAKARTA, day.resets_at - timedelta(seconds=1)) == day


def test_zone_change_applies_after_reset():
    day = start_day(JAKARTA, NOW)

    next_day = advance_day(day, PARIS, day.resets_at + timedelta(days=3))

    assert next_day.resets_at == datetime(2027, 3, 14, tzinfo=PARIS)


@settings(derandomize=True, max_examples=100)
@given(zones, st.lists(st.tuples(zones, st.integers(0, 48 * 60)), min_size=1, max_size=10))
def test_resets_are_at_least_20_hours_apart_for_any_zone_changes(first_zone, changes):
    day = start_day(first_zone, NOW)
    for zone, delay_minutes in changes:
        next_day = advance_day(day, zone, day.resets_at + timedelta(minutes=delay_minutes))
        assert next_day.resets_at - day.resets_at >= timedelta(hours=20)
        day = next_day


def test_merge_keeps_higher_count_and_later_reset():
    own_day = QuotaDay(3, NOW + timedelta(hours=11), PARIS.key)
    carried_day = QuotaDay(150, NOW + timedelta(hours=5), JAKARTA.key)

    assert merge_days(own_day, carried_day, NOW) == QuotaDay(150, own_day.resets_at, PARIS.key)


def test_merge_ignores_own_day_that_has_ended():
    carried_day = start_day(PARIS, NOW)

    assert merge_days(QuotaDay(200, NOW, JAKARTA.key), carried_day, NOW) == carried_day
