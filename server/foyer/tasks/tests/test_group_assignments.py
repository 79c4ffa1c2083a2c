from datetime import date

import pytest

from foyer.authentication.invitations import accept_invitation
from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.tasks import assignments, jobs, services
from foyer.tasks.models import Task, TaskAssignment, TaskSource
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.clients import create_member_client

LIST_PATH = "/admin/tasks/taskassignment/"


@pytest.fixture
def group_ids(tenant):
    return [GroupFactory().id]


@pytest.fixture
def assignment(group_ids):
    MembershipFactory.create_batch(2, group_ids=group_ids)
    return assignments.create_assignment({"title": "Swim test"}, group_ids=group_ids)


def list_task_titles(membership):
    entries = create_member_client(membership).get("/agenda").json()["results"]
    return [entry["title"] for entry in entries]


def test_later_group_member_has_task_once(assignment, group_ids):
    membership = MembershipFactory(group_ids=group_ids)

    assert [list_task_titles(membership) for _ in range(2)] == [["Swim test"], ["Swim test"]]


def test_invited_member_receives_task_only_after_joining(assignment, group_ids):
    membership = MembershipFactory(group_ids=group_ids, status="invited")
    jobs.create_missing_tasks()
    assert not membership.tasks.exists()

    accept_invitation(membership.user, membership.id)
    jobs.create_missing_tasks()

    assert get_bell_entry(membership=membership).kind == "task_assigned"


def test_group_member_without_user_is_not_assigned(group_ids):
    dependant = MembershipFactory(group_ids=group_ids, user=None)

    assignments.create_assignment({"title": "Swim test"}, group_ids=group_ids)

    assert not dependant.tasks.exists()


def test_later_group_member_without_user_is_not_assigned(assignment, group_ids):
    dependant = MembershipFactory(group_ids=group_ids, user=None)

    jobs.create_missing_tasks()

    assert not dependant.tasks.exists()


def test_member_of_other_group_has_no_task(assignment):
    membership = MembershipFactory(group_ids=[GroupFactory().id])

    jobs.create_missing_tasks()

    assert list_task_titles(membership) == []


def test_overdue_open_task_reaches_later_member(assignment, group_ids):
    assignments.update_assignment(assignment.id, {"due_on": date(2020, 1, 1)})
    membership = MembershipFactory(group_ids=group_ids)

    jobs.create_missing_tasks()

    assert membership.tasks.get().title == "Swim test"


def test_past_due_completed_task_skips_later_member(assignment, group_ids):
    assignments.update_assignment(assignment.id, {"due_on": date(2020, 1, 1)})
    assignment.tasks.update(done=True)

    assert list_task_titles(MembershipFactory(group_ids=group_ids)) == []


def test_empty_group_can_be_assigned_in_console(console_client, group_ids):
    console_client.post(f"{LIST_PATH}add/", {"title": "Collect a badge", "groups": group_ids})

    assert list_task_titles(MembershipFactory(group_ids=group_ids)) == ["Collect a badge"]


def test_task_withdrawn_from_one_member_does_not_return(assignment):
    task = assignment.tasks.first()

    assignments.withdraw_task(task.id)
    jobs.create_missing_tasks()

    assert list_task_titles(task.membership) == []


def test_change_reaches_current_and_later_members(assignment, group_ids):
    assignments.update_assignment(assignment.id, {"notes": "Bring a towel."})
    MembershipFactory(group_ids=group_ids)

    jobs.create_missing_tasks()

    assert [task.notes for task in Task.objects.all()] == ["Bring a towel."] * 3


def test_change_notifies_only_members_with_open_task(assignment):
    done_task, open_task = assignment.tasks.all()
    services.update_task(done_task.membership, done_task.id, {"done": True})

    assignments.update_assignment(assignment.id, {"due_on": date(2040, 7, 1)})

    assert get_bell_entry(notification__kind="task_changed").target_id == open_task.id


def test_new_title_keeps_due_date_of_one_member(assignment):
    task = assignment.tasks.first()
    assignments.update_assigned_task(task.id, {"due_on": date(2040, 7, 1)})

    assignments.update_assignment(assignment.id, {"title": "Capsize drill", "due_on": None})

    task.refresh_from_db()
    assert (task.title, task.due_on) == ("Capsize drill", date(2040, 7, 1))


def test_withdrawal_notifies_every_member(assignment):
    assignments.withdraw_assignment(assignment.id)

    assert len(list_bell_entries(notification__kind="task_withdrawn")) == 2
    assert not Task.objects.exists()


def test_console_list_counts_done_tasks(console_client, assignment):
    task = assignment.tasks.first()
    services.update_task(task.membership, task.id, {"done": True})

    assert "1 of 2" in console_client.get(LIST_PATH).text


def test_console_lists_members_of_one_assignment(console_client, assignment, membership):
    assignments.create_assignment({"title": "Other"}, [membership.id])

    response = console_client.get("/admin/tasks/task/", {"assignment__id__exact": assignment.id})

    assert set(response.context["cl"].result_list) == set(assignment.tasks.all())


def test_purge_deletes_only_assignments_without_tasks_or_groups(assignment, membership):
    assignments.create_assignment({"title": "Return the radio"}, [membership.id])
    Task.objects.all().delete()

    jobs.purge_deleted_tasks()

    assert TaskAssignment.objects.get() == assignment


def test_finished_list_ignores_open_task_without_assignment(console_client, assignment):
    assignment.tasks.update(done=True)
    TaskFactory(source=TaskSource.ASSIGNED)

    response = console_client.get(LIST_PATH, {"period": "past"})

    assert list(response.context["cl"].result_list) == [assignment]
