"""Creating and changing events. `duties` among the values replace the event's duties."""

from copy import copy
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import F
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.core.writes import Values, apply_values
from foyer.events import announcements, series, waitlist
from foyer.events.attendees import fill_faces
from foyer.events.local_times import add_local_time, build_all_day_period, get_local_difference
from foyer.events.models import Event
from foyer.events.recurrence import Pattern, Repetition, validate_repetition
from foyer.events.reply_reminders import REPLY_REMINDER_LEAD
from foyer.events.series import Aspect, Scope
from foyer.events.services.cancellation import update_series_ends
from foyer.events.services.duties import list_inaccessible_claims, replace_duties, revoke_claims
from foyer.events.services.locks import is_open, is_upcoming_or_running, lock_events, lock_series
from foyer.locations.models import Site
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.storage.images import NormalizedImage
from foyer.storage.signed_images import store_image
from foyer.tenants.modules import TargetType

NO_REPETITION = Repetition()
DUPLICATED_FIELDS = (
    "description",
    "is_all_day",
    "site",
    "address",
    "capacity",
    "audience_group_ids",
)


def omit_duties(values: Values) -> Values:
    return {name: value for name, value in values.items() if name != "duties"}


@transaction.atomic
def create_event(
    values: Values,
    *,
    repetition: Repetition = NO_REPETITION,
    cover: NormalizedImage | None = None,
    should_notify: bool = False,
) -> Event:
    """Create an event and its repeats, and return the first. A series notifies once."""
    validate_repetition(repetition)
    first = Event()
    apply_values(first, omit_duties(values))
    events = [first]
    if repetition.pattern != Pattern.NONE:
        events += series.build_repeats(first, repetition, first.tenant.zone_info)
    cover_image = store_image(cover) if cover else None
    for event in events:
        event.cover_image = cover_image
    Event.objects.bulk_create(events)
    if values.get("duties"):
        replace_duties(first, values["duties"], events[1:])

    upcoming_events = list(filter(is_upcoming_or_running, events))
    if should_notify and upcoming_events:
        announcements.notify_events_published(upcoming_events)
    publish_update(TargetType.EVENT, first.id)
    return first


@transaction.atomic
def duplicate_event(
    event_id: UUID, title: str, starts_at: datetime, *, should_notify: bool = False
) -> Event:
    """Create a single event with the same length, content and duties, and no replies."""
    source = get_object_or_404(Event, id=event_id)
    zone = source.tenant.zone_info
    length = get_local_difference(source.starts_at, source.ends_at, zone)
    values = {name: getattr(source, name) for name in DUPLICATED_FIELDS} | {
        "title": title,
        "starts_at": starts_at,
        "ends_at": add_local_time(starts_at, length, zone),
        "reply_by": series.move_reply_by(source, starts_at, zone),
        "duties": list(source.duties.values("title", "capacity")),
    }
    event = create_event(values, should_notify=should_notify)
    event.cover_image_id = source.cover_image_id
    event.save(update_fields=["cover_image"])
    return event


def save_edits(previous_by_event: dict[Event, Event]) -> None:
    """Save locked dates of one series, and handle what changed since each one's previous state."""
    previous_start_by_moved_event = {}
    for event, previous in previous_by_event.items():
        changed_aspects = series.find_changed_aspects(previous, event, event.tenant.zone_info)
        if changed_aspects & {Aspect.TIME, Aspect.LOCATION}:
            event.sequence += 1
            if is_upcoming_or_running(previous) or is_upcoming_or_running(event):
                previous_start_by_moved_event[event] = previous.starts_at
        if event.reply_by and event.reply_by - REPLY_REMINDER_LEAD > timezone.now():
            event.is_reply_reminder_sent = False
        event.save()
        if Aspect.AUDIENCE in changed_aspects:
            # The audience decides whether dependants are named.
            event.rsvps.filter(is_face=True).update(is_face=False)
            fill_faces(event)
        publish_update(TargetType.EVENT, event.id)

    open_events = list(filter(is_open, previous_by_event))
    waitlist.reconcile_rsvps(open_events)
    revoke_claims(list_inaccessible_claims().filter(duty__event__in=open_events))
    announcements.notify_events_moved(previous_start_by_moved_event)
    update_series_ends(previous_by_event)


def list_later_dates(event: Event, dates: list[Event]) -> list[Event]:
    """Dates that are over are history, which an edit of the series leaves alone."""
    now = timezone.now()
    return [later for later in dates if later.starts_at > event.starts_at and later.ends_at > now]


@transaction.atomic
def update_event(
    event_id: UUID,
    changes: Values,
    *,
    scope: str = Scope.SINGLE,
    cover: NormalizedImage | None = None,
    should_remove_cover: bool = False,
) -> None:
    """With Scope.FOLLOWING, later dates take each changed aspect that they have not detached."""
    series.validate_scope(scope)
    dates = lock_series([event_id])
    event = next((date for date in dates if date.id == event_id), None)
    if event is None:
        raise Http404
    previous, zone = copy(event), event.tenant.zone_info
    is_series_edit = event.series_id is not None and scope == Scope.FOLLOWING
    later_dates = list_later_dates(event, dates) if is_series_edit else []

    if event.series_id and changes.get("starts_at"):
        event.reply_by = series.move_reply_by(previous, changes["starts_at"], zone)
    apply_values(event, omit_duties(changes))
    if cover or should_remove_cover:
        event.cover_image = store_image(cover) if cover else None
    aspects = series.find_changed_aspects(previous, event, zone)
    if "duties" in changes:
        aspects.add(Aspect.DUTIES)
        duty_dates = [date for date in later_dates if Aspect.DUTIES not in date.detached_aspects]
        replace_duties(event, changes["duties"], duty_dates)

    if is_series_edit:
        series.adopt_new_day(previous, event, zone)
        event.detached_aspects = sorted(set(event.detached_aspects) - aspects)
    elif event.series_id:
        event.detached_aspects = sorted(set(event.detached_aspects) | aspects)
    previous_by_event = {event: previous} | {later: copy(later) for later in later_dates}
    for later in later_dates:
        attached_aspects = aspects.difference(later.detached_aspects)
        series.copy_aspects(previous, event, later, attached_aspects, zone)
    save_edits(previous_by_event)
    if "audience_group_ids" in changes:
        for edited_event in previous_by_event:
            publish_withdrawal(edited_event.id)


@transaction.atomic
def announce_site_move(site: Site) -> None:
    """Notify each attendee of the site's events that are not over, once."""
    events = site.events.filter(ends_at__gt=timezone.now(), cancelled_at=None)
    announcements.notify_site_moved(lock_events(events), site)
    events.update(sequence=F("sequence") + 1)


@transaction.atomic
def realign_all_day_events(previous_zone: ZoneInfo, zone: ZoneInfo) -> None:
    """Keep all-day events on their days when the tenant's time zone becomes `zone`."""
    for event in lock_events(Event.objects.filter(is_all_day=True)):
        starts_at, event.ends_at = build_all_day_period(*event.get_day_range(previous_zone), zone)
        event.reply_by = series.move_reply_by(event, starts_at, zone)
        event.starts_at = starts_at
        event.save(update_fields=["starts_at", "ends_at", "reply_by"])
