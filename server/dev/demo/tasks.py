from dataclasses import dataclass

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.meetings.models import ActionItem
from foyer.tasks.models import Task, TaskAssignment, TaskSource
from foyer.tasks.services import build_due_values
from foyer.tenants.models import Membership
from foyer.tenants.models.audience import build_member_filter


@dataclass(frozen=True)
class DemoTask:
    title: str
    day_offset: int | None = None
    source: TaskSource = TaskSource.SELF
    is_done: bool = False
    account_key: str = "alex"
    notes: str = ""
    clock_time: str | None = None
    # Assigns the task to this group instead of the account.
    group_name: str | None = None


TASKS = {
    "club": [
        DemoTask("Return the club radio", -2, TaskSource.ASSIGNED),
        DemoTask("Pay race entry", 0, is_done=True),
        DemoTask(
            "Enter the spring head race",
            1,
            notes="Entries open at noon: https://example.org/spring-head",
            clock_time="12:00",
        ),
        DemoTask("Get a trailer quote", 3, TaskSource.ACTION_ITEM),
        DemoTask("Renew first-aid certificate"),
        DemoTask("Renew racing licence", 85),
        DemoTask("Check the launch fuel", 1, TaskSource.ASSIGNED, account_key="priya"),
        DemoTask("Send the subscription reminders", 4, account_key="lena"),
    ],
    "workplace": [
        DemoTask(
            "Complete the fire safety refresher",
            4,
            TaskSource.ASSIGNED,
            notes="It takes 15 minutes: https://example.org/fire-safety",
        ),
        DemoTask("Send the print proofs", 2),
        DemoTask("Archive last year’s projects"),
    ],
    "choir": [
        DemoTask(
            "Learn the tenor line of Shenandoah",
            6,
            TaskSource.ASSIGNED,
            notes="Sing along with https://example.org/shenandoah",
            group_name="Tenors",
        ),
        DemoTask("Buy an amber scarf", 14),
    ],
}


def build_task(organisation: DemoOrganisation, demo: DemoTask, membership: Membership) -> Task:
    due_at = due_on = None
    if demo.day_offset is not None:
        due_at = organisation.get_local_time(demo.day_offset, demo.clock_time or "12:00")
        due_on = None if demo.clock_time else due_at.date()
    task = Task(
        membership=membership,
        title=demo.title,
        notes=demo.notes,
        source=demo.source,
        done=demo.is_done,
        completed_at=timezone.now() if demo.is_done else None,
        **build_due_values(organisation.tenant, due_at, due_on),
    )
    if demo.source == TaskSource.ACTION_ITEM:
        action_item = ActionItem.objects.select_related("meeting").get(text=demo.title)
        task.source_id, task.source_title = action_item.id, action_item.meeting.title
    return task


def seed_task(organisation: DemoOrganisation, demo: DemoTask) -> None:
    group_ids, members = [], [organisation.accounts[demo.account_key]]
    if demo.group_name:
        group_ids = [organisation.groups[demo.group_name].id]
        members = list(Membership.objects.filter(build_member_filter(group_ids)))
    tasks = [build_task(organisation, demo, member) for member in members]
    if demo.source == TaskSource.ASSIGNED:
        assignment = TaskAssignment.objects.create(
            audience_group_ids=group_ids,
            recipient_ids=[member.id for member in members],
            **tasks[0].assigned_content._asdict(),
        )
        for task in tasks:
            task.assignment = assignment
    Task.objects.bulk_create(tasks)


def seed_tasks(organisation: DemoOrganisation) -> None:
    for demo in TASKS[organisation.key]:
        seed_task(organisation, demo)
