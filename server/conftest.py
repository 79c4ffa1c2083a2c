import gc

import pytest
from django.db.models import Model

from foyer.console.tests.clients import create_console_client
from foyer.tenants.encryption import load_tenant_cipher
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client


def pytest_configure():
    """At the default threshold of 700, garbage collection takes a fifth of the run."""
    gc.set_threshold(50_000)


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def forbid_deferred_field_queries(monkeypatch):
    """Fail when code reads a field that `only()` left out, which costs a query per row."""
    refresh_from_db = Model.refresh_from_db

    def refresh_loaded_fields(instance, using=None, fields=None, from_queryset=None):
        if field_names := instance.get_deferred_fields().intersection(fields or ()):
            pytest.fail(f"Add field_names={field_names} of {instance._meta.label} to only().")
        refresh_from_db(instance, using, fields, from_queryset)

    monkeypatch.setattr(Model, "refresh_from_db", refresh_loaded_fields)


@pytest.fixture
def tenant(db):
    """A tenant with every module, active for the test body."""
    tenant = TenantFactory()
    # Load the key now, so that query counts do not depend on the cipher cache.
    load_tenant_cipher(tenant.id)
    with activate_tenant(tenant.id):
        yield tenant


@pytest.fixture
def membership(tenant):
    return MembershipFactory()


@pytest.fixture
def member_client(membership):
    return create_member_client(membership)


@pytest.fixture
def administrator(tenant):
    return MembershipFactory(role="admin")


@pytest.fixture
def console_client(administrator):
    """A browser session of `administrator` at /admin."""
    return create_console_client(administrator.user)
