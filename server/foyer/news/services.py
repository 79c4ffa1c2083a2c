from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, apply_values, delete_row, lock_row, save_row
from foyer.news import notifications
from foyer.news.models import Post, PostRead
from foyer.news.queries import list_unread_posts, list_visible_posts
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.notifications.services import mark_target_notifications_read
from foyer.storage.images import NormalizedImage
from foyer.storage.signed_images import store_image
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


def announce_post(post: Post) -> None:
    """Notify members of a post whose date has come. The caller holds the row's lock."""
    if post.is_notification_pending:
        notifications.notify_post_published(post)
    publish_update(TargetType.POST, post.id)
    post.is_scheduled = post.is_notification_pending = False
    post.save(update_fields=["is_scheduled", "is_notification_pending"])


def publish_post(post: Post) -> None:
    """Save the validated `post`. With a future date, `announce_due_posts` announces it."""
    post.is_scheduled = post.published_at > timezone.now()
    save_row(post)
    if post.is_scheduled:
        # Moving the date forward withdraws a post that was visible.
        publish_update(TargetType.POST, post.id)
    else:
        announce_post(post)


@transaction.atomic
def create_post(
    values: Values, *, cover: NormalizedImage | None = None, should_notify: bool = False
) -> Post:
    post = Post()
    apply_values(post, values)
    post.is_notification_pending = should_notify or post.is_urgent
    if cover:
        post.cover_image = store_image(cover)
    publish_post(post)
    return post


@transaction.atomic
def update_post(
    post_id: UUID,
    changes: Values,
    *,
    cover: NormalizedImage | None = None,
    should_remove_cover: bool = False,
    should_notify: bool | None = None,
) -> None:
    """With `should_notify=None`, a scheduled post keeps its pending notification."""
    post = lock_row(Post.objects.all(), post_id)
    was_urgent = post.is_urgent
    apply_values(post, changes)
    if cover:
        post.cover_image = store_image(cover)
    elif should_remove_cover:
        post.cover_image = None
    if post.is_urgent and (post.is_scheduled or not was_urgent):
        post.is_notification_pending = True
    elif should_notify is not None:
        post.is_notification_pending = should_notify
    publish_post(post)
    publish_withdrawal(post_id)


def build_due_filter(now: datetime) -> Q:
    return Q(is_scheduled=True, published_at__lte=now)


@transaction.atomic
def announce_due_posts() -> None:
    due_posts = Post.objects.filter(build_due_filter(timezone.now()))
    for post in due_posts.select_for_update(no_key=True, skip_locked=True):
        announce_post(post)


@transaction.atomic
def delete_post(post_id: UUID) -> None:
    delete_row(lock_row(Post.objects.all(), post_id))
    publish_update(TargetType.POST, post_id)
    publish_withdrawal(post_id)


def create_post_reads(membership: Membership, post_ids: Iterable[UUID]) -> None:
    reads = [PostRead(membership_id=membership.id, post_id=post_id) for post_id in sorted(post_ids)]
    try:
        PostRead.objects.bulk_create(reads, ignore_conflicts=True)
    except IntegrityError as error:
        # A post was deleted between the query for `post_ids` and the insert.
        raise ConflictError("post_deleted", _("The news has just changed. Try again.")) from error


def mark_post_read(membership: Membership, post_id: UUID) -> None:
    get_object_or_404(list_visible_posts(membership, timezone.now()).only("id"), id=post_id)
    create_post_reads(membership, [post_id])
    mark_target_notifications_read(membership, TargetType.POST, post_id)


def mark_all_posts_read(membership: Membership) -> None:
    unread_posts = list_unread_posts(membership, timezone.now())
    create_post_reads(membership, unread_posts.values_list("id", flat=True))
    mark_target_notifications_read(membership, TargetType.POST)
