from datetime import time, timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.bookings.models import Booking, Closure, Resource
from foyer.tenants.tests.factories import MembershipFactory


class ResourceFactory(DjangoModelFactory):
    class Meta:
        model = Resource

    class Params:
        is_by_the_day = factory.Trait(slot_minutes=1440, open_from=time(), open_to=time())

    name = factory.Sequence(lambda index: f"Resource {index}")


class BookingFactory(DjangoModelFactory):
    class Meta:
        model = Booking

    resource = factory.SubFactory(ResourceFactory)
    membership = factory.SubFactory(MembershipFactory)
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    ends_at = factory.LazyAttribute(lambda booking: booking.starts_at + timedelta(hours=1))


class ClosureFactory(DjangoModelFactory):
    class Meta:
        model = Closure

    reason = "Floor repairs"
    starts_on = factory.LazyFunction(timezone.localdate)
    ends_on = factory.SelfAttribute("starts_on")
