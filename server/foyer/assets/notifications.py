from datetime import date
from uuid import UUID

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
from foyer.tenants.modules import TargetType
from foyer.tenants.queries import list_active_members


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


def render_due_changed(asset: AssetParameters, formatter: Formatter) -> Message:
    title = _("Return date changed: %(asset)s") % {"asset": asset.name}
    return Message(title, format_details(asset, formatter))


def render_unassigned(asset: AssetParameters, formatter: Formatter) -> Message:
    return Message(_("No longer assigned to you: %(asset)s") % {"asset": asset.name}, asset.tag)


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
ASSET_DUE_CHANGED = NotificationKind(
    name="asset_due_changed",
    target_type=TargetType.ASSET,
    group=PreferenceGroup.REQUESTS,
    parameters_type=AssetParameters,
    render=render_due_changed,
    has_email_fallback=True,
)
ASSET_UNASSIGNED = NotificationKind(
    name="asset_unassigned",
    target_type=TargetType.ASSET,
    group=PreferenceGroup.REQUESTS,
    parameters_type=AssetParameters,
    render=render_unassigned,
    is_cancellation=True,
)


def notify_member(
    membership_id: UUID, asset: Asset, kind: NotificationKind[AssetParameters]
) -> None:
    members = list_active_members([membership_id])
    notify_members(members, kind, asset.id, AssetParameters(asset.name, asset.tag, asset.due_back))
