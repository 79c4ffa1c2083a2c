import factory
from factory.django import DjangoModelFactory

from foyer.news.models import Post, PostRead
from foyer.tenants.tests.factories import MembershipFactory


class PostFactory(DjangoModelFactory):
    class Meta:
        model = Post

    title = factory.Sequence(lambda index: f"Post {index}")
    body_html = "<p>Body</p>"


class PostReadFactory(DjangoModelFactory):
    class Meta:
        model = PostRead

    post = factory.SubFactory(PostFactory)
    membership = factory.SubFactory(MembershipFactory)
