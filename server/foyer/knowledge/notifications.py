from foyer.knowledge.models import Article
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members


def notify_article_published(article: Article) -> None:
    notify_members(
        article.list_audience_memberships().values_list("id", flat=True),
        kind=NotificationKind.ARTICLE_PUBLISHED,
        target_id=article.id,
        title=article.title,
        body=article.excerpt,
    )
