from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.events import queries, services
from foyer.events.responses import (
    EventDetailResponse,
    EventPage,
    load_event_details,
    load_event_responses,
)
from foyer.events.serializers import (
    EventCalendarQuerySerializer,
    EventListQuerySerializer,
    RsvpDetailsSerializer,
    RsvpSerializer,
    SeriesRsvpSerializer,
)
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView

EARLIEST_FIRST = ("starts_at", "id")
LATEST_FIRST = ("-starts_at", "-id")
CALENDAR_PAGE_SIZE = 100


def render_event(membership: Membership, event_id: UUID) -> Response:
    events = queries.select_response_fields(queries.list_visible_events(membership))
    event = get_object_or_404(events, id=event_id)
    [detail] = load_event_details([event], membership, timezone.now())
    return Response(detail)


def render_series(membership: Membership, event_id: UUID) -> Response:
    now = timezone.now()
    events = queries.list_open_series_events(membership, event_id, now).order_by(*EARLIEST_FIRST)
    results = load_event_responses(queries.select_response_fields(events), membership, now)
    return Response(EventPage(results=results, next=None))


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
        results = load_event_responses(page, self.membership, now)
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
        events = queries.list_visible_events(self.membership).filter(
            ends_at__gt=period["ends_after"], starts_at__lt=period["starts_before"]
        )
        page, next_url = paginate_rows(
            request, queries.select_response_fields(events), EARLIEST_FIRST, CALENDAR_PAGE_SIZE
        )
        results = load_event_responses(page, self.membership, now)
        return Response(EventPage(results=results, next=next_url))


class EventDetailView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="getEvent", responses=EventDetailResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_event(self.membership, id)


class RsvpView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="setRsvp", request=RsvpSerializer, responses=EventDetailResponse)
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `event_full` or `rsvp_closed` when the status cannot be set."""
        services.set_rsvp(
            self.membership, self.membership, id, **validate_body(request, RsvpSerializer)
        )
        return render_event(self.membership, id)

    @extend_schema(
        operation_id="updateRsvp", request=RsvpDetailsSerializer, responses=EventDetailResponse
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Change a reply's details and leave its status as it is."""
        services.update_rsvp(
            self.membership, self.membership, id, **validate_body(request, RsvpDetailsSerializer)
        )
        return render_event(self.membership, id)

    @extend_schema(operation_id="deleteRsvp", responses={200: EventDetailResponse})
    def delete(self, request: Request, id: UUID) -> Response:
        """Undo the reply, so that the event is unanswered again."""
        services.delete_rsvp(self.membership, self.membership, id)
        return render_event(self.membership, id)


class SeriesView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="listSeriesEvents", responses=EventPage)
    def get(self, request: Request, id: UUID) -> Response:
        """List, as one page, the dates of this event's series that are open for replies."""
        return render_series(self.membership, id)


class SeriesRsvpView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="setSeriesRsvp", request=SeriesRsvpSerializer, responses=EventPage)
    def put(self, request: Request, id: UUID) -> Response:
        """Reply to `eventIds`, and list the series' open dates.

        `going` joins the waitlist of a full date. An id that is no open date is skipped.
        """
        services.set_series_rsvps(
            self.membership, self.membership, id, **validate_body(request, SeriesRsvpSerializer)
        )
        return render_series(self.membership, id)


class DutyClaimView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="claimDuty", request=None, responses=EventDetailResponse)
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `duty_full` or `rsvp_closed` when the duty cannot be claimed."""
        duty = services.claim_duty(self.membership, self.membership, id)
        return render_event(self.membership, duty.event_id)

    @extend_schema(operation_id="releaseDuty", responses={200: EventDetailResponse})
    def delete(self, request: Request, id: UUID) -> Response:
        duty = services.release_duty(self.membership, self.membership, id)
        return render_event(self.membership, duty.event_id)
