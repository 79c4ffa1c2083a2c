from foyer.delivery.domains import KINDS
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client

PATH = "/notifications/preferences"


def list_disabled_kinds(client):
    return [row["kind"] for row in client.get(PATH).json()["results"] if not row["isEnabled"]]


def test_every_kind_is_enabled_by_default(member_client):
    preferences = member_client.get(PATH).json()["results"]

    assert [row["kind"] for row in preferences if row["isEnabled"]] == list(KINDS)


def test_list_omits_kinds_of_disabled_modules(tenant, member_client):
    tenant.enabled_modules = [Module.VISITS]
    tenant.save()

    preferences = member_client.get(PATH).json()["results"]

    assert [row["kind"] for row in preferences] == ["feedback_answered", "visit_arrived"]


def test_repeated_put_disables_one_kind(member_client):
    for _ in range(2):
        response = member_client.put(PATH, {"kind": "post_published", "isEnabled": False})

    assert response.status_code == 204
    assert list_disabled_kinds(member_client) == ["post_published"]


def test_put_enables_disabled_kind(member_client):
    member_client.put(PATH, {"kind": "post_published", "isEnabled": False})

    member_client.put(PATH, {"kind": "post_published", "isEnabled": True})

    assert list_disabled_kinds(member_client) == []


def test_preference_applies_to_one_organisation(membership, member_client):
    with activate_tenant(TenantFactory().id):
        other_client = create_member_client(MembershipFactory(user=membership.user))

    member_client.put(PATH, {"kind": "post_published", "isEnabled": False})

    assert list_disabled_kinds(other_client) == []


def test_put_rejects_unknown_kind(member_client):
    response = member_client.put(PATH, {"kind": "unknown", "isEnabled": False})

    assert list(response.json()["fieldErrors"]) == ["kind"]


def test_group_put_disables_its_kinds_only(member_client):
    member_client.put(f"{PATH}/group", {"group": "plans", "isEnabled": False})

    expected_kinds = [name for name, kind in KINDS.items() if kind.group == "plans"]
    assert list_disabled_kinds(member_client) == expected_kinds


def test_group_put_enables_singly_disabled_kind(member_client):
    member_client.put(PATH, {"kind": "post_published", "isEnabled": False})

    member_client.put(f"{PATH}/group", {"group": "content", "isEnabled": True})

    assert list_disabled_kinds(member_client) == []
