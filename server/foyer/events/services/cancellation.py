from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import F, Max, Min, Q, QuerySet
from django.utils import timezone

from foyer.core.validators import validate_text
from foyer.core.writes import attribute_errors_to
from foyer.events import announcements
from foyer.events.models import CANCELLATION_REASON_MAX_LENGTH, Event
from foyer.events.series import Scope, group_by_series, validate_scope
from foyer.events.services.locks import lock_series
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.modules import TargetType


def list_scoped_events(event_ids: Collection[UUID], scope: str) -> QuerySet[Event]:
    """Return the events that cancelling `event_ids` with `scope` cancels."""
    is_in_scope = Q(id__in=event_ids)
    if scope == Scope.FOLLOWING:
        dates = Event.objects.filter(id__in=event_ids).exclude(series_id=None)
        for series_id, starts_at in dates.values_list("series_id").annotate(Min("starts_at")):
            is_in_scope |= Q(series_id=series_id, starts_at__gte=starts_at)
    return Event.objects.filter(is_in_scope, cancelled_at=None, ends_at__gt=timezone.now())


def update_series_ends(events: Collection[Event]) -> None:
    """Set `series_ends_on` of each locked series in `events` to its last date that takes place."""
    for series_id in {event.series_id for event in events if event.series_id}:
        dates = Event.objects.filter(series_id=series_id)
        if last_day := dates.filter(cancelled_at=None).aggregate(day=Max("series_day"))["day"]:
            dates.exclude(series_ends_on=last_day).update(series_ends_on=last_day)


@transaction.atomic
def cancel_events(
    event_ids: Collection[UUID], *, reason: str = "", scope: str = Scope.SINGLE
) -> int:
    """Cancel those that are neither over nor cancelled, and return their count."""
    validate_scope(scope)
    with attribute_errors_to("reason"):
        validate_text(reason, CANCELLATION_REASON_MAX_LENGTH)
    lock_series(event_ids)
    events = list(list_scoped_events(event_ids, scope))
    Event.objects.filter(id__in=[event.id for event in events]).update(
        cancelled_at=timezone.now(), cancellation_reason=reason, sequence=F("sequence") + 1
    )
    update_series_ends(events)
    for dates in group_by_series(events):
        announcements.notify_events_cancelled(dates, reason)
    for event in events:
        publish_update(TargetType.EVENT, event.id)
    return len(events)


@transaction.atomic
def delete_events(event_ids: Collection[UUID]) -> None:
    """Cancel first, so that members are notified and their phones drop the reminder."""
    cancel_events(event_ids)
    Event.objects.filter(id__in=event_ids).delete()
    for event_id in event_ids:
        publish_update(TargetType.EVENT, event_id)
        publish_withdrawal(event_id)
