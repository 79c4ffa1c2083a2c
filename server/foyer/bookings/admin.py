from datetime import time, timedelta
from typing import Any, cast
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils import timezone

from foyer.bookings import resources, services
from foyer.bookings.admin_forms import BookingForm, ConflictConfirmationForm, ResourceForm
from foyer.bookings.conflicts import BookingConflictError
from foyer.bookings.models import Booking, BookingStatus, Closure, Resource
from foyer.bookings.queries import build_natural_name, build_upcoming_filter, list_current_resources
from foyer.bookings.weekdays import WEEKDAYS
from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect, format_day_and_time, format_day_range
from foyer.console.exports import ExportMixin
from foyer.console.filters import (
    AudienceFilter,
    DayPeriodMixin,
    MemberGroupFilter,
    PeriodMixin,
    build_related_filter,
)
from foyer.console.form_input import FormInput
from foyer.core.writes import Values
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

ALL_RESOURCES_LABEL = "The whole organisation"


def format_time_range(open_from: str, open_to: str) -> str:
    return "24 hours" if open_from == open_to else f"{open_from}–{open_to}"


def format_weekday_hours(weekday: str, hours: list[str] | None) -> str:
    return f"{weekday[:3].title()} {format_time_range(*hours) if hours else 'closed'}"


class BookingsModelAdmin(TenantModelAdmin):
    """Offers current resources as choices, and names the bookings that saving would cancel."""

    module = Module.BOOKINGS
    change_form_before_template = "bookings/conflicts.html"

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field: Any = super().formfield_for_foreignkey(db_field, request, **kwargs)
        if db_field.related_model is Resource:
            field.queryset = list_current_resources().order_by(build_natural_name())
            empty_label = ALL_RESOURCES_LABEL if db_field.blank else "Choose a resource"
            field.choices = [("", empty_label), *field.queryset.values_list("id", "name")]
        return field

    def write_form(self, actor: Membership, form_input: FormInput) -> None:
        try:
            super().write_form(actor, form_input)
        except BookingConflictError as error:
            form = cast(ConflictConfirmationForm, form_input.form)
            booking_admin = cast(BookingAdmin, self.admin_site.get_model_admin(Booking))
            form.conflict_names = booking_admin.list_row_names(error.bookings)
            form.conflict_digest = error.digest
            raise


class ResourceStatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("archived", "Archived")]

    def choices(self, changelist: Any) -> Any:
        default_choice, *other_choices = super().choices(changelist)
        return [{**default_choice, "display": "In use"}, *other_choices]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Resource]) -> QuerySet[Resource]:
        return queryset.filter(archived_at__isnull=self.value() != "archived")


