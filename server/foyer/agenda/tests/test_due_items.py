from datetime import date
from functools import partial

import pytest

from foyer.agenda.queries import list_due_items
from foyer.authentication.invitations import accept_invitation
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.knowledge.services import update_article
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.clients import create_member_client

DUE_ON = date(2040, 7, 1)
create_form = partial(FormFactory, title="Consent", due_on=DUE_ON)
create_policy = partial(ArticleFactory, title="IT policy", requires_confirmation=True)
ITEM_CREATORS = {"forms": create_form, "knowledge": create_policy}


def list_due_titles(client):
    return [item["title"] for item in client.get("/agenda").json()["dueItems"]]


def test_later_member_has_policy_until_confirming(tenant):
    policy = create_policy()
    membership = MembershipFactory(status="invited")
    accept_invitation(membership.user, membership.id)
    client = create_member_client(membership)
    assert list_due_titles(client) == ["IT policy"]

    client.put(f"/articles/{policy.id}/confirmation")

    assert list_due_titles(client) == []


def test_policy_returns_when_confirmations_are_reset(member_client):
    policy = create_policy()
    member_client.put(f"/articles/{policy.id}/confirmation")

    update_article(policy.id, {}, should_reset_confirmations=True)

    assert list_due_titles(member_client) == ["IT policy"]


def test_corrected_policy_stays_confirmed(member_client):
    policy = create_policy()
    member_client.put(f"/articles/{policy.id}/confirmation")

    update_article(policy.id, {"body_html": "<p>Corrected</p>"})

    assert list_due_titles(member_client) == []


def test_form_is_due_until_submitted(member_client):
    form = create_form()
    expected_item = {"type": "form", "id": str(form.id), "title": "Consent", "dueOn": "2040-07-01"}
    assert member_client.get("/agenda").json()["dueItems"] == [expected_item | {"family": []}]

    member_client.post(f"/forms/{form.id}/submissions", {"answers": {}})

    assert list_due_titles(member_client) == []


def test_answers_of_other_member_leave_items_due(member_client):
    other_membership = SubmissionFactory(form=create_form()).membership
    create_member_client(other_membership).put(f"/articles/{create_policy().id}/confirmation")

    assert list_due_titles(member_client) == ["Consent", "IT policy"]


def test_items_are_ordered_by_day_with_undated_last(member_client):
    create_policy(title="Undated")
    create_form(title="Upcoming")
    create_policy(title="Overdue", due_on=date(2020, 1, 1))

    assert list_due_titles(member_client) == ["Overdue", "Upcoming", "Undated"]


def test_ordinary_form_and_article_are_not_due(member_client):
    FormFactory()
    ArticleFactory()

    assert list_due_titles(member_client) == []


def test_closed_form_is_not_due(member_client):
    create_form(is_open=False)

    assert list_due_titles(member_client) == []


@pytest.mark.parametrize("module", ITEM_CREATORS)
def test_item_of_other_group_is_not_due(member_client, module):
    ITEM_CREATORS[module](audience_group_ids=[GroupFactory().id])

    assert list_due_titles(member_client) == []


@pytest.mark.parametrize("module", ITEM_CREATORS)
def test_item_of_disabled_module_is_not_due(member_client, tenant, module):
    ITEM_CREATORS[module]()
    tenant.enabled_modules.remove(module)
    tenant.save()

    assert list_due_titles(member_client) == []


@pytest.mark.parametrize("module", ITEM_CREATORS)
def test_nothing_is_due_for_guardian_only_member(tenant, module):
    ITEM_CREATORS[module]()

    assert list_due_items(MembershipFactory(is_guardian_only=True)) == []
