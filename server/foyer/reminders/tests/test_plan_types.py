"""Every kind of plan has the same offsets, list and fallback."""

from datetime import timedelta
from itertools import cycle
from typing import NamedTuple

import pytest
from django.utils import timezone

from foyer.bookings.tests.factories import BookingFactory
from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.tests.factories import DutyClaimFactory, RsvpFactory
from foyer.meetings.tests.factories import MeetingResponseFactory
from foyer.notifications.models import Notification, PendingDelivery
from foyer.reminders.tests.helpers import (
    HOUR,
    SECOND,
    list_plan_values,
    put_offset,
    report_reminders,
)
from foyer.tasks.tests.factories import TaskFactory


def attend_event(member, starts_at):
    return "event", RsvpFactory(membership=member, event__starts_at=starts_at).event_id


def claim_duty(member, starts_at):
    claim = DutyClaimFactory(membership=member, duty__event__starts_at=starts_at)
    return "event", claim.duty.event_id


def confirm_meeting(member, starts_at, status="confirmed"):
    response = MeetingResponseFactory(
        membership=member,
        status=status,
        meeting__starts_at=starts_at,
        meeting__ends_at=starts_at + HOUR,
    )
    return "meeting", response.meeting_id


def create_booking(member, starts_at, **values):
    period = {"starts_at": starts_at, "ends_at": starts_at + HOUR}
    return "booking", BookingFactory(membership=member, **period, **values).id


def create_task(member, starts_at, **values):
    return "task", TaskFactory(membership=member, due_at=starts_at, **values).id


PLAN_CREATORS = [attend_event, claim_duty, confirm_meeting, create_booking, create_task]


class Target(NamedTuple):
    type: str
    id: str


@pytest.fixture
def starts_at():
    return timezone.now() + timedelta(days=2)


@pytest.fixture(params=PLAN_CREATORS)
def target(request, membership, starts_at):
    return Target(*request.param(membership, starts_at))


def test_plan_has_default_offset(target, member_client):
    assert list_plan_values(member_client, "reminderOffsetMin") == [60]


def test_plan_has_end_unless_it_is_a_task(target, member_client):
    [ends_at] = list_plan_values(member_client, "endsAt")

    assert (ends_at is None) == (target.type == "task")


def test_unreported_reminder_is_delivered_once_at_its_time(target, starts_at, scan_at):
    scans = [scan_at(starts_at - HOUR + index * SECOND) for index in (-1, 0, 1)]

    assert scans == [[], [True], []]


def test_reminder_opens_its_target(target, starts_at, scan_at):
    scan_at(starts_at - HOUR)

    assert Notification.objects.values_list("target_type", "target_id").get() == target


def test_chosen_offset_replaces_default(target, member_client, starts_at, scan_at):
    put_offset(member_client, *target, 15)

    assert [scan_at(starts_at - HOUR), scan_at(starts_at - HOUR / 4)] == [[], [True]]


def test_reminder_that_is_off_is_not_sent(target, member_client, starts_at, scan_at):
    put_offset(member_client, *target, None)

    assert scan_at(starts_at - SECOND) == []


def test_new_default_leaves_existing_plan(target, member_client):
    member_client.put("/me/reminder-preference", {"defaultOffsetMin": 1440})

    assert list_plan_values(member_client, "reminderOffsetMin") == [60]


def test_server_delivers_the_10_of_70_mixed_reminders_that_the_phone_lacks(
    membership, member_client, starts_at, scan_at
):
    remind_at_by_id = {
        create_plan(membership, starts_at + index * SECOND)[1]: starts_at + index * SECOND - HOUR
        for index, create_plan in zip(range(70), cycle(PLAN_CREATORS))
    }
    report_reminders(member_client, dict(list(remind_at_by_id.items())[:60]))

    scan_at(starts_at - HOUR / 2)

    delivered_ids = PendingDelivery.objects.values_list("notification__target_id", flat=True)
    assert set(delivered_ids) == set(list(remind_at_by_id)[60:])
    assert membership.notifications.count() == 70


@pytest.mark.parametrize(
    ("create_row", "values"),
    [
        (confirm_meeting, {"status": "declined"}),
        (create_booking, {"status": "cancelled"}),
        (create_task, {"done": True}),
        (create_task, {"deleted_at": "2020-01-01T00:00Z"}),
        (create_task, {"due_on": "2040-01-01"}),
    ],
)
def test_row_is_no_plan(membership, member_client, starts_at, create_row, values):
    create_row(membership, starts_at, **values)

    assert list_plan_values(member_client, "targetId") == []


def test_attendee_with_duty_gets_one_reminder_that_names_it(membership, scan_at):
    event = RsvpFactory(membership=membership).event
    DutyClaimFactory(membership=membership, duty__event=event)

    scan_at(event.starts_at - HOUR)

    assert get_bell_entry().body.startswith("Run the bar · ")


def test_offset_chosen_after_its_time_is_not_sent(membership, member_client, scan_at):
    starts_at = timezone.now() + 5 * HOUR
    target = create_task(membership, starts_at, scheduled_at=starts_at - timedelta(days=7))

    put_offset(member_client, *target, 1440)

    assert scan_at(starts_at - 4 * HOUR) == []


def test_list_without_all_plans_has_only_events(membership, member_client, starts_at):
    _, event_id = attend_event(membership, starts_at)
    create_task(membership, starts_at)

    results = member_client.get("/me/reminders").json()["results"]

    assert [reminder["eventId"] for reminder in results] == [str(event_id)]


def test_unknown_target_type_returns_404(membership, member_client, starts_at):
    _, task_id = create_task(membership, starts_at)

    assert put_offset(member_client, "post", task_id, 15).status_code == 404


def test_task_moved_within_default_offset_gets_shorter_offset(membership, member_client, starts_at):
    _, task_id = create_task(membership, starts_at, scheduled_at=starts_at - timedelta(days=7))

    member_client.patch(f"/tasks/{task_id}", {"dueAt": timezone.now() + HOUR / 2})

    assert list_plan_values(member_client, "reminderOffsetMin") == [15]
