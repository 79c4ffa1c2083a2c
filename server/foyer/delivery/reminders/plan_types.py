from foyer.bookings.reminders import BOOKING_PLANS
from foyer.events.reminders import EVENT_PLANS
from foyer.meetings.reminders import MEETING_PLANS
from foyer.reminders.plans import PlanType
from foyer.tasks.reminders import TASK_PLANS

PLAN_TYPES = [EVENT_PLANS, MEETING_PLANS, BOOKING_PLANS, TASK_PLANS]
PLAN_TYPE_BY_TARGET_TYPE: dict[str, PlanType] = {
    plan_type.kind.target_type: plan_type for plan_type in PLAN_TYPES
}
