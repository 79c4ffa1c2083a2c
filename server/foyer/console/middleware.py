from collections.abc import Callable

from django.conf import settings
from django.core.handlers.exception import convert_exception_to_response
from django.http import HttpRequest, HttpResponseBase
from django.middleware.csrf import rotate_token
from django.utils import timezone
from django.utils.module_loading import import_string

from foyer.console.access import TENANT_SESSION_KEY, load_access
from foyer.tenants.scope import activate_tenant

Handler = Callable[[HttpRequest], HttpResponseBase]


class ConsoleMiddleware:
    """Runs settings.CONSOLE_MIDDLEWARE for console paths; an API request costs one comparison."""

    def __init__(self, get_response: Handler) -> None:
        self.path_prefixes = ("/admin", settings.STATIC_URL)
        self.get_api_response = get_response
        handler: Callable = get_response
        for dotted_path in reversed(settings.CONSOLE_MIDDLEWARE):
            handler = convert_exception_to_response(import_string(dotted_path)(handler))
        self.get_console_response = handler

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if request.path_info.startswith(self.path_prefixes):
            return self.get_console_response(request)
        return self.get_api_response(request)


class AdministratorScopeMiddleware:
    """Rechecks the membership on each request, and activates its tenant and time zone."""

    def __init__(self, get_response: Handler) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if not request.user.is_authenticated:
            return self.get_response(request)
        access = load_access(request.user, request.session.get(TENANT_SESSION_KEY))
        request.console_access = access  # type: ignore[attr-defined]
        if access.administrator is None:
            return self.get_response(request)
        tenant = access.administrator.tenant
        if access.selected_tenant_id != str(tenant.id):
            select_tenant(request, str(tenant.id))
        with activate_tenant(tenant.id), timezone.override(tenant.zone_info):
            return self.get_response(request)


def select_tenant(request: HttpRequest, tenant_id: str) -> None:
    if TENANT_SESSION_KEY in request.session:
        # A form that is still open for the previous tenant must not be saved into this one.
        rotate_token(request)
    request.session[TENANT_SESSION_KEY] = tenant_id
