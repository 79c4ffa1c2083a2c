from django.utils.translation import gettext as _

from foyer.files.models import FileItem
from foyer.notifications.kinds import Message, NotificationKind, Parameters, PreferenceGroup
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class FileParameters(Parameters, frozen=True):
    name: str
    is_update: bool = False


def render_published(file: FileParameters, formatter: Formatter) -> Message:
    body = _("This file was updated.") if file.is_update else _("A file was shared with you.")
    return Message(file.name, body)


FILE_PUBLISHED = NotificationKind(
    name="file_published",
    target_type=TargetType.FILE,
    group=PreferenceGroup.CONTENT,
    parameters_type=FileParameters,
    render=render_published,
)


def notify_file_published(file_item: FileItem) -> None:
    members = file_item.list_audience_memberships()
    folder = file_item.folder
    while folder is not None:
        members &= folder.list_audience_memberships()
        folder = folder.parent
    parameters = FileParameters(file_item.name, is_update=file_item.version > 1)
    notify_members(members, FILE_PUBLISHED, file_item.id, parameters)
