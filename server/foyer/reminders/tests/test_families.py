import pytest
from django.utils import timezone

from foyer.delivery.tests.entries import list_bell_entries
from foyer.events.tests.factories import RsvpFactory
from foyer.events.tests.helpers import list_recipients
from foyer.reminders.tests.helpers import HOUR, list_plan_values, put_offset, report_reminders
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Guardianship
from foyer.tenants.tests.factories import GuardianshipFactory
from tests.clients import create_member_client


@pytest.fixture
def maja(membership):
    return GuardianshipFactory(guardian=membership, dependant__name="Maja").dependant


@pytest.fixture
def other_guardian(maja):
    return GuardianshipFactory(dependant=maja).guardian


@pytest.fixture
def event(maja):
    return RsvpFactory(membership=maja).event


def add_sibling(guardian, event):
    jonas = GuardianshipFactory(guardian=guardian, dependant__name="Jonas").dependant
    RsvpFactory(membership=jonas, event=event)


def test_plan_names_every_dependant_who_attends(event, membership, member_client):
    add_sibling(membership, event)

    assert list_plan_values(member_client, "dependantNames") == [["Jonas", "Maja"]]


def test_guardian_gets_one_reminder_that_says_for_whom(event, membership, scan_at):
    add_sibling(membership, event)

    scan_at(event.starts_at - HOUR)

    [entry] = list_bell_entries(membership=membership)
    assert "For Maja and Jonas" in entry.body


def test_each_guardian_has_their_own_offset(event, member_client, other_guardian, scan_at):
    put_offset(member_client, "event", event.id, 15)

    scan_at(event.starts_at - HOUR)

    assert list_recipients("event_reminder") == [other_guardian]


def test_each_guardian_has_their_own_default(maja, membership, other_guardian, scan_at):
    create_member_client(other_guardian).put("/me/reminder-preference", {"defaultOffsetMin": None})
    event = RsvpFactory(membership=maja).event

    scan_at(event.starts_at - HOUR)

    assert list_recipients("event_reminder") == [membership]


def test_report_of_one_guardian_leaves_delivery_to_the_other(
    event, member_client, other_guardian, scan_at
):
    report_reminders(member_client, {event.id: event.starts_at - HOUR})

    assert sorted(scan_at(event.starts_at - HOUR)) == [False, True]


def test_former_guardian_is_not_reminded(event, membership, member_client, scan_at):
    put_offset(member_client, "event", event.id, 60)

    Guardianship.objects.filter(guardian=membership).delete()

    assert list_plan_values(member_client, "targetId") == []
    assert scan_at(event.starts_at - HOUR) == []


def test_guardian_is_not_reminded_of_task_of_dependant(maja, member_client, scan_at):
    task = TaskFactory(membership=maja, due_at=timezone.now() + 2 * HOUR)

    assert list_plan_values(member_client, "targetId") == []
    assert scan_at(task.due_at - HOUR) == []


def test_offset_for_dependant_of_another_returns_404(member_client):
    event = RsvpFactory(membership=GuardianshipFactory().dependant).event

    assert put_offset(member_client, "event", event.id, 15).status_code == 404
