import pytest

from foyer.members.tests.member_lists import (
    MEMBERS_URL,
    list_guardianships,
    list_members,
    open_preview,
    run_import,
)
from foyer.tenants.models import Group, Membership
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory


@pytest.fixture
def families(tenant):
    group_ids = [GroupFactory(name=name).id for name in ("+40", "Under 12, girls")]
    parent = MembershipFactory(name="Eva Berg", is_guardian_only=True)
    rowing_parent = MembershipFactory(name="=Ole Berg", group_ids=group_ids[:1])
    child = MembershipFactory(user=None, name="Lia Berg", group_ids=group_ids)
    teenager = MembershipFactory(name="Nils Berg")
    for guardian, dependant in [(parent, child), (rowing_parent, child), (parent, teenager)]:
        GuardianshipFactory(guardian=guardian, dependant=dependant)


def export_members(client, extension="csv"):
    return client.get(f"{MEMBERS_URL}export.{extension}").getvalue()


def dump_members():
    guardians = Membership.objects.filter(is_guardian_only=True)
    return list_members(), list_guardianships(), list(guardians.values_list("name"))


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_export_recreates_members_and_families(console_client, families, extension):
    content, expected_dump = export_members(console_client, extension), dump_members()
    Membership.objects.filter(role="member").delete()
    Group.objects.all().delete()

    run_import(console_client, content)

    assert dump_members() == expected_dump


def test_export_matches_stored_members(console_client, families):
    MembershipFactory(user=None, name="Pia Without-Guardian")

    response = open_preview(console_client, export_members(console_client))

    plan = response.context["plan"]
    assert (plan.new_people, plan.differing_count, plan.errors, plan.warnings) == ([], 0, [], [])


def test_export_without_families_has_no_guardian_column(console_client):
    assert b"Guardian" not in export_members(console_client)
