from foyer.files.models import FileItem
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members


def notify_file_published(file_item: FileItem) -> None:
    memberships = file_item.list_audience_memberships()
    folder = file_item.folder
    while folder is not None:
        memberships &= folder.list_audience_memberships()
        folder = folder.parent
    notify_members(
        memberships.values_list("id", flat=True),
        kind=NotificationKind.FILE_PUBLISHED,
        target_id=file_item.id,
        title=file_item.name,
        body="A file was shared with you." if file_item.version == 1 else "This file was updated.",
    )
