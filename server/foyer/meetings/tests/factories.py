from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.meetings.models import ActionItem, Meeting, MeetingResponse, MeetingResponseStatus
from foyer.tenants.tests.factories import MembershipFactory


class MeetingFactory(DjangoModelFactory):
    class Meta:
        model = Meeting

    title = factory.Sequence(lambda index: f"Meeting {index}")
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=2))


class MeetingResponseFactory(DjangoModelFactory):
    class Meta:
        model = MeetingResponse

    meeting = factory.SubFactory(MeetingFactory)
    membership = factory.SubFactory(MembershipFactory)
    status = MeetingResponseStatus.CONFIRMED


class ActionItemFactory(DjangoModelFactory):
    class Meta:
        model = ActionItem

    meeting = factory.SubFactory(MeetingFactory)
    text = factory.Sequence(lambda index: f"Action item {index}")
