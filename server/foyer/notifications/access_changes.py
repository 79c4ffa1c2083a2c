"""Signals to open apps that what their member can see has changed."""

from collections.abc import Collection
from uuid import UUID

from foyer.notifications.frames import TenantFrame, WithdrawalFrame
from foyer.notifications.live import publish_frame
from foyer.tenants.participation import include_guardians
from foyer.tenants.scope import get_active_tenant_id


def publish_withdrawal(row_id: UUID | None, membership_ids: Collection[UUID] | None = None) -> None:
    """After commit, have the apps that cache `row_id` (None: any row) check that it is visible.

    Call it for each write that can hide a row. `membership_ids=None` is the whole tenant.
    """
    publish_frame(WithdrawalFrame(get_active_tenant_id(), row_id), membership_ids)


def publish_access_change(membership_ids: Collection[UUID]) -> None:
    """After commit, have the members' and their guardians' apps refetch and check their caches."""
    recipient_ids = include_guardians(membership_ids)
    publish_frame(TenantFrame(get_active_tenant_id()), recipient_ids)
    publish_withdrawal(None, recipient_ids)
