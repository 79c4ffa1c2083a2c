"""The rows of Today that have an audience: the week's plans, and what is due."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from foyer.events.models import Duty, Event
from foyer.meetings.models import Meeting
from foyer.notifications.kinds import join_details
from foyer.organising.audiences.base import DONE, PENDING, Audience
from foyer.organising.audiences.counts import count_current_statuses
from foyer.organising.audiences.events import (
    GOING,
    NOT_GOING,
    WAITLISTED,
    EventAudience,
    select_missing_helper_count,
)
from foyer.organising.audiences.types import ArticleAudience, FormAudience, MeetingAudience
from foyer.organising.formatting import format_local_time
from foyer.tenants.models import Membership

UPCOMING_DAY_COUNT = 7
MAX_PLAN_COUNT = 30


@dataclass(frozen=True)
class PlanRow:
    """An event or a meeting."""

    audience: Audience
    counts: Counter[str]
    missing_helper_count: int

    @property
    def member_count(self) -> int:
        return self.counts.total()

    @property
    def is_today(self) -> bool:
        return timezone.localdate(self.audience.item.starts_at) <= timezone.localdate()

    @cached_property
    def time_labels(self) -> tuple[str, str]:
        plan: Event | Meeting = self.audience.item
        is_all_day = isinstance(plan, Event) and plan.is_all_day
        weekday = format_local_time(plan.starts_at, "D")
        start = "All day" if is_all_day else format_local_time(plan.starts_at, "H:i")
        if timezone.localdate(plan.starts_at) != timezone.localdate():
            return weekday, start
        if is_all_day or plan.ends_at is None:
            return start, ""
        is_ending_today = timezone.localdate(plan.ends_at) == timezone.localdate()
        return start, format_local_time(plan.ends_at, "H:i" if is_ending_today else r"\t\o D")

    @property
    def summary(self) -> str:
        if self.audience.item.cancelled_at:
            return "Cancelled"
        statuses = [GOING, *filter(self.counts.get, [WAITLISTED, NOT_GOING, PENDING])]
        labels = self.audience.labels
        return join_details(*(f"{self.counts[key]:,} {labels[key].lower()}" for key in statuses))


@dataclass(frozen=True)
class WaitingRow:
    title: str
    url: str
    icon: str
    # A tone of components.css.
    tone: str
    caption: str = ""


@dataclass(frozen=True)
class Overview:
    today_rows: list[PlanRow]
    upcoming_rows: list[PlanRow]
    has_more_plans: bool
    due_rows: list[WaitingRow]


def list_plans(actor: Membership) -> list[Audience]:
    """Return the events and meetings from the start of today on, earliest first."""
    day_start = timezone.make_aware(datetime.combine(timezone.localdate(), time.min))
    period_end = day_start + timedelta(days=1 + UPCOMING_DAY_COUNT)
    current_filters: dict[type[Audience], Q] = {
        EventAudience: Q(ends_at__gt=day_start),
        # A meeting's `ends_at` is optional.
        MeetingAudience: Q(ends_at__gt=day_start) | Q(starts_at__gte=day_start),
    }
    plans: list[Audience] = []
    for audience_type, is_current in current_filters.items():
        items = audience_type.list_items(actor).filter(is_current, starts_at__lt=period_end)
        items = items.order_by("starts_at", "id")
        plans += [audience_type(actor, item) for item in items[: MAX_PLAN_COUNT + 1]]
    return sorted(plans, key=lambda plan: plan.item.starts_at)


def list_due_items(actor: Membership) -> list[Audience]:
    forms = FormAudience.list_items(actor).filter(is_open=True, due_on__isnull=False)
    audiences: list[Audience] = [
        *(FormAudience(actor, form) for form in forms),
        *(ArticleAudience(actor, article) for article in ArticleAudience.list_items(actor)),
    ]
    return sorted(audiences, key=lambda due: (due.item.due_on or date.max, due.item.title))


def count_missing_helpers(plans: Sequence[Audience]) -> Counter[UUID]:
    duties = Duty.objects.filter(event_id__in=[plan.item.id for plan in plans if plan.is_open])
    counts: Counter[UUID] = Counter()
    for event_id, missing_count in duties.values_list("event_id", select_missing_helper_count()):
        counts[event_id] += missing_count
    return counts


def build_due_row(audience: Audience, counts: Counter[str]) -> WaitingRow | None:
    missing_count = counts.total() - counts[DONE]
    if missing_count == 0:
        return None
    progress = f"{missing_count:,} of {counts.total():,} missing"
    icon = "edit" if isinstance(audience, FormAudience) else "menu_book"
    caption = join_details(progress, audience.format_date())
    return WaitingRow(str(audience.item), audience.url, icon, "warning", caption)


def load_overview(actor: Membership) -> Overview:
    all_plans, due_items = list_plans(actor), list_due_items(actor)
    plans = all_plans[:MAX_PLAN_COUNT]
    counts = count_current_statuses([*plans, *due_items])
    helper_counts = count_missing_helpers(plans)
    rows = [PlanRow(plan, counts[plan.item.id], helper_counts[plan.item.id]) for plan in plans]
    due_rows = [build_due_row(audience, counts[audience.item.id]) for audience in due_items]
    return Overview(
        today_rows=[row for row in rows if row.is_today],
        upcoming_rows=[row for row in rows if not row.is_today],
        has_more_plans=len(all_plans) > MAX_PLAN_COUNT,
        due_rows=[row for row in due_rows if row],
    )
