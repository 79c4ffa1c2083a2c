from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.console.tests.clients import create_console_client, list_messages
from foyer.delivery.jobs import enqueue_due_deliveries, send_due_pushes, send_outgoing_mail
from foyer.events.tests.factories import EventFactory
from foyer.members.models import Invitation
from foyer.notifications.models import NotificationRecord
from foyer.organising.audiences.types import AUDIENCE_TYPES
from foyer.organising.models import FollowUp
from foyer.organising.tests.items import answer_item, create_item, get_url
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory
from tests.concurrency import map_concurrently


@pytest.fixture
def deliver_mail(mailoutbox):
    """Return a function that delivers what is queued, and returns the addresses it mailed."""

    def deliver_mail():
        mailoutbox.clear()
        with activate_tenant(None):
            enqueue_due_deliveries()
            send_due_pushes()
            send_outgoing_mail()
        return [address for message in mailoutbox for address in message.to]

    return deliver_mail


@pytest.fixture
def add_invitee(add_member):
    def add_invitee(name):
        membership = add_member(name, status="invited")
        return Invitation.objects.create(membership=membership, status="sent").membership

    return add_invitee


@pytest.mark.parametrize("model_name", AUDIENCE_TYPES)
def test_reminder_is_mailed_only_to_pending_members(
    model_name, console_client, group, add_member, add_invitee, deliver_mail
):
    ada, bo, _ = add_member("Ada"), add_member("Bo"), add_invitee("Cy")
    add_member("Guardian", is_guardian_only=True)
    item = create_item(model_name, group)
    answer_item(item, ada)
    deliver_mail()

    console_client.post(get_url(item, "remind/"))

    assert deliver_mail() == [bo.email]


def test_guardian_is_reminded_once_for_two_dependants(
    console_client, group, membership, add_member, deliver_mail
):
    for name in ("Maja", "Jonas"):
        GuardianshipFactory(guardian=membership, dependant=add_member(name, user=None))

    console_client.post(get_url(create_item("event", group), "remind/"))

    assert deliver_mail() == [membership.email]


@pytest.mark.parametrize(("hour_count", "expected_count"), [(0, 1), (23, 1), (24, 2)])
def test_reminder_repeats_only_after_a_day(
    hour_count, expected_count, console_client, group, add_member
):
    add_member("Ada")
    url = get_url(create_item("event", group), "remind/")
    console_client.post(url)
    FollowUp.objects.update(sent_at=timezone.now() - timedelta(hours=hour_count))

    console_client.post(url)

    assert NotificationRecord.objects.count() == expected_count


@pytest.mark.django_db(transaction=True)
def test_simultaneous_organisers_remind_once(group, add_member):
    add_member("Ada")
    url = get_url(create_item("event", group), "remind/")
    administrators = MembershipFactory.create_batch(3, role="admin")
    clients = [create_console_client(administrator.user) for administrator in administrators]

    map_concurrently(lambda client: client.post(url), clients)

    assert NotificationRecord.objects.count() == 1


def test_reminder_without_recipients_is_not_recorded(console_client, group):
    response = console_client.post(get_url(create_item("event", group), "remind/"))

    assert list_messages(response) == ["Nobody is left to remind. Nothing was changed."]
    assert not FollowUp.objects.exists()


def test_cancelled_event_sends_no_reminder(console_client):
    console_client.post(get_url(EventFactory(cancelled_at=timezone.now()), "remind/"))

    assert not NotificationRecord.objects.exists()


def test_invitation_is_resent_only_within_the_audience(
    console_client, group, add_member, add_invitee, deliver_mail
):
    _, cy = add_member("Ada"), add_invitee("Cy")
    Invitation.objects.create(membership=MembershipFactory(status="invited"), status="sent")

    console_client.post(get_url(create_item("event", group), "invite/"))

    assert deliver_mail() == [cy.email]


def test_deferred_invitation_is_not_sent(leader_client, group, add_member, deliver_mail):
    add_member("Cy", status="invited")

    leader_client.post(get_url(create_item("event", group), "invite/"))

    assert deliver_mail() == []


def test_invitation_is_resent_to_the_guardian(leader_client, group, add_member, deliver_mail):
    guardian = MembershipFactory(status="invited", is_guardian_only=True)
    Invitation.objects.create(membership=guardian, status="sent")
    GuardianshipFactory(guardian=guardian, dependant=add_member("Maja", user=None))

    leader_client.post(get_url(create_item("event", group), "invite/"))

    assert deliver_mail() == [guardian.email]


def test_invitation_is_resent_once_a_day(console_client, group, add_invitee, deliver_mail):
    add_invitee("Cy")
    url = get_url(create_item("event", group), "invite/")
    console_client.post(url)
    deliver_mail()

    console_client.post(url)

    assert deliver_mail() == []
