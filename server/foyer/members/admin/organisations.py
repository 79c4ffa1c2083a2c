from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.html import format_html

from foyer.console.access import get_administrator
from foyer.console.base import OperatorModelAdmin, ReadOnlyMixin, TenantModelAdmin
from foyer.members.forms import OrganisationSettingsForm
from foyer.members.models import OrganisationSettings
from foyer.notifications.live import publish_tenant_change
from foyer.tenants.models import Tenant
from foyer.tenants.services import remove_tenant_logo, set_tenant_logo


@admin.register(Tenant)
class TenantListAdmin(ReadOnlyMixin, OperatorModelAdmin):
    list_display = ["name", "time_zone", "id"]
    fields = ["id", "name", "primary_color", "time_zone", "enabled_modules"]
    search_fields = ["name"]
    ordering = ["name"]


@admin.register(OrganisationSettings)
class OrganisationSettingsAdmin(ReadOnlyMixin, TenantModelAdmin):
    """The one page on which administrators change their own tenant."""

    module = None
    form = OrganisationSettingsForm
    readonly_fields = ["render_logo"]

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).filter(id=get_administrator(request).tenant_id)

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        logo_fields = ["render_logo", "remove_logo"] if obj and obj.logo else []
        return ["name", *logo_fields, "logo_file", "primary_color", "time_zone", "enabled_modules"]

    @admin.display(description="Logo")
    def render_logo(self, tenant: Tenant) -> str:
        return format_html('<img src="{}" alt="Current logo" width="72">', tenant.logo_url)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        tenant_id = get_administrator(request).tenant_id
        return redirect("admin:members_organisationsettings_change", tenant_id)

    def save_model(self, request: HttpRequest, obj: Tenant, form: Any, change: bool) -> None:
        # A full save could undo a concurrent rotation of `wrapped_data_key`.
        obj.save(update_fields=OrganisationSettingsForm.Meta.fields)
        if logo_file := form.cleaned_data["logo_file"]:
            set_tenant_logo(obj, logo_file)
        elif form.cleaned_data["remove_logo"]:
            remove_tenant_logo(obj)
        publish_tenant_change()
