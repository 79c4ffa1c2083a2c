from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from foyer.tasks import jobs, services
from foyer.tasks.models import Task, TaskSource
from foyer.tasks.queries import list_visible_tasks
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.scope import activate_tenant


@pytest.fixture
def task(membership):
    return TaskFactory(membership=membership, source=TaskSource.ASSIGNED)


def test_create_trims_title(member_client, membership):
    member_client.post("/tasks", {"title": "  Pay race entry "})

    assert membership.tasks.get().title == "Pay race entry"


def test_created_task_has_source_self(member_client):
    assert member_client.post("/tasks", {"title": "Pay race entry"}).json()["source"] == "self"


def test_created_task_is_open(member_client):
    assert member_client.post("/tasks", {"title": "Pay race entry"}).json()["done"] is False


def test_create_with_repeated_id_stores_one_task(member_client):
    body = {"id": str(uuid4()), "title": "Pay race entry"}

    status_codes = [member_client.post("/tasks", body).status_code for _ in range(2)]

    assert status_codes == [201, 201]
    assert Task.objects.count() == 1


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"title": "   "}, "title"),
        ({"title": "x" * 201}, "title"),
        ({"title": "a\x00b"}, "title"),
        ({"title": "Task", "dueOn": "9999-12-31"}, "dueOn"),
        ({"title": "Task", "dueAt": "tomorrow"}, "dueAt"),
        ({"title": "Task", "dueOn": "2030-01-01", "dueAt": "2030-01-01T10:00:00Z"}, "dueOn"),
    ],
)
def test_create_rejects_invalid_field(member_client, body, expected_field):
    assert list(member_client.post("/tasks", body).json()["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_due_on_is_unchanged_by_tenant_zone(member_client, tenant, time_zone):
    tenant.time_zone = time_zone
    tenant.save()

    member_client.post("/tasks", {"title": "Task", "dueOn": "2030-03-05"})

    assert Task.objects.get().due_on.isoformat() == "2030-03-05"


def test_title_is_encrypted_at_rest(membership):
    TaskFactory(membership=membership, title="Private title")

    with connection.cursor() as cursor:
        cursor.execute("SELECT title FROM tasks_task")
        assert b"Private title" not in cursor.fetchone()[0]


def test_due_at_replaces_due_on(member_client, task):
    member_client.patch(f"/tasks/{task.id}", {"dueOn": "2030-03-05"})

    body = member_client.patch(f"/tasks/{task.id}", {"dueAt": "2030-03-06T10:00:00Z"}).json()

    assert (body["dueAt"], body["dueOn"]) == ("2030-03-06T10:00:00Z", None)


def test_renaming_keeps_due_date(member_client, task):
    member_client.patch(f"/tasks/{task.id}", {"dueOn": "2030-03-05"})

    body = member_client.patch(f"/tasks/{task.id}", {"title": "Renamed"}).json()

    assert (body["title"], body["dueOn"]) == ("Renamed", "2030-03-05")


def test_repeated_completion_keeps_first_completed_at(member_client, task):
    first = member_client.patch(f"/tasks/{task.id}", {"done": True}).json()

    second = member_client.patch(f"/tasks/{task.id}", {"done": True}).json()

    assert first["completedAt"] is not None
    assert second["completedAt"] == first["completedAt"]


def test_reopening_clears_completed_at(member_client, task):
    member_client.patch(f"/tasks/{task.id}", {"done": True})

    body = member_client.patch(f"/tasks/{task.id}", {"done": False}).json()

    assert (body["done"], body["completedAt"]) == (False, None)


def test_deleted_task_is_not_visible(member_client, membership, task):
    member_client.delete(f"/tasks/{task.id}")

    assert not list_visible_tasks(membership).exists()


def test_restore_keeps_source(member_client, membership, task):
    member_client.delete(f"/tasks/{task.id}")

    member_client.post(f"/tasks/{task.id}/restore")

    assert list_visible_tasks(membership).get().source == TaskSource.ASSIGNED


@pytest.mark.parametrize(
    ("method", "suffix"), [("patch", ""), ("delete", ""), ("post", "/restore")]
)
def test_task_of_other_member_returns_404(member_client, method, suffix):
    response = getattr(member_client, method)(f"/tasks/{TaskFactory().id}{suffix}")

    assert response.status_code == 404


def test_purge_deletes_only_tasks_past_retention(task):
    recently_deleted = TaskFactory(deleted_at=timezone.now())
    TaskFactory(deleted_at=timezone.now() - timedelta(hours=2))

    with activate_tenant(None):
        jobs.purge_deleted_tasks()

    assert set(Task.objects.all()) == {task, recently_deleted}


def test_create_past_limit_is_refused(member_client, task, monkeypatch):
    monkeypatch.setattr(services, "MAX_CURRENT_TASK_COUNT", 1)

    assert member_client.post("/tasks", {"title": "Task"}).json()["code"] == "task_limit_reached"
    assert Task.objects.get() == task


def test_notes_survive_other_changes(member_client):
    notes = "See https://example.org/radio\nCharge it first."
    task_id = member_client.post("/tasks", {"title": "Radio", "notes": notes}).json()["id"]

    assert member_client.patch(f"/tasks/{task_id}", {"done": True}).json()["notes"] == notes
