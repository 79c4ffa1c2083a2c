from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.accounts.models import DeviceSession, User
from foyer.core.errors import ForbiddenError, RateLimitError
from foyer.core.writes import Values, lock_row, save_values
from foyer.tenants.models import Membership
from foyer.tenants.participation import lock_memberships
from foyer.visits.models import KioskDevice

# A queue of visitors needs about 20 lookups a minute.
MAX_LOOKUP_COUNT = 60
LOOKUP_PERIOD = timedelta(minutes=2)


def require_administrator(user: User) -> Membership:
    administrator = Membership.objects.filter(
        user=user, role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    ).first()
    if administrator is None:
        raise ForbiddenError(
            "kiosk_admin_required", _("Only an administrator can switch the kiosk.")
        )
    return administrator


@transaction.atomic
def start_kiosk(
    user: User, device_session_id: UUID, name: str, should_keep_session: bool = False
) -> KioskDevice:
    """Return the kiosk of `device_session_id`, which the first call creates.

    Without `should_keep_session`, also delete that session and its push token.
    """
    administrator = require_administrator(user)
    # Lock the membership so that concurrent calls find each other's kiosk.
    lock_memberships([administrator.id])
    if not should_keep_session:
        DeviceSession.objects.filter(id=device_session_id).delete()
    device = KioskDevice.objects.filter(device_session_id=device_session_id).first()
    if device is None:
        device = KioskDevice(device_session_id=device_session_id)
    return save_values(device, {"name": name, "created_by": administrator})


@transaction.atomic
def update_kiosk_device(device_id: UUID, changes: Values) -> None:
    save_values(lock_row(KioskDevice.objects.all(), device_id), changes)


def revoke_kiosk_device(device_id: UUID) -> None:
    KioskDevice.objects.filter(id=device_id).delete()


def exit_kiosk(user: User, device_id: UUID) -> None:
    require_administrator(user)
    revoke_kiosk_device(device_id)


@transaction.atomic
def count_lookup(device_id: UUID) -> None:
    """Limit how fast names of members and visitors can be tried at one kiosk."""
    device = lock_row(KioskDevice.objects.all(), device_id)
    now = timezone.now()
    if now >= device.lookup_period_started_at + LOOKUP_PERIOD:
        device.lookup_count, device.lookup_period_started_at = 0, now
    if device.lookup_count >= MAX_LOOKUP_COUNT:
        raise RateLimitError("lookup_rate_limited", _("Too many searches. Try again shortly."))
    device.lookup_count += 1
    device.save(update_fields=["lookup_count", "lookup_period_started_at"])
