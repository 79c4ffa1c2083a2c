from uuid import UUID

from django.http import Http404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.meetings import queries, services
from foyer.meetings.responses import (
    MeetingDetailResponse,
    MeetingPage,
    build_meeting_details,
    build_meeting_summary,
)
from foyer.meetings.serializers import MeetingListQuerySerializer, MeetingReplySerializer
from foyer.tasks.responses import TaskResponse, build_task_response
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView, require_module


def render_meeting(meeting_id: UUID) -> Response:
    rows = queries.list_meeting_detail_rows().filter(id=meeting_id)
    meetings = build_meeting_details(rows, timezone.now())
    if not meetings:
        raise Http404
    return Response(meetings[0])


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
        is_upcoming = validate_query(request, MeetingListQuerySerializer)["period"] == "upcoming"
        ordering = ("starts_at", "id") if is_upcoming else ("-starts_at", "-id")
        rows, next_url = paginate_rows(request, queries.list_meeting_rows(is_upcoming), ordering)
        results = [build_meeting_summary(row, now) for row in rows]
        return Response(MeetingPage(results=results, next=next_url))


class MeetingDetailView(TenantView):
    module = Module.MEETINGS

    @extend_schema(operation_id="getMeeting", responses=MeetingDetailResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_meeting(id)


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
        return render_meeting(id)


class ActionItemTaskView(TenantView):
    module = Module.MEETINGS

    @extend_schema(operation_id="addActionItemToTasks", request=None, responses={201: TaskResponse})
    def post(self, request: Request, id: UUID) -> Response:
        """Answer the member's one task for this action item, however often it is called."""
        require_module(self.membership.tenant, Module.TASKS)
        task = services.add_action_item_to_tasks(self.membership, id)
        return Response(build_task_response(task), 201)
