"""What search covers, in the order of its groups."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal

from django.db.models import Case, F, QuerySet, When

from foyer.bookings.queries import list_visible_resources
from foyer.events.queries import list_visible_events
from foyer.files.queries import list_visible_files
from foyer.forms.queries import list_visible_forms
from foyer.knowledge.queries import list_visible_articles
from foyer.meetings.queries import list_visible_meetings
from foyer.news.queries import list_visible_posts
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

ResultType = Literal["event", "meeting", "post", "article", "file", "form", "resource"]

SCHEDULE_COLUMNS = {
    "starts_at": "starts_at",
    "cancelled_at": "cancelled_at",
    "detail": "site__name",
}


@dataclass(frozen=True)
class SearchSource:
    type: ResultType
    module: Module
    # Takes the membership and the current time; returns the visible rows in result order.
    list_rows: Callable[[Membership, datetime], QuerySet[Any]]
    title_column: str = "title"
    # The text that `full_vector` adds to the title. None when it adds nothing.
    body_column: str | None = None
    # Whether a body is long enough to hold most combinations of common words.
    has_long_bodies: bool = False
    # Columns by the name of the SearchResult field that they fill.
    detail_columns: dict[str, str] = field(default_factory=dict)


def order_upcoming_first(rows: QuerySet[Any], now: datetime) -> QuerySet[Any]:
    """Order upcoming rows soonest first, then past rows latest first."""
    upcoming_start = Case(When(starts_at__gte=now, then=F("starts_at")))
    return rows.order_by(upcoming_start.asc(nulls_last=True), "-starts_at")


SOURCES = [
    SearchSource(
        "event",
        Module.EVENTS,
        lambda membership, now: order_upcoming_first(list_visible_events(membership), now),
        body_column="description",
        detail_columns=SCHEDULE_COLUMNS,
    ),
    SearchSource(
        "meeting",
        Module.MEETINGS,
        lambda membership, now: order_upcoming_first(list_visible_meetings(membership), now),
        body_column="agenda_items",
        detail_columns=SCHEDULE_COLUMNS,
    ),
    SearchSource(
        "post",
        Module.NEWS,
        lambda membership, now: list_visible_posts(membership, now).order_by("-published_at"),
        body_column="body_text",
        has_long_bodies=True,
        detail_columns={"published_at": "published_at"},
    ),
    SearchSource(
        "article",
        Module.KNOWLEDGE,
        lambda membership, now: list_visible_articles(membership).order_by("title"),
        body_column="body_text",
        has_long_bodies=True,
        detail_columns={"detail": "category__name"},
    ),
    SearchSource(
        "file",
        Module.FILES,
        lambda membership, now: list_visible_files(membership).order_by("-updated_at"),
        title_column="name",
        detail_columns={"size_bytes": "size_bytes"},
    ),
    SearchSource(
        "form",
        Module.FORMS,
        lambda membership, now: list_visible_forms(membership).order_by("title"),
        body_column="description",
        detail_columns={"detail": "description"},
    ),
    SearchSource(
        "resource",
        Module.BOOKINGS,
        lambda membership, now: list_visible_resources(membership).order_by("name"),
        title_column="name",
        body_column="description",
        detail_columns={"detail": "description"},
    ),
]
