from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from foyer.core.errors import ConflictError
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership, Tenant
from foyer.visits.models import OPEN_STATUSES, Visit, VisitStatus
from foyer.visits.queries import get_day_start, list_visible_visits


def publish_visit_update(visit: Visit) -> None:
    publish_update(TargetType.VISIT, visit.id, [visit.host_id])


def validate_expected_at(tenant: Tenant, expected_at: datetime | None) -> None:
    if expected_at is not None and expected_at < get_day_start(tenant, timezone.now()):
        raise ValidationError({"expectedAt": "Choose today or a later day."})


def lock_visit(host: Membership, visit_id: UUID) -> Visit:
    return get_object_or_404(list_visible_visits(host).select_for_update(), id=visit_id)


def lock_expected_visit(host: Membership, visit_id: UUID) -> Visit:
    visit = lock_visit(host, visit_id)
    if visit.status != VisitStatus.EXPECTED:
        raise ConflictError("visit_not_expected", "This visit can no longer be changed.")
    return visit


@transaction.atomic
def create_visit(host: Membership, client_id: UUID | None = None, **values: Any) -> Visit:
    validate_expected_at(host.tenant, values.get("expected_at"))
    visit, _ = get_or_create_by_client_id(list_visible_visits(host), client_id, host=host, **values)
    publish_visit_update(visit)
    return visit


@transaction.atomic
def update_visit(host: Membership, visit_id: UUID, **values: Any) -> None:
    visit = lock_expected_visit(host, visit_id)
    validate_expected_at(host.tenant, values.get("expected_at"))
    Visit.objects.filter(id=visit.id).update(**values)
    publish_visit_update(visit)


@transaction.atomic
def cancel_visit(host: Membership, visit_id: UUID) -> None:
    visit = lock_expected_visit(host, visit_id)
    publish_visit_update(visit)
    visit.delete()


@transaction.atomic
def record_departure(host: Membership, visit_id: UUID) -> None:
    visit = lock_visit(host, visit_id)
    if visit.status == VisitStatus.EXPECTED:
        raise ConflictError("visit_not_arrived", "This guest has not arrived yet.")
    if visit.status == VisitStatus.ARRIVED:
        visit.status = VisitStatus.LEFT
        visit.left_at = timezone.now()
        visit.save(update_fields=["status", "left_at"])
        publish_visit_update(visit)


def close_past_visits(tenant: Tenant) -> None:
    """Close the open visits of days before today in the zone of `tenant`."""
    day_start = get_day_start(tenant, timezone.now())
    past_visits = Visit.objects.filter(status__in=OPEN_STATUSES, occurs_at__lt=day_start)
    past_visits.update(status=VisitStatus.LEFT)
