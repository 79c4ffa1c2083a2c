from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.tenants.models import Tenant
from foyer.tenants.modules import Module


class FamilyMemberResponse(ApiStruct):
    """The reader or one of their dependants."""

    membership_id: UUID
    name: str


class TenantResponse(ApiStruct):
    id: UUID
    name: str
    logo_url: str | None
    primary_color: str
    enabled_modules: list[Module]
    time_zone: str
    language: str


def build_tenant_response(tenant: Tenant) -> TenantResponse:
    return TenantResponse(
        id=tenant.id,
        name=tenant.name,
        logo_url=tenant.logo_url,
        primary_color=tenant.primary_color,
        enabled_modules=[module for module in Module if tenant.has_module(module)],
        time_zone=tenant.time_zone,
        language=tenant.language,
    )
