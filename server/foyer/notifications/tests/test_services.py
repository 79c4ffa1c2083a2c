from uuid import uuid4

import pytest
from django.db import connection

from foyer.news.notifications import POST_PUBLISHED, PostParameters
from foyer.notifications.models import Notification, NotificationRecord, PendingDelivery
from foyer.notifications.services import (
    build_notification,
    delete_member_notifications,
    notify_individually,
    notify_members,
    save_notifications,
)
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory
from tests.concurrency import map_concurrently

pytestmark = pytest.mark.usefixtures("tenant")


def notify_of_post(memberships):
    members = Membership.objects.filter(id__in=[membership.id for membership in memberships])
    notify_members(members, POST_PUBLISHED, uuid4(), PostParameters("Regatta", ""))


def test_recipients_share_one_notification():
    notify_of_post(MembershipFactory.create_batch(3))

    assert Notification.objects.get().records.count() == 3


def test_no_recipients_write_no_notification():
    notify_of_post([])

    assert not Notification.objects.exists()


def test_parameters_are_encrypted(membership):
    notify_of_post([membership])

    with connection.cursor() as cursor:
        cursor.execute("SELECT parameters FROM notifications_notification")
        assert b"Regatta" not in cursor.fetchone()[0]


@pytest.mark.parametrize("member_count", [1, 20])
def test_query_count_is_independent_of_member_count(member_count, django_assert_num_queries):
    memberships = MembershipFactory.create_batch(member_count)

    with django_assert_num_queries(5):
        notify_of_post(memberships)


def test_individual_notifications_have_their_own_target_and_member(membership):
    dependant = GuardianshipFactory(guardian=membership).dependant
    own_target_id, dependants_target_id = uuid4(), uuid4()
    parameters = PostParameters("Regatta", "")

    notify_individually(
        POST_PUBLISHED,
        {
            membership.id: (own_target_id, parameters),
            dependant.id: (dependants_target_id, parameters),
        },
    )

    rows = membership.notifications.values_list(
        "notification__target_id", "concerned_membership_ids"
    )
    assert dict(rows) == {own_target_id: [], dependants_target_id: [dependant.id]}


def test_should_deliver_false_enqueues_no_delivery(membership):
    notification = build_notification(POST_PUBLISHED, uuid4(), PostParameters("Regatta", ""))

    save_notifications([(notification, {membership.id: []})], should_deliver=False)

    assert not PendingDelivery.objects.exists()


def test_notification_stays_while_it_has_a_record(membership):
    other_membership = MembershipFactory()
    notify_of_post([membership, other_membership])

    delete_member_notifications(membership)

    assert Notification.objects.get().records.get().membership == other_membership


def test_notification_is_deleted_with_its_last_record(membership):
    notify_of_post([membership])

    delete_member_notifications(membership)

    assert not Notification.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_deletions_leave_no_notification(tenant):
    memberships = MembershipFactory.create_batch(4)
    notify_of_post(memberships)

    def delete_in_tenant(membership):
        with activate_tenant(tenant.id):
            delete_member_notifications(membership)

    map_concurrently(delete_in_tenant, memberships)

    assert not Notification.objects.exists()


def test_deletion_removes_guardians_record_about_only_that_member():
    dependant = GuardianshipFactory().dependant
    notify_of_post([dependant])

    delete_member_notifications(dependant)

    assert not NotificationRecord.objects.exists()


def test_deletion_keeps_sibling_in_guardians_record(membership):
    guardianships = GuardianshipFactory.create_batch(2, guardian=membership)
    dependant, sibling = (guardianship.dependant for guardianship in guardianships)
    notify_of_post([dependant, sibling])

    delete_member_notifications(dependant)

    assert NotificationRecord.objects.get().concerned_membership_ids == [sibling.id]
