import factory
from factory.django import DjangoModelFactory

from foyer.reminders.models import Reminder
from foyer.tenants.tests.factories import MembershipFactory


class ReminderFactory(DjangoModelFactory):
    class Meta:
        model = Reminder

    membership = factory.SubFactory(MembershipFactory)
    target_type = "event"
