import factory
from factory.django import DjangoModelFactory

from foyer.feedback.models import Feedback, FeedbackChannel
from foyer.tenants.scope import get_active_tenant_id
from foyer.tenants.tests.factories import UserFactory


class FeedbackFactory(DjangoModelFactory):
    class Meta:
        model = Feedback

    class Params:
        is_for_app_maker = factory.Trait(channel=FeedbackChannel.APP_MAKER, tenant_id=None)

    user = factory.SubFactory(UserFactory)
    tenant_id = factory.LazyFunction(get_active_tenant_id)
    channel = FeedbackChannel.ORGANISATION
    message = factory.Sequence(lambda index: f"Message {index}")
