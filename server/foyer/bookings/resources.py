"""Services for resources and closures.

A change that would cancel bookings raises BookingConflictError, until it is repeated with that
error's digest as `confirmed_digest`.
"""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from foyer.bookings import conflicts
from foyer.bookings.models import Booking, Closure, Resource
from foyer.bookings.queries import list_current_resources
from foyer.bookings.services import announce_move, cancel_bookings_as_admin
from foyer.core.writes import Values, lock_row, save_values
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.modules import TargetType


def cancel_conflicts(
    bookings: Sequence[Booking], confirmed_digest: str, closure_reason: str = ""
) -> None:
    conflicts.require_confirmation(bookings, confirmed_digest)
    booking_ids = [booking.id for booking in bookings]
    cancel_bookings_as_admin(Booking.objects.filter(id__in=booking_ids), closure_reason)


@transaction.atomic
def create_resource(values: Values) -> Resource:
    resource = save_values(Resource(), values)
    publish_update(TargetType.RESOURCE, resource.id)
    return resource


@transaction.atomic
def update_resource(resource_id: UUID, changes: Values, confirmed_digest: str = "") -> None:
    """A new slot length, horizon or limit per member applies only to new bookings."""
    resource = lock_row(Resource.objects.all(), resource_id)
    previous_site_id = resource.site_id
    save_values(resource, changes)
    bookings = conflicts.list_resource_conflicts(resource, changes, timezone.now())
    cancel_conflicts(bookings, confirmed_digest)
    if resource.site_id != previous_site_id:
        announce_move(resource.bookings.all())
    if "audience_group_ids" in changes:
        publish_withdrawal(resource_id)
    publish_update(TargetType.RESOURCE, resource_id)


@transaction.atomic
def delete_resource(resource_id: UUID) -> None:
    """Archive a resource that has ever been booked, and cancel its unfinished bookings."""
    resource = lock_row(Resource.objects.all(), resource_id)
    publish_update(TargetType.RESOURCE, resource_id)
    publish_withdrawal(resource_id)
    if not resource.bookings.exists():
        resource.delete()
        return
    cancel_bookings_as_admin(resource.bookings.all())
    resource.archived_at = resource.archived_at or timezone.now()
    resource.save(update_fields=["archived_at"])


@transaction.atomic
def restore_resource(resource_id: UUID) -> None:
    Resource.objects.filter(id=resource_id).update(archived_at=None)
    publish_update(TargetType.RESOURCE, resource_id)


def lock_closed_resources(*resource_ids: UUID | None) -> list[UUID]:
    """Lock and return what closures with these `resource_ids` close. None stands for all."""
    resources = list_current_resources().order_by("id").select_for_update(no_key=True)
    if None not in resource_ids:
        resources = resources.filter(id__in=resource_ids)
    return list(resources.values_list("id", flat=True))


def save_closure(closure: Closure, values: Values, confirmed_digest: str) -> Closure:
    previous_ids = [] if closure._state.adding else [closure.resource_id]
    save_values(closure, values)
    # With the locks held, no booking can be made between finding the conflicts and commit.
    for resource_id in lock_closed_resources(closure.resource_id, *previous_ids):
        publish_update(TargetType.RESOURCE, resource_id)
    bookings = conflicts.list_closure_conflicts(closure, timezone.now())
    cancel_conflicts(bookings, confirmed_digest, closure.reason)
    return closure


@transaction.atomic
def create_closure(values: Values, confirmed_digest: str = "") -> Closure:
    return save_closure(Closure(), values, confirmed_digest)


@transaction.atomic
def update_closure(closure_id: UUID, changes: Values, confirmed_digest: str = "") -> None:
    save_closure(lock_row(Closure.objects.all(), closure_id), changes, confirmed_digest)


@transaction.atomic
def delete_closure(closure_id: UUID) -> None:
    closure = lock_row(Closure.objects.all(), closure_id)
    for resource_id in lock_closed_resources(closure.resource_id):
        publish_update(TargetType.RESOURCE, resource_id)
    closure.delete()
