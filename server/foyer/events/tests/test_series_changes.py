from datetime import date, datetime, timedelta

import pytest
from django.core.exceptions import ValidationError

from foyer.delivery.jobs import send_due_reminders
from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.services import cancel_events, delete_events, update_event
from foyer.events.tests.helpers import (
    LONDON,
    attend_series,
    create_series,
    list_local_times,
    list_recipients,
    list_values,
    move_event,
)
from foyer.members.services import update_membership
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("tenant")


@pytest.fixture
def moved_series(membership):
    """A series that the member attends, moved by an hour from its second date on."""
    dates = create_series()
    attend_series(membership, dates)
    move_event(dates[1], "following", hours=1)


def test_new_series_notifies_once_with_date_count(membership):
    create_series(should_notify=True)

    assert get_bell_entry().body == "Tue 13 Mar, 18:00–19:00 · 3 more dates"


def test_repeat_in_skipped_hour_keeps_duration():
    starts_at, duration = datetime(2040, 3, 18, 1, 30, tzinfo=LONDON), timedelta(minutes=30)

    _, repeat, _ = create_series(starts_at=starts_at, ends_at=starts_at + duration)

    assert repeat.ends_at - repeat.starts_at == duration


def test_move_keeps_local_time_across_clock_change(moved_series):
    assert list_local_times() == ["13 Mar 18:00", "20 Mar 19:00", "27 Mar 19:00", "03 Apr 19:00"]


def test_move_keeps_replies(moved_series, membership):
    assert membership.rsvps.filter(status="going").count() == 4


def test_move_raises_sequence(moved_series):
    assert list_values("sequence") == [0, 1, 1, 1]


def test_move_notifies_each_member_once(membership):
    dates, attendee = create_series(), MembershipFactory()
    attend_series(attendee, dates[2:])

    move_event(dates[1], "following", hours=1)

    assert list_recipients("event_moved") in ([attendee, membership], [membership, attendee])


@pytest.mark.parametrize(("hour", "expected_count"), [(17, 0), (18, 1)])
def test_reminder_follows_move(moved_series, time_machine, hour, expected_count):
    time_machine.move_to(datetime(2040, 3, 27, hour, 1, tzinfo=LONDON).timestamp())

    send_due_reminders()

    assert len(list_recipients("event_reminder")) == expected_count


def test_single_edit_changes_one_date():
    update_event(create_series()[1].id, {"capacity": 5})

    assert list_values("capacity") == [None, 5, None, None]


def test_singly_moved_date_keeps_its_time():
    dates = create_series()
    move_event(dates[2], "single", days=1, hours=-2)

    move_event(dates[0], "following", hours=1)

    assert list_local_times() == ["13 Mar 19:00", "20 Mar 19:00", "28 Mar 16:00", "03 Apr 19:00"]


def test_singly_moved_date_takes_new_audience():
    dates, group_ids = create_series(), [GroupFactory().id]
    move_event(dates[2], "single", days=1)

    update_event(dates[0].id, {"audience_group_ids": group_ids}, scope="following")

    assert list_values("audience_group_ids") == [group_ids] * 4


def test_edit_leaves_later_dates_that_are_over(time_machine):
    dates = create_series()
    time_machine.move_to(dates[1].ends_at)

    update_event(dates[0].id, {"capacity": 5}, scope="following")

    assert list_values("capacity") == [5, None, 5, 5]


def test_move_to_another_weekday_leaves_other_weekdays():
    dates = create_series(weekdays=[2, 4], last_day=date(2040, 3, 22))

    move_event(dates[0], "following", days=1)

    assert list_local_times() == ["14 Mar 18:00", "15 Mar 18:00", "21 Mar 18:00", "22 Mar 18:00"]


def test_move_to_another_weekday_changes_rule_of_following_dates():
    move_event(create_series()[2], "following", days=1)

    assert list_values("recurrence__weekdays") == [[2], [2], [3], [3]]


def test_move_onto_another_weekday_of_series_is_refused():
    with pytest.raises(ValidationError, match="on Thursdays already"):
        move_event(create_series(weekdays=[2, 4])[0], "following", days=2)


def test_monthly_series_moves_to_new_week_and_weekday():
    second_tuesday, *_ = create_series(pattern="monthly", last_day=date(2040, 5, 31))

    move_event(second_tuesday, "following", days=-11)

    assert list_local_times() == ["02 Mar 18:00", "06 Apr 18:00", "04 May 18:00"]


def test_reply_by_stays_relative_to_each_date():
    dates = create_series(reply_by=datetime(2040, 3, 10, 12, tzinfo=LONDON))

    move_event(dates[2], "following", days=1)

    expected_times = ["10 Mar 12:00", "17 Mar 12:00", "25 Mar 12:00", "01 Apr 12:00"]
    assert list_local_times("reply_by") == expected_times


def test_raised_capacity_notifies_promoted_member_once(membership):
    dates = create_series(capacity=0)
    attend_series(membership, dates)

    update_event(dates[0].id, {"capacity": 1}, scope="following")

    assert list_recipients("event_promoted") == [membership]


def test_lost_access_to_series_notifies_once():
    group_ids = [GroupFactory().id]
    member = MembershipFactory(group_ids=group_ids)
    attend_series(member, create_series(audience_group_ids=group_ids))

    update_membership(member.id, {"group_ids": []})

    assert list_recipients("event_cancelled") == [member]


def test_cancellation_of_following_dates_notifies_once_with_reason(membership):
    cancel_events([create_series()[2].id], reason="Flooding", scope="following")

    expected_body = "Flooding · It was planned for Tue 27 Mar, 18:00–19:00 · 1 more date"
    assert get_bell_entry().body == expected_body


def test_cancellation_of_following_dates_ends_series_earlier():
    cancel_events([create_series()[2].id], scope="following")

    assert set(list_values("series_ends_on")) == {date(2040, 3, 20)}


def test_deletion_of_several_dates_notifies_once(membership):
    delete_events([event.id for event in create_series()])

    assert list_recipients("event_cancelled") == [membership]


def test_response_describes_series(member_client):
    first, *_ = create_series()

    assert member_client.get(f"/events/{first.id}").json()["series"] == {
        "id": str(first.series_id),
        "endsOn": "2040-04-03",
        "weekdays": [2],
        "intervalWeeks": 1,
        "weekOfMonth": None,
    }
