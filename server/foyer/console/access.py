"""Who may use the console, and for which tenant."""

from dataclasses import dataclass, field

from django.core.exceptions import PermissionDenied
from django.http import HttpRequest

from foyer.accounts.models import User
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships

TENANT_SESSION_KEY = "tenant_id"


@dataclass(frozen=True)
class ConsoleAccess:
    """`memberships` holds the user's active administrator memberships."""

    memberships: list[Membership] = field(default_factory=list)
    selected_tenant_id: str | None = None
    is_operator: bool = False

    @property
    def is_allowed(self) -> bool:
        return self.is_operator or bool(self.memberships)

    @property
    def administrator(self) -> Membership | None:
        """The membership in the selected tenant, or the oldest one if there is no such tenant."""
        for membership in self.memberships:
            if str(membership.tenant_id) == self.selected_tenant_id:
                return membership
        return self.memberships[0] if self.memberships else None


def load_access(user: User, selected_tenant_id: str | None = None) -> ConsoleAccess:
    memberships = list_user_memberships(user).filter(
        role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    )
    return ConsoleAccess(list(memberships), selected_tenant_id, user.is_operator)


def get_access(request: HttpRequest) -> ConsoleAccess:
    return getattr(request, "console_access", ConsoleAccess())


def get_administrator(request: HttpRequest) -> Membership:
    """Return the signed-in administrator's membership, with `tenant` loaded."""
    administrator = get_access(request).administrator
    if administrator is None:
        raise PermissionDenied
    return administrator
