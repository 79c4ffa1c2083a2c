from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.queries import get_row_or_404
from foyer.core.validation import validate_body
from foyer.events import queries, services
from foyer.events.responses import EventPage, EventResponse, build_event_response
from foyer.events.serializers import RsvpSerializer
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


def render_event(membership: Membership, event_id: UUID) -> Response:
    row = get_row_or_404(queries.list_event_rows(membership), id=event_id)
    return Response(build_event_response(row, timezone.now()))


class EventListView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="listEvents", parameters=[CURSOR_PARAMETER], responses=EventPage)
    def get(self, request: Request) -> Response:
        now = timezone.now()
        upcoming_rows = queries.list_event_rows(self.membership).filter(ends_at__gt=now)
        rows, next_url = paginate_rows(request, upcoming_rows, ordering=("starts_at", "id"))
        results = [build_event_response(row, now) for row in rows]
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
        services.set_rsvp(self.membership, id, **validate_body(request, RsvpSerializer))
        return render_event(self.membership, id)
