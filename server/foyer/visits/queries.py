from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet

from foyer.core.text_search import WordVector, build_prefix_query
from foyer.core.words import split_words
from foyer.tenants.models import Membership, Tenant
from foyer.visits.models import Visit, VisitStatus

MIN_HOST_QUERY_LENGTH = 2
MAX_HOST_COUNT = 5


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


def list_hosts() -> QuerySet[Membership]:
    return Membership.objects.filter(
        status=Membership.Status.ACTIVE, user__isnull=False, is_guardian_only=False
    )


def search_hosts(text: str) -> list[tuple[UUID, str]]:
    """Return the id and name of the first hosts whose name matches `text`."""
    if sum(map(len, split_words(text))) < MIN_HOST_QUERY_LENGTH:
        return []
    hosts = (
        list_hosts()
        .alias(name_vector=WordVector("name"))
        .filter(name_vector=build_prefix_query(text))
        .order_by("name", "id")
    )
    return list(hosts.values_list("id", "name")[:MAX_HOST_COUNT])
