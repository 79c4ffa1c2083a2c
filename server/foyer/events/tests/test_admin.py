from datetime import UTC, datetime

import pytest
from django.utils import timezone

from foyer.console.tests.clients import list_messages, read_csv_rows
from foyer.events.admin_forms import EventForm
from foyer.events.models import Event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.events.tests.helpers import add_attendees, get_going_members, list_recipients
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

EVENTS_URL = "/admin/events/event/"
ATTENDEES_URL = "/admin/events/rsvp/"
# The clocks in the tenant's zone, Europe/London, go forward on 25 March 2040.
FORM_DATA = {
    "title": "Circuits",
    "starts_at_0": "2040-03-15",
    "starts_at_1": "18:00",
    "ends_at_0": "2040-03-15",
    "ends_at_1": "19:00",
}


@pytest.fixture
def event(tenant):
    return EventFactory(capacity=1, starts_at=datetime(2040, 3, 15, 18, tzinfo=UTC))


def post_new_event(client, **fields):
    return client.post(f"{EVENTS_URL}add/", FORM_DATA | fields)


def post_action(client, url, action, rows, **fields):
    row_ids = [row.id for row in rows]
    return client.post(url, {"action": action, "_selected_action": row_ids, **fields})


def confirm_removal(client, rsvps):
    return post_action(client, ATTENDEES_URL, "remove_attendees", rsvps, is_confirmed="")


def test_notify_members_reaches_only_audience(console_client, membership):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])

    post_new_event(console_client, audience_group_ids=[group.id], notify_members="on")

    assert list_recipients("event_published") == [group_member]


def test_new_event_without_notify_members_has_no_recipients(console_client):
    response = post_new_event(console_client)

    assert response.status_code == 302
    assert list_recipients("event_published") == []


def test_weekly_repeat_reports_event_count(console_client):
    response = post_new_event(console_client, repeat_until="2040-03-29")

    assert "Created a series of 3 dates." in list_messages(response)


def test_weekly_repeat_keeps_local_time_across_clock_change(console_client):
    post_new_event(console_client, repeat_until="2040-03-29")

    assert sorted(Event.objects.values_list("starts_at", flat=True)) == [
        datetime(2040, 3, 15, 18, tzinfo=UTC),
        datetime(2040, 3, 22, 18, tzinfo=UTC),
        datetime(2040, 3, 29, 17, tzinfo=UTC),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"ends_at_1": "17:00"}, "The end must be after the start."),
        ({"ends_at_0": "9999-12-31"}, "Choose a year from 1900 to 2200."),
        ({"repeat_until": "2040-03-14"}, "Choose a day after the first event."),
        ({"repeat_until": "2050-01-01"}, "An event can repeat for up to 104 weeks."),
    ],
)
def test_invalid_schedule_shows_error(console_client, fields, expected_message):
    assert expected_message in post_new_event(console_client, **fields).text


def test_raising_capacity_promotes(console_client, event):
    members = add_attendees(event, 2)

    console_client.post(f"{EVENTS_URL}{event.id}/change/", FORM_DATA | {"capacity": 2})

    assert get_going_members(event) == set(members)


def test_save_keeps_count_of_rsvp_made_after_event_was_loaded(console_client, event, monkeypatch):
    def add_rsvps_during_validation(form):
        add_attendees(event, 2)

    monkeypatch.setattr(EventForm, "clean", add_rsvps_during_validation)

    console_client.post(f"{EVENTS_URL}{event.id}/change/", FORM_DATA | {"capacity": 1})

    event.refresh_from_db()
    assert event.title == "Circuits"
    assert (event.accepted_count, event.waitlist_count) == (1, 1)


def test_cancel_action_asks_first(console_client, event):
    response = post_action(console_client, EVENTS_URL, "cancel_events", [event])

    assert "This can’t be undone." in response.text
    assert Event.objects.get().cancelled_at is None


def test_confirmed_cancel_action_notifies_audience(console_client, administrator, event):
    post_action(console_client, EVENTS_URL, "cancel_events", [event], is_confirmed="")

    assert list_recipients("event_cancelled") == [administrator]


def test_bulk_deletion_notifies_audience(console_client, administrator, event):
    post_action(console_client, EVENTS_URL, "delete_selected", [event], post="yes")

    assert list_recipients("event_cancelled") == [administrator]


def test_bulk_deletion_deletes_event(console_client, event):
    post_action(console_client, EVENTS_URL, "delete_selected", [event], post="yes")

    assert not Event.objects.exists()


def test_removing_attendees_promotes_only_unselected_member(console_client, event):
    *removed_members, last_member = add_attendees(event, 3)
    rsvps = event.rsvps.filter(membership__in=removed_members)

    confirm_removal(console_client, rsvps)

    assert list_recipients("event_promoted") == [last_member]


def test_removed_attendee_is_notified(console_client, event):
    attendees = add_attendees(event, 1)

    confirm_removal(console_client, event.rsvps.all())

    assert list_recipients("event_cancelled") == attendees


def test_removing_attendee_after_start_shows_reason(console_client):
    rsvp = RsvpFactory(event__starts_at=timezone.now())

    response = confirm_removal(console_client, [rsvp])

    assert "Replies to this event have closed." in list_messages(response)[0]


def test_export_lists_one_event_in_waitlist_order(console_client, event):
    first, second, third = add_attendees(event, 3)
    RsvpFactory()

    response = console_client.get(f"{ATTENDEES_URL}export.csv?event__id__exact={event.id}")

    assert [row[3:6] for row in read_csv_rows(response)[1:]] == [
        [first.user.email, "Going", ""],
        [second.user.email, "Waitlisted", "1"],
        [third.user.email, "Waitlisted", "2"],
    ]


def test_attendee_list_shows_note(console_client):
    RsvpFactory(note="Ten minutes late")

    assert "Ten minutes late" in console_client.get(ATTENDEES_URL).text
