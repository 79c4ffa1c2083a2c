from foyer.news.models import Post
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members


def notify_post_published(post: Post) -> None:
    notify_members(
        post.list_audience_memberships().values_list("id", flat=True),
        kind=NotificationKind.POST_PUBLISHED,
        target_id=post.id,
        title=post.title,
        body=post.excerpt,
    )
