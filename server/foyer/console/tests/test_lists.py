from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from foyer.bookings.tests.factories import ResourceFactory
from foyer.console.filters import AudienceFilter
from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.crawling import ADMINS, TENANT_ADMIN_MODELS, get_list_url, list_links
from foyer.events.tests.factories import EventFactory
from foyer.meetings.tests.factories import MeetingFactory
from foyer.tenants.tests.factories import GroupFactory

pytestmark = pytest.mark.usefixtures("without_sidebar")

EVENTS_URL = "/admin/events/event/"
WEDNESDAY_EVENING = datetime(2040, 7, 4, 17, tzinfo=UTC)


def create_event(starts_at, **values):
    return EventFactory(starts_at=starts_at, ends_at=starts_at + timedelta(hours=1), **values)


def list_rows(client, url, **query):
    return list(client.get(url, query).context["cl"].result_list)


@pytest.mark.parametrize(
    ("query", "expected_offsets"),
    [
        ({}, [1, 2]),
        ({"period": "past"}, [-1, -2]),
        ({"period": "any"}, [1, 2, -1, -2]),
        ({"q": "Training"}, [1, 2, -1, -2]),
    ],
)
def test_period_selects_and_orders_rows(console_client, query, expected_offsets):
    events = {
        offset: create_event(timezone.now() + timedelta(days=offset), title="Training")
        for offset in (2, -1, 1, -2)
    }

    rows = list_rows(console_client, EVENTS_URL, **query)

    assert rows == [events[offset] for offset in expected_offsets]


def test_past_includes_meeting_without_end(console_client):
    meeting = MeetingFactory(starts_at=timezone.now() - timedelta(days=2), ends_at=None)

    assert list_rows(console_client, "/admin/meetings/meeting/", period="past") == [meeting]


def test_action_and_export_keep_default_period(console_client):
    text = console_client.get("/admin/events/rsvp/").text

    assert 'action="?period=upcoming' in text
    assert "export.csv?period=upcoming" in text


def test_row_names_weekday_and_audience(console_client):
    create_event(WEDNESDAY_EVENING, audience_group_ids=[GroupFactory(name="Juniors").id])

    text = console_client.get(EVENTS_URL).text

    assert "Wed 4 Jul 2040, 18:00</td>" in text
    assert "Juniors</td>" in text


def test_group_filter_keeps_rows_shared_with_group(console_client):
    group = GroupFactory()
    event = EventFactory(audience_group_ids=[group.id, GroupFactory().id])
    EventFactory()

    assert list_rows(console_client, EVENTS_URL, group=group.id) == [event]


def test_every_list_with_audiences_has_group_filter():
    models = [model for model in TENANT_ADMIN_MODELS if hasattr(model, "audience_group_ids")]

    assert [model for model in models if AudienceFilter not in ADMINS[model].list_filter] == []


def test_every_filter_link_opens(console_client):
    GroupFactory()
    for url in map(get_list_url, TENANT_ADMIN_MODELS):
        links = list_links(url, console_client.get(url).text)
        for link in (link for link in links if link.startswith(f"{url}?")):
            assert console_client.get(link).status_code == 200, link


def test_time_input_names_zone(console_client):
    assert "Europe/London time" in console_client.get(f"{EVENTS_URL}add/").text


@pytest.mark.parametrize(("second", "expected_text"), [(0, "18:00"), (7, "18:00:07")])
def test_time_input_shows_only_stored_seconds(console_client, second, expected_text):
    event = create_event(WEDNESDAY_EVENING.replace(second=second))

    fields = open_form(console_client, f"{EVENTS_URL}{event.id}/change/")

    assert fields["starts_at_1"] == [expected_text]


def test_list_that_never_had_rows_says_what_it_is_for(console_client):
    assert "Add one date or a whole season" in console_client.get(EVENTS_URL).text


def test_list_with_only_past_rows_points_to_them(console_client):
    create_event(timezone.now() - timedelta(days=1))

    assert "Earlier events are under" in console_client.get(EVENTS_URL).text


def test_action_does_not_count_the_list(console_client):
    fields = {"action": "restore_selected", "_selected_action": ResourceFactory().id, "index": 0}

    with CaptureQueriesContext(connection) as queries:
        console_client.post("/admin/bookings/resource/", fields)

    assert [query["sql"] for query in queries if "COUNT(*)" in query["sql"]] == []


def test_related_filter_reads_only_ids_and_labels(console_client):
    ResourceFactory.create_batch(2)

    with CaptureQueriesContext(connection) as queries:
        console_client.get("/admin/bookings/booking/")

    [sql] = [query["sql"] for query in queries if 'FROM "bookings_resource"' in query["sql"]]
    assert "description" not in sql


def test_related_filter_has_order_of_related_list(console_client):
    resources = [ResourceFactory(name=name) for name in ["Desk 10", "Desk 2"]]

    filters = console_client.get("/admin/bookings/booking/").context["cl"].filter_specs

    [choices] = [each.lookup_choices for each in filters if each.title == "resource"]
    assert choices == [(resource.id, resource.name) for resource in reversed(resources)]
