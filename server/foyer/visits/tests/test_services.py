import pytest
from django.core.exceptions import PermissionDenied, ValidationError

from foyer.tenants.tests.factories import MembershipFactory
from foyer.visits import services
from foyer.visits.kiosk.services import update_kiosk_device
from foyer.visits.kiosk.visitors import register_arrival
from foyer.visits.tests.factories import KioskDeviceFactory, VisitFactory

pytestmark = pytest.mark.usefixtures("tenant")


@pytest.mark.parametrize(
    "host_values", [{"is_guardian_only": True}, {"user": None}, {"status": "removed"}]
)
def test_create_visit_refuses_ineligible_host(host_values):
    with pytest.raises(PermissionDenied):
        services.create_visit(MembershipFactory(**host_values), {"visitor_name": "Sam Reed"})


def test_create_visit_refuses_blank_name(membership):
    with pytest.raises(ValidationError, match="visitor_name"):
        services.create_visit(membership, {"visitor_name": " "})


def test_update_visit_refuses_long_company(membership):
    with pytest.raises(ValidationError, match="company"):
        services.update_visit(membership, VisitFactory(host=membership).id, {"company": "x" * 101})


def test_update_visit_refuses_new_host(membership):
    visit = VisitFactory(host=membership)

    with pytest.raises(ValidationError, match="host"):
        services.update_visit(membership, visit.id, {"host": MembershipFactory()})


def test_update_kiosk_device_refuses_blank_name():
    with pytest.raises(ValidationError, match="name"):
        update_kiosk_device(KioskDeviceFactory().id, {"name": ""})


@pytest.mark.parametrize(
    ("field_name", "value"), [("visitor_name", "\u200b"), ("company", "x" * 101)]
)
def test_register_arrival_refuses_invalid_value(kiosk_device, membership, field_name, value):
    values = {"visitor_name": "Sam Reed", field_name: value}

    with pytest.raises(ValidationError, match=field_name):
        register_arrival(kiosk_device, membership.id, **values)
