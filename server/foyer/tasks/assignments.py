"""Assigning tasks to members and groups, and changing or withdrawing them."""

from collections.abc import Sequence
from copy import copy
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from foyer.core.writes import Values, attribute_errors_to, lock_row, require_field_names
from foyer.tasks import notifications
from foyer.tasks.models import IS_ASSIGNED, Task, TaskAssignment, TaskSource
from foyer.tasks.queries import build_open_assignment_filter
from foyer.tasks.services import (
    CONTENT_FIELDS,
    build_assigned_values,
    clean_task_values,
    publish_task_update,
    write_task_values,
)
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.models.audience import build_member_filter
from foyer.tenants.models.membership import validate_group_ids
from foyer.tenants.queries import get_active_tenant

# Each assignee gets a task and a notification of their own within the request.
MAX_ASSIGNEE_COUNT = 500
DUE_FIELDS = {"due_at", "due_on"}
# No member has this assignment's task, and none can receive it.
IS_EMPTY_ASSIGNMENT = Q(audience_group_ids=[], tasks=None)
# Guardians never see a dependant's tasks, so a task without a user could not be completed.
HAS_USER = Q(user__isnull=False)


def list_assignee_ids(membership_ids: Sequence[UUID], group_ids: Sequence[UUID]) -> list[UUID]:
    """Return each chosen member and each active member of the groups once."""
    if not membership_ids and not group_ids:
        raise ValidationError({"members": "Choose at least one member or group."})
    with attribute_errors_to("groups"):
        validate_group_ids(group_ids)
    members = Membership.objects.filter(
        Q(id__in=membership_ids) | Q(group_ids__overlap=list(group_ids)),
        HAS_USER,
        status=Membership.Status.ACTIVE,
    )
    assignee_ids = list(members.values_list("id", flat=True)[: MAX_ASSIGNEE_COUNT + 1])
    if len(assignee_ids) > MAX_ASSIGNEE_COUNT:
        message = f"Assign to at most {MAX_ASSIGNEE_COUNT} members at a time."
        raise ValidationError({"groups": message})
    if set(membership_ids) - set(assignee_ids):
        raise ValidationError({"members": "Choose only members who have joined and can sign in."})
    return assignee_ids


def add_recipients(assignment: TaskAssignment, membership_ids: Sequence[UUID]) -> None:
    """Give each of `membership_ids` their own task of the locked `assignment`, and notify them."""
    values = assignment.assigned_content._asdict()
    tasks = Task.objects.bulk_create(
        Task(membership_id=id, assignment=assignment, source=TaskSource.ASSIGNED, **values)
        for id in membership_ids
    )
    assignment.recipient_ids.extend(membership_ids)
    assignment.save(update_fields=["recipient_ids"])
    notifications.notify_assignees(notifications.TASK_ASSIGNED, tasks)
    for task in tasks:
        publish_task_update(task)


@transaction.atomic
def create_assignment(
    values: Values, membership_ids: Sequence[UUID] = (), group_ids: Sequence[UUID] = ()
) -> TaskAssignment:
    require_field_names(values, CONTENT_FIELDS)
    assignee_ids = list_assignee_ids(membership_ids, group_ids)
    values = clean_task_values(TaskAssignment(), values, get_active_tenant())
    assignment = TaskAssignment.objects.create(audience_group_ids=list(group_ids), **values)
    add_recipients(assignment, assignee_ids)
    return assignment


@transaction.atomic
def extend_assignment(assignment_id: UUID, members: QuerySet[Membership]) -> None:
    """Give the task to those of `members` who are in its groups and have never had it."""
    assignments = TaskAssignment.objects.select_for_update(no_key=True)
    assignment = assignments.filter(id=assignment_id).first()
    if assignment is None:
        return
    group_members = members.filter(build_member_filter(assignment.audience_group_ids), HAS_USER)
    if new_ids := set(group_members.values_list("id", flat=True)) - set(assignment.recipient_ids):
        add_recipients(assignment, list(new_ids))


def create_missing_member_tasks(membership: Membership) -> None:
    """Call before listing the member's tasks. It usually finds nothing, in one query."""
    if not membership.group_ids:
        return
    missing_ids = TaskAssignment.objects.filter(
        ~Q(recipient_ids__contains=[membership.id]),
        audience_group_ids__overlap=membership.group_ids,
    ).values_list("id", flat=True)
    if not missing_ids:
        return
    for assignment_id in missing_ids.filter(build_open_assignment_filter(timezone.now())):
        extend_assignment(assignment_id, Membership.objects.filter(id=membership.id))


def create_missing_tasks(tenant: Tenant) -> None:
    """Reach the new group members who do not open their list."""
    assignments = TaskAssignment.objects.filter(build_open_assignment_filter(timezone.now()))
    for assignment_id in assignments.values_list("id", flat=True):
        extend_assignment(assignment_id, Membership.objects.all())


def clean_content_changes(row: Task | TaskAssignment, changes: Values) -> Values:
    """Validate `changes`, and return those that differ from what is assigned."""
    require_field_names(changes, CONTENT_FIELDS)
    previous = row.assigned_content._asdict()
    values = clean_task_values(copy(row), changes, get_active_tenant())
    changed_names = {name for name in values if values[name] != previous[name]}
    # The two due columns are one value.
    if changed_names & DUE_FIELDS:
        changed_names |= DUE_FIELDS
    return {name: values[name] for name in changed_names}


def overwrite_assigned_tasks(tasks: list[Task], values: Values) -> None:
    """Each of `values` replaces the member's own edit of it, and no other edit."""
    for task in tasks:
        content = task.assigned_content._replace(**values)
        write_task_values(task, **values, **build_assigned_values(content))
    notifications.notify_assignees(notifications.TASK_CHANGED, tasks)


@transaction.atomic
def update_assignment(assignment_id: UUID, changes: Values) -> None:
    assignment = lock_row(TaskAssignment.objects.all(), assignment_id)
    if values := clean_content_changes(assignment, changes):
        TaskAssignment.objects.filter(id=assignment_id).update(**values)
        overwrite_assigned_tasks(list(assignment.tasks.select_for_update().order_by("id")), values)


@transaction.atomic
def update_assigned_task(task_id: UUID, changes: Values) -> None:
    """Change one member's task, such as to give them more time."""
    task = lock_row(Task.objects.filter(IS_ASSIGNED), task_id)
    if values := clean_content_changes(task, changes):
        overwrite_assigned_tasks([task], values)


def announce_withdrawal(tasks: list[Task]) -> None:
    notifications.notify_assignees(notifications.TASK_WITHDRAWN, tasks)
    for task in tasks:
        publish_task_update(task)


@transaction.atomic
def withdraw_assignment(assignment_id: UUID) -> None:
    assignment = lock_row(TaskAssignment.objects.all(), assignment_id)
    announce_withdrawal(list(assignment.tasks.all()))
    assignment.delete()


@transaction.atomic
def withdraw_task(task_id: UUID) -> None:
    task = lock_row(Task.objects.filter(IS_ASSIGNED), task_id)
    announce_withdrawal([task])
    task.delete()
    if task.assignment_id:
        TaskAssignment.objects.filter(IS_EMPTY_ASSIGNMENT, id=task.assignment_id).delete()


def purge_empty_assignments(tenant: Tenant) -> None:
    """Their tasks were pruned, or erased with their members."""
    TaskAssignment.objects.filter(IS_EMPTY_ASSIGNMENT).delete()
