from datetime import date, timedelta

import pytest
from django.utils import timezone

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.tasks import assignments, services
from foyer.tasks.models import Task, TaskSource
from foyer.tasks.tests.factories import TaskFactory

LIST_PATH = "/admin/tasks/task/"
DUE_ON = date(2030, 7, 1)


@pytest.fixture
def task(membership, tenant):
    due_values = services.build_due_values(tenant, due_on=DUE_ON)
    return TaskFactory(
        membership=membership, source=TaskSource.ASSIGNED, title="Return the radio", **due_values
    )


def test_new_due_date_notifies_urgently(task):
    assignments.update_assigned_task(task.id, {"due_on": date(2030, 7, 2)})

    entry = get_bell_entry(notification__is_urgent=True)
    assert entry.body == "Return the radio · Due Tuesday 2 July"


def test_withdrawal_notifies_urgently(task):
    assignments.withdraw_task(task.id)

    entry = get_bell_entry(notification__is_urgent=True)
    assert (entry.title, entry.body) == ("Task withdrawn", "Return the radio")


def test_withdrawal_of_done_task_sends_no_notification(membership, task):
    services.update_task(membership, task.id, {"done": True})

    assignments.withdraw_task(task.id)

    assert list_bell_entries() == []


def test_unchanged_values_send_no_notification(task):
    assignments.update_assigned_task(task.id, {"title": task.title, "due_on": DUE_ON})

    assert list_bell_entries() == []


def test_member_edits_keep_assignment_in_console_form(console_client, membership, task):
    services.update_task(membership, task.id, {"title": "Mine"})
    services.update_task(membership, task.id, {"due_on": None})

    form = console_client.get(f"{LIST_PATH}{task.id}/change/").context["adminform"].form

    assert (form["title"].value(), form["due_date"].value()) == ("Return the radio", DUE_ON)


def test_member_rename_keeps_title_in_console_list(console_client, membership, task):
    services.update_task(membership, task.id, {"title": "My own wording"})

    assert "My own wording" not in console_client.get(LIST_PATH).text


def test_new_due_date_keeps_member_title(membership, task):
    services.update_task(membership, task.id, {"title": "Mine"})

    assignments.update_assigned_task(task.id, {"due_on": date(2030, 7, 2)})

    assert Task.objects.values_list("title", "due_on").get() == ("Mine", date(2030, 7, 2))


def test_corrected_title_replaces_member_title(membership, task):
    services.update_task(membership, task.id, {"title": "Mine"})

    assignments.update_assigned_task(task.id, {"title": "Return both radios"})

    assert Task.objects.get().title == "Return both radios"


def test_console_marks_task_that_member_deleted(console_client, membership, task):
    services.delete_task(membership, task.id)

    assert "Removed by the member" in console_client.get(LIST_PATH).text


def test_purge_keeps_assigned_task(tenant, task):
    Task.objects.update(deleted_at=timezone.now() - timedelta(days=1))

    services.purge_deleted_tasks(tenant)

    assert Task.objects.get() == task


def test_member_notes_stay_out_of_console_form(console_client, membership, task):
    services.update_task(membership, task.id, {"notes": "My own wording"})

    assert "My own wording" not in console_client.get(f"{LIST_PATH}{task.id}/change/").text
