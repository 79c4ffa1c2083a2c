from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.bookings.models import Booking, Resource
from foyer.tenants.tests.factories import MembershipFactory


class ResourceFactory(DjangoModelFactory):
    class Meta:
        model = Resource

    name = factory.Sequence(lambda index: f"Resource {index}")


class BookingFactory(DjangoModelFactory):
    class Meta:
        model = Booking

    resource = factory.SubFactory(ResourceFactory)
    membership = factory.SubFactory(MembershipFactory)
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    ends_at = factory.LazyAttribute(lambda booking: booking.starts_at + timedelta(hours=1))
