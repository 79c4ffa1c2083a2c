from typing import TYPE_CHECKING, Any, TypeAlias, TypedDict

from django.db.models import Count, F, FilteredRelation, Q, QuerySet, Window
from django.db.models.functions import Rank

from foyer.accounts.models import User
from foyer.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant, EntrySource
from foyer.tenants.models import Membership, build_member_filter, build_own_audience_filter
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations


class OwnParticipationAnnotations(TypedDict):
    """Both values are None unless the member has joined."""

    own_total: int | None
    is_sync_enabled: bool | None


class RankAnnotations(TypedDict):
    rank: int
    name: str


ChallengeWithParticipation: TypeAlias = "WithAnnotations[Challenge, OwnParticipationAnnotations]"
RankedParticipant: TypeAlias = "WithAnnotations[ChallengeParticipant, RankAnnotations]"


def list_visible_challenges(membership: Membership) -> QuerySet[Challenge]:
    """A dependant's groups do not count, because a leaderboard shows health data."""
    return Challenge.objects.filter(build_own_audience_filter(membership))


def list_challenges_with_participation(
    membership: Membership,
) -> QuerySet[ChallengeWithParticipation]:
    is_own = Q(participants__membership_id=membership.id)
    own_participant = FilteredRelation("participants", condition=is_own)
    challenges = list_visible_challenges(membership).alias(own_participant=own_participant)
    return challenges.annotate(
        own_total=F("own_participant__total"), is_sync_enabled=F("own_participant__is_sync_enabled")
    )


def list_active_participants(challenge: Challenge) -> QuerySet[ChallengeParticipant]:
    """Return the participants who can still open the challenge, and so can still leave it."""
    # Few members are outside the audience of a large challenge, so this is cheaper than a join.
    excluded_members = Membership.objects.exclude(build_member_filter(challenge.audience_group_ids))
    participants = ChallengeParticipant.objects.filter(challenge=challenge)
    return participants.exclude(membership__in=excluded_members)


def list_ranked_participants(challenge: Challenge) -> QuerySet[RankedParticipant]:
    """Return the active participants by descending total. Slice only: a filter changes `rank`."""
    return (
        list_active_participants(challenge)
        .only("total", "membership")
        .annotate(rank=Window(Rank(), order_by="-total"), name=F("membership__name"))
        .order_by("-total", "id")
    )


def count_participants(challenge: Challenge, total: int) -> dict[str, int]:
    """Return `participant_count`, and `higher_count` and `equal_count` relative to `total`."""
    return list_active_participants(challenge).aggregate(
        participant_count=Count("*"),
        higher_count=Count("total", filter=Q(total__gt=total)),
        equal_count=Count("total", filter=Q(total=total)),
    )


def build_counted_entry_filter(challenge: Challenge) -> Q:
    return Q(challenge_id=challenge.id, day__range=(challenge.starts_on, challenge.ends_on))


def list_counted_entries(membership: Membership, challenge: Challenge) -> QuerySet[ChallengeEntry]:
    is_counted = build_counted_entry_filter(challenge)
    entries = ChallengeEntry.objects.filter(is_counted, membership_id=membership.id)
    return entries.only("day", "value", "source").order_by("-day")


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
