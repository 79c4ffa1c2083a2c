from datetime import time

from django.db.models import BooleanField, ExpressionWrapper, Q

from foyer.bookings.models import Booking, BookingStatus
from foyer.bookings.notifications import BOOKING_REMINDER, build_parameters
from foyer.bookings.slots import MINUTES_PER_DAY
from foyer.reminders.plans import CommitmentColumns, CommitmentSource, PlanType

CONFIRMED_BOOKINGS = CommitmentSource(
    Booking,
    Q(status=BookingStatus.CONFIRMED),
    CommitmentColumns(
        target_id="id",
        title="resource__name",
        starts_at="starts_at",
        ends_at="ends_at",
        committed_at="created_at",
        site_name="resource__site__name",
        is_all_day=ExpressionWrapper(
            Q(resource__slot_minutes=MINUTES_PER_DAY, resource__open_from=time.min), BooleanField()
        ),
    ),
)
BOOKING_PLANS = PlanType(
    kind=BOOKING_REMINDER,
    target_model=Booking,
    sources=[CONFIRMED_BOOKINGS],
    build_parameters=lambda booking, plan: build_parameters(
        booking, booking.tenant.zone_info, closure_reason=""
    ),
)
