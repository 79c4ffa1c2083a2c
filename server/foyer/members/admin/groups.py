from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.contrib.admin.views.main import PAGE_VAR
from django.contrib.postgres.expressions import ArraySubquery
from django.core.paginator import Paginator
from django.db.models import Model, OuterRef, Prefetch, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import pluralize

from foyer.console.access import get_access
from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.console.permissions import LeaderAccess
from foyer.console.widgets import MemberSelectMultiple
from foyer.core.expressions import RowCount
from foyer.core.writes import Values
from foyer.members.groups import create_group, delete_group, sample_shared_rows, update_group
from foyer.members.leaders import set_group_leaders
from foyer.tenants.models import Group, Guardianship, Leadership, Membership

MEMBER_PAGE_SIZE = 100


class GroupForm(forms.ModelForm):
    leaders = forms.ModelMultipleChoiceField(
        Membership.objects.filter(status=Membership.Status.ACTIVE),
        required=False,
        help_text="Leaders sign in here to run this group’s events, meetings, news and tasks. "
        "They see only its members and their guardians.",
        widget=MemberSelectMultiple(Leadership._meta.get_field("membership"), admin.site),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        leaderships = Leadership.objects.filter(group_id=self.instance.id)
        self.initial["leaders"] = list(leaderships.values_list("membership_id", flat=True))


def list_group_members(group: Group) -> QuerySet[Membership]:
    guardianships = Guardianship.objects.select_related("guardian").order_by("guardian__name")
    members = Membership.objects.filter(group_ids__contains=[group.id]).order_by("name", "id")
    return members.prefetch_related(Prefetch("guardian_links", guardianships))


@admin.register(Group)
class GroupAdmin(TenantModelAdmin):
    module = None
    empty_list_hint = "A group is a squad, team or committee with its own events and news."
    leader_access = LeaderAccess.READ
    form = GroupForm
    search_fields = ["name"]
    change_form_outer_after_template = "members/group_members.html"
    deletion_warning = "The people in a deleted group stay members."

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        members = Membership.objects.filter(group_ids__contains=[OuterRef("id")])
        leaders = Membership.objects.filter(leaderships__group_id=OuterRef("id")).order_by("name")
        groups = super().get_queryset(request)
        return groups.annotate(
            member_count=RowCount(members), leader_names=ArraySubquery(leaders.values("name"))
        )

    def get_fields(self, request: HttpRequest, obj: Group | None = None) -> list[str]:
        return ["name"] if get_access(request).is_leader else ["name", "leaders"]

    def get_list_display(self, request: HttpRequest) -> list[str]:
        columns = ["name", "format_member_count"]
        return columns if get_access(request).is_leader else [*columns, "format_leaders"]

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if group := context["original"]:
            paginator = Paginator(list_group_members(group), MEMBER_PAGE_SIZE)
            context["member_page"] = paginator.get_page(request.GET.get(PAGE_VAR))
        return super().render_change_form(request, context, *args, **kwargs)

    @admin.display(description="Members", ordering="member_count")
    def format_member_count(self, group: Any) -> str:
        return f"{group.member_count:,} member{pluralize(group.member_count)}"

    @admin.display(description="Leaders")
    def format_leaders(self, group: Any) -> str:
        return ", ".join(group.leader_names)

    def create_row(self, actor: Membership, values: Values, options: Values) -> Group:
        group = create_group(values)
        set_group_leaders(group.id, [leader.id for leader in options["leaders"]])
        return group

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        update_group(row_id, changes)
        set_group_leaders(row_id, [leader.id for leader in options["leaders"]])

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        members = Membership.objects.filter(group_ids__overlap=[group.id for group in rows])
        return [
            Effect("Members who are taken out of a group", members),
            Effect("Leaders who lose a group", Leadership.objects.filter(group__in=rows)),
        ]

    def list_protecting_rows(self, rows: Iterable[Model]) -> Iterable[Model]:
        return sample_shared_rows([group.pk for group in rows])

    def delete_model(self, request: HttpRequest, obj: Group) -> None:
        set_group_leaders(obj.id, [])
        delete_group(obj.id)
