from uuid import uuid4

import pytest
from django.utils import timezone

from foyer.events.services import cancel_events, set_rsvp, update_event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.events.tests.helpers import add_attendees, list_recipients
from foyer.reminders.models import ScheduledReminder
from foyer.reminders.services import MAX_REPORTED_REMINDERS
from foyer.reminders.tests.helpers import HOUR, SECOND, report_reminders
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory
from tests.clients import create_member_client

REMINDER_REMOVALS = {
    "declined": lambda event, member: set_rsvp(member, member, event.id, "not_going"),
    "switched_off": lambda event, member: set_rsvp(
        member, member, event.id, "going", reminder_offset_min=None
    ),
    "cancelled": lambda event, member: cancel_events([event.id]),
    "hidden": lambda event, member: update_event(
        event.id, {"audience_group_ids": [GroupFactory().id]}
    ),
}


@pytest.fixture
def event(membership):
    """An event that `membership` attends with a reminder offset of one hour."""
    event = EventFactory()
    set_rsvp(membership, membership, event.id, "going")
    return event


def list_reminder_event_ids(client):
    return [reminder["eventId"] for reminder in client.get("/me/reminders").json()["results"]]


def test_reminder_is_not_sent_early(event, scan_at):
    assert scan_at(event.starts_at - HOUR - SECOND) == []


def test_reminder_is_not_sent_after_start(event, scan_at):
    assert scan_at(event.starts_at) == []


def test_unreported_reminder_is_delivered(event, scan_at):
    assert scan_at(event.starts_at - HOUR) == [True]


def test_repeated_scan_adds_one_record(event, membership, scan_at):
    scan_at(event.starts_at - HOUR)
    scan_at(event.starts_at - HOUR + SECOND)

    assert list_recipients("event_reminder") == [membership]


@pytest.mark.parametrize("id_field", ["targetId", "eventId"])
def test_reported_reminder_goes_only_to_bell(event, member_client, scan_at, id_field):
    report_reminders(member_client, {event.id: event.starts_at - HOUR}, id_field)

    assert scan_at(event.starts_at - HOUR) == [False]


def test_report_for_previous_start_does_not_suppress_delivery(event, member_client, scan_at):
    report_reminders(member_client, {event.id: event.starts_at - HOUR})

    update_event(event.id, {"starts_at": event.starts_at - 2 * HOUR})

    assert scan_at(event.starts_at - 3 * HOUR) == [True]


def test_report_replaces_changed_time_and_keeps_repeated_one(member_client):
    remind_at = timezone.now().replace(microsecond=0) + HOUR
    repeated_id, changed_id = uuid4(), uuid4()
    report_reminders(member_client, {repeated_id: remind_at, changed_id: remind_at})

    expected_times = {repeated_id: remind_at, changed_id: remind_at + HOUR}
    report_reminders(member_client, expected_times)

    stored_times = ScheduledReminder.objects.values_list("target_id", "remind_at")
    assert set(stored_times) == set(expected_times.items())


def test_list_runs_one_query_per_source(event, member_client, django_assert_num_queries):
    # The session, the memberships, five sources and the offsets.
    with django_assert_num_queries(8):
        member_client.get("/me/reminders")


def test_withdrawn_report_does_not_suppress_delivery(event, member_client, scan_at):
    report_reminders(member_client, {event.id: event.starts_at - HOUR})

    report_reminders(member_client, {})

    assert scan_at(event.starts_at - HOUR) == [True]


def test_sign_out_withdraws_report(event, membership, member_client, scan_at):
    report_reminders(member_client, {event.id: event.starts_at - HOUR})

    with activate_tenant(None):
        membership.user.device_sessions.all().delete()

    assert scan_at(event.starts_at - HOUR) == [True]


def test_report_of_other_device_is_kept(event, membership, member_client, scan_at):
    report_reminders(member_client, {event.id: event.starts_at - HOUR})

    report_reminders(create_member_client(membership), {})

    assert scan_at(event.starts_at - HOUR) == [False]


def test_report_after_firing_does_not_cause_delivery(event, membership, time_machine, scan_at):
    remind_at = event.starts_at - HOUR
    time_machine.move_to(remind_at - 10 * SECOND)
    client = create_member_client(membership)
    report_reminders(client, {event.id: remind_at})

    time_machine.move_to(remind_at + SECOND)
    report_reminders(client, {})

    assert scan_at(remind_at + 20 * SECOND) == [False]


def test_postponed_event_is_reminded_again(event, scan_at):
    scan_at(event.starts_at - HOUR)
    starts_at = event.starts_at + 24 * HOUR

    update_event(event.id, {"starts_at": starts_at, "ends_at": starts_at + HOUR})

    assert scan_at(starts_at - HOUR) == [True]


@pytest.mark.parametrize(("promotion_lead", "expected"), [(2 * HOUR, [True]), (HOUR / 6, [])])
def test_promotion_is_reminded_only_if_earlier(
    tenant, time_machine, scan_at, promotion_lead, expected
):
    event = EventFactory(capacity=0)
    add_attendees(event, 2)
    time_machine.move_to(event.starts_at - promotion_lead)

    update_event(event.id, {"capacity": 1})

    assert scan_at(event.starts_at - HOUR / 12) == expected


@pytest.mark.parametrize("remove_reminder", REMINDER_REMOVALS.values(), ids=REMINDER_REMOVALS)
def test_removed_reminder_is_neither_listed_nor_sent(
    event, membership, member_client, scan_at, remove_reminder
):
    remove_reminder(event, membership)

    assert list_reminder_event_ids(member_client) == []
    assert scan_at(event.starts_at - HOUR) == []


@pytest.mark.parametrize(
    ("status", "enabled_modules", "expected_count"),
    [("active", ["events"], 2), ("removed", ["events"], 1), ("active", [], 1)],
)
def test_list_spans_active_memberships_with_module(
    event, membership, member_client, status, enabled_modules, expected_count
):
    with activate_tenant(TenantFactory(enabled_modules=enabled_modules).id):
        other_membership = MembershipFactory(user=membership.user, status=status)
        RsvpFactory(membership=other_membership)

    assert len(list_reminder_event_ids(member_client)) == expected_count


def test_repeated_reports_of_fired_reminders_store_a_bounded_count(member_client):
    for _ in range(3):
        target_ids = [uuid4() for _ in range(MAX_REPORTED_REMINDERS)]
        report_reminders(member_client, dict.fromkeys(target_ids, timezone.now()))

    assert ScheduledReminder.objects.count() == 2 * MAX_REPORTED_REMINDERS
