from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html

from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin
from foyer.console.effects import Effect
from foyer.core.writes import Values
from foyer.events import services
from foyer.events.admin_forms import EventForm
from foyer.events.models import Event, Rsvp, RsvpStatus
from foyer.events.queries import EventFilter, build_event_filter
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.scope import ACTIVE_TENANT_ID

MOVE_HELP = "Changing the time or the site notifies everyone who is going or on the waitlist."
CANCELLATION_WARNING = "Everyone who hasn’t declined is told. This can’t be undone."
REMOVAL_WARNING = "They are told, and their places go to the waitlist. This can’t be undone."


class PeriodFilter(admin.SimpleListFilter):
    title = "period"
    parameter_name = "period"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(EventFilter.ALL, "Upcoming"), (EventFilter.PAST, "Past")]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        period = self.value()
        return queryset.filter(build_event_filter(period, timezone.now())) if period else queryset


@admin.register(Event)
class EventAdmin(TenantModelAdmin):
    module = Module.EVENTS
    form = EventForm
    list_display = ["format_title", "starts_at", "site", "render_attendee_link"]
    list_select_related = ["site"]
    list_filter = [PeriodFilter, "site"]
    search_fields = ["title"]
    ordering = ["-starts_at"]
    readonly_fields = ["render_attendee_link", "cancelled_at"]
    actions = ["cancel_events"]
    deletion_warning = (
        "If the event is not over, everyone who hasn’t declined is told that it is cancelled. "
        "This can’t be undone."
    )
    row_date_attribute = "starts_at"

    def get_fieldsets(self, request: HttpRequest, obj: Event | None = None) -> list[Any]:
        if obj is None:
            schedule: dict[str, Any] = {"fields": ["starts_at", "ends_at", "repeat_until", "site"]}
            member_fields = ["capacity", "audience_group_ids", "notify_members"]
        else:
            schedule = {"fields": ["starts_at", "ends_at", "site"], "description": MOVE_HELP}
            member_fields = ["render_attendee_link", "capacity", "audience_group_ids"]
        status_fields = ["cancelled_at"] if obj and obj.cancelled_at else []
        return [
            (None, {"fields": [*status_fields, "title", "description"]}),
            ("When and where", schedule),
            ("Who", {"fields": member_fields}),
        ]

    @admin.display(description="Title", ordering="title")
    def format_title(self, event: Event) -> str:
        return f"{event.title} (cancelled)" if event.cancelled_at else event.title

    @admin.display(description="Attendees")
    def render_attendee_link(self, event: Event) -> str:
        return format_html(
            '<a class="console-link" href="{}">{}{} going{}</a>',
            reverse("admin:events_rsvp_changelist", query={"event__id__exact": event.id}),
            event.accepted_count,
            "" if event.capacity is None else f" of {event.capacity}",
            f", {event.waitlist_count} waiting" if event.waitlist_count else "",
        )

    def create_row(self, actor: Membership, values: Values, options: Values) -> Event:
        return services.create_event(
            values, should_notify=options["notify_members"], repeat_until=options["repeat_until"]
        )

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_event(row_id, changes)

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if last_day := form.cleaned_data.get("repeat_until"):
            count = len(services.list_repeat_periods(form.instance, last_day)) + 1
            self.message_user(request, f"Created {count} weekly event{pluralize(count)}.")

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return [Effect("Replies that are deleted too", Rsvp.objects.filter(event__in=rows))]

    def delete_model(self, request: HttpRequest, obj: Event) -> None:
        services.delete_event(obj.id)

    @admin.action(description="Cancel selected events", permissions=["change"])
    def cancel_events(self, request: HttpRequest, events: QuerySet) -> TemplateResponse | None:
        open_events = events.filter(cancelled_at=None, ends_at__gt=timezone.now())
        rsvps = Rsvp.objects.filter(event__in=open_events)
        if confirmation := self.render_confirmation(
            request,
            events,
            title="Cancel events",
            message=CANCELLATION_WARNING,
            submit_label="Cancel and tell them",
            effects=[
                Effect("Events that are cancelled", open_events, "starts_at"),
                Effect("Places that members lose", rsvps.filter(status=RsvpStatus.GOING)),
                Effect("Waitlist entries that end", rsvps.filter(status=RsvpStatus.WAITLISTED)),
            ],
        ):
            return confirmation
        event_ids = events.order_by("id").values_list("id", flat=True)
        event_count = sum(services.cancel_event(event_id) for event_id in event_ids)
        self.message_user(request, f"Cancelled {event_count} event{pluralize(event_count)}.")
        return None


@admin.register(Rsvp)
class AttendeeAdmin(ReadOnlyExportAdmin):
    module = Module.EVENTS
    list_display = ["get_member_name", "event", "get_event_start", "status", "waitlist_position"]
    list_display_links = None
    list_select_related = ["event", "membership__user"]
    list_filter = ["status"]
    search_fields = ["event__title", "membership__name", "membership__user__email"]
    ordering = ["-event__starts_at", "event_id", "status", "waitlist_position"]
    fields = ["membership", "event", "status", "waitlist_position"]
    actions = ["remove_attendees", *ReadOnlyExportAdmin.actions]
    row_date_attribute = "event.starts_at"
    export_columns = [
        ("Event", lambda rsvp: rsvp.event.title),
        ("Starts", lambda rsvp: rsvp.event.starts_at),
        ("Member", lambda rsvp: str(rsvp.membership)),
        ("E-mail address", lambda rsvp: rsvp.membership.email),
        ("Reply", lambda rsvp: rsvp.get_status_display()),
        ("Waitlist position", lambda rsvp: rsvp.waitlist_position),
        ("Last changed", lambda rsvp: rsvp.updated_at),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        # Redundant, but lets PostgreSQL read events in index order instead of sorting every RSVP.
        return super().get_queryset(request).filter(event__tenant_id=ACTIVE_TENANT_ID)

    @admin.display(description="Member", ordering="membership__name")
    def get_member_name(self, rsvp: Rsvp) -> str:
        return str(rsvp.membership)

    @admin.display(description="Starts at", ordering="event__starts_at")
    def get_event_start(self, rsvp: Rsvp) -> datetime:
        return rsvp.event.starts_at

    @admin.action(description="Remove selected from the event", permissions=["view"])
    def remove_attendees(self, request: HttpRequest, rsvps: QuerySet) -> TemplateResponse | None:
        if confirmation := self.render_confirmation(
            request, rsvps, title="Remove attendees", message=REMOVAL_WARNING, submit_label="Remove"
        ):
            return confirmation
        # Waitlisted rows sort first, so that a selected member is not promoted and then removed.
        keys = rsvps.order_by("event_id", "waitlist_position").values("event_id", "membership_id")
        removed_count = sum(services.remove_attendee(**key) for key in keys)
        self.message_user(request, f"Removed {removed_count} attendee{pluralize(removed_count)}.")
        return None
