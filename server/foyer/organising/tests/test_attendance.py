from datetime import datetime

import pytest
from django.utils import timezone

from foyer.console.tests.clients import read_csv_rows
from foyer.events.models import Attendance
from foyer.events.tests.factories import AttendanceFactory, EventFactory
from foyer.events.tests.helpers import LONDON, add_attendees
from foyer.organising.tests.items import create_item, get_url, list_names
from foyer.tenants.tests.factories import GroupFactory

MARCH = {"first_day": "2020-03-01", "last_day": "2020-03-31", "extension": "csv"}


def post_attendance(client, event, membership, is_present="true"):
    fields = {"membership_id": membership.id, "is_present": is_present}
    return client.post(get_url(event, "attendance/"), fields)


def create_training(groups, month, day, hour=18):
    starts_at = datetime(2020, month, day, hour, tzinfo=LONDON)
    group_ids = [group.id for group in groups]
    return EventFactory(title="Training", starts_at=starts_at, audience_group_ids=group_ids)


def get_register(client, **query):
    return client.get("/admin/attendance/", MARCH | query)


def test_member_without_a_reply_is_counted_with_those_going(console_client, membership):
    event = EventFactory()
    add_attendees(event, 2)

    response = post_attendance(console_client, event, membership)

    assert response.json() == {"summary": "1 of 3 here"}


def test_repeated_tick_stays_one_tick(console_client, membership):
    event = EventFactory()

    post_attendance(console_client, event, membership)
    post_attendance(console_client, event, membership)

    assert Attendance.objects.get().membership == membership


def test_tick_can_be_removed(console_client):
    attendance = AttendanceFactory()

    post_attendance(console_client, attendance.event, attendance.membership, "false")

    assert not Attendance.objects.exists()


def test_cancelled_event_takes_no_attendance(console_client, membership):
    post_attendance(console_client, EventFactory(cancelled_at=timezone.now()), membership)

    assert not Attendance.objects.exists()


def test_member_outside_the_audience_cannot_be_ticked(leader_client, group, membership):
    response = post_attendance(leader_client, create_item("event", group), membership)

    assert response.status_code == 404


def test_only_an_administrator_sees_a_former_attendee(console_client, leader_client, group):
    event = AttendanceFactory(event=create_training([group], 3, 3), membership__name="Ada").event

    assert list_names(console_client, event) == ["Ada"]
    assert list_names(leader_client, event) == []


def test_register_has_a_row_per_member_and_a_column_per_event(leader_client, group, add_member):
    ada, bo, _ = map(add_member, ["Ada", "Bo", "Cy"])
    first, second = create_training([group], 3, 1), create_training([group], 3, 31)
    for event, member in [(first, ada), (second, ada), (second, bo)]:
        AttendanceFactory(event=event, membership=member)

    assert read_csv_rows(get_register(leader_client, group=group.id)) == [
        ["Member", "Attended", "2020-03-01 18:00 Training", "2020-03-31 18:00 Training"],
        ["Ada", "2", "1", "1"],
        ["Bo", "1", "", "1"],
        ["Cy", "0", "", ""],
    ]


def test_register_period_ends_at_local_midnight(console_client, group):
    AttendanceFactory(event=create_training([group], 4, 1, hour=0))

    assert "No attendance was taken in this period." in get_register(console_client).text


def test_register_omits_the_other_group_of_a_shared_event(console_client, group, add_member):
    add_member("Ada")
    seniors = GroupFactory()
    event = create_training([group, seniors], 3, 3)
    AttendanceFactory(event=event, membership__group_ids=[seniors.id])

    _, *rows = read_csv_rows(get_register(console_client, group=group.id))

    assert rows == [["Ada", "0", ""]]


def test_register_keeps_a_member_who_left_the_group(console_client, group):
    AttendanceFactory(event=create_training([group], 3, 3), membership__name="Ada")

    _, *rows = read_csv_rows(get_register(console_client, group=group.id))

    assert rows == [["Ada", "1", "1"]]


def test_leader_cannot_export_another_group(leader_client):
    response = get_register(leader_client, group=GroupFactory().id)

    assert list(response.context["form"].errors) == ["group"]


@pytest.mark.parametrize("last_day", ["2020-02-01", "9999-12-31", "soon"])
def test_register_refuses_an_invalid_last_day(last_day, console_client):
    response = get_register(console_client, last_day=last_day)

    assert list(response.context["form"].errors) == ["last_day"]
