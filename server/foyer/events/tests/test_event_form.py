from datetime import UTC, datetime, timedelta

import pytest

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.models import Event
from foyer.events.tests.helpers import LONDON, create_series, list_local_times, list_values
from foyer.events.tests.test_admin import EVENTS_URL, FORM_DATA, post_action, post_new_event
from foyer.locations.tests.factories import SiteFactory
from foyer.richtext.services import delete_unused_images
from foyer.storage.tests.factories import build_image_file

ALL_DAY_FIELDS = {"is_all_day": "on", "starts_at_1": "", "ends_at_0": "2040-03-25", "ends_at_1": ""}


def get_first_event(client):
    return client.get("/events").json()["results"][0]


def test_form_creates_series_with_skipped_day(console_client):
    post_new_event(
        console_client,
        repeat_pattern="weekly",
        repeat_weekdays=[2, 4],
        repeat_until="2040-03-27",
        skipped_days="2040-03-22",
    )

    assert list_local_times() == ["15 Mar 18:00", "20 Mar 18:00", "27 Mar 18:00"]


def test_pattern_none_ignores_hidden_last_day(console_client):
    post_new_event(console_client, repeat_pattern="none", repeat_until="2040-03-29")

    assert Event.objects.get().series_id is None


@pytest.mark.parametrize(
    ("scope", "expected_times"),
    [("single", ["08 Mar 18:00", "20 Mar 18:00"]), ("following", ["08 Mar 18:00", "15 Mar 18:00"])],
)
def test_scope_of_move_to_before_reply_by(console_client, scope, expected_times):
    first, *_ = create_series(reply_by=datetime(2040, 3, 12, 12, tzinfo=LONDON))
    days = {"starts_at_0": "2040-03-08", "ends_at_0": "2040-03-08"}
    fields = {"scope": scope, "reply_by_0": "2040-03-12", "reply_by_1": "12:00", **days}

    console_client.post(f"{EVENTS_URL}{first.id}/change/", FORM_DATA | fields)

    assert list_local_times()[:2] == expected_times


@pytest.mark.parametrize(
    ("scope", "expected_reasons"),
    [("single", ["", "", "Ice", ""]), ("following", ["", "", "Ice", "Ice"])],
)
def test_scope_of_cancellation(console_client, scope, expected_reasons):
    fields = {"is_confirmed": "", "scope": scope, "reason": "Ice"}

    post_action(console_client, EVENTS_URL, "cancel_events", create_series()[2:3], **fields)

    assert list_values("cancellation_reason") == expected_reasons


def test_cancellation_page_counts_following_dates(console_client):
    response = post_action(console_client, EVENTS_URL, "cancel_events", create_series()[1:2])

    assert "This and the following dates (3 in all)" in response.text


def test_all_day_event_lasts_between_local_midnights(console_client):
    post_new_event(console_client, **ALL_DAY_FIELDS)

    assert Event.objects.values_list("starts_at", "ends_at").get() == (
        datetime(2040, 3, 15, tzinfo=UTC),
        datetime(2040, 3, 25, 23, tzinfo=UTC),
    )


def test_all_day_response_has_days(console_client, member_client):
    post_new_event(console_client, **ALL_DAY_FIELDS)

    expected_days = {"firstDay": "2040-03-15", "lastDay": "2040-03-25"}
    assert get_first_event(member_client)["allDay"] == expected_days


def test_all_day_form_shows_last_day(console_client):
    post_new_event(console_client, **ALL_DAY_FIELDS)

    response = console_client.get(f"{EVENTS_URL}{Event.objects.get().id}/change/")

    assert 'value="2040-03-25"' in response.text


def test_notification_names_days_and_typed_address(console_client):
    post_new_event(console_client, address="Lake Vale", notify_members="on", **ALL_DAY_FIELDS)

    assert get_bell_entry().body == "Thursday 15 March – Sunday 25 March · Lake Vale"


def test_site_with_typed_address_shows_error(console_client):
    response = post_new_event(console_client, site=SiteFactory().id, address="Lake Vale")

    assert "Choose a site or type an address, not both." in response.text


def test_reply_by_after_start_shows_error(console_client):
    response = post_new_event(console_client, reply_by_0="2040-03-16", reply_by_1="12:00")

    assert "Choose a time before the event starts." in response.text


def test_cover_is_served_to_member(console_client, member_client):
    post_new_event(console_client, cover=build_image_file())

    assert member_client.get(get_first_event(member_client)["coverImage"]["url"]).status_code == 200


def test_image_cleanup_keeps_cover(console_client, time_machine):
    post_new_event(console_client, cover=build_image_file())
    time_machine.move_to(datetime.now(UTC) + timedelta(days=30))

    delete_unused_images()

    assert Event.objects.get().cover_image is not None
