from datetime import datetime
from typing import TYPE_CHECKING, TypeAlias, TypedDict

from django.db.models import FilteredRelation, Q, QuerySet

from foyer.news.models import Post
from foyer.tenants.models import Membership, build_audience_filter

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

SUMMARY_FIELDS = ("title", "excerpt", "published_at", "cover_image")
# Testing the join column lets PostgreSQL plan an anti-join.
IS_UNREAD = Q(own_read__post_id=None)


class OwnReadAnnotations(TypedDict):
    is_unread: bool


PostWithReadState: TypeAlias = "WithAnnotations[Post, OwnReadAnnotations]"


def list_visible_posts(membership: Membership, now: datetime) -> QuerySet[Post]:
    return Post.objects.filter(build_audience_filter(membership), published_at__lte=now)


def join_own_read(membership: Membership, now: datetime) -> QuerySet[Post]:
    """Return the visible posts, with the member's PostRead as the relation `own_read`."""
    own_read = FilteredRelation("reads", condition=Q(reads__membership_id=membership.id))
    return list_visible_posts(membership, now).alias(own_read=own_read)


def list_unread_posts(membership: Membership, now: datetime) -> QuerySet[Post]:
    return join_own_read(membership, now).filter(IS_UNREAD)


def list_post_summaries(membership: Membership, now: datetime) -> QuerySet[PostWithReadState]:
    return join_own_read(membership, now).only(*SUMMARY_FIELDS).annotate(is_unread=IS_UNREAD)


def list_post_details(membership: Membership, now: datetime) -> QuerySet[PostWithReadState]:
    return list_post_summaries(membership, now).only(*SUMMARY_FIELDS, "body_html")
