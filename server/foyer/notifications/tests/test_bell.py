from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.core.pagination import PAGE_SIZE
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.queries import list_unread_notifications
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory


def list_titles(page):
    return [record["title"] for record in page["results"]]


def test_list_returns_newest_first(membership, member_client):
    yesterday = timezone.now() - timedelta(days=1)
    NotificationRecordFactory(membership=membership, title="Newer")
    NotificationRecordFactory(membership=membership, title="Older", sent_at=yesterday)

    assert list_titles(member_client.get("/notifications").json()) == ["Newer", "Older"]


def test_list_omits_other_members_records(member_client):
    NotificationRecordFactory()

    assert member_client.get("/notifications").json()["results"] == []


def test_pages_cover_records_with_equal_sent_at_once(membership, member_client):
    records = NotificationRecordFactory.create_batch(
        PAGE_SIZE + 2, membership=membership, sent_at=timezone.now()
    )

    first_page = member_client.get("/notifications").json()
    second_page = member_client.get(first_page["next"]).json()

    titles = list_titles(first_page) + list_titles(second_page)
    assert sorted(titles) == sorted(record.title for record in records)


def test_unread_count_covers_every_page(membership, member_client):
    NotificationRecordFactory.create_batch(PAGE_SIZE + 1, membership=membership)
    NotificationRecordFactory(membership=membership, read=True)

    assert member_client.get("/notifications").json()["unreadCount"] == PAGE_SIZE + 1


def test_list_runs_three_queries(membership, member_client, django_assert_num_queries):
    NotificationRecordFactory.create_batch(5, membership=membership)

    with django_assert_num_queries(3):
        member_client.get("/notifications")


def test_record_of_disabled_module_is_neither_listed_nor_counted(tenant, membership, member_client):
    NotificationRecordFactory(membership=membership, kind=NotificationKind.POST_PUBLISHED)
    tenant.enabled_modules = [Module.EVENTS]
    tenant.save()

    page = member_client.get("/notifications").json()
    [account_membership] = member_client.get("/me").json()["memberships"]

    assert (page["results"], page["unreadCount"], account_membership["unreadCount"]) == ([], 0, 0)


def test_mark_read_changes_only_that_record(membership, member_client):
    record, other_record = NotificationRecordFactory.create_batch(2, membership=membership)

    member_client.post(f"/notifications/{record.id}/read")

    assert list(list_unread_notifications(membership)) == [other_record]


def test_mark_read_of_read_record_returns_204(membership, member_client):
    record = NotificationRecordFactory(membership=membership, read=True)

    assert member_client.post(f"/notifications/{record.id}/read").status_code == 204


def test_mark_read_of_other_members_record_returns_404(member_client):
    record = NotificationRecordFactory()

    assert member_client.post(f"/notifications/{record.id}/read").status_code == 404


def test_mark_read_of_own_record_in_other_tenant_returns_404(membership, member_client):
    with activate_tenant(TenantFactory().id):
        record = NotificationRecordFactory(membership=MembershipFactory(user=membership.user))

    assert member_client.post(f"/notifications/{record.id}/read").status_code == 404


def test_mark_all_read_changes_only_own_records(membership, member_client):
    NotificationRecordFactory.create_batch(2, membership=membership)
    other_record = NotificationRecordFactory()

    member_client.post("/notifications/read-all")

    assert list(list_unread_notifications(membership)) == []
    assert list(list_unread_notifications(other_record.membership)) == [other_record]


def test_mark_all_read_keeps_records_after_sent_until_unread(membership, member_client):
    NotificationRecordFactory(membership=membership, sent_at=timezone.now() - timedelta(seconds=1))
    [listed_record] = member_client.get("/notifications").json()["results"]
    later_record = NotificationRecordFactory(membership=membership)

    member_client.post("/notifications/read-all", {"sentUntil": listed_record["sentAt"]})

    assert list(list_unread_notifications(membership)) == [later_record]


@pytest.mark.parametrize("sent_until", ["yesterday", "0001-01-01T00:00:00+14:00", None])
def test_mark_all_read_rejects_invalid_sent_until(sent_until, member_client):
    response = member_client.post("/notifications/read-all", {"sentUntil": sent_until})

    assert response.json()["code"] == "validation_failed"
