from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from foyer.assets import notifications
from foyer.assets.models import Asset
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership, Tenant

DUE_NOTIFICATION_PERIOD = timedelta(days=3)
# Local hours in which due notifications are sent, so that none arrives at night.
DUE_NOTIFICATION_HOURS = range(9, 21)


def publish_asset_update(asset: Asset) -> None:
    if asset.assignee_id is not None:
        publish_update(TargetType.ASSET, asset.id, [asset.assignee_id])


@transaction.atomic
def save_asset(asset: Asset) -> None:
    """Save `asset` and notify a new assignee. A new assignee or date gets its own reminder."""
    stored_asset = Asset.objects.select_for_update().filter(id=asset.id).first() or Asset()
    is_reassigned = asset.assignee_id != stored_asset.assignee_id
    if is_reassigned:
        asset.assigned_at = timezone.now() if asset.assignee_id else None
        asset.is_due_notified = False
    else:
        has_same_date = asset.due_back == stored_asset.due_back
        asset.assigned_at = stored_asset.assigned_at
        asset.is_due_notified = stored_asset.is_due_notified and has_same_date
    asset.save()
    publish_asset_update(asset)
    if is_reassigned:
        publish_asset_update(stored_asset)
        notifications.notify_asset_assigned(asset)


def return_asset(asset: Asset) -> None:
    asset.assignee = None
    asset.due_back = None
    save_asset(asset)


@transaction.atomic
def delete_asset(asset: Asset) -> None:
    publish_asset_update(asset)
    asset.delete()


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
