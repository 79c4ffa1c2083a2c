from foyer.locations.tests.factories import SiteFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import TenantFactory


def list_site_names(client):
    return [site["name"] for site in client.get("/sites").json()["results"]]


def test_list_is_ordered_by_name(member_client):
    SiteFactory(name="Pontoon")
    SiteFactory(name="Clubhouse")

    assert list_site_names(member_client) == ["Clubhouse", "Pontoon"]


def test_list_excludes_other_tenant(member_client):
    with activate_tenant(TenantFactory().id):
        SiteFactory()

    assert list_site_names(member_client) == []


def test_list_runs_two_queries(member_client, django_assert_num_queries):
    SiteFactory.create_batch(3)

    with django_assert_num_queries(2):
        member_client.get("/sites")
