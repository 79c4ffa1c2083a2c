"""What a group leader can and cannot change."""

from datetime import UTC, date, datetime

import pytest

from foyer.console import repeated_posts
from foyer.console.scope import OUT_OF_SCOPE_MESSAGE, list_managed_rows, list_visible_members
from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import create_console_client
from foyer.console.tests.crawling import ADMINS, find_factory, get_list_url
from foyer.console.tests.form_values import build_valid_fields
from foyer.events.models import Event
from foyer.events.recurrence import Pattern, Repetition
from foyer.events.services import create_event, update_event
from foyer.events.tests.factories import EventFactory
from foyer.meetings.models import Meeting
from foyer.members.services import remove_membership
from foyer.news.models import Post
from foyer.tasks.assignments import create_assignment
from foyer.tasks.models import Task, TaskAssignment
from foyer.tenants.models import Leadership
from foyer.tenants.tests.factories import (
    GroupFactory,
    MembershipFactory,
    create_dependant,
    create_leader,
)

pytestmark = pytest.mark.usefixtures("without_sidebar")

AUDIENCE_MODELS = [Event, Meeting, Post]
EVENTS_URL = get_list_url(Event)
AUTOCOMPLETE_URL = "/admin/autocomplete/?app_label=tasks&model_name=task&field_name=membership"


@pytest.fixture
def junior(led_group):
    return MembershipFactory(group_ids=[led_group.id])


@pytest.fixture
def dates(led_group):
    starts_at = datetime(2040, 7, 4, 17, tzinfo=UTC)
    values = {"title": "Training", "starts_at": starts_at, "ends_at": starts_at.replace(hour=18)}
    repetition = Repetition(pattern=Pattern.WEEKLY, last_day=date(2040, 7, 18))
    create_event(values | {"audience_group_ids": [led_group.id]}, repetition=repetition)
    return list(Event.objects.order_by("starts_at"))


def post_new_row(client, model, **fields):
    return client.post(f"{get_list_url(model)}add/", build_valid_fields(model) | fields)


def post_event_change(client, event, **fields):
    url = f"{EVENTS_URL}{event.id}/change/"
    return client.post(url, open_form(client, url) | fields)


def cancel_following_dates(client, event):
    fields = {"action": "cancel_events", "is_confirmed": "yes", "scope": "following"}
    return client.post(EVENTS_URL, fields | {"_selected_action": event.id})


@pytest.mark.parametrize("model", AUDIENCE_MODELS)
def test_leader_manages_only_audiences_within_led_groups(tenant, model):
    first, second, other = GroupFactory.create_batch(3)
    audiences = [[first.id], [first.id, second.id], [], [other.id], [first.id, other.id]]
    rows = [find_factory(model)(audience_group_ids=audience) for audience in audiences]

    assert set(list_managed_rows(create_leader(first, second), model)) == set(rows[:2])


def test_leader_manages_only_assignments_within_led_groups(leader, led_group, junior):
    outsider, values = MembershipFactory(), {"title": "Wash the boats"}
    expected_assignments = {
        create_assignment(values, [], [led_group.id]),
        create_assignment(values, [junior.id]),
    }
    create_assignment(values, [junior.id, outsider.id])
    create_assignment(values, [outsider.id], [led_group.id])
    create_assignment(values, [], [led_group.id, GroupFactory().id])

    assert set(list_managed_rows(leader, TaskAssignment)) == expected_assignments


def test_leader_does_not_see_task_of_removed_member_of_other_group(leader, led_group, junior):
    outsider = MembershipFactory()
    create_assignment({"title": "Wash the boats"}, [outsider.id], [led_group.id])

    remove_membership(outsider)

    assert [task.membership for task in list_managed_rows(leader, Task)] == [junior]


def test_leader_sees_members_and_their_guardians_but_not_siblings(leader, led_group):
    guardian = MembershipFactory()
    child = create_dependant(guardian, group_ids=[led_group.id])
    create_dependant(guardian)

    assert set(list_visible_members(leader)) == {leader, guardian, child}


@pytest.mark.parametrize("model", AUDIENCE_MODELS)
def test_leader_publishes_to_led_group(leader_client, led_group, model):
    post_new_row(leader_client, model, audience_group_ids=[led_group.id])

    assert model.objects.get().audience_group_ids == [led_group.id]


