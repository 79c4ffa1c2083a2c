"""Creating an organisation and changing its settings."""

from typing import IO

from django.db import transaction

from foyer.core.writes import (
    Values,
    attribute_errors_to,
    require_field_names,
    save_values,
)
from foyer.events.services import realign_all_day_events
from foyer.members.invitations import Invitee, invite_member
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_tenant_change
from foyer.tenants.models import Tenant
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import lock_active_tenant, remove_tenant_logo, set_tenant_logo

SETTING_FIELDS = (
    "name",
    "primary_color",
    "time_zone",
    "language",
    "enabled_modules",
    "shows_attendees",
    "notification_retention_days",
    "visit_retention_days",
    "done_task_retention_days",
)


def create_tenant(name: str, time_zone: str, administrator: Invitee) -> Tenant:
    """Create an organisation and invite `administrator`. Raises ValidationError."""
    tenant = Tenant(name=name, time_zone=time_zone)
    tenant.full_clean()
    with activate_tenant(tenant.id), transaction.atomic():
        tenant.save()
        invite_member(administrator)
    return tenant


@transaction.atomic
def update_active_tenant(
    changes: Values, *, logo_file: IO[bytes] | None = None, should_remove_logo: bool = False
) -> None:
    require_field_names(changes, SETTING_FIELDS)
    tenant = lock_active_tenant()
    previous_zone = tenant.zone_info
    previous_modules = set(tenant.enabled_modules)
    save_values(tenant, changes)
    if tenant.zone_info != previous_zone:
        realign_all_day_events(previous_zone, tenant.zone_info)
    if logo_file:
        with attribute_errors_to("logo_file"):
            set_tenant_logo(tenant, logo_file)
    elif should_remove_logo:
        remove_tenant_logo(tenant)
    publish_tenant_change()
    if previous_modules - set(tenant.enabled_modules):
        publish_withdrawal(None)
