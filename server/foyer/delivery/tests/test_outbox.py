from contextlib import suppress
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from foyer.delivery import jobs, outbox
from foyer.delivery.tests.examples import send_example
from foyer.events.notifications import (
    EVENT_PROMOTED,
)
from foyer.events.tests.factories import EventFactory
from foyer.news.notifications import POST_PUBLISHED
from foyer.notifications.models import NotificationRecord, PendingDelivery
from foyer.notifications.tests.factories import PendingDeliveryFactory, PushTokenFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client
from tests.concurrency import map_concurrently


def stop_broker():
    return patch.object(jobs.deliver_notifications, "apply_async", side_effect=OperationalError)


@pytest.fixture
def cancel_going_rsvp(member_client):
    """Waitlist `membership`, and return a function that frees the event's capacity."""
    path = f"/events/{EventFactory(capacity=1).id}/rsvp"
    going_client = create_member_client(MembershipFactory())
    going_client.put(path, {"status": "going"})
    member_client.put(path, {"status": "waitlisted"})
    return lambda: going_client.put(path, {"status": "not_going"})


@pytest.mark.django_db(transaction=True)
def test_promotion_pushes_the_record_that_the_bell_lists(
    member_client, push_token, relay, cancel_going_rsvp
):
    cancel_going_rsvp()

    [record] = member_client.get("/notifications").json()["results"]
    [notification] = relay.accepted_notifications
    assert notification["data"]["body"]["id"] == record["id"]


@pytest.mark.django_db(transaction=True)
def test_request_succeeds_without_broker_and_scan_sends_push(push_token, relay, cancel_going_rsvp):
    with stop_broker():
        assert cancel_going_rsvp().status_code == 200
    assert relay.list_accepted_tokens() == []

    jobs.enqueue_due_deliveries()

    assert relay.list_accepted_tokens() == [push_token.token]


@pytest.mark.django_db(transaction=True)
def test_rolled_back_transaction_sends_nothing(
    membership, push_token, relay, create_notification, run_delivery
):
    with patch("foyer.notifications.live.send_to_groups") as send_to_groups:
        with transaction.atomic():
            create_notification(membership)
            transaction.set_rollback(True)
        run_delivery()

    assert NotificationRecord.objects.count() == 0
    assert relay.accepted_notifications == []
    send_to_groups.assert_not_called()


def test_repeated_job_sends_nothing(
    membership, push_token, relay, create_notification, run_delivery
):
    create_notification(membership)

    run_delivery(run_count=2)

    assert relay.list_accepted_tokens() == [push_token.token]


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_send_once(tenant, membership, push_token, relay, create_notification):
    with stop_broker():
        create_notification(membership)

    map_concurrently(jobs.deliver_notifications, [str(tenant.id)] * 4)

    assert relay.list_accepted_tokens() == [push_token.token]


def test_scan_resumes_delivery_after_worker_exit(
    tenant, membership, push_token, relay, create_notification
):
    create_notification(membership)
    jobs.deliver_notifications(str(tenant.id))
    with patch.object(outbox, "send_pushes", side_effect=SystemExit), suppress(SystemExit):
        jobs.send_due_pushes()

    jobs.send_due_pushes()

    assert relay.list_accepted_tokens() == [push_token.token]


def test_job_enqueues_remaining_work_after_time_slice(
    monkeypatch, membership, create_notification, run_delivery, mailoutbox
):
    monkeypatch.setattr(jobs, "TIME_SLICE_SECONDS", 0)
    create_notification(membership)
    create_notification(membership)

    run_delivery()

    assert len(mailoutbox) == 2


def test_raising_sender_does_not_block_other_deliveries(relay, run_delivery):
    failing_delivery = PendingDeliveryFactory(route=PendingDelivery.Route.SOCKET)
    PendingDeliveryFactory(route=PendingDelivery.Route.PUSH)

    with patch.object(outbox, "send_to_sockets", side_effect=ValueError):
        run_delivery()

    assert list(PendingDelivery.objects.all()) == [failing_delivery]


def test_urgent_push_precedes_older_broadcast_of_other_tenant(
    membership, push_token, relay, create_notification, run_delivery
):
    with activate_tenant(TenantFactory().id):
        other_member = MembershipFactory()
        other_token = PushTokenFactory(user=other_member.user)
        send_example(POST_PUBLISHED, other_member)
        jobs.deliver_notifications(str(other_member.tenant_id))
    create_notification(membership)

    run_delivery()

    assert relay.list_accepted_tokens() == [push_token.token, other_token.token]


def test_expired_notification_gets_no_first_attempt(
    membership, push_token, relay, create_notification, run_delivery
):
    create_notification(membership)

    with time_machine.travel(timezone.now() + EVENT_PROMOTED.expiry):
        run_delivery()

    assert relay.accepted_notifications == []


@pytest.mark.parametrize(("failure_count", "delay_seconds"), [(1, 5), (2, 10), (3, 20), (9, 300)])
@time_machine.travel("2030-01-01", tick=False)
def test_retry_delay_doubles_up_to_limit(
    failure_count, delay_seconds, membership, push_token, relay, create_notification, run_delivery
):
    relay.status = 503
    create_notification(membership)

    run_delivery(run_count=failure_count)

    assert PendingDelivery.objects.get().due_at == timezone.now() + timedelta(seconds=delay_seconds)


def test_failing_delivery_ends_at_expiry_of_its_kind(
    membership, push_token, relay, create_notification, run_delivery
):
    relay.status = 503
    create_notification(membership)
    run_delivery()

    with time_machine.travel(timezone.now() + EVENT_PROMOTED.expiry):
        run_delivery()

    assert not PendingDelivery.objects.exists()
