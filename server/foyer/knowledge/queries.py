from typing import TYPE_CHECKING, TypeAlias, TypedDict

from django.db.models import OuterRef, QuerySet

from foyer.core.expressions import RowCount
from foyer.knowledge.models import Article, Category
from foyer.tenants.models import Membership, build_audience_filter

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

SUMMARY_FIELDS = ("title", "excerpt", "category__name")


class ArticleCountAnnotations(TypedDict):
    article_count: int


CategoryWithCount: TypeAlias = "WithAnnotations[Category, ArticleCountAnnotations]"


def list_visible_articles(membership: Membership) -> QuerySet[Article]:
    return Article.objects.filter(build_audience_filter(membership))


def list_categories(membership: Membership) -> QuerySet[CategoryWithCount]:
    """Return every category with its `article_count`, which counts visible articles."""
    articles = list_visible_articles(membership).filter(category_id=OuterRef("id"))
    return Category.objects.annotate(article_count=RowCount(articles))


def list_article_summaries(membership: Membership) -> QuerySet[Article]:
    return list_visible_articles(membership).select_related("category").only(*SUMMARY_FIELDS)


def list_article_details(membership: Membership) -> QuerySet[Article]:
    return list_article_summaries(membership).only(*SUMMARY_FIELDS, "body_html", "updated_at")
