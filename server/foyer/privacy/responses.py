from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.privacy.models import DeletionRequest, DeletionStatus


class DeletionResponse(ApiStruct):
    id: UUID
    tenant_id: UUID | None
    tenant_name: str | None
    status: DeletionStatus
    requested_at: datetime
    completes_at: datetime


class DeletionPage(Page):
    results: list[DeletionResponse]


def build_deletion_response(request: DeletionRequest) -> DeletionResponse:
    return DeletionResponse(
        id=request.id,
        tenant_id=request.tenant_id,
        tenant_name=request.tenant.name if request.tenant else None,
        status=DeletionStatus(request.status),
        requested_at=request.requested_at,
        completes_at=request.completes_at,
    )
