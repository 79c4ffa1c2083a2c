from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from foyer.assets import notifications
from foyer.assets.models import Asset
from foyer.core.writes import Values, apply_values, delete_row, lock_row, save_row, save_values
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import TargetType

DUE_NOTIFICATION_PERIOD = timedelta(days=3)
# Local hours in which due notifications are sent, so that none arrives at night.
DUE_NOTIFICATION_HOURS = range(9, 21)


def publish_asset_update(asset_id: UUID, assignee_id: UUID | None) -> None:
    if assignee_id is not None:
        publish_update(TargetType.ASSET, asset_id, [assignee_id])


def record_assignment(asset: Asset) -> None:
    """Date the change of `asset.assignee` and notify the new assignee, if there is one."""
    asset.assigned_at = timezone.now() if asset.assignee_id else None
    asset.is_due_notified = False
    asset.save(update_fields=["assigned_at", "is_due_notified"])
    publish_asset_update(asset.id, asset.assignee_id)
    notifications.notify_asset_assigned(asset)


@transaction.atomic
def create_asset(values: Values) -> Asset:
    asset = save_values(Asset(), values)
    record_assignment(asset)
    return asset


@transaction.atomic
def update_asset(asset_id: UUID, changes: Values) -> None:
    """A new `assignee` or `due_back` gets its own due notification."""
    asset = lock_row(Asset.objects.all(), asset_id)
    previous_assignee_id, previous_due_back = asset.assignee_id, asset.due_back
    apply_values(asset, changes)
    if asset.due_back != previous_due_back:
        asset.is_due_notified = False
    save_row(asset)
    publish_asset_update(asset_id, previous_assignee_id)
    if asset.assignee_id != previous_assignee_id:
        record_assignment(asset)


def return_asset(asset_id: UUID) -> None:
    update_asset(asset_id, {"assignee": None, "due_back": None})


@transaction.atomic
def delete_asset(asset_id: UUID) -> None:
    asset = lock_row(Asset.objects.all(), asset_id)
    delete_row(asset)
    publish_asset_update(asset_id, asset.assignee_id)


@transaction.atomic
def notify_due_assets(tenant: Tenant) -> None:
    local_time = timezone.localtime(timezone=tenant.zone_info)
    if local_time.hour not in DUE_NOTIFICATION_HOURS:
        return
    due_assets = Asset.objects.select_for_update(of=["self"], skip_locked=True).filter(
        is_due_notified=False,
        due_back__lte=local_time.date() + DUE_NOTIFICATION_PERIOD,
        assignee__status=Membership.Status.ACTIVE,
    )
    for asset in due_assets:
        notifications.notify_asset_due(asset)
        asset.is_due_notified = True
        asset.save(update_fields=["is_due_notified"])
