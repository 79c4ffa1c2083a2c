from copy import copy
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, delete_row, lock_row, save_values
from foyer.knowledge import notifications
from foyer.knowledge.models import Article, ArticleConfirmation, Category
from foyer.knowledge.queries import list_visible_articles
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


def publish_category_update(category_id: UUID) -> None:
    # An article update makes the app reload the whole knowledge base, categories included.
    publish_update(TargetType.ARTICLE, category_id)


@transaction.atomic
def create_category(values: Values) -> Category:
    category = save_values(Category(), values)
    publish_category_update(category.id)
    return category


@transaction.atomic
def update_category(category_id: UUID, changes: Values) -> None:
    save_values(lock_row(Category.objects.all(), category_id), changes)
    publish_category_update(category_id)


@transaction.atomic
def delete_category(category_id: UUID) -> None:
    delete_row(lock_row(Category.objects.all(), category_id))
    publish_category_update(category_id)


def announce_article(article: Article, should_notify: bool) -> None:
    if should_notify and article.requires_confirmation:
        notifications.notify_article_due(article, article.list_pending_memberships())
        guardians = notifications.list_uninvited_guardians(article)
        notifications.notify_article_published(article, guardians)
    elif should_notify:
        notifications.notify_article_published(article, article.list_audience_memberships())
    publish_update(TargetType.ARTICLE, article.id)


@transaction.atomic
def create_article(values: Values, *, should_notify: bool = False) -> Article:
    article = save_values(Article(), values)
    announce_article(article, should_notify)
    return article


def notify_due_change(article: Article, previous: Article) -> None:
    """Notify the members who newly have to confirm `article`, or by another day."""
    members = article.list_pending_memberships()
    if previous.requires_confirmation and previous.due_on == article.due_on:
        members = members.exclude(id__in=previous.list_pending_memberships())
    notifications.notify_article_due(article, members)


@transaction.atomic
def update_article(
    article_id: UUID,
    changes: Values,
    *,
    should_notify: bool = False,
    should_reset_confirmations: bool = False,
) -> None:
    article = lock_row(Article.objects.all(), article_id)
    previous = copy(article)
    article.updated_at = timezone.now()
    if should_reset_confirmations:
        article.confirmation_version += 1
    save_values(article, changes)
    if should_reset_confirmations and not article.requires_confirmation:
        raise ValidationError({"requires_confirmation": "Turn this on to ask everyone again."})
    if "audience_group_ids" in changes:
        publish_withdrawal(article_id)
    if article.requires_confirmation and not should_notify:
        notify_due_change(article, previous)
    announce_article(article, should_notify)


@transaction.atomic
def confirm_article(
    membership: Membership, article_id: UUID, expected_version: int | None = None
) -> None:
    """Idempotent. `expected_version` is the `confirmation_version` that the member has read."""
    articles = list_visible_articles(membership)
    article = lock_row(articles.only("requires_confirmation", "confirmation_version"), article_id)
    version = article.confirmation_version
    if not article.requires_confirmation or expected_version not in (None, version):
        raise ConflictError("article_changed", _("This article has changed. Read it again."))
    ArticleConfirmation.objects.bulk_create(
        [ArticleConfirmation(article=article, membership=membership, version=version)],
        ignore_conflicts=True,
    )
    publish_update(TargetType.ARTICLE, article_id, [membership.id])


@transaction.atomic
def delete_article(article_id: UUID) -> None:
    delete_row(lock_row(Article.objects.all(), article_id))
    publish_update(TargetType.ARTICLE, article_id)
    publish_withdrawal(article_id)
