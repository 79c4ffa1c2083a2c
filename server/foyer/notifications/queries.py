from foyer.notifications.models import NotificationRecord
from foyer.tenants.models import Membership


def count_unread_notifications(membership: Membership) -> int:
    return NotificationRecord.objects.filter(membership=membership, read=False).count()
