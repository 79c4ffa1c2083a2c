from foyer.members.importing.parsing import Person
from foyer.members.importing.roster import Roster
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory


def test_roster_omits_members_whom_the_list_cannot_match(tenant):
    listed_member, _ = MembershipFactory.create_batch(2)

    roster = Roster([Person(2, listed_member.email, "")])

    assert roster.by_email == {listed_member.email: listed_member}


def test_dependant_names_include_families_outside_the_list(tenant):
    GuardianshipFactory(dependant=MembershipFactory(name="Maja Lind", user=None))

    assert Roster([]).dependant_names == {"maja lind"}
