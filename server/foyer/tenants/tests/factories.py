import factory
from factory.django import DjangoModelFactory

from foyer.accounts.models import User
from foyer.tenants.models import Group, Guardianship, Membership, Tenant


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.org")
    display_name = factory.Sequence(lambda index: f"Member {index}")


class TenantFactory(DjangoModelFactory):
    class Meta:
        model = Tenant

    name = factory.Sequence(lambda index: f"Organisation {index}")
    time_zone = "Europe/London"


class GroupFactory(DjangoModelFactory):
    class Meta:
        model = Group

    name = factory.Sequence(lambda index: f"Group {index}")


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    name = factory.Sequence(lambda index: f"Member {index}")
    user = factory.SubFactory(UserFactory, display_name=factory.SelfAttribute("..name"))
    status = Membership.Status.ACTIVE


class GuardianshipFactory(DjangoModelFactory):
    class Meta:
        model = Guardianship

    guardian = factory.SubFactory(MembershipFactory)
    dependant = factory.SubFactory(MembershipFactory, user=None)
