from collections.abc import Iterable
from contextlib import suppress
from functools import partial
from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import Model, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import date as format_date
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html, format_html_join
from django.views.decorators.http import require_POST
from unfold.decorators import display

from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.console.exports import ExportColumns, ExportMixin
from foyer.console.site import redirect_back
from foyer.core.writes import Values
from foyer.members import families, services
from foyer.members.admin.family_columns import list_family_columns
from foyer.members.admin.filters import GroupFilter, StatusFilter
from foyer.members.admin.removal import list_removal_effects
from foyer.members.admin_forms import MembershipForm
from foyer.members.groups import add_to_group, remove_from_group
from foyer.members.importing.cells import format_group_names
from foyer.members.importing.views import preview_member_list, upload_member_list
from foyer.members.invitations import Invitee, resend_invitations
from foyer.members.models import Invitation
from foyer.members.queries import (
    list_current_members,
    list_guardian_candidates,
    list_members_awaiting_invitation,
)
from foyer.tenants.models import Group, Membership

STATUS_TONES = {"Not joined yet": "warning", "Needs a guardian": "danger"}
GROUP_ACTION_LABELS = {add_to_group: "Add to group", remove_from_group: "Take out of group"}


def describe_status(membership: Any) -> str:
    if membership.is_invited:
        return "Not joined yet"
    if membership.user_id:
        return "Joined"
    return "No sign-in" if membership.guardian_names else "Needs a guardian"


def list_family_fields(membership: Membership) -> list[str]:
    """No member is both a guardian and a dependant."""
    if membership.user_id is None or membership.guardian_links.exists():
        return ["guardians"]
    guardian_fields = ["render_dependants", "is_guardian_only"]
    return guardian_fields if membership.dependants else ["guardians", *guardian_fields]


def read_guardian_ids(options: Values) -> list[UUID]:
    return [guardian.id for guardian in options.get("guardians", [])]


def describe_invitation(invitation: Invitation | None) -> str:
    if invitation is None:
        return "Not sent"
    if invitation.status == Invitation.Status.SENT:
        return f"Sent {format_date(timezone.localtime(invitation.sent_at), 'j M Y')}"
    return "Sending" if invitation.status == Invitation.Status.QUEUED else "Not delivered"


@admin.action(description="Resend invitation", permissions=["change"])
def resend_selected(model_admin: Any, request: HttpRequest, queryset: QuerySet) -> None:
    if count := resend_invitations(queryset):
        messages.success(request, f"Sending {count:,} invitation{pluralize(count)}.")
    else:
        messages.info(request, "Everyone you chose has already joined.")


@require_POST
def resend_invitation(request: HttpRequest, model_admin: Any, id: UUID) -> HttpResponse:
    resend_selected(model_admin, request, Membership.objects.filter(id=id))
    return redirect_back(request)


@require_POST
def send_deferred_invitations(request: HttpRequest, model_admin: Any) -> HttpResponse:
    count = resend_invitations(list_members_awaiting_invitation())
    messages.success(request, f"Sending {count:,} invitation{pluralize(count)}.")
    return redirect_back(request)


def run_group_action(
    change_groups: Any, group: Group, model_admin: Any, request: HttpRequest, queryset: QuerySet
) -> None:
    count = change_groups(queryset, group.id)
    messages.success(request, f"Changed the groups of {count:,} member{pluralize(count)}.")


