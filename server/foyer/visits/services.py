from datetime import datetime, timedelta
from uuid import UUID

from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, apply_values, lock_row, require_field_names, save_values
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.notifications.services import delete_target_notifications
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import TargetType
from foyer.visits.models import OPEN_STATUSES, Visit, VisitStatus
from foyer.visits.queries import get_day_start, list_hosts, list_visible_visits

HOST_EDITABLE_FIELDS = ("visitor_name", "company", "expected_at")
# Keeps an evening's visitor who has not signed out on the roll call until the morning.
MIN_ON_SITE_DURATION = timedelta(hours=12)


def publish_visit_update(visit: Visit) -> None:
    publish_update(TargetType.VISIT, visit.id, [visit.host_id])


def validate_expected_at(tenant: Tenant, expected_at: datetime | None) -> None:
    if expected_at is not None and expected_at < get_day_start(tenant, timezone.now()):
        raise ValidationError({"expectedAt": _("Choose today or a later day.")})


def lock_expected_visit(host: Membership, visit_id: UUID) -> Visit:
    visit = lock_row(list_visible_visits(host), visit_id)
    if visit.status != VisitStatus.EXPECTED:
        raise ConflictError("visit_not_expected", _("This visit can no longer be changed."))
    return visit


@transaction.atomic
def create_visit(host: Membership, values: Values, client_id: UUID | None = None) -> Visit:
    if not list_hosts().filter(id=host.id).exists():
        raise PermissionDenied(_("Only members can receive visitors."))
    require_field_names(values, HOST_EDITABLE_FIELDS)
    apply_values(Visit(host=host), values)
    validate_expected_at(host.tenant, values.get("expected_at"))
    visit, _is_created = get_or_create_by_client_id(
        list_visible_visits(host), client_id, host=host, **values
    )
    publish_visit_update(visit)
    return visit


@transaction.atomic
def update_visit(host: Membership, visit_id: UUID, changes: Values) -> None:
    visit = lock_expected_visit(host, visit_id)
    require_field_names(changes, HOST_EDITABLE_FIELDS)
    validate_expected_at(host.tenant, changes.get("expected_at"))
    save_values(visit, changes)
    publish_visit_update(visit)


@transaction.atomic
def cancel_visit(host: Membership, visit_id: UUID) -> None:
    visit = lock_expected_visit(host, visit_id)
    publish_visit_update(visit)
    visit.delete()


@transaction.atomic
def delete_visit(visit_id: UUID) -> None:
    """Delete a visit of any status, and the host's notification, which names the visitor."""
    visit = lock_row(Visit.objects.all(), visit_id)
    delete_target_notifications([visit.id])
    publish_visit_update(visit)
    publish_withdrawal(visit.id, [visit.host_id])
    visit.delete()


def mark_arrived(visit: Visit) -> None:
    """The caller holds the lock of `visit`, which is expected."""
    visit.status = VisitStatus.ARRIVED
    visit.arrived_at = timezone.now()
    visit.save()
    publish_visit_update(visit)


def mark_left(visit: Visit) -> None:
    """The caller holds the lock of `visit`, which has arrived."""
    visit.status = VisitStatus.LEFT
    visit.left_at = timezone.now()
    visit.save()
    publish_visit_update(visit)


@transaction.atomic
def record_arrival(host: Membership, visit_id: UUID) -> None:
    """The host's own confirmation, for a guest whom the kiosk did not match."""
    if lock_row(list_visible_visits(host), visit_id).status != VisitStatus.ARRIVED:
        mark_arrived(lock_expected_visit(host, visit_id))


@transaction.atomic
def record_departure(host: Membership, visit_id: UUID) -> None:
    visit = lock_row(list_visible_visits(host), visit_id)
    if visit.status == VisitStatus.EXPECTED:
        raise ConflictError("visit_not_arrived", _("This guest has not arrived yet."))
    if visit.status == VisitStatus.ARRIVED:
        mark_left(visit)


def close_past_visits(tenant: Tenant) -> None:
    """Close the open visits of days before today in the zone of `tenant`."""
    now = timezone.now()
    day_start = get_day_start(tenant, now)
    past_visits = Visit.objects.filter(status__in=OPEN_STATUSES, occurs_at__lt=day_start)
    past_visits.exclude(arrived_at__gt=now - MIN_ON_SITE_DURATION).update(status=VisitStatus.LEFT)
