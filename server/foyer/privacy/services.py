"""Requesting, cancelling and completing the deletion of a user's data."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.accounts.queries import get_latest_client_locale
from foyer.authentication.models import SignInCode
from foyer.feedback.queries import list_user_feedback
from foyer.feedback.services import delete_feedback, delete_user_feedback
from foyer.mail.services import enqueue_text_mail
from foyer.members.services import check_not_last_administrator, end_membership
from foyer.notifications.services import delete_member_notifications
from foyer.privacy import queries
from foyer.privacy.models import DeletionRequest, DeletionStatus
from foyer.tenants.formatting import select_language
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.uploads.services import delete_member_uploads


def list_affected_memberships(user: User, tenant_id: UUID | None) -> QuerySet[Membership]:
    memberships = list_user_memberships(user).order_by("tenant_id")
    return memberships if tenant_id is None else memberships.filter(tenant_id=tenant_id)


def check_can_leave(membership: Membership) -> None:
    """Raise `last_administrator` if other active members would be left without one."""
    with activate_tenant(membership.tenant_id):
        other_members = Membership.objects.filter(status=Membership.Status.ACTIVE)
        if other_members.exclude(id=membership.id).exists():
            check_not_last_administrator(membership)


@transaction.atomic
def request_deletion(
    user: User, tenant_id: UUID | None, client_id: UUID | None = None
) -> DeletionRequest:
    """Return the pending request for `tenant_id` (None: the account), creating it if needed."""
    # Lock the user row so concurrent calls find each other's request.
    User.objects.select_for_update(no_key=True).filter(id=user.id).first()
    memberships = list_affected_memberships(user, tenant_id)
    if tenant_id is not None and not memberships:
        raise Http404
    for membership in memberships:
        check_can_leave(membership)
    pending_requests = queries.list_pending_requests(user).filter(tenant=tenant_id)
    if pending_request := pending_requests.first():
        return pending_request
    request, _is_created = get_or_create_by_client_id(
        pending_requests, client_id, user=user, tenant_id=tenant_id
    )
    return request


def cancel_deletion(user: User, request_id: UUID) -> None:
    deleted_count, _counts_by_model = (
        queries.list_pending_requests(user).filter(id=request_id).delete()
    )
    if deleted_count == 0:
        raise Http404


def erase_membership(membership: Membership) -> None:
    with activate_tenant(membership.tenant_id):
        end_membership(membership)
        delete_member_uploads(membership)
        delete_member_notifications(membership)
        if membership.user:
            delete_user_feedback(membership.user, membership.tenant_id)
        # Cascades to the other tables; tests/test_relations.py lists them.
        membership.delete()


def erase_account(user: User) -> None:
    delete_feedback(list_user_feedback(user))
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()


def enqueue_confirmation(user: User, tenant: Tenant | None) -> None:
    with translation.override(select_language(get_latest_client_locale(user).language_tag)):
        if tenant is None:
            body = _("As you asked, your Foyer account and all its data have been deleted.")
        else:
            template = _("As you asked, your membership and data at %(name)s have been deleted.")
            body = template % {"name": tenant.name}
        enqueue_text_mail(user.email, _("Your data has been deleted"), body + "\n")


@transaction.atomic
def complete_deletion(request_id: UUID) -> None:
    """Erase the data of a due request. A request that was cancelled or completed is skipped."""
    request = (
        queries.list_due_requests(timezone.now()).select_for_update().filter(id=request_id).first()
    )
    if request is None or request.user is None:
        return
    user = request.user
    enqueue_confirmation(user, request.tenant)
    for membership in list_affected_memberships(user, request.tenant_id):
        erase_membership(membership)
    request.status = DeletionStatus.DONE
    request.user = None
    request.save()
    if request.tenant_id is None:
        erase_account(user)
