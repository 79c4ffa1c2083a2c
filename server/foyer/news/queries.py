from typing import Any

from django.db.models import FilteredRelation, Q, QuerySet

from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.news.models import Post
from foyer.tenants.models import ACTIVE_MEMBERSHIP, Viewer, build_audience_filter

POST_COLUMNS: tuple[str, ...] = ("id", "title", "excerpt", "published_at", "cover_image_id")
# Testing the join column lets PostgreSQL plan an anti-join.
IS_UNREAD = Q(own_read__post_id=None)


def list_visible_posts(membership: Viewer) -> QuerySet[Post]:
    return Post.objects.filter(build_audience_filter(membership), published_at__lte=NOW)


def list_posts_with_own_read() -> QuerySet[Any]:
    own_read = FilteredRelation("reads", condition=Q(reads__membership_id=ACTIVE_MEMBERSHIP.id))
    return list_visible_posts(ACTIVE_MEMBERSHIP).annotate(own_read=own_read)


@build_queryset_once
def list_unread_posts() -> QuerySet[Any]:
    return list_posts_with_own_read().filter(IS_UNREAD)


@build_queryset_once
def list_post_rows(*extra_columns: str) -> QuerySet[Any, dict[str, Any]]:
    """Return visible posts as POST_COLUMNS, `extra_columns` and `is_unread`."""
    return list_posts_with_own_read().values(*POST_COLUMNS, *extra_columns, is_unread=IS_UNREAD)
