import pytest

from foyer.events.tests.factories import EventFactory
from foyer.locations.models import Site
from foyer.locations.tests.factories import SiteFactory

SITES_URL = "/admin/locations/site/"
FORM_DATA = {"name": "Clubhouse", "address": "1 Towpath Lane", "lat": "51.46", "lng": "-0.97"}


def test_site_can_be_added_without_locations_module(tenant, console_client):
    tenant.enabled_modules = ["events"]
    tenant.save()

    console_client.post(f"{SITES_URL}add/", FORM_DATA)

    assert Site.objects.get().name == "Clubhouse"


def test_latitude_out_of_range_shows_error(console_client):
    response = console_client.post(f"{SITES_URL}add/", FORM_DATA | {"lat": "91"})

    assert "Latitude is from -90 to 90" in response.text


def test_unused_site_can_be_deleted(console_client):
    console_client.post(f"{SITES_URL}{SiteFactory().id}/delete/", {"post": "yes"})

    assert not Site.objects.exists()


def test_site_of_event_cannot_be_deleted(console_client):
    event = EventFactory(site=SiteFactory())

    console_client.post(f"{SITES_URL}{event.site_id}/delete/", {"post": "yes"})

    assert Site.objects.get() == event.site


@pytest.mark.parametrize(
    "pair", ["51.4662, -0.9781", "51.4662,-0.9781", "(51,4662; -0,9781)", "51.4662° N, 0.9781° W"]
)
def test_pasted_pair_sets_both_coordinates(console_client, pair):
    console_client.post(f"{SITES_URL}add/", FORM_DATA | {"lat": pair, "lng": ""})

    assert Site.objects.values_list("lat", "lng").get() == (51.4662, -0.9781)
