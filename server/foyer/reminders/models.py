import uuid

from django.db import models
from django.utils import timezone

from foyer.accounts.models import DeviceSession
from foyer.reminders.offsets import NO_REMINDER
from foyer.tenants.models import Membership, TenantModel


class Reminder(TenantModel):
    """The offset of the person reminded, for a plan of their own or of a dependant.

    A plan without a row has the user's default offset. A row without a plan has no effect.
    """

    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="reminders", db_index=False
    )
    target_type = models.CharField(max_length=20, default="")
    target_id = models.UUIDField(default=uuid.uuid4)
    offset_min = models.PositiveSmallIntegerField(default=NO_REMINDER)
    chosen_at = models.DateTimeField(default=timezone.now)
    # The reminder time that is already in the bell. A new start or offset gives a new time.
    reminded_for = models.DateTimeField(null=True, default=None)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "target_id"], name="reminder_unique")
        ]


class ScheduledReminder(models.Model):
    """A device's report that it has scheduled a local notification for `remind_at`.

    A device has one pending set for all of its user's tenants.
    """

    device_session = models.ForeignKey(DeviceSession, models.CASCADE, related_name="+")
    target_id = models.UUIDField(default=uuid.uuid4)
    remind_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_id", "remind_at", "device_session"], name="reminder_report_unique"
            )
        ]

    def __str__(self) -> str:
        return f"{self.target_id} at {self.remind_at}"
