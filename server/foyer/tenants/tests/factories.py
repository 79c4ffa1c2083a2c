import factory
from factory.django import DjangoModelFactory

from foyer.accounts.models import User
from foyer.tenants.models import Group, Guardianship, Leadership, Membership, Tenant
from foyer.tenants.scope import activate_tenant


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


def create_membership_elsewhere(user, **values):
    """Create a membership of `user` in a new tenant."""
    with activate_tenant(TenantFactory().id):
        return MembershipFactory(user=user, **values)


def create_dependant(*guardians, **values):
    """Create a dependant of `guardians`, by default with no sign-in."""
    dependant = MembershipFactory(**{"user": None, **values})
    for guardian in guardians:
        GuardianshipFactory(guardian=guardian, dependant=dependant)
    return dependant


def create_leader(*groups, **values):
    leader = MembershipFactory(**values)
    Leadership.objects.bulk_create(Leadership(membership=leader, group=group) for group in groups)
    return leader
