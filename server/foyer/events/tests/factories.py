from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.events.models import Attendance, Duty, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.tenants.tests.factories import MembershipFactory


class EventFactory(DjangoModelFactory):
    class Meta:
        model = Event

    title = factory.Sequence(lambda index: f"Event {index}")
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=2))
    ends_at = factory.LazyAttribute(lambda event: event.starts_at + timedelta(hours=1))


class RsvpFactory(DjangoModelFactory):
    """Writes only the row. Use `set_rsvp` where the event's counts matter."""

    class Meta:
        model = Rsvp

    event = factory.SubFactory(EventFactory)
    membership = factory.SubFactory(MembershipFactory)
    status = RsvpStatus.GOING


class DutyFactory(DjangoModelFactory):
    class Meta:
        model = Duty

    event = factory.SubFactory(EventFactory)
    title = "Run the bar"


class DutyClaimFactory(DjangoModelFactory):
    class Meta:
        model = DutyClaim

    duty = factory.SubFactory(DutyFactory)
    membership = factory.SubFactory(MembershipFactory)


class AttendanceFactory(DjangoModelFactory):
    class Meta:
        model = Attendance

    event = factory.SubFactory(EventFactory)
    membership = factory.SubFactory(MembershipFactory)
