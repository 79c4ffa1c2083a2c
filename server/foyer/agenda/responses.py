from datetime import date, datetime
from typing import Literal
from uuid import UUID

from foyer.bookings.responses import BookingResponse
from foyer.core.responses import ApiStruct, Page
from foyer.events.responses import EventDetailResponse
from foyer.meetings.responses import MeetingDetailResponse
from foyer.tasks.responses import TaskResponse
from foyer.tenants.responses import FamilyMemberResponse


class BaseEntry(ApiStruct, tag_field="type"):
    """Subclasses add the item's whole `detail`, so that the app can open it offline."""

    id: UUID
    title: str
    starts_at: datetime | None
    ends_at: datetime | None


class EventEntry(BaseEntry, tag="event"):
    detail: EventDetailResponse


class MeetingEntry(BaseEntry, tag="meeting"):
    """`endsAt` is estimated when `detail.endsAt` is null."""

    detail: MeetingDetailResponse


class BookingEntry(BaseEntry, tag="booking"):
    detail: BookingResponse


class TaskEntry(BaseEntry, tag="task"):
    """`startsAt` is the task's `dueAt`."""

    detail: TaskResponse


AgendaEntry = EventEntry | MeetingEntry | BookingEntry | TaskEntry


DueItemType = Literal["form", "article"]


class DueItem(ApiStruct):
    """A form to submit or an article to confirm. `dueOn` is the same day in every zone.

    For a reader with dependants, a form's `family` has the family members who still owe it.
    """

    type: DueItemType
    id: UUID
    title: str
    due_on: date | None
    family: list[FamilyMemberResponse] = []


class AgendaResponse(Page):
    """The whole agenda as one page. `distantTasks` are due after the 60 days of `results`.

    An event is one entry if any family member is going or has claimed one of its duties. The
    `family` of its `detail`, and of each duty there, names them.
    """

    results: list[AgendaEntry]
    distant_tasks: list[TaskEntry]
    due_items: list[DueItem]
    waitlisted_event_count: int
