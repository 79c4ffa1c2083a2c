from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.privacy.models import DeletionRequest, DeletionStatus
from foyer.tenants.responses import TenantResponse


class DeletionResponse(ApiStruct):
    id: UUID
    tenant_id: UUID | None
    tenant_name: str | None
    status: DeletionStatus
    requested_at: datetime
    completes_at: datetime
    is_postponed: bool


class DeletionPage(Page):
    results: list[DeletionResponse]
    # Organisations that the user has left and that still hold their data.
    former_tenants: list[TenantResponse]


def build_deletion_response(request: DeletionRequest) -> DeletionResponse:
    return DeletionResponse(
        id=request.id,
        tenant_id=request.tenant_id,
        tenant_name=request.tenant.name if request.tenant else None,
        status=DeletionStatus(request.status),
        requested_at=request.requested_at,
        completes_at=request.completes_at,
        is_postponed=request.is_postponed,
    )
