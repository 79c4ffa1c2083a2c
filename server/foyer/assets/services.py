from datetime import date, timedelta
from typing import cast
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from foyer.assets import notifications
from foyer.assets.models import Asset
from foyer.core.writes import Values, apply_values, delete_row, lock_row, save_row, save_values
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import include_guardians

DUE_NOTIFICATION_PERIOD = timedelta(days=3)
# Local hours in which due notifications are sent, so that none arrives at night.
DUE_NOTIFICATION_HOURS = range(9, 21)


def publish_asset_update(asset: Asset, assignee_id: UUID) -> None:
    publish_update(TargetType.ASSET, asset.id, include_guardians([assignee_id]))


def start_assignment(asset: Asset, assignee_id: UUID) -> None:
    asset.assigned_at = asset.assignments.create(membership_id=assignee_id).assigned_at
    asset.save(update_fields=["assigned_at"])
    publish_asset_update(asset, assignee_id)
    notifications.notify_member(assignee_id, asset, notifications.ASSET_ASSIGNED)


def end_assignment(asset: Asset, assignee_id: UUID) -> None:
    asset.assignments.filter(returned_at=None).update(returned_at=timezone.now())
    asset.assigned_at = None
    asset.save(update_fields=["assigned_at"])
    publish_asset_update(asset, assignee_id)
    notifications.notify_member(assignee_id, asset, notifications.ASSET_UNASSIGNED)
    publish_withdrawal(asset.id, list(include_guardians([assignee_id])))


@transaction.atomic
def create_asset(values: Values) -> Asset:
    asset = save_values(Asset(), values)
    if asset.assignee_id:
        start_assignment(asset, asset.assignee_id)
    return asset


@transaction.atomic
def update_asset(asset_id: UUID, changes: Values) -> None:
    """A new `assignee` or `due_back` gets its own due notification."""
    asset = lock_row(Asset.objects.all(), asset_id)
    previous_assignee_id, previous_due_back = asset.assignee_id, asset.due_back
    apply_values(asset, changes)
    if (asset.assignee_id, asset.due_back) != (previous_assignee_id, previous_due_back):
        asset.is_due_notified = False
    save_row(asset)
    if asset.assignee_id != previous_assignee_id:
        if previous_assignee_id:
            end_assignment(asset, previous_assignee_id)
        if asset.assignee_id:
            start_assignment(asset, asset.assignee_id)
    elif asset.assignee_id:
        publish_asset_update(asset, asset.assignee_id)
        if asset.due_back != previous_due_back:
            notifications.notify_member(asset.assignee_id, asset, notifications.ASSET_DUE_CHANGED)


def return_asset(asset_id: UUID) -> None:
    update_asset(asset_id, {"assignee": None, "due_back": None})


@transaction.atomic
def delete_asset(asset_id: UUID) -> None:
    asset = lock_row(Asset.objects.all(), asset_id)
    if asset.assignee_id:
        end_assignment(asset, asset.assignee_id)
    delete_row(asset)


def build_due_filter(today: date) -> Q:
    return Q(
        is_due_notified=False,
        due_back__lte=today + DUE_NOTIFICATION_PERIOD,
        assignee__status=Membership.Status.ACTIVE,
    )


@transaction.atomic
def notify_due_assets(tenant: Tenant) -> None:
    local_time = timezone.localtime(timezone=tenant.zone_info)
    if local_time.hour not in DUE_NOTIFICATION_HOURS:
        return
    due_assets = Asset.objects.select_for_update(of=["self"], skip_locked=True).filter(
        build_due_filter(local_time.date())
    )
    for asset in due_assets:
        notifications.notify_member(cast(UUID, asset.assignee_id), asset, notifications.ASSET_DUE)
        asset.is_due_notified = True
        asset.save(update_fields=["is_due_notified"])
