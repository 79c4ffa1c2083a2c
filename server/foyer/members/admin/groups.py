from django.contrib import admin
from django.db.models import Func, IntegerField, OuterRef, QuerySet, Subquery
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from foyer.console.base import TenantModelAdmin
from foyer.members.forms import GroupForm
from foyer.tenants.models import Group, Membership
from foyer.tenants.services import delete_group


@admin.register(Group)
class GroupAdmin(TenantModelAdmin):
    module = None
    form = GroupForm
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

    def delete_model(self, request: HttpRequest, obj: Group) -> None:
        delete_group(obj)
