from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.middleware.csrf import rotate_token
from django.utils import timezone

from foyer.console.access import TENANT_SESSION_KEY, load_access
from foyer.core.locales import is_console_request
from foyer.tenants.scope import activate_tenant

Handler = Callable[[HttpRequest], HttpResponseBase]


class OrganiserScopeMiddleware:
    """Rechecks the membership on each console request, and activates its tenant and time zone."""

    def __init__(self, get_response: Handler) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if not is_console_request(request) or not request.user.is_authenticated:
            return self.get_response(request)
        access = load_access(request.user, request.session.get(TENANT_SESSION_KEY))
        request.console_access = access  # type: ignore[attr-defined]
        if access.organiser is None:
            return self.get_response(request)
        tenant = access.organiser.tenant
        if access.selected_tenant_id != str(tenant.id):
            select_tenant(request, str(tenant.id))
        with activate_tenant(tenant.id), timezone.override(tenant.zone_info):
            return self.get_response(request)


def select_tenant(request: HttpRequest, tenant_id: str) -> None:
    if TENANT_SESSION_KEY in request.session:
        # A form that is still open for the previous tenant must not be saved into this one.
        rotate_token(request)
    request.session[TENANT_SESSION_KEY] = tenant_id
