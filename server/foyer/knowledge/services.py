from django.db import transaction
from django.utils import timezone

from foyer.knowledge import notifications
from foyer.knowledge.models import Article, Category
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update


@transaction.atomic
def save_category(category: Category) -> None:
    category.save()
    # An article update makes the app reload the whole knowledge base, categories included.
    publish_update(TargetType.ARTICLE, category.id)


@transaction.atomic
def save_article(article: Article, *, should_notify: bool) -> None:
    article.updated_at = timezone.now()
    article.save()
    if should_notify:
        notifications.notify_article_published(article)
    publish_update(TargetType.ARTICLE, article.id)


@transaction.atomic
def delete_article(article: Article) -> None:
    publish_update(TargetType.ARTICLE, article.id)
    article.delete()
