from foyer.challenges.models import Challenge
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members


def notify_challenge_published(challenge: Challenge, is_update: bool) -> None:
    notify_members(
        challenge.list_audience_memberships().values_list("id", flat=True),
        kind=NotificationKind.CHALLENGE_PUBLISHED,
        target_id=challenge.id,
        title=f"{'Challenge updated' if is_update else 'New challenge'}: {challenge.title}",
        body="See the details and join in.",
    )
