from foyer.accounts.models import User
from foyer.authentication.responses import (
    AccountResponse,
    DependantResponse,
    MembershipResponse,
    UserResponse,
)
from foyer.notifications.queries import load_unread_entries
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_addressed_memberships, load_with_dependant_check
from foyer.tenants.responses import build_tenant_response
from foyer.tenants.scope import activate_tenant

MEMBERSHIP_FIELDS = (
    "role",
    "status",
    "invited_user",
    "is_guardian_only",
    "tenant__name",
    "tenant__logo",
    "tenant__primary_color",
    "tenant__enabled_modules",
    "tenant__time_zone",
    "tenant__language",
)


def build_membership_response(membership: Membership) -> MembershipResponse:
    is_active = not membership.is_invited
    with activate_tenant(membership.tenant_id):
        unread_entries, unread_count = load_unread_entries(membership) if is_active else ([], 0)
        dependants = membership.dependants if is_active else []
    return MembershipResponse(
        id=membership.id,
        tenant_id=membership.tenant_id,
        role="admin" if membership.role == Membership.Role.ADMIN else "member",
        status="active" if is_active else "invited",
        tenant=build_tenant_response(membership.tenant),
        unread_count=unread_count,
        unread_entries=unread_entries,
        is_guardian_only=membership.is_guardian_only,
        dependants=[
            DependantResponse(
                dependant.id,
                dependant.name,
                dependant.user_id is not None,
                dependant.deletion_due_at,
            )
            for dependant in dependants
        ],
    )


def get_account(user: User, requested_tenant_id: str) -> AccountResponse:
    """`tenant` is `requested_tenant_id` if the user is active there, else their first tenant."""
    rows = list_addressed_memberships(user).exclude(status=Membership.Status.REMOVED)
    memberships = [
        build_membership_response(row)
        for row in load_with_dependant_check(rows.only(*MEMBERSHIP_FIELDS))
    ]
    active_tenants = {
        str(membership.tenant_id): membership.tenant
        for membership in memberships
        if membership.status == "active"
    }
    first_tenant = next(iter(active_tenants.values()), None)
    deletion = user.deletion_requests.order_by("requested_at").first()
    return AccountResponse(
        user=UserResponse(id=user.id, email=user.email, display_name=user.display_name),
        tenant=active_tenants.get(requested_tenant_id, first_tenant),
        memberships=memberships,
        deletion_due_at=deletion.completes_at if deletion else None,
    )
