from datetime import timedelta
from typing import Any

from django.db.models import Q, QuerySet

from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.tasks.models import Task
from foyer.tasks.responses import TASK_COLUMNS
from foyer.tenants.models import ACTIVE_MEMBERSHIP, Viewer

DONE_TASK_VISIBILITY = timedelta(days=7)


def list_visible_tasks(membership: Viewer) -> QuerySet[Task]:
    return Task.objects.filter(membership_id=membership.id, deleted_at=None)


@build_queryset_once
def list_task_rows() -> QuerySet[Any, dict[str, Any]]:
    """Return open and recently completed tasks as TASK_COLUMNS, by due time with undated last."""
    is_current = Q(completed_at=None) | Q(completed_at__gt=NOW - DONE_TASK_VISIBILITY)
    tasks = list_visible_tasks(ACTIVE_MEMBERSHIP).filter(is_current)
    return tasks.order_by("due_at", "created_at").values(*TASK_COLUMNS)
