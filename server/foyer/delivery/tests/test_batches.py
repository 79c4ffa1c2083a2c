"""Delivery rechecks what may have changed since the record was written."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.delivery.batches import load_batch
from foyer.events.notifications import (
    EVENT_CANCELLED,
    EVENT_PROMOTED,
    EVENT_PUBLISHED,
)
from foyer.news.notifications import POST_PUBLISHED
from foyer.notifications.models import PendingDelivery
from foyer.notifications.queries import count_unread_notifications
from foyer.notifications.services import mark_all_notifications_read, notify_members
from foyer.notifications.tests.factories import MutedKindFactory
from foyer.tasks.notifications import TASK_ASSIGNED, TaskParameters
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory


def list_recipient_ids():
    delivery = PendingDelivery.objects.latest("notification_id")
    batch = load_batch(delivery.notification, delivery.record_ids)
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


def test_guardian_is_a_recipient_through_dependants_group(event, create_notification):
    event.audience_group_ids = [GroupFactory().id]
    event.save()
    guardianship = GuardianshipFactory(dependant__group_ids=event.audience_group_ids)

    create_notification(guardianship.dependant)

    assert list_recipient_ids() == [guardianship.guardian_id]


def test_personal_target_is_rechecked_per_member(membership):
    task = TaskFactory(membership=membership)
    MembershipFactory()

    notify_members(Membership.objects.all(), TASK_ASSIGNED, task.id, TaskParameters(task.title))

    assert list_recipient_ids() == [membership.id]


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [(EVENT_PUBLISHED, 0), (EVENT_CANCELLED, 1)],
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


def test_muted_kind_reaches_bell(membership, create_notification):
    MutedKindFactory(membership=membership, kind=EVENT_PROMOTED.name)

    create_notification(membership)

    assert count_unread_notifications(membership) == 1


def test_muting_affects_only_that_member_and_kind(membership, create_notification):
    MutedKindFactory(membership=membership, kind=POST_PUBLISHED.name)
    muted_membership = MutedKindFactory(kind=EVENT_PROMOTED.name).membership

    create_notification(membership, muted_membership)

    assert list_recipient_ids() == [membership.id]


def test_recheck_query_count_is_independent_of_recipient_count(membership, create_notification):
    create_notification(membership)
    expected_count = count_recheck_queries()

    create_notification(*MembershipFactory.create_batch(20))

    assert count_recheck_queries() == expected_count
