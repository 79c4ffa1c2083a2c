import pytest
from django.core.exceptions import ValidationError

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.meetings.services import cancel_meeting, update_meeting
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory
from foyer.tasks.models import Task
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.clients import create_member_client
from tests.concurrency import map_concurrently


@pytest.fixture
def action_item(tenant):
    return ActionItemFactory(text="Book the marquee", meeting__title="Committee meeting")


def add_to_tasks(client, action_item):
    return client.post(f"/action-items/{action_item.id}/task")


def get_task_flags(client, action_item):
    [item] = client.get(f"/meetings/{action_item.meeting_id}").json()["actionItems"]
    return item["isInTasks"], item["isDone"]


def test_detail_lists_action_items_in_creation_order(member_client):
    meeting = MeetingFactory()
    expected_texts = [item.text for item in ActionItemFactory.create_batch(5, meeting=meeting)]

    items = member_client.get(f"/meetings/{meeting.id}").json()["actionItems"]

    assert [item["text"] for item in items] == expected_texts


def test_add_creates_task_with_source_action_item(member_client, membership, action_item):
    add_to_tasks(member_client, action_item)

    assert membership.tasks.values_list("title", "source", "source_id", "source_title").get() == (
        "Book the marquee",
        "action_item",
        action_item.id,
        "Committee meeting",
    )


@pytest.mark.django_db(transaction=True)
def test_simultaneous_adds_create_one_task(membership, action_item):
    clients = [create_member_client(membership) for _ in range(3)]

    responses = map_concurrently(lambda client: add_to_tasks(client, action_item), clients)

    assert {response.json()["id"] for response in responses} == {str(Task.objects.get().id)}


def test_detail_marks_added_item(member_client, action_item):
    add_to_tasks(member_client, action_item)

    assert get_task_flags(member_client, action_item) == (True, False)


def test_detail_marks_completed_item(member_client, action_item):
    task_id = add_to_tasks(member_client, action_item).json()["id"]

    member_client.patch(f"/tasks/{task_id}", {"done": True})

    assert get_task_flags(member_client, action_item) == (True, True)


def test_detail_ignores_task_of_other_member(member_client, action_item):
    add_to_tasks(create_member_client(MembershipFactory()), action_item)

    assert get_task_flags(member_client, action_item) == (False, False)


def test_add_after_delete_gives_one_visible_task(member_client, membership, action_item):
    member_client.delete(f"/tasks/{add_to_tasks(member_client, action_item).json()['id']}")

    add_to_tasks(member_client, action_item)

    assert list_visible_tasks(membership).count() == 1


def test_add_from_meeting_of_other_group_returns_404(member_client):
    action_item = ActionItemFactory(meeting__audience_group_ids=[GroupFactory().id])

    assert add_to_tasks(member_client, action_item).status_code == 404


def test_add_requires_tasks_module(member_client, tenant, action_item):
    tenant.enabled_modules = ["meetings"]
    tenant.save()

    assert add_to_tasks(member_client, action_item).json()["code"] == "module_disabled"


def test_add_after_delete_drops_earlier_edits(member_client, action_item):
    path = f"/tasks/{add_to_tasks(member_client, action_item).json()['id']}"
    member_client.patch(path, {"title": "Renamed", "dueOn": "2030-03-05"})
    member_client.delete(path)

    task = add_to_tasks(member_client, action_item).json()

    assert (task["title"], task["dueOn"]) == ("Book the marquee", None)


def test_add_from_cancelled_meeting_is_refused(member_client, action_item):
    cancel_meeting(action_item.meeting_id)

    assert add_to_tasks(member_client, action_item).json()["code"] == "meeting_cancelled"


def update_item(item, **changes):
    update_meeting(item.meeting_id, {"action_items": [{"id": item.id, **changes}]})


def test_assignment_notifies_assignee(membership, action_item):
    update_item(action_item, assignee=membership)

    entry = get_bell_entry(membership=membership)
    assert (entry.title, entry.body) == (
        "New action item for you",
        "Book the marquee · Committee meeting",
    )


def test_reassignment_notifies_previous_assignee(membership):
    update_item(ActionItemFactory(assignee=membership), assignee=MembershipFactory())

    assert get_bell_entry(membership=membership).title == "Action item withdrawn"


def test_deletion_notifies_assignee(membership):
    update_meeting(ActionItemFactory(assignee=membership).meeting_id, {"action_items": []})

    assert get_bell_entry(membership=membership).title == "Action item withdrawn"


def test_unchanged_item_sends_no_notification(membership):
    item = ActionItemFactory(assignee=membership)

    update_item(item, text=item.text, assignee=membership)

    assert list_bell_entries() == []


def test_assignee_outside_audience_is_refused(membership):
    item = ActionItemFactory(meeting__audience_group_ids=[GroupFactory().id])

    with pytest.raises(ValidationError, match=r"action_items\.0\.assignee"):
        update_item(item, assignee=membership)


def test_correction_reaches_task(member_client, action_item):
    add_to_tasks(member_client, action_item)

    update_item(action_item, text="Book two marquees")

    assert Task.objects.get().title == "Book two marquees"


def test_correction_notifies_assignee_and_task_owners(member_client, membership):
    item = ActionItemFactory(assignee=MembershipFactory())
    add_to_tasks(member_client, item)

    update_item(item, text="Book two marquees")

    assert {entry.membership for entry in list_bell_entries()} == {membership, item.assignee}


def test_correction_skips_task_of_former_audience_member(member_client, action_item):
    add_to_tasks(member_client, action_item)
    update_meeting(action_item.meeting_id, {"audience_group_ids": [GroupFactory().id]})

    update_item(action_item, text="Confidential")

    assert Task.objects.get().title == "Book the marquee"


def test_meeting_title_reaches_task(member_client, action_item):
    add_to_tasks(member_client, action_item)

    update_meeting(action_item.meeting_id, {"title": "Board meeting"})

    assert Task.objects.get().source_title == "Board meeting"
