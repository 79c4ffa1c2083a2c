import pytest

from foyer.notifications.kinds import RecipientRule
from foyer.notifications.recipients import map_recipients
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("tenant")


def map_members(*memberships, rule=RecipientRule.BOTH):
    ids = [membership.id for membership in memberships]
    return map_recipients(Membership.objects.filter(id__in=ids), rule)


@pytest.fixture
def dependant(membership):
    """A dependant of `membership` who has their own sign-in."""
    return GuardianshipFactory(guardian=membership, dependant=MembershipFactory()).dependant


def test_member_without_family_is_their_own_recipient(membership):
    assert map_members(membership) == {membership.id: []}


def test_both_rule_selects_dependant_and_guardian(membership, dependant):
    assert map_members(dependant) == {dependant.id: [], membership.id: [dependant.id]}


def test_member_rule_omits_guardian(dependant):
    assert map_members(dependant, rule=RecipientRule.MEMBER) == {dependant.id: []}


def test_guardians_rule_omits_dependant(membership, dependant):
    assert map_members(dependant, rule=RecipientRule.GUARDIANS) == {membership.id: [dependant.id]}


def test_dependant_without_sign_in_is_not_a_recipient():
    guardianship = GuardianshipFactory()

    assert list(map_members(guardianship.dependant)) == [guardianship.guardian_id]


def test_every_guardian_is_a_recipient(dependant):
    second_guardian = GuardianshipFactory(dependant=dependant).guardian

    assert map_members(dependant)[second_guardian.id] == [dependant.id]


def test_guardian_appears_once_for_whole_family(membership, dependant):
    sibling = GuardianshipFactory(guardian=membership).dependant

    concerned_ids = map_members(membership, dependant, sibling)[membership.id]

    assert sorted(concerned_ids) == sorted([membership.id, dependant.id, sibling.id])


@pytest.mark.parametrize("status", [Membership.Status.INVITED, Membership.Status.REMOVED])
def test_inactive_guardian_is_not_a_recipient(status):
    assert map_members(GuardianshipFactory(guardian__status=status).dependant) == {}
