from datetime import date

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from foyer.knowledge.models import Article
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
    join_details,
)
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.modules import TargetType


class ArticleParameters(Parameters, frozen=True):
    title: str
    excerpt: str


class ConfirmationParameters(Parameters, frozen=True):
    title: str
    due_on: date | None = None


def render_due(article: ConfirmationParameters, formatter: Formatter) -> Message:
    due = _("Due %(due)s") % {"due": formatter.format_day(article.due_on)} if article.due_on else ""
    return Message(_("Please read and confirm"), join_details(article.title, due))


ARTICLE_PUBLISHED = NotificationKind(
    name="article_published",
    target_type=TargetType.ARTICLE,
    group=PreferenceGroup.CONTENT,
    parameters_type=ArticleParameters,
    render=lambda article, formatter: Message(article.title, article.excerpt),
)
ARTICLE_DUE = NotificationKind(
    name="article_due",
    target_type=TargetType.ARTICLE,
    group=PreferenceGroup.REQUESTS,
    parameters_type=ConfirmationParameters,
    render=render_due,
    recipient_rule=RecipientRule.MEMBER,
)


def list_uninvited_guardians(article: Article) -> QuerySet[Membership]:
    """Return the guardians who can read `article` for a dependant, and aren't asked to confirm."""
    invited_members = article.list_invited_memberships()
    guardian_ids = Guardianship.objects.filter(dependant__in=invited_members).values("guardian_id")
    guardians = Membership.objects.filter(id__in=guardian_ids, status=Membership.Status.ACTIVE)
    return guardians.exclude(id__in=invited_members)


def notify_article_published(article: Article, members: QuerySet[Membership]) -> None:
    parameters = ArticleParameters(article.title, article.excerpt)
    notify_members(members, ARTICLE_PUBLISHED, article.id, parameters)


def notify_article_due(article: Article, members: QuerySet[Membership]) -> None:
    parameters = ConfirmationParameters(article.title, article.due_on)
    notify_members(members, ARTICLE_DUE, article.id, parameters)
