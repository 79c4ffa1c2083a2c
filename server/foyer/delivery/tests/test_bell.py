from datetime import timedelta
from uuid import UUID

import pytest
from django.utils import timezone

from foyer.core.pagination import PAGE_SIZE
from foyer.news.notifications import notify_post_published
from foyer.news.tests.factories import PostFactory
from foyer.notifications.queries import list_unread_notifications
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory


def list_ids(page):
    return [UUID(record["id"]) for record in page["results"]]


def test_list_returns_newest_first(membership, member_client):
    older_record, newer_record = NotificationRecordFactory.create_batch(2, membership=membership)

    page = member_client.get("/notifications").json()

    assert list_ids(page) == [newer_record.id, older_record.id]


def test_list_omits_other_members_records(member_client):
    NotificationRecordFactory()

    assert member_client.get("/notifications").json()["results"] == []


def test_unread_filter_omits_read_records(membership, member_client):
    unread_record = NotificationRecordFactory(membership=membership)
    NotificationRecordFactory(membership=membership, read=True)

    assert list_ids(member_client.get("/notifications?unread=true").json()) == [unread_record.id]


def test_pages_cover_records_with_equal_sent_at_once(membership, member_client):
    records = NotificationRecordFactory.create_batch(
        PAGE_SIZE + 2, membership=membership, notification__sent_at=timezone.now()
    )

    first_page = member_client.get("/notifications").json()
    second_page = member_client.get(first_page["next"]).json()

    ids = list_ids(first_page) + list_ids(second_page)
    assert sorted(ids) == sorted(record.id for record in records)


def test_unread_count_covers_every_page(membership, member_client):
    NotificationRecordFactory.create_batch(PAGE_SIZE + 1, membership=membership)
    NotificationRecordFactory(membership=membership, read=True)

    assert member_client.get("/notifications").json()["unreadCount"] == PAGE_SIZE + 1


def test_list_runs_three_queries(membership, member_client, django_assert_num_queries):
    NotificationRecordFactory.create_batch(5, membership=membership)

    with django_assert_num_queries(3):
        member_client.get("/notifications")


@pytest.fixture
def disabled_module_record(tenant, membership):
    tenant.enabled_modules = [Module.NEWS]
    tenant.save()
    return NotificationRecordFactory(membership=membership)


def test_record_of_disabled_module_is_not_listed(disabled_module_record, member_client):
    assert member_client.get("/notifications").json()["results"] == []


def test_record_of_disabled_module_is_not_counted(disabled_module_record, member_client):
    assert member_client.get("/notifications").json()["unreadCount"] == 0


def test_account_omits_disabled_module_from_unread_count(disabled_module_record, member_client):
    [account_membership] = member_client.get("/me").json()["memberships"]

    assert account_membership["unreadCount"] == 0


def test_account_lists_unread_entries(membership, member_client):
    record = NotificationRecordFactory(membership=membership)
    NotificationRecordFactory(membership=membership, read=True)

    [account_membership] = member_client.get("/me").json()["memberships"]

    assert account_membership["unreadEntries"] == [
        {
            "id": str(record.id),
            "targetType": "event",
            "targetId": str(record.notification.target_id),
        }
    ]


def test_account_counts_unread_records_beyond_its_entries(monkeypatch, membership, member_client):
    monkeypatch.setattr("foyer.notifications.queries.MAX_UNREAD_ENTRY_COUNT", 1)
    NotificationRecordFactory.create_batch(3, membership=membership)

    [account_membership] = member_client.get("/me").json()["memberships"]

    assert account_membership["unreadCount"] == 3


def test_reading_post_marks_only_its_record_read(membership, member_client):
    post, other_post = PostFactory.create_batch(2)
    notify_post_published(post)
    notify_post_published(other_post)

    member_client.post(f"/posts/{post.id}/read")

    assert list_unread_notifications(membership).get().notification.target_id == other_post.id


def test_reading_all_posts_leaves_other_records_unread(membership, member_client):
    notify_post_published(PostFactory())
    event_record = NotificationRecordFactory(membership=membership)

    member_client.post("/posts/read-all")

    assert list(list_unread_notifications(membership)) == [event_record]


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
    NotificationRecordFactory(
        membership=membership, notification__sent_at=timezone.now() - timedelta(seconds=1)
    )
    [listed_record] = member_client.get("/notifications").json()["results"]
    later_record = NotificationRecordFactory(membership=membership)

    member_client.post("/notifications/read-all", {"sentUntil": listed_record["sentAt"]})

    assert list(list_unread_notifications(membership)) == [later_record]


@pytest.mark.parametrize("sent_until", ["yesterday", "0001-01-01T00:00:00+14:00", None])
def test_mark_all_read_rejects_invalid_sent_until(sent_until, member_client):
    response = member_client.post("/notifications/read-all", {"sentUntil": sent_until})

    assert response.json()["code"] == "validation_failed"
