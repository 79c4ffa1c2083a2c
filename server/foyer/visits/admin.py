from collections.abc import Iterator
from datetime import datetime, time
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse, QueryDict
from django.shortcuts import get_object_or_404, redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils import timezone
from django.views.decorators.http import require_POST

from foyer.console.access import get_organiser
from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin
from foyer.console.effects import format_day_and_time
from foyer.console.filters import ALL, PAST, PERIOD_PARAMETER, UPCOMING, PeriodMixin
from foyer.console.lists import build_column
from foyer.console.permissions import ReadOnlyMixin
from foyer.core.words import fold_word
from foyer.core.writes import Values
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.visits.kiosk.services import revoke_kiosk_device, update_kiosk_device
from foyer.visits.models import MISSED_LABEL, KioskDevice, OnSiteVisit, Visit, VisitStatus
from foyer.visits.queries import get_day_start, list_visits_on_site
from foyer.visits.services import delete_visit, record_departure


def include_past_visits(choice: Any) -> Any:
    """Make the link of a filter's `choice` leave the default period, which starts today."""
    query = QueryDict(choice["query_string"].removeprefix("?"), mutable=True)
    query[PERIOD_PARAMETER] = ALL
    return {**choice, "query_string": f"?{query.urlencode()}"}


class ArrivalDateFilter(admin.DateFieldListFilter):
    def choices(self, changelist: Any) -> Iterator[Any]:
        """Omit Django's two null choices, which VisitStatusFilter covers."""
        any_date, *date_ranges, _no_date, _has_date = super().choices(changelist)
        return iter([any_date, *map(include_past_visits, date_ranges)])


class VisitStatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [*VisitStatus.choices, ("missed", MISSED_LABEL)]

    def choices(self, changelist: Any) -> Iterator[Any]:
        """A visit counts as missed only after its day."""
        *other_choices, missed_choice = super().choices(changelist)
        return iter([*other_choices, include_past_visits(missed_choice)])

    def queryset(self, request: HttpRequest, queryset: QuerySet[Visit]) -> QuerySet[Visit]:
        conditions = {
            "expected": Q(status=VisitStatus.EXPECTED),
            "arrived": Q(status=VisitStatus.ARRIVED),
            "left": Q(status=VisitStatus.LEFT, arrived_at__isnull=False),
            "missed": Q(status=VisitStatus.LEFT, arrived_at=None),
        }
        return queryset.filter(conditions.get(self.value() or "", Q()))


@admin.register(Visit)
class VisitAdmin(PeriodMixin, ReadOnlyExportAdmin):
    module = Module.VISITS
    empty_list_hint = "Guests appear here when a member expects them or they check in."
    fields = [
        "visitor_name",
        "company",
        "host",
        "get_status",
        "expected_at",
        "arrived_at",
        "left_at",
    ]
    list_display = ["visitor_name", "get_status", "occurs_at", "host", "company", "left_at"]
    # The other columns would sort by ciphertext or by id.
    sortable_by = ["get_status", "occurs_at", "left_at"]
    list_filter = [VisitStatusFilter, ("arrived_at", ArrivalDateFilter)]
    list_select_related = ["host"]
    start_field = "occurs_at"
    period_labels = {UPCOMING: "From today", PAST: "Past"}
    search_fields = ["host__name"]
    search_help_text = "Search by host"
    export_columns = [
        ("Visitor", attrgetter("visitor_name")),
        ("Company", attrgetter("company")),
        ("Host", lambda visit: str(visit.host)),
        ("Status", attrgetter("status_label")),
        ("Expected", attrgetter("expected_at")),
        ("Arrived", attrgetter("arrived_at")),
        ("Left", attrgetter("left_at")),
    ]
    deletion_warning = "The host’s arrival notification is deleted too. This can’t be undone."

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_writable(request)

    def response_delete(self, request: HttpRequest, obj_display: str, obj_id: Any) -> HttpResponse:
        """Return to the list. Without the change permission, Django opens the start page."""
        super().response_delete(request, obj_display, obj_id)
        return redirect("admin:visits_visit_changelist")

    def describe_row(self, row: Any) -> str:
        return f"{row.visitor_name} ({format_day_and_time(row.occurs_at)})"

    def delete_model(self, request: HttpRequest, obj: Visit) -> None:
        delete_visit(obj.id)

    def build_upcoming_filter(self, now: datetime) -> Q:
        return Q(
            occurs_at__gte=timezone.make_aware(datetime.combine(timezone.localdate(now), time.min))
        )

    @admin.display(description="Status", ordering="status")
    def get_status(self, visit: Visit) -> str:
        return visit.status_label


@admin.register(OnSiteVisit)
class OnSiteVisitAdmin(ReadOnlyMixin, TenantModelAdmin):
    """One page with every visitor, because a roll call cannot stop to turn pages."""

    module = Module.VISITS
    fields = ["visitor_name", "company", "host", "arrived_at"]

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.sign_out_visitor))
        return [path("<uuid:visit_id>/sign-out/", view, name="visit_sign_out"), *super().get_urls()]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        visits = list_visits_on_site().select_related("host")
        context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "title": "On site now",
            "day_start": get_day_start(get_organiser(request).tenant, timezone.now()),
            # Names are encrypted, so SQL cannot sort them.
            "visits": sorted(visits, key=lambda visit: fold_word(visit.visitor_name)),
        }
        return TemplateResponse(request, "visits/on_site.html", context)

    def sign_out_visitor(self, request: HttpRequest, visit_id: UUID) -> HttpResponse:
        visit = get_object_or_404(Visit.objects.select_related("host"), id=visit_id)
        # No message names the visitor, because its PostReceipt can outlive the visit.
        if visit.status == VisitStatus.LEFT:
            self.message_user(request, "That visitor was already signed out.")
        else:
            record_departure(visit.host, visit.id)
            self.log_change(request, visit, "Signed out.")
            self.message_user(request, "The visitor is signed out.")
        return redirect("admin:visits_onsitevisit_changelist")


@admin.register(KioskDevice)
class KioskDeviceAdmin(TenantModelAdmin):
    module = Module.VISITS
    readonly_fields = [
        "created_by",
        build_column("created_at", "Set up"),
        build_column("last_arrival_at", "Last visitor"),
    ]
    list_display = ["name", *readonly_fields]
    list_select_related = ["created_by"]
    ordering = ["name"]
    actions = ["revoke_devices"]
    empty_list_hint = "Sign in to the app on a tablet, and turn on kiosk mode there."
    deletion_warning = "Visitors can no longer check in there. Their visits stay."

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """A kiosk is created in the app, on the device that receives its token."""
        return False

    def get_actions(self, request: HttpRequest) -> dict[str, Any]:
        """Omit Django's `delete_selected`, which does the same as `revoke_devices`."""
        actions = super().get_actions(request)
        actions.pop("delete_selected", None)
        return actions

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        update_kiosk_device(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: KioskDevice) -> None:
        revoke_kiosk_device(obj.id)

    @admin.action(description="Revoke selected kiosks", permissions=["delete"])
    def revoke_devices(self, request: HttpRequest, devices: QuerySet) -> TemplateResponse | None:
        if confirmation := self.render_confirmation(
            request,
            devices,
            title="Revoke kiosks",
            message=self.deletion_warning,
            submit_label="Revoke",
        ):
            return confirmation
        self.log_deletions(request, devices)
        self.delete_queryset(request, devices)
        self.message_user(request, "Visitors can no longer check in on the selected devices.")
        return None
