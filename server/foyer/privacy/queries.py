from datetime import datetime

from django.db.models import QuerySet

from foyer.accounts.models import User
from foyer.privacy.models import GRACE_PERIOD, DeletionRequest, DeletionStatus


def list_pending_requests(user: User) -> QuerySet[DeletionRequest]:
    requests = DeletionRequest.objects.filter(user=user, status=DeletionStatus.PENDING)
    return requests.select_related("tenant").order_by("requested_at")


def list_due_requests(now: datetime) -> QuerySet[DeletionRequest]:
    return DeletionRequest.objects.filter(
        status=DeletionStatus.PENDING, requested_at__lte=now - GRACE_PERIOD
    )
