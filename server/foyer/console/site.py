from collections.abc import Callable
from functools import wraps
from typing import Any

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.db import DataError, transaction
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponseBase, HttpResponseRedirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.http import url_has_allowed_host_and_scheme
from unfold.sites import UnfoldAdminSite

from foyer.console import views
from foyer.console.access import get_access
from foyer.console.autocomplete import MemberAutocompleteView
from foyer.console.errors import SERVICE_ERRORS, convert_service_error
from foyer.console.repeated_posts import run_post_once

# No user has a password, and `view_on_site` and `search` read outside the tenant scope.
REMOVED_URL_NAMES = {"password_change", "password_change_done", "view_on_site", "search"}


def redirect_back(request: HttpRequest) -> HttpResponseRedirect:
    referrer = request.headers.get("Referer", "")
    is_safe = url_has_allowed_host_and_scheme(referrer, request.get_host())
    return HttpResponseRedirect(referrer if is_safe else reverse("admin:index"))


class ConsoleSite(UnfoldAdminSite):
    index_title = "Today"
    index_template = "console/index.html"
    empty_value_display = ""

    def __init__(self, name: str = "admin") -> None:
        super().__init__(name)
        self.page_urls: list[URLPattern] = []

    def register_page(self, route: str, view: Callable, name: str) -> None:
        """Serve `view`, which belongs to no model's admin, at `route` under /admin/."""
        self.page_urls.append(path(route, self.admin_view(view), name=name))

    def has_permission(self, request: HttpRequest) -> bool:
        return get_access(request).is_allowed

    def get_urls(self) -> list[URLPattern]:
        return [
            path("login/code/", views.CodeView.as_view(), name="login_code"),
            path("switch/", self.admin_view(views.switch_tenant), name="switch_tenant"),
            *self.page_urls,
            *(
                pattern
                for pattern in super().get_urls()
                if getattr(pattern, "name", None) not in REMOVED_URL_NAMES
            ),
        ]

    def login(self, request: HttpRequest, extra_context: Any = None) -> HttpResponseBase:
        return views.EmailView.as_view()(request)

    def app_index(self, request: HttpRequest, app_label: str, extra_context: Any = None) -> Any:
        """Django's apps mean nothing to an organiser."""
        return HttpResponseRedirect(reverse("admin:index"))

    def autocomplete_view(self, request: HttpRequest) -> HttpResponseBase:
        return MemberAutocompleteView.as_view(admin_site=self)(request)

    def get_log_entries(self, request: HttpRequest) -> QuerySet:
        """Disable "Recent actions", which would mix the tenants of one administrator."""
        return super().get_log_entries(request).none()

    def admin_view(self, view: Callable, cacheable: bool = False) -> Callable:
        """Run `view` in a transaction. A service's error rolls it back and becomes a message."""
        # These two replace cookies, which a replayed response would not.
        if view not in (views.switch_tenant, self.logout):
            view = run_post_once(view)

        @wraps(view)
        def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
            try:
                with transaction.atomic():
                    return view(request, *args, **kwargs)
            except DataError:
                if request.method != "GET":
                    raise
                # A query value that PostgreSQL cannot represent, such as a null character.
                return self.render_unavailable(request, 400)
            except Http404:
                return self.render_unavailable(request, 404)
            except PermissionDenied as error:
                return self.render_unavailable(request, 403, reason=str(error))
            except SERVICE_ERRORS as error:
                reasons = convert_service_error(error).messages
                if request.method == "POST":
                    reasons.append("Nothing was changed.")
                messages.error(request, " ".join(reasons))
                return redirect_back(request)

        return super().admin_view(run_view, cacheable)

    def render_unavailable(
        self,
        request: HttpRequest,
        status: int,
        typed_text: dict[str, str] | None = None,
        reason: str = "",
    ) -> TemplateResponse:
        context = self.each_context(request)
        context.update(title="Not available", typed_text=typed_text, reason=reason)
        return TemplateResponse(request, "console/unavailable.html", context, status=status)
