from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from foyer.core.locales import ClientLocale
from foyer.delivery.rendering import render_records
from foyer.notifications.models import NotificationRecord
from foyer.tenants.models import Membership
from foyer.tenants.queries import get_active_tenant


class BellEntry(NamedTuple):
    membership: Membership
    kind: str
    target_id: UUID
    title: str
    body: str


def list_bell_entries(**record_filters):
    """Return the matching records, oldest first, as a phone in the tenant's zone shows them."""
    tenant = get_active_tenant()
    records = NotificationRecord.objects.filter(**record_filters).order_by("notification_id")
    client_locale = ClientLocale("en-GB", tenant.time_zone)
    return [
        BellEntry(
            record.membership,
            record.notification.kind,
            record.notification.target_id,
            *entry.message,
        )
        for record in records
        for entry in render_records(record.membership, [record], client_locale, timezone.now())
    ]


def get_bell_entry(**record_filters):
    [entry] = list_bell_entries(**record_filters)
    return entry
