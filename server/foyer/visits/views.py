from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView
from foyer.visits import queries, services
from foyer.visits.responses import VisitPage, VisitResponse, build_visit_response
from foyer.visits.serializers import (
    VisitCreateSerializer,
    VisitListQuerySerializer,
    VisitSerializer,
)


def render_visit(membership: Membership, visit_id: UUID, status: int = 200) -> Response:
    visit = get_object_or_404(queries.list_visible_visits(membership), id=visit_id)
    return Response(build_visit_response(visit), status)


class VisitListView(TenantView):
    module = Module.VISITS

    @extend_schema(
        operation_id="listVisits",
        parameters=[VisitListQuerySerializer, CURSOR_PARAMETER],
        responses=VisitPage,
    )
    def get(self, request: Request) -> Response:
        """List the member's visits from today onwards, or their past visits, newest first."""
        period = validate_query(request, VisitListQuerySerializer)["period"]
        day_start = queries.get_day_start(self.membership.tenant, timezone.now())
        visits = queries.list_visible_visits(self.membership)
        if period == "past":
            visits, ordering = visits.filter(occurs_at__lt=day_start), ("-occurs_at", "-id")
        else:
            visits, ordering = visits.filter(occurs_at__gte=day_start), ("occurs_at", "id")
        page, next_url = paginate_rows(request, visits, ordering)
        return Response(VisitPage(results=list(map(build_visit_response, page)), next=next_url))

    @extend_schema(
        operation_id="createVisit", request=VisitCreateSerializer, responses={201: VisitResponse}
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, VisitCreateSerializer)
        client_id = body.pop("client_id", None)
        visit = services.create_visit(self.membership, body, client_id)
        return render_visit(self.membership, visit.id, status=201)


class VisitDetailView(TenantView):
    module = Module.VISITS

    @extend_schema(operation_id="getVisit", responses=VisitResponse)
    def get(self, request: Request, id: UUID) -> Response:
        return render_visit(self.membership, id)

    @extend_schema(operation_id="updateVisit", request=VisitSerializer, responses=VisitResponse)
    def patch(self, request: Request, id: UUID) -> Response:
        """Answer 409 `visit_not_expected` once the guest has arrived."""
        services.update_visit(self.membership, id, validate_body(request, VisitSerializer))
        return render_visit(self.membership, id)

    @extend_schema(operation_id="cancelVisit", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Answer 409 `visit_not_expected` once the guest has arrived."""
        services.cancel_visit(self.membership, id)
        return Response(status=204)


class VisitArrivalView(TenantView):
    module = Module.VISITS

    @extend_schema(operation_id="recordVisitArrival", request=None, responses=VisitResponse)
    def post(self, request: Request, id: UUID) -> Response:
        """Answer 409 `visit_not_expected` once the visit has ended."""
        services.record_arrival(self.membership, id)
        return render_visit(self.membership, id)


class VisitDepartureView(TenantView):
    module = Module.VISITS

    @extend_schema(operation_id="recordVisitDeparture", request=None, responses=VisitResponse)
    def post(self, request: Request, id: UUID) -> Response:
        """Answer 409 `visit_not_arrived` before the guest has arrived."""
        services.record_departure(self.membership, id)
        return render_visit(self.membership, id)
