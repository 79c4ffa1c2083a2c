from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import list_messages
from foyer.events.models import Event
from foyer.events.services import update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import create_series, list_values
from foyer.organising.tests.items import get_url
from foyer.tenants.tests.factories import GroupFactory


def post_last_day(client, event, last_day, **fields):
    return client.post(get_url(event, "series-end/"), {"repeat_until": last_day, **fields})


def test_later_day_reports_the_added_dates(leader_client, group):
    dates = create_series(audience_group_ids=[group.id])

    response = post_last_day(leader_client, dates[0], "2040-04-20")

    assert list_messages(response) == ["Added 2 dates, until Tue 17 Apr 2040."]


def test_earlier_day_cancels_nothing_until_confirmed(console_client):
    post_last_day(console_client, create_series()[0], "2040-03-20")

    assert list_values("cancelled_at") == [None] * 4


def test_confirming_an_earlier_day_cancels_the_dates_after_it(console_client):
    url = post_last_day(console_client, create_series()[0], "2040-03-20").url

    console_client.post(url, open_form(console_client, url) | {"reason": "No coach"})

    assert list_values("cancellation_reason") == ["", "", "No coach", "No coach"]


def test_error_of_the_service_is_beside_its_field(console_client):
    response = post_last_day(console_client, create_series()[0], "2040-04-20", skipped_days="May")

    expected_errors = {"skipped_days": ["“May” isn’t a date such as 24/12/2040."]}
    assert response.context["form"].errors == expected_errors


def test_leader_cannot_add_dates_for_another_group(leader_client, group):
    dates = create_series(audience_group_ids=[group.id])
    update_event(dates[2].id, {"audience_group_ids": [GroupFactory().id]}, scope="following")

    response = post_last_day(leader_client, dates[0], "2040-04-20")

    assert (response.status_code, Event.objects.count()) == (403, 4)


def test_single_event_has_no_page(console_client):
    assert console_client.get(get_url(EventFactory(), "series-end/")).status_code == 404
