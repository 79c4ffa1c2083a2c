"""The one reminder that members without a reply get a day before an event's `reply_by`."""

from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone

from foyer.events import announcements
from foyer.events.models import Event

REPLY_REMINDER_LEAD = timedelta(days=1)


def build_reply_due_filter(now: datetime) -> Q:
    """A full event becomes due if capacity is freed before `reply_by`."""
    return Q(
        Q(capacity=None) | Q(accepted_count__lt=F("capacity")),
        reply_by__gt=now,
        reply_by__lte=now + REPLY_REMINDER_LEAD,
        is_reply_reminder_sent=False,
        cancelled_at=None,
    )


@transaction.atomic
def send_reply_reminders() -> None:
    events = Event.objects.filter(build_reply_due_filter(timezone.now()))
    # The next scan finds an event that is locked now.
    for event in events.select_for_update(no_key=True, skip_locked=True):
        announcements.notify_reply_due(event)
        event.is_reply_reminder_sent = True
        event.save(update_fields=["is_reply_reminder_sent"])
