from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.tenants.responses import TenantResponse


class KioskStartResponse(ApiStruct):
    device_id: UUID
    kiosk_token: str
    tenant: TenantResponse


class KioskStatusResponse(ApiStruct):
    tenant: TenantResponse


class HostResponse(ApiStruct, omit_defaults=True):
    """`detail` is present only where it tells hosts of one name apart."""

    id: UUID
    display_name: str
    detail: str = ""


class HostList(ApiStruct):
    results: list[HostResponse]
    has_more: bool


class ArrivalResponse(ApiStruct):
    """Holds nothing of the visit. `tenant` keeps the kiosk's branding current."""

    tenant: TenantResponse
