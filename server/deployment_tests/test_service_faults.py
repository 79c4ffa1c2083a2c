"""SMTP, storage or the relay fails: the caller gets a clear error, or the work is retried."""

from deployment_tests.support import Member, create_full_event, get_http_client, wait_for_deliveries
from foyer.mail.models import OutgoingMail
from foyer.notifications.models import PendingDelivery
from foyer.uploads.models import Upload
from stack.processes import wait_until


def wait_for_failure(queue_model):
    wait_until(queue_model.objects.filter(failure_count__gt=0).exists, "a failed delivery")


def test_sign_in_during_smtp_failure_returns_mail_unavailable(stack):
    stack.smtp.is_failing = True

    response = get_http_client(stack).post("/auth/start", json={"email": "guest@example.org"})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_promotion_email_is_sent_once_after_smtp_recovers(stack, tenant):
    full_event = create_full_event(stack)
    user = full_event.waitlisted_member.membership.user
    user.push_tokens.all().delete()
    stack.smtp.is_failing = True
    full_event.cancel_attendance().raise_for_status()
    wait_for_failure(OutgoingMail)

    stack.smtp.is_failing = False

    wait_for_deliveries()
    assert [message["To"] for message in stack.smtp.messages].count(user.email) == 1


def test_promotion_is_pushed_once_after_relay_recovers(stack, tenant):
    full_event = create_full_event(stack)
    member = full_event.waitlisted_member
    stack.relay.is_failing = True
    full_event.cancel_attendance().raise_for_status()
    wait_for_failure(PendingDelivery)

    stack.relay.is_failing = False

    wait_for_deliveries()
    assert member.count_records() == 1
    assert member.count_pushes() == 1


def test_upload_during_storage_failure_returns_storage_unavailable(stack, tenant):
    stack.media_directory.mkdir(exist_ok=True)
    moved_directory = stack.media_directory.rename(stack.directory / "moved-media")
    # A file at the directory's path makes every write fail, also for root.
    stack.media_directory.touch()
    try:
        response = Member(stack).upload_file(b"notes")
    finally:
        stack.media_directory.unlink()
        moved_directory.rename(stack.media_directory)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert not Upload.objects.exists()
