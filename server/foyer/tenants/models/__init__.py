from foyer.tenants.models.audience import AudienceModel, build_audience_filter, build_member_filter
from foyer.tenants.models.membership import Group, Guardianship, Membership
from foyer.tenants.models.scoped import TenantManager, TenantModel
from foyer.tenants.models.tenant import Language, PlatformKey, Tenant
from foyer.tenants.models.viewer import (
    ACTIVE_MEMBERSHIP,
    Viewer,
    activate_membership,
    get_active_membership,
)

__all__ = [
    "ACTIVE_MEMBERSHIP",
    "AudienceModel",
    "Group",
    "Guardianship",
    "Language",
    "Membership",
    "PlatformKey",
    "Tenant",
    "TenantManager",
    "TenantModel",
    "Viewer",
    "activate_membership",
    "build_audience_filter",
    "build_member_filter",
    "get_active_membership",
]
