from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.core.mail import EmailMessage

from foyer.core.job_queue import enqueue_job_on_commit
from foyer.mail.kinds import MailKind, MailParameters
from foyer.mail.models import OutgoingMail, compute_default_expiry, encrypt_parameters
from foyer.tenants.models.scoped import INSERT_BATCH_SIZE

MAIL_JOB_NAME = "foyer.delivery.jobs.send_outgoing_mail"


def enqueue_mail(
    kind: MailKind,
    tenant_id: UUID | None,
    parameter_sets: Iterable[MailParameters],
    expires_at: datetime | None = None,
) -> None:
    """Write one e-mail per item of `parameter_sets` in the caller's transaction."""
    parameter_sets = list(parameter_sets)
    if not parameter_sets:
        return
    expires_at = expires_at or compute_default_expiry()
    queued_count = OutgoingMail.objects.filter(tenant=tenant_id, is_bulk=kind.is_bulk).count()
    rows = [
        OutgoingMail(
            tenant_id=tenant_id,
            kind=kind.name,
            encrypted_parameters=encrypt_parameters(tenant_id, parameters),
            is_bulk=kind.is_bulk,
            queue_index=queue_index,
            expires_at=expires_at,
        )
        for queue_index, parameters in enumerate(parameter_sets, start=queued_count)
    ]
    OutgoingMail.objects.bulk_create(rows, INSERT_BATCH_SIZE)
    enqueue_job_on_commit(MAIL_JOB_NAME)


def build_text_message(parameters: MailParameters) -> EmailMessage:
    return EmailMessage(parameters["subject"], parameters["body"], to=[parameters["email"]])


TEXT_MAIL = MailKind(name="text", prepare_message=build_text_message)


def enqueue_text_mail(email: str, subject: str, body: str) -> None:
    """Enqueue finished text, for mail that must outlive the rows that it is about."""
    enqueue_mail(TEXT_MAIL, None, [{"email": email, "subject": subject, "body": body}])
