"""The e-mail to a member whom no push reaches."""

from dataclasses import replace
from typing import Any, NamedTuple

from django.conf import settings
from django.core.mail import EmailMessage, EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils.translation import gettext as _

from foyer.accounts.names import get_first_name
from foyer.accounts.queries import get_latest_client_locale
from foyer.delivery.batches import Batch, Recipient, load_batch
from foyer.delivery.domains import get_expiry_time
from foyer.delivery.email.links import build_item_url, build_reply_url, build_unsubscribe_url
from foyer.events.models import Event
from foyer.mail.kinds import MailKind, MailParameters
from foyer.mail.services import enqueue_mail
from foyer.news.models import Post
from foyer.notifications.kinds import Message, join_details
from foyer.notifications.models import NotificationRecord
from foyer.notifications.queries import is_unsubscribed
from foyer.richtext.markup import convert_to_email_html
from foyer.tenants.branding import build_branding_context
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import TargetType


class Button(NamedTuple):
    label: str
    url: str


def build_branded_email(
    tenant: Tenant, address: str, message: Message, **context: Any
) -> EmailMessage:
    context |= {**build_branding_context(tenant), "message": message}
    email = EmailMultiAlternatives(
        subject=join_details(message.title, tenant.name),
        body=render_to_string("delivery/email.txt", context),
        to=[address],
        headers={"Auto-Submitted": "auto-generated"},
    )
    email.attach_alternative(render_to_string("delivery/email.html", context), "text/html")
    return email


def list_replying_members(
    batch: Batch, recipient: Recipient, reader: Membership
) -> list[Membership]:
    """Return the members concerned who can reply. A helper can be outside the audience."""
    if batch.notification.target_type != TargetType.EVENT or batch.kind.is_cancellation:
        return []
    event = Event.objects.only("audience_group_ids").get(id=batch.notification.target_id)
    concerned_ids = recipient.concerned_ids or [reader.id]
    concerned_members = (member for member in reader.family if member.id in concerned_ids)
    return list(filter(event.is_participant, concerned_members))


def build_reply_button(batch: Batch, reader: Membership, member: Membership) -> Button:
    if member != reader:
        label = _("Reply for %(name)s") % {"name": get_first_name(member.name)}
    else:
        label = _("Give your reply") if batch.kind.is_answerable else _("See or change your reply")
    return Button(label, build_reply_url(reader, member.id, batch.notification.target_id))


def list_buttons(batch: Batch, recipient: Recipient, reader: Membership) -> list[Button]:
    """An event has a reply page per member concerned. Any other target opens in the app."""
    if members := list_replying_members(batch, recipient, reader):
        return [build_reply_button(batch, reader, member) for member in members]
    label = _("Open in the %(app)s app") % {"app": settings.APP_NAME}
    return [Button(label, build_item_url(reader, batch.notification))]


def load_post_context(batch: Batch) -> dict[str, str]:
    """A post is sent whole, because its reader may have no app in which to read on."""
    if batch.notification.target_type != TargetType.POST:
        return {}
    post = Post.objects.only("body_html", "body_text").get(id=batch.notification.target_id)
    return {"post_html": convert_to_email_html(post.body_html), "post_text": post.body_text}


def build_notification_email(batch: Batch, recipient: Recipient) -> EmailMessage:
    reader = Membership.objects.select_related("user").get(id=recipient.membership_id)
    user = reader.get_user()
    unsubscribe_url = build_unsubscribe_url(reader, batch.kind.name)
    with activate_locale(get_latest_client_locale(user), batch.tenant) as formatter:
        email = build_branded_email(
            batch.tenant,
            user.email,
            batch.render_message(recipient, formatter),
            buttons=list_buttons(batch, recipient, reader),
            unsubscribe_url=unsubscribe_url,
            **load_post_context(batch),
        )
    # RFC 8058.
    email.extra_headers["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    email.extra_headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return email


def prepare_notification_email(parameters: MailParameters) -> EmailMessage | None:
    """Return None if the record is read, muted, unsubscribed from, withdrawn or deleted."""
    records = NotificationRecord.objects.select_related("notification")
    record = records.filter(id=parameters["record_id"]).first()
    if record is None or is_unsubscribed(record.membership_id, record.notification.kind):
        return None
    batch = load_batch(record.notification, [record.id])
    return build_notification_email(batch, batch.recipients[0]) if batch else None


NOTIFICATION_MAIL = MailKind(name="notification", prepare_message=prepare_notification_email)


def enqueue_fallback_emails(batch: Batch, recipients: list[Recipient]) -> None:
    notification = batch.notification
    if notification.is_urgent or notification.has_email_fallback:
        mail_kind = replace(NOTIFICATION_MAIL, is_bulk=not notification.is_urgent)
        parameter_sets = ({"record_id": str(recipient.record_id)} for recipient in recipients)
        enqueue_mail(mail_kind, batch.tenant.id, parameter_sets, get_expiry_time(notification))
