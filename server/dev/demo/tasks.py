from dataclasses import dataclass

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.meetings.models import ActionItem
from foyer.tasks.models import Task, TaskSource
from foyer.tasks.services import build_due_values


@dataclass(frozen=True)
class DemoTask:
    title: str
    day_offset: int | None = None
    source: TaskSource = TaskSource.SELF
    is_done: bool = False
    account_key: str = "alex"


TASKS = {
    "club": [
        DemoTask("Return the club radio", -2, TaskSource.ASSIGNED),
        DemoTask("Pay race entry", 0, is_done=True),
        DemoTask("Get a trailer quote", 3, TaskSource.ACTION_ITEM),
        DemoTask("Renew first-aid certificate"),
        DemoTask("Renew racing licence", 85),
        DemoTask("Check the launch fuel", 1, TaskSource.ASSIGNED, account_key="priya"),
        DemoTask("Send the subscription reminders", 4, account_key="lena"),
    ],
    "workplace": [
        DemoTask("Complete the fire safety refresher", 4, TaskSource.ASSIGNED),
        DemoTask("Send the print proofs", 2),
        DemoTask("Archive last year’s projects"),
    ],
    "choir": [
        DemoTask("Learn the tenor line of Shenandoah", 6, TaskSource.ASSIGNED),
        DemoTask("Buy an amber scarf", 14),
    ],
}


def build_task(organisation: DemoOrganisation, demo: DemoTask) -> Task:
    due_on = None
    if demo.day_offset is not None:
        due_on = organisation.get_local_time(demo.day_offset, "12:00").date()
    task = Task(
        membership=organisation.accounts[demo.account_key],
        title=demo.title,
        source=demo.source,
        done=demo.is_done,
        completed_at=timezone.now() if demo.is_done else None,
        **build_due_values(organisation.tenant, due_on=due_on),
    )
    if demo.source == TaskSource.ACTION_ITEM:
        action_item = ActionItem.objects.select_related("meeting").get(text=demo.title)
        task.source_id, task.source_title = action_item.id, action_item.meeting.title
    return task


def seed_tasks(organisation: DemoOrganisation) -> None:
    Task.objects.bulk_create(build_task(organisation, demo) for demo in TASKS[organisation.key])
