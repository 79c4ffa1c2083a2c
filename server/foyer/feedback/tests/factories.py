import factory
from factory.django import DjangoModelFactory

from foyer.feedback.models import AppMakerFeedback, Feedback, FeedbackChannel
from foyer.tenants.scope import get_active_tenant_id
from foyer.tenants.tests.factories import MembershipFactory, UserFactory


class FeedbackFactory(DjangoModelFactory):
    class Meta:
        model = Feedback

    user = factory.LazyFunction(lambda: MembershipFactory().user)
    tenant_id = factory.LazyFunction(get_active_tenant_id)
    channel = FeedbackChannel.ORGANISATION
    message = factory.Sequence(lambda index: f"Message {index}")


class AppMakerFeedbackFactory(FeedbackFactory):
    class Meta:
        model = AppMakerFeedback

    user = factory.SubFactory(UserFactory)
    tenant_id = None
    channel = FeedbackChannel.APP_MAKER
