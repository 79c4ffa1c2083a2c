import factory
from factory.django import DjangoModelFactory

from foyer.tasks.models import Task
from foyer.tenants.tests.factories import MembershipFactory


class TaskFactory(DjangoModelFactory):
    class Meta:
        model = Task

    membership = factory.SubFactory(MembershipFactory)
    title = factory.Sequence(lambda index: f"Task {index}")
