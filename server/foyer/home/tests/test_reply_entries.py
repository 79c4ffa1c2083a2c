from uuid import uuid4

import pytest

from foyer.agenda.tests.items import create_event, get_time
from foyer.events.tests.factories import EventFactory
from foyer.home.queries import MAX_REPLY_ENTRY_COUNT
from foyer.meetings.tests.factories import MeetingFactory
from foyer.tenants.tests.factories import GroupFactory

FACTORIES = [EventFactory, MeetingFactory]


def list_reply_titles(client):
    return [entry["title"] for entry in client.get("/home").json()["replyEntries"]]


def test_events_and_meetings_are_merged_by_start(member_client):
    EventFactory(title="Third", starts_at=get_time(days=3))
    MeetingFactory(title="Second", starts_at=get_time(days=2))
    EventFactory(title="First", starts_at=get_time(days=1))

    assert list_reply_titles(member_client) == ["First", "Second", "Third"]


@pytest.mark.parametrize("factory", FACTORIES)
def test_entries_cover_next_14_days(member_client, factory):
    factory(starts_at=get_time(minutes=-1))
    item = factory(starts_at=get_time(days=14, hours=-1))
    factory(starts_at=get_time(days=14, hours=1))

    assert list_reply_titles(member_client) == [item.title]


@pytest.mark.parametrize("factory", FACTORIES)
def test_cancelled_item_is_absent(member_client, factory):
    factory(cancelled_at=get_time())

    assert list_reply_titles(member_client) == []


@pytest.mark.parametrize("factory", FACTORIES)
def test_item_of_other_group_is_absent(member_client, factory):
    factory(audience_group_ids=[GroupFactory().id])

    assert list_reply_titles(member_client) == []


def test_full_event_is_absent(member_client):
    EventFactory(capacity=2, accepted_count=2)

    assert list_reply_titles(member_client) == []


def test_series_is_its_next_unanswered_date_with_capacity(member_client, membership):
    series_id = uuid4()
    create_event(membership, get_time(days=1), "not_going", series_id=series_id)
    EventFactory(starts_at=get_time(days=2), series_id=series_id, capacity=1, accepted_count=1)
    dates = [EventFactory(starts_at=get_time(days=days), series_id=series_id) for days in (3, 4)]

    assert list_reply_titles(member_client) == [dates[0].title]


def test_entries_past_maximum_are_counted(member_client):
    EventFactory.create_batch(MAX_REPLY_ENTRY_COUNT + 2)

    home = member_client.get("/home").json()

    assert (len(home["replyEntries"]), home["omittedReplyCount"]) == (MAX_REPLY_ENTRY_COUNT, 2)


def test_event_returns_when_reply_is_undone(member_client):
    event = EventFactory()
    member_client.put(f"/events/{event.id}/rsvp", {"status": "going"})
    assert list_reply_titles(member_client) == []

    member_client.delete(f"/events/{event.id}/rsvp")

    assert list_reply_titles(member_client) == [event.title]


def test_meeting_returns_when_reply_is_undone(member_client):
    meeting = MeetingFactory()
    member_client.put(f"/meetings/{meeting.id}/response", {"status": "declined"})
    assert list_reply_titles(member_client) == []

    member_client.put(f"/meetings/{meeting.id}/response", {"status": "pending"})

    assert list_reply_titles(member_client) == [meeting.title]
