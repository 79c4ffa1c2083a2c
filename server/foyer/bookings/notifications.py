from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from itertools import zip_longest
from zoneinfo import ZoneInfo

from django.utils.text import capfirst
from django.utils.translation import gettext as _

from foyer.bookings.models import Booking
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
    join_details,
)
from foyer.notifications.services import notify_individually
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType
from foyer.tenants.queries import get_active_tenant


class BookingParameters(Parameters, frozen=True):
    resource_name: str
    starts_at: datetime
    # Set for a booking of whole days, which has no time to name.
    starts_on: date | None = None
    site_name: str = ""
    site_address: str = ""
    closure_reason: str = ""


def format_start(booking: BookingParameters, formatter: Formatter) -> str:
    if booking.starts_on:
        return formatter.format_day(booking.starts_on)
    return formatter.format_period(booking.starts_at)


def format_details(booking: BookingParameters, formatter: Formatter) -> str:
    return join_details(capfirst(format_start(booking, formatter)), booking.site_name)


def render_created(booking: BookingParameters, formatter: Formatter) -> Message:
    return Message(
        _("Booked for you: %(resource)s") % {"resource": booking.resource_name},
        format_details(booking, formatter),
    )


def render_moved(booking: BookingParameters, formatter: Formatter) -> Message:
    location = {"site": booking.site_name, "address": booking.site_address}
    return Message(
        _("%(resource)s has moved") % {"resource": booking.resource_name},
        join_details(
            _("Now at %(site)s, %(address)s") % location if booking.site_name else "",
            _("Your booking is for %(start)s.") % {"start": format_start(booking, formatter)},
        ),
    )


def render_cancelled(booking: BookingParameters, formatter: Formatter) -> Message:
    details = {"start": format_start(booking, formatter), "reason": booking.closure_reason}
    if booking.closure_reason:
        body = _("Your booking for %(start)s is cancelled. Closed: %(reason)s") % details
    else:
        body = _("An administrator cancelled your booking for %(start)s.") % details
    return Message(_("Booking cancelled: %(resource)s") % {"resource": booking.resource_name}, body)


def render_reminder(booking: BookingParameters, formatter: Formatter) -> Message:
    return Message(
        _("Reminder: %(resource)s") % {"resource": booking.resource_name},
        format_details(booking, formatter),
    )


BOOKING_CREATED = NotificationKind(
    name="booking_created",
    target_type=TargetType.BOOKING,
    group=PreferenceGroup.PLANS,
    parameters_type=BookingParameters,
    render=render_created,
    is_urgent=True,
)
BOOKING_MOVED = NotificationKind(
    name="booking_moved",
    target_type=TargetType.BOOKING,
    group=PreferenceGroup.PLANS,
    parameters_type=BookingParameters,
    render=render_moved,
    is_urgent=True,
    invalidates_reminders=True,
)
BOOKING_CANCELLED = NotificationKind(
    name="booking_cancelled",
    target_type=TargetType.BOOKING,
    group=PreferenceGroup.PLANS,
    parameters_type=BookingParameters,
    render=render_cancelled,
    is_urgent=True,
    is_cancellation=True,
    invalidates_reminders=True,
)
BOOKING_REMINDER = NotificationKind(
    name="booking_reminder",
    target_type=TargetType.BOOKING,
    group=PreferenceGroup.PLANS,
    parameters_type=BookingParameters,
    render=render_reminder,
    is_urgent=True,
    expiry=timedelta(days=1),
    recipient_rule=RecipientRule.MEMBER,
)


def build_parameters(booking: Booking, zone: ZoneInfo, closure_reason: str) -> BookingParameters:
    starts_at, ends_at = booking.starts_at.astimezone(zone), booking.ends_at.astimezone(zone)
    site = booking.resource.site
    return BookingParameters(
        resource_name=booking.resource.name,
        starts_at=booking.starts_at,
        starts_on=starts_at.date() if starts_at.time() == ends_at.time() == time() else None,
        site_name=site.name if site else "",
        site_address=site.address if site else "",
        closure_reason=closure_reason,
    )


def notify_owners(
    bookings: Sequence[Booking], kind: NotificationKind[BookingParameters], closure_reason: str = ""
) -> None:
    """Write one notification per booking. `bookings` have their `resource.site` loaded."""
    if not bookings:
        return
    zone = get_active_tenant().zone_info
    bookings_by_member = defaultdict(list)
    for booking in bookings:
        bookings_by_member[booking.membership_id].append(booking)
    # One call takes at most one target per member.
    for batch in zip_longest(*bookings_by_member.values()):
        targets = {
            booking.membership_id: (booking.id, build_parameters(booking, zone, closure_reason))
            for booking in batch
            if booking
        }
        notify_individually(kind, targets)
