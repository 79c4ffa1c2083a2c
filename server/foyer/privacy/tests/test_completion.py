from datetime import timedelta
from io import BytesIO
from unittest import mock

import pytest
from django.utils import timezone

from foyer.accounts.models import User
from foyer.delivery.jobs import send_outgoing_mail
from foyer.events.services import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.feedback.services import create_feedback
from foyer.mail.models import OutgoingMail
from foyer.notifications.models import Notification
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.privacy.jobs import complete_due_deletions
from foyer.privacy.models import GRACE_PERIOD, DeletionRequest
from foyer.privacy.tests.factories import DeletionRequestFactory
from foyer.storage.tests.factories import build_image_file
from foyer.tasks.models import Task
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from foyer.uploads.services import create_upload

pytestmark = pytest.mark.django_db(transaction=True)


def run_job():
    with activate_tenant(None):
        complete_due_deletions()


def delete_data(user, tenant=None, age=GRACE_PERIOD):
    DeletionRequestFactory(user=user, tenant=tenant, requested_at=timezone.now() - age)
    run_job()


@pytest.fixture
def other_membership(membership):
    with activate_tenant(TenantFactory().id):
        other_membership = MembershipFactory(user=membership.user)
        TaskFactory(membership=other_membership)
    return other_membership


def test_request_inside_grace_period_deletes_nothing(membership):
    delete_data(membership.user, age=GRACE_PERIOD - timedelta(minutes=1))

    assert list(list_user_memberships(membership.user)) == [membership]


def test_tenant_deletion_keeps_other_membership(tenant, membership, other_membership):
    delete_data(membership.user, tenant)

    assert list(list_user_memberships(membership.user)) == [other_membership]


def test_tenant_deletion_removes_only_the_members_rows(tenant, membership):
    TaskFactory(membership=membership)
    other_task = TaskFactory()

    delete_data(membership.user, tenant)

    assert list(Task.objects.all()) == [other_task]


def test_account_deletion_removes_user_with_two_memberships(membership, other_membership):
    delete_data(membership.user)

    assert not User.objects.filter(id=membership.user_id).exists()


def test_account_deletion_revokes_tokens(membership, member_client):
    delete_data(membership.user)

    assert member_client.get("/me").status_code == 401


def test_account_deletion_removes_stored_files(membership, media_root):
    create_upload(membership, BytesIO(b"certificate"), "certificate.txt")
    screenshot = create_upload(membership, build_image_file(), "screenshot.jpg")
    create_feedback(membership, "app_maker", "An idea", screenshot_id=screenshot.id)

    delete_data(membership.user)

    assert [path for path in media_root.rglob("*") if path.is_file()] == []


def test_deletion_promotes_waitlisted_member(tenant, membership):
    event = EventFactory(capacity=1)
    waitlisted_membership = MembershipFactory()
    set_rsvp(membership, membership, event.id, "going")
    set_rsvp(waitlisted_membership, waitlisted_membership, event.id, "waitlisted")

    delete_data(membership.user, tenant)

    assert list(event.rsvps.values_list("membership", "status")) == [
        (waitlisted_membership.id, "going")
    ]


def test_confirmation_is_sent_once_after_smtp_recovers(membership, mailoutbox):
    with mock.patch(
        "django.core.mail.backends.locmem.EmailBackend.open", side_effect=ConnectionRefusedError
    ):
        delete_data(membership.user)
    OutgoingMail.objects.update(due_at=timezone.now())

    run_job()
    send_outgoing_mail()

    assert [message.to for message in mailoutbox] == [[membership.user.email]]


def test_completed_request_has_no_user(membership):
    delete_data(membership.user)

    assert DeletionRequest.objects.get(status="done").user is None


def test_deletion_removes_notification_that_only_the_member_had(tenant, membership):
    NotificationRecordFactory(membership=membership)

    delete_data(membership.user, tenant)

    assert not Notification.objects.exists()


def test_last_administrator_is_not_erased(administrator, membership):
    delete_data(administrator.user)

    assert list(list_user_memberships(administrator.user)) == [administrator]


def test_postponement_is_mailed_once(administrator, membership, mailoutbox):
    delete_data(administrator.user)

    run_job()

    assert [message.subject for message in mailoutbox] == ["Your deletion is waiting"]


def test_postponed_deletion_completes_once_there_is_a_successor(administrator, membership):
    delete_data(administrator.user)
    MembershipFactory(role="admin")

    run_job()

    assert not User.objects.filter(id=administrator.user_id).exists()
