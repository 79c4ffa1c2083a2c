"""Claims OutgoingMail rows, sends them and reschedules what failed. Delivery is at least once."""

import logging
from enum import Enum, auto

from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from foyer.delivery.email.messages import NOTIFICATION_MAIL
from foyer.delivery.locks import SendLock, try_lock
from foyer.delivery.retries import schedule_retry
from foyer.feedback.mail import FEEDBACK_MAIL
from foyer.forms.mail import SUBMISSION_MAIL
from foyer.mail.errors import get_refusal_status, is_permanent_refusal
from foyer.mail.models import OutgoingMail
from foyer.mail.services import TEXT_MAIL
from foyer.members.mail import INVITATION_MAIL
from foyer.tenants.scope import activate_tenant

logger = logging.getLogger(__name__)

MAIL_KINDS = {
    kind.name: kind
    for kind in (FEEDBACK_MAIL, INVITATION_MAIL, NOTIFICATION_MAIL, SUBMISSION_MAIL, TEXT_MAIL)
}


class SendResult(Enum):
    # Accepted by SMTP, or obsolete.
    DONE = auto()
    REJECTED = auto()
    DEFERRED = auto()
    CONNECTION_FAILED = auto()


def list_due_mail() -> QuerySet[OutgoingMail]:
    due_mail = OutgoingMail.objects.filter(due_at__lte=timezone.now())
    return due_mail.order_by("is_bulk", "queue_index", "due_at")


@transaction.atomic
def send_mail(outgoing_mail: OutgoingMail, connection: BaseEmailBackend) -> None:
    message = MAIL_KINDS[outgoing_mail.kind].prepare_message(outgoing_mail.parameters)
    if message is None:
        return
    # A header cannot contain a line break.
    message.subject = " ".join(message.subject.split())
    # Opened explicitly, a connection stays open for the next message.
    connection.open()
    connection.send_messages([message])


def classify_error(error: Exception) -> SendResult:
    if get_refusal_status(error) is not None:
        return SendResult.REJECTED if is_permanent_refusal(error) else SendResult.DEFERRED
    # This precedes ValueError, because a certificate error is both.
    if isinstance(error, OSError):
        return SendResult.CONNECTION_FAILED
    # Django raises ValueError for an address that it cannot encode.
    return SendResult.REJECTED if isinstance(error, ValueError) else SendResult.DEFERRED


def attempt_send(outgoing_mail: OutgoingMail, connection: BaseEmailBackend) -> SendResult:
    """Never raises, so one bad row cannot block the queue."""
    try:
        send_mail(outgoing_mail, connection)
    except Exception as error:
        # Only the type is logged, because the error's text can contain an address.
        logger.warning(
            "Mail not sent: kind=%s error_type=%s", outgoing_mail.kind, type(error).__name__
        )
        return classify_error(error)
    return SendResult.DONE


def discard_failed_mail(outgoing_mail: OutgoingMail) -> None:
    logger.error("Mail discarded: kind=%s", outgoing_mail.kind)
    kind = MAIL_KINDS.get(outgoing_mail.kind)
    if kind and kind.record_failure:
        kind.record_failure(outgoing_mail.parameters)
    outgoing_mail.delete()


@transaction.atomic
def process_next_mail(connection: BaseEmailBackend) -> bool:
    """Return False when no mail is due, another process is sending, or `connection` is unusable.

    The row lock lasts for the send. A killed worker releases it, and the row is sent again.
    """
    if not try_lock(SendLock.MAIL):
        return False
    outgoing_mail = list_due_mail().select_for_update(skip_locked=True).first()
    if outgoing_mail is None:
        return False
    with activate_tenant(outgoing_mail.tenant_id):
        result = attempt_send(outgoing_mail, connection)
        if result is SendResult.DONE:
            outgoing_mail.delete()
        elif result is SendResult.REJECTED or timezone.now() >= outgoing_mail.expires_at:
            discard_failed_mail(outgoing_mail)
        else:
            schedule_retry(outgoing_mail)
    return result is not SendResult.CONNECTION_FAILED
