"""Counts what members would lose by being taken out of groups."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from foyer.bookings.models import Booking, BookingStatus
from foyer.console.effects import Effect, describe_effects
from foyer.events.services.duties import list_inaccessible_claims
from foyer.events.waitlist import list_inaccessible_rsvps
from foyer.meetings.models import MeetingResponse
from foyer.members.groups import write_group_ids
from foyer.members.importing.planning import MemberChange
from foyer.members.importing.roster import Roster
from foyer.members.importing.writing import configure_query_planner
from foyer.tenants.participation import build_access_filter, include_guardians


def list_release_effects(membership_ids: Collection[UUID]) -> list[Effect]:
    now = timezone.now()
    is_own = Q(membership_id__in=include_guardians(membership_ids))
    rsvps = list_inaccessible_rsvps().filter(
        is_own, event__starts_at__gt=now, event__cancelled_at=None
    )
    claims = list_inaccessible_claims().filter(
        is_own, duty__event__starts_at__gt=now, duty__event__cancelled_at=None
    )
    responses = MeetingResponse.objects.exclude(build_access_filter("meeting")).filter(
        is_own, meeting__starts_at__gt=now, meeting__cancelled_at=None
    )
    bookings = Booking.objects.exclude(build_access_filter("resource")).filter(
        is_own, status=BookingStatus.CONFIRMED, starts_at__gt=now
    )
    return [
        Effect("Places at events and on waitlists that are freed", rsvps, "event__starts_at"),
        Effect("Duties that are given up", claims, "duty__event__starts_at"),
        Effect("Meeting replies that are deleted", responses, "meeting__starts_at"),
        Effect("Bookings that are cancelled", bookings, "starts_at"),
    ]


def describe_releases(changes: list[MemberChange], roster: Roster) -> list[str]:
    """Write `changes` and roll them back, so that the access rules need no second copy."""
    if not any(change.removed_groups for change in changes):
        return []
    ids_by_name = {group.name: group.id for group in roster.groups.values()}
    group_ids = {change.membership.id: change.list_group_ids(ids_by_name) for change in changes}
    with transaction.atomic():
        configure_query_planner(len(changes))
        write_group_ids(group_ids)
        lines = describe_effects(list_release_effects(group_ids))
        transaction.set_rollback(True)
    return lines
