from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.events.models import Event


class EventFactory(DjangoModelFactory):
    class Meta:
        model = Event

    title = factory.Sequence(lambda index: f"Event {index}")
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=2))
    ends_at = factory.LazyAttribute(lambda event: event.starts_at + timedelta(hours=1))
