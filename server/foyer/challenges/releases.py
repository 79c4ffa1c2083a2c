"""Takes members out of the unfinished challenges that they can no longer open."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from foyer.challenges import notifications, queries, rules
from foyer.challenges.models import Challenge, ChallengeParticipant
from foyer.notifications.live import publish_update
from foyer.tenants.modules import TargetType


def is_unfinished(challenge: Challenge) -> bool:
    return not rules.is_finished(challenge, timezone.localdate(timezone=challenge.tenant.zone_info))


def release_participants(
    challenge: Challenge, participants: QuerySet[ChallengeParticipant]
) -> None:
    """Release those of `participants` without access. Their entries count if they join again."""
    released_participants = participants.exclude(id__in=queries.list_active_participants(challenge))
    if is_unfinished(challenge) and released_participants.exists():
        notifications.notify_participants_released(challenge, released_participants)
        released_participants.delete()
        publish_update(TargetType.CHALLENGE, challenge.id)


def release_inaccessible_participants(membership_ids: Collection[UUID]) -> None:
    participants = ChallengeParticipant.objects.filter(membership_id__in=membership_ids)
    challenges = Challenge.objects.filter(id__in=participants.values("challenge_id"))
    for challenge in challenges.select_related("tenant").order_by("id"):
        release_participants(challenge, participants.filter(challenge=challenge))
