from datetime import datetime
from typing import TYPE_CHECKING, TypeAlias, TypedDict

from django.db.models import F, FilteredRelation, OuterRef, Q, QuerySet

from foyer.core.expressions import RowCount
from foyer.knowledge.models import Article, Category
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


def join_own_confirmation(articles: QuerySet[Article], membership: Membership) -> QuerySet[Article]:
    """Join the member's confirmation of the current version as `own_confirmation`."""
    is_own = Q(
        confirmations__membership_id=membership.id,
        confirmations__version=F("confirmation_version"),
    )
    return articles.alias(own_confirmation=FilteredRelation("confirmations", condition=is_own))


def list_article_details(membership: Membership) -> QuerySet[ArticleWithConfirmation]:
    articles = join_own_confirmation(list_article_summaries(membership), membership)
    return articles.only(*SUMMARY_FIELDS, *DETAIL_FIELDS).annotate(
        confirmed_at=F("own_confirmation__confirmed_at")
    )


def list_unconfirmed_articles(membership: Membership) -> QuerySet[Article]:
    return join_own_confirmation(Article.objects.all(), membership).filter(
        build_participant_filter(membership), Q(own_confirmation=None), requires_confirmation=True
    )
