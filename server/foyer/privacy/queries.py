from django.db.models import QuerySet
from django.utils import timezone

from foyer.accounts.models import User
from foyer.privacy.models import GRACE_PERIOD, DeletionRequest, DeletionStatus


def list_pending_requests(user: User) -> QuerySet[DeletionRequest]:
    requests = DeletionRequest.objects.filter(user=user, status=DeletionStatus.PENDING)
    return requests.select_related("tenant").order_by("requested_at")


def list_due_requests() -> QuerySet[DeletionRequest]:
    return DeletionRequest.objects.filter(
        status=DeletionStatus.PENDING, requested_at__lte=timezone.now() - GRACE_PERIOD
    )
