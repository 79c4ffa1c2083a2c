from datetime import date, datetime
from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.tasks.models import Task, TaskSource


class TaskResponse(ApiStruct):
    """A task with `dueOn` has no time and is due on that day in every zone."""

    id: UUID
    title: str
    due_at: datetime | None
    due_on: date | None
    source: TaskSource
    source_id: UUID | None
    source_title: str
    done: bool
    completed_at: datetime | None


TASK_COLUMNS: tuple[str, ...] = TaskResponse.__struct_fields__


def build_task_response(task: Task) -> TaskResponse:
    return TaskResponse(**{column: getattr(task, column) for column in TASK_COLUMNS})
