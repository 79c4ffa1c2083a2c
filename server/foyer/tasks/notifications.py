from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members
from foyer.tasks.models import Task


def notify_task_assigned(task: Task) -> None:
    notify_members(
        [task.membership_id],
        kind=NotificationKind.TASK_ASSIGNED,
        target_id=task.id,
        title="New task for you",
        body=task.title,
    )
