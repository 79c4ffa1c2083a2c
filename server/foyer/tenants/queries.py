from collections.abc import Iterable
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet

from foyer.accounts.models import User
from foyer.tenants.models import IS_INVITED, Membership, Tenant
from foyer.tenants.scope import get_active_tenant_id


def get_active_tenant() -> Tenant:
    return Tenant.objects.get(id=get_active_tenant_id())


def list_user_memberships(user: User) -> QuerySet[Membership]:
    """Return the user's memberships of every status in every tenant. Needs no scope."""
    return Membership.unscoped.filter(user=user).select_related("tenant").order_by("created_at")


def list_addressed_memberships(user: User) -> QuerySet[Membership]:
    """Like `list_user_memberships`, with the dependants that `user` is invited to sign in as."""
    memberships = Membership.unscoped.filter(Q(user=user) | Q(invited_user=user))
    return memberships.select_related("tenant").order_by("created_at")


def load_with_dependant_check(memberships: QuerySet[Membership]) -> list[Membership]:
    """Load `memberships` so that `dependants` runs a query only for those who have any."""
    rows = memberships.annotate(any_dependant_id=F("dependant_links__dependant_id"))
    for membership in rows:
        if membership.any_dependant_id is None:
            membership.dependants = []
    # The join returns a row per dependant.
    return list(dict.fromkeys(rows))


def list_user_invitations(user: User) -> QuerySet[Membership]:
    return list_addressed_memberships(user).filter(IS_INVITED)


def list_active_members(membership_ids: Iterable[UUID]) -> QuerySet[Membership]:
    return Membership.objects.filter(id__in=membership_ids, status=Membership.Status.ACTIVE)


def list_active_administrators() -> QuerySet[Membership]:
    return Membership.objects.filter(role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE)


def list_active_user_memberships(user_ids: Iterable[UUID]) -> QuerySet[Membership]:
    """Return the active memberships of `user_ids` in every tenant. Needs no scope."""
    memberships = Membership.unscoped.filter(user_id__in=user_ids, status=Membership.Status.ACTIVE)
    return memberships.select_related("tenant")


def list_orphaned_users(user_ids: Iterable[UUID]) -> QuerySet[User]:
    """Return those of `user_ids` who are no operator, and whom no tenant has or has invited."""
    is_invited = Exists(Membership.unscoped.filter(invited_user=OuterRef("id")))
    return User.objects.filter(~is_invited, id__in=user_ids, memberships=None, is_operator=False)
