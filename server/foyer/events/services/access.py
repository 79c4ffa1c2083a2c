"""Changes to a member that reach all of their events."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from foyer.events import waitlist
from foyer.events.attendees import fill_faces
from foyer.events.models import Event, RsvpStatus
from foyer.events.queries import build_open_filter
from foyer.events.series import group_by_series
from foyer.events.services.duties import list_inaccessible_claims, revoke_claims
from foyer.events.services.locks import lock_events
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


@transaction.atomic
def release_inaccessible_rsvps(membership_ids: Collection[UUID]) -> None:
    """Cancel the members' RSVPs and claims on the open events that they can no longer attend."""
    rsvps = waitlist.list_inaccessible_rsvps().filter(membership_id__in=membership_ids)
    claims = list_inaccessible_claims().filter(membership_id__in=membership_ids)
    event_ids = rsvps.values("event_id").union(claims.values("duty__event_id"))
    events = lock_events(Event.objects.filter(build_open_filter(timezone.now()), id__in=event_ids))
    for dates in group_by_series(events):
        waitlist.reconcile_rsvps(dates)
    revoke_claims(claims.filter(duty__event__in=events))
    for event in events:
        publish_update(TargetType.EVENT, event.id)


@transaction.atomic
def set_name_hidden(membership: Membership, is_name_hidden: bool) -> None:
    membership.is_name_hidden = is_name_hidden
    membership.save(update_fields=["is_name_hidden"])
    rsvps = membership.rsvps.filter(status=RsvpStatus.GOING, event__ends_at__gt=timezone.now())
    events = lock_events(Event.objects.filter(id__in=rsvps.values("event_id")))
    rsvps.update(is_face=False)
    for event in events:
        fill_faces(event)
        publish_update(TargetType.EVENT, event.id)
