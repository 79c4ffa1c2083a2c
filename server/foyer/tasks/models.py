from datetime import date, datetime
from typing import NamedTuple

from django.db import models
from django.db.models import Q
from django.utils import timezone

from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel

TASK_TITLE_MAX_LENGTH = 200


class TaskSource(models.TextChoices):
    SELF = "self"
    ASSIGNED = "assigned"
    ACTION_ITEM = "action_item"


# The tasks that administrators see and change, also after the member has deleted them.
IS_ASSIGNED = Q(source=TaskSource.ASSIGNED)


class Assignment(NamedTuple):
    """An assigned task as the administrator wrote it."""

    title: str
    due_at: datetime | None
    due_on: date | None


class Task(TenantModel):
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="tasks", db_index=False, verbose_name="member"
    )
    title = EncryptedTextField(max_length=TASK_TITLE_MAX_LENGTH)
    due_at = models.DateTimeField(null=True, blank=True)
    # Set for a task without a time, which stays on this day in every zone. `due_at` is then
    # the end of the day in the tenant's zone and only orders the task.
    due_on = models.DateField(null=True, blank=True)
    source = models.CharField(max_length=11, choices=TaskSource.choices, default=TaskSource.SELF)
    # The id of the action item and the title of its meeting. The task outlives both.
    source_id = models.UUIDField(null=True, blank=True)
    source_title = EncryptedTextField(blank=True, default="")
    # Set when an assigned task is first edited. Read them through `assignment`.
    assigned_title = EncryptedTextField(blank=True, default="", editable=False)
    assigned_due_at = models.DateTimeField(null=True, blank=True, editable=False)
    assigned_due_on = models.DateField(null=True, blank=True, editable=False)
    done = models.BooleanField(default=False)
    completed_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    # A deleted task keeps its row until a job purges it, so that Undo restores every field.
    # An assigned task is not purged.
    deleted_at = models.DateTimeField(null=True, blank=True, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["membership", "completed_at"], name="task_by_completion"),
            models.Index(
                fields=["tenant", "-created_at"],
                condition=IS_ASSIGNED,
                name="task_assigned_by_creation",
            ),
            models.Index(
                fields=["tenant", "deleted_at"],
                condition=Q(deleted_at__isnull=False),
                name="task_by_deletion",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["membership", "source_id"], name="task_unique_source"),
            models.CheckConstraint(
                condition=Q(due_on=None) | Q(due_at__isnull=False), name="task_due_on_has_due_at"
            ),
            models.CheckConstraint(
                condition=Q(done=True) | Q(completed_at=None), name="task_completed_only_when_done"
            ),
        ]

    def __str__(self) -> str:
        return self.assignment.title

    @property
    def assignment(self) -> Assignment:
        if not self.assigned_title:
            return Assignment(self.title, self.due_at, self.due_on)
        return Assignment(self.assigned_title, self.assigned_due_at, self.assigned_due_on)
