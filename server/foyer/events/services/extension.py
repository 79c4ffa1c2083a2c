"""Adding dates to the end of a series. Cancelling its last dates shortens it."""

from datetime import date
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import Http404

from foyer.core.validators import validate_text
from foyer.core.writes import attribute_errors_to
from foyer.events import announcements, recurrence, series
from foyer.events.models import Event
from foyer.events.series import Aspect, get_series_day
from foyer.events.services.cancellation import update_series_ends
from foyer.events.services.duties import copy_duties
from foyer.events.services.locks import is_open, lock_series
from foyer.notifications.live import publish_update
from foyer.tenants.modules import TargetType


def list_added_days(dates: list[Event], last_day: date, skipped_days: str) -> list[date]:
    with attribute_errors_to("repeat_until"):
        recurrence.validate_last_day(get_series_day(dates[0]), last_day)
    rule = dates[-1].recurrence
    rule_days = [get_series_day(event) for event in dates if event.recurrence == rule]
    days = recurrence.list_continued_days(rule, rule_days, last_day)
    with attribute_errors_to("skipped_days"):
        validate_text(skipped_days, recurrence.SKIPPED_DAYS_MAX_LENGTH)
        return recurrence.remove_skipped_days(days, skipped_days)


@transaction.atomic
def extend_series(
    event_id: UUID, last_day: date, *, skipped_days: str = "", should_notify: bool = False
) -> list[Event]:
    """Continue the event's series up to `last_day`, and return the new dates.

    They follow the last stored date, even a cancelled one. None is created in the past.
    """
    dates = sorted((each for each in lock_series([event_id]) if each.series_id), key=get_series_day)
    if not dates:
        raise Http404
    zone = dates[0].tenant.zone_info
    days = list_added_days(dates, last_day, skipped_days)
    events = list(filter(is_open, (series.build_continuation(dates, day, zone) for day in days)))
    if not events:
        raise ValidationError({"repeat_until": "That adds no date. Choose a later day."})
    recurrence.validate_series_length(len(dates) + len(events))

    Event.objects.bulk_create(events)
    copy_duties(list(series.find_aspect_source(dates, Aspect.DUTIES).duties.all()), events)
    update_series_ends(events)
    if should_notify:
        announcements.notify_events_published(events)
    publish_update(TargetType.EVENT, events[0].id)
    return events
