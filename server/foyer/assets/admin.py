from operator import attrgetter
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone

from foyer.assets import services
from foyer.assets.models import Asset, AssetAssignment
from foyer.assets.queries import build_overdue_filter
from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect, format_day_and_time
from foyer.console.exports import ExportMixin
from foyer.console.filters import AudienceFilter
from foyer.core.writes import Values
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


class AssetStatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("available", "Available"), ("assigned", "Assigned"), ("overdue", "Overdue")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Asset]) -> QuerySet[Asset]:
        conditions = {
            "available": Q(assignee=None),
            "assigned": Q(assignee__isnull=False),
            "overdue": build_overdue_filter(timezone.localdate()),
        }
        return queryset.filter(conditions.get(self.value() or "", Q()))


class AssigneeGroupFilter(AudienceFilter):
    group_ids_path = "assignee__group_ids"


@admin.register(Asset)
class AssetAdmin(ExportMixin, TenantModelAdmin):
    module = Module.ASSETS
    empty_list_hint = "Record what you lend out, who has it and when it is due back."
    list_display = ["name", "tag", "assignee", "format_due_date", "condition"]
    list_filter = [AssigneeGroupFilter, AssetStatusFilter]
    list_select_related = ["assignee"]
    ordering = ["tag"]
    search_fields = ["tag", "name", "assignee__name"]
    actions = ["return_assets", *ExportMixin.actions]
    change_form_after_template = "assets/assignments.html"
    export_columns = [
        ("Tag", attrgetter("tag")),
        ("Name", attrgetter("name")),
        ("Condition", attrgetter("condition")),
        ("Assignee", lambda asset: str(asset.assignee or "")),
        ("Assigned", lambda asset: asset.assignee and asset.assigned_at),
        ("Due back", attrgetter("due_back")),
    ]

    def get_readonly_fields(self, request: HttpRequest, obj: Asset | None = None) -> list[str]:
        """The picker omits a former member, so saving it would record the asset as returned."""
        is_former_member = obj and obj.assignee and obj.assignee.status != Membership.Status.ACTIVE
        return ["assignee"] if is_former_member else []

    @admin.display(description="Due back", ordering="due_back")
    def format_due_date(self, asset: Asset) -> str:
        return f"Due {format_day_and_time(asset.due_back)}" if asset.due_back else ""

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        assignments = AssetAssignment.objects.filter(asset__in=rows)
        return [
            Effect("Records of who had them that are deleted", assignments, "assigned_at"),
            Effect("Assigned assets, whose holders are told", rows.exclude(assignee=None)),
        ]

    def render_change_form(
        self, request: HttpRequest, context: Any, *args: Any, **kwargs: Any
    ) -> Any:
        if asset := context["original"]:
            assignments = asset.assignments.select_related("membership")
            context["assignments"] = assignments.order_by("-assigned_at")
        return super().render_change_form(request, context, *args, **kwargs)

    def create_row(self, actor: Membership, values: Values, options: Values) -> Asset:
        return services.create_asset(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_asset(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: Asset) -> None:
        services.delete_asset(obj.id)

    @admin.action(description="Mark selected as returned", permissions=["change"])
    def return_assets(self, request: HttpRequest, queryset: QuerySet[Asset]) -> None:
        # A fixed lock order prevents a deadlock between two bulk returns.
        for asset in queryset.order_by("id"):
            services.return_asset(asset.id)
            self.log_change(request, asset, "Marked as returned.")
        self.message_user(request, "The selected assets are available again.")
