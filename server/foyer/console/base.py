"""The classes that every admin.py builds on. Register them with `django.contrib.admin.register`."""

from collections.abc import Callable, Iterator
from functools import wraps
from typing import Any, ClassVar

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import URLPattern
from unfold.admin import TabularInline

from foyer.authentication.clients import get_page_token
from foyer.console.access import get_access, get_organiser
from foyer.console.confirmations import ConfirmationMixin
from foyer.console.exports import ExportMixin
from foyer.console.fields import TenantFieldsMixin, limit_choices
from foyer.console.file_inputs import UnsavedFilesMixin
from foyer.console.history import HistoryMixin
from foyer.console.lists import ListMixin
from foyer.console.permissions import AccessMixin, LeaderAccess, ReadOnlyMixin
from foyer.console.saving import ServiceWriteMixin
from foyer.console.scope import filter_managed, list_managed_rows
from foyer.console.stale_forms import StaleFormMixin
from foyer.console.wording import PlainWordingMixin
from foyer.tenants.models import Group
from foyer.tenants.modules import Module


class ConsoleModelAdmin(
    AccessMixin,
    ConfirmationMixin,
    HistoryMixin,
    ListMixin,
    PlainWordingMixin,
    StaleFormMixin,
    UnsavedFilesMixin,
    ServiceWriteMixin,
):
    """The behaviour that tenant and operator admins share."""

    compressed_fields = False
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
            if not self.admin_site.has_permission(request):
                # `view` redirects to the sign-in page, which would discard what was typed.
                return self.render_unsaved_text(request) or view(request, *args, **kwargs)
            if not self.is_accessible(request):
                return self.admin_site.render_unavailable(request, 403)
            return view(request, *args, **kwargs)

        return run_view

    def render_unsaved_text(self, request: HttpRequest) -> TemplateResponse | None:
        typed_text = self.read_typed_text(request)
        if not typed_text or not get_page_token(request):
            return None
        context = self.admin_site.each_context(request)
        context.update(title="You’re no longer signed in", typed_text=typed_text)
        return TemplateResponse(request, "console/session_ended.html", context, status=403)


class TenantModelAdmin(TenantFieldsMixin, ConsoleModelAdmin):
    """Edits a tenant-owned model. See ServiceWriteMixin for the methods that call its services.

    Every subclass sets `module` and is hidden while that module is off; None is always shown.
    """

    module: ClassVar[Module | None]
    leader_access = LeaderAccess.NONE

    def is_accessible(self, request: HttpRequest) -> bool:
        organiser = get_access(request).organiser
        if organiser is None or not organiser.tenant.has_module(self.module):
            return False
        return organiser.is_administrator or self.leader_access != LeaderAccess.NONE

    def is_writable(self, request: HttpRequest) -> bool:
        is_permitted = self.leader_access == LeaderAccess.WRITE or not get_access(request).is_leader
        return is_permitted and self.is_accessible(request)

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return filter_managed(get_organiser(request), super().get_queryset(request))

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        form_class = super().get_form(request, obj, change, **kwargs)
        limit_choices(form_class, get_organiser(request))
        return form_class

    def get_formsets_with_inlines(self, request: HttpRequest, obj: Any = None) -> Iterator[Any]:
        for formset_class, inline in super().get_formsets_with_inlines(request, obj):
            limit_choices(formset_class.form, get_organiser(request))
            yield formset_class, inline

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        """Preselect the audience for a leader of one group."""
        initial: dict[str, Any] = super().get_changeform_initial_data(request)
        if get_access(request).is_leader:
            groups = list_managed_rows(get_organiser(request), Group)
            if len(groups) == 1:
                initial.setdefault("audience_group_ids", [groups[0].id])
        return initial


class ReadOnlyExportAdmin(ReadOnlyMixin, ExportMixin, TenantModelAdmin):
    """Lists and exports what members have entered. See ExportMixin for the columns."""


class OperatorModelAdmin(ConsoleModelAdmin):
    """Shows a model that belongs to no tenant, to the operator only."""

    def is_accessible(self, request: HttpRequest) -> bool:
        return get_access(request).is_operator


class TenantTabularInline(AccessMixin, TenantFieldsMixin, TabularInline):
    extra = 0
