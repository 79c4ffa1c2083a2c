from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from foyer.bookings import services
from foyer.bookings.models import Booking, Resource
from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin
from foyer.core.writes import Values
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


@admin.register(Resource)
class ResourceAdmin(TenantModelAdmin):
    module = Module.BOOKINGS
    list_display = ["name", "type", "open_from", "open_to", "slot_minutes", "capacity"]
    list_filter = ["type"]
    search_fields = ["name"]
    ordering = ["name", "id"]
    fieldsets = [
        (None, {"fields": ["name", "type", "description", "site"]}),
        (
            "Slots",
            {
                "fields": ["open_from", "open_to", "slot_minutes", "capacity"],
                "description": "Changing these keeps the bookings that members already have.",
            },
        ),
    ]

    def create_row(self, actor: Membership, values: Values, options: Values) -> Resource:
        return services.create_resource(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_resource(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: Resource) -> None:
        services.delete_resource(obj.id)


class BookingPeriodFilter(admin.SimpleListFilter):
    title = "period"
    parameter_name = "period"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("upcoming", "Upcoming")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Booking]) -> QuerySet[Booking]:
        return queryset.filter(starts_at__gt=timezone.now()) if self.value() else queryset


@admin.register(Booking)
class BookingAdmin(ReadOnlyExportAdmin):
    module = Module.BOOKINGS
    list_display = ["resource", "membership", "starts_at", "ends_at", "status"]
    list_display_links = None
    list_filter = [BookingPeriodFilter, "status", "resource"]
    list_select_related = ["resource", "membership__user"]
    search_fields = ["resource__name", "membership__name"]
    ordering = ["-starts_at", "-id"]
    actions = ["cancel_selected", *ReadOnlyExportAdmin.actions]
    export_columns = [
        ("Resource", lambda booking: booking.resource.name),
        ("Member", lambda booking: str(booking.membership)),
        ("Start", lambda booking: booking.starts_at),
        ("End", lambda booking: booking.ends_at),
        ("Status", lambda booking: booking.get_status_display()),
    ]

    @admin.action(description="Cancel selected and notify their members", permissions=["view"])
    def cancel_selected(self, request: HttpRequest, queryset: QuerySet[Booking]) -> None:
        selected_count = queryset.count()
        cancelled_count = services.cancel_bookings_as_admin(queryset)
        message = f"Cancelled {cancelled_count} of {selected_count}."
        if cancelled_count == selected_count:
            messages.success(request, message)
        else:
            messages.warning(request, f"{message} The rest had started or were already cancelled.")
