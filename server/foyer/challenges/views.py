from datetime import date
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from foyer.accounts.views import AccountView
from foyer.challenges import queries, responses, serializers, services
from foyer.challenges.responses import ChallengeDetailResponse
from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView

LEADERBOARD_PAGE_SIZE = 50
DAY_PARAMETER = OpenApiParameter("day", date, OpenApiParameter.PATH)


def parse_day(text: str) -> date:
    serializer = serializers.EntryDaySerializer(data={"day": text})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data["day"]


class ChallengeView(TenantView):
    module = Module.CHALLENGES

    def render_detail(self, challenge_id: UUID) -> Response:
        challenges = queries.list_challenges_with_participation(self.membership)
        challenge = get_object_or_404(challenges, id=challenge_id)
        today = services.get_today(self.membership)
        return Response(responses.load_challenge_detail(challenge, self.membership, today))


class ChallengeListView(ChallengeView):
    @extend_schema(
        operation_id="listChallenges",
        parameters=[CURSOR_PARAMETER],
        responses=responses.ChallengePage,
    )
    def get(self, request: Request) -> Response:
        """List challenges by descending last day, so finished ones come last."""
        today = services.get_today(self.membership)
        challenges = queries.list_challenges_with_participation(self.membership)
        page, next_url = paginate_rows(request, challenges, ordering=("-ends_on", "id"))
        results = [responses.build_challenge_response(challenge, today) for challenge in page]
        return Response(responses.ChallengePage(results=results, next=next_url))


class ChallengeDetailView(ChallengeView):
    @extend_schema(operation_id="getChallenge", responses=ChallengeDetailResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return self.render_detail(id)


class LeaderboardView(ChallengeView):
    @extend_schema(
        operation_id="getLeaderboard",
        parameters=[serializers.LeaderboardQuerySerializer],
        responses=responses.LeaderboardPage,
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Answer 404 unless the member has joined: only participants see each other's totals."""
        # The cursor is an offset, because a rank depends on all the rows before it.
        offset = validate_query(request, serializers.LeaderboardQuerySerializer)["cursor"]
        next_offset = offset + LEADERBOARD_PAGE_SIZE
        challenge = get_object_or_404(
            queries.list_visible_challenges(self.membership),
            id=id,
            participants__membership_id=self.membership.id,
        )
        rows = list(queries.list_ranked_participants(challenge)[offset : next_offset + 1])
        next_url = None
        if len(rows) > LEADERBOARD_PAGE_SIZE:
            rows.pop()
            next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_offset)
        results = [responses.build_leaderboard_row(row, self.membership) for row in rows]
        return Response(responses.LeaderboardPage(results=results, next=next_url))


class ParticipationView(ChallengeView):
    @extend_schema(operation_id="joinChallenge", request=None, responses=ChallengeDetailResponse)
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `challenge_finished` after the last day."""
        services.join_challenge(self.membership, id)
        return self.render_detail(id)

    @extend_schema(operation_id="leaveChallenge", responses={200: ChallengeDetailResponse})
    def delete(self, request: Request, id: UUID) -> Response:
        """Leave the challenge and delete the member's entries in it."""
        services.leave_challenge(self.membership, id)
        return self.render_detail(id)


@extend_schema(parameters=[DAY_PARAMETER], responses={200: ChallengeDetailResponse})
class ManualEntryView(ChallengeView):
    @extend_schema(operation_id="setManualEntry", request=serializers.ManualEntrySerializer)
    def put(self, request: Request, id: UUID, day: str) -> Response:
        """Answer 409 `sync_enabled` or 400 `day_out_of_range`."""
        values = validate_body(request, serializers.ManualEntrySerializer)
        services.set_manual_entry(self.membership, id, parse_day(day), **values)
        return self.render_detail(id)

    @extend_schema(operation_id="deleteManualEntry")
    def delete(self, request: Request, id: UUID, day: str) -> Response:
        services.delete_manual_entry(self.membership, id, parse_day(day))
        return self.render_detail(id)


@extend_schema(responses={200: ChallengeDetailResponse})
class HealthSyncView(ChallengeView):
    @extend_schema(operation_id="syncDailyTotals", request=serializers.HealthSyncSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Replace the synced value of each day, and turn sync on."""
        values = validate_body(request, serializers.HealthSyncSerializer)
        services.sync_daily_totals(self.membership, id, **values)
        return self.render_detail(id)

    @extend_schema(operation_id="disableSync")
    def delete(self, request: Request, id: UUID) -> Response:
        """Turn sync off for this challenge. Synced entries stay."""
        services.disable_sync(self.membership, id)
        return self.render_detail(id)


class HealthDataView(AccountView):
    @extend_schema(operation_id="listHealthData", responses=responses.HealthDataPage)
    def get(self, request: Request) -> Response:
        rows = queries.list_synced_entry_counts(self.user)
        results = [responses.SyncedChallengeResponse(**row) for row in rows]
        return Response(responses.HealthDataPage(results=results, next=None))

    @extend_schema(operation_id="deleteHealthData", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the user's `health_connect` entries in every challenge and tenant."""
        services.delete_health_data(self.user)
        return Response(status=204)
