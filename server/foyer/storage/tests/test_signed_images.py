from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.storage.signed_images import WINDOW_SECONDS, build_signed_image_url
from foyer.storage.tests.factories import StoredImageFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import TenantFactory
from tests.clients import ApiClient

pytestmark = pytest.mark.usefixtures("tenant")


def test_signed_url_serves_image_without_credentials():
    url = build_signed_image_url(StoredImageFactory(content=b"pixels").id)

    assert ApiClient().get(url).getvalue() == b"pixels"


@pytest.mark.parametrize(("window_count", "expected_status"), [(1, 200), (2, 404)])
def test_url_expires_in_second_window(time_machine, window_count, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    url = build_signed_image_url(StoredImageFactory().id)

    time_machine.shift(timedelta(seconds=window_count * WINDOW_SECONDS))

    assert ApiClient().get(url).status_code == expected_status


def test_url_with_altered_image_id_returns_404():
    image, other_image = StoredImageFactory.create_batch(2)
    url = build_signed_image_url(image.id).replace(image.id.hex, other_image.id.hex)

    assert ApiClient().get(url).status_code == 404


def test_url_for_image_of_other_tenant_returns_404():
    with activate_tenant(TenantFactory().id):
        foreign_image = StoredImageFactory()

    assert ApiClient().get(build_signed_image_url(foreign_image.id)).status_code == 404
