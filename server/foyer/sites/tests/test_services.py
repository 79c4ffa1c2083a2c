import pytest
from django.core.exceptions import ValidationError

from foyer.core.errors import ConflictError
from foyer.events.tests.factories import EventFactory
from foyer.locations.tests.factories import SiteFactory
from foyer.sites import services

pytestmark = pytest.mark.usefixtures("tenant")

SITE_VALUES = {"name": "Clubhouse", "address": "1 Towpath Lane", "lat": 51.46, "lng": -0.97}
INVALID_SITE_CHANGES = [
    ({"name": ""}, "name"),
    ({"address": "x" * 301}, "address"),
    ({"lat": 91}, "Latitude is from"),
    ({"lng": float("nan")}, "longitude from"),
]


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_SITE_CHANGES)
def test_create_site_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_site(SITE_VALUES | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_SITE_CHANGES)
def test_update_site_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_site(SiteFactory().id, changes)


def test_delete_site_refuses_site_of_event():
    with pytest.raises(ConflictError, match="in_use"):
        services.delete_site(EventFactory(site=SiteFactory()).site_id)
