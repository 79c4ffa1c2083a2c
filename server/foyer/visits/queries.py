from datetime import datetime, timedelta

from django.db.models import QuerySet

from foyer.tenants.models import Membership, Tenant
from foyer.visits.models import Visit, VisitStatus


def get_day_start(tenant: Tenant, timestamp: datetime) -> datetime:
    local_timestamp = timestamp.astimezone(tenant.zone_info)
    return local_timestamp.replace(hour=0, minute=0, second=0, microsecond=0, fold=0)


def get_day_range(tenant: Tenant, timestamp: datetime) -> tuple[datetime, datetime]:
    """Return the local midnights around `timestamp`, 23 or 25 hours apart on a clock change."""
    day_start = get_day_start(tenant, timestamp)
    return day_start, day_start + timedelta(days=1)


def list_visible_visits(membership: Membership) -> QuerySet[Visit]:
    return Visit.objects.filter(host_id=membership.id)


def list_visits_between(membership: Membership, start: datetime, end: datetime) -> QuerySet[Visit]:
    return list_visible_visits(membership).filter(occurs_at__gte=start, occurs_at__lt=end)


def list_visits_expected_today(membership: Membership, now: datetime) -> QuerySet[Visit]:
    visits = list_visits_between(membership, *get_day_range(membership.tenant, now))
    return visits.filter(status=VisitStatus.EXPECTED)


def list_visits_on_site() -> QuerySet[Visit]:
    return Visit.objects.filter(status=VisitStatus.ARRIVED)


def list_hosts() -> QuerySet[Membership]:
    return Membership.objects.filter(
        status=Membership.Status.ACTIVE, user__isnull=False, is_guardian_only=False
    )
