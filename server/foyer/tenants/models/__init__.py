from foyer.tenants.models.audience import (
    AudienceModel,
    build_audience_filter,
    build_member_filter,
    build_own_audience_filter,
    build_participant_filter,
)
from foyer.tenants.models.membership import IS_INVITED, Group, Guardianship, Leadership, Membership
from foyer.tenants.models.scoped import TenantManager, TenantModel
from foyer.tenants.models.tenant import Language, PlatformKey, Tenant

__all__ = [
    "IS_INVITED",
    "AudienceModel",
    "Group",
    "Guardianship",
    "Language",
    "Leadership",
    "Membership",
    "PlatformKey",
    "Tenant",
    "TenantManager",
    "TenantModel",
    "build_audience_filter",
    "build_member_filter",
    "build_own_audience_filter",
    "build_participant_filter",
]
