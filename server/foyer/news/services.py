from collections.abc import Iterable
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.news import notifications
from foyer.news.models import Post, PostRead
from foyer.news.queries import list_unread_posts, list_visible_posts
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership


def announce_post(post: Post) -> None:
    """Tell members about a post whose date has come. The caller holds the row's lock."""
    if post.is_notification_pending:
        notifications.notify_post_published(post)
    publish_update(TargetType.POST, post.id)
    post.is_scheduled = post.is_notification_pending = False
    post.save(update_fields=["is_scheduled", "is_notification_pending"])


@transaction.atomic
def save_post(post: Post, *, should_notify: bool) -> None:
    """Create or change `post`. With a future date, `announce_due_posts` announces it."""
    post.is_scheduled = post.published_at > timezone.now()
    post.is_notification_pending = should_notify
    post.save()
    if post.is_scheduled:
        # Moving the date forward withdraws a post that was visible.
        publish_update(TargetType.POST, post.id)
    else:
        announce_post(post)


@transaction.atomic
def announce_due_posts() -> None:
    due_posts = Post.objects.filter(is_scheduled=True, published_at__lte=timezone.now())
    for post in due_posts.select_for_update(no_key=True, skip_locked=True):
        announce_post(post)


@transaction.atomic
def delete_post(post: Post) -> None:
    publish_update(TargetType.POST, post.id)
    post.delete()


def create_post_reads(membership: Membership, post_ids: Iterable[UUID]) -> None:
    reads = [PostRead(membership_id=membership.id, post_id=post_id) for post_id in sorted(post_ids)]
    try:
        PostRead.objects.bulk_create(reads, ignore_conflicts=True)
    except IntegrityError as error:
        # A post was deleted between the query for `post_ids` and the insert.
        raise ConflictError("post_deleted", "The news has just changed. Try again.") from error


def mark_post_read(membership: Membership, post_id: UUID) -> None:
    get_object_or_404(list_visible_posts(membership, timezone.now()).only("id"), id=post_id)
    create_post_reads(membership, [post_id])


def mark_all_posts_read(membership: Membership) -> None:
    unread_posts = list_unread_posts(membership, timezone.now())
    create_post_reads(membership, unread_posts.values_list("id", flat=True))
