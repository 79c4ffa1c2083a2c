from foyer.tenants.models.audience import AudienceModel, build_audience_filter
from foyer.tenants.models.membership import Group, Membership
from foyer.tenants.models.scoped import TenantManager, TenantModel
from foyer.tenants.models.tenant import PlatformKey, Tenant

__all__ = [
    "AudienceModel",
    "Group",
    "Membership",
    "PlatformKey",
    "Tenant",
    "TenantManager",
    "TenantModel",
    "build_audience_filter",
]
