import pytest
from django.utils import timezone

from foyer.events.tests.factories import EventFactory
from foyer.notifications.jobs import enqueue_due_deliveries
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.models import PendingDelivery
from foyer.notifications.services import notify_members
from foyer.notifications.tests.factories import PushTokenFactory
from foyer.notifications.tests.relay import MockRelay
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
    return EventFactory()


@pytest.fixture
def create_notification(event):
    """Return a function that notifies memberships of a promotion in `event`."""

    def create_notification(*memberships, **overrides):
        values = {
            "kind": NotificationKind.EVENT_PROMOTED,
            "target_id": event.id,
            "title": "You’re in: Regatta",
            "body": "A place came free.",
        }
        notify_members([membership.id for membership in memberships], **values | overrides)

    return create_notification


@pytest.fixture
def run_delivery(tenant):
    """Return a function that makes every retry due and runs the scan without a scope."""

    def run_delivery(run_count=1):
        for _ in range(run_count):
            PendingDelivery.objects.update(due_at=timezone.now())
            with activate_tenant(None):
                enqueue_due_deliveries()

    return run_delivery
