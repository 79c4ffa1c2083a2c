from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from foyer.challenges import queries, rules
from foyer.challenges.models import ChallengeMetric, EntrySource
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


def abbreviate_name(display_name: str) -> str:
    """Return "Priya N." for "Priya Nair". A single word stays as it is."""
    words = display_name.split()
    return f"{words[0]} {words[-1][0]}." if len(words) > 1 else display_name


def build_leaderboard_row(row: Mapping[str, Any], membership: Membership) -> LeaderboardRowResponse:
    return LeaderboardRowResponse(
        id=row["id"],
        rank=row["rank"],
        name=abbreviate_name(row["membership__name"]),
        total=row["total"],
        is_own=row["membership_id"] == membership.id,
    )


def build_challenge_fields(challenge: Any, today: date) -> dict[str, Any]:
    """Return ChallengeResponse's fields for a row of `list_challenges_with_participation`."""
    return {
        "id": challenge.id,
        "title": challenge.title,
        "description": challenge.description,
        "metric": challenge.metric,
        "unit": challenge.unit,
        "starts_on": challenge.starts_on,
        "ends_on": challenge.ends_on,
        "is_finished": rules.is_finished(challenge, today),
        "total": challenge.own_total,
    }


def load_challenge_detail(
    challenge: Any, membership: Membership, today: date
) -> ChallengeDetailResponse:
    """Query the standings for a row of `list_challenges_with_participation`."""
    is_joined = challenge.own_total is not None
    counts = queries.count_participants(challenge, challenge.own_total or 0)
    participation = None
    if is_joined:
        leader_rows = queries.list_leaderboard_rows(challenge)[:LEADER_COUNT]
        is_counted = queries.build_counted_entry_filter(challenge)
        entry_rows = queries.list_own_entry_rows().filter(is_counted)
        participation = ParticipationResponse(
            rank=counts["higher_count"] + 1,
            is_tied=counts["equal_count"] > 1,
            leaders=[build_leaderboard_row(row, membership) for row in leader_rows],
            entries=[ChallengeEntryResponse(*row) for row in entry_rows],
        )
    return ChallengeDetailResponse(
        **build_challenge_fields(challenge, today),
        participant_count=counts["participant_count"],
        max_daily_value=rules.MAX_DAILY_VALUES[challenge.metric],
        permitted_actions=rules.list_permitted_actions(
            challenge, today, is_joined, challenge.is_sync_enabled
        ),
        participation=participation,
    )
