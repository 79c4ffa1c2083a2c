from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from foyer.accounts.models import User
from foyer.core.models import UuidModel
from foyer.tenants.models import Membership, Tenant

GRACE_PERIOD = timedelta(days=7)


class DeletionStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(UuidModel):
    """Deletes the user's data in `tenant`, or the whole account when `tenant` is None."""

    # Cleared on completion, so that a finished request identifies no user.
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="deletion_requests")
    tenant = models.ForeignKey(Tenant, models.CASCADE, null=True, related_name="+")
    requested_at = models.DateTimeField(default=timezone.now)
    status = models.CharField(
        max_length=10, choices=DeletionStatus.choices, default=DeletionStatus.PENDING
    )
    # True if the request became due while the user was an organisation's last administrator.
    is_postponed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "tenant"],
                condition=models.Q(status=DeletionStatus.PENDING),
                nulls_distinct=False,
                name="deletion_request_unique_pending",
            )
        ]

    @property
    def completes_at(self) -> datetime:
        return self.requested_at + GRACE_PERIOD


class FormerDependant(Membership):
    """The console's list of removed members who never had a sign-in."""

    class Meta:
        proxy = True
