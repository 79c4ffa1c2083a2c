import factory
from factory.django import DjangoModelFactory

from foyer.tasks.models import Task, TaskAssignment
from foyer.tenants.tests.factories import MembershipFactory


class TaskFactory(DjangoModelFactory):
    class Meta:
        model = Task

    membership = factory.SubFactory(MembershipFactory)
    title = factory.Sequence(lambda index: f"Task {index}")


class TaskAssignmentFactory(DjangoModelFactory):
    """Writes only the row. Use `create_assignment` where its tasks matter."""

    class Meta:
        model = TaskAssignment

    title = factory.Sequence(lambda index: f"Assignment {index}")
