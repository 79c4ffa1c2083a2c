from django.db.models import Q

from foyer.bookings.models import Booking, BookingStatus
from foyer.bookings.notifications import BOOKING_REMINDER, build_parameters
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
