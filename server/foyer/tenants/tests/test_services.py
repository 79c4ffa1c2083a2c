from io import BytesIO

import pytest
from PIL import Image

from foyer.core.errors import ConflictError
from foyer.events.tests.factories import EventFactory
from foyer.tenants.services import delete_group, set_tenant_logo
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.clients import ApiClient


def test_delete_group_rejects_group_used_as_audience(tenant):
    group = GroupFactory()
    EventFactory(audience_group_ids=[group.id])

    with pytest.raises(ConflictError):
        delete_group(group)


def test_delete_group_removes_it_from_memberships(tenant):
    deleted_group, kept_group = GroupFactory.create_batch(2)
    membership = MembershipFactory(group_ids=[deleted_group.id, kept_group.id])

    delete_group(deleted_group)

    membership.refresh_from_db()
    assert membership.group_ids == [kept_group.id]


def test_logo_is_served_as_resized_png_without_token(tenant):
    source = BytesIO()
    Image.new("RGB", (1024, 512)).save(source, "JPEG")
    set_tenant_logo(tenant, source)

    response = ApiClient().get(tenant.logo_url, HTTP_ACCEPT="image/*")

    logo = Image.open(BytesIO(response.getvalue()))
    assert (logo.format, logo.size) == ("PNG", (256, 128))
