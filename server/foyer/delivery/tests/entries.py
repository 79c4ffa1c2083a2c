from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from foyer.core.locales import ClientLocale
from foyer.delivery.records import BellRecord, select_bell_columns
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


def render_entry(record):
    """Return `record` as a phone in the tenant's zone shows it."""
    client_locale = ClientLocale("en-GB", get_active_tenant().time_zone)
    row = select_bell_columns(NotificationRecord.objects.all()).get(id=record.id)
    [entry] = render_records(record.membership, [BellRecord(*row)], client_locale, timezone.now())
    return BellEntry(record.membership, entry.record.kind, entry.record.target_id, *entry.message)


def list_bell_entries(**record_filters):
    """Return the matching records, oldest first."""
    records = NotificationRecord.objects.filter(**record_filters).order_by("notification_id")
    return [render_entry(record) for record in records]


def get_bell_entry(**record_filters):
    [entry] = list_bell_entries(**record_filters)
    return entry
