from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q, QuerySet

from foyer.tasks.models import Task
from foyer.tasks.responses import TASK_COLUMNS
from foyer.tenants.models import Membership

DONE_TASK_VISIBILITY = timedelta(days=7)

UNDELETED_TASKS = Task.objects.filter(deleted_at=None)
TASK_ROWS = UNDELETED_TASKS.order_by("due_at", "created_at").values(*TASK_COLUMNS)


def list_visible_tasks(membership: Membership) -> QuerySet[Task]:
    return UNDELETED_TASKS.filter(membership_id=membership.id)


def list_task_rows(membership: Membership, now: datetime) -> QuerySet[Any, dict[str, Any]]:
    """Return open and recently completed tasks as TASK_COLUMNS, by due time with undated last."""
    is_current = Q(completed_at__isnull=True) | Q(completed_at__gt=now - DONE_TASK_VISIBILITY)
    return TASK_ROWS.filter(is_current, membership_id=membership.id)
