from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from foyer.agenda.entries import build_booking_entry, build_task_entry, sort_entries
from foyer.agenda.queries import AGENDA_HORIZON
from foyer.agenda.responses import AgendaEntry
from foyer.bookings.queries import list_upcoming_bookings
from foyer.home.candidates import Candidate, list_candidates, load_entries
from foyer.home.responses import BadgeCounts, HomeResponse
from foyer.news.queries import list_post_summaries
from foyer.news.responses import PostSummaryResponse, build_post_summary
from foyer.notifications.queries import count_unread_notifications
from foyer.tasks.queries import list_open_tasks
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.visits.queries import list_visits_expected_today

# More than one, so that a cached Home moves on to the following entry while offline.
FUTURE_ENTRY_COUNT = 3
# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100
REPLY_HORIZON = timedelta(days=14)
MAX_REPLY_ENTRY_COUNT = 15
POST_COUNT = 3

ItemT = TypeVar("ItemT", bound=Candidate | AgendaEntry)


def select_leading_items(items: Sequence[ItemT], now: datetime) -> list[ItemT]:
    """Return those of the sorted `items` that have started or are overdue, then the next few."""
    due_count = sum(1 for item in items if item.starts_at and item.starts_at <= now)
    return list(items[: due_count + FUTURE_ENTRY_COUNT])


def select_reply_candidates(unanswered: list[Candidate], now: datetime) -> list[Candidate]:
    """Return those within REPLY_HORIZON that are not full, with only the first of a series."""
    until = now + REPLY_HORIZON
    first_by_series: dict[UUID, Candidate] = {}
    for candidate in unanswered:
        if candidate.starts_at <= until and not candidate.is_full:
            first_by_series.setdefault(candidate.series_id or candidate.id, candidate)
    return list(first_by_series.values())


def list_personal_entries(
    membership: Membership, now: datetime, until: datetime
) -> list[AgendaEntry]:
    """Return the bookings and open tasks that start by `until`."""
    entries: list[AgendaEntry] = []
    if membership.tenant.has_module(Module.BOOKINGS):
        bookings = list_upcoming_bookings(membership, now).filter(starts_at__lte=until)
        entries += [build_booking_entry(booking, now) for booking in bookings]
    if membership.tenant.has_module(Module.TASKS):
        entries += map(build_task_entry, list_open_tasks(membership, until))
    return entries


def load_news(membership: Membership, now: datetime) -> tuple[list[PostSummaryResponse], int]:
    """Return the latest posts and the number of unread ones."""
    if not membership.tenant.has_module(Module.NEWS):
        return [], 0
    posts = list_post_summaries(membership, now)
    latest_posts = posts.order_by("-published_at", "-id")[:POST_COUNT]
    # Fetching a column is faster than compiling the subquery that counts a slice.
    unread_rows = posts.filter(is_unread=True).values_list("is_unread")[:MAX_BADGE_COUNT]
    return list(map(build_post_summary, latest_posts)), len(unread_rows)


def count_expected_visits(membership: Membership, now: datetime) -> int:
    if not membership.tenant.has_module(Module.VISITS):
        return 0
    return list_visits_expected_today(membership, now).count()


def get_home(membership: Membership, now: datetime) -> HomeResponse:
    candidates = list_candidates(membership, now)
    unanswered = [
        candidate
        for candidate in candidates
        if candidate.is_unanswered and candidate.starts_at > now
    ]
    replies = select_reply_candidates(unanswered, now)
    cards = replies[:MAX_REPLY_ENTRY_COUNT]
    until = now + AGENDA_HORIZON
    plans = select_leading_items(
        [item for item in candidates if item.is_planned and item.starts_at <= until], now
    )
    entries_by_id = load_entries(membership, plans + cards, now)
    plan_entries = [entries_by_id[item.id] for item in plans if item.id in entries_by_id]
    entries: list[AgendaEntry] = [*plan_entries, *list_personal_entries(membership, now, until)]
    posts, unread_post_count = load_news(membership, now)
    unanswered_counts = Counter(candidate.module for candidate in unanswered)
    return HomeResponse(
        entries=select_leading_items(sort_entries(entries), now),
        reply_entries=[entries_by_id[item.id] for item in cards if item.id in entries_by_id],
        omitted_reply_count=len(replies) - len(cards),
        posts=posts,
        unread_notification_count=count_unread_notifications(membership),
        badge_counts=BadgeCounts(
            news=unread_post_count,
            events=min(unanswered_counts[Module.EVENTS], MAX_BADGE_COUNT),
            meetings=min(unanswered_counts[Module.MEETINGS], MAX_BADGE_COUNT),
            visits=min(count_expected_visits(membership, now), MAX_BADGE_COUNT),
        ),
    )
