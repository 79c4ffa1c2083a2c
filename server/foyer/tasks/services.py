from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import (
    Values,
    assign_values,
    attribute_errors_to,
    lock_row,
    require_field_names,
)
from foyer.notifications.live import publish_update
from foyer.tasks import notifications
from foyer.tasks.models import IS_ASSIGNED, Assignment, Task, TaskSource
from foyer.tasks.queries import list_current_tasks, list_visible_tasks
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.models.membership import validate_group_ids
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import lock_memberships
from foyer.tenants.queries import get_active_tenant

END_OF_DAY = time(23, 59, 59)
DELETED_TASK_RETENTION = timedelta(hours=1)
# Each assignee gets a task and a notification of their own within the request.
MAX_ASSIGNEE_COUNT = 500
# Open and recently completed tasks of one member. The agenda returns them all.
MAX_CURRENT_TASK_COUNT = 2000
CONTENT_FIELDS = ("title", "due_at", "due_on")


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


def build_assignment_values(assignment: Assignment) -> dict[str, Any]:
    return {f"assigned_{name}": value for name, value in assignment._asdict().items()}


def clean_task_values(task: Task, values: Values, tenant: Tenant) -> dict[str, Any]:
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
    was_done, assignment = task.done, task.assignment
    values = clean_task_values(task, changes, actor.tenant)
    if task.source == TaskSource.ASSIGNED and values.keys() & CONTENT_FIELDS:
        values |= build_assignment_values(assignment)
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


def list_assignees(membership_ids: Sequence[UUID], group_ids: Sequence[UUID]) -> list[Membership]:
    """Return each chosen member and each active member of the groups once."""
    with attribute_errors_to("groups"):
        validate_group_ids(group_ids)
    members = Membership.objects.filter(
        Q(id__in=membership_ids) | Q(group_ids__overlap=list(group_ids)),
        status=Membership.Status.ACTIVE,
    )
    assignees = list(members[: MAX_ASSIGNEE_COUNT + 1])
    if len(assignees) > MAX_ASSIGNEE_COUNT:
        message = f"Assign to at most {MAX_ASSIGNEE_COUNT} members at a time."
        raise ValidationError({"groups": message})
    if set(membership_ids) - {assignee.id for assignee in assignees}:
        raise ValidationError({"members": "Choose only members who have joined."})
    if not assignees:
        message = "Choose at least one member, or a group that has members."
        raise ValidationError({"members": message})
    return assignees


@transaction.atomic
def assign_tasks(
    values: Values, membership_ids: Sequence[UUID], group_ids: Sequence[UUID] = ()
) -> list[Task]:
    """Give each assignee their own task with `values`, and notify them."""
    require_field_names(values, CONTENT_FIELDS)
    memberships = list_assignees(membership_ids, group_ids)
    values = clean_task_values(Task(membership=memberships[0]), values, get_active_tenant())
    tasks = Task.objects.bulk_create(
        Task(membership=membership, source=TaskSource.ASSIGNED, **values)
        for membership in memberships
    )
    notifications.notify_assignees(notifications.TASK_ASSIGNED, tasks)
    for task in tasks:
        publish_task_update(task)
    return tasks


@transaction.atomic
def update_assigned_task(task_id: UUID, changes: Values) -> None:
    """A changed title or due date replaces the member's own edit of it, and no other edit."""
    require_field_names(changes, CONTENT_FIELDS)
    task = lock_row(Task.objects.filter(IS_ASSIGNED), task_id)
    previous = task.assignment
    assignment = previous._replace(**clean_task_values(task, changes, task.tenant))
    if assignment == previous:
        return
    values = build_assignment_values(assignment)
    if assignment.title != previous.title:
        values["title"] = assignment.title
    if (assignment.due_at, assignment.due_on) != (previous.due_at, previous.due_on):
        values |= {"due_at": assignment.due_at, "due_on": assignment.due_on}
    write_task_values(task, **values)
    notifications.notify_assignees(notifications.TASK_CHANGED, [task])


@transaction.atomic
def withdraw_task(task_id: UUID) -> None:
    task = lock_row(Task.objects.filter(IS_ASSIGNED), task_id)
    notifications.notify_assignees(notifications.TASK_WITHDRAWN, [task])
    publish_task_update(task)
    task.delete()


def build_purge_filter(now: datetime) -> Q:
    return Q(deleted_at__lt=now - DELETED_TASK_RETENTION) & ~IS_ASSIGNED


def purge_deleted_tasks(tenant: Tenant) -> None:
    Task.objects.filter(build_purge_filter(timezone.now())).delete()
