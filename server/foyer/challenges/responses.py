from datetime import date
from uuid import UUID

from msgspec.structs import asdict

from foyer.accounts.names import abbreviate_name
from foyer.challenges import queries, rules
from foyer.challenges.models import ChallengeEntry, ChallengeMetric, EntrySource
from foyer.challenges.queries import ChallengeWithParticipation, RankedParticipant
from foyer.core.responses import ApiStruct, Page
from foyer.tenants.models import Membership

LEADER_COUNT = 5


class ChallengeResponse(ApiStruct):
    """`total` is the member's own, and null unless they have joined. Distance is in metres."""

    id: UUID
    title: str
    description: str
    metric: ChallengeMetric
    unit: str
    starts_on: date
    ends_on: date
    is_finished: bool
    total: int | None


class ChallengePage(Page):
    results: list[ChallengeResponse]


class LeaderboardRowResponse(ApiStruct):
    id: UUID
    rank: int
    name: str
    total: int
    is_own: bool


class LeaderboardPage(Page):
    results: list[LeaderboardRowResponse]


class ChallengeEntryResponse(ApiStruct):
    day: date
    value: int
    source: EntrySource


class ParticipationResponse(ApiStruct):
    """`leaders` is the top of the leaderboard. `entries` are the member's own, newest first."""

    rank: int
    is_tied: bool
    leaders: list[LeaderboardRowResponse]
    entries: list[ChallengeEntryResponse]


class ChallengeDetailResponse(ChallengeResponse):
    participant_count: int
    max_daily_value: int
    permitted_actions: list[rules.ChallengeAction]
    participation: ParticipationResponse | None


class SyncedChallengeResponse(ApiStruct):
    challenge_id: UUID
    title: str
    tenant_name: str
    day_count: int


class HealthDataPage(Page):
    results: list[SyncedChallengeResponse]


def build_leaderboard_row(
    participant: RankedParticipant, membership: Membership
) -> LeaderboardRowResponse:
    return LeaderboardRowResponse(
        id=participant.id,
        rank=participant.rank,
        name=abbreviate_name(participant.name),
        total=participant.total,
        is_own=participant.membership_id == membership.id,
    )


def build_entry_response(entry: ChallengeEntry) -> ChallengeEntryResponse:
    return ChallengeEntryResponse(
        day=entry.day, value=entry.value, source=EntrySource(entry.source)
    )


def build_challenge_response(
    challenge: ChallengeWithParticipation, today: date
) -> ChallengeResponse:
    return ChallengeResponse(
        id=challenge.id,
        title=challenge.title,
        description=challenge.description,
        metric=ChallengeMetric(challenge.metric),
        unit=challenge.unit,
        starts_on=challenge.starts_on,
        ends_on=challenge.ends_on,
        is_finished=rules.is_finished(challenge, today),
        total=challenge.own_total,
    )


def load_challenge_detail(
    challenge: ChallengeWithParticipation, membership: Membership, today: date
) -> ChallengeDetailResponse:
    is_joined = challenge.own_total is not None
    counts = queries.count_participants(challenge, challenge.own_total or 0)
    participation = None
    if is_joined:
        leaders = queries.list_ranked_participants(challenge)[:LEADER_COUNT]
        entries = queries.list_counted_entries(membership, challenge)
        participation = ParticipationResponse(
            rank=counts["higher_count"] + 1,
            is_tied=counts["equal_count"] > 1,
            leaders=[build_leaderboard_row(leader, membership) for leader in leaders],
            entries=[build_entry_response(entry) for entry in entries],
        )
    return ChallengeDetailResponse(
        **asdict(build_challenge_response(challenge, today)),
        participant_count=counts["participant_count"],
        max_daily_value=rules.MAX_DAILY_VALUES[challenge.metric],
        permitted_actions=rules.list_permitted_actions(
            challenge, today, is_joined, bool(challenge.is_sync_enabled)
        ),
        participation=participation,
    )
