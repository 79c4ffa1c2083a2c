from typing import Any, cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foyer.accounts.authentication import get_bearer_token
from foyer.accounts.tokens import decode_token
from foyer.accounts.views import AccountView
from foyer.core.validation import validate_body, validate_query
from foyer.tenants.modules import Module
from foyer.tenants.responses import build_tenant_response
from foyer.tenants.scope import activate_tenant
from foyer.tenants.views import TenantView, require_module
from foyer.visits.kiosk import serializers, services, visitors
from foyer.visits.kiosk.authentication import KioskAuthentication, issue_kiosk_token
from foyer.visits.kiosk.hosts import search_hosts
from foyer.visits.kiosk.responses import (
    ArrivalResponse,
    HostList,
    KioskStartResponse,
    KioskStatusResponse,
)
from foyer.visits.models import KioskDevice


class KioskStartView(TenantView):
    module = Module.VISITS

    @extend_schema(
        operation_id="startKiosk",
        request=serializers.KioskStartSerializer,
        responses={201: KioskStartResponse},
    )
    def post(self, request: Request) -> Response:
        """Exchange an administrator's tokens for a kiosk token. Their tokens stop working.

        With `shouldKeepSession` they work until sign-out, and a repeat returns the same kiosk.
        """
        body = validate_body(request, serializers.KioskStartSerializer)
        device_session_id = decode_token(get_bearer_token(request)).device_session_id
        device = services.start_kiosk(self.membership.get_user(), device_session_id, **body)
        response = KioskStartResponse(
            device_id=device.id,
            kiosk_token=issue_kiosk_token(device),
            tenant=build_tenant_response(device.tenant),
        )
        return Response(response, status=201)


class KioskExitView(AccountView):
    @extend_schema(
        operation_id="exitKiosk", request=serializers.KioskExitSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Revoke a kiosk as an administrator of its tenant, also when the module is off."""
        body = validate_body(request, serializers.KioskExitSerializer)
        with activate_tenant(body["tenant_id"]):
            services.exit_kiosk(self.user, body["device_id"])
        return Response(status=204)


class KioskView(APIView):
    authentication_classes = (KioskAuthentication,)
    permission_classes = ()

    @property
    def device(self) -> KioskDevice:
        return cast(KioskDevice, self.request.auth)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        require_module(self.device.tenant, Module.VISITS)


class KioskStatusView(KioskView):
    @extend_schema(operation_id="getKioskStatus", responses=KioskStatusResponse)
    def get(self, request: Request) -> Response:
        """An idle kiosk polls this. Answer 401 once it is revoked, and 403 with the module off."""
        return Response(KioskStatusResponse(build_tenant_response(self.device.tenant)))


class HostSearchView(KioskView):
    @extend_schema(
        operation_id="searchHosts", parameters=[serializers.HostQuerySerializer], responses=HostList
    )
    def get(self, request: Request) -> Response:
        """Return a few members by name, for a `q` with three letters or a whole word of it.

        Answer 429 `lookup_rate_limited` past the limit per kiosk.
        """
        text = validate_query(request, serializers.HostQuerySerializer)["q"]
        with activate_tenant(self.device.tenant_id):
            services.count_lookup(self.device.id)
            return Response(search_hosts(text))


class ArrivalView(KioskView):
    @extend_schema(
        operation_id="registerArrival",
        request=serializers.ArrivalSerializer,
        responses=ArrivalResponse,
    )
    def post(self, request: Request) -> Response:
        """Answer 409 `host_unavailable` when `hostId` is not an active member."""
        body = validate_body(request, serializers.ArrivalSerializer)
        with activate_tenant(self.device.tenant_id):
            visitors.register_arrival(self.device, **body)
        return Response(ArrivalResponse(build_tenant_response(self.device.tenant)))


class DepartureView(KioskView):
    @extend_schema(
        operation_id="registerDeparture",
        request=serializers.DepartureSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Sign a visitor out by name.

        Answer 409 `visitor_not_on_site`, or `visitor_ambiguous` if `company` and `hostId` must
        tell visitors of one name apart.
        """
        body = validate_body(request, serializers.DepartureSerializer)
        with activate_tenant(self.device.tenant_id):
            services.count_lookup(self.device.id)
            visitors.register_departure(**body)
        return Response(status=204)
