from datetime import datetime

from django.db.models import Q, QuerySet

from foyer.tenants.models import Membership
from foyer.uploads.models import UNATTACHED_LIFETIME, Upload


def build_pending_filter(membership: Membership, now: datetime) -> Q:
    """Match the member's uploads that are neither attached nor expired."""
    return Q(
        membership_id=membership.id,
        parent_id=None,
        created_at__gt=now - UNATTACHED_LIFETIME,
    )


def list_attached_uploads() -> QuerySet[Upload]:
    return Upload.objects.exclude(parent_id=None)


def list_visible_uploads(membership: Membership, now: datetime) -> QuerySet[Upload]:
    """Return the member's own uploads and, for an administrator, all that have been sent."""
    is_sent = Q(parent_id__isnull=False)
    if membership.role != Membership.Role.ADMIN:
        is_sent &= Q(membership_id=membership.id)
    return Upload.objects.filter(is_sent | build_pending_filter(membership, now))


def build_expired_filter(now: datetime) -> Q:
    return Q(parent_id=None, created_at__lte=now - UNATTACHED_LIFETIME)
