from datetime import date, datetime
from typing import NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel

TASK_TITLE_MAX_LENGTH = 200
TASK_NOTES_MAX_LENGTH = 2000


class TaskSource(models.TextChoices):
    SELF = "self"
    ASSIGNED = "assigned"
    ACTION_ITEM = "action_item"


# The tasks that administrators see and change, also after the member has deleted them.
IS_ASSIGNED = Q(source=TaskSource.ASSIGNED)
HAS_GROUPS = ~Q(audience_group_ids=[])


class TaskContent(NamedTuple):
    title: str
    notes: str
    due_at: datetime | None
    due_on: date | None


class TaskContentModel(TenantModel):
    title = EncryptedTextField(max_length=TASK_TITLE_MAX_LENGTH)
    notes = EncryptedTextField(max_length=TASK_NOTES_MAX_LENGTH, blank=True, default="")
    due_at = models.DateTimeField(null=True, blank=True)
    # Set for a task without a time, which stays on this day in every zone. `due_at` is then
    # the end of the day in the tenant's zone and only orders the task.
    due_on = models.DateField(null=True, blank=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.assigned_content.title

    @property
    def assigned_content(self) -> TaskContent:
        """The content as the administrator wrote it."""
        return TaskContent(self.title, self.notes, self.due_at, self.due_on)


class TaskAssignment(TaskContentModel):
    """What an administrator assigned. Each assignee has their own Task."""

    # Empty when only named members are assigned.
    audience_group_ids = ArrayField(models.UUIDField(), default=list, editable=False)
    # The memberships that have received a Task, so that a withdrawn or pruned one never returns.
    recipient_ids = ArrayField(models.UUIDField(), default=list, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        verbose_name = "assigned task"
        indexes = [
            models.Index(fields=["tenant", "-created_at"], name="assignment_by_creation"),
            models.Index(fields=["tenant"], condition=HAS_GROUPS, name="assignment_with_groups"),
        ]


class Task(TaskContentModel):
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="tasks", db_index=False, verbose_name="member"
    )
    assignment = models.ForeignKey(
        TaskAssignment,
        models.CASCADE,
        null=True,
        default=None,
        editable=False,
        related_name="tasks",
    )
    source = models.CharField(max_length=11, choices=TaskSource.choices, default=TaskSource.SELF)
    # The id of the action item and the title of its meeting. The task outlives both.
    source_id = models.UUIDField(null=True, blank=True)
    source_title = EncryptedTextField(blank=True, default="")
    # Set when an assigned task is first edited. Read them through `assigned_content`.
    assigned_title = EncryptedTextField(blank=True, default="", editable=False)
    assigned_notes = EncryptedTextField(blank=True, default="", editable=False)
    assigned_due_at = models.DateTimeField(null=True, blank=True, editable=False)
    assigned_due_on = models.DateField(null=True, blank=True, editable=False)
    done = models.BooleanField(default=False)
    completed_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    # When the task was created, or its member last changed the due time.
    scheduled_at = models.DateTimeField(default=timezone.now, editable=False)
    # A deleted task keeps its row until a job purges it, so that Undo restores every field.
    # An assigned task is not purged.
    deleted_at = models.DateTimeField(null=True, blank=True, editable=False)

    class Meta:
        verbose_name_plural = "tasks by member"
        indexes = [
            models.Index(fields=["membership", "completed_at"], name="task_by_completion"),
            models.Index(
                fields=["due_at"],
                condition=Q(done=False, due_on=None),
                name="task_open_by_due_time",
            ),
            models.Index(
                fields=["tenant", "done", "due_at"],
                include=["assignment", "deleted_at"],
                condition=IS_ASSIGNED,
                name="task_assigned_by_due_time",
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

    @property
    def assigned_content(self) -> TaskContent:
        if not self.assigned_title:
            return super().assigned_content
        return TaskContent(
            self.assigned_title, self.assigned_notes, self.assigned_due_at, self.assigned_due_on
        )
