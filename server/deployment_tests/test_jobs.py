"""Work that only the real broker, worker and scheduler carry out."""

from datetime import timedelta

from django.utils import timezone

from deployment_tests.support import Member, create_full_event, receive_frame, wait_for_deliveries
from foyer.accounts.models import User
from foyer.events.tests.factories import EventFactory
from foyer.news.services import create_post
from foyer.privacy.models import GRACE_PERIOD
from stack.processes import wait_until


def test_pushed_promotion_is_not_emailed(stack, tenant):
    full_event = create_full_event(stack)
    member = full_event.waitlisted_member

    full_event.cancel_attendance().raise_for_status()

    wait_for_deliveries()
    assert member.count_pushes() == 1
    assert stack.smtp.find_message(member.membership.email) is None


def test_promotion_is_emailed_while_relay_keeps_failing(stack, tenant):
    full_event = create_full_event(stack)
    email = full_event.waitlisted_member.membership.email
    stack.relay.is_failing = True

    full_event.cancel_attendance().raise_for_status()

    message = wait_until(lambda: stack.smtp.find_message(email), "the fallback e-mail")
    assert full_event.event.title in message["Subject"]


def test_promotion_reaches_websocket_while_relay_hangs(stack, tenant):
    full_event = create_full_event(stack)
    stack.relay.is_failing = True
    stack.relay.failure_gate.clear()
    stack.relay.failed_request_count = 0
    member = full_event.waitlisted_member
    member.mute_kind("post_published")
    for _ in range(10):
        create_post({"title": "River closed", "body_html": "<p>Body</p>"}, should_notify=True)
    wait_until(lambda: stack.relay.failed_request_count, "a worker inside a relay request")

    with member.open_socket() as websocket:
        full_event.cancel_attendance().raise_for_status()
        frame = receive_frame(websocket, "notification")

    assert frame["notification"]["kind"] == "event_promoted"


def test_muted_kind_reaches_only_the_bell(stack, tenant):
    full_event = create_full_event(stack)
    member = full_event.waitlisted_member
    member.mute_kind("event_promoted")

    full_event.cancel_attendance().raise_for_status()

    wait_for_deliveries()
    assert member.count_records() == 1
    assert member.count_pushes() == 0
    assert stack.smtp.find_message(member.membership.email) is None


def test_scheduler_pushes_reminder_that_no_phone_reported(stack, tenant):
    member = Member(stack)
    now = timezone.now()
    event = EventFactory(starts_at=now + timedelta(minutes=50))
    member.put_rsvp(event, "going").raise_for_status()

    event.rsvps.update(updated_at=now - timedelta(days=1))

    assert wait_until(member.count_pushes, "the reminder's push") == 1
    assert member.membership.notifications.get().notification.kind == "event_reminder"


def test_scheduler_completes_deletion_after_grace_period(stack, tenant):
    member = Member(stack)
    user = member.membership.user
    member.send_request("POST", "/me/deletion-requests", json={"tenantId": None}).raise_for_status()

    user.deletion_requests.update(requested_at=timezone.now() - GRACE_PERIOD)

    wait_until(lambda: stack.smtp.find_message(user.email, "deleted"), "the confirmation")
    assert not User.objects.filter(id=user.id).exists()
