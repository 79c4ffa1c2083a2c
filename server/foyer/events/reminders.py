"""Phones schedule reminders and report them. The server pushes only the unreported ones."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import DateTimeField, Exists, ExpressionWrapper, F, OuterRef, Q, QuerySet
from django.db.models.lookups import LessThanOrEqual
from django.utils import timezone

from foyer.accounts.models import DeviceSession, User
from foyer.events import announcements
from foyer.events.models import REMINDER_OFFSETS_MIN, Event, Rsvp, RsvpStatus, ScheduledReminder
from foyer.tenants.models import Membership

MAX_OFFSET = timedelta(minutes=max(REMINDER_OFFSETS_MIN))
MAX_CLOCK_SKEW = timedelta(minutes=2)
REMIND_AT = ExpressionWrapper(
    F("event__starts_at") - F("reminder_offset_min") * timedelta(minutes=1), DateTimeField()
)


def set_default_offset(user: User, offset_min: int | None) -> None:
    user.default_reminder_offset_min = offset_min
    user.save(update_fields=["default_reminder_offset_min"])


@transaction.atomic
def replace_scheduled_reminders(
    membership: Membership,
    device_session: DeviceSession,
    remind_at_by_event_id: Mapping[UUID, datetime],
) -> None:
    """Store what the device has scheduled. Events without the member's RSVP are ignored."""
    now = timezone.now()
    # A reminder that has just fired is absent from the report. Its row stays, or the next scan
    # would push it again.
    ScheduledReminder.objects.filter(device_session=device_session).exclude(
        remind_at__range=(now - MAX_OFFSET, now + MAX_CLOCK_SKEW)
    ).delete()
    rsvps = Rsvp.objects.filter(membership=membership, event_id__in=list(remind_at_by_event_id))
    ScheduledReminder.objects.bulk_create(
        (
            ScheduledReminder(
                rsvp_id=rsvp_id,
                device_session=device_session,
                remind_at=remind_at_by_event_id[event_id],
            )
            for rsvp_id, event_id in rsvps.values_list("id", "event_id")
        ),
        ignore_conflicts=True,
    )


def build_due_filter(now: datetime) -> Q:
    return Q(
        LessThanOrEqual(REMIND_AT, now),
        Q(reminded_for=None) | ~Q(reminded_for=REMIND_AT),
        status=RsvpStatus.GOING,
        event__cancelled_at=None,
        event__starts_at__gt=now,
        event__starts_at__lte=now + MAX_OFFSET,
        # A reminder time that had passed before the reply or the promotion is never due.
        updated_at__lte=REMIND_AT,
    )


def list_due_rsvps(now: datetime) -> QuerySet[Rsvp]:
    return Rsvp.objects.filter(build_due_filter(now))


@transaction.atomic
def send_event_reminders(event_id: UUID, now: datetime) -> None:
    # The event's lock makes overlapping scans send each reminder once.
    event = Event.objects.select_for_update(no_key=True).filter(id=event_id).first()
    if event is None:
        return
    # A JavaScript date truncates the start time to milliseconds.
    reports = ScheduledReminder.objects.filter(
        rsvp=OuterRef("id"),
        remind_at__lte=OuterRef("due_at"),
        remind_at__gt=OuterRef("due_at") - timedelta(milliseconds=1),
    )
    rows = (
        list_due_rsvps(now)
        .filter(event=event, membership__in=event.list_audience_memberships())
        .annotate(due_at=REMIND_AT, is_on_device=Exists(reports))
        .values_list("membership_id", "due_at", "is_on_device")
    )
    batches = defaultdict(list)
    for membership_id, due_at, is_on_device in rows:
        batches[due_at, is_on_device].append(membership_id)
    for (due_at, is_on_device), membership_ids in batches.items():
        announcements.notify_reminder_due(event, membership_ids, should_deliver=not is_on_device)
        event.rsvps.filter(membership_id__in=membership_ids).update(reminded_for=due_at)


def send_tenant_reminders() -> None:
    now = timezone.now()
    for event_id in list_due_rsvps(now).values_list("event_id", flat=True).distinct():
        send_event_reminders(event_id, now)
