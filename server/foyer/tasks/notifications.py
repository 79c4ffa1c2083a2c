from django.utils.translation import gettext as _

from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
)
from foyer.notifications.services import notify_individually
from foyer.tasks.models import Task
from foyer.tenants.modules import TargetType


class TaskParameters(Parameters, frozen=True):
    title: str


TASK_ASSIGNED = NotificationKind(
    name="task_assigned",
    target_type=TargetType.TASK,
    group=PreferenceGroup.REQUESTS,
    parameters_type=TaskParameters,
    render=lambda task, formatter: Message(_("New task for you"), task.title),
    recipient_rule=RecipientRule.MEMBER,
)


def notify_tasks_assigned(tasks: list[Task]) -> None:
    targets = {task.membership_id: (task.id, TaskParameters(task.title)) for task in tasks}
    notify_individually(TASK_ASSIGNED, targets)
