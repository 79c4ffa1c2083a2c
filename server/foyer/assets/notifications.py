from datetime import date

from django.utils.dateformat import format as format_date

from foyer.assets.models import Asset
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members


def format_due_date(due_back: date | None) -> str:
    return f"Due back {format_date(due_back, 'l j F')}" if due_back else "No return date"


def notify_assignee(asset: Asset, kind: NotificationKind, title: str) -> None:
    if asset.assignee_id is not None:
        body = f"{asset.tag} · {format_due_date(asset.due_back)}"
        notify_members([asset.assignee_id], kind=kind, target_id=asset.id, title=title, body=body)


def notify_asset_assigned(asset: Asset) -> None:
    notify_assignee(asset, NotificationKind.ASSET_ASSIGNED, f"Assigned to you: {asset.name}")


def notify_asset_due(asset: Asset) -> None:
    notify_assignee(asset, NotificationKind.ASSET_DUE, f"Remember to return: {asset.name}")
