import pytest

from foyer.agenda.tests.items import (
    ITEM_CREATORS,
    create_event,
    create_meeting,
    create_task,
    get_time,
)
from foyer.events.tests.factories import DutyClaimFactory, EventFactory
from foyer.home import queries
from foyer.home.queries import MAX_BADGE_COUNT
from foyer.meetings.tests.factories import MeetingFactory
from foyer.news.tests.factories import PostFactory
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.tenants.modules import Module
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from foyer.visits.tests.factories import VisitFactory


def get_home(client):
    return client.get("/home").json()


def list_entry_ids(client):
    return [entry["id"] for entry in get_home(client)["entries"]]


@pytest.fixture
def counted_items(membership, time_machine):
    time_machine.move_to(get_time(), tick=False)
    PostFactory.create_batch(4)
    EventFactory.create_batch(3)
    MeetingFactory.create_batch(2)
    VisitFactory(host=membership)


def test_badge_counts_are_per_module(counted_items, member_client):
    expected_counts = {"news": 4, "events": 3, "meetings": 2, "visits": 1}

    assert get_home(member_client)["badgeCounts"] == expected_counts


def test_disabled_modules_count_zero(counted_items, member_client, tenant):
    tenant.enabled_modules = []
    tenant.save()

    assert set(get_home(member_client)["badgeCounts"].values()) == {0}


def test_meeting_badge_counts_only_meetings_awaiting_reply(member_client, membership):
    for status in ("pending", "confirmed", "declined"):
        create_meeting(membership, get_time(days=1), status)
    MeetingFactory(starts_at=get_time(minutes=-1))
    MeetingFactory(cancelled_at=get_time())
    MeetingFactory(audience_group_ids=[GroupFactory().id])

    assert get_home(member_client)["badgeCounts"]["meetings"] == 1


def test_unread_notification_count_is_per_member(member_client, membership):
    NotificationRecordFactory(membership=membership)
    NotificationRecordFactory()

    assert get_home(member_client)["unreadNotificationCount"] == 1


def test_entries_are_first_three_of_agenda(member_client, membership):
    for day_offset, create_item in enumerate(ITEM_CREATORS.values(), start=1):
        create_item(membership, get_time(days=day_offset))

    assert get_home(member_client)["entries"] == member_client.get("/agenda").json()["results"][:3]


def test_overdue_tasks_do_not_displace_next_entry(member_client, membership):
    for _ in range(3):
        create_task(membership, get_time(days=-1))
    event = create_event(membership, get_time(days=1))

    assert list_entry_ids(member_client)[3] == str(event.id)


def test_entries_exclude_done_and_undated_tasks(member_client, membership):
    create_task(membership, None)
    create_task(membership, get_time(days=1), done=True)

    assert list_entry_ids(member_client) == []


def test_entries_do_not_need_tasks_module(member_client, membership, tenant):
    create_task(membership, get_time(days=1))
    event = create_event(membership, get_time(days=2))
    tenant.enabled_modules = ["events"]
    tenant.save()

    assert list_entry_ids(member_client) == [str(event.id)]


def test_earlier_entry_of_later_module_displaces_third_event(member_client, membership):
    events = [create_event(membership, get_time(days=days)) for days in (1, 3, 4, 5)]
    task = create_task(membership, get_time(days=2))

    assert list_entry_ids(member_client) == [str(item.id) for item in (events[0], task, events[1])]


def test_entries_include_event_with_only_a_claimed_duty(member_client, membership):
    claim = DutyClaimFactory(membership=membership)

    assert list_entry_ids(member_client) == [str(claim.duty.event_id)]


def test_posts_are_first_three_of_news(member_client):
    for days in (-4, -1, -3, -2, 1):
        PostFactory(published_at=get_time(days=days))
    PostFactory(audience_group_ids=[GroupFactory().id])

    assert get_home(member_client)["posts"] == member_client.get("/posts").json()["results"][:3]


def test_posts_need_news_module(member_client, tenant):
    PostFactory()
    tenant.enabled_modules.remove("news")
    tenant.save()

    assert get_home(member_client)["posts"] == []


def test_badge_count_stops_at_maximum(member_client):
    EventFactory.create_batch(MAX_BADGE_COUNT + 1)

    assert get_home(member_client)["badgeCounts"]["events"] == MAX_BADGE_COUNT


@pytest.mark.parametrize("module", [Module.EVENTS, Module.MEETINGS, Module.VISITS])
def test_badge_count_uses_given_time(counted_items, membership, module):
    assert getattr(queries.get_home(membership, get_time(days=365)).badge_counts, module) == 0


@pytest.mark.parametrize("module", [Module.EVENTS, Module.MEETINGS])
def test_guardian_only_member_is_not_asked_to_reply(counted_items, module):
    guardian = MembershipFactory(is_guardian_only=True)

    assert getattr(queries.get_home(guardian, get_time()).badge_counts, module) == 0


@pytest.mark.parametrize("item_count", [1, 10])
def test_query_count_is_constant(member_client, membership, django_assert_num_queries, item_count):
    starts_at = get_time(days=1)
    for create_item in [*ITEM_CREATORS.values()] * item_count:
        create_item(membership, starts_at)
    # Unanswered, so that both modules have entries whichever of the tied plans come first.
    EventFactory.create_batch(item_count, starts_at=starts_at)
    MeetingFactory.create_batch(item_count, starts_at=starts_at)

    with django_assert_num_queries(14):
        member_client.get("/home")
