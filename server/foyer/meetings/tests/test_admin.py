from datetime import UTC, datetime

import pytest

from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import create_console_client, read_csv_rows
from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.locations.tests.factories import SiteFactory
from foyer.meetings.models import ActionItem, Meeting
from foyer.meetings.services import cancel_meeting, update_meeting
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory, MeetingResponseFactory
from foyer.members.services import remove_membership
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, create_leader

LIST_PATH = "/admin/meetings/meeting/"
STARTS_AT = datetime(2040, 7, 4, 18, tzinfo=UTC)
FORM_VALUES = {
    "title": "Committee meeting",
    "starts_at_0": "2040-07-04",
    "starts_at_1": "19:00",
    "action_items-TOTAL_FORMS": 0,
    "action_items-INITIAL_FORMS": 0,
}


@pytest.fixture
def meeting(tenant):
    return MeetingFactory(starts_at=STARTS_AT, agenda_items=["Boats, blades and trailers"])


def submit_form(client, meeting=None, **values):
    path = f"{LIST_PATH}{meeting.id}/change/" if meeting else f"{LIST_PATH}add/"
    assert client.post(path, FORM_VALUES | values).status_code == 302


def edit_action_item(client, meeting, name, value):
    path = f"{LIST_PATH}{meeting.id}/change/"
    client.post(path, open_form(client, path) | {f"action_items-0-{name}": value})


def run_action(client, action, meeting):
    confirmations = {"post": "yes", "is_confirmed": ""}
    client.post(LIST_PATH, {"action": action, "_selected_action": meeting.id, **confirmations})


def list_notification_kinds(membership):
    return [entry.kind for entry in list_bell_entries(membership=membership)]


def test_start_is_entered_in_tenant_zone(console_client):
    submit_form(console_client)

    assert Meeting.objects.get().starts_at == STARTS_AT


def test_agenda_rows_are_stored_without_blank_rows(console_client):
    submit_form(console_client, agenda_items=["Minutes", " ", "Boats, blades"])

    assert Meeting.objects.get().agenda_items == ["Minutes", "Boats, blades"]


def test_agenda_item_with_comma_renders_as_one_row(console_client, meeting):
    response = console_client.get(f"{LIST_PATH}{meeting.id}/change/")

    assert 'value="Boats, blades and trailers"' in response.text


def test_removing_every_row_clears_agenda(console_client, meeting):
    submit_form(console_client, meeting)

    assert Meeting.objects.get().agenda_items == []


def test_action_item_row_is_stored(console_client, membership):
    row = {"action_items-0-text": "Book the marquee", "action_items-0-assignee": membership.id}

    submit_form(console_client, **{"action_items-TOTAL_FORMS": 1}, **row)

    assert ActionItem.objects.get(text="Book the marquee").assignee == membership


def test_saving_keeps_removed_assignee(console_client, meeting, membership):
    ActionItemFactory(meeting=meeting, assignee=membership)
    remove_membership(membership)

    edit_action_item(console_client, meeting, "text", "Book the hall")

    assert ActionItem.objects.get(text="Book the hall").assignee == membership


def test_empty_picker_clears_current_assignee(console_client, meeting, membership):
    ActionItemFactory(meeting=meeting, assignee=membership)

    edit_action_item(console_client, meeting, "assignee", "")

    assert ActionItem.objects.get().assignee is None


def test_leader_keeps_assignee_who_left_the_group(membership):
    group = GroupFactory()
    leader_client = create_console_client(create_leader(group).user)
    meeting = MeetingFactory(audience_group_ids=[group.id])
    ActionItemFactory(meeting=meeting, assignee=membership)

    edit_action_item(leader_client, meeting, "text", "Book the hall")

    assert ActionItem.objects.get(text="Book the hall").assignee == membership


def test_new_meeting_notifies_only_its_audience(console_client):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])

    submit_form(console_client, audience_group_ids=[group.id], notify_members="on")

    entry = get_bell_entry()
    assert (entry.membership.id, entry.title, entry.body) == (
        group_member.id,
        "New meeting: Committee meeting",
        "Wed 4 Jul, 19:00",
    )


def test_new_meeting_without_notify_members_is_silent(console_client):
    submit_form(console_client)

    assert not NotificationRecord.objects.exists()


def test_past_meeting_is_silent(console_client):
    submit_form(console_client, starts_at_0="2020-07-04", notify_members="on")

    assert not NotificationRecord.objects.exists()


def test_new_time_notifies_as_moved(console_client, meeting, membership):
    submit_form(console_client, meeting, starts_at_1="20:00")

    assert list_notification_kinds(membership) == ["meeting_moved"]


def test_new_site_notifies_as_moved(console_client, meeting, membership):
    submit_form(console_client, meeting, site=SiteFactory().id)

    assert list_notification_kinds(membership) == ["meeting_moved"]


def test_new_title_is_silent(console_client, meeting):
    submit_form(console_client, meeting, title="Renamed")

    assert not NotificationRecord.objects.exists()


def test_cancelling_waits_for_confirmation(console_client, meeting):
    console_client.post(LIST_PATH, {"action": "cancel_meetings", "_selected_action": meeting.id})

    assert Meeting.objects.get().cancelled_at is None


def test_cancelling_twice_notifies_once(console_client, meeting, membership):
    run_action(console_client, "cancel_meetings", meeting)
    run_action(console_client, "cancel_meetings", meeting)

    assert list_notification_kinds(membership) == ["meeting_cancelled"]


def test_deleting_upcoming_meeting_notifies_as_cancelled(console_client, meeting, membership):
    run_action(console_client, "delete_selected", meeting)

    assert not Meeting.objects.exists()
    assert list_notification_kinds(membership) == ["meeting_cancelled"]


def test_update_keeps_concurrent_cancellation(meeting):
    cancel_meeting(meeting.id)

    update_meeting(meeting.id, {"title": "Renamed"})

    assert Meeting.objects.get().cancelled_at is not None


def test_list_shows_reply_counts(console_client, meeting):
    MeetingResponseFactory.create_batch(2, meeting=meeting)
    MeetingResponseFactory(meeting=meeting, status="declined")

    assert "2 confirmed, 1 declined" in console_client.get(LIST_PATH).text


def test_export_holds_replies_of_one_meeting(console_client, meeting, membership):
    MeetingResponseFactory(meeting=meeting, membership=membership)
    MeetingResponseFactory()

    response = console_client.get(
        "/admin/meetings/meetingresponse/export.csv", {"meeting__id__exact": meeting.id}
    )

    _, *rows = read_csv_rows(response)
    assert [row[3:5] for row in rows] == [[membership.user.email, "Confirmed"]]


def test_start_in_year_9999_is_a_field_error(console_client):
    values = FORM_VALUES | {"starts_at_0": "9999-12-31", "starts_at_1": "23:30"}

    response = console_client.post(f"{LIST_PATH}add/", values)

    assert list(response.context["adminform"].form.errors) == ["starts_at"]
