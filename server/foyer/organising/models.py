import uuid

from django.db import models
from django.utils import timezone

from foyer.tenants.models import TenantModel


class FollowUp(TenantModel):
    """When an organiser last sent reminders, or invitations, from an item's audience page."""

    class Kind(models.TextChoices):
        REMINDER = "reminder"
        INVITATION = "invitation"

    # The id of an Audience's `item`.
    item_id = models.UUIDField(default=uuid.uuid4)
    kind = models.CharField(max_length=10, choices=Kind.choices, default=Kind.REMINDER)
    sent_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["item_id", "kind"], name="follow_up_unique")]
