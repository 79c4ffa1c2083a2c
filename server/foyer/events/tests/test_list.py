from foyer.core.pagination import PAGE_SIZE
from foyer.events.tests.factories import EventFactory
from foyer.locations.tests.factories import SiteFactory


def test_list_runs_two_queries(member_client, django_assert_num_queries):
    EventFactory.create_batch(5, site=SiteFactory())

    with django_assert_num_queries(2):
        member_client.get("/events")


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
