from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.http import Http404
from django.utils import timezone

from foyer.accounts.models import User
from foyer.accounts.services import lock_users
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

IS_FORMER_DEPENDANT = Q(user=None, status=Membership.Status.REMOVED)


def list_managed_dependants(guardian: Membership) -> QuerySet[Membership]:
    return Membership.objects.filter(
        user=None, id__in=guardian.dependant_links.values("dependant_id")
    )


def list_deletable_dependants(guardian: Membership) -> QuerySet[Membership]:
    """Include the removed dependants whose last guardian was `guardian`, who may have left too."""
    removed_dependants = Membership.objects.filter(
        IS_FORMER_DEPENDANT, last_guardian_ids__contains=[guardian.id]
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


def save_deletion(dependant: Membership, text: mail.MailText, *, is_requested: bool) -> None:
    """Send `text` to the guardians if the state changes. The caller holds the dependant's lock."""
    if is_requested == (dependant.deletion_due_at is not None):
        return
    dependant.deletion_due_at = timezone.now() + GRACE_PERIOD if is_requested else None
    dependant.save(update_fields=["deletion_due_at"])
    publish_access_change([dependant.id])
    mail.enqueue_guardian_mail(dependant, text)


@transaction.atomic
def request_deletion(guardian: Membership, dependant_id: UUID) -> None:
    """Idempotent. Every guardian is notified, and any of them can cancel."""
    lock_active_tenant()
    dependant = lock_row(list_deletable_dependants(guardian), dependant_id)
    save_deletion(dependant, mail.DELETION_REQUESTED, is_requested=True)


@transaction.atomic
def cancel_deletion(guardian: Membership, dependant_id: UUID) -> None:
    lock_active_tenant()
    dependant = lock_row(list_deletable_dependants(guardian), dependant_id)
    save_deletion(dependant, mail.DELETION_CANCELLED, is_requested=False)


@transaction.atomic
def set_deletions_as_admin(members: QuerySet[Membership], *, is_requested: bool) -> None:
    """Request or cancel the deletion of the former dependants among `members`."""
    lock_active_tenant()
    text = mail.ADMIN_REQUESTED_DELETION if is_requested else mail.ADMIN_CANCELLED_DELETION
    dependants = members.filter(IS_FORMER_DEPENDANT).order_by("id")
    for dependant in dependants.select_for_update(no_key=True):
        save_deletion(dependant, text, is_requested=is_requested)


def build_due_filter(now: datetime) -> Q:
    return Q(deletion_due_at__lte=now, user=None)


def erase_unused_account(email: str) -> None:
    """Delete the account of `email` if only the invitation of an erased dependant created it."""
    user = User.objects.filter(email=email).first()
    if user and not has_been_used(user) and not list_addressed_memberships(user).exists():
        erase_accounts(User.objects.filter(id=user.id))


@transaction.atomic
def complete_deletions() -> None:
    dependants = Membership.objects.filter(build_due_filter(timezone.now()))
    lock_users(User.objects.filter(email__in=dependants.values("email")))
    lock_active_tenant()
    for dependant in dependants.order_by("id").select_for_update(no_key=True):
        mail.enqueue_guardian_mail(dependant, mail.DELETION_COMPLETED)
        erase_membership(dependant)
        erase_unused_account(dependant.email)
