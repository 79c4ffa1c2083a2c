from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.events import queries, services
from foyer.events.responses import EventPage, EventResponse, build_event_response
from foyer.events.serializers import (
    EventCalendarQuerySerializer,
    EventListQuerySerializer,
    RsvpDetailsSerializer,
    RsvpSerializer,
)
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView

EARLIEST_FIRST = ("starts_at", "id")
LATEST_FIRST = ("-starts_at", "-id")
CALENDAR_PAGE_SIZE = 100


def render_event(membership: Membership, event_id: UUID) -> Response:
    event = get_object_or_404(queries.list_events_with_rsvp(membership), id=event_id)
    return Response(build_event_response(event, membership, timezone.now()))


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
        now = timezone.now()
        events = queries.list_filtered_events(self.membership, event_filter, now)
        ordering = LATEST_FIRST if event_filter == queries.EventFilter.PAST else EARLIEST_FIRST
        page, next_url = paginate_rows(request, queries.select_response_fields(events), ordering)
        results = [build_event_response(event, self.membership, now) for event in page]
        return Response(EventPage(results=results, next=next_url))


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
        now = timezone.now()
        events = queries.list_events_with_rsvp(self.membership).filter(
            ends_at__gt=period["ends_after"], starts_at__lt=period["starts_before"]
        )
        page, next_url = paginate_rows(request, events, EARLIEST_FIRST, CALENDAR_PAGE_SIZE)
        results = [build_event_response(event, self.membership, now) for event in page]
        return Response(EventPage(results=results, next=next_url))


class EventDetailView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="getEvent", responses=EventResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_event(self.membership, id)


class RsvpView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="setRsvp", request=RsvpSerializer, responses=EventResponse)
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `event_full` or `rsvp_closed` when the status cannot be set."""
        services.set_rsvp(
            self.membership, self.membership, id, **validate_body(request, RsvpSerializer)
        )
        return render_event(self.membership, id)

    @extend_schema(
        operation_id="updateRsvp", request=RsvpDetailsSerializer, responses=EventResponse
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Change a reply's details and leave its status as it is."""
        services.update_rsvp(
            self.membership, self.membership, id, **validate_body(request, RsvpDetailsSerializer)
        )
        return render_event(self.membership, id)
