from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.http import Http404
from django.utils import timezone

from foyer.accounts.models import User
from foyer.core.writes import lock_row
from foyer.members.email_change import has_been_used
from foyer.notifications.access_changes import publish_access_change
from foyer.privacy.dependants import mail
from foyer.privacy.models import GRACE_PERIOD
from foyer.privacy.services import erase_accounts, erase_membership
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_addressed_memberships, list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import lock_active_tenant


def list_managed_dependants(guardian: Membership) -> QuerySet[Membership]:
    return Membership.objects.filter(
        user=None, id__in=guardian.dependant_links.values("dependant_id")
    )


def list_deletable_dependants(guardian: Membership) -> QuerySet[Membership]:
    """Include the removed dependants whose last guardian was `guardian`, who may have left too."""
    removed_dependants = Membership.objects.filter(
        user=None, status=Membership.Status.REMOVED, last_guardian_ids__contains=[guardian.id]
    )
    if guardian.status != Membership.Status.ACTIVE:
        return removed_dependants
    return removed_dependants | list_managed_dependants(guardian)


def load_guardian_by_dependant(user: User) -> dict[Membership, Membership]:
    """Map each deletable dependant of `user` to the user's membership there. Needs no scope."""
    guardian_by_dependant: dict[Membership, Membership] = {}
    for guardian in list_user_memberships(user):
        with activate_tenant(guardian.tenant_id):
            dependants = list_deletable_dependants(guardian).select_related("tenant")
            guardian_by_dependant |= dict.fromkeys(dependants.order_by("name"), guardian)
    return guardian_by_dependant


def get_guardian(user: User, dependant_id: UUID) -> Membership:
    """Return the membership through which `user` can delete `dependant_id`, or raise Http404."""
    for dependant, guardian in load_guardian_by_dependant(user).items():
        if dependant.id == dependant_id:
            return guardian
    raise Http404


def save_deletion_time(dependant: Membership, due_at: datetime | None) -> None:
    dependant.deletion_due_at = due_at
    dependant.save(update_fields=["deletion_due_at"])
    publish_access_change([dependant.id])


@transaction.atomic
def request_deletion(guardian: Membership, dependant_id: UUID) -> None:
    """Idempotent. Every guardian is notified, and any of them can cancel."""
    lock_active_tenant()
    dependant = lock_row(list_deletable_dependants(guardian), dependant_id)
    if dependant.deletion_due_at is None:
        save_deletion_time(dependant, timezone.now() + GRACE_PERIOD)
        mail.enqueue_guardian_mail(dependant, mail.DELETION_REQUESTED)


@transaction.atomic
def cancel_deletion(guardian: Membership, dependant_id: UUID) -> None:
    lock_active_tenant()
    dependant = lock_row(list_deletable_dependants(guardian), dependant_id)
    if dependant.deletion_due_at is not None:
        save_deletion_time(dependant, None)
        mail.enqueue_guardian_mail(dependant, mail.DELETION_CANCELLED)


def build_due_filter(now: datetime) -> Q:
    return Q(deletion_due_at__lte=now, user=None)


def erase_unused_account(email: str) -> None:
    """Delete the account of `email` if only the invitation of an erased dependant created it."""
    user = User.objects.filter(email=email).first()
    if user and not has_been_used(user) and not list_addressed_memberships(user).exists():
        erase_accounts(User.objects.filter(id=user.id))


@transaction.atomic
def complete_deletions() -> None:
    lock_active_tenant()
    dependants = Membership.objects.filter(build_due_filter(timezone.now()))
    for dependant in dependants.order_by("id").select_for_update(no_key=True):
        mail.enqueue_guardian_mail(dependant, mail.DELETION_COMPLETED)
        erase_membership(dependant)
        erase_unused_account(dependant.email)
