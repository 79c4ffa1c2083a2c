"""Sends queued invitations. Delivery is at least once, and only the latest code is valid."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core import mail
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from foyer.authentication.invitations import INVITE_CODE_LIFETIME, issue_invite_code
from foyer.members.branding import build_branding_context
from foyer.members.models import Invitation
from foyer.tenants.models import Membership, Tenant

logger = logging.getLogger(__name__)

# Bounds how long one large import occupies a worker; the periodic scan continues it.
MAX_SENDS_PER_RUN = 500
# The delay doubles after each failure, so the attempts span about a day and a half.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12


def build_invitation_message(tenant: Tenant, membership: Membership) -> mail.EmailMessage:
    invite_code = issue_invite_code(membership)
    # Browsers do not send the fragment, so the code reaches no server or proxy log.
    invite_path = reverse("invite", query={"organisation": str(tenant.id)}, fragment=invite_code)
    context = {
        **build_branding_context(tenant),
        "name": membership.name,
        "email": membership.email,
        "invite_code": invite_code,
        "lifetime_days": INVITE_CODE_LIFETIME.days,
        "invite_url": settings.PUBLIC_URL + invite_path,
        "is_administrator": membership.role == Membership.Role.ADMIN,
        "console_url": settings.PUBLIC_URL + reverse("admin:index"),
    }
    message = mail.EmailMultiAlternatives(
        subject=f"You’re invited to join {tenant.name}",
        body=render_to_string("members/invitation_email.txt", context),
        to=[membership.email],
    )
    message.attach_alternative(
        render_to_string("members/invitation_email.html", context), "text/html"
    )
    return message


def list_due_invitations() -> QuerySet[Invitation]:
    return Invitation.objects.filter(
        status=Invitation.Status.QUEUED,
        due_at__lte=timezone.now(),
        membership__status=Membership.Status.INVITED,
    ).order_by("due_at")


def is_address_rejected(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, ValueError)


def record_failure(invitation: Invitation, error: Exception) -> None:
    logger.warning(
        "Invitation not sent: invitation_id=%s error_type=%s", invitation.id, type(error).__name__
    )
    invitation.due_at = timezone.now() + FIRST_RETRY_DELAY * 2**invitation.failed_attempt_count
    invitation.failed_attempt_count += 1
    if is_address_rejected(error) or invitation.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        invitation.status = Invitation.Status.FAILED
    invitation.save(update_fields=["due_at", "failed_attempt_count", "status"])


@transaction.atomic
def send_next_invitation(tenant: Tenant, connection: BaseEmailBackend) -> bool:
    """Return False when the queue is empty or `connection` may be unusable."""
    invitation = (
        list_due_invitations()
        .select_related("membership__user")
        .select_for_update(skip_locked=True, no_key=True, of=("self", "membership"))
        .first()
    )
    if invitation is None:
        return False
    try:
        # The savepoint keeps the previous code valid when the new one is not sent.
        with transaction.atomic():
            connection.send_messages([build_invitation_message(tenant, invitation.membership)])
    except (OSError, ValueError) as error:
        record_failure(invitation, error)
        return isinstance(error, SMTPRecipientsRefused | ValueError)
    invitation.status = Invitation.Status.SENT
    invitation.sent_at = timezone.now()
    invitation.save(update_fields=["status", "sent_at"])
    return True


def deliver_invitations(tenant: Tenant) -> None:
    if not list_due_invitations().exists():
        return
    try:
        with mail.get_connection() as connection:
            for _ in range(MAX_SENDS_PER_RUN):
                if not send_next_invitation(tenant, connection):
                    break
    except OSError as error:
        logger.error("SMTP connection failed: error_type=%s", type(error).__name__)
