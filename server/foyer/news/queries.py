from datetime import datetime
from typing import Any

from django.db.models import BooleanField, F, Func, QuerySet
from django.utils import timezone

from foyer.news.models import Post
from foyer.tenants.models import Membership, build_audience_filter

POST_COLUMNS: tuple[str, ...] = ("id", "title", "excerpt", "published_at", "cover_image_id")


class IsUnread(Func):
    """True for a post with no PostRead of `membership`. Much cheaper to build than `~Exists`."""

    template = (
        "NOT EXISTS (SELECT FROM news_postread WHERE (membership_id, post_id) = (%(expressions)s))"
    )
    output_field = BooleanField()

    def __init__(self, membership: Membership) -> None:
        super().__init__(membership.id, F("id"))


def list_visible_posts(membership: Membership, now: datetime | None = None) -> QuerySet[Post]:
    return Post.objects.filter(
        build_audience_filter(membership), published_at__lte=now or timezone.now()
    )


def list_unread_posts(membership: Membership, now: datetime | None = None) -> QuerySet[Post]:
    return list_visible_posts(membership, now).filter(IsUnread(membership))


def list_post_rows(membership: Membership, *extra_columns: str) -> QuerySet[Any, dict[str, Any]]:
    """Return visible posts as POST_COLUMNS, `extra_columns` and `is_unread`."""
    return list_visible_posts(membership).values(
        *POST_COLUMNS, *extra_columns, is_unread=IsUnread(membership)
    )
