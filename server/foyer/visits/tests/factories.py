import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.tenants.tests.factories import MembershipFactory
from foyer.visits.models import KioskDevice, Visit, VisitStatus


class VisitFactory(DjangoModelFactory):
    class Meta:
        model = Visit

    class Params:
        has_arrived = factory.Trait(
            status=VisitStatus.ARRIVED, arrived_at=factory.SelfAttribute("expected_at")
        )

    visitor_name = factory.Sequence(lambda index: f"Visitor {index}")
    host = factory.SubFactory(MembershipFactory)
    expected_at = factory.LazyFunction(timezone.now)


class KioskDeviceFactory(DjangoModelFactory):
    class Meta:
        model = KioskDevice

    name = factory.Sequence(lambda index: f"Kiosk {index}")
