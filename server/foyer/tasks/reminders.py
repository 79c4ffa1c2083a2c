from django.db.models import Q

from foyer.reminders.plans import CommitmentColumns, CommitmentSource, PlanType
from foyer.tasks.models import Task
from foyer.tasks.notifications import TASK_REMINDER, TaskParameters

TIMED_OPEN_TASKS = CommitmentSource(
    Task,
    Q(done=False, deleted_at=None, due_on=None),
    CommitmentColumns(
        target_id="id", title="title", starts_at="due_at", committed_at="scheduled_at"
    ),
)
TASK_PLANS = PlanType(
    kind=TASK_REMINDER,
    target_model=Task,
    target_start_field="due_at",
    sources=[TIMED_OPEN_TASKS],
    build_parameters=lambda task, plan: TaskParameters(task.title, task.due_at),
)
