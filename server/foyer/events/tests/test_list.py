from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from foyer.core.pagination import PAGE_SIZE
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.locations.tests.factories import SiteFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.clients import create_member_client

FEBRUARY_URL = "/events/calendar?endsAfter=2040-02-01T00:00Z&startsBefore=2040-03-01T00:00Z"


def list_titles(client, url):
    return [event["title"] for event in client.get(url).json()["results"]]


@pytest.fixture
def events_in_each_state(membership):
    now = timezone.now()
    EventFactory(title="Older", starts_at=now - timedelta(days=9))
    RsvpFactory(membership=membership, event__title="Ended", event__starts_at=now - timedelta(1))
    EventFactory(title="Started", starts_at=now - timedelta(minutes=5))
    RsvpFactory(membership=membership, event__title="Going")
    RsvpFactory(membership=membership, event__title="Declined", status="not_going")
    RsvpFactory(
        membership=membership, event__title="Waitlisted", status="waitlisted", waitlist_position=1
    )
    RsvpFactory(membership=membership, event__title="Cancelled", event__cancelled_at=now)
    RsvpFactory(event__title="Unanswered")


@pytest.mark.usefixtures("events_in_each_state")
@pytest.mark.parametrize(
    ("event_filter", "expected_titles"),
    [
        ("all", ["Started", "Going", "Declined", "Waitlisted", "Cancelled", "Unanswered"]),
        ("going", ["Going"]),
        ("waitlisted", ["Waitlisted"]),
        ("unanswered", ["Unanswered"]),
        ("past", ["Ended", "Older"]),
    ],
)
def test_filter_selects_events(member_client, event_filter, expected_titles):
    assert list_titles(member_client, f"/events?filter={event_filter}") == expected_titles


def test_calendar_lists_events_that_overlap_period(member_client):
    month_start = datetime(2040, 2, 1, tzinfo=UTC)
    EventFactory(title="Before", starts_at=month_start - timedelta(hours=1))
    EventFactory(title="Overlapping", starts_at=month_start - timedelta(minutes=30))
    EventFactory(title="After", starts_at=datetime(2040, 3, 1, tzinfo=UTC))

    assert list_titles(member_client, FEBRUARY_URL) == ["Overlapping"]


@pytest.mark.parametrize("url", ["/events", FEBRUARY_URL])
def test_list_excludes_event_outside_audience(member_client, url):
    EventFactory(starts_at=datetime(2040, 2, 2, tzinfo=UTC), audience_group_ids=[GroupFactory().id])

    assert list_titles(member_client, url) == []


@pytest.mark.parametrize("url", ["/events?filter=mine", "/events/calendar?endsAfter=soon"])
def test_invalid_query_returns_400(member_client, url):
    assert member_client.get(url).json()["code"] == "validation_failed"


@pytest.mark.parametrize("url", ["/events", FEBRUARY_URL])
def test_list_runs_three_queries(member_client, django_assert_num_queries, url):
    EventFactory.create_batch(5, starts_at=datetime(2040, 2, 2, tzinfo=UTC), site=SiteFactory())

    with django_assert_num_queries(3):
        member_client.get(url)


def test_next_url_returns_remaining_events(member_client):
    events = EventFactory.create_batch(PAGE_SIZE + 1)

    second_page = member_client.get(member_client.get("/events").json()["next"]).json()

    assert [event["id"] for event in second_page["results"]] == [str(events[-1].id)]


def test_malformed_cursor_returns_400(member_client):
    assert member_client.get("/events?cursor=cD14").json()["code"] == "cursor_invalid"


def test_full_event_permits_only_join_waitlist(member_client):
    EventFactory(capacity=2, accepted_count=2)

    [event] = member_client.get("/events").json()["results"]

    assert event["permittedActions"] == ["join_waitlist"]


@pytest.fixture
def guardian_client(tenant):
    return create_member_client(MembershipFactory(is_guardian_only=True))


def test_guardian_only_member_sees_event_shared_with_everyone(guardian_client):
    EventFactory(title="Regatta")

    assert list_titles(guardian_client, "/events") == ["Regatta"]


def test_guardian_only_member_has_no_permitted_actions(guardian_client):
    event = guardian_client.get(f"/events/{EventFactory().id}").json()

    assert event["permittedActions"] == []
