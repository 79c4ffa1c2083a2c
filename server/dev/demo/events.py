from collections.abc import Iterator
from datetime import timedelta
from itertools import chain, repeat
from uuid import uuid4

from django.utils import timezone

from dev.demo.drawings import store_scene
from dev.demo.event_data import EVENTS, DemoDuty, DemoEvent
from dev.demo.organisations import DemoOrganisation
from foyer.events.attendees import FACE_COUNT
from foyer.events.models import Duty, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.events.recurrence import Pattern, Repetition
from foyer.events.series import build_repeats
from foyer.tenants.models import Membership

SEASON_LENGTH = timedelta(weeks=12)
# Added to the reply count of a series' successive dates: one fills up, and distant ones are quiet.
REPLY_COUNT_CHANGES = (0, -3, -1, 2, -4, -5)
DISTANT_REPLY_COUNT = 2


def build_event(organisation: DemoOrganisation, demo_event: DemoEvent) -> Event:
    starts_at = organisation.get_local_time(demo_event.day_offset, demo_event.start_time)
    site = organisation.sites.get(demo_event.location)
    event = Event(
        title=demo_event.title,
        description=demo_event.description,
        site=site,
        address="" if site else demo_event.location,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=demo_event.duration_min),
        is_all_day=demo_event.is_all_day,
        capacity=demo_event.capacity,
        audience_group_ids=[organisation.groups[name].id for name in demo_event.group_names],
        cancelled_at=timezone.now() if demo_event.cancellation_reason else None,
        cancellation_reason=demo_event.cancellation_reason,
    )
    if demo_event.cover_scene:
        event.cover_image = store_scene(demo_event.cover_scene, organisation.tenant.primary_color)
    if demo_event.reply_lead_hours:
        event.reply_by = starts_at - timedelta(hours=demo_event.reply_lead_hours)
    return event


def build_dates(organisation: DemoOrganisation, demo_event: DemoEvent) -> list[Event]:
    first = build_event(organisation, demo_event)
    if demo_event.pattern == Pattern.NONE:
        return [first]
    first_day = first.starts_at.date()
    weekdays = [(first_day + timedelta(days)).isoweekday() for days in demo_event.weekday_offsets]
    repetition = Repetition(demo_event.pattern, first_day + SEASON_LENGTH, weekdays)
    return [first, *build_repeats(first, repetition, organisation.tenant.zone_info)]


def choose_members(
    organisation: DemoOrganisation, offset: int, count: int, account_keys: tuple[str, ...]
) -> list[Membership]:
    """Return `count` background members from `offset` on, so faces vary, then the accounts."""
    members = organisation.background_members
    start = offset % len(members)
    accounts = [organisation.accounts[key] for key in account_keys]
    return [*members[start:], *members[:start]][:count] + accounts


def build_rsvps(event: Event, memberships: list[Membership]) -> Iterator[Rsvp]:
    for index, membership in enumerate(memberships):
        is_going = index < event.accepted_count
        yield Rsvp(
            event=event,
            membership=membership,
            status=RsvpStatus.GOING if is_going else RsvpStatus.WAITLISTED,
            waitlist_position=None if is_going else index + 1 - event.accepted_count,
            is_face=is_going and index < FACE_COUNT,
        )


def seed_duty(organisation: DemoOrganisation, demo_duty: DemoDuty, dates: list[Event]) -> None:
    """Only the first date has helpers."""
    values = {"title": demo_duty.title, "capacity": demo_duty.capacity, "series_key": uuid4()}
    duties = Duty.objects.bulk_create(Duty(event=event, **values) for event in dates)
    helpers = choose_members(
        organisation, demo_duty.capacity, demo_duty.background_claim_count, demo_duty.account_keys
    )
    DutyClaim.objects.bulk_create(
        DutyClaim(duty=duties[0], membership=helper) for helper in helpers
    )


def seed_event(organisation: DemoOrganisation, demo_event: DemoEvent) -> None:
    dates = build_dates(organisation, demo_event)
    reply_counts = chain(
        (demo_event.background_reply_count + change for change in REPLY_COUNT_CHANGES),
        repeat(DISTANT_REPLY_COUNT),
    )
    rsvps: list[Rsvp] = []
    for offset, event in enumerate(dates, start=demo_event.day_offset):
        members = choose_members(organisation, offset, next(reply_counts), demo_event.account_keys)
        event.accepted_count = len(members[: event.capacity])
        event.waitlist_count = len(members) - event.accepted_count
        rsvps += build_rsvps(event, members)
    Event.objects.bulk_create(dates)
    Rsvp.objects.bulk_create(rsvps)
    for demo_duty in demo_event.duties:
        seed_duty(organisation, demo_duty, dates)


def seed_events(organisation: DemoOrganisation) -> None:
    for demo_event in EVENTS[organisation.key]:
        seed_event(organisation, demo_event)
