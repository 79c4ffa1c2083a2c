from uuid import uuid4

import factory
from factory.django import DjangoModelFactory

from foyer.accounts.models import DeviceSession
from foyer.events.notifications import EVENT_CANCELLED, EVENT_PROMOTED
from foyer.notifications.models import (
    MutedKind,
    Notification,
    NotificationRecord,
    PendingDelivery,
    PushToken,
)
from foyer.tenants.tests.factories import MembershipFactory, UserFactory


class NotificationFactory(DjangoModelFactory):
    class Meta:
        model = Notification

    kind = EVENT_CANCELLED.name
    target_type = EVENT_CANCELLED.target_type
    target_id = factory.LazyFunction(uuid4)
    parameters = {
        "title": "Regatta",
        "starts_at": "2029-07-05T17:00:00Z",
        "ends_at": "2029-07-05T18:00:00Z",
    }


class NotificationRecordFactory(DjangoModelFactory):
    class Meta:
        model = NotificationRecord

    notification = factory.SubFactory(NotificationFactory)
    membership = factory.SubFactory(MembershipFactory)


class PendingDeliveryFactory(DjangoModelFactory):
    class Meta:
        model = PendingDelivery

    notification = factory.SubFactory(NotificationFactory)
    record_ids = factory.LazyAttribute(
        lambda delivery: [NotificationRecordFactory(notification=delivery.notification).id]
    )


class MutedKindFactory(DjangoModelFactory):
    class Meta:
        model = MutedKind

    membership = factory.SubFactory(MembershipFactory)
    kind = EVENT_PROMOTED.name


class PushTokenFactory(DjangoModelFactory):
    class Meta:
        model = PushToken

    user = factory.SubFactory(UserFactory)
    device_session = factory.LazyAttribute(
        lambda push_token: DeviceSession.objects.create(user=push_token.user)
    )
    token = factory.Sequence(lambda index: f"token-{index}")
    platform = PushToken.Platform.ANDROID
