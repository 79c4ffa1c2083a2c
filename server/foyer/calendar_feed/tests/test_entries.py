"""e2e/calendarFeed.spec.js reads the feed with an independent parser."""

from datetime import date, datetime

import icalendar
import pytest

from foyer.agenda.tests.items import (
    SCHEDULED_ITEM_CREATORS,
    create_booking,
    create_event,
    create_meeting,
    get_time,
)
from foyer.bookings.services import cancel_own_booking
from foyer.events.services.cancellation import cancel_events, delete_events
from foyer.events.services.editing import update_event
from foyer.events.tests.factories import DutyClaimFactory, EventFactory, RsvpFactory
from foyer.locations.tests.factories import SiteFactory
from foyer.meetings.services import cancel_meeting, update_meeting
from foyer.sites.services import update_site
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory
from tests.clients import ApiClient


def fetch_entries(url):
    return icalendar.Calendar.from_ical(ApiClient().get(url).content).events


def fetch_values(url, *names):
    return [tuple(entry[name] for name in names) for entry in fetch_entries(url)]


def test_entry_holds_only_title_time_and_location(membership, feed_url):
    create_event(membership, get_time(days=1), description="Door code 1234", address="1 Quay")

    [entry] = fetch_entries(feed_url)

    expected_names = {"UID", "DTSTAMP", "SEQUENCE", "STATUS", "SUMMARY", "DTSTART", "DTEND"}
    assert set(entry) == expected_names | {"LOCATION"}


def test_title_cannot_add_properties(membership, feed_url):
    title = "Race; heats, finals\nSTATUS:CANCELLED"
    create_event(membership, get_time(days=1), title=title)

    assert fetch_values(feed_url, "SUMMARY", "STATUS") == [(title, "CONFIRMED")]


@pytest.mark.parametrize(
    ("create_item", "update_item"), [(create_event, update_event), (create_meeting, update_meeting)]
)
def test_move_keeps_uid_and_raises_sequence(membership, feed_url, create_item, update_item):
    item = create_item(membership, get_time(days=2))

    update_item(item.id, {"starts_at": get_time(days=1)})

    assert fetch_values(feed_url, "UID", "SEQUENCE") == [(str(item.id), 1)]


def test_new_site_address_raises_every_sequence(membership, feed_url):
    site = SiteFactory(name="Hall")
    create_event(membership, get_time(days=1), site=site)
    create_meeting(membership, get_time(days=1), site=site)
    create_booking(membership, get_time(days=1), resource__site=site)

    update_site(site.id, {"address": "2 Quay"})

    assert fetch_values(feed_url, "LOCATION", "SEQUENCE") == [("Hall, 2 Quay", 1)] * 3


def test_cancellation_sets_status_and_raises_sequence(membership, feed_url):
    cancel_events([create_event(membership, get_time(days=1)).id])
    cancel_meeting(create_meeting(membership, get_time(days=1)).id)
    cancel_own_booking(membership, create_booking(membership, get_time(days=1)).id)

    assert fetch_values(feed_url, "STATUS", "SEQUENCE") == [("CANCELLED", 1)] * 3


def test_deleted_event_is_absent(membership, feed_url):
    delete_events([create_event(membership, get_time(days=1)).id])

    assert fetch_entries(feed_url) == []


@pytest.mark.parametrize(
    ("create_item", "values"), [(create_event, {"is_all_day": True}), (create_booking, {})]
)
def test_all_day_item_has_dates(membership, tenant, feed_url, create_item, values):
    starts_at, ends_at = (datetime(2040, 7, day, tzinfo=tenant.zone_info) for day in (4, 6))
    create_item(membership, starts_at, ends_at=ends_at, **values)

    [entry] = fetch_entries(feed_url)

    assert (entry.start, entry.end) == (date(2040, 7, 4), date(2040, 7, 6))


def test_claimed_duty_names_its_event(membership, feed_url):
    DutyClaimFactory(membership=membership, duty__event__title="Club dinner")
    DutyClaimFactory()

    assert fetch_values(feed_url, "SUMMARY") == [("Run the bar · Club dinner",)]


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_history_covers_90_days(membership, feed_url, module):
    item = SCHEDULED_ITEM_CREATORS[module](membership, get_time(days=-89))
    SCHEDULED_ITEM_CREATORS[module](membership, get_time(days=-91))

    assert fetch_values(feed_url, "UID") == [(str(item.id),)]


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_item_of_disabled_module_is_absent(membership, tenant, feed_url, module):
    SCHEDULED_ITEM_CREATORS[module](membership, get_time(days=1))
    tenant.enabled_modules.remove(module)
    tenant.save()

    assert fetch_entries(feed_url) == []


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_item_of_other_member_is_absent(feed_url, module):
    SCHEDULED_ITEM_CREATORS[module](MembershipFactory(), get_time(days=1))

    assert fetch_entries(feed_url) == []


def test_items_of_other_group_are_absent(membership, feed_url):
    audience = {"audience_group_ids": [GroupFactory().id]}
    create_meeting(membership, get_time(days=1), **audience)
    event = create_event(membership, get_time(days=1), **audience)
    DutyClaimFactory(membership=membership, duty__event=event)

    assert fetch_entries(feed_url) == []


@pytest.mark.parametrize(
    ("create_item", "status"),
    [(create_event, "waitlisted"), (create_event, "not_going"), (create_meeting, "declined")],
)
def test_unaccepted_item_is_absent(membership, feed_url, create_item, status):
    create_item(membership, get_time(days=1), status)

    assert fetch_entries(feed_url) == []


def test_names_are_listed_in_the_readers_language(membership, member_client, feed_url):
    event = EventFactory(title="Regatta")
    for name in ["Jonas", "Maja"]:
        guardianship = GuardianshipFactory(guardian=membership, dependant__name=name)
        RsvpFactory(event=event, membership=guardianship.dependant)

    member_client.get("/me", headers={"Accept-Language": "de"})

    assert fetch_values(feed_url, "SUMMARY") == [("Regatta · Jonas und Maja",)]