@admin.register(Membership)
class MembershipAdmin(ExportMixin, TenantModelAdmin):
    module = None
    form = MembershipForm
    list_display = [
        "get_name",
        "render_status",
        "format_role",
        "get_groups",
        "get_family",
        "get_email",
        "render_invitation",
    ]
    list_filter = [GroupFilter, StatusFilter, "role"]
    list_before_template = "members/list_buttons.html"
    search_fields = ["name__indexable_unaccent", "email"]
    readonly_fields = ["get_name", "get_email", "render_dependants"]
    actions = [resend_selected, *ExportMixin.actions]
    deletion_warning = "They lose access at once. What they did in the past is kept."
    custom_urls = (
        ("import/", "member_import", upload_member_list),
        ("import/<uuid:id>/", "member_import_preview", preview_member_list),
        ("invite/", "member_invite", send_deferred_invitations),
        ("<uuid:id>/resend/", "member_resend", resend_invitation),
    )
    export_columns = [
        ("Email", lambda row: row.email),
        ("Name", lambda row: row.name),
        ("Groups", lambda row: format_group_names(row.group_names)),
        ("Role", lambda row: row.get_role_display()),
        ("Status", describe_status),
    ]

    class Media:
        css = {"all": ["members/list.css"]}

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        if request.resolver_match and request.resolver_match.url_name == "autocomplete":
            if request.GET.get("field_name") == "guardian":
                return list_guardian_candidates()
            return list_current_members().filter(status=Membership.Status.ACTIVE)
        return list_current_members()

    def get_export_columns(self, request: HttpRequest, queryset: QuerySet) -> ExportColumns:
        return [*self.export_columns, *list_family_columns(queryset)]

    def count_deferred_invitations(self) -> int:
        return list_members_awaiting_invitation().count()

    def get_actions(self, request: HttpRequest) -> dict[str, Any]:
        actions = super().get_actions(request)
        groups = Group.objects.all() if actions else []
        for change_groups, label in GROUP_ACTION_LABELS.items():
            for group in groups:
                name = f"{change_groups.__name__}_{group.id}"
                # The admin applies %-formatting to an action's description.
                description = f"{label}: {group.name}".replace("%", "%%")
                actions[name] = (partial(run_group_action, change_groups, group), name, description)
        return actions

    def get_fields(self, request: HttpRequest, obj: Membership | None = None) -> list[str]:
        if obj is None:
            return ["email", "name", "role", "group_ids", "guardians", "is_guardian_only"]
        editable_names = services.list_editable_fields(obj)
        email_field = "email" if "email" in editable_names else "get_email"
        name_field = "name" if "name" in editable_names else "get_name"
        return [email_field, name_field, "role", "group_ids", *list_family_fields(obj)]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        initial_data: dict[str, Any] = super().get_changeform_initial_data(request)
        with suppress(ValueError):
            initial_data["guardians"] = [UUID(initial_data.pop("guardians", ""))]
        return initial_data

    def create_row(self, actor: Membership, values: Values, options: Values) -> Membership:
        return families.add_member(Invitee(**values), read_guardian_ids(options))

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        families.update_member(row_id, changes, read_guardian_ids(options))

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return list_removal_effects(rows)

    def list_protecting_rows(self, rows: Iterable[Model]) -> list[Model]:
        """Removal deletes no membership row, so nothing can protect one."""
        return []

    def delete_model(self, request: HttpRequest, obj: Membership) -> None:
        services.remove_membership(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet) -> None:
        services.remove_memberships(queryset)

    @display(description="Name", ordering="name")
    def get_name(self, membership: Membership) -> str:
        return str(membership)

    @display(description="E-mail address", ordering="email")
    def get_email(self, membership: Membership) -> str:
        return membership.email

    @display(description="Groups")
    def get_groups(self, membership: Any) -> str:
        return ", ".join(membership.group_names)

    @display(description="Family")
    def get_family(self, membership: Any) -> str:
        if membership.dependant_names:
            return f"Guardian of {', '.join(membership.dependant_names)}"
        if membership.guardian_names:
            return f"Dependant of {', '.join(membership.guardian_names)}"
        return ""

    @display(description="Dependants")
    def render_dependants(self, membership: Membership) -> str:
        links = [
            (reverse("admin:tenants_membership_change", args=[dependant.id]), dependant.name)
            for dependant in membership.dependants
        ]
        add_url = reverse("admin:tenants_membership_add", query={"guardians": str(membership.id)})
        links.append((add_url, "Add a dependant"))
        return format_html_join(" · ", '<a class="console-link" href="{}">{}</a>', links)

    @display(description="Role", ordering="role")
    def format_role(self, membership: Membership) -> str:
        return membership.get_role_display() if membership.is_administrator else ""

    @display(description="Status")
    def render_status(self, membership: Membership) -> str:
        status = describe_status(membership)
        html = '<span class="console-status {}">{}</span>'
        return format_html(html, STATUS_TONES.get(status, ""), status)

    @display(description="Invitation")
    def render_invitation(self, membership: Membership) -> str:
        if not membership.is_invited:
            return ""
        invitation = getattr(membership, "invitation", None)
        return format_html(
            '{} <button class="console-link console-row-button" formaction="{}" formnovalidate>'
            "{}</button>",
            describe_invitation(invitation),
            reverse("admin:member_resend", args=[membership.id]),
            "Resend" if invitation else "Send",
        )
