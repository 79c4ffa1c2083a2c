from datetime import UTC, datetime, timedelta

import pytest
from django.test import Client
from django.utils import timezone

from foyer.delivery.jobs import enqueue_due_deliveries, send_due_pushes, send_outgoing_mail
from foyer.delivery.tests.relay import MockRelay
from foyer.events.notifications import (
    EVENT_PROMOTED,
    build_parameters,
)
from foyer.events.tests.factories import EventFactory
from foyer.mail.models import OutgoingMail
from foyer.notifications.models import PendingDelivery
from foyer.notifications.services import notify_members
from foyer.notifications.tests.factories import PushTokenFactory
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant


@pytest.fixture
def relay(settings):
    with MockRelay() as relay:
        settings.PUSH_RELAY_URL = relay.url
        yield relay


@pytest.fixture
def push_token(membership):
    return PushTokenFactory(user=membership.user)


@pytest.fixture
def event(tenant):
    """An event from 18:00 to 19:00 on Wednesday 31 March in London, the tenant's zone."""
    starts_at = datetime(2027, 3, 31, 17, tzinfo=UTC)
    return EventFactory(
        title="Regatta", starts_at=starts_at, ends_at=starts_at + timedelta(hours=1)
    )


@pytest.fixture
def create_notification(event):
    """Return a function that notifies memberships of a promotion in `event`."""

    def create_notification(*memberships, kind=EVENT_PROMOTED):
        members = Membership.objects.filter(id__in=[membership.id for membership in memberships])
        notify_members(members, kind, event.id, build_parameters(event))

    return create_notification


@pytest.fixture
def run_delivery(tenant):
    """Return a function that makes every retry due and runs the scans without a scope."""

    def run_delivery(run_count=1):
        for _ in range(run_count):
            PendingDelivery.objects.update(due_at=timezone.now())
            OutgoingMail.objects.update(due_at=timezone.now())
            with activate_tenant(None):
                enqueue_due_deliveries()
                send_due_pushes()
                send_outgoing_mail()

    return run_delivery


@pytest.fixture
def send_email(create_notification, run_delivery, mailoutbox):
    """Like `create_notification`, and returns the e-mail that results without a relay."""

    def send_email(*memberships, **options):
        create_notification(*memberships, **options)
        run_delivery()
        return mailoutbox[-1]

    return send_email


@pytest.fixture
def browser():
    """A client with no session and no CSRF cookie."""
    return Client(enforce_csrf_checks=True)
