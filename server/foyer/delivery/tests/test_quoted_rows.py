"""A bell entry follows each row that it quotes, also one that is not its target."""

from datetime import date

import pytest

from foyer.bookings.notifications import BOOKING_MOVED, notify_owners
from foyer.bookings.tests.factories import BookingFactory
from foyer.challenges.models import Challenge
from foyer.challenges.notifications import CHALLENGE_CHANGED, ChangeParameters
from foyer.challenges.tests.factories import ChallengeFactory
from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.events.notifications import EVENT_REMINDER, build_parameters
from foyer.events.services import update_event
from foyer.events.tests.factories import DutyFactory, RsvpFactory
from foyer.locations.tests.factories import SiteFactory
from foyer.meetings.services import update_meeting
from foyer.meetings.tests.factories import MeetingFactory, MeetingResponseFactory
from foyer.notifications.services import notify_individually
from foyer.sites.services import update_site
from foyer.tenants.tests.factories import MembershipFactory


def assign_action_items(*assignees):
    meeting = MeetingFactory(title="AGM")
    rows = [{"text": "Send the report", "assignee": assignee} for assignee in assignees]
    update_meeting(meeting.id, {"action_items": rows})
    return [meeting.action_items.get(assignee=assignee) for assignee in assignees]


def list_texts(membership):
    return [(entry.title, entry.body) for entry in list_bell_entries(membership=membership)]


def test_action_item_correction_reaches_only_its_own_entries(membership):
    item, other_item = assign_action_items(membership, MembershipFactory())
    rows = [{"id": item.id, "text": "Send the accounts"}, {"id": other_item.id}]

    update_meeting(item.meeting_id, {"action_items": rows})

    entries = list_bell_entries(notification__kind="action_item_assigned")
    assert [entry.body for entry in entries] == ["Send the accounts · AGM", "Send the report · AGM"]


def test_deleted_action_item_is_named_only_by_its_withdrawal(membership):
    [item] = assign_action_items(membership)
    update_meeting(item.meeting_id, {"action_items": [{"id": item.id, "text": "Call Jo"}]})

    update_meeting(item.meeting_id, {"action_items": []})

    assert list_texts(membership) == [
        ("No longer available.", ""),
        ("No longer available.", ""),
        ("Action item withdrawn", "Call Jo · AGM"),
    ]


def test_reassignment_withdraws_earlier_assignment(membership):
    [item] = assign_action_items(membership)
    rows = [{"id": item.id, "assignee": MembershipFactory()}]

    update_meeting(item.meeting_id, {"action_items": rows})

    entries = list_bell_entries(notification__kind="action_item_assigned")
    assert [entry.title for entry in entries] == ["No longer available.", "New action item for you"]


@pytest.fixture
def reminded_duties(membership):
    duty = DutyFactory(title="Bar")
    other_duty = DutyFactory(title="Bar stock", event=duty.event)
    parameters = build_parameters(duty.event, duty_title="Bar · Bar stock")
    notify_individually(EVENT_REMINDER, {membership.id: (duty.event_id, parameters)})
    return duty, other_duty


def test_reminder_follows_renamed_duty(reminded_duties):
    duty, other_duty = reminded_duties

    update_event(
        duty.event_id, {"duties": [{"id": duty.id, "title": "Tea"}, {"id": other_duty.id}]}
    )

    assert get_bell_entry().body.startswith("Bar stock · Tea · ")


def test_reminder_drops_deleted_duty(reminded_duties):
    duty, _ = reminded_duties

    update_event(duty.event_id, {"duties": [{"id": duty.id}]})

    assert "stock" not in get_bell_entry().body


def test_new_address_entries_follow_site(membership):
    site = SiteFactory()
    RsvpFactory(membership=membership, event__site=site)
    MeetingResponseFactory(membership=membership, status="confirmed", meeting__site=site)
    update_site(site.id, {"address": "9 Mil Road"})

    update_site(site.id, {"name": "Pavilion", "address": "9 Mill Road"})

    texts = {(title, body.split(" · ")[0]) for title, body in list_texts(membership)}
    assert texts == {("Pavilion has a new address", "9 Mill Road")}


def test_booking_entry_follows_site_name(membership):
    site = SiteFactory(address="9 Mill Road")
    notify_owners([BookingFactory(membership=membership, resource__site=site)], BOOKING_MOVED)

    update_site(site.id, {"name": "Pavilion"})

    assert get_bell_entry().body.startswith("Now at Pavilion, 9 Mill Road")


def test_challenge_entry_follows_dates(membership):
    challenge = ChallengeFactory()
    parameters = ChangeParameters(challenge.title, challenge.starts_on, challenge.ends_on)
    notify_individually(CHALLENGE_CHANGED, {membership.id: (challenge.id, parameters)})

    Challenge.objects.update(starts_on=date(2040, 7, 1), ends_on=date(2040, 7, 5))

    assert "Thursday 5 July" in get_bell_entry().body
