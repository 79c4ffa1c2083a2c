"""Matches what a visitor types at the kiosk to a visit, and records the arrival or departure."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.words import fold_word, split_words
from foyer.core.writes import assign_values
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.visits import notifications
from foyer.visits.models import KioskDevice, Visit, VisitStatus
from foyer.visits.queries import (
    list_hosts,
    list_visible_visits,
    list_visits_expected_today,
)
from foyer.visits.services import mark_arrived, mark_left

# The same details within this period are a repeat, such as a retry after a lost response.
REPEAT_PERIOD = timedelta(minutes=5)
# A visit that is expected later than this is not what a repeat refers to.
EARLY_ARRIVAL_PERIOD = timedelta(hours=1)


def fold_words(text: str | None) -> list[str]:
    return [fold_word(word) for word in split_words(text or "")]


def normalize_name(name: str | None) -> str | None:
    return "".join(fold_words(name)) or name


def is_compatible_company(company: str | None, other_company: str | None) -> bool:
    """Either may omit words of the other, such as "Ltd", or be blank."""
    words, other_words = set(fold_words(company)), set(fold_words(other_company))
    is_same = normalize_name(company) == normalize_name(other_company)
    return is_same or words <= other_words or other_words <= words


def filter_by_visitor(visits: Iterable[Visit], name: str, company: str | None) -> list[Visit]:
    return [
        visit
        for visit in visits
        if normalize_name(visit.visitor_name) == normalize_name(name)
        and is_compatible_company(visit.company, company)
    ]


def prefer_same_company(visits: list[Visit], company: str | None) -> list[Visit]:
    matches = [
        visit for visit in visits if normalize_name(visit.company) == normalize_name(company)
    ]
    return matches or visits


def lock_host(host_id: UUID) -> Membership:
    """Serialise the host's arrivals, so that concurrent confirmations create one walk-in."""
    hosts = list_hosts().select_related("tenant").select_for_update(no_key=True, of=["self"])
    host = hosts.filter(id=host_id).first()
    if host is None:
        raise ConflictError("host_unavailable", _("That person can no longer receive visitors."))
    return host


def get_match_rank(visit: Visit, now: datetime) -> tuple[bool, bool, timedelta]:
    """Sort visits that are due first, then a recent arrival, then visits later in the day."""
    is_later = visit.occurs_at > now + EARLY_ARRIVAL_PERIOD
    return is_later, visit.status == VisitStatus.ARRIVED, abs(visit.occurs_at - now)


def lock_matching_visit(
    host: Membership, visitor_name: str, company: str | None, now: datetime
) -> Visit | None:
    recent_arrivals = list_visible_visits(host).filter(
        status=VisitStatus.ARRIVED, occurs_at__gte=now - REPEAT_PERIOD
    )
    visits = (list_visits_expected_today(host, now) | recent_arrivals).order_by("id")
    matches = filter_by_visitor(visits.select_for_update(), visitor_name, company)
    if company:
        matches = prefer_same_company(matches, company)
    return min(matches, key=lambda visit: get_match_rank(visit, now), default=None)


@transaction.atomic
def register_arrival(
    device: KioskDevice,
    host_id: UUID,
    visitor_name: str,
    company: str | None = None,
    client_id: UUID | None = None,
) -> None:
    """Mark today's pre-registration as arrived, or else a new walk-in. A visit arrives once."""
    host = lock_host(host_id)
    assign_values(Visit(host=host), {"visitor_name": visitor_name, "company": company})
    now = timezone.now()
    visit = lock_matching_visit(host, visitor_name, company, now)
    if visit is None:
        visit, _is_created = get_or_create_by_client_id(
            list_visible_visits(host), client_id, host=host, visitor_name=visitor_name
        )
        if visit.visitor_name != visitor_name:
            raise ConflictError("id_conflict", f"id={client_id} belongs to another visitor.")
    if visit.status != VisitStatus.EXPECTED:
        return
    visit.company = visit.company or company
    mark_arrived(visit)
    KioskDevice.objects.filter(id=device.id).update(last_arrival_at=now)
    notifications.notify_visit_arrived(visit, device)


@transaction.atomic
def register_departure(
    visitor_name: str, company: str | None = None, host_id: UUID | None = None
) -> None:
    """Sign out one visitor. Open visits with one name, company and host are the same person's."""
    now = timezone.now()
    has_just_left = Q(occurs_at__gte=now - timedelta(days=1), left_at__gte=now - REPEAT_PERIOD)
    visits = Visit.objects.filter(Q(status=VisitStatus.ARRIVED) | has_just_left).order_by("id")
    matches = filter_by_visitor(visits.select_for_update(), visitor_name, company)
    if host_id:
        # The kiosk asks for the host and the company together, so a blank company is an answer.
        host_visits = [visit for visit in matches if visit.host_id == host_id]
        matches = prefer_same_company(host_visits, company)
    if not matches:
        raise ConflictError("visitor_not_on_site", _("Nobody of that name is checked in."))
    if len({(normalize_name(visit.company), visit.host_id) for visit in matches}) > 1:
        raise ConflictError("visitor_ambiguous", _("More than one visitor has that name."))
    for visit in matches:
        if visit.status == VisitStatus.ARRIVED:
            mark_left(visit)
