"""Tells open apps that what their member can see has changed."""

from collections.abc import Collection
from uuid import UUID

from foyer.notifications.frames import TenantFrame, WithdrawalFrame
from foyer.notifications.live import publish_frame
from foyer.tenants.models import AudienceModel
from foyer.tenants.scope import activate_tenant, get_active_tenant_id


def publish_access_change(membership_ids: Collection[UUID]) -> None:
    """After commit, have the apps of `membership_ids` refetch and check all that they cache."""
    tenant_id = get_active_tenant_id()
    publish_frame(TenantFrame(tenant_id), membership_ids)
    publish_frame(WithdrawalFrame(tenant_id, id=None), membership_ids)


def publish_withdrawal(row: AudienceModel) -> None:
    """After commit, have the apps that cache `row` check it. Needs no scope."""
    with activate_tenant(row.tenant_id):
        publish_frame(WithdrawalFrame(row.tenant_id, row.id), membership_ids=None)
