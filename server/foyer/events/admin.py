from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db.models import Prefetch, Q, QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html

from foyer.console.access import get_organiser
from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin, TenantTabularInline
from foyer.console.effects import Effect
from foyer.console.filters import AudienceFilter, MemberGroupFilter, PeriodMixin
from foyer.console.lists import build_column, get_audience_url
from foyer.console.permissions import LeaderAccess
from foyer.console.scope import list_visible_members, require_managed
from foyer.core.writes import Values
from foyer.events import services
from foyer.events.admin_forms import (
    NEW_EVENT_FIELDSETS,
    CancellationForm,
    build_change_fieldsets,
    choose_form_class,
)
from foyer.events.models import Attendance, Duty, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.events.recurrence import Repetition
from foyer.events.series import Scope, describe_series
from foyer.events.services.editing import list_later_dates
from foyer.events.services.locks import lock_series
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

CANCELLATION_WARNING = "Everyone who hasn’t declined is told. This can’t be undone."
REMOVAL_WARNING = "They are told, and their places go to the waitlist. This can’t be undone."
ATTENDEE_FIELDS = (
    "status",
    "waitlist_position",
    "note",
    "updated_at",
    "event__title",
    "event__starts_at",
    "membership__name",
    "membership__email",
)


class DutyInline(TenantTabularInline):
    model = Duty
    fields = ["title", "capacity", "format_helpers"]
    readonly_fields = ["format_helpers"]
    verbose_name_plural = "Help needed"
    hide_title = True

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        helpers = list_visible_members(get_organiser(request))
        claims = DutyClaim.objects.filter(membership__in=helpers).select_related("membership")
        return super().get_queryset(request).prefetch_related(Prefetch("claims", claims))

    @admin.display(description="Helping")
    def format_helpers(self, duty: Duty) -> str:
        return ", ".join(str(claim.membership) for claim in duty.claims.all()) or "Nobody yet"


