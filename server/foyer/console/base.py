"""The classes that every admin.py builds on. Register them with `django.contrib.admin.register`."""

from collections.abc import Callable
from functools import wraps
from typing import Any, ClassVar

from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern
from unfold.admin import StackedInline, TabularInline

from foyer.console.access import get_access
from foyer.console.confirmations import ConfirmationMixin
from foyer.console.exports import ExportMixin
from foyer.console.fields import TenantFieldsMixin
from foyer.console.file_inputs import UnsavedFilesMixin
from foyer.console.history import HistoryMixin
from foyer.console.permissions import AccessMixin, ReadOnlyMixin
from foyer.console.saving import ServiceWriteMixin
from foyer.console.stale_forms import StaleFormMixin
from foyer.tenants.modules import Module


class ConsoleModelAdmin(
    AccessMixin,
    ConfirmationMixin,
    HistoryMixin,
    StaleFormMixin,
    UnsavedFilesMixin,
    ServiceWriteMixin,
):
    """The behaviour that tenant and operator admins share."""

    list_per_page = 50
    show_full_result_count = False
    warn_unsaved_form = True

    @property
    def urls(self) -> list[URLPattern]:
        """Check `is_accessible` before every view, including those that a subclass adds."""
        patterns = self.get_urls()
        for pattern in patterns:
            pattern.callback = self.require_access(pattern.callback)
        return patterns

    def require_access(self, view: Callable) -> Callable:
        @wraps(view)
        def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
            # `view` itself redirects to the sign-in page when nobody is signed in.
            if self.admin_site.has_permission(request) and not self.is_accessible(request):
                return self.admin_site.render_unavailable(request, 403)
            return view(request, *args, **kwargs)

        return run_view


class TenantModelAdmin(TenantFieldsMixin, ConsoleModelAdmin):
    """Edits a tenant-owned model. See ServiceWriteMixin for the methods that call its services.

    Every subclass sets `module` and is hidden while that module is off; None is always shown.
    """

    module: ClassVar[Module | None]

    def is_accessible(self, request: HttpRequest) -> bool:
        administrator = get_access(request).administrator
        if administrator is None:
            return False
        return self.module is None or administrator.tenant.has_module(self.module)


class ReadOnlyExportAdmin(ReadOnlyMixin, ExportMixin, TenantModelAdmin):
    """Lists and exports what members have entered. See ExportMixin for the columns."""


class OperatorModelAdmin(ConsoleModelAdmin):
    """Shows a model that belongs to no tenant, to the operator only."""

    def is_accessible(self, request: HttpRequest) -> bool:
        return get_access(request).is_operator


class TenantTabularInline(AccessMixin, TenantFieldsMixin, TabularInline):
    extra = 0


class TenantStackedInline(AccessMixin, TenantFieldsMixin, StackedInline):
    extra = 0
