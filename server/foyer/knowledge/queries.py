from typing import Any

from django.db.models import Count, F, QuerySet

from foyer.knowledge.models import Article
from foyer.tenants.models import Membership, build_audience_filter

ARTICLE_COLUMNS: tuple[str, ...] = ("id", "title", "excerpt", "category_id")


def list_visible_articles(membership: Membership) -> QuerySet[Article]:
    return Article.objects.filter(build_audience_filter(membership))


def list_category_counts(membership: Membership) -> QuerySet[Any, Any]:
    """Return (id, name, order, article count) of each category that has a visible article."""
    return (
        list_visible_articles(membership)
        .values_list("category_id", "category__name", "category__order")
        .annotate(article_count=Count("*"))
        .order_by("category__order", "category__name", "category_id")
    )


def list_article_rows(membership: Membership, *extra_columns: str) -> QuerySet[Any, dict[str, Any]]:
    """Return visible articles as ARTICLE_COLUMNS, `extra_columns` and `category_name`."""
    return list_visible_articles(membership).values(
        *ARTICLE_COLUMNS, *extra_columns, category_name=F("category__name")
    )
