import factory
from factory.django import DjangoModelFactory

from foyer.privacy.models import DeletionRequest
from foyer.tenants.tests.factories import UserFactory


class DeletionRequestFactory(DjangoModelFactory):
    class Meta:
        model = DeletionRequest

    user = factory.SubFactory(UserFactory)
