from foyer.knowledge.models import Article
from foyer.notifications.kinds import Message, NotificationKind, Parameters, PreferenceGroup
from foyer.notifications.services import notify_members
from foyer.tenants.modules import TargetType


class ArticleParameters(Parameters, frozen=True):
    title: str
    excerpt: str


ARTICLE_PUBLISHED = NotificationKind(
    name="article_published",
    target_type=TargetType.ARTICLE,
    group=PreferenceGroup.CONTENT,
    parameters_type=ArticleParameters,
    render=lambda article, formatter: Message(article.title, article.excerpt),
)


def notify_article_published(article: Article) -> None:
    parameters = ArticleParameters(article.title, article.excerpt)
    notify_members(article.list_audience_memberships(), ARTICLE_PUBLISHED, article.id, parameters)
