"""Work that was queued or scheduled before the upgrade is done once after it."""

import re
from datetime import timedelta

import pytest
from django.core import mail

from foyer.delivery.tests.relay import MockRelay
from foyer.news.models import Post
from foyer.tenants.scope import activate_tenant
from tests.clients import ApiClient
from tests.upgrade.clients import create_token_client
from tests.upgrade.released import CREDENTIALS, IDS, RESPONSES

# The scheduled post and both one-hour reminders of the training are due after this delay.
SCHEDULE_DELAY = timedelta(minutes=31)


@pytest.fixture(autouse=True)
def relay(settings):
    with MockRelay() as relay:
        settings.PUSH_RELAY_URL = relay.url
        yield relay


def list_pushed_tokens(relay, target_id):
    return sorted(
        push["tokens"][0]
        for push in relay.accepted_notifications
        if push["data"]["body"].get("targetId") == target_id
    )


def list_messages(recipient, text):
    return [message for message in mail.outbox if recipient in message.to and text in message.body]


def test_muted_kind_stays_muted(member_client):
    preferences = member_client.get("/notifications/preferences").json()["results"]

    assert [row["kind"] for row in preferences if not row["isEnabled"]] == ["post_published"]


def test_pending_socket_delivery_is_pushed_to_unmuted_member(relay, run_periodic_jobs):
    post_id = RESPONSES["posts"]["body"]["results"][0]["id"]

    run_periodic_jobs()

    assert list_pushed_tokens(relay, post_id) == ["lena-phone"]


def test_pending_push_skips_token_that_accepted_it(relay, run_periodic_jobs):
    run_periodic_jobs()

    assert list_pushed_tokens(relay, RESPONSES["arrived visit"]["body"]["id"]) == ["maya-phone"]


def test_pending_push_has_stored_title(relay, run_periodic_jobs):
    run_periodic_jobs()

    assert "José Núñez has arrived" in [push["title"] for push in relay.accepted_notifications]


@pytest.mark.parametrize(
    ("recipient", "text"),
    [
        pytest.param("tom@example.org", "You’re in: Spring regatta", id="notification"),
        pytest.param("quentin@example.org", "Riverside Rowing Club", id="invitation"),
        pytest.param("lena@example.org", "The showers are cold.", id="feedback"),
        pytest.param("erased@example.org", "deleted", id="deletion confirmation"),
    ],
)
def test_unsent_mail_is_sent_once(run_periodic_jobs, recipient, text):
    run_periodic_jobs()

    assert len(list_messages(recipient, text)) == 1


@pytest.mark.parametrize("recipient", ["ivy@example.org", "felix@example.org"])
def test_sent_or_failed_invitation_is_not_sent_again(run_periodic_jobs, recipient):
    run_periodic_jobs()

    assert list_messages(recipient, "") == []


def test_queued_invitation_has_working_code(run_periodic_jobs):
    run_periodic_jobs()
    [message] = list_messages("quentin@example.org", "")
    invite_code = re.search(r"[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}", message.body)[0]

    assert "signInId" in ApiClient().post("/auth/start", {"inviteCode": invite_code}).json()


def test_unsent_feedback_mail_has_its_screenshot(run_periodic_jobs):
    run_periodic_jobs()

    [message] = list_messages("lena@example.org", "The showers are cold.")
    assert [attachment.mimetype for attachment in message.attachments] == ["image/jpeg"]


def test_scheduled_post_is_announced(relay, run_periodic_jobs, time_machine):
    time_machine.shift(SCHEDULE_DELAY)

    run_periodic_jobs()

    assert list_pushed_tokens(relay, IDS["scheduled_post"]) == ["lena-phone"]


def test_reminder_that_no_device_holds_is_sent(run_periodic_jobs, time_machine):
    time_machine.shift(SCHEDULE_DELAY)

    run_periodic_jobs()

    assert len(list_messages("tom@example.org", "Lunchtime training")) == 1


@pytest.mark.parametrize(
    "token",
    [pytest.param("maya-phone", id="held by a device"), pytest.param("lena-phone", id="sent")],
)
def test_handled_reminder_is_not_pushed(relay, run_periodic_jobs, time_machine, token):
    time_machine.shift(SCHEDULE_DELAY)

    run_periodic_jobs()

    assert token not in list_pushed_tokens(relay, IDS["training"])


def test_due_asset_is_not_notified_again(relay, run_periodic_jobs):
    run_periodic_jobs()

    assert list_pushed_tokens(relay, IDS["asset"]) == []


def test_pending_deletion_keeps_its_date():
    client = create_token_client(CREDENTIALS["departing_member_access_token"])

    [request] = client.get("/me/deletion-requests").json()["results"]

    assert request["completesAt"] == "2027-03-02T12:00:00Z"


def test_pending_deletion_completes(console_client, run_periodic_jobs, time_machine):
    time_machine.shift(timedelta(days=2))
    assert "dora@example.org" in console_client.get("/admin/tenants/membership/").text

    run_periodic_jobs()

    assert "dora@example.org" not in console_client.get("/admin/tenants/membership/").text


def test_stored_notification_follows_corrected_post(member_client):
    def get_post_entry():
        entries = member_client.get("/notifications").json()["results"]
        return next(entry for entry in entries if entry["targetType"] == "post")

    with activate_tenant(get_post_entry()["tenantId"]):
        Post.objects.update(title="Corrected")

    assert get_post_entry()["title"] == "Corrected"
