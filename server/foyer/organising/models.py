import uuid

from django.db import models
from django.utils import timezone

from foyer.events.models import Event
from foyer.tenants.models import Membership, TenantModel


class Attendance(TenantModel):
    """An organiser's record that a member came. It is independent of the member's RSVP."""

    event = models.ForeignKey(Event, models.CASCADE, related_name="attendances")
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="attendances", db_index=False
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "event"], name="attendance_unique")
        ]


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
