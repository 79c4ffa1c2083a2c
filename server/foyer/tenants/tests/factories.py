import factory
from factory.django import DjangoModelFactory

from foyer.accounts.models import User
from foyer.tenants.models import Group, Membership, Tenant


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

    user = factory.SubFactory(UserFactory)
    status = Membership.Status.ACTIVE
