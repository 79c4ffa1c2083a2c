from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.delivery.tests.examples import send_example
from foyer.events.announcements import notify_events_published
from foyer.events.models import Event
from foyer.events.notifications import (
    EVENT_CANCELLED,
    EVENT_MOVED,
    EVENT_PUBLISHED,
    EVENT_REPLY_DUE,
)
from foyer.events.services.replies import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.meetings.announcements import notify_meeting_published
from foyer.meetings.models import Meeting
from foyer.meetings.notifications import MEETING_PUBLISHED
from foyer.meetings.tests.factories import MeetingFactory
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory

GOING_RSVP = {"status": "going", "waitlistPosition": None}


def get_entry(client):
    [entry] = client.get("/notifications").json()["results"]
    return entry


def list_family_values(client, name):
    return [line[name] for line in get_entry(client)["event"]["family"]]


@pytest.fixture
def event(tenant):
    return EventFactory()


@pytest.fixture
def dependants(membership):
    membership.is_guardian_only = True
    membership.save()
    return [
        GuardianshipFactory(guardian=membership, dependant__name=name).dependant
        for name in ["Jonas", "Maja"]
    ]


@pytest.mark.parametrize("kind", [EVENT_PUBLISHED, EVENT_REPLY_DUE])
def test_unanswered_event_has_values_of_its_detail(kind, membership, member_client):
    event = send_example(kind, membership)

    detail = member_client.get(f"/events/{event.id}").json()

    assert get_entry(member_client)["event"].items() <= detail.items()


def test_unanswered_meeting_has_values_of_its_detail(membership, member_client):
    meeting = send_example(MEETING_PUBLISHED, membership)
    Meeting.objects.update(ends_at=meeting.starts_at + timedelta(minutes=30))

    detail = member_client.get(f"/meetings/{meeting.id}").json()

    assert get_entry(member_client)["meeting"].items() <= detail.items()


def test_series_invitation_counts_its_other_dates(event, member_client):
    notify_events_published([event, EventFactory(), EventFactory()])

    assert get_entry(member_client)["otherDateCount"] == 2


@pytest.mark.parametrize(("kind", "expected"), [(EVENT_CANCELLED, True), (EVENT_PUBLISHED, False)])
def test_only_cancellation_has_is_cancellation(kind, expected, membership, member_client):
    send_example(kind, membership)

    assert get_entry(member_client)["isCancellation"] is expected


def test_full_event_offers_only_waitlist(membership, member_client):
    send_example(EVENT_PUBLISHED, membership)
    Event.objects.update(capacity=1, accepted_count=1)

    assert get_entry(member_client)["event"]["permittedActions"] == ["join_waitlist"]


def test_event_shows_rsvp(membership, member_client):
    event = send_example(EVENT_PUBLISHED, membership)

    set_rsvp(membership, membership, event.id, "going")

    assert get_entry(member_client)["event"]["rsvp"] == GOING_RSVP


def test_meeting_shows_response(membership, member_client):
    meeting = send_example(MEETING_PUBLISHED, membership)

    member_client.put(f"/meetings/{meeting.id}/response", {"status": "declined"})

    assert get_entry(member_client)["meeting"]["responseStatus"] == "declined"


def test_guardian_only_member_cannot_answer_meeting(member_client, dependants):
    send_example(MEETING_PUBLISHED, dependants[0])

    assert get_entry(member_client)["meeting"] is None


@pytest.mark.parametrize("field_name", ["starts_at", "cancelled_at"])
def test_closed_event_has_no_invitation(field_name, membership, member_client):
    send_example(EVENT_PUBLISHED, membership)
    Event.objects.update(**{field_name: timezone.now()})

    assert get_entry(member_client)["event"] is None


def test_other_kind_has_no_invitation(membership, member_client):
    send_example(EVENT_MOVED, membership)

    assert get_entry(member_client)["event"] is None


def test_guardian_gets_reply_per_dependant(
    membership, member_client, event, dependants, create_notification
):
    create_notification(*dependants, kind=EVENT_PUBLISHED)

    set_rsvp(membership, dependants[1], event.id, "going")

    assert list_family_values(member_client, "name") == ["Jonas", "Maja"]
    assert list_family_values(member_client, "rsvp") == [None, GOING_RSVP]


def test_former_dependant_has_no_reply(member_client, dependants, create_notification):
    create_notification(*dependants, kind=EVENT_PUBLISHED)

    dependants[0].guardian_links.all().delete()

    assert list_family_values(member_client, "name") == ["Maja"]


def test_dependant_outside_audience_has_no_reply(member_client, dependants, create_notification):
    create_notification(*dependants, kind=EVENT_PUBLISHED)
    dependants[0].group_ids = [GroupFactory().id]
    dependants[0].save()

    Event.objects.update(audience_group_ids=dependants[0].group_ids)

    assert list_family_values(member_client, "name") == ["Jonas"]


def test_replies_of_all_events_take_one_query(membership, member_client, django_assert_num_queries):
    for _ in range(3):
        send_example(EVENT_PUBLISHED, membership)

    with django_assert_num_queries(5):
        member_client.get("/notifications")


def test_answerable_meeting_entry_names_no_dependant(membership, member_client):
    GuardianshipFactory(guardian=membership, dependant__name="Maja")

    notify_meeting_published(MeetingFactory())

    entry = get_entry(member_client)
    assert entry["meeting"] is not None
    assert "Maja" not in entry["body"]
