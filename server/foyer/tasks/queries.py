from datetime import datetime, timedelta

from django.db.models import Exists, OuterRef, Q, QuerySet

from foyer.tasks.models import HAS_GROUPS, Task
from foyer.tenants.models import Membership

DONE_TASK_VISIBILITY = timedelta(days=7)
TASK_FIELDS = (
    "title",
    "notes",
    "due_at",
    "due_on",
    "source",
    "source_id",
    "source_title",
    "done",
    "completed_at",
)


def list_visible_tasks(membership: Membership) -> QuerySet[Task]:
    return Task.objects.filter(membership_id=membership.id, deleted_at=None)


def list_ordered_tasks(membership: Membership) -> QuerySet[Task]:
    """Select what a TaskResponse shows, by due time with undated tasks last."""
    return list_visible_tasks(membership).only(*TASK_FIELDS).order_by("due_at", "created_at")


def list_current_tasks(membership: Membership, now: datetime) -> QuerySet[Task]:
    """Return the open and the recently completed tasks."""
    is_current = Q(completed_at=None) | Q(completed_at__gt=now - DONE_TASK_VISIBILITY)
    return list_ordered_tasks(membership).filter(is_current)


def list_open_tasks(membership: Membership, due_until: datetime) -> QuerySet[Task]:
    # `done=False` implies `completed_at=None`, which lets the index skip completed tasks.
    return list_ordered_tasks(membership).filter(
        done=False, completed_at=None, due_at__lte=due_until
    )


def build_open_assignment_filter(now: datetime) -> Q:
    """Match the assignments that still reach new members of their groups. Needs no scope.

    One is closed once it is past due and none of its active recipients still has it to do.
    """
    open_tasks = Task._base_manager.filter(
        assignment_id=OuterRef("id"),
        done=False,
        deleted_at=None,
        membership__status=Membership.Status.ACTIVE,
    )
    is_before_due_time = Q(due_at=None) | Q(due_at__gt=now)
    return HAS_GROUPS & (is_before_due_time | Q(recipient_ids=[]) | Q(Exists(open_tasks)))
