from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q, QuerySet

from foyer.tasks.models import Task
from foyer.tasks.responses import TASK_COLUMNS
from foyer.tenants.models import Membership

DONE_TASK_VISIBILITY = timedelta(days=7)


def list_visible_tasks(membership: Membership) -> QuerySet[Task]:
    return Task.objects.filter(membership_id=membership.id, deleted_at__isnull=True)


def list_task_rows(membership: Membership, now: datetime) -> QuerySet[Any, dict[str, Any]]:
    """Return open and recently completed tasks as TASK_COLUMNS, by due time with undated last."""
    is_current = Q(completed_at__isnull=True) | Q(completed_at__gt=now - DONE_TASK_VISIBILITY)
    tasks = list_visible_tasks(membership).filter(is_current)
    return tasks.order_by("due_at", "created_at").values(*TASK_COLUMNS)