@admin.register(Resource)
class ResourceAdmin(BookingsModelAdmin):
    empty_list_hint = "Add the rooms, desks or equipment that members can book."
    form = ResourceForm
    list_display = ["name", "type", "format_hours", "format_audience"]
    list_filter = [AudienceFilter, "type", ResourceStatusFilter]
    search_fields = ["name"]
    ordering = [build_natural_name().asc(), "id"]
    actions = ["restore_selected"]
    fieldsets = [
        (None, {"fields": ["name", "type", "description", "site", "audience_group_ids"]}),
        ("Hours", {"fields": ["open_from", "open_to", "weekday_hours"]}),
        ("Slots", {"fields": ["slot_minutes", "capacity", "horizon_days", "member_booking_limit"]}),
    ]
    deletion_warning = (
        "A resource that has ever been booked is archived, and can be restored. "
        "Any other is deleted with its closures."
    )

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        bookings = Booking.objects.filter(resource__in=rows)
        is_upcoming = build_upcoming_filter(timezone.now())
        return [
            Effect(
                "Bookings that are cancelled, and whose members are told",
                bookings.filter(is_upcoming),
                "starts_at",
            ),
            Effect("Earlier bookings that stay", bookings.exclude(is_upcoming), "starts_at"),
            Effect(
                "Closures that are deleted",
                Closure.objects.filter(resource__in=rows, resource__bookings=None),
                "starts_on",
            ),
        ]

    @admin.display(description="Hours")
    def format_hours(self, resource: Resource) -> str:
        exceptions = [
            format_weekday_hours(weekday, resource.weekday_hours[weekday])
            for weekday in WEEKDAYS
            if weekday in resource.weekday_hours
        ]
        usual_hours = format_time_range(f"{resource.open_from:%H:%M}", f"{resource.open_to:%H:%M}")
        return ", ".join([usual_hours, *exceptions])

    @admin.action(description="Restore selected from the archive", permissions=["change"])
    def restore_selected(self, request: HttpRequest, queryset: QuerySet[Resource]) -> None:
        for resource_id in queryset.order_by("id").values_list("id", flat=True):
            resources.restore_resource(resource_id)
        self.message_user(request, "Members can book the selected resources.")

    def create_row(self, actor: Membership, values: Values, options: Values) -> Resource:
        return resources.create_resource(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        resources.update_resource(row_id, changes, options["confirmed_digest"])

    def delete_model(self, request: HttpRequest, obj: Resource) -> None:
        resources.delete_resource(obj.id)


@admin.register(Closure)
class ClosureAdmin(DayPeriodMixin, BookingsModelAdmin):
    empty_list_hint = "Close one resource, or all of them, for a holiday or repairs."
    form = ConflictConfirmationForm
    fields = ["resource", "reason", "starts_on", "ends_on"]
    list_display = ["reason", "format_days", "resource"]
    list_select_related = ["resource"]
    empty_value_display = ALL_RESOURCES_LABEL
    search_fields = ["reason", "resource__name"]
    row_date_attribute = "starts_on"
    deletion_warning = "Those days can be booked again. Cancelled bookings stay cancelled."

    def get_queryset(self, request: HttpRequest) -> QuerySet[Closure]:
        """The form offers no archived resource, and saving it without one would close them all."""
        return super().get_queryset(request).filter(resource__archived_at=None)

    def create_row(self, actor: Membership, values: Values, options: Values) -> Closure:
        return resources.create_closure(values, options["confirmed_digest"])

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        resources.update_closure(row_id, changes, options["confirmed_digest"])

    def delete_model(self, request: HttpRequest, obj: Closure) -> None:
        resources.delete_closure(obj.id)


@admin.register(Booking)
class BookingAdmin(PeriodMixin, ExportMixin, BookingsModelAdmin):
    empty_list_hint = "Members book your bookable resources in the app, or you do it here."
    form = BookingForm
    fields = ["resource", "membership", "starts_at", "ends_at"]
    list_display = ["format_resource", "format_period", "membership"]
    list_display_links = None
    list_filter = [MemberGroupFilter, build_related_filter("resource", "name"), "status"]
    list_select_related = ["resource", "membership"]
    search_fields = ["resource__name", "membership__name"]
    row_date_attribute = "starts_at"
    actions = ["cancel_selected", *ExportMixin.actions]
    export_columns = [
        ("Resource", lambda booking: booking.resource.name),
        ("Member", lambda booking: str(booking.membership)),
        ("Start", lambda booking: booking.starts_at),
        ("End", lambda booking: booking.ends_at),
        ("Status", lambda booking: booking.get_status_display()),
    ]

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    @admin.display(description="Resource", ordering="resource__name")
    def format_resource(self, booking: Booking) -> str:
        name = booking.resource.name
        return f"{name} (cancelled)" if booking.status == BookingStatus.CANCELLED else name

    @admin.display(description="When", ordering="starts_at")
    def format_period(self, booking: Booking) -> str:
        start, end = timezone.localtime(booking.starts_at), timezone.localtime(booking.ends_at)
        if start.time() == end.time() == time.min:
            return f"{format_day_range(start.date(), end.date() - timedelta(days=1))}, all day"
        end_text = f"{end:%H:%M}" if end.date() == start.date() else format_day_and_time(end)
        return f"{format_day_and_time(start)}–{end_text}"

    def create_row(self, actor: Membership, values: Values, options: Values) -> Booking:
        return services.create_booking_as_admin(actor, values)

    @admin.action(description="Cancel selected bookings", permissions=["view"])
    def cancel_selected(self, request: HttpRequest, bookings: QuerySet) -> TemplateResponse | None:
        if confirmation := self.render_confirmation(
            request,
            bookings,
            title="Cancel bookings",
            message="Their members will be told. Those that have started stay.",
            submit_label="Cancel and tell members",
        ):
            return confirmation
        selected_count = bookings.count()
        upcoming_bookings = bookings.filter(starts_at__gt=timezone.now())
        cancelled_count = services.cancel_bookings_as_admin(upcoming_bookings)
        message = f"Cancelled {cancelled_count} of {selected_count}."
        if cancelled_count == selected_count:
            messages.success(request, message)
        else:
            messages.warning(request, f"{message} The rest had started or were already cancelled.")
        return None
