from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tasks import notifications
from foyer.tasks.models import Task, TaskSource
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership, Tenant

END_OF_DAY = time(23, 59, 59)
DELETED_TASK_RETENTION = timedelta(hours=1)


def build_due_values(
    tenant: Tenant, due_at: datetime | None = None, due_on: date | None = None
) -> dict[str, Any]:
    """Return both due columns for a moment (`due_at`), a whole day (`due_on`) or neither."""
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


def lock_task(membership: Membership, task_id: UUID) -> Task:
    return get_object_or_404(list_visible_tasks(membership).select_for_update(), id=task_id)


def create_task(
    membership: Membership, title: str, client_id: UUID | None = None, **due: Any
) -> Task:
    task, is_created = get_or_create_by_client_id(
        list_visible_tasks(membership),
        client_id,
        membership=membership,
        title=title,
        **build_due_values(membership.tenant, **due),
    )
    if is_created:
        publish_task_update(task)
    return task


@transaction.atomic
def update_task(membership: Membership, task_id: UUID, **changes: Any) -> Task:
    """Apply `changes`. Either of `due_at` and `due_on` replaces the whole due date."""
    task = lock_task(membership, task_id)
    if "due_at" in changes or "due_on" in changes:
        changes |= build_due_values(membership.tenant, changes.get("due_at"), changes.get("due_on"))
    if changes.get("done", task.done) != task.done:
        changes["completed_at"] = timezone.now() if changes["done"] else None
    return write_task_values(task, **changes)


@transaction.atomic
def delete_task(membership: Membership, task_id: UUID) -> None:
    write_task_values(lock_task(membership, task_id), deleted_at=timezone.now())


@transaction.atomic
def restore_task(membership: Membership, task_id: UUID) -> Task:
    own_tasks = Task.objects.filter(membership=membership).select_for_update()
    return write_task_values(get_object_or_404(own_tasks, id=task_id), deleted_at=None)


@transaction.atomic
def get_or_create_action_item_task(
    membership: Membership, action_item_id: UUID, title: str, source_title: str
) -> Task:
    """Return the member's one task for `action_item_id`, reopened if they had deleted it."""
    task, is_created = Task.objects.select_for_update().get_or_create(
        membership=membership,
        source_id=action_item_id,
        defaults={"source": TaskSource.ACTION_ITEM, "title": title, "source_title": source_title},
    )
    if is_created:
        publish_task_update(task)
    elif task.deleted_at is not None:
        write_task_values(task, deleted_at=None, done=False, completed_at=None)
    return task


@transaction.atomic
def assign_tasks(memberships: Iterable[Membership], **values: Any) -> list[Task]:
    """Give each membership its own task with `values`, and notify it."""
    tasks = Task.objects.bulk_create(
        Task(membership=membership, source=TaskSource.ASSIGNED, **values)
        for membership in memberships
    )
    for task in tasks:
        notifications.notify_task_assigned(task)
        publish_task_update(task)
    return tasks


@transaction.atomic
def withdraw_task(task: Task) -> None:
    publish_task_update(task)
    task.delete()


def purge_deleted_tasks(tenant: Tenant) -> None:
    Task.objects.filter(deleted_at__lt=timezone.now() - DELETED_TASK_RETENTION).delete()
