from foyer.accounts.models import User
from foyer.authentication.responses import AccountResponse, MembershipResponse, UserResponse
from foyer.notifications.queries import load_unread_entries
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.responses import build_tenant_response
from foyer.tenants.scope import activate_tenant


def build_membership_response(membership: Membership) -> MembershipResponse:
    is_active = membership.status == Membership.Status.ACTIVE
    with activate_tenant(membership.tenant_id):
        unread_entries, unread_count = load_unread_entries(membership) if is_active else ([], 0)
    return MembershipResponse(
        id=membership.id,
        tenant_id=membership.tenant_id,
        role="admin" if membership.role == Membership.Role.ADMIN else "member",
        status="active" if is_active else "invited",
        tenant=build_tenant_response(membership.tenant),
        unread_count=unread_count,
        unread_entries=unread_entries,
    )


def get_account(user: User, requested_tenant_id: str) -> AccountResponse:
    """`tenant` is `requested_tenant_id` if the user is active there, else their first tenant."""
    memberships = [
        build_membership_response(membership)
        for membership in list_user_memberships(user).exclude(status=Membership.Status.REMOVED)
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
