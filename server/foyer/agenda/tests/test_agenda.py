from itertools import cycle, islice

import pytest

from foyer.agenda.queries import get_agenda
from foyer.agenda.tests.items import (
    ITEM_CREATORS,
    SCHEDULED_ITEM_CREATORS,
    create_booking,
    create_event,
    create_meeting,
    create_task,
    get_time,
)
from foyer.events.tests.factories import DutyClaimFactory, RsvpFactory
from foyer.meetings.tests.factories import MeetingResponseFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory


def list_entries(client):
    return client.get("/agenda").json()["results"]


def list_ids(client):
    return [entry["id"] for entry in list_entries(client)]


def test_entries_are_merged_by_start_with_undated_last(member_client, membership):
    create_task(membership, None)
    create_event(membership, get_time(days=4))
    create_meeting(membership, get_time(days=3))
    create_task(membership, get_time(days=2))
    create_booking(membership, get_time(days=1))

    types = [entry["type"] for entry in list_entries(member_client)]

    assert types == ["booking", "task", "meeting", "event", "task"]


@pytest.mark.parametrize("item_count", [5, 500])
def test_query_count_is_constant(member_client, membership, django_assert_num_queries, item_count):
    for create_item in islice(cycle(ITEM_CREATORS.values()), item_count):
        create_item(membership, get_time(days=1))

    with django_assert_num_queries(10):
        assert len(list_entries(member_client)) == item_count


@pytest.mark.parametrize("duty_count", [1, 5])
def test_query_count_is_constant_with_duties(
    member_client, membership, django_assert_num_queries, duty_count
):
    DutyClaimFactory.create_batch(duty_count, membership=membership)

    with django_assert_num_queries(9):
        assert len(list_entries(member_client)) == duty_count


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_entry_embeds_detail_response(member_client, membership, module):
    item = ITEM_CREATORS[module](membership, get_time(days=1))

    [entry] = list_entries(member_client)

    assert entry["detail"] == member_client.get(f"/{module}/{item.id}").json()


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_item_in_progress_is_listed(member_client, membership, module):
    item = ITEM_CREATORS[module](membership, get_time(days=-1), ends_at=get_time(hours=1))

    assert list_ids(member_client) == [str(item.id)]


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_item_of_yesterday_is_absent(member_client, membership, module):
    ITEM_CREATORS[module](membership, get_time(days=-1))

    assert list_ids(member_client) == []


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_item_of_disabled_module_is_absent(member_client, membership, tenant, module):
    ITEM_CREATORS[module](membership, get_time(days=1))
    tenant.enabled_modules.remove(module)
    tenant.save()

    assert list_ids(member_client) == []


@pytest.mark.parametrize("module", ITEM_CREATORS)
def test_item_of_other_member_is_absent(member_client, module):
    ITEM_CREATORS[module](MembershipFactory(), get_time(days=1))

    assert list_ids(member_client) == []


@pytest.mark.parametrize("module", ITEM_CREATORS)
def test_results_cover_60_days(member_client, membership, module):
    item = ITEM_CREATORS[module](membership, get_time(days=60, hours=-1))
    ITEM_CREATORS[module](membership, get_time(days=60, hours=1))

    assert list_ids(member_client) == [str(item.id)]


@pytest.mark.parametrize(
    ("module", "status"),
    [
        ("events", "not_going"),
        ("events", "waitlisted"),
        ("meetings", "pending"),
        ("meetings", "declined"),
        ("bookings", "cancelled"),
    ],
)
def test_unaccepted_item_is_absent(member_client, membership, module, status):
    ITEM_CREATORS[module](membership, get_time(days=1), status=status)

    assert list_ids(member_client) == []


@pytest.mark.parametrize("create_item", [create_event, create_meeting])
def test_cancelled_item_is_absent(member_client, membership, create_item):
    create_item(membership, get_time(days=1), cancelled_at=get_time())

    assert list_ids(member_client) == []


@pytest.mark.parametrize("create_item", [create_event, create_meeting])
def test_item_of_other_group_is_absent(member_client, membership, create_item):
    create_item(membership, get_time(days=1), audience_group_ids=[GroupFactory().id])

    assert list_ids(member_client) == []


def test_acceptance_of_other_member_does_not_list_declined_item(member_client, membership):
    RsvpFactory(event=create_event(membership, get_time(days=1), "not_going"))
    MeetingResponseFactory(meeting=create_meeting(membership, get_time(days=1), "declined"))

    assert list_ids(member_client) == []


@pytest.mark.parametrize("status", ["going", "not_going", "waitlisted"])
def test_event_with_claimed_duties_is_one_entry(member_client, membership, status):
    event = create_event(membership, get_time(days=1), status)
    DutyClaimFactory.create_batch(2, membership=membership, duty__event=event)

    assert list_ids(member_client) == [str(event.id)]


def test_claimed_duty_lists_unanswered_event(member_client, membership):
    DutyClaimFactory(membership=membership)

    [entry] = list_entries(member_client)

    assert [duty["isClaimed"] for duty in entry["detail"]["duties"]] == [True]


def test_duty_of_other_member_lists_no_event(member_client):
    DutyClaimFactory()

    assert list_ids(member_client) == []


def test_embedded_action_items_reflect_only_own_tasks(member_client, membership):
    meeting = create_meeting(membership, get_time(days=1))
    other_membership = MeetingResponseFactory(meeting=meeting).membership
    first_item, second_item = meeting.action_items.all()
    create_task(membership, None, source_id=first_item.id)
    create_task(other_membership, None, source_id=second_item.id)

    action_items = list_entries(member_client)[0]["detail"]["actionItems"]

    assert [item["isInTasks"] for item in action_items] == [True, False]


def test_overdue_tasks_lead_however_old(member_client, membership):
    expected_ids = [str(create_task(membership, get_time(days=days)).id) for days in (-90, -1, 1)]

    assert list_ids(member_client) == expected_ids


def test_done_task_is_hidden_seven_days_after_completion(member_client, membership):
    recent = create_task(membership, None, done=True, completed_at=get_time(days=-7, hours=1))
    create_task(membership, None, done=True, completed_at=get_time(days=-7))

    assert list_ids(member_client) == [str(recent.id)]


def test_distant_tasks_hold_only_tasks_after_60_days(member_client, membership):
    task = create_task(membership, get_time(days=61))
    create_event(membership, get_time(days=61))

    distant_tasks = member_client.get("/agenda").json()["distantTasks"]

    assert [entry["id"] for entry in distant_tasks] == [str(task.id)]


def test_waitlisted_event_count_excludes_started_events(member_client, membership):
    create_event(membership, get_time(days=1), status="waitlisted")
    create_event(membership, get_time(minutes=-5), status="waitlisted")

    assert member_client.get("/agenda").json()["waitlistedEventCount"] == 1


def test_agenda_can_be_read_for_membership_without_user(tenant):
    dependant = MembershipFactory(user=None)
    event = create_event(dependant, get_time(days=1))

    assert [entry.id for entry in get_agenda(dependant, get_time()).results] == [event.id]


@pytest.mark.parametrize("module", SCHEDULED_ITEM_CREATORS)
def test_agenda_uses_given_time(membership, module):
    ITEM_CREATORS[module](membership, get_time(days=1))

    assert get_agenda(membership, now=get_time(days=2)).results == []
