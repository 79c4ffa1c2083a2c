from typing import Any

from django.db.models import F, OuterRef, QuerySet

from foyer.core.expressions import RowCount
from foyer.core.queries import build_queryset_once
from foyer.knowledge.models import Article, Category
from foyer.tenants.models import (
    ACTIVE_MEMBERSHIP,
    Viewer,
    build_audience_filter,
)

ARTICLE_COLUMNS: tuple[str, ...] = ("id", "title", "excerpt", "category_id")


def list_visible_articles(membership: Viewer) -> QuerySet[Article]:
    return Article.objects.filter(build_audience_filter(membership))


@build_queryset_once
def list_category_rows() -> QuerySet[Any, Any]:
    """Return every category with its `article_count`, which counts visible articles."""
    articles = list_visible_articles(ACTIVE_MEMBERSHIP).filter(category_id=OuterRef("id"))
    return Category.objects.values("id", "name", "order", article_count=RowCount(articles))


@build_queryset_once
def list_article_rows(*extra_columns: str) -> QuerySet[Any, dict[str, Any]]:
    """Return visible articles as ARTICLE_COLUMNS, `extra_columns` and `category_name`."""
    return list_visible_articles(ACTIVE_MEMBERSHIP).values(
        *ARTICLE_COLUMNS, *extra_columns, category_name=F("category__name")
    )
