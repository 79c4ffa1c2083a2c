from datetime import UTC, date, datetime

import pytest

from foyer.console.tests.clients import list_messages
from foyer.delivery.tests.entries import get_bell_entry
from foyer.tasks import assignments
from foyer.tasks.models import Task, TaskSource
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory

LIST_PATH = "/admin/tasks/task/"
PRIVATE_SOURCES = [TaskSource.SELF, TaskSource.ACTION_ITEM]


@pytest.fixture
def assign_task(console_client, membership):
    defaults = {"title": "Return the radio", "members": [membership.id]}
    return lambda **values: console_client.post(f"{LIST_PATH}add/", defaults | values)


def list_invalid_fields(response):
    return list(response.context["adminform"].form.errors)


def test_assigning_notifies_member(assign_task, membership):
    assign_task()

    task = membership.tasks.get(source=TaskSource.ASSIGNED)
    record = get_bell_entry(membership=membership)
    assert (record.kind, record.target_id, record.body) == ("task_assigned", task.id, task.title)


def test_group_gives_each_active_member_one_task(assign_task):
    group = GroupFactory()
    members = MembershipFactory.create_batch(2, group_ids=[group.id])
    MembershipFactory(group_ids=[group.id], status="removed")

    assign_task(members=[members[0].id], groups=[group.id])

    assignee_ids = Task.objects.values_list("membership_id", flat=True)
    assert sorted(assignee_ids) == sorted(member.id for member in members)


def test_dependants_who_get_no_task_are_counted(assign_task):
    group = GroupFactory()
    MembershipFactory(group_ids=[group.id])
    MembershipFactory.create_batch(2, group_ids=[group.id], user=None, name="Maja")

    response = assign_task(groups=[group.id])

    assert "don’t get tasks: 2 left out." in list_messages(response)[0]


def test_due_time_is_in_tenant_zone(assign_task):
    assign_task(due_date="2030-07-01", due_time="18:00")

    assert Task.objects.get().due_at == datetime(2030, 7, 1, 17, tzinfo=UTC)


def test_date_without_time_sets_due_on(assign_task):
    assign_task(due_date="2030-07-01")

    assert Task.objects.get().due_on == date(2030, 7, 1)


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"members": []}, "members"),
        ({"due_time": "18:00"}, "due_date"),
        ({"due_date": "9999-12-31"}, "due_date"),
        ({"due_date": "2030-03-31", "due_time": "01:30"}, "__all__"),
    ],
)
def test_assigning_rejects_invalid_field(assign_task, values, expected_field):
    assert list_invalid_fields(assign_task(**values)) == [expected_field]


def test_assigning_rejects_member_of_other_tenant(assign_task):
    with activate_tenant(TenantFactory().id):
        foreign_membership = MembershipFactory()

    assert list_invalid_fields(assign_task(members=[foreign_membership.id])) == ["members"]


def test_assigning_rejects_too_many_assignees(assign_task, monkeypatch):
    monkeypatch.setattr(assignments, "MAX_ASSIGNEE_COUNT", 1)
    group = GroupFactory()
    MembershipFactory(group_ids=[group.id])

    assert list_invalid_fields(assign_task(groups=[group.id])) == ["groups"]


def test_change_form_renames_task(console_client):
    task = TaskFactory(source=TaskSource.ASSIGNED, done=True)

    console_client.post(f"{LIST_PATH}{task.id}/change/", {"title": "Renamed"})

    assert Task.objects.values_list("title", "done").get() == ("Renamed", True)


def test_list_shows_only_assigned_tasks(console_client):
    assigned_task = TaskFactory(source=TaskSource.ASSIGNED)
    for source in PRIVATE_SOURCES:
        TaskFactory(source=source)

    assert list(console_client.get(LIST_PATH).context["cl"].result_list) == [assigned_task]


@pytest.mark.parametrize("view_name", ["change", "delete", "history"])
@pytest.mark.parametrize("source", PRIVATE_SOURCES)
def test_private_task_cannot_be_opened(console_client, source, view_name):
    task = TaskFactory(source=source, title="Private title")

    response = console_client.get(f"{LIST_PATH}{task.id}/{view_name}/", follow=True)

    assert "Private title" not in response.text


def test_bulk_deletion_skips_private_tasks(console_client):
    private_task, assigned_task = TaskFactory(), TaskFactory(source=TaskSource.ASSIGNED)
    selection = {"_selected_action": [private_task.id, assigned_task.id]}

    console_client.post(LIST_PATH, {"action": "delete_selected", "post": "yes", **selection})

    assert Task.objects.get() == private_task
