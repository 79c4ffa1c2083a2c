from datetime import date

from django.utils.translation import gettext as _

from foyer.assets.models import Asset
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    join_details,
)
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class AssetParameters(Parameters, frozen=True):
    name: str
    tag: str
    due_back: date | None = None


def format_details(asset: AssetParameters, formatter: Formatter) -> str:
    if asset.due_back is None:
        return join_details(asset.tag, _("No return date"))
    day = formatter.format_day(asset.due_back)
    return join_details(asset.tag, _("Due back %(day)s") % {"day": day})


def render_assigned(asset: AssetParameters, formatter: Formatter) -> Message:
    title = _("Assigned to you: %(asset)s") % {"asset": asset.name}
    return Message(title, format_details(asset, formatter))


def render_due(asset: AssetParameters, formatter: Formatter) -> Message:
    title = _("Remember to return: %(asset)s") % {"asset": asset.name}
    return Message(title, format_details(asset, formatter))


ASSET_ASSIGNED = NotificationKind(
    name="asset_assigned",
    target_type=TargetType.ASSET,
    group=PreferenceGroup.REQUESTS,
    parameters_type=AssetParameters,
    render=render_assigned,
)
ASSET_DUE = NotificationKind(
    name="asset_due",
    target_type=TargetType.ASSET,
    group=PreferenceGroup.REQUESTS,
    parameters_type=AssetParameters,
    render=render_due,
)


def notify_assignee(asset: Asset, kind: NotificationKind[AssetParameters]) -> None:
    if asset.assignee_id is not None:
        parameters = AssetParameters(asset.name, asset.tag, asset.due_back)
        notify_members(Membership.objects.filter(id=asset.assignee_id), kind, asset.id, parameters)


def notify_asset_assigned(asset: Asset) -> None:
    notify_assignee(asset, ASSET_ASSIGNED)


def notify_asset_due(asset: Asset) -> None:
    notify_assignee(asset, ASSET_DUE)
