from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.accounts.models import DeviceSession, User
from foyer.core.errors import ConflictError, ForbiddenError
from foyer.core.words import fold_word, split_words
from foyer.core.writes import Values, lock_row, save_values
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.visits import notifications
from foyer.visits.models import OPEN_STATUSES, KioskDevice, Visit, VisitStatus
from foyer.visits.queries import get_day_range, list_hosts, list_visible_visits, list_visits_between
from foyer.visits.services import publish_visit_update


def require_administrator(user: User) -> Membership:
    administrator = Membership.objects.filter(
        user=user, role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    ).first()
    if administrator is None:
        raise ForbiddenError(
            "kiosk_admin_required", _("Only an administrator can switch the kiosk.")
        )
    return administrator


@transaction.atomic
def start_kiosk(user: User, device_session_id: UUID, name: str) -> KioskDevice:
    """Replace the administrator's device session, and its push token, with a kiosk device."""
    administrator = require_administrator(user)
    DeviceSession.objects.filter(id=device_session_id).delete()
    return save_values(KioskDevice(), {"name": name, "created_by": administrator})


@transaction.atomic
def update_kiosk_device(device_id: UUID, changes: Values) -> None:
    save_values(lock_row(KioskDevice.objects.all(), device_id), changes)


def revoke_kiosk_device(device_id: UUID) -> None:
    KioskDevice.objects.filter(id=device_id).delete()


def exit_kiosk(user: User, device_id: UUID) -> None:
    require_administrator(user)
    revoke_kiosk_device(device_id)


def normalize_visitor_name(name: str) -> str:
    return fold_word("".join(split_words(name))) or name


def lock_host(host_id: UUID) -> Membership:
    """Serialise the host's arrivals, so that concurrent confirmations create one walk-in."""
    hosts = list_hosts().select_related("tenant").select_for_update(no_key=True, of=["self"])
    host = hosts.filter(id=host_id).first()
    if host is None:
        raise ConflictError("host_unavailable", _("That person can no longer receive visitors."))
    return host


def lock_matching_visit(host: Membership, visitor_name: str, now: datetime) -> Visit | None:
    """Return today's open visit of `visitor_name`; of several, the one nearest to `now`."""
    day_range = get_day_range(host.tenant, now)
    open_visits = list_visits_between(host, *day_range).filter(status__in=OPEN_STATUSES)
    normalized_name = normalize_visitor_name(visitor_name)
    matches = [
        visit
        for visit in open_visits.select_for_update()
        if normalize_visitor_name(visit.visitor_name) == normalized_name
    ]
    return min(matches, key=lambda visit: abs(visit.occurs_at - now), default=None)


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
    now = timezone.now()
    visit = lock_matching_visit(host, visitor_name, now)
    if visit is None:
        visit, _is_created = get_or_create_by_client_id(
            list_visible_visits(host), client_id, host=host, visitor_name=visitor_name
        )
    if visit.status != VisitStatus.EXPECTED:
        return
    visit.status = VisitStatus.ARRIVED
    visit.arrived_at = now
    visit.company = visit.company or company
    visit.save(update_fields=["status", "arrived_at", "company"])
    KioskDevice.objects.filter(id=device.id).update(last_arrival_at=now)
    notifications.notify_visit_arrived(visit, device)
    publish_visit_update(visit)
