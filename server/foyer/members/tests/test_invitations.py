import re
from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPSenderRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from django.test import Client
from django.utils import timezone

from foyer.accounts.models import User
from foyer.authentication.invitations import accept_invitation, get_invited_membership
from foyer.delivery.jobs import send_outgoing_mail
from foyer.mail.models import DEFAULT_MAIL_EXPIRY
from foyer.members.invitations import Invitee, invite_member, queue_invitations
from foyer.members.models import Invitation
from foyer.members.services import remove_membership
from foyer.members.tests.factories import InvitationFactory
from foyer.tenants.branding import select_text_color
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant

MAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"


def run_scan():
    with activate_tenant(None):
        send_outgoing_mail()


def queue_invitation():
    return invite_member(Invitee("hana@example.org")).invitation


def run_failing_scan(error, method_name="send_messages"):
    with patch(f"{MAIL_BACKEND}.{method_name}", side_effect=error):
        run_scan()


def read_invite_code():
    return re.search(r"/invite\?organisation=[\w-]+#([\w-]+)", mail.outbox[-1].body)[1]


def resend_invitation(client, invitation):
    client.post(f"/admin/tenants/membership/{invitation.membership_id}/resend/")


def test_invitation_is_sent_after_commit(tenant, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        invite_member(Invitee("hana@example.org"))

    assert get_invited_membership(read_invite_code()).email == "hana@example.org"


def test_invitation_carries_name_and_color_of_tenant(tenant):
    tenant.name, tenant.primary_color = "Oars & <Boats>", "#123456"
    tenant.save()
    queue_invitation()

    run_scan()

    html = mail.outbox[0].alternatives[0].content
    assert mail.outbox[0].subject == "You’re invited to join Oars & <Boats>"
    assert "Join Oars &amp; &lt;Boats&gt;" in html
    assert "background: #123456" in html


@pytest.mark.parametrize(("color", "expected"), [("#0E7C66", "#FFFFFF"), ("#F5A623", "#000000")])
def test_button_text_contrasts_with_tenant_color(color, expected):
    assert select_text_color(color) == expected


@pytest.mark.parametrize("method_name", ["open", "send_messages"])
def test_scan_retries_after_smtp_failure(method_name, tenant, time_machine):
    queue_invitation()
    run_failing_scan(SMTPServerDisconnected(), method_name)
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    run_scan()

    assert len(mail.outbox) == 1


def test_rejected_address_is_listed_as_not_delivered(console_client):
    email = queue_invitation().membership.user.email

    run_failing_scan(SMTPRecipientsRefused({email: (550, b"No such user")}))

    assert email in console_client.get("/admin/tenants/membership/?status=failed").text


def test_invitation_fails_after_its_retries_expire(tenant, time_machine):
    queue_invitation()
    time_machine.move_to(timezone.now() + DEFAULT_MAIL_EXPIRY)

    run_failing_scan(SMTPServerDisconnected())

    assert Invitation.objects.get().status == "failed"


def test_invitation_queued_twice_is_sent_once(tenant):
    queue_invitations([queue_invitation().membership_id])

    run_scan()

    assert len(mail.outbox) == 1


def test_resend_sends_valid_code(console_client):
    invitation = InvitationFactory(status="failed")

    resend_invitation(console_client, invitation)
    run_scan()

    assert get_invited_membership(read_invite_code()).email == invitation.membership.user.email


def test_failed_resend_keeps_previous_code_valid(console_client):
    invitation = queue_invitation()
    run_scan()

    resend_invitation(console_client, invitation)
    run_failing_scan(SMTPServerDisconnected())

    assert get_invited_membership(read_invite_code()).email == invitation.membership.user.email


def test_removal_cancels_queued_invitation(tenant):
    remove_membership(queue_invitation().membership)

    run_scan()

    assert mail.outbox == []


@pytest.mark.parametrize(("own_name", "expected"), [("", "Hana Müller"), ("Hani", "Hani")])
def test_joining_fills_only_empty_display_name(own_name, expected, tenant):
    user = User.objects.create(email="hana@example.org", display_name=own_name)
    invite_member(Invitee(user.email, "Hana Müller"))

    accept_invitation(user, Membership.objects.get().id)

    assert User.objects.get().display_name == expected


def test_invite_page_is_public_and_branded(client, tenant):
    response = client.get("/invite", {"organisation": tenant.id})

    assert f"Join {tenant.name}" in response.text
    assert 'href="foyer://sign-in"' in response.text


def test_invite_page_accepts_malformed_organisation(client, db):
    assert "Join Foyer" in client.get("/invite", {"organisation": "x"}).text


def test_invisible_invitee_name_is_stored_as_empty(tenant):
    assert invite_member(Invitee("hana@example.org", "\u200b")).name == ""


def read_invitation_text():
    queue_invitation()
    run_scan()
    return mail.outbox[0].body


def read_invitation_html():
    read_invitation_text()
    return mail.outbox[0].alternatives[0].content


def read_invite_page():
    return Client().get("/invite").text


@pytest.mark.parametrize(
    "read_text", [read_invitation_text, read_invitation_html, read_invite_page]
)
@pytest.mark.usefixtures("tenant")
class TestAppDownload:
    def test_names_the_app(self, read_text, settings):
        settings.APP_NAME = "Clubhouse"

        assert "the Clubhouse app" in read_text()

    def test_links_only_configured_stores(self, read_text, settings):
        settings.APP_STORE_URL, settings.GOOGLE_PLAY_URL = "", "https://play.example.org/foyer"

        text = read_text()

        assert "https://play.example.org/foyer" in text
        assert "App Store" not in text


def test_console_counts_invitation_with_refused_sender_as_not_delivered(console_client):
    invite_member(Invitee(email="hana@example.org"))
    with patch(f"{MAIL_BACKEND}.send_messages", side_effect=SMTPSenderRefused(553, b"", "")):
        run_scan()

    assert "Not delivered (1)" in console_client.get("/admin/tenants/membership/").text
