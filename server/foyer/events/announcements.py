"""Selects recipients. A member gets one notification for all the dates that a call covers."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from foyer.events.models import ACTIVE_RSVP_STATUSES, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.events.notifications import (
    EVENT_CANCELLED,
    EVENT_MOVED,
    EVENT_PROMOTED,
    EVENT_PUBLISHED,
    EVENT_REPLY_DUE,
    EVENT_REPLY_RECORDED,
    EventParameters,
    build_parameters,
)
from foyer.locations.models import Site
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.plan_changes import is_on_another_day, notify_plan_change
from foyer.notifications.recipients import map_recipients, split_recipients
from foyer.notifications.services import notify_members
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_active_members

MemberIdsByEvent = Mapping[Event, Iterable[UUID]]


def list_invited_members(event: Event) -> QuerySet[Membership]:
    """Return the audience and the helpers, who can be guardians from outside it."""
    helper_ids = DutyClaim.objects.filter(duty__event=event).values("membership_id")
    return event.list_invited_memberships() | Membership.objects.filter(id__in=helper_ids)


def list_invited_ids(event: Event) -> set[UUID]:
    return set(list_invited_members(event).values_list("id", flat=True))


def list_attendee_ids(events: Collection[Event]) -> set[UUID]:
    """Return the members who are going to, waitlisted for or helping at any of `events`."""
    rsvps = Rsvp.objects.filter(event__in=events, status__in=ACTIVE_RSVP_STATUSES)
    claims = DutyClaim.objects.filter(duty__event__in=events)
    return {
        *rsvps.values_list("membership_id", flat=True),
        *claims.values_list("membership_id", flat=True),
    }


def group_members(
    member_ids_by_event: MemberIdsByEvent, **details: Any
) -> Iterator[tuple[Event, list[UUID], EventParameters]]:
    """Yield each id once, with its earliest event and the count of its other dates."""
    events_by_member = defaultdict(list)
    for event in sorted(member_ids_by_event, key=lambda event: event.starts_at):
        for membership_id in member_ids_by_event[event]:
            events_by_member[membership_id].append(event)
    groups = defaultdict(list)
    for membership_id, events in events_by_member.items():
        groups[events[0], len(events) - 1].append(membership_id)
    for (event, other_date_count), membership_ids in groups.items():
        parameters = build_parameters(event, other_date_count=other_date_count, **details)
        yield event, membership_ids, parameters


def notify_once(
    kind: NotificationKind[EventParameters], member_ids_by_event: MemberIdsByEvent, **details: Any
) -> None:
    """Notify of a change to members' own dates. Siblings with different dates are not merged."""
    for event, membership_ids, parameters in group_members(member_ids_by_event, **details):
        notify_members(list_active_members(membership_ids), kind, event.id, parameters)


def notify_change(
    kind: NotificationKind[EventParameters], member_ids_by_event: MemberIdsByEvent, **details: Any
) -> None:
    """Notify each recipient once of a change to the events, whatever their family has replied."""
    members = list_active_members({id for ids in member_ids_by_event.values() for id in ids})
    recipients = map_recipients(members, kind.recipient_rule)
    recipients_by_member = split_recipients(recipients)
    recipient_ids_by_event = {
        event: {id for member_id in member_ids for id in recipients_by_member.get(member_id, {})}
        for event, member_ids in member_ids_by_event.items()
    }
    attendee_ids = list_attendee_ids(list(member_ids_by_event))
    for event, recipient_ids, parameters in group_members(recipient_ids_by_event, **details):
        notify_plan_change(
            {id: recipients[id] for id in recipient_ids},
            kind,
            event.id,
            parameters,
            attendee_ids=attendee_ids,
            starts_at=event.starts_at,
        )


def notify_events_published(events: Sequence[Event]) -> None:
    first = events[0]
    parameters = build_parameters(first, other_date_count=len(events) - 1)
    notify_members(first.list_invited_memberships(), EVENT_PUBLISHED, first.id, parameters)


def notify_events_moved(previous_start_by_event: Mapping[Event, datetime]) -> None:
    """Another day, or a move of several dates, concerns the audience; any other the attendees."""
    member_ids_by_event = {}
    for event, previous_start in previous_start_by_event.items():
        has_new_day = is_on_another_day(event.starts_at, previous_start, event.tenant.zone_info)
        concerns_audience = has_new_day or len(previous_start_by_event) > 1
        member_ids_by_event[event] = (
            list_invited_ids(event) if concerns_audience else list_attendee_ids([event])
        )
    notify_change(EVENT_MOVED, member_ids_by_event)


def notify_site_moved(events: Sequence[Event], site: Site) -> None:
    attendee_ids = {event: list_attendee_ids([event]) for event in events}
    notify_change(EVENT_MOVED, attendee_ids, moved_site_name=site.name, site_address=site.address)


def list_affected_members(event: Event) -> QuerySet[Membership]:
    """Return all who have not declined, and the helpers among those who have."""
    declined_rsvps = event.rsvps.filter(status=RsvpStatus.NOT_GOING)
    declined_ids = set(declined_rsvps.values_list("membership_id", flat=True))
    unaffected_ids = declined_ids - list_attendee_ids([event])
    return list_invited_members(event).exclude(id__in=unaffected_ids)


def notify_events_cancelled(events: Sequence[Event], reason: str) -> None:
    member_ids_by_event = {
        event: set(list_affected_members(event).values_list("id", flat=True)) for event in events
    }
    notify_change(EVENT_CANCELLED, member_ids_by_event, reason=reason)


def notify_attendees_promoted(member_ids_by_event: MemberIdsByEvent) -> None:
    notify_once(EVENT_PROMOTED, member_ids_by_event)


def notify_attendees_removed(member_ids_by_event: MemberIdsByEvent) -> None:
    notify_once(EVENT_CANCELLED, member_ids_by_event, is_removal=True)


def notify_reply_recorded(rsvp: Rsvp) -> None:
    notify_once(EVENT_REPLY_RECORDED, {rsvp.event: [rsvp.membership_id]}, rsvp_status=rsvp.status)


def notify_claims_revoked(claims: Sequence[DutyClaim]) -> None:
    """`claims` are on one duty, or on its copies in a series."""
    helper_ids_by_event = defaultdict(list)
    for claim in claims:
        helper_ids_by_event[claim.duty.event].append(claim.membership_id)
    notify_once(EVENT_CANCELLED, helper_ids_by_event, duty_title=claims[0].duty.title)


def notify_reply_due(event: Event) -> None:
    members = event.list_invited_memberships().exclude(id__in=event.rsvps.values("membership_id"))
    parameters = build_parameters(event, reply_by=event.reply_by)
    notify_members(members, EVENT_REPLY_DUE, event.id, parameters)
