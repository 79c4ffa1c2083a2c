from django.utils import dateformat

from foyer.bookings.models import Booking
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members
from foyer.tenants.queries import get_active_tenant


def notify_booking_cancelled(booking: Booking) -> None:
    zone = get_active_tenant().zone_info
    start_text = dateformat.format(booking.starts_at.astimezone(zone), r"D j M \a\t H:i")
    notify_members(
        [booking.membership_id],
        kind=NotificationKind.BOOKING_CANCELLED,
        target_id=booking.id,
        title=f"Booking cancelled: {booking.resource.name}",
        body=f"An administrator cancelled your booking for {start_text}.",
    )
