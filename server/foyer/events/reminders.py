from django.db.models import BooleanField, ExpressionWrapper, Q

from foyer.events.models import ACTIVE_RSVP_STATUSES, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.events.notifications import EVENT_REMINDER, build_parameters
from foyer.notifications.kinds import join_details
from foyer.reminders.plans import (
    CommitmentColumns,
    CommitmentSource,
    PlanType,
    build_audience_condition,
)

ACTIVE_RSVPS = CommitmentSource(
    Rsvp,
    Q(status__in=ACTIVE_RSVP_STATUSES, event__cancelled_at=None)
    & build_audience_condition("event"),
    CommitmentColumns(
        target_id="event_id",
        title="event__title",
        starts_at="event__starts_at",
        ends_at="event__ends_at",
        committed_at="updated_at",
        site_name="event__site__name",
        address="event__address",
        is_waitlisted=ExpressionWrapper(Q(status=RsvpStatus.WAITLISTED), BooleanField()),
    ),
)
DUTY_CLAIMS = CommitmentSource(
    DutyClaim,
    Q(duty__event__cancelled_at=None),
    CommitmentColumns(
        target_id="duty__event_id",
        title="duty__event__title",
        starts_at="duty__event__starts_at",
        ends_at="duty__event__ends_at",
        committed_at="claimed_at",
        site_name="duty__event__site__name",
        address="duty__event__address",
        duty_title="duty__title",
    ),
)
EVENT_PLANS = PlanType(
    kind=EVENT_REMINDER,
    target_model=Event,
    sources=[ACTIVE_RSVPS, DUTY_CLAIMS],
    build_parameters=lambda event, plan: build_parameters(
        event, duty_title=join_details(*plan.duty_titles)
    ),
)
