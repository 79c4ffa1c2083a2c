from django.utils.translation import gettext as _

from foyer.news.models import Post
from foyer.notifications.kinds import Message, NotificationKind, Parameters, PreferenceGroup
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class PostParameters(Parameters, frozen=True):
    title: str
    excerpt: str


def render_urgent(post: PostParameters, formatter: Formatter) -> Message:
    return Message(_("Urgent: %(post)s") % {"post": post.title}, post.excerpt)


POST_PUBLISHED = NotificationKind(
    name="post_published",
    target_type=TargetType.POST,
    group=PreferenceGroup.CONTENT,
    parameters_type=PostParameters,
    render=lambda post, formatter: Message(post.title, post.excerpt),
)
POST_URGENT = NotificationKind(
    name="post_urgent",
    target_type=TargetType.POST,
    group=PreferenceGroup.CONTENT,
    parameters_type=PostParameters,
    render=render_urgent,
    is_urgent=True,
)


def notify_post_published(post: Post) -> None:
    parameters = PostParameters(post.title, post.excerpt)
    kind = POST_URGENT if post.is_urgent else POST_PUBLISHED
    notify_members(post.list_audience_memberships(), kind, post.id, parameters)
