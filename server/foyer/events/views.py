from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.queries import get_row_or_404
from foyer.core.validation import validate_body, validate_query
from foyer.events import queries, services
from foyer.events.responses import EventPage, EventResponse, build_event_page, build_event_response
from foyer.events.serializers import (
    EventCalendarQuerySerializer,
    EventListQuerySerializer,
    RsvpSerializer,
)
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView

EARLIEST_FIRST = ("starts_at", "id")
LATEST_FIRST = ("-starts_at", "-id")
CALENDAR_PAGE_SIZE = 100


def render_event(event_id: UUID) -> Response:
    row = get_row_or_404(queries.list_event_rows(), id=event_id)
    return Response(build_event_response(row, timezone.now()))


class EventListView(TenantView):
    module = Module.EVENTS

    @extend_schema(
        operation_id="listEvents",
        parameters=[EventListQuerySerializer, CURSOR_PARAMETER],
        responses=EventPage,
    )
    def get(self, request: Request) -> Response:
        """List events that have not ended, earliest first, or past events, latest first."""
        event_filter = validate_query(request, EventListQuerySerializer)["filter"]
        rows = queries.list_filtered_event_rows(event_filter)
        ordering = LATEST_FIRST if event_filter == queries.EventFilter.PAST else EARLIEST_FIRST
        page_rows, next_url = paginate_rows(request, rows, ordering)
        return Response(build_event_page(page_rows, next_url, timezone.now()))


class EventCalendarView(TenantView):
    module = Module.EVENTS

    @extend_schema(
        operation_id="listCalendarEvents",
        parameters=[EventCalendarQuerySerializer, CURSOR_PARAMETER],
        responses=EventPage,
    )
    def get(self, request: Request) -> Response:
        """List the events that overlap a period, such as a month in the phone's time zone."""
        period = validate_query(request, EventCalendarQuerySerializer)
        rows = queries.list_event_rows().filter(
            ends_at__gt=period["ends_after"], starts_at__lt=period["starts_before"]
        )
        page_rows, next_url = paginate_rows(request, rows, EARLIEST_FIRST, CALENDAR_PAGE_SIZE)
        return Response(build_event_page(page_rows, next_url, timezone.now()))


class EventDetailView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="getEvent", responses=EventResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_event(id)


class RsvpView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="setRsvp", request=RsvpSerializer, responses=EventResponse)
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `event_full` or `rsvp_closed` when the status cannot be set."""
        services.set_rsvp(
            self.membership, self.membership, id, **validate_body(request, RsvpSerializer)
        )
        return render_event(id)
