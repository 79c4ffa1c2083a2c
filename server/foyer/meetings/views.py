from datetime import datetime
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.meetings import queries, services
from foyer.meetings.action_items import add_action_item_to_tasks
from foyer.meetings.responses import (
    MeetingDetailResponse,
    MeetingPage,
    load_meeting_details,
)
from foyer.meetings.serializers import MeetingListQuerySerializer, MeetingReplySerializer
from foyer.tasks.responses import TaskResponse, build_task_response
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView, require_module


def load_details(
    meetings: list[queries.MeetingWithResponse], membership: Membership, now: datetime
) -> list[MeetingDetailResponse]:
    status_by_id = {meeting.id: meeting.response_status for meeting in meetings}
    return load_meeting_details(meetings, status_by_id, membership, now)


def render_meeting(membership: Membership, meeting_id: UUID) -> Response:
    meeting = get_object_or_404(queries.list_meetings_with_response(membership), id=meeting_id)
    [detail] = load_details([meeting], membership, timezone.now())
    return Response(detail)


class MeetingListView(TenantView):
    module = Module.MEETINGS

    @extend_schema(
        operation_id="listMeetings",
        parameters=[MeetingListQuerySerializer, CURSOR_PARAMETER],
        responses=MeetingPage,
    )
    def get(self, request: Request) -> Response:
        """List upcoming meetings soonest first, or past meetings latest first."""
        now = timezone.now()
        if validate_query(request, MeetingListQuerySerializer)["period"] == "upcoming":
            meetings = queries.list_upcoming_meetings(self.membership, now)
            ordering = ("starts_at", "id")
        else:
            meetings = queries.list_past_meetings(self.membership, now)
            ordering = ("-starts_at", "-id")
        page, next_url = paginate_rows(request, meetings, ordering)
        results = load_details(page, self.membership, now)
        return Response(MeetingPage(results=results, next=next_url))


class MeetingDetailView(TenantView):
    module = Module.MEETINGS

    @extend_schema(operation_id="getMeeting", responses=MeetingDetailResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_meeting(self.membership, id)


class MeetingReplyView(TenantView):
    module = Module.MEETINGS

    @extend_schema(
        operation_id="setMeetingResponse",
        request=MeetingReplySerializer,
        responses=MeetingDetailResponse,
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `meeting_closed` once the meeting has started or is cancelled."""
        values = validate_body(request, MeetingReplySerializer)
        services.set_meeting_response(self.membership, id, **values)
        return render_meeting(self.membership, id)


class ActionItemTaskView(TenantView):
    module = Module.MEETINGS

    @extend_schema(operation_id="addActionItemToTasks", request=None, responses={201: TaskResponse})
    def post(self, request: Request, id: UUID) -> Response:
        """Answer the member's one task for this action item, however often it is called.

        Answer 409 `meeting_cancelled` for an item of a cancelled meeting.
        """
        require_module(self.membership.tenant, Module.TASKS)
        task = add_action_item_to_tasks(self.membership, id)
        return Response(build_task_response(task), 201)
