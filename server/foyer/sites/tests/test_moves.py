from datetime import UTC, datetime

import pytest

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.events.tests.factories import RsvpFactory
from foyer.locations.tests.factories import SiteFactory
from foyer.sites.services import update_site


@pytest.fixture
def site(tenant):
    return SiteFactory(name="Clubhouse")


def test_attendee_of_two_events_gets_one_notification_with_next_event(site, membership):
    for day in (12, 5):
        starts_at = datetime(2040, 7, day, 17, tzinfo=UTC)
        RsvpFactory(
            membership=membership, event__site=site, event__title="Yoga", event__starts_at=starts_at
        )

    update_site(site.id, {"address": "9 Mill Road"})

    entry = get_bell_entry()
    assert entry.title == "Clubhouse has a new address"
    assert entry.body == "9 Mill Road · Yoga · Thu 5 Jul, 18:00–19:00"


def test_new_name_has_no_recipients(site):
    RsvpFactory(event__site=site)

    update_site(site.id, {"name": "Pavilion"})

    assert list_bell_entries() == []


def test_attendee_of_past_event_is_not_notified(site):
    RsvpFactory(event__site=site, event__starts_at=datetime(2020, 7, 5, tzinfo=UTC))

    update_site(site.id, {"address": "9 Mill Road"})

    assert list_bell_entries() == []
