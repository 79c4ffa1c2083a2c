from foyer.delivery.domains import KINDS
from foyer.delivery.responses import NotificationPreferenceResponse
from foyer.notifications.models import MutedKind
from foyer.tenants.models import Membership


def list_preferences(membership: Membership) -> list[NotificationPreferenceResponse]:
    muted_kinds = set(
        MutedKind.objects.filter(membership=membership).values_list("kind", flat=True)
    )
    return [
        NotificationPreferenceResponse(
            kind=kind.name,
            group=kind.group,
            is_time_critical=kind.is_urgent,
            is_enabled=kind.name not in muted_kinds,
        )
        for kind in KINDS.values()
        if membership.tenant.has_module(kind.module)
    ]
