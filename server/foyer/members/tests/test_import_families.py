import pytest

from foyer.members.models import Invitation
from foyer.members.services import remove_membership
from foyer.members.tests.member_lists import (
    list_guardianships,
    list_members,
    open_preview,
    run_import,
)
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory

EVA, OLE = "eva@example.org", "ole@example.org"
SIBLINGS = f"""First name,Last name,Email,Parent,Squad
Lia,Berg,{EVA},Eva Berg,J14
Nils,Berg,{EVA},Eva Berg,J16
Sam,Cole,sam@example.org,n/a,Seniors
"""
GUARDIAN_HEADER = "Name,Email,Parent 1,Parent 1 email,Parent 2,Parent 2 email\n"
TWO_GUARDIANS = f"""{GUARDIAN_HEADER}Lia Berg,,Eva Berg,{EVA},Ole Berg,{OLE}
Nils Berg,nils@example.org,Eva Berg,{EVA},,
"""
SHARED_ADDRESS = f"Name,Email\nLia Berg,{EVA}\nNils Berg,{EVA}\n"
SIBLING_LINKS = [(EVA, "Lia Berg"), (EVA, "Nils Berg")]


def list_guardian_only_names():
    return sorted(Membership.objects.filter(is_guardian_only=True).values_list("name", flat=True))


def test_address_beside_parent_name_belongs_to_parent(console_client):
    run_import(console_client, SIBLINGS)

    assert list_guardianships() == SIBLING_LINKS
    assert list_members() == [
        ("Eva Berg", EVA, []),
        ("Lia Berg", "", ["J14"]),
        ("Nils Berg", "", ["J16"]),
        ("Sam Cole", "sam@example.org", ["Seniors"]),
    ]


def test_guardian_columns_link_each_guardian(console_client):
    run_import(console_client, TWO_GUARDIANS)

    assert list_guardianships() == [*SIBLING_LINKS, (OLE, "Lia Berg")]


def test_guardians_and_dependant_with_address_are_invited(console_client):
    run_import(console_client, TWO_GUARDIANS)

    emails = Invitation.objects.values_list("membership__email", flat=True)
    assert sorted(emails) == [EVA, "nils@example.org", OLE]


def test_only_guardian_without_own_row_is_guardian_only(console_client):
    run_import(console_client, f"{TWO_GUARDIANS}Eva Berg,{EVA}")

    assert list_guardian_only_names() == ["Ole Berg"]


def test_address_in_both_columns_belongs_to_guardian(console_client):
    run_import(console_client, f"{GUARDIAN_HEADER}Lia Berg,{EVA},Eva Berg,{EVA}")

    assert list_members() == [("Eva Berg", EVA, []), ("Lia Berg", "", [])]


def test_adult_listed_as_own_guardian_has_none(console_client):
    run_import(console_client, f"{GUARDIAN_HEADER}Eva Berg,{EVA},Eva Berg,{EVA}")

    assert list_members() == [("Eva Berg", EVA, [])]


def test_rows_of_one_dependant_are_merged(console_client):
    run_import(console_client, f"{SIBLINGS}LIA,BERG,{EVA},Eva Berg,Coxes")

    assert list_members()[1] == ("Lia Berg", "", ["Coxes", "J14"])


def test_guardian_gets_no_guardian(console_client):
    run_import(console_client, f"{GUARDIAN_HEADER}Lia Berg,,,{EVA}\nEva Berg,{EVA},,{OLE}")

    assert list_guardianships() == [(EVA, "Lia Berg")]


def test_removed_member_is_not_added_as_guardian(console_client):
    MembershipFactory(user__email=OLE, status="removed")

    run_import(console_client, TWO_GUARDIANS)

    assert list_guardianships() == SIBLING_LINKS


def test_removed_dependant_is_not_added_again(console_client):
    run_import(console_client, SIBLINGS)
    remove_membership(Membership.objects.get(name="Lia Berg"))

    run_import(console_client, SIBLINGS)

    assert list_guardianships() == [(EVA, "Nils Berg")]


def test_guardian_without_address_is_reported(console_client):
    response = open_preview(console_client, f"{GUARDIAN_HEADER}Lia Berg,,Eva Berg,{EVA},Ole Berg,")

    assert "Ole Berg has no e-mail address, so isn’t added as a guardian." in response.text


def test_dependant_of_same_name_with_other_guardian_is_reported(console_client):
    response = open_preview(console_client, f"{SIBLINGS}Lia,Berg,{OLE},Ole Berg,J14")

    assert "This adds a second Lia Berg" in response.text


def test_second_row_of_stored_dependant_is_skipped(console_client):
    run_import(console_client, TWO_GUARDIANS)

    response = open_preview(console_client, f"{SIBLINGS}Lia,Berg,{OLE},Ole Berg,J16")

    assert "Lia Berg is also in row 2." in response.text


def test_shared_address_is_proposed_as_family(console_client):
    assert "Is this a family?" in open_preview(console_client, SHARED_ADDRESS).text


def test_unconfirmed_family_is_not_imported(console_client):
    run_import(console_client, SHARED_ADDRESS)

    assert list_members() == []


def test_confirmed_family_gets_typed_guardian(console_client):
    run_import(console_client, SHARED_ADDRESS, shared_2="guardian", shared_2_name="Eva Berg")

    assert list_guardianships() == SIBLING_LINKS
    assert list_guardian_only_names() == ["Eva Berg"]


def test_listed_person_can_be_guardian(console_client):
    run_import(console_client, f"{SHARED_ADDRESS}Eva Berg,{EVA}", shared_2="guardian_4")

    assert list_guardianships() == SIBLING_LINKS
    assert list_guardian_only_names() == []


def test_couple_imports_only_owner_of_address(console_client):
    run_import(console_client, SHARED_ADDRESS, shared_2="only_3")

    assert list_members() == [("Nils Berg", EVA, [])]


def test_all_families_are_confirmed_at_once(console_client):
    run_import(console_client, f"{SHARED_ADDRESS}Al,{OLE}\nBo,{OLE}", accept_families="on")

    assert list_guardianships() == [*SIBLING_LINKS, (OLE, "Al"), (OLE, "Bo")]


def test_sibling_with_blank_parent_does_not_become_guardian(console_client):
    response = open_preview(console_client, f"{SIBLINGS}Pia,Berg,{EVA},,J12")

    assert "Yes, Eva Berg is the guardian" in response.text


@pytest.mark.parametrize("text", [SIBLINGS, TWO_GUARDIANS, SHARED_ADDRESS])
def test_second_import_recognises_family(console_client, text):
    run_import(console_client, text, accept_families="on")

    plan = open_preview(console_client, text, update_members="on").context["plan"]

    assert (plan.new_people, plan.changes, plan.errors) == ([], [], [])


def test_dependant_listed_with_new_address_is_not_duplicated(console_client):
    run_import(console_client, SIBLINGS)

    run_import(console_client, TWO_GUARDIANS)

    assert Membership.objects.filter(name="Nils Berg").count() == 1


@pytest.mark.parametrize(("update_members", "is_linked"), [("", False), ("on", True)])
def test_existing_member_gains_guardian_only_by_update(console_client, update_members, is_linked):
    run_import(console_client, SIBLINGS)

    run_import(console_client, TWO_GUARDIANS, update_members=update_members)

    assert ((OLE, "Lia Berg") in list_guardianships()) == is_linked
