"""Reminder routes span all of the user's organisations, because a phone has one pending set."""

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.views import AccountView
from foyer.core.validation import validate_body
from foyer.events import queries, reminders
from foyer.events.responses import (
    ReminderListResponse,
    ReminderPreferenceResponse,
    build_reminder_response,
)
from foyer.events.serializers import ReminderPreferenceSerializer, ReminderReportSerializer
from foyer.tenants.scope import activate_tenant


class ReminderListView(AccountView):
    @extend_schema(operation_id="listReminders", responses=ReminderListResponse)
    def get(self, request: Request) -> Response:
        """List each organisation's earliest events that the member attends with a reminder."""
        results = []
        for membership in queries.list_event_memberships(self.user):
            with activate_tenant(membership.tenant_id):
                events = queries.list_reminder_events(membership, timezone.now())
                results += [build_reminder_response(event) for event in events]
        return Response(ReminderListResponse(results=results))


class ScheduledRemindersView(AccountView):
    @extend_schema(
        operation_id="reportScheduledReminders",
        request=ReminderReportSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """Replace the reminders that this device has scheduled. The server does not push them."""
        reports = validate_body(request, ReminderReportSerializer)["reminders"]
        remind_at_by_event_id = {report["event_id"]: report["remind_at"] for report in reports}
        for membership in queries.list_event_memberships(self.user):
            with activate_tenant(membership.tenant_id):
                reminders.replace_scheduled_reminders(
                    membership, self.device_session, remind_at_by_event_id
                )
        return Response(status=204)


class ReminderPreferenceView(AccountView):
    @extend_schema(operation_id="getReminderPreference", responses=ReminderPreferenceResponse)
    def get(self, request: Request) -> Response:
        return Response(ReminderPreferenceResponse(self.user.default_reminder_offset_min))

    @extend_schema(
        operation_id="setReminderPreference",
        request=ReminderPreferenceSerializer,
        responses=ReminderPreferenceResponse,
    )
    def put(self, request: Request) -> Response:
        values = validate_body(request, ReminderPreferenceSerializer)
        reminders.set_default_offset(self.user, values["offset_min"])
        return self.get(request)
