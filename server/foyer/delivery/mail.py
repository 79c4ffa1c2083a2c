"""The e-mail of an urgent notification to a member whom no push reaches."""

from django.core.mail import EmailMessage
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.accounts.queries import get_latest_client_locale
from foyer.delivery.batches import Batch, Recipient, load_batch
from foyer.delivery.domains import get_expiry_time
from foyer.mail.kinds import MailKind, MailParameters
from foyer.mail.services import enqueue_mail
from foyer.notifications.kinds import join_details
from foyer.notifications.models import NotificationRecord
from foyer.tenants.formatting import activate_locale


def build_notification_email(batch: Batch, recipient: Recipient) -> EmailMessage:
    user = User.objects.get(id=recipient.user_id)
    with activate_locale(get_latest_client_locale(user), batch.tenant) as formatter:
        message = batch.render_message(recipient, formatter)
        footer = _(
            "%(organisation)s sends urgent updates by e-mail when a notification can’t reach your "
            "phone. You can switch them off in the app, under Profile, then Notifications."
        )
        paragraphs = [
            message.title,
            message.body,
            _("Open the Foyer app and tap the bell to see more."),
            footer % {"organisation": batch.tenant.name},
        ]
    return EmailMessage(
        subject=join_details(message.title, batch.tenant.name),
        body="\n\n".join(filter(None, paragraphs)) + "\n",
        to=[user.email],
        headers={"Auto-Submitted": "auto-generated"},
    )


def prepare_notification_email(parameters: MailParameters) -> EmailMessage | None:
    """Return None if the record has since been read, muted, withdrawn or deleted."""
    records = NotificationRecord.objects.select_related("notification")
    record = records.filter(id=parameters["record_id"]).first()
    batch = load_batch(record.notification, [record.id]) if record else None
    return build_notification_email(batch, batch.recipients[0]) if batch else None


NOTIFICATION_MAIL = MailKind(name="notification", prepare_message=prepare_notification_email)


def enqueue_fallback_emails(batch: Batch, recipients: list[Recipient]) -> None:
    if batch.notification.is_urgent:
        parameter_sets = ({"record_id": str(recipient.record_id)} for recipient in recipients)
        expires_at = get_expiry_time(batch.notification)
        enqueue_mail(NOTIFICATION_MAIL, batch.tenant.id, parameter_sets, expires_at)
