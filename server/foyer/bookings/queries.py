from datetime import datetime

from django.db.models import Q, QuerySet
from django.db.models.functions import Collate

from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.tenants.models import Membership, build_own_audience_filter

# Created by this app's migration.
NATURAL_COLLATION = "foyer_natural"
RESOURCE_FIELDS = (
    "type",
    "name",
    "description",
    "slot_minutes",
    "open_from",
    "open_to",
    "weekday_hours",
    "capacity",
    "horizon_days",
)
BOOKING_FIELDS = (
    "starts_at",
    "ends_at",
    "status",
    "resource__name",
    "resource__type",
    "resource__description",
    "resource__site",
    "resource__archived_at",
)


def list_current_resources() -> QuerySet[Resource]:
    return Resource.objects.filter(archived_at=None)


def list_visible_resources(membership: Membership) -> QuerySet[Resource]:
    return list_current_resources().filter(build_own_audience_filter(membership))


def list_resource_summaries(membership: Membership) -> QuerySet[Resource]:
    return list_visible_resources(membership).only(*RESOURCE_FIELDS)


def build_natural_name() -> Collate:
    """Return an expression that sorts "Desk 2" before "Desk 10"."""
    return Collate("name", NATURAL_COLLATION)


def list_visible_bookings(membership: Membership) -> QuerySet[Booking]:
    return Booking.objects.filter(membership_id=membership.id)


def list_bookings_with_resource(membership: Membership) -> QuerySet[Booking]:
    return list_visible_bookings(membership).select_related("resource__site").only(*BOOKING_FIELDS)


def build_upcoming_filter(now: datetime) -> Q:
    return Q(status=BookingStatus.CONFIRMED, ends_at__gt=now)


def list_upcoming_bookings(membership: Membership, now: datetime) -> QuerySet[Booking]:
    return list_bookings_with_resource(membership).filter(build_upcoming_filter(now))


def list_past_bookings(membership: Membership, now: datetime) -> QuerySet[Booking]:
    """Return the bookings that have ended or are cancelled."""
    return list_bookings_with_resource(membership).exclude(build_upcoming_filter(now))
