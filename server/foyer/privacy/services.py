"""Requesting, cancelling and completing the deletion of a user's data."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.http import Http404
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.accounts.services import lock_user
from foyer.authentication.models import SignInCode
from foyer.core.errors import ConflictError
from foyer.feedback.models import Feedback
from foyer.feedback.services import delete_feedback, delete_user_feedback
from foyer.members.invitations import withdraw_address
from foyer.members.services import end_memberships
from foyer.notifications.services import delete_member_notifications
from foyer.privacy import mail, queries
from foyer.privacy.models import DeletionRequest, DeletionStatus
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.tenants.queries import (
    list_active_administrators,
    list_user_invitations,
    list_user_memberships,
)
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import lock_active_tenant
from foyer.uploads.models import Upload
from foyer.uploads.services import delete_member_uploads, delete_uploads


def list_affected_memberships(user: User, tenant_id: UUID | None) -> QuerySet[Membership]:
    memberships = list_user_memberships(user).order_by("tenant_id")
    return memberships if tenant_id is None else memberships.filter(tenant_id=tenant_id)


def is_sole_administrator(membership: Membership, *, should_exclude_leavers: bool) -> bool:
    """Lock the tenant and return whether its other active members depend on this administrator.

    With `should_exclude_leavers`, an administrator whose deletion is pending is no successor.
    """
    with activate_tenant(membership.tenant_id):
        lock_active_tenant()
        administrators = list_active_administrators()
        if not administrators.contains(membership):
            return False
        successors = administrators.exclude(id=membership.id)
        if should_exclude_leavers:
            requests = DeletionRequest.objects.filter(
                Q(tenant=membership.tenant_id) | Q(tenant=None), status=DeletionStatus.PENDING
            )
            successors = successors.exclude(user__in=requests.values("user"))
        active_members = Membership.objects.filter(status=Membership.Status.ACTIVE)
        return active_members.exclude(id=membership.id).exists() and not successors.exists()


@transaction.atomic
def request_deletion(
    user: User, tenant_id: UUID | None, client_id: UUID | None = None
) -> DeletionRequest:
    """Return the pending request for `tenant_id` (None: the account), creating it if needed."""
    # Lock the user row so concurrent calls find each other's request.
    lock_user(user)
    pending_requests = queries.list_pending_requests(user).filter(tenant=tenant_id)
    if pending_request := pending_requests.first():
        return pending_request
    memberships = list_affected_memberships(user, tenant_id)
    if tenant_id is not None and not memberships:
        raise Http404
    for membership in memberships:
        if is_sole_administrator(membership, should_exclude_leavers=True):
            detail = _(
                "%(name)s would have no administrator. Make another member an administrator first."
            )
            raise ConflictError("last_administrator", detail % {"name": membership.tenant.name})
    request, _is_created = get_or_create_by_client_id(
        pending_requests, client_id, user=user, tenant_id=tenant_id
    )
    mail.enqueue_request_confirmation(user, request.tenant)
    return request


def cancel_deletion(user: User, request_id: UUID) -> None:
    deleted_count, _counts_by_model = (
        queries.list_pending_requests(user).filter(id=request_id).delete()
    )
    if deleted_count == 0:
        raise Http404


def erase_membership(membership: Membership) -> None:
    with activate_tenant(membership.tenant_id):
        end_memberships(Membership.objects.filter(id=membership.id))
        delete_member_uploads(membership)
        # What guardians attached for a dependant belongs to the guardians' memberships.
        delete_uploads(Upload.objects.filter(parent_id__in=membership.submissions.values("id")))
        delete_member_notifications(membership)
        if membership.user:
            delete_user_feedback(membership.user, membership.tenant_id)
        # Cascades to the other tables; tests/test_relations.py lists them.
        membership.delete()


def erase_accounts(users: QuerySet[User]) -> None:
    """Delete `users`, who have no membership left."""
    delete_feedback(Feedback.objects.filter(user__in=users))
    SignInCode.objects.filter(email__in=users.values("email")).delete()
    users.delete()


def postpone_deletion(request: DeletionRequest, membership: Membership) -> None:
    """Keep `request` pending until the tenant of `membership` has another administrator."""
    if not request.is_postponed:
        request.is_postponed = True
        request.save(update_fields=["is_postponed"])
        mail.enqueue_postponement(membership.get_user(), membership.tenant)


@transaction.atomic
def complete_deletion(request_id: UUID) -> None:
    """Erase the data of a due request. A request that was cancelled or completed is skipped."""
    # Lock the user before the request, as accepting an invitation does.
    users = User.objects.select_for_update(of=["self"], no_key=True)
    user = users.filter(deletion_requests=request_id).first()
    request = (
        queries.list_due_requests(timezone.now()).select_for_update().filter(id=request_id).first()
    )
    if user is None or request is None:
        return
    memberships = list_affected_memberships(user, request.tenant_id)
    for membership in memberships:
        if is_sole_administrator(membership, should_exclude_leavers=False):
            postpone_deletion(request, membership)
            return
    mail.enqueue_completion(user, request.tenant)
    for membership in memberships:
        erase_membership(membership)
    request.status = DeletionStatus.DONE
    request.user = None
    request.save()
    if request.tenant_id is None:
        for dependant in list_user_invitations(user):
            with activate_tenant(dependant.tenant_id):
                withdraw_address(dependant)
        erase_accounts(User.objects.filter(id=user.id))
