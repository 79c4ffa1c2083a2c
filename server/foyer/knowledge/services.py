from django.db import transaction
from django.utils import timezone

from foyer.knowledge.models import Article, Category
from foyer.notifications.kinds import NotificationKind, TargetType
from foyer.notifications.live import publish_update
from foyer.notifications.services import notify_members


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
        notify_members(
            article.list_audience_memberships().values_list("id", flat=True),
            kind=NotificationKind.ARTICLE_PUBLISHED,
            target_id=article.id,
            title=article.title,
            body=article.excerpt,
        )
    publish_update(TargetType.ARTICLE, article.id)


@transaction.atomic
def delete_article(article: Article) -> None:
    publish_update(TargetType.ARTICLE, article.id)
    article.delete()
