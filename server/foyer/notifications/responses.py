from uuid import UUID

from foyer.core.responses import ApiStruct


class UnreadEntryResponse(ApiStruct):
    """One of the newest unread notifications. The app marks it read when it shows the target."""

    id: UUID
    target_type: str
    target_id: UUID
