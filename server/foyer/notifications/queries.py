from django.db.models import QuerySet

from foyer.notifications.kinds import MODULE_BY_TARGET_TYPE
from foyer.notifications.models import NotificationRecord
from foyer.tenants.models import Membership, Tenant


def list_tenant_notifications(tenant: Tenant) -> QuerySet[NotificationRecord]:
    """Return every member's records, less those of modules that `tenant` has switched off."""
    disabled_types = [
        target_type
        for target_type, module in MODULE_BY_TARGET_TYPE.items()
        if not tenant.has_module(module)
    ]
    records = NotificationRecord.objects.all()
    return records.exclude(target_type__in=disabled_types) if disabled_types else records


def list_notifications(membership: Membership) -> QuerySet[NotificationRecord]:
    return list_tenant_notifications(membership.tenant).filter(membership_id=membership.id)


def list_unread_notifications(membership: Membership) -> QuerySet[NotificationRecord]:
    return list_notifications(membership).filter(read=False)


def count_unread_notifications(membership: Membership) -> int:
    return list_unread_notifications(membership).count()
