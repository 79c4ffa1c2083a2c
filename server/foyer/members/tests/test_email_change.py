import re

import pytest
from django.contrib import admin
from django.core import mail

from foyer.authentication.invitations import issue_invite_code
from foyer.authentication.tests.requests import get_account, obtain_tokens, post_start, post_verify
from foyer.console.tests import crawling
from foyer.console.tests.clients import create_console_client
from foyer.members.email_change import change_email
from foyer.members.invitations import Invitee, invite_member
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import (
    MembershipFactory,
    TenantFactory,
    UserFactory,
    create_dependant,
    create_membership_elsewhere,
)
from tests.clients import create_member_client

NEW_EMAIL = "changed@example.net"


def request_change_code(client, email=NEW_EMAIL):
    change_id = client.post("/me/email/start", {"email": email}).json()["changeId"]
    return {"changeId": change_id, "code": re.search(r"\d{6}", mail.outbox[-1].body)[0]}


def submit_change(client, email=NEW_EMAIL):
    return client.post("/me/email/confirm", request_change_code(client, email))


def test_code_is_sent_to_new_address(member_client, mailoutbox):
    request_change_code(member_client, " Changed@Example.net")

    assert [message.to for message in mailoutbox] == [[NEW_EMAIL]]


def test_new_address_signs_in_to_same_account(membership, member_client):
    submit_change(member_client)

    account = get_account(obtain_tokens(email=NEW_EMAIL)).json()
    assert account["user"]["id"] == str(membership.user_id)


def test_old_address_is_notified(membership, member_client, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        submit_change(member_client)

    assert mail.outbox[-1].to == [membership.email]


def test_incorrect_code_keeps_address(membership, member_client):
    member_client.post("/me/email/confirm", {**request_change_code(member_client), "code": "1"})

    assert member_client.get("/me").json()["user"]["email"] == membership.email


def test_code_is_rejected_for_other_account(member_client):
    credentials = request_change_code(member_client)

    response = create_member_client(MembershipFactory()).post("/me/email/confirm", credentials)

    assert response.json()["code"] == "code_expired"


def test_code_is_rejected_for_sign_in(member_client):
    credentials = request_change_code(member_client)

    response = post_verify({"signInId": credentials["changeId"], "code": credentials["code"]})

    assert response.json()["code"] == "code_expired"


def test_address_with_account_is_refused_after_code(member_client):
    assert submit_change(member_client, UserFactory().email).json()["code"] == "email_in_use"


def test_invitation_to_new_address_carries_over(member_client):
    with activate_tenant(TenantFactory().id):
        invite_member(Invitee(NEW_EMAIL))

    memberships = submit_change(member_client).json()["memberships"]

    assert [row["status"] for row in memberships] == ["active", "invited"]


def test_invitation_from_own_tenant_is_merged(membership, member_client):
    invite_member(Invitee(NEW_EMAIL))

    submit_change(member_client)

    assert list(Membership.objects.values_list("id", "status")) == [(membership.id, "active")]


def test_invitation_from_former_tenant_renews_membership(membership, member_client):
    former_membership = create_membership_elsewhere(membership.user, status="removed")
    with activate_tenant(former_membership.tenant_id):
        invite_member(Invitee(NEW_EMAIL))

    submit_change(member_client)

    assert list_user_memberships(membership.user).get(status="invited") == former_membership


def test_active_membership_follows_address(member_client):
    submit_change(member_client)

    assert Membership.objects.get().email == NEW_EMAIL


@pytest.mark.parametrize("status", ["invited", "removed"])
def test_inactive_membership_keeps_old_address(tenant, status):
    membership = MembershipFactory(status=status)

    change_email(membership.user, NEW_EMAIL)

    assert Membership.objects.get().email == membership.email


@pytest.mark.parametrize("model", crawling.REGISTERED_MODELS)
def test_no_console_search_reads_account_address(model):
    assert "user__email" not in " ".join(admin.site.get_model_admin(model).search_fields)


def test_no_console_page_reveals_address_of_inactive_member(tenant):
    rows = crawling.create_rows()
    users = {
        row.user for row in [*rows.values(), *Membership.objects.all()] if hasattr(row, "user")
    }
    Membership.objects.update(status="invited")
    for user in users - {None}:
        change_email(user, f"{user.id}.{NEW_EMAIL}")
    client = create_console_client(MembershipFactory(role="admin").user)

    urls = [url for model, row in rows.items() for url in crawling.list_view_urls(model, row)]

    assert [url for url in urls if NEW_EMAIL in crawling.read_text(client.get(url))] == []


def test_accepting_later_copies_new_address(tenant):
    invitation = MembershipFactory(status="invited")
    client = create_member_client(invitation)
    submit_change(client)

    client.post(f"/me/memberships/{invitation.id}/accept")

    assert Membership.objects.get().email == NEW_EMAIL


def test_invite_code_of_old_address_is_voided(membership, member_client):
    invite_code = issue_invite_code(membership)

    submit_change(member_client)

    assert post_start(inviteCode=invite_code).json()["code"] == "invite_code_invalid"


def test_merged_invitation_transfers_its_dependants(membership, member_client):
    dependant = create_dependant(invite_member(Invitee(NEW_EMAIL, is_guardian_only=True)))

    submit_change(member_client)

    assert dependant.guardian_links.get().guardian == membership
