from datetime import datetime
from uuid import UUID

from django.http import Http404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.events import queries, services
from foyer.events.response_builders import load_event_details, load_event_responses
from foyer.events.responses import EventDetailResponse, EventPage
from foyer.events.rows import EventRow, select_event_rows
from foyer.events.serializers import (
    EventCalendarQuerySerializer,
    EventListQuerySerializer,
    RsvpDetailsSerializer,
    RsvpSerializer,
    SeriesRsvpSerializer,
)
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.serializers import FamilyMemberSerializer
from foyer.tenants.views import TenantView

EARLIEST_FIRST = ("starts_at", "id")
LATEST_FIRST = ("-starts_at", "-id")
CALENDAR_PAGE_SIZE = 100


def render_event(membership: Membership, event_id: UUID) -> Response:
    events = list(select_event_rows(queries.list_visible_events(membership).filter(id=event_id)))
    if not events:
        raise Http404
    [detail] = load_event_details(events, membership, timezone.now())
    return Response(detail)


def render_page(
    membership: Membership, events: list[EventRow], next_url: str | None, now: datetime
) -> Response:
    results = load_event_responses(events, membership, now)
    return Response(EventPage(results=results, next=next_url))


def render_series(membership: Membership, event_id: UUID) -> Response:
    now = timezone.now()
    events = queries.list_open_series_events(queries.list_visible_events(membership), event_id, now)
    rows = select_event_rows(events.order_by(*EARLIEST_FIRST))
    return render_page(membership, list(rows), None, now)


class EventListView(TenantView):
    module = Module.EVENTS

    @extend_schema(
        operation_id="listEvents",
        parameters=[EventListQuerySerializer, CURSOR_PARAMETER],
        responses=EventPage,
    )
    def get(self, request: Request) -> Response:
        """List events that have not ended, earliest first, or past events, latest first."""
        query = validate_query(request, EventListQuerySerializer)
        event_filter, member_id = query["filter"], query.get("membership_id")
        now = timezone.now()
        events = queries.list_filtered_events(self.membership, event_filter, now, member_id)
        ordering = LATEST_FIRST if event_filter == queries.EventFilter.PAST else EARLIEST_FIRST
        page, next_url = paginate_rows(request, select_event_rows(events), ordering)
        return render_page(self.membership, page, next_url, now)


class EventCalendarView(TenantView):
    module = Module.EVENTS

    @extend_schema(
        operation_id="listCalendarEvents",
        parameters=[EventCalendarQuerySerializer, CURSOR_PARAMETER],
        responses=EventPage,
    )
    def get(self, request: Request) -> Response:
        """List the events that overlap a period, such as a month in the phone's time zone."""
        query = validate_query(request, EventCalendarQuerySerializer)
        now = timezone.now()
        events = queries.list_family_events(self.membership, query.get("membership_id")).filter(
            ends_at__gt=query["ends_after"], starts_at__lt=query["starts_before"]
        )
        page, next_url = paginate_rows(
            request, select_event_rows(events), EARLIEST_FIRST, CALENDAR_PAGE_SIZE
        )
        return render_page(self.membership, page, next_url, now)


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
        body = validate_body(request, RsvpSerializer)
        member = self.pop_family_member(body)
        services.set_rsvp(self.membership, member, id, **body)
        return render_event(self.membership, id)

    @extend_schema(
        operation_id="updateRsvp", request=RsvpDetailsSerializer, responses=EventDetailResponse
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Change a reply's details and leave its status as it is."""
        body = validate_body(request, RsvpDetailsSerializer)
        member = self.pop_family_member(body)
        services.update_rsvp(self.membership, member, id, **body)
        return render_event(self.membership, id)

    @extend_schema(
        operation_id="deleteRsvp",
        parameters=[FamilyMemberSerializer],
        responses={200: EventDetailResponse},
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Undo the reply, so that the event is unanswered again."""
        member = self.pop_family_member(validate_query(request, FamilyMemberSerializer))
        services.delete_rsvp(self.membership, member, id)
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
        body = validate_body(request, SeriesRsvpSerializer)
        member = self.pop_family_member(body)
        services.set_series_rsvps(self.membership, member, id, **body)
        return render_series(self.membership, id)


class DutyClaimView(TenantView):
    module = Module.EVENTS

    @extend_schema(
        operation_id="claimDuty", request=FamilyMemberSerializer, responses=EventDetailResponse
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Answer 409 `duty_full` or `rsvp_closed` when the duty cannot be claimed."""
        member = self.pop_family_member(validate_body(request, FamilyMemberSerializer))
        duty = services.claim_duty(self.membership, member, id)
        return render_event(self.membership, duty.event_id)

    @extend_schema(
        operation_id="releaseDuty",
        parameters=[FamilyMemberSerializer],
        responses={200: EventDetailResponse},
    )
    def delete(self, request: Request, id: UUID) -> Response:
        member = self.pop_family_member(validate_query(request, FamilyMemberSerializer))
        duty = services.release_duty(self.membership, member, id)
        return render_event(self.membership, duty.event_id)
