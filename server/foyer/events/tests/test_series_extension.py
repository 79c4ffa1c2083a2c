from datetime import date, datetime, timedelta

import pytest
from django.core.exceptions import ValidationError

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.models import Duty
from foyer.events.services import cancel_events, extend_series, update_event
from foyer.events.tests.helpers import (
    LONDON,
    SERIES_VALUES,
    attend_series,
    create_series,
    list_local_times,
    list_values,
    move_event,
)
from foyer.tenants.tests.factories import GroupFactory

pytestmark = pytest.mark.usefixtures("tenant")

SECOND_TUESDAY = date(2040, 3, 20)
FIFTH_TUESDAY = date(2040, 4, 10)
SIXTH_TUESDAY = date(2040, 4, 17)


def test_new_dates_keep_local_time_across_clock_change():
    extend_series(create_series(last_day=SECOND_TUESDAY)[0].id, date(2040, 4, 4))

    assert list_local_times() == ["13 Mar 18:00", "20 Mar 18:00", "27 Mar 18:00", "03 Apr 18:00"]


def test_every_date_has_new_end():
    extend_series(create_series()[0].id, date(2040, 4, 12))

    assert list_values("series_ends_on") == [FIFTH_TUESDAY] * 5


def test_members_are_notified_once(membership):
    extend_series(create_series()[0].id, SIXTH_TUESDAY, should_notify=True)

    assert get_bell_entry().body == "Tue 10 Apr, 18:00–19:00 · 1 more date"


def test_new_date_has_no_replies(membership):
    dates = create_series()
    attend_series(membership, dates)

    extend_series(dates[0].id, FIFTH_TUESDAY)

    assert list_values("accepted_count") == [1, 1, 1, 1, 0]


def test_new_date_takes_edit_of_following_dates():
    dates = create_series()
    update_event(dates[2].id, {"capacity": 5}, scope="following")

    [added_date] = extend_series(dates[0].id, FIFTH_TUESDAY)

    assert added_date.capacity == 5


def test_new_date_ignores_audience_of_singly_edited_last_date():
    group = GroupFactory()
    dates = create_series(audience_group_ids=[group.id])
    update_event(dates[-1].id, {"audience_group_ids": []})

    [added_date] = extend_series(dates[-1].id, FIFTH_TUESDAY)

    assert added_date.audience_group_ids == [group.id]


def test_new_date_ignores_time_of_singly_moved_last_date():
    dates = create_series()
    move_event(dates[-1], "single", days=1, hours=-2)

    extend_series(dates[0].id, FIFTH_TUESDAY)

    assert list_local_times()[-2:] == ["04 Apr 16:00", "10 Apr 18:00"]


def test_reply_time_is_as_long_before_new_date():
    dates = create_series(reply_by=SERIES_VALUES["starts_at"] - timedelta(days=2))

    extend_series(dates[0].id, FIFTH_TUESDAY)

    assert list_local_times("reply_by")[-1] == "08 Apr 18:00"


def test_new_date_shares_duties_of_series():
    dates = create_series(duties=[{"title": "Run the bar", "capacity": 2}])

    extend_series(dates[0].id, FIFTH_TUESDAY)

    assert Duty.objects.filter(series_key=dates[0].duties.get().series_key).count() == 5


def test_cancelled_last_date_is_not_created_again():
    dates = create_series()
    cancel_events([dates[-1].id], reason="Ice")

    extend_series(dates[0].id, FIFTH_TUESDAY)

    assert list_values("cancellation_reason") == ["", "", "", "Ice", ""]


def test_skipped_day_is_left_out():
    [added_date] = extend_series(create_series()[0].id, SIXTH_TUESDAY, skipped_days="2040-04-10")

    assert added_date.series_day == SIXTH_TUESDAY


def test_ended_series_continues_from_today(time_machine):
    dates = create_series()
    time_machine.move_to(datetime(2040, 9, 1, tzinfo=LONDON).timestamp())

    extend_series(dates[0].id, date(2040, 9, 11))

    assert list_local_times()[3:] == ["03 Apr 18:00", "04 Sep 18:00", "11 Sep 18:00"]


def test_fortnightly_series_continues_within_its_last_week():
    dates = create_series("every_2_weeks", date(2040, 3, 27), weekdays=[2, 4])

    extend_series(dates[0].id, date(2040, 4, 12))

    assert list_local_times()[3:] == ["29 Mar 18:00", "10 Apr 18:00", "12 Apr 18:00"]


def test_weekday_that_moved_to_other_week_keeps_its_weeks():
    dates = create_series("every_2_weeks", date(2040, 3, 29), weekdays=[2, 4])
    move_event(dates[1], "following", days=4)

    extend_series(dates[0].id, SIXTH_TUESDAY)

    assert list_local_times()[3:] == ["02 Apr 18:00", "10 Apr 18:00", "16 Apr 18:00"]


def test_monthly_series_keeps_its_week_of_month():
    extend_series(create_series("monthly")[0].id, date(2040, 5, 31))

    assert list_local_times() == ["13 Mar 18:00", "10 Apr 18:00", "08 May 18:00"]


def test_repeated_extension_is_refused():
    dates = create_series()
    extend_series(dates[0].id, FIFTH_TUESDAY)

    with pytest.raises(ValidationError, match="That adds no date"):
        extend_series(dates[0].id, FIFTH_TUESDAY)


@pytest.mark.parametrize(
    ("weekdays", "last_day", "expected_message"),
    [([2], date(2042, 3, 18), "up to 104 weeks"), (range(1, 8), date(2041, 3, 14), "367 dates")],
)
def test_limits_count_from_first_date(weekdays, last_day, expected_message):
    dates = create_series(weekdays=weekdays)

    with pytest.raises(ValidationError, match=expected_message):
        extend_series(dates[0].id, last_day)
