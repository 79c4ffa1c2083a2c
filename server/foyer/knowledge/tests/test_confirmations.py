from datetime import date

import pytest
from django.core.exceptions import ValidationError

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.knowledge.services import confirm_article, update_article
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory


@pytest.fixture
def policy(tenant):
    return ArticleFactory(requires_confirmation=True)


def test_repeated_confirmation_keeps_first_time(member_client, policy):
    path = f"/articles/{policy.id}/confirmation"
    confirmation = member_client.put(path, {"version": 1}).json()["confirmation"]

    assert confirmation["confirmedAt"] is not None
    assert member_client.put(path, {"version": 1}).json()["confirmation"] == confirmation


def test_confirmation_of_earlier_version_is_refused(member_client, policy):
    update_article(policy.id, {}, should_reset_confirmations=True)

    response = member_client.put(f"/articles/{policy.id}/confirmation", {"version": 1})

    assert (response.status_code, response.json()["code"]) == (409, "article_changed")


def test_ordinary_article_cannot_be_confirmed(member_client):
    assert member_client.put(f"/articles/{ArticleFactory().id}/confirmation").status_code == 409


def test_due_date_requires_confirmation(tenant):
    with pytest.raises(ValidationError, match="due_on"):
        update_article(ArticleFactory().id, {"due_on": date(2040, 7, 1)})


def test_requiring_confirmation_notifies_audience(membership):
    update_article(ArticleFactory().id, {"requires_confirmation": True})

    assert get_bell_entry(membership=membership).kind == "article_due"


def test_guardian_is_asked_to_confirm_only_for_themselves(membership, policy):
    GuardianshipFactory(guardian=membership)

    update_article(policy.id, {}, should_notify=True)

    entry = get_bell_entry(membership=membership)
    assert (entry.kind, entry.body) == ("article_due", policy.title)


def test_guardian_outside_audience_is_notified_without_being_asked(policy):
    guardian = GuardianshipFactory(guardian__is_guardian_only=True).guardian

    update_article(policy.id, {}, should_notify=True)

    assert get_bell_entry(membership=guardian).kind == "article_published"


def test_new_due_date_notifies_only_pending_members(membership, policy):
    confirm_article(MembershipFactory(), policy.id)

    update_article(policy.id, {"due_on": date(2040, 7, 1)})

    assert NotificationRecord.objects.get().membership == membership


def test_wider_audience_notifies_only_added_members(membership):
    group_ids = [GroupFactory().id]
    MembershipFactory(group_ids=group_ids)
    policy = ArticleFactory(requires_confirmation=True, audience_group_ids=group_ids)

    update_article(policy.id, {"audience_group_ids": []})

    assert NotificationRecord.objects.get().membership == membership


def test_correction_sends_no_notification(membership, policy):
    update_article(policy.id, {"title": "Corrected"})

    assert list_bell_entries() == []


def test_console_reset_notifies_member_who_had_confirmed(console_client, membership, policy):
    confirm_article(membership, policy.id)
    fields = {"title": policy.title, "body_html": "Text", "category": policy.category_id}

    console_client.post(
        f"/admin/knowledge/article/{policy.id}/change/",
        {**fields, "requires_confirmation": "on", "reset_confirmations": "on"},
    )

    assert get_bell_entry(membership=membership).kind == "article_due"
