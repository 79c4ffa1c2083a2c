import pytest

from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory, create_dependant

LIST_URL = "/admin/tenants/membership/"
FIELDS = {"name": "Maja Berg", "role": "member"}


def test_add_form_creates_dependant_without_address(console_client, membership):
    console_client.post(f"{LIST_URL}add/", {**FIELDS, "guardians": [membership.id]})

    [dependant] = membership.dependants
    assert (dependant.name, dependant.user) == ("Maja Berg", None)


def test_add_form_requires_address_or_guardian(console_client):
    response = console_client.post(f"{LIST_URL}add/", FIELDS)

    assert "or choose a guardian" in response.text


@pytest.mark.parametrize("values", [{"role": "admin"}, {"is_guardian_only": "on"}])
def test_add_form_rejects_value_that_needs_sign_in(console_client, membership, values):
    console_client.post(f"{LIST_URL}add/", {**FIELDS, "guardians": [membership.id], **values})

    assert not Membership.objects.filter(user=None).exists()


def test_change_form_replaces_guardian(console_client, membership):
    dependant, new_guardian = create_dependant(membership), MembershipFactory(status="invited")

    console_client.post(
        f"{LIST_URL}{dependant.id}/change/", {**FIELDS, "guardians": [new_guardian.id]}
    )

    assert dependant.guardian_links.get().guardian == new_guardian


def test_change_form_invites_later_address(console_client, membership):
    dependant = create_dependant(membership)
    fields = {**FIELDS, "guardians": [membership.id], "email": "maja@example.org"}

    console_client.post(f"{LIST_URL}{dependant.id}/change/", fields)

    assert membership.dependants[0].invited_user.email == "maja@example.org"


def test_guardian_autocomplete_has_invited_members_and_no_dependants(console_client, administrator):
    guardian = MembershipFactory(status="invited")
    create_dependant(guardian)
    query = {"app_label": "tenants", "model_name": "guardianship", "field_name": "guardian"}

    results = console_client.get("/admin/autocomplete/", query).json()["results"]

    assert {result["id"] for result in results} == {str(administrator.id), str(guardian.id)}


def test_removal_confirmation_counts_dependants_left_without_guardian(console_client, membership):
    create_dependant(membership)
    create_dependant(membership, MembershipFactory())

    response = console_client.get(f"{LIST_URL}{membership.id}/delete/")

    assert "Dependants who are left without a guardian: 1" in response.text
