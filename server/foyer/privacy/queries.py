from datetime import datetime

from django.db.models import Q, QuerySet

from foyer.accounts.models import User
from foyer.privacy.models import GRACE_PERIOD, DeletionRequest, DeletionStatus
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships


def list_pending_requests(user: User) -> QuerySet[DeletionRequest]:
    requests = DeletionRequest.objects.filter(user=user, status=DeletionStatus.PENDING)
    return requests.select_related("tenant").order_by("requested_at")


def list_due_requests(now: datetime) -> QuerySet[DeletionRequest]:
    return DeletionRequest.objects.filter(
        status=DeletionStatus.PENDING, requested_at__lte=now - GRACE_PERIOD
    )


def list_former_memberships(user: User) -> QuerySet[Membership]:
    """Return the memberships that have ended, including those that are invited again."""
    is_invited_again = Q(status=Membership.Status.INVITED, has_left=True)
    return list_user_memberships(user).filter(
        Q(status=Membership.Status.REMOVED) | is_invited_again
    )
