from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from foyer.core.writes import lock_row
from foyer.notifications.access_changes import publish_access_change
from foyer.privacy.dependants import mail
from foyer.privacy.models import GRACE_PERIOD
from foyer.privacy.services import erase_membership
from foyer.tenants.models import Membership
from foyer.tenants.services import lock_active_tenant


def list_managed_dependants(guardian: Membership) -> QuerySet[Membership]:
    return Membership.objects.filter(
        user=None, id__in=guardian.dependant_links.values("dependant_id")
    )


def save_deletion_time(dependant: Membership, due_at: datetime | None) -> None:
    dependant.deletion_due_at = due_at
    dependant.save(update_fields=["deletion_due_at"])
    publish_access_change([dependant.id])


@transaction.atomic
def request_deletion(guardian: Membership, dependant_id: UUID) -> None:
    """Idempotent. Every guardian is told, and any of them can cancel."""
    lock_active_tenant()
    dependant = lock_row(list_managed_dependants(guardian), dependant_id)
    if dependant.deletion_due_at is None:
        save_deletion_time(dependant, timezone.now() + GRACE_PERIOD)
        mail.enqueue_guardian_mail(dependant, mail.DELETION_REQUESTED)


@transaction.atomic
def cancel_deletion(guardian: Membership, dependant_id: UUID) -> None:
    lock_active_tenant()
    dependant = lock_row(list_managed_dependants(guardian), dependant_id)
    if dependant.deletion_due_at is not None:
        save_deletion_time(dependant, None)
        mail.enqueue_guardian_mail(dependant, mail.DELETION_CANCELLED)


def build_due_filter(now: datetime) -> Q:
    return Q(deletion_due_at__lte=now, user=None)


@transaction.atomic
def complete_deletions() -> None:
    lock_active_tenant()
    dependants = Membership.objects.filter(build_due_filter(timezone.now()))
    for dependant in dependants.order_by("id").select_for_update(no_key=True):
        mail.enqueue_guardian_mail(dependant, mail.DELETION_COMPLETED)
        erase_membership(dependant)
