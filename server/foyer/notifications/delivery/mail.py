import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from django.core import mail
from django.core.mail.backends.base import BaseEmailBackend

from foyer.accounts.models import User
from foyer.notifications.delivery.batches import Batch

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_STATUS = 500


def build_message(batch: Batch, email: str) -> mail.EmailMessage:
    record, tenant_name = batch.record, batch.tenant.name
    paragraphs = [
        record.title,
        record.body,
        "Open the Foyer app and tap the bell to see more.",
        f"{tenant_name} sends urgent updates by e-mail when a notification can’t reach your "
        "phone. You can switch them off in the app, under Profile, then Notifications.",
    ]
    return mail.EmailMessage(
        # A header cannot contain a line break.
        subject=" ".join(f"{record.title} · {tenant_name}".split()),
        body="\n\n".join(filter(None, paragraphs)) + "\n",
        to=[email],
        headers={"Auto-Submitted": "auto-generated"},
    )


def send_message(connection: BaseEmailBackend, message: mail.EmailMessage) -> bool:
    """Return False if the server defers `message`, True if it accepts or permanently rejects it."""
    try:
        connection.send_messages([message])
    except SMTPRecipientsRefused as error:
        [(status, _)] = error.recipients.values()
    except SMTPDataError as error:
        status = error.smtp_code
    else:
        return True
    logger.warning("SMTP refused a message: status=%s", status)
    return status >= MIN_PERMANENT_SMTP_STATUS


def send_emails(batch: Batch) -> list[UUID]:
    """Return the record ids to retry."""
    record_ids_by_user = {recipient.user_id: recipient.record_id for recipient in batch.recipients}
    emails = list(User.objects.filter(id__in=record_ids_by_user).values_list("id", "email"))
    try:
        with mail.get_connection() as connection:
            for user_id, email in emails:
                if send_message(connection, build_message(batch, email)):
                    del record_ids_by_user[user_id]
    except OSError as error:
        logger.warning("SMTP send failed: error_type=%s", type(error).__name__)
    return list(record_ids_by_user.values())
