"""Loads the members who may still receive a notification, and renders it for them."""

from collections.abc import Collection
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from django.utils import timezone
from django.utils.text import Truncator

from foyer.core.locales import ClientLocale
from foyer.delivery.domains import KINDS, TargetValues
from foyer.delivery.rendering import append_concerned_names, load_concerned_names, render_message
from foyer.delivery.targets import load_target_by_member
from foyer.notifications.frames import NotificationPayload
from foyer.notifications.kinds import Message, NotificationKind
from foyer.notifications.models import MutedKind, Notification, NotificationRecord
from foyer.tenants.formatting import Formatter, activate_locale
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.queries import get_active_tenant

# APNs and FCM reject a payload above 4,096 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 150


class Recipient(NamedTuple):
    record_id: UUID
    membership_id: UUID
    user_id: UUID
    concerned_ids: list[UUID]
    concerned_names: tuple[str, ...]


@dataclass(frozen=True)
class Batch:
    tenant: Tenant
    notification: Notification
    kind: NotificationKind[Any]
    recipients: list[Recipient]
    target_values: TargetValues
    # A broadcast has thousands of devices and few distinct texts.
    message_cache: dict[tuple[ClientLocale, tuple[str, ...]], Message] = field(default_factory=dict)

    def render_message(self, recipient: Recipient, formatter: Formatter) -> Message:
        message = render_message(self.notification, self.target_values, formatter)
        names = recipient.concerned_names
        return append_concerned_names(message, self.notification, names, formatter)

    def render_short_message(self, recipient: Recipient, client_locale: ClientLocale) -> Message:
        """Shorten the text before the names are appended, so that they are never cut off."""
        names = recipient.concerned_names
        cache_key = (client_locale, names)
        if cache_key not in self.message_cache:
            with activate_locale(client_locale, self.tenant) as formatter:
                title, body = render_message(self.notification, self.target_values, formatter)
                message = Message(
                    Truncator(title).chars(MAX_TITLE_LENGTH), Truncator(body).chars(MAX_BODY_LENGTH)
                )
                message = append_concerned_names(message, self.notification, names, formatter)
            self.message_cache[cache_key] = message
        return self.message_cache[cache_key]

    def build_payload(
        self, recipient: Recipient, client_locale: ClientLocale
    ) -> NotificationPayload:
        message = self.render_short_message(recipient, client_locale)
        return NotificationPayload(
            id=recipient.record_id,
            membership_id=recipient.membership_id,
            tenant_id=self.tenant.id,
            kind=self.notification.kind,
            target_type=self.notification.target_type,
            target_id=self.notification.target_id,
            title=message.title,
            body=message.body,
        )


def list_unread_recipients(kind_name: str, record_ids: Collection[UUID]) -> list[Recipient]:
    """Return the active members who have neither read their record nor muted `kind_name`."""
    mutes = MutedKind.objects.filter(kind=kind_name, is_email_only=False)
    rows = list(
        NotificationRecord.objects.filter(
            id__in=record_ids,
            read=False,
            membership__status=Membership.Status.ACTIVE,
            membership__user__isnull=False,
        )
        .exclude(membership_id__in=mutes.values("membership_id"))
        .values_list("id", "membership_id", "membership__user_id", "concerned_membership_ids")
    )
    name_lists = load_concerned_names([concerned_ids for *_, concerned_ids in rows])
    return [Recipient(*row, names) for row, names in zip(rows, name_lists, strict=True)]


def filter_by_visibility(
    notification: Notification, recipients: list[Recipient]
) -> tuple[list[Recipient], TargetValues]:
    """Keep a recipient if a member whom their record concerns can open the target."""
    id_lists = [recipient.concerned_ids or [recipient.membership_id] for recipient in recipients]
    all_ids = {membership_id for ids in id_lists for membership_id in ids}
    values_by_member = load_target_by_member(notification, all_ids, timezone.now())
    remaining_recipients = [
        recipient
        for recipient, ids in zip(recipients, id_lists, strict=True)
        if any(membership_id in values_by_member for membership_id in ids)
    ]
    # Every member reads the same values.
    return remaining_recipients, next(iter(values_by_member.values()), {})


def load_batch(notification: Notification, record_ids: Collection[UUID]) -> Batch | None:
    """Recheck the module, memberships, preferences and audience. None means no recipients."""
    tenant, kind = get_active_tenant(), KINDS[notification.kind]
    if not tenant.has_module(kind.module):
        return None
    recipients = list_unread_recipients(kind.name, record_ids)
    target_values: TargetValues = {}
    if not kind.is_cancellation:
        recipients, target_values = filter_by_visibility(notification, recipients)
    return Batch(tenant, notification, kind, recipients, target_values) if recipients else None
