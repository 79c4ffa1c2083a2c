from uuid import UUID

from foyer.core.responses import ApiStruct


class EmailChangeResponse(ApiStruct):
    change_id: UUID
    email: str
