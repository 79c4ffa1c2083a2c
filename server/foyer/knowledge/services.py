from uuid import UUID

from django.db import transaction
from django.utils import timezone

from foyer.core.writes import Values, delete_row, lock_row, save_values
from foyer.knowledge import notifications
from foyer.knowledge.models import Article, Category
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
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
    if should_notify:
        notifications.notify_article_published(article)
    publish_update(TargetType.ARTICLE, article.id)


@transaction.atomic
def create_article(values: Values, *, should_notify: bool = False) -> Article:
    article = save_values(Article(), values)
    announce_article(article, should_notify)
    return article


@transaction.atomic
def update_article(article_id: UUID, changes: Values, *, should_notify: bool = False) -> None:
    article = lock_row(Article.objects.all(), article_id)
    article.updated_at = timezone.now()
    save_values(article, changes)
    if "audience_group_ids" in changes:
        publish_withdrawal(article_id)
    announce_article(article, should_notify)


@transaction.atomic
def delete_article(article_id: UUID) -> None:
    delete_row(lock_row(Article.objects.all(), article_id))
    publish_update(TargetType.ARTICLE, article_id)
    publish_withdrawal(article_id)
