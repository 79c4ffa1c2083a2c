from datetime import timedelta

import pytest
from django.contrib.postgres.search import SearchQuery
from django.utils import timezone

from foyer.core.text_search import SEARCH_CONFIGURATION
from foyer.locations.tests.factories import SiteFactory
from foyer.meetings.models import Meeting
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory, MeetingResponseFactory
from foyer.tenants.tests.factories import GroupFactory


def get_time(hour_offset):
    return timezone.now() + timedelta(hours=hour_offset)


def list_titles(client, period):
    return [row["title"] for row in client.get(f"/meetings?period={period}").json()["results"]]


@pytest.fixture
def meetings_around_now(tenant):
    MeetingFactory(title="future", starts_at=get_time(5))
    MeetingFactory(title="started without end", starts_at=get_time(-1))
    MeetingFactory(title="in progress", starts_at=get_time(-6), ends_at=get_time(1))
    MeetingFactory(title="ended", starts_at=get_time(-1.5), ends_at=get_time(-1))
    MeetingFactory(title="old without end", starts_at=get_time(-3))


def test_upcoming_list_includes_meetings_in_progress(member_client, meetings_around_now):
    expected_titles = ["in progress", "started without end", "future"]

    assert list_titles(member_client, "upcoming") == expected_titles


def test_past_list_is_latest_first(member_client, meetings_around_now):
    assert list_titles(member_client, "past") == ["ended", "old without end"]


def test_list_is_limited_to_own_groups(member_client, membership):
    membership.group_ids = [GroupFactory().id]
    membership.save()
    MeetingFactory(title="own", audience_group_ids=membership.group_ids)
    MeetingFactory(title="other", audience_group_ids=[GroupFactory().id])

    assert list_titles(member_client, "upcoming") == ["own"]


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("put", "/response")])
def test_meeting_of_other_group_returns_404(member_client, method, suffix):
    meeting = MeetingFactory(audience_group_ids=[GroupFactory().id])
    send_request = getattr(member_client, method)

    response = send_request(f"/meetings/{meeting.id}{suffix}", {"status": "confirmed"})

    assert response.status_code == 404


def test_list_runs_three_queries(member_client, django_assert_num_queries):
    ActionItemFactory.create_batch(5, meeting__site=SiteFactory())

    with django_assert_num_queries(3):
        member_client.get("/meetings")


def test_list_row_equals_detail(member_client):
    detail = member_client.get(f"/meetings/{ActionItemFactory().meeting_id}").json()

    assert member_client.get("/meetings").json()["results"] == [detail]


def test_detail_runs_three_queries(member_client, membership, django_assert_num_queries):
    meeting = MeetingFactory(site=SiteFactory())
    ActionItemFactory.create_batch(5, meeting=meeting, assignee=membership)

    with django_assert_num_queries(3):
        member_client.get(f"/meetings/{meeting.id}")


def test_reply_of_other_member_leaves_status_pending(member_client):
    meeting = MeetingResponseFactory().meeting

    assert member_client.get(f"/meetings/{meeting.id}").json()["responseStatus"] == "pending"


def test_second_reply_replaces_first(member_client):
    path = f"/meetings/{MeetingFactory().id}/response"
    member_client.put(path, {"status": "confirmed"})

    assert member_client.put(path, {"status": "declined"}).json()["responseStatus"] == "declined"


@pytest.mark.parametrize("field_name", ["starts_at", "cancelled_at"])
def test_reply_to_started_or_cancelled_meeting_returns_409(member_client, field_name):
    meeting = MeetingFactory(**{field_name: timezone.now()})

    response = member_client.put(f"/meetings/{meeting.id}/response", {"status": "confirmed"})

    assert (response.status_code, response.json()["code"]) == (409, "meeting_closed")


def test_full_vector_matches_agenda_item(tenant):
    meeting = MeetingFactory(agenda_items=["Minutes", 'The "Café" budget'])

    query = SearchQuery("cafe", config=SEARCH_CONFIGURATION)
    assert Meeting.objects.get(full_vector=query) == meeting
