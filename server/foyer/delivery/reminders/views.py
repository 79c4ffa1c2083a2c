"""The routes under /me span the user's organisations, because a phone has one pending set."""

from uuid import UUID

from django.http import Http404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.views import AccountView
from foyer.core.validation import validate_body, validate_query
from foyer.delivery.reminders.plan_types import PLAN_TYPE_BY_TARGET_TYPE, PLAN_TYPES
from foyer.reminders import queries, serializers, services
from foyer.reminders.responses import (
    ReminderListResponse,
    ReminderPreferenceResponse,
    ReminderResponse,
    build_reminder_response,
)
from foyer.tenants.scope import activate_tenant
from foyer.tenants.views import TenantView


def is_active_event_reminder(reminder: ReminderResponse) -> bool:
    return bool(reminder.event_id and reminder.reminder_offset_min) and not reminder.is_waitlisted


class ReminderListView(AccountView):
    @extend_schema(
        operation_id="listReminders",
        parameters=[serializers.ReminderListQuerySerializer],
        responses=ReminderListResponse,
    )
    def get(self, request: Request) -> Response:
        """List each organisation's upcoming events that have a reminder, or all its plans."""
        query = validate_query(request, serializers.ReminderListQuerySerializer)
        results = []
        for membership in queries.load_reminded_memberships(self.user):
            with activate_tenant(membership.tenant_id):
                plans = queries.load_plans(membership, PLAN_TYPES, timezone.now())
                results += [build_reminder_response(plan, membership) for plan in plans]
        if not query["includes_all_plans"]:
            results = list(filter(is_active_event_reminder, results))
        return Response(ReminderListResponse(results=results))


class ReminderView(TenantView):
    module = None

    @extend_schema(
        operation_id="setReminder", request=serializers.ReminderSerializer, responses={204: None}
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Set the member's own offset for the plan whose `targetId` is `id`."""
        values = validate_body(request, serializers.ReminderSerializer)
        plan_type = PLAN_TYPE_BY_TARGET_TYPE.get(values["target_type"])
        if plan_type is None:
            raise Http404
        services.set_plan_offset(self.membership, plan_type, id, values["offset_min"])
        return Response(status=204)


class ScheduledRemindersView(AccountView):
    @extend_schema(
        operation_id="reportScheduledReminders",
        request=serializers.ReminderReportSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """Replace the reminders that this device has scheduled. The server does not push them."""
        reports = validate_body(request, serializers.ReminderReportSerializer)["reminders"]
        remind_at_by_target_id = {report["target_id"]: report["remind_at"] for report in reports}
        services.replace_scheduled_reminders(self.device_session, remind_at_by_target_id)
        return Response(status=204)


class ReminderPreferenceView(AccountView):
    @extend_schema(operation_id="getReminderPreference", responses=ReminderPreferenceResponse)
    def get(self, request: Request) -> Response:
        return Response(ReminderPreferenceResponse(self.user.default_reminder_offset_min))

    @extend_schema(
        operation_id="setReminderPreference",
        request=serializers.ReminderPreferenceSerializer,
        responses=ReminderPreferenceResponse,
    )
    def put(self, request: Request) -> Response:
        values = validate_body(request, serializers.ReminderPreferenceSerializer)
        services.set_default_offset(self.user, PLAN_TYPES, values["offset_min"])
        return self.get(request)