@pytest.mark.parametrize("model", AUDIENCE_MODELS)
def test_leader_cannot_publish_to_everyone(leader_client, model):
    response = post_new_row(leader_client, model)

    assert "Tick at least one of your groups." in response.text
    assert not model.objects.exists()


def test_leader_cannot_widen_audience(leader_client, led_group):
    event = EventFactory(audience_group_ids=[led_group.id])

    post_event_change(leader_client, event, audience_group_ids=[led_group.id, GroupFactory().id])

    assert Event.objects.get().audience_group_ids == [led_group.id]


def test_write_that_leaves_scope_is_rolled_back(leader_client, led_group, monkeypatch):
    event = EventFactory(audience_group_ids=[led_group.id])
    monkeypatch.setattr(
        ADMINS[Event], "update_row", lambda *_: Event.objects.update(audience_group_ids=[])
    )

    post_event_change(leader_client, event)

    assert Event.objects.get().audience_group_ids == [led_group.id]


def test_only_led_group_is_preselected(leader_client, led_group):
    fields = open_form(leader_client, f"{EVENTS_URL}add/")

    assert fields["audience_group_ids"] == [str(led_group.id)]


def test_leader_assigns_task_to_group_member(leader_client, junior):
    post_new_row(leader_client, TaskAssignment, members=[junior.id])

    assert junior.tasks.count() == 1


def test_leader_cannot_assign_task_to_other_member(leader_client):
    post_new_row(leader_client, TaskAssignment, members=[MembershipFactory().id])

    assert not TaskAssignment.objects.exists()


def test_leader_form_does_not_limit_administrator_form(leader_client, console_client):
    other_group = GroupFactory()
    url = f"{get_list_url(TaskAssignment)}add/"
    leader_client.get(url)

    assert str(other_group.id) in console_client.get(url).text


def test_autocomplete_suggests_only_group_members(leader_client, junior):
    results = leader_client.get(AUTOCOMPLETE_URL).json()["results"]

    assert [result["id"] for result in results] == [str(junior.id)]


def test_leader_edits_following_dates(leader_client, dates):
    post_event_change(leader_client, dates[0], title="Sculling", scope="following")

    assert Event.objects.filter(title="Sculling").count() == 3


def test_series_edit_is_refused_if_later_date_is_out_of_scope(leader_client, dates):
    update_event(dates[2].id, {"audience_group_ids": []})

    response = post_event_change(leader_client, dates[0], title="Sculling", scope="following")

    assert OUT_OF_SCOPE_MESSAGE in response.text
    assert not Event.objects.filter(title="Sculling").exists()


def test_leader_cancels_following_dates(leader_client, dates):
    cancel_following_dates(leader_client, dates[0])

    assert not Event.objects.filter(cancelled_at=None).exists()


def test_series_cancellation_is_refused_if_later_date_is_out_of_scope(leader_client, dates):
    update_event(dates[2].id, {"audience_group_ids": []})

    response = cancel_following_dates(leader_client, dates[0])

    assert OUT_OF_SCOPE_MESSAGE in response.text
    assert Event.objects.filter(cancelled_at=None).count() == 3


def test_losing_last_leadership_ends_access(leader_client):
    assert leader_client.get(EVENTS_URL).status_code == 200
    Leadership.objects.all().delete()

    assert leader_client.get(EVENTS_URL).url.startswith("/admin/login/")


def test_losing_one_leadership_hides_its_rows(led_group, dates):
    client = create_console_client(create_leader(led_group, GroupFactory()).user)
    assert str(dates[0].id) in client.get(EVENTS_URL).text
    led_group.leaderships.all().delete()

    assert str(dates[0].id) not in client.get(EVENTS_URL).text


def test_leadership_that_ends_while_post_waits_for_lock_is_refused(
    leader_client, led_group, monkeypatch
):
    monkeypatch.setattr(repeated_posts, "lock_active_tenant", Leadership.objects.all().delete)

    response = post_new_row(leader_client, Event, audience_group_ids=[led_group.id])

    assert response.status_code == 403
