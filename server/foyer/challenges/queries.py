from typing import Any

from django.db.models import Count, F, FilteredRelation, Q, QuerySet, Window
from django.db.models.functions import Rank

from foyer.accounts.models import User
from foyer.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant, EntrySource
from foyer.tenants.models import Membership, build_audience_filter
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant


def list_visible_challenges(membership: Membership) -> QuerySet[Challenge]:
    return Challenge.objects.filter(build_audience_filter(membership))


def list_challenges_with_participation(membership: Membership) -> QuerySet[Any]:
    """Annotate `own_total` and `is_sync_enabled`, which are None unless the member has joined."""
    is_own = Q(participants__membership_id=membership.id)
    return list_visible_challenges(membership).annotate(
        own_participant=FilteredRelation("participants", condition=is_own),
        own_total=F("own_participant__total"),
        is_sync_enabled=F("own_participant__is_sync_enabled"),
    )


def list_active_participants(challenge: Challenge) -> QuerySet[ChallengeParticipant]:
    """Return the participants who can still open the challenge, and so can still leave it."""
    participants = ChallengeParticipant.objects.filter(
        challenge_id=challenge.id,
        # Redundant, but keeps the join from scanning the memberships of other tenants.
        membership__tenant_id=challenge.tenant_id,
        membership__status=Membership.Status.ACTIVE,
    )
    if challenge.audience_group_ids:
        return participants.filter(membership__group_ids__overlap=challenge.audience_group_ids)
    return participants


def list_leaderboard_rows(challenge: Challenge) -> QuerySet[Any, Any]:
    """Return the participants by descending total. Slice only: filtering changes `rank`."""
    return (
        list_active_participants(challenge)
        .annotate(rank=Window(Rank(), order_by="-total"))
        .order_by("-total", "id")
        .values("id", "rank", "total", "membership_id", "membership__user__display_name")
    )


def count_participants(challenge: Challenge, total: int) -> dict[str, int]:
    """Return `participant_count`, and `higher_count` and `equal_count` relative to `total`."""
    return list_active_participants(challenge).aggregate(
        participant_count=Count("*"),
        higher_count=Count("total", filter=Q(total__gt=total)),
        equal_count=Count("total", filter=Q(total=total)),
    )


def list_counted_entries(challenge: Challenge) -> QuerySet[ChallengeEntry]:
    return ChallengeEntry.objects.filter(
        challenge_id=challenge.id, day__range=(challenge.starts_on, challenge.ends_on)
    )


def list_synced_entries(membership: Membership) -> QuerySet[ChallengeEntry]:
    return ChallengeEntry.objects.filter(membership=membership, source=EntrySource.HEALTH_CONNECT)


def list_synced_entry_counts(user: User) -> list[dict[str, Any]]:
    """Count the user's synced entries per challenge, in every tenant. Needs no scope."""
    rows: list[dict[str, Any]] = []
    for membership in list_user_memberships(user):
        with activate_tenant(membership.tenant_id):
            counts = list_synced_entries(membership).values(
                "challenge_id", title=F("challenge__title"), tenant_name=F("tenant__name")
            )
            rows += map(dict, counts.annotate(day_count=Count("*")).order_by("title"))
    return rows
