import re

import pytest
from django.core import mail
from django.test import Client
from django.utils import timezone

from foyer.members.services import remove_membership
from foyer.privacy.jobs import complete_due_deletions
from foyer.privacy.models import GRACE_PERIOD, DeletionRequest
from foyer.privacy.page_forms import TOKEN_LIFETIME
from foyer.privacy.tests.factories import DeletionRequestFactory
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory, create_dependant

pytestmark = pytest.mark.django_db


def post_form(**fields):
    return Client().post("/delete-data", fields)


def request_code(email):
    hidden_fields = post_form(email=email).context["form"].initial
    return {**hidden_fields, "code": re.search(r"\d{6}", mail.outbox[-1].body)[0]}


def obtain_token(membership):
    return post_form(**request_code(membership.email)).context["token"]


def test_policy_names_operator_and_contact(client, settings):
    settings.OPERATOR_NAME, settings.OPERATOR_EMAIL = "Oar Apps Ltd", "privacy@example.org"

    text = client.get("/privacy").text

    assert "run by Oar Apps Ltd" in text
    assert 'href="mailto:privacy@example.org"' in text


def test_page_requests_account_deletion(membership):
    post_form(token=obtain_token(membership), is_whole_account=True)

    assert DeletionRequest.objects.get(user=membership.user).tenant is None


def test_page_requests_deletion_in_one_tenant(tenant, membership):
    post_form(token=obtain_token(membership), tenant_id=tenant.id)

    assert DeletionRequest.objects.get(user=membership.user).tenant == tenant


def test_page_cancels_request(membership):
    request = DeletionRequestFactory(user=membership.user)

    post_form(token=obtain_token(membership), cancelled_id=request.id)

    assert not DeletionRequest.objects.exists()


def test_token_without_choice_requests_nothing(membership):
    post_form(token=obtain_token(membership))

    assert not DeletionRequest.objects.exists()


def test_expired_token_requests_nothing(membership, time_machine):
    token = obtain_token(membership)
    time_machine.move_to(timezone.now() + TOKEN_LIFETIME * 2)

    post_form(token=token, is_whole_account=True)

    assert not DeletionRequest.objects.exists()


def test_incorrect_code_renders_error(membership):
    response = post_form(**{**request_code(membership.email), "code": "1"})

    assert "That code is not right." in response.text


def test_unknown_address_is_reported_after_code():
    assert "has no Foyer account" in post_form(**request_code("unknown@example.org")).text


def test_code_accepts_no_invitation(tenant):
    obtain_token(MembershipFactory(status="invited"))

    assert Membership.objects.get().status == "invited"


def test_last_administrator_is_given_reason(administrator, membership):
    response = post_form(token=obtain_token(administrator), is_whole_account=True)

    assert "would have no administrator" in response.text


def test_page_deletes_dependant_after_whole_family_has_left(membership, time_machine):
    dependant = create_dependant(membership)
    remove_membership(membership)
    remove_membership(dependant)

    post_form(token=obtain_token(membership), dependant_id=dependant.id)
    time_machine.move_to(timezone.now() + GRACE_PERIOD * 2)
    complete_due_deletions()

    assert list(Membership.objects.all()) == [membership]


def test_page_cancels_deletion_of_dependant(membership):
    dependant = create_dependant(membership, deletion_due_at=timezone.now() + GRACE_PERIOD)

    post_form(token=obtain_token(membership), cancelled_dependant_id=dependant.id)

    dependant.refresh_from_db()
    assert dependant.deletion_due_at is None


def test_guardian_who_left_before_another_cannot_delete_dependant(membership):
    dependant = create_dependant(membership, MembershipFactory())
    remove_membership(membership)
    remove_membership(dependant)

    post_form(token=obtain_token(membership), dependant_id=dependant.id)

    dependant.refresh_from_db()
    assert dependant.deletion_due_at is None
