from operator import attrgetter
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin
from foyer.core.writes import Values
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.visits.kiosk.services import revoke_kiosk_device, update_kiosk_device
from foyer.visits.models import KioskDevice, Visit


@admin.register(Visit)
class VisitAdmin(ReadOnlyExportAdmin):
    module = Module.VISITS
    fields = ["visitor_name", "company", "host", "status", "expected_at", "arrived_at", "left_at"]
    list_display = fields
    # The other columns would sort by ciphertext or by id.
    sortable_by = ["status", "expected_at", "arrived_at", "left_at"]
    list_filter = ["status", "expected_at", "arrived_at"]
    list_select_related = ["host__user"]
    ordering = ["-occurs_at", "-id"]
    search_fields = ["host__name"]
    search_help_text = "Search by host"
    export_columns = [
        ("Visitor", attrgetter("visitor_name")),
        ("Company", attrgetter("company")),
        ("Host", lambda visit: str(visit.host)),
        ("Status", Visit.get_status_display),
        ("Expected", attrgetter("expected_at")),
        ("Arrived", attrgetter("arrived_at")),
        ("Left", attrgetter("left_at")),
    ]


@admin.register(KioskDevice)
class KioskDeviceAdmin(TenantModelAdmin):
    module = Module.VISITS
    readonly_fields = ["created_by", "created_at", "last_arrival_at"]
    list_display = ["name", *readonly_fields]
    list_select_related = ["created_by__user"]
    ordering = ["name"]
    actions = ["revoke_devices"]

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """A kiosk is created in the app, on the device that receives its token."""
        return False

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        update_kiosk_device(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: KioskDevice) -> None:
        revoke_kiosk_device(obj.id)

    @admin.action(description="Revoke selected kiosks", permissions=["delete"])
    def revoke_devices(self, request: HttpRequest, queryset: QuerySet[KioskDevice]) -> None:
        self.log_deletions(request, queryset)
        self.delete_queryset(request, queryset)
        self.message_user(request, "Visitors can no longer check in on the selected devices.")
