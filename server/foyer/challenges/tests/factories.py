from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from foyer.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant
from foyer.tenants.tests.factories import MembershipFactory


class ChallengeFactory(DjangoModelFactory):
    class Meta:
        model = Challenge

    title = factory.Sequence(lambda index: f"Challenge {index}")
    starts_on = factory.LazyFunction(lambda: timezone.localdate() - timedelta(days=9))
    ends_on = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=21))


class ChallengeParticipantFactory(DjangoModelFactory):
    class Meta:
        model = ChallengeParticipant

    challenge = factory.SubFactory(ChallengeFactory)
    membership = factory.SubFactory(MembershipFactory)


class ChallengeEntryFactory(DjangoModelFactory):
    class Meta:
        model = ChallengeEntry

    challenge = factory.SubFactory(ChallengeFactory)
    membership = factory.SubFactory(MembershipFactory)
    day = factory.LazyFunction(timezone.localdate)
    value = 5200
