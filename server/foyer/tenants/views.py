from contextlib import ExitStack
from typing import Any, ClassVar, cast
from uuid import UUID

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from foyer.core.errors import ForbiddenError
from foyer.core.storage_access import access_storage
from foyer.core.views import PublicView
from foyer.tenants.authentication import MembershipAuthentication
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant


def require_module(tenant: Tenant, module: Module) -> None:
    if not tenant.has_module(module):
        raise ForbiddenError("module_disabled", _("Your organisation has switched this off."))


class TenantView(APIView):
    """Checks the membership and `module`, then activates its tenant for the handler.

    Every subclass sets `module`; None declares a route that belongs to no module.
    """

    authentication_classes = (MembershipAuthentication,)
    module: ClassVar[Module | None]

    @property
    def membership(self) -> Membership:
        return cast(Membership, self.request.auth)

    def pop_family_member(self, values: dict[str, Any]) -> Membership:
        """Take the member that a FamilyMemberSerializer names out of its validated `values`."""
        return self.membership.get_family_member(values.pop("membership_id", None))

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        # DRF authenticates in initial(), so the scope opens there and closes here.
        with ExitStack() as self.exit_stack:
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if self.module is not None:
            require_module(self.membership.tenant, self.module)
        self.exit_stack.enter_context(activate_tenant(self.membership.tenant_id))


class TenantLogoView(PublicView):
    @extend_schema(
        operation_id="getTenantLogo", responses={(200, "image/png"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        tenant = get_object_or_404(Tenant.objects.exclude(logo=""), id=id)
        headers = {"Cache-Control": "public, max-age=31536000"}
        with access_storage(str(tenant.logo)), tenant.logo.open() as logo:
            return HttpResponse(logo.read(), content_type="image/png", headers=headers)
