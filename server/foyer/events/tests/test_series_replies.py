from collections import Counter
from datetime import date

from foyer.events.services import cancel_events, update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import create_series, put_rsvp, put_series_rsvp
from foyer.tenants.tests.factories import GroupFactory


def list_statuses(response):
    return [event["rsvp"] and event["rsvp"]["status"] for event in response.json()["results"]]


def test_twelve_dates_with_two_full_give_ten_going_and_two_waitlisted(member_client):
    dates = create_series(last_day=date(2040, 5, 29))
    for event in dates[3:5]:
        update_event(event.id, {"capacity": 0})

    response = put_series_rsvp(member_client, dates, "going")

    assert Counter(list_statuses(response)) == {"going": 10, "waitlisted": 2}


def test_unticked_dates_stay_as_they_are(member_client):
    dates = create_series()
    put_rsvp(member_client, dates[0], "going")

    response = put_series_rsvp(member_client, dates[2:], "not_going")

    assert list_statuses(response) == ["going", None, "not_going", "not_going"]


def test_date_cancelled_since_sheet_opened_is_skipped(member_client):
    dates = create_series()
    cancel_events([dates[1].id])

    put_series_rsvp(member_client, dates, "going")

    assert [event.rsvps.count() for event in dates] == [1, 0, 1, 1]


def test_date_outside_audience_is_skipped(member_client):
    dates = create_series()
    update_event(dates[1].id, {"audience_group_ids": [GroupFactory().id]})

    put_series_rsvp(member_client, dates, "going")

    assert [event.rsvps.count() for event in dates] == [1, 0, 1, 1]


def test_event_outside_series_is_skipped(member_client):
    other_event = EventFactory()

    put_series_rsvp(member_client, [*create_series(), other_event], "going")

    assert not other_event.rsvps.exists()
