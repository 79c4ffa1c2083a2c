from uuid import UUID

from django.contrib import admin
from django.db.models import Func, IntegerField, OuterRef, QuerySet, Subquery
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.core.writes import Values
from foyer.members.groups import create_group, delete_group, update_group
from foyer.tenants.models import Group, Membership


@admin.register(Group)
class GroupAdmin(TenantModelAdmin):
    module = None
    fields = ["name"]
    list_display = ["name", "render_members_link"]
    search_fields = ["name"]
    deletion_warning = "The people in a deleted group stay members."

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        members = Membership.objects.filter(group_ids__contains=[OuterRef("id")])
        counts = members.values(count=Func("id", function="COUNT", output_field=IntegerField()))
        return super().get_queryset(request).annotate(member_count=Subquery(counts))

    @admin.display(description="Members", ordering="member_count")
    def render_members_link(self, group: Group) -> str:
        url = reverse("admin:tenants_membership_changelist", query={"group": str(group.id)})
        member_count = group.member_count  # type: ignore[attr-defined]
        return format_html('<a class="console-link" href="{}">{}</a>', url, member_count)

    def create_row(self, actor: Membership, values: Values, options: Values) -> Group:
        return create_group(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        update_group(row_id, changes)

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        members = Membership.objects.filter(group_ids__overlap=[group.id for group in rows])
        return [Effect("Members who are taken out of a group", members)]

    def delete_model(self, request: HttpRequest, obj: Group) -> None:
        delete_group(obj.id)
