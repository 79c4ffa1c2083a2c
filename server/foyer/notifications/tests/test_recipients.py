"""Delivery rechecks what may have changed since the record was written."""

import pytest
from django.conf import settings
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils.module_loading import import_string

from foyer.notifications.delivery.batches import load_batch
from foyer.notifications.kinds import MODULE_BY_TARGET_TYPE, NotificationKind, TargetType
from foyer.notifications.models import PendingDelivery
from foyer.notifications.queries import count_unread_notifications
from foyer.notifications.services import mark_all_notifications_read
from foyer.notifications.tests.factories import MutedKindFactory
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory


def list_recipient_ids():
    batch = load_batch(PendingDelivery.objects.latest("created_at"))
    return [recipient.membership_id for recipient in batch.recipients] if batch else []


def count_recheck_queries():
    with CaptureQueriesContext(connection) as queries:
        list_recipient_ids()
    return len(queries)


def test_removed_member_is_not_a_recipient(membership, create_notification):
    removed_membership = MembershipFactory(status=Membership.Status.REMOVED)

    create_notification(membership, removed_membership)

    assert list_recipient_ids() == [membership.id]


def test_deleted_member_is_not_a_recipient(membership, create_notification):
    create_notification(membership)

    membership.delete()

    assert list_recipient_ids() == []


def test_disabled_module_has_no_recipients(tenant, membership, create_notification):
    create_notification(membership)

    tenant.enabled_modules = [Module.NEWS]
    tenant.save()

    assert list_recipient_ids() == []


def test_member_outside_narrowed_audience_is_not_a_recipient(event, create_notification):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])
    create_notification(MembershipFactory(), group_member)

    event.audience_group_ids = [group.id]
    event.save()

    assert list_recipient_ids() == [group_member.id]


def test_personal_target_is_rechecked_per_member(membership, create_notification):
    task = TaskFactory(membership=membership)

    create_notification(
        membership, MembershipFactory(), kind=NotificationKind.TASK_ASSIGNED, target_id=task.id
    )

    assert list_recipient_ids() == [membership.id]


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [(NotificationKind.EVENT_PUBLISHED, 0), (NotificationKind.EVENT_CANCELLED, 1)],
)
def test_deleted_target_delivers_only_cancellation(
    kind, expected_count, membership, event, create_notification
):
    create_notification(membership, kind=kind)

    event.delete()

    assert len(list_recipient_ids()) == expected_count


def test_member_who_read_record_is_not_a_recipient(membership, create_notification):
    create_notification(membership)

    mark_all_notifications_read(membership)

    assert list_recipient_ids() == []


def test_muted_kind_reaches_only_bell(
    membership, push_token, relay, create_notification, run_delivery, mailoutbox
):
    MutedKindFactory(membership=membership, kind=NotificationKind.EVENT_PROMOTED)

    create_notification(membership)
    run_delivery()

    assert (relay.accepted_notifications, mailoutbox) == ([], [])
    assert count_unread_notifications(membership) == 1


def test_muting_affects_only_that_member_and_kind(membership, create_notification):
    MutedKindFactory(membership=membership, kind=NotificationKind.POST_PUBLISHED)
    muted_membership = MutedKindFactory(kind=NotificationKind.EVENT_PROMOTED).membership

    create_notification(membership, muted_membership)

    assert list_recipient_ids() == [membership.id]


def test_recheck_query_count_is_independent_of_recipient_count(membership, create_notification):
    create_notification(membership)
    expected_count = count_recheck_queries()

    create_notification(*MembershipFactory.create_batch(20))

    assert count_recheck_queries() == expected_count


def test_every_target_type_has_module():
    assert set(MODULE_BY_TARGET_TYPE) == set(TargetType)


@pytest.mark.parametrize("target_type", sorted({kind.target_type for kind in NotificationKind}))
def test_visibility_query_path_resolves(target_type, membership):
    list_visible_rows = import_string(settings.NOTIFICATION_VISIBILITY_QUERIES[target_type])

    assert list(list_visible_rows(membership)) == []
