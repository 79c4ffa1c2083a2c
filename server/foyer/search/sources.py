"""What search covers, in the order of its groups."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, Literal

from django.db.models import Case, Expression, F, OrderBy, QuerySet, When
from django.db.models.functions import Now

from foyer.bookings.queries import list_visible_resources
from foyer.events.queries import list_visible_events
from foyer.files.queries import list_visible_files
from foyer.forms.queries import list_visible_forms
from foyer.knowledge.queries import list_visible_articles
from foyer.meetings.queries import list_visible_meetings
from foyer.news.queries import list_visible_posts
from foyer.tenants.models import Viewer
from foyer.tenants.modules import Module

ResultType = Literal["event", "meeting", "post", "article", "file", "form", "resource"]

# Upcoming items, soonest first, then past items, latest first.
UPCOMING_FIRST = (
    Case(When(starts_at__gte=Now(), then=F("starts_at"))).asc(nulls_last=True),
    "-starts_at",
)
SCHEDULE_COLUMNS = {
    "starts_at": "starts_at",
    "cancelled_at": "cancelled_at",
    "detail": "site__name",
}


@dataclass(frozen=True, eq=False)
class SearchSource:
    type: ResultType
    module: Module
    list_visible_rows: Callable[[Viewer], QuerySet[Any]]
    ordering: tuple[str | Expression | OrderBy, ...]
    title_column: str = "title"
    # The text that `full_vector` adds to the title. None when it adds nothing.
    body_column: str | None = None
    # Columns by the name of the SearchResult field that they fill.
    detail_columns: dict[str, str] = field(default_factory=dict)


SOURCES = [
    SearchSource(
        "event",
        Module.EVENTS,
        list_visible_events,
        ordering=UPCOMING_FIRST,
        body_column="description",
        detail_columns=SCHEDULE_COLUMNS,
    ),
    SearchSource(
        "meeting",
        Module.MEETINGS,
        list_visible_meetings,
        ordering=UPCOMING_FIRST,
        body_column="agenda_items",
        detail_columns=SCHEDULE_COLUMNS,
    ),
    SearchSource(
        "post",
        Module.NEWS,
        list_visible_posts,
        ordering=("-published_at",),
        body_column="body_text",
        detail_columns={"published_at": "published_at"},
    ),
    SearchSource(
        "article",
        Module.KNOWLEDGE,
        list_visible_articles,
        ordering=("title",),
        body_column="body_text",
        detail_columns={"detail": "category__name"},
    ),
    SearchSource(
        "file",
        Module.FILES,
        list_visible_files,
        ordering=("-updated_at",),
        title_column="name",
        detail_columns={"size_bytes": "size_bytes"},
    ),
    SearchSource(
        "form",
        Module.FORMS,
        list_visible_forms,
        ordering=("title",),
        body_column="description",
        detail_columns={"detail": "description"},
    ),
    SearchSource(
        "resource",
        Module.BOOKINGS,
        list_visible_resources,
        ordering=("name",),
        title_column="name",
        body_column="description",
        detail_columns={"detail": "description"},
    ),
]
