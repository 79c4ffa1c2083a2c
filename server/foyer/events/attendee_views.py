from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body
from foyer.events import queries, services
from foyer.events.attendees import build_attendee
from foyer.events.responses import (
    AttendeePage,
    AttendeePreferenceResponse,
    DependantPreferenceResponse,
)
from foyer.events.serializers import AttendeePreferenceSerializer
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView

ATTENDEE_PAGE_SIZE = 100


class AttendeeListView(TenantView):
    module = Module.EVENTS

    @extend_schema(
        operation_id="listAttendees", parameters=[CURSOR_PARAMETER], responses=AttendeePage
    )
    def get(self, request: Request, id: UUID) -> Response:
        """List by name the members who are going. Answer 404 if the tenant shows no attendees."""
        if not self.membership.tenant.shows_attendees:
            raise Http404
        events = queries.list_visible_events(self.membership)
        event = get_object_or_404(events.only("accepted_count"), id=id)
        attendees = queries.list_named_attendees(id)
        page, next_url = paginate_rows(request, attendees, ("name", "id"), ATTENDEE_PAGE_SIZE)
        is_only_page = next_url is None and "cursor" not in request.query_params
        named_count = len(page) if is_only_page else attendees.count()
        return Response(
            AttendeePage(
                next=next_url,
                results=[build_attendee(member.id, member.name) for member in page],
                unnamed_count=max(event.accepted_count - named_count, 0),
            )
        )


class AttendeePreferenceView(TenantView):
    module = Module.EVENTS

    @extend_schema(operation_id="getAttendeePreference", responses=AttendeePreferenceResponse)
    def get(self, request: Request) -> Response:
        membership = self.membership
        dependants = [
            DependantPreferenceResponse(dependant.id, dependant.name, dependant.is_name_hidden)
            for dependant in membership.dependants
            if dependant.user_id is None
        ]
        return Response(
            AttendeePreferenceResponse(
                membership.is_name_hidden, membership.tenant.shows_attendees, dependants
            )
        )

    @extend_schema(
        operation_id="setAttendeePreference",
        request=AttendeePreferenceSerializer,
        responses=AttendeePreferenceResponse,
    )
    def put(self, request: Request) -> Response:
        """Answer 404 for a dependant with a sign-in, who makes this choice themselves."""
        values = validate_body(request, AttendeePreferenceSerializer)
        member = self.pop_family_member(values)
        if member != self.membership and member.user_id:
            raise Http404
        services.set_name_hidden(member, values["is_name_hidden"])
        return self.get(request)
