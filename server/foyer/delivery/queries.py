from foyer.accounts.models import User
from foyer.delivery.domains import KINDS
from foyer.delivery.responses import NotificationPreferenceResponse, QuietHoursResponse
from foyer.notifications.models import MutedKind
from foyer.tenants.models import Membership


def list_preferences(membership: Membership) -> list[NotificationPreferenceResponse]:
    mutes = MutedKind.objects.filter(membership=membership)
    muted_kinds = {mute.kind for mute in mutes if not mute.is_email_only}
    unsubscribed_kinds = {mute.kind for mute in mutes if mute.is_email_only}
    return [
        NotificationPreferenceResponse(
            kind=kind.name,
            group=kind.group,
            is_time_critical=kind.is_urgent,
            is_enabled=kind.name not in muted_kinds,
            is_email_enabled=kind.name not in unsubscribed_kinds,
        )
        for kind in KINDS.values()
        if membership.tenant.has_module(kind.module)
    ]


def load_quiet_hours(user: User) -> QuietHoursResponse:
    rows = User.objects.values_list("has_quiet_hours", "quiet_hours_start", "quiet_hours_end")
    is_enabled, start, end = rows.get(id=user.id)
    return QuietHoursResponse(is_enabled, f"{start:%H:%M}", f"{end:%H:%M}")
