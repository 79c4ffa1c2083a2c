from django.utils import timezone

from foyer.events.models import RsvpStatus
from foyer.events.queries import list_event_rows, list_unanswered_events
from foyer.events.responses import build_event_response
from foyer.home.responses import HomeResponse
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


def get_home(membership: Membership) -> HomeResponse:
    if not membership.tenant.has_module(Module.EVENTS):
        return HomeResponse(next_event=None, unanswered_event_count=0)
    now = timezone.now()
    row = (
        list_event_rows(membership)
        .filter(ends_at__gt=now, cancelled_at=None, own_rsvp__status=RsvpStatus.GOING)
        .order_by("starts_at")
        .first()
    )
    return HomeResponse(
        next_event=build_event_response(row, now) if row else None,
        unanswered_event_count=list_unanswered_events(membership, now).count(),
    )
