from typing import Any
from uuid import UUID

from django.db.models import Count, F, FilteredRelation, Q, QuerySet, Window
from django.db.models.functions import Rank

from foyer.accounts.models import User
from foyer.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant, EntrySource
from foyer.core.queries import build_queryset_once
from foyer.tenants.models import (
    ACTIVE_MEMBERSHIP,
    Membership,
    Viewer,
    build_audience_filter,
    build_member_filter,
)
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant


def list_visible_challenges(membership: Viewer) -> QuerySet[Challenge]:
    return Challenge.objects.filter(build_audience_filter(membership))


@build_queryset_once
def list_challenges_with_participation() -> QuerySet[Any]:
    """Annotate `own_total` and `is_sync_enabled`, which are None unless the member has joined."""
    is_own = Q(participants__membership_id=ACTIVE_MEMBERSHIP.id)
    return list_visible_challenges(ACTIVE_MEMBERSHIP).annotate(
        own_participant=FilteredRelation("participants", condition=is_own),
        own_total=F("own_participant__total"),
        is_sync_enabled=F("own_participant__is_sync_enabled"),
    )


@build_queryset_once
def list_audience_participants(*audience_group_ids: UUID) -> QuerySet[ChallengeParticipant]:
    # Few members are outside the audience of a large challenge, so this is cheaper than a join.
    excluded_members = Membership.objects.exclude(build_member_filter(audience_group_ids))
    return ChallengeParticipant.objects.exclude(membership__in=excluded_members)


@build_queryset_once
def list_ranked_rows(*audience_group_ids: UUID) -> QuerySet[Any, Any]:
    return (
        list_audience_participants(*audience_group_ids)
        .annotate(rank=Window(Rank(), order_by="-total"))
        .order_by("-total", "id")
        .values("id", "rank", "total", "membership_id", "membership__name")
    )


def list_active_participants(challenge: Challenge) -> QuerySet[ChallengeParticipant]:
    """Return the participants who can still open the challenge, and so can still leave it."""
    return list_audience_participants(*challenge.audience_group_ids).filter(challenge=challenge)


def list_leaderboard_rows(challenge: Challenge) -> QuerySet[Any, Any]:
    """Return the active participants by descending total. Slice only: a filter changes `rank`."""
    return list_ranked_rows(*challenge.audience_group_ids).filter(challenge=challenge)


def count_participants(challenge: Challenge, total: int) -> dict[str, int]:
    """Return `participant_count`, and `higher_count` and `equal_count` relative to `total`."""
    return list_active_participants(challenge).aggregate(
        participant_count=Count("*"),
        higher_count=Count("total", filter=Q(total__gt=total)),
        equal_count=Count("total", filter=Q(total=total)),
    )


def build_counted_entry_filter(challenge: Challenge) -> Q:
    return Q(challenge_id=challenge.id, day__range=(challenge.starts_on, challenge.ends_on))


@build_queryset_once
def list_own_entry_rows() -> QuerySet[Any, Any]:
    entries = ChallengeEntry.objects.filter(membership_id=ACTIVE_MEMBERSHIP.id)
    return entries.order_by("-day").values_list("day", "value", "source")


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
