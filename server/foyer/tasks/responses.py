from datetime import date, datetime
from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.tasks.models import Task, TaskSource


class TaskResponse(ApiStruct):
    """A task with `dueOn` has no time and is due on that day in every zone."""

    id: UUID
    title: str
    notes: str
    due_at: datetime | None
    due_on: date | None
    source: TaskSource
    source_id: UUID | None
    source_title: str
    done: bool
    completed_at: datetime | None


def build_task_response(task: Task) -> TaskResponse:
    return TaskResponse(
        id=task.id,
        title=task.title,
        notes=task.notes,
        due_at=task.due_at,
        due_on=task.due_on,
        source=TaskSource(task.source),
        source_id=task.source_id,
        source_title=task.source_title,
        done=task.done,
        completed_at=task.completed_at,
    )
