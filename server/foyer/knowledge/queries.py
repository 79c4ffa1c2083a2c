from datetime import datetime
from typing import TYPE_CHECKING, TypeAlias, TypedDict

from django.db.models import Exists, OuterRef, QuerySet

from foyer.core.expressions import RowCount
from foyer.knowledge.models import Article, ArticleConfirmation, Category
from foyer.tenants.models import Membership, build_audience_filter, build_participant_filter

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

SUMMARY_FIELDS = ("title", "excerpt", "category__name")
DETAIL_FIELDS = (
    "body_html",
    "updated_at",
    "requires_confirmation",
    "due_on",
    "confirmation_version",
    "audience_group_ids",
)


class ArticleCountAnnotations(TypedDict):
    article_count: int


class ConfirmationAnnotations(TypedDict):
    confirmed_at: datetime | None


ArticleWithConfirmation: TypeAlias = "WithAnnotations[Article, ConfirmationAnnotations]"
CategoryWithCount: TypeAlias = "WithAnnotations[Category, ArticleCountAnnotations]"


def list_visible_articles(membership: Membership) -> QuerySet[Article]:
    return Article.objects.filter(build_audience_filter(membership))


def list_categories(membership: Membership) -> QuerySet[CategoryWithCount]:
    """Return every category with its `article_count`, which counts visible articles."""
    articles = list_visible_articles(membership).filter(category_id=OuterRef("id"))
    return Category.objects.annotate(article_count=RowCount(articles))


def list_article_summaries(membership: Membership) -> QuerySet[Article]:
    return list_visible_articles(membership).select_related("category").only(*SUMMARY_FIELDS)


def list_own_confirmations(membership: Membership) -> QuerySet[ArticleConfirmation]:
    """Return, as a subquery, the member's confirmation of the outer article's current version."""
    return ArticleConfirmation.objects.filter(
        membership_id=membership.id,
        article_id=OuterRef("id"),
        version=OuterRef("confirmation_version"),
    )


def list_article_details(membership: Membership) -> QuerySet[ArticleWithConfirmation]:
    articles = list_article_summaries(membership).only(*SUMMARY_FIELDS, *DETAIL_FIELDS)
    return articles.annotate(confirmed_at=list_own_confirmations(membership).values("confirmed_at"))


def list_unconfirmed_articles(membership: Membership) -> QuerySet[Article]:
    is_confirmed = Exists(list_own_confirmations(membership))
    return Article.objects.filter(
        build_participant_filter(membership), ~is_confirmed, requires_confirmation=True
    )
