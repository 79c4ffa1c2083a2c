from django.db.models import Q

from foyer.meetings.models import Meeting, MeetingResponse, MeetingResponseStatus
from foyer.meetings.notifications import MEETING_REMINDER, build_parameters
from foyer.reminders.plans import (
    CommitmentColumns,
    CommitmentSource,
    PlanType,
    build_audience_condition,
)

CONFIRMATIONS = CommitmentSource(
    MeetingResponse,
    Q(status=MeetingResponseStatus.CONFIRMED, meeting__cancelled_at=None)
    & build_audience_condition("meeting"),
    CommitmentColumns(
        target_id="meeting_id",
        title="meeting__title",
        starts_at="meeting__starts_at",
        ends_at="meeting__ends_at",
        committed_at="updated_at",
        site_name="meeting__site__name",
    ),
)
MEETING_PLANS = PlanType(
    kind=MEETING_REMINDER,
    target_model=Meeting,
    sources=[CONFIRMATIONS],
    build_parameters=lambda meeting, plan: build_parameters(meeting),
)
