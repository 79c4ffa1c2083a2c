from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import DateTimeField, QuerySet
from django.utils import timezone

from foyer.core.expressions import LazyValue
from foyer.core.text_search import WordVector, build_prefix_query
from foyer.core.words import split_words
from foyer.tenants.models import (
    ACTIVE_MEMBERSHIP,
    Membership,
    Tenant,
    Viewer,
    get_active_membership,
)
from foyer.visits.models import Visit, VisitStatus

VISIT_COLUMNS = (
    "id",
    "visitor_name",
    "company",
    "status",
    "expected_at",
    "arrived_at",
    "left_at",
    "occurs_at",
)
MIN_HOST_QUERY_LENGTH = 2
MAX_HOST_COUNT = 5


def get_day_start(tenant: Tenant, moment: datetime) -> datetime:
    local_moment = moment.astimezone(tenant.zone_info)
    return local_moment.replace(hour=0, minute=0, second=0, microsecond=0, fold=0)


def get_day_range(tenant: Tenant, moment: datetime) -> tuple[datetime, datetime]:
    """Return the local midnights around `moment`, 23 or 25 hours apart on a clock change."""
    day_start = get_day_start(tenant, moment)
    return day_start, day_start + timedelta(days=1)


def list_visible_visits(membership: Viewer) -> QuerySet[Visit]:
    return Visit.objects.filter(host_id=membership.id)


def list_visit_rows(membership: Membership) -> QuerySet[Any, Any]:
    return list_visible_visits(membership).values(*VISIT_COLUMNS)


def list_visits_between(membership: Membership, start: datetime, end: datetime) -> QuerySet[Visit]:
    return list_visible_visits(membership).filter(occurs_at__gte=start, occurs_at__lt=end)


def get_today_range() -> tuple[datetime, datetime]:
    return get_day_range(get_active_membership().tenant, timezone.now())


def list_visits_expected_today() -> QuerySet[Any]:
    return list_visible_visits(ACTIVE_MEMBERSHIP).filter(
        status=VisitStatus.EXPECTED,
        occurs_at__gte=LazyValue(lambda: get_today_range()[0], DateTimeField()),
        occurs_at__lt=LazyValue(lambda: get_today_range()[1], DateTimeField()),
    )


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
