from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.html import format_html

from foyer.console.access import get_organiser
from foyer.console.base import OperatorModelAdmin, TenantModelAdmin
from foyer.console.permissions import ReadOnlyMixin
from foyer.core.writes import Values
from foyer.members.admin_forms import OrganisationSettingsForm
from foyer.members.models import OrganisationSettings
from foyer.members.organisations import update_active_tenant
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import Module

RETENTION_FIELDS = [
    "notification_retention_days",
    "visit_retention_days",
    "done_task_retention_days",
]


@admin.register(Tenant)
class TenantListAdmin(ReadOnlyMixin, OperatorModelAdmin):
    list_display = ["name", "time_zone", "id"]
    fields = ["name", "primary_color", "time_zone", "language", "get_module_labels", "id"]
    search_fields = ["name"]
    ordering = ["name"]
    empty_list_hint = "Add the first one on the server, with “python manage.py create_tenant”."

    @admin.display(description="Modules")
    def get_module_labels(self, tenant: Tenant) -> str:
        return ", ".join(module.label for module in Module if tenant.has_module(module))


@admin.register(OrganisationSettings)
class OrganisationSettingsAdmin(ReadOnlyMixin, TenantModelAdmin):
    """The one page on which administrators change their own tenant."""

    module = None
    form = OrganisationSettingsForm
    change_form_template = "members/settings.html"
    readonly_fields = ["render_logo"]

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).filter(id=get_organiser(request).tenant_id)

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        logo_fields = ["render_logo", "remove_logo"] if obj and obj.logo else []
        return [
            ("Look", {"fields": ["name", *logo_fields, "logo_file", "primary_color"]}),
            ("Time and language", {"fields": ["time_zone", "language"]}),
            ("What members see", {"fields": ["enabled_modules", "shows_attendees"]}),
            ("Old data", {"fields": RETENTION_FIELDS}),
        ]

    @admin.display(description="Logo")
    def render_logo(self, tenant: Tenant) -> str:
        return format_html('<img src="{}" alt="Current logo" width="72">', tenant.logo_url)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        tenant_id = get_organiser(request).tenant_id
        return redirect("admin:members_organisationsettings_change", tenant_id)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        """Save already returns to this page."""
        context["show_save_and_continue"] = False
        return super().render_change_form(request, context, *args, **kwargs)

    def response_change(self, request: HttpRequest, obj: Any) -> HttpResponse:
        messages.success(request, "Your settings are saved.")
        return redirect(request.path)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        update_active_tenant(
            changes, logo_file=options["logo_file"], should_remove_logo=options["remove_logo"]
        )
