from uuid import uuid4

import factory
from factory.django import DjangoModelFactory

from foyer.accounts.models import DeviceSession
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.models import MutedKind, NotificationRecord, PendingDelivery, PushToken
from foyer.tenants.tests.factories import MembershipFactory, UserFactory


class NotificationRecordFactory(DjangoModelFactory):
    class Meta:
        model = NotificationRecord

    membership = factory.SubFactory(MembershipFactory)
    kind = NotificationKind.EVENT_PROMOTED
    title = factory.Sequence(lambda index: f"Notification {index}")
    body = "A place came free and it’s yours."
    target_type = factory.LazyAttribute(lambda record: record.kind.target_type)
    target_id = factory.LazyFunction(uuid4)


class PendingDeliveryFactory(DjangoModelFactory):
    class Meta:
        model = PendingDelivery

    kind = NotificationKind.EVENT_CANCELLED
    record_ids = factory.LazyAttribute(
        lambda delivery: [NotificationRecordFactory(kind=delivery.kind).id]
    )


class MutedKindFactory(DjangoModelFactory):
    class Meta:
        model = MutedKind

    membership = factory.SubFactory(MembershipFactory)
    kind = NotificationKind.EVENT_PROMOTED


class PushTokenFactory(DjangoModelFactory):
    class Meta:
        model = PushToken

    user = factory.SubFactory(UserFactory)
    device_session = factory.LazyAttribute(
        lambda push_token: DeviceSession.objects.create(user=push_token.user)
    )
    token = factory.Sequence(lambda index: f"token-{index}")
    platform = PushToken.Platform.ANDROID
