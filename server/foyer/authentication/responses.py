from datetime import datetime
from typing import Literal
from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.notifications.responses import UnreadEntryResponse
from foyer.tenants.responses import TenantResponse


class SignInStartResponse(ApiStruct):
    sign_in_id: UUID
    email_hint: str


class InviteCodeResponse(ApiStruct):
    is_own: bool
    email_hint: str


class UserResponse(ApiStruct):
    id: UUID
    email: str
    display_name: str


class DependantResponse(ApiStruct):
    """`id` is the dependant's membership id."""

    id: UUID
    name: str
    has_sign_in: bool
    deletion_due_at: datetime | None


class MembershipResponse(ApiStruct):
    id: UUID
    tenant_id: UUID
    role: Literal["member", "admin"]
    status: Literal["invited", "active"]
    tenant: TenantResponse
    unread_count: int
    unread_entries: list[UnreadEntryResponse] = []
    is_guardian_only: bool = False
    dependants: list[DependantResponse] = []


class AccountResponse(ApiStruct):
    user: UserResponse
    tenant: TenantResponse | None
    memberships: list[MembershipResponse]
    # When the earliest pending deletion request is due.
    deletion_due_at: datetime | None
