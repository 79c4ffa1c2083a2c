from datetime import datetime

from django.utils.translation import gettext as _

from foyer.bookings.models import Booking
from foyer.notifications.kinds import Message, NotificationKind, Parameters, PreferenceGroup
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class BookingParameters(Parameters, frozen=True):
    resource_name: str
    starts_at: datetime


def render_cancelled(booking: BookingParameters, formatter: Formatter) -> Message:
    start = formatter.format_period(booking.starts_at)
    return Message(
        _("Booking cancelled: %(resource)s") % {"resource": booking.resource_name},
        _("An administrator cancelled your booking for %(start)s.") % {"start": start},
    )


BOOKING_CANCELLED = NotificationKind(
    name="booking_cancelled",
    target_type=TargetType.BOOKING,
    group=PreferenceGroup.PLANS,
    parameters_type=BookingParameters,
    render=render_cancelled,
    is_cancellation=True,
)


def notify_booking_cancelled(booking: Booking) -> None:
    members = Membership.objects.filter(id=booking.membership_id)
    parameters = BookingParameters(booking.resource.name, booking.starts_at)
    notify_members(members, BOOKING_CANCELLED, booking.id, parameters)
