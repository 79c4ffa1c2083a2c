from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import (
    Values,
    assign_values,
    lock_row,
    require_field_names,
)
from foyer.notifications.live import publish_update
from foyer.tasks.models import IS_ASSIGNED, Task, TaskContent, TaskContentModel, TaskSource
from foyer.tasks.queries import list_current_tasks, list_visible_tasks
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import lock_memberships

END_OF_DAY = time(23, 59, 59)
DELETED_TASK_RETENTION = timedelta(hours=1)
# Open and recently completed tasks of one member. The agenda returns them all.
MAX_CURRENT_TASK_COUNT = 2000
CONTENT_FIELDS = TaskContent._fields


def build_due_values(
    tenant: Tenant, due_at: datetime | None = None, due_on: date | None = None
) -> dict[str, Any]:
    """Return both due columns for a timestamp (`due_at`), a whole day (`due_on`) or neither."""
    if due_on is not None:
        due_at = datetime.combine(due_on, END_OF_DAY, tenant.zone_info)
    return {"due_at": due_at, "due_on": due_on}


def publish_task_update(task: Task) -> None:
    publish_update(TargetType.TASK, task.id, [task.membership_id])


def write_task_values(task: Task, **values: Any) -> Task:
    """Write only `values`, so that concurrent changes to other columns survive."""
    for name, value in values.items():
        setattr(task, name, value)
    task.save(update_fields=list(values))
    publish_task_update(task)
    return task


def overwrite_tasks(tasks: QuerySet[Task], **values: str) -> None:
    tasks.update(**values)
    for task in tasks.only("membership"):
        publish_task_update(task)


def build_assigned_values(content: TaskContent) -> dict[str, Any]:
    return {f"assigned_{name}": value for name, value in content._asdict().items()}


def clean_task_values(task: TaskContentModel, values: Values, tenant: Tenant) -> dict[str, Any]:
    """Validate `values`. Either of `due_at` and `due_on` replaces the whole due date."""
    assign_values(task, values)
    cleaned_values = {name: getattr(task, name) for name in values}
    if "due_at" in values or "due_on" in values:
        due_at, due_on = cleaned_values.get("due_at"), cleaned_values.get("due_on")
        cleaned_values |= build_due_values(tenant, due_at, due_on)
    return cleaned_values


def enforce_task_limit(membership: Membership) -> None:
    """Call after the insert, in its transaction."""
    lock_memberships([membership.id])
    if list_current_tasks(membership, timezone.now()).count() > MAX_CURRENT_TASK_COUNT:
        raise ConflictError("task_limit_reached", _("Your list is full. Delete some tasks first."))


@transaction.atomic
def create_task(actor: Membership, values: Values, client_id: UUID | None = None) -> Task:
    require_field_names(values, CONTENT_FIELDS)
    values = clean_task_values(Task(membership=actor), values, actor.tenant)
    task, is_created = get_or_create_by_client_id(
        list_visible_tasks(actor), client_id, membership=actor, **values
    )
    if is_created:
        enforce_task_limit(actor)
        publish_task_update(task)
    return task


@transaction.atomic
def update_task(actor: Membership, task_id: UUID, changes: Values) -> Task:
    require_field_names(changes, [*CONTENT_FIELDS, "done"])
    task = lock_row(list_visible_tasks(actor), task_id)
    was_done, previous_due_at, assigned_content = task.done, task.due_at, task.assigned_content
    values = clean_task_values(task, changes, actor.tenant)
    if task.source == TaskSource.ASSIGNED and values.keys() & CONTENT_FIELDS:
        values |= build_assigned_values(assigned_content)
    if task.due_at != previous_due_at:
        values["scheduled_at"] = timezone.now()
    if task.done != was_done:
        values["completed_at"] = timezone.now() if task.done else None
    return write_task_values(task, **values)


@transaction.atomic
def delete_task(actor: Membership, task_id: UUID) -> None:
    write_task_values(lock_row(list_visible_tasks(actor), task_id), deleted_at=timezone.now())


@transaction.atomic
def restore_task(actor: Membership, task_id: UUID) -> Task:
    return write_task_values(lock_row(actor.tasks.all(), task_id), deleted_at=None)


@transaction.atomic
def get_or_create_action_item_task(
    membership: Membership, action_item_id: UUID, title: str, source_title: str
) -> Task:
    """Return the member's one task for `action_item_id`. A deleted one is replaced."""
    membership.tasks.filter(source_id=action_item_id, deleted_at__isnull=False).delete()
    task, is_created = Task.objects.get_or_create(
        membership=membership,
        source_id=action_item_id,
        defaults={"source": TaskSource.ACTION_ITEM, "title": title, "source_title": source_title},
    )
    if is_created:
        publish_task_update(task)
    return task


def build_purge_filter(now: datetime) -> Q:
    return Q(deleted_at__lt=now - DELETED_TASK_RETENTION) & ~IS_ASSIGNED


def purge_deleted_tasks(tenant: Tenant) -> None:
    Task.objects.filter(build_purge_filter(timezone.now())).delete()