@admin.register(Event)
class EventAdmin(PeriodMixin, TenantModelAdmin):
    module = Module.EVENTS
    empty_list_hint = "Add one date or a whole season, and see who is coming."
    leader_access = LeaderAccess.WRITE
    opens_audience_page = True
    inlines = [DutyInline]
    list_display = [
        "format_title",
        "get_start",
        "render_attendee_link",
        "format_audience",
        "get_location",
    ]
    list_select_related = ["site"]
    list_filter = [AudienceFilter, "site"]
    search_fields = ["title"]
    readonly_fields = [
        "render_attendee_link",
        "render_series",
        "cancelled_at",
        "cancellation_reason",
    ]
    actions = ["cancel_events"]
    deletion_warning = (
        "If the event is not over, everyone who hasn’t declined is told that it is cancelled. "
        "It leaves the app and members’ calendars; cancel it instead to show it as cancelled. "
        "This can’t be undone."
    )
    row_date_attribute = "starts_at"

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        return super().get_form(request, obj, change, form=choose_form_class(obj), **kwargs)

    def get_fieldsets(self, request: HttpRequest, obj: Event | None = None) -> list[Any]:
        return NEW_EVENT_FIELDSETS if obj is None else build_change_fieldsets(obj)

    def get_inlines(self, request: HttpRequest, obj: Event | None) -> list[Any]:
        """A POST without the inline's fields leaves the duties as they are."""
        is_omitted = request.method == "POST" and "duties-TOTAL_FORMS" not in request.POST
        return [] if is_omitted else self.inlines

    @admin.display(description="Title", ordering="title")
    def format_title(self, event: Event) -> str:
        return f"{event.title} (cancelled)" if event.cancelled_at else event.title

    @admin.display(description="Starts", ordering="starts_at")
    def get_start(self, event: Event) -> date:
        return timezone.localdate(event.starts_at) if event.is_all_day else event.starts_at

    @admin.display(description="Where", ordering="site__name")
    def get_location(self, event: Event) -> str:
        return event.location_name

    @admin.display(description="Repeats")
    def render_series(self, event: Event) -> str:
        return format_html(
            '{} · <a class="console-link" href="{}">Change last date</a>',
            describe_series(event),
            reverse("admin:event_series_end", args=[event.id]),
        )

    @admin.display(description="Attendees")
    def render_attendee_link(self, event: Event) -> str:
        return format_html(
            '<a class="console-link" href="{}">{}{} going{}</a>',
            get_audience_url(event),
            event.accepted_count,
            "" if event.capacity is None else f" of {event.capacity}",
            f", {event.waitlist_count} waiting" if event.waitlist_count else "",
        )

    def create_row(self, actor: Membership, values: Values, options: Values) -> Event:
        repetition = Repetition(
            pattern=options["repeat_pattern"],
            last_day=options["repeat_until"],
            weekdays=options["repeat_weekdays"],
            skipped_days=options["skipped_days"],
        )
        return services.create_event(
            values,
            repetition=repetition,
            cover=options["cover"],
            should_notify=options["notify_members"],
        )

    def list_updated_ids(self, row_id: UUID, options: Values) -> list[UUID]:
        if options.get("scope") != Scope.FOLLOWING:
            return [row_id]
        later_dates = list_later_dates(Event.objects.get(id=row_id), lock_series([row_id]))
        return [row_id, *(event.id for event in later_dates)]

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_event(
            row_id,
            changes,
            scope=options.get("scope", Scope.SINGLE),
            cover=options["cover"],
            should_remove_cover=options["should_remove_cover"],
        )

    def response_add(self, request: HttpRequest, obj: Any, *args: Any, **kwargs: Any) -> Any:
        if obj.series_id:
            count = Event.objects.filter(series_id=obj.series_id).count()
            self.message_user(request, f"Created a series of {count} date{pluralize(count)}.")
        return super().response_add(request, obj, *args, **kwargs)

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return [
            Effect("Replies that are deleted too", Rsvp.objects.filter(event__in=rows)),
            Effect(
                "Attendance ticks that are deleted too", Attendance.objects.filter(event__in=rows)
            ),
            Effect("Duties that are deleted too", Duty.objects.filter(event__in=rows)),
        ]

    def delete_model(self, request: HttpRequest, obj: Event) -> None:
        services.delete_events([obj.id])

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet) -> None:
        services.delete_events(list(queryset.values_list("id", flat=True)))

    @admin.action(description="Cancel selected events", permissions=["change"])
    def cancel_events(self, request: HttpRequest, events: QuerySet) -> TemplateResponse | None:
        actor = get_organiser(request)
        event_ids = list(events.values_list("id", flat=True))
        open_events = services.list_scoped_events(event_ids, Scope.SINGLE)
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
            form = CancellationForm(actor, event_ids)
            context = {**(confirmation.context_data or {}), "form": form}
            return TemplateResponse(request, "events/cancellation.html", context)
        form = CancellationForm(actor, event_ids, request.POST)
        if not form.is_valid():
            raise ValidationError(form.errors.as_data())
        scoped_events = services.list_scoped_events(
            event_ids, form.cleaned_data.get("scope", Scope.SINGLE)
        )
        require_managed(actor, scoped_events)
        event_count = services.cancel_events(event_ids, **form.cleaned_data)
        self.message_user(request, f"Cancelled {event_count} event{pluralize(event_count)}.")
        return None


@admin.register(Rsvp)
class AttendeeAdmin(PeriodMixin, ReadOnlyExportAdmin):
    module = Module.EVENTS
    empty_list_hint = "Members’ replies to events appear here."
    leader_access = LeaderAccess.WRITE
    list_display = [
        "get_member_name",
        "format_reply",
        "event",
        build_column("event__starts_at", "Starts"),
        "note",
    ]
    list_display_links = None
    list_select_related = ["event", "membership"]
    list_filter = [MemberGroupFilter, "status"]
    search_fields = ["event__title", "membership__name", "membership__email"]
    start_field = "event__starts_at"
    ordering = ["event_id", "status", "waitlist_position"]
    fields = ["get_member_name", "event", "status", "waitlist_position"]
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
        ("Note", lambda rsvp: rsvp.note),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        # Redundant, but lets PostgreSQL read events in index order instead of sorting every RSVP.
        rsvps = super().get_queryset(request).filter(event__tenant__in_scope=True)
        return rsvps.only(*ATTENDEE_FIELDS)

    def build_upcoming_filter(self, now: datetime) -> Q:
        return Q(event__ends_at__gt=now)

    @admin.display(description="Reply", ordering="status")
    def format_reply(self, rsvp: Rsvp) -> str:
        position = f" ({rsvp.waitlist_position})" if rsvp.waitlist_position else ""
        return rsvp.get_status_display() + position

    @admin.display(description="Member", ordering="membership__name")
    def get_member_name(self, rsvp: Rsvp) -> str:
        return str(rsvp.membership)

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
