"""Every operation that names a member answers 404 unless that member is in the caller's family."""

import json
from urllib.parse import urlencode

import pytest
from django.conf import settings

from foyer.events.tests.factories import DutyFactory, EventFactory
from foyer.forms.tests.factories import FormFactory
from foyer.members.families import set_guardians
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import (
    GuardianshipFactory,
    MembershipFactory,
    create_dependant,
    create_membership_elsewhere,
)

SCHEMA = json.loads((settings.BASE_DIR / "openapi.json").read_text())
ROW_FACTORIES = {"duties": DutyFactory, "events": EventFactory, "forms": FormFactory}
# What the operations require besides `membershipId`. Each ignores the values of the others.
REQUIRED_VALUES = {
    "answers": {},
    "endsAfter": "2040-01-01T00:00:00Z",
    "eventIds": [],
    "isNameHidden": True,
    "startsBefore": "2040-02-01T00:00:00Z",
    "status": "going",
}


def list_input_names(operation):
    names = [parameter["name"] for parameter in operation.get("parameters", [])]
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schema_name = content["schema"]["$ref"].rpartition("/")[2]
        names += SCHEMA["components"]["schemas"][schema_name]["properties"]
    return names


OPERATIONS = [
    (method, path)
    for path, operations in SCHEMA["paths"].items()
    for method, operation in operations.items()
    if path.startswith("/dependants/") or "membershipId" in list_input_names(operation)
]


def send_request(client, method, path, member):
    create_row = ROW_FACTORIES.get(path.split("/")[1], lambda: member)
    url = path.format(id=create_row().id)
    values = {**REQUIRED_VALUES, "membershipId": member.id}
    if method in ("get", "delete"):
        return getattr(client, method)(f"{url}?{urlencode(values)}")
    return getattr(client, method)(url, values)


def create_dependant_of_other_member(membership):
    return create_dependant(MembershipFactory())


def create_former_dependant(membership):
    partner = MembershipFactory()
    dependant = create_dependant(membership, partner)
    set_guardians(dependant.id, [partner.id])
    return dependant


def create_dependant_in_other_tenant(membership):
    guardian = create_membership_elsewhere(membership.user)
    with activate_tenant(guardian.tenant_id):
        return create_dependant(guardian)


def create_other_guardian(membership):
    return GuardianshipFactory(dependant=create_dependant(membership)).guardian


def create_own_guardian(membership):
    return GuardianshipFactory(dependant=membership).guardian


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_own_dependant_is_accepted(membership, member_client, method, path):
    response = send_request(member_client, method, path, create_dependant(membership))

    assert response.status_code in {200, 201, 204}


@pytest.mark.parametrize(
    "create_member",
    [
        create_dependant_of_other_member,
        create_former_dependant,
        create_dependant_in_other_tenant,
        create_other_guardian,
        create_own_guardian,
    ],
)
@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_member_outside_family_returns_404(membership, member_client, method, path, create_member):
    assert send_request(member_client, method, path, create_member(membership)).status_code == 404
