import pytest

from foyer.console.tests.clients import create_console_client
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, create_leader


@pytest.fixture
def group(tenant):
    return GroupFactory(name="Juniors")


@pytest.fixture
def add_member(group):
    """Return a function that creates a member of `group`."""
    return lambda name, **values: MembershipFactory(name=name, group_ids=[group.id], **values)


@pytest.fixture
def leader_client(group):
    return create_console_client(create_leader(group).user)
