from foyer.events.models import Event
from foyer.events.tests.factories import EventFactory
from foyer.locations.models import Site
from foyer.locations.tests.factories import SiteFactory


def test_any_matches_listed_primary_keys(tenant):
    *expected_sites, _ = SiteFactory.create_batch(3)

    sites = Site.objects.filter(id__any={site.id for site in expected_sites})

    assert set(sites) == set(expected_sites)


def test_any_matches_listed_foreign_keys(tenant):
    event, _ = [EventFactory(site=site) for site in SiteFactory.create_batch(2)]

    assert list(Event.objects.filter(site_id__any=[event.site_id])) == [event]


def test_any_without_ids_makes_no_query(tenant, django_assert_num_queries):
    SiteFactory()

    with django_assert_num_queries(0):
        assert list(Site.objects.filter(id__any=[])) == []


def test_negated_any_keeps_null_foreign_key(tenant):
    site = SiteFactory()
    EventFactory(site=site)
    event_without_site = EventFactory(site=None)

    assert list(Event.objects.exclude(site_id__any=[site.id])) == [event_without_site]


def test_negated_any_without_ids_keeps_every_row(tenant):
    site = SiteFactory()

    assert list(Site.objects.exclude(id__any=[])) == [site]
