import factory
from factory.django import DjangoModelFactory

from foyer.knowledge.models import Article, Category


class CategoryFactory(DjangoModelFactory):
    class Meta:
        model = Category

    name = factory.Sequence(lambda index: f"Category {index}")


class ArticleFactory(DjangoModelFactory):
    class Meta:
        model = Article

    category = factory.SubFactory(CategoryFactory)
    title = factory.Sequence(lambda index: f"Article {index}")
    body_html = "<p>Body</p>"
