import factory
from factory.django import DjangoModelFactory

from foyer.events.tests.factories import EventFactory
from foyer.organising.models import Attendance
from foyer.tenants.tests.factories import MembershipFactory


class AttendanceFactory(DjangoModelFactory):
    class Meta:
        model = Attendance

    event = factory.SubFactory(EventFactory)
    membership = factory.SubFactory(MembershipFactory)
