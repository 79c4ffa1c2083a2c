from datetime import date, datetime, timedelta

from django.utils.translation import gettext as _

from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
    join_details,
)
from foyer.notifications.services import notify_individually
from foyer.tasks.models import Task
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class TaskParameters(Parameters, frozen=True):
    title: str
    due_at: datetime | None = None
    due_on: date | None = None


def describe_task(task: TaskParameters, formatter: Formatter) -> str:
    if task.due_at is None:
        return task.title
    due = formatter.format_day(task.due_on) if task.due_on else formatter.format_period(task.due_at)
    return join_details(task.title, _("Due %(due)s") % {"due": due})


TASK_ASSIGNED = NotificationKind(
    name="task_assigned",
    target_type=TargetType.TASK,
    group=PreferenceGroup.REQUESTS,
    parameters_type=TaskParameters,
    render=lambda task, formatter: Message(_("New task for you"), describe_task(task, formatter)),
    recipient_rule=RecipientRule.MEMBER,
)
TASK_DUE = NotificationKind(
    name="task_due",
    target_type=TargetType.TASK,
    group=PreferenceGroup.REQUESTS,
    parameters_type=TaskParameters,
    render=lambda task, formatter: Message(_("Still to do"), describe_task(task, formatter)),
    has_email_fallback=True,
    recipient_rule=RecipientRule.MEMBER,
)
TASK_CHANGED = NotificationKind(
    name="task_changed",
    target_type=TargetType.TASK,
    group=PreferenceGroup.PLANS,
    parameters_type=TaskParameters,
    render=lambda task, formatter: Message(_("Task changed"), describe_task(task, formatter)),
    is_urgent=True,
    recipient_rule=RecipientRule.MEMBER,
    invalidates_reminders=True,
)
TASK_WITHDRAWN = NotificationKind(
    name="task_withdrawn",
    target_type=TargetType.TASK,
    group=PreferenceGroup.PLANS,
    parameters_type=TaskParameters,
    render=lambda task, formatter: Message(_("Task withdrawn"), task.title),
    is_urgent=True,
    recipient_rule=RecipientRule.MEMBER,
    is_cancellation=True,
    invalidates_reminders=True,
)
TASK_REMINDER = NotificationKind(
    name="task_reminder",
    target_type=TargetType.TASK,
    group=PreferenceGroup.PLANS,
    parameters_type=TaskParameters,
    render=lambda task, formatter: Message(_("Task reminder"), describe_task(task, formatter)),
    is_urgent=True,
    expiry=timedelta(days=1),
    recipient_rule=RecipientRule.MEMBER,
)


def build_parameters(task: Task) -> TaskParameters:
    content = task.assigned_content
    return TaskParameters(content.title, content.due_at, content.due_on)


def notify_assignees(kind: NotificationKind[TaskParameters], tasks: list[Task]) -> None:
    """Notify the owner of each of `tasks` that is neither done nor deleted."""
    targets = {
        task.membership_id: (task.id, build_parameters(task))
        for task in tasks
        if not task.done and task.deleted_at is None
    }
    if targets:
        notify_individually(kind, targets)
