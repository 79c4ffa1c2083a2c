"""Which slots a resource has: its hours per weekday, less its closures."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Q

from foyer.bookings.models import Closure, Resource
from foyer.bookings.slots import (
    ONE_DAY,
    OpeningHours,
    Slot,
    list_day_slots,
    list_days,
    list_days_around,
)
from foyer.tenants.models import Tenant


def is_covered(period: Slot, parts: Iterable[Slot]) -> bool:
    """Return whether `parts`, which do not overlap, leave no gap in `period`. All are in UTC."""
    overlaps = (
        min(part.ends_at, period.ends_at) - max(part.starts_at, period.starts_at) for part in parts
    )
    covered_duration = sum((max(overlap, timedelta()) for overlap in overlaps), timedelta())
    return covered_duration == period.ends_at - period.starts_at


@dataclass(frozen=True)
class Schedule:
    resource: Resource
    closures: Sequence[Closure]
    zone: ZoneInfo
    today: date

    @property
    def last_day(self) -> date:
        """The last day that members can book."""
        return self.today + timedelta(days=self.resource.horizon_days)

    def get_closure_reason(self, day: date) -> str | None:
        return next((item.reason for item in self.closures if item.includes_day(day)), None)

    def get_hours(self, day: date) -> OpeningHours | None:
        return None if self.get_closure_reason(day) else self.resource.weekly_hours[day.weekday()]

    def list_slots(self, day: date) -> Sequence[Slot]:
        hours = self.get_hours(day)
        return list_day_slots(hours, day, self.zone) if hours else []

    def list_offered_slots(self, first_day: date, last_day: date) -> list[Slot]:
        """Return the slots of those days that are within the horizon."""
        days = list_days(first_day, min(last_day, self.last_day))
        return [slot for day in days for slot in self.list_slots(day)]

    def is_within_horizon(self, slot: Slot) -> bool:
        # The last day's slots can start after midnight.
        start_day = slot.starts_at.astimezone(self.zone).date()
        return start_day <= self.last_day or slot in self.list_slots(self.last_day)

    def find_consecutive_slots(self, starts_at: datetime, ends_at: datetime) -> list[Slot]:
        """Return the slots that cover the interval exactly, or [] if there are no such slots."""
        # Python compares and subtracts datetimes of one zone as wall-clock times.
        period = Slot(starts_at.astimezone(UTC), ends_at.astimezone(UTC))
        slots = [
            slot
            for day in list_days_around(*period, self.zone)
            for slot in self.list_slots(day)
            if period.starts_at <= slot.starts_at and slot.ends_at <= period.ends_at
        ]
        return slots if is_covered(period, slots) else []

    def find_first_bookable_day(self, now: datetime) -> date:
        """Return the first day with a slot that has not started, or today if there is none."""
        for day in list_days(self.today - ONE_DAY, self.last_day):
            if any(slot.starts_at > now for slot in self.list_slots(day)):
                return day
        return self.today


def load_schedules(tenant: Tenant, resources: Sequence[Resource], now: datetime) -> list[Schedule]:
    """Return the schedule of each of `resources` from yesterday on, in one query."""
    today = now.astimezone(tenant.zone_info).date()
    resource_ids = [resource.id for resource in resources]
    closures = Closure.objects.filter(
        Q(resource=None) | Q(resource__any=resource_ids), ends_on__gte=today - ONE_DAY
    )
    closures_by_resource_id = defaultdict(list)
    for closure in closures.order_by("starts_on", "id"):
        closed_ids = [closure.resource_id] if closure.resource_id else resource_ids
        for resource_id in closed_ids:
            closures_by_resource_id[resource_id].append(closure)
    return [
        Schedule(resource, closures_by_resource_id[resource.id], tenant.zone_info, today)
        for resource in resources
    ]
