from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.tenants.responses import TenantResponse


class KioskStartResponse(ApiStruct):
    device_id: UUID
    kiosk_token: str
    tenant: TenantResponse


class HostResponse(ApiStruct):
    id: UUID
    display_name: str


class HostList(ApiStruct):
    results: list[HostResponse]


class ArrivalResponse(ApiStruct):
    """Holds nothing of the visit. `tenant` keeps the kiosk's branding current."""

    tenant: TenantResponse
