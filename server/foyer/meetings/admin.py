from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils import timezone
from django.utils.html import format_html

from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin, TenantTabularInline
from foyer.console.effects import Effect
from foyer.console.filters import AudienceFilter, MemberGroupFilter, PeriodMixin
from foyer.console.lists import build_column, get_audience_url
from foyer.console.permissions import LeaderAccess
from foyer.core.writes import Values
from foyer.meetings import services
from foyer.meetings.admin_forms import ActionItemForm, MeetingForm
from foyer.meetings.models import ActionItem, Meeting, MeetingResponse, MeetingResponseStatus
from foyer.meetings.queries import build_upcoming_filter
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


def build_response_count(status: MeetingResponseStatus) -> Subquery:
    """A subquery counts only for the meetings on the page; a join would count for all."""
    responses = MeetingResponse.objects.filter(meeting_id=OuterRef("id"), status=status)
    count = Func("id", function="COUNT", output_field=IntegerField())
    return Subquery(responses.values(count=count))


class ActionItemInline(TenantTabularInline):
    model = ActionItem
    form = ActionItemForm
    fields = ["text", "assignee"]
    hide_title = True


@admin.register(Meeting)
class MeetingAdmin(PeriodMixin, TenantModelAdmin):
    module = Module.MEETINGS
    empty_list_hint = "A meeting has an agenda, replies and action items."
    leader_access = LeaderAccess.WRITE
    form = MeetingForm
    fields = [
        "title",
        "starts_at",
        "ends_at",
        "site",
        "agenda_items",
        "audience_group_ids",
        "notify_members",
    ]
    readonly_fields = ["get_status", "render_replies"]
    opens_audience_page = True
    inlines = [ActionItemInline]
    list_display = [
        "format_title",
        build_column("starts_at", "Starts"),
        "render_replies",
        "format_audience",
        "site",
    ]
    list_filter = [AudienceFilter]
    list_select_related = ["site"]
    search_fields = ["title"]
    actions = ["cancel_meetings"]
    deletion_warning = (
        "If the meeting is not over, everyone who hasn’t declined is told that it is cancelled. "
        "Tasks that members made from it stay. This can’t be undone."
    )
    row_date_attribute = "starts_at"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Meeting]:
        meetings = super().get_queryset(request)
        return meetings.annotate(
            confirmed_count=build_response_count(MeetingResponseStatus.CONFIRMED),
            declined_count=build_response_count(MeetingResponseStatus.DECLINED),
        )

    def get_fields(self, request: HttpRequest, obj: Meeting | None = None) -> list[str]:
        return self.fields + self.readonly_fields if obj else self.fields

    def build_upcoming_filter(self, now: datetime) -> Q:
        return build_upcoming_filter(now)

    @admin.display(description="Title", ordering="title")
    def format_title(self, meeting: Meeting) -> str:
        return f"{meeting.title} (cancelled)" if meeting.cancelled_at else meeting.title

    @admin.display(description="Status")
    def get_status(self, meeting: Meeting) -> str:
        return "Cancelled" if meeting.cancelled_at else "Published"

    @admin.display(description="Replies")
    def render_replies(self, meeting: Any) -> str:
        return format_html(
            '<a class="console-link" href="{}">{} confirmed, {} declined</a>',
            get_audience_url(meeting),
            meeting.confirmed_count,
            meeting.declined_count,
        )

    @admin.action(description="Cancel selected meetings", permissions=["change"])
    def cancel_meetings(self, request: HttpRequest, meetings: QuerySet) -> TemplateResponse | None:
        open_meetings = meetings.filter(build_upcoming_filter(timezone.now()), cancelled_at=None)
        confirmed_responses = MeetingResponse.objects.filter(
            meeting__in=open_meetings, status=MeetingResponseStatus.CONFIRMED
        )
        if confirmation := self.render_confirmation(
            request,
            meetings,
            title="Cancel meetings",
            message="Everyone invited who hasn’t declined is told. This can’t be undone.",
            submit_label="Cancel and tell members",
            effects=[
                Effect("Meetings that are cancelled", open_meetings, "starts_at"),
                Effect("Confirmed attendances that end", confirmed_responses),
            ],
        ):
            return confirmation
        meeting_ids = meetings.order_by("id").values_list("id", flat=True)
        cancelled_count = sum(map(services.cancel_meeting, meeting_ids))
        message = f"Cancelled {cancelled_count} of {len(meeting_ids)}."
        if cancelled_count < len(meeting_ids):
            message += " The others were over or already cancelled."
        self.message_user(request, message)
        return None

    def create_row(self, actor: Membership, values: Values, options: Values) -> Meeting:
        return services.create_meeting(values, should_notify=options["notify_members"])

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_meeting(row_id, changes, should_notify=options["notify_members"])

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return [
            Effect(
                "Replies that are deleted too", MeetingResponse.objects.filter(meeting__in=rows)
            ),
            Effect(
                "Action items that are deleted too", ActionItem.objects.filter(meeting__in=rows)
            ),
        ]

    def delete_model(self, request: HttpRequest, obj: Meeting) -> None:
        services.delete_meeting(obj.id)


@admin.register(MeetingResponse)
class MeetingResponseAdmin(PeriodMixin, ReadOnlyExportAdmin):
    module = Module.MEETINGS
    empty_list_hint = "Members’ replies to meetings appear here."
    leader_access = LeaderAccess.WRITE
    list_display = ["membership", "status", "meeting", build_column("meeting__starts_at", "Starts")]
    list_display_links = None
    list_filter = [MemberGroupFilter, "status"]
    list_select_related = ["meeting", "membership"]
    search_fields = ["meeting__title", "membership__name"]
    start_field = "meeting__starts_at"
    ordering = ["meeting_id", "status"]
    export_columns = [
        ("Meeting", lambda response: response.meeting.title),
        ("Starts", lambda response: response.meeting.starts_at),
        ("Member", lambda response: str(response.membership)),
        ("E-mail", lambda response: response.membership.email),
        ("Reply", lambda response: response.get_status_display()),
        ("Replied at", lambda response: response.updated_at),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        # Redundant, but lets PostgreSQL read meetings in index order instead of sorting replies.
        responses = super().get_queryset(request).filter(meeting__tenant__in_scope=True)
        return responses.only(
            "status",
            "updated_at",
            "meeting__title",
            "meeting__starts_at",
            "membership__name",
            "membership__email",
        )

    def build_upcoming_filter(self, now: datetime) -> Q:
        return Q(meeting__in=Meeting.objects.filter(build_upcoming_filter(now)))
