from foyer.news.models import Post
from foyer.notifications.kinds import Message, NotificationKind, Parameters, PreferenceGroup
from foyer.notifications.services import notify_members
from foyer.tenants.modules import TargetType


class PostParameters(Parameters, frozen=True):
    title: str
    excerpt: str


POST_PUBLISHED = NotificationKind(
    name="post_published",
    target_type=TargetType.POST,
    group=PreferenceGroup.CONTENT,
    parameters_type=PostParameters,
    render=lambda post, formatter: Message(post.title, post.excerpt),
)


def notify_post_published(post: Post) -> None:
    parameters = PostParameters(post.title, post.excerpt)
    notify_members(post.list_audience_memberships(), POST_PUBLISHED, post.id, parameters)
