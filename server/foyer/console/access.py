"""Who may use the console, and for which tenant. An organiser is an administrator or a leader."""

from dataclasses import dataclass, field

from django.core.exceptions import PermissionDenied
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from foyer.accounts.models import User
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships

TENANT_SESSION_KEY = "tenant_id"


@dataclass(frozen=True)
class ConsoleAccess:
    """`memberships` holds the user's active organiser memberships."""

    memberships: list[Membership] = field(default_factory=list)
    selected_tenant_id: str | None = None
    is_operator: bool = False

    @property
    def is_allowed(self) -> bool:
        return self.is_operator or bool(self.memberships)

    @property
    def is_leader(self) -> bool:
        return self.organiser is not None and not self.organiser.is_administrator

    @property
    def organiser(self) -> Membership | None:
        """The membership in the selected tenant, or the oldest one if there is no such tenant."""
        for membership in self.memberships:
            if str(membership.tenant_id) == self.selected_tenant_id:
                return membership
        return self.memberships[0] if self.memberships else None


def filter_organisers(memberships: QuerySet[Membership]) -> QuerySet[Membership]:
    is_organiser = Q(role=Membership.Role.ADMIN) | Q(leaderships__isnull=False)
    return memberships.filter(is_organiser, status=Membership.Status.ACTIVE).distinct()


def require_unchanged_access(organiser: Membership) -> None:
    """Raise PermissionDenied if `organiser` has lost the role that it was loaded with."""
    memberships = Membership.objects.filter(id=organiser.id, role=organiser.role)
    if not filter_organisers(memberships).exists():
        raise PermissionDenied


def load_access(user: User, selected_tenant_id: str | None = None) -> ConsoleAccess:
    memberships = filter_organisers(list_user_memberships(user))
    return ConsoleAccess(list(memberships), selected_tenant_id, user.is_operator)


def get_access(request: HttpRequest) -> ConsoleAccess:
    return getattr(request, "console_access", ConsoleAccess())


def get_organiser(request: HttpRequest) -> Membership:
    """Return the signed-in organiser's membership, with `tenant` loaded."""
    organiser = get_access(request).organiser
    if organiser is None:
        raise PermissionDenied
    return organiser
