import pytest

from foyer.core.errors import ConflictError
from foyer.events.tests.factories import EventFactory
from foyer.locations.models import Site
from foyer.locations.tests.factories import SiteFactory
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.scope import TenantScopeError, activate_tenant
from foyer.tenants.tests.factories import TenantFactory


@pytest.fixture
def foreign_site(tenant):
    with activate_tenant(TenantFactory().id):
        return SiteFactory()


def test_query_excludes_rows_of_other_tenant(foreign_site):
    site = SiteFactory()

    assert list(Site.objects.all()) == [site]


def test_queryset_uses_tenant_active_at_evaluation(foreign_site):
    SiteFactory()
    queryset = Site.objects.all()

    with activate_tenant(foreign_site.tenant_id):
        assert list(queryset) == [foreign_site]


@pytest.mark.parametrize("method_name", ["save", "delete"])
def test_write_rejects_row_of_other_tenant(foreign_site, method_name):
    with pytest.raises(TenantScopeError):
        getattr(foreign_site, method_name)()


def test_save_rejects_related_row_of_other_tenant(foreign_site):
    with pytest.raises(TenantScopeError):
        EventFactory(site=foreign_site)


def test_save_rejects_related_id_of_other_tenant(foreign_site):
    with pytest.raises(TenantScopeError):
        EventFactory(site_id=foreign_site.id)


def test_client_id_of_other_tenant_raises_conflict(foreign_site):
    with pytest.raises(ConflictError):
        get_or_create_by_client_id(Site.objects.all(), foreign_site.id, lat=0, lng=0)
