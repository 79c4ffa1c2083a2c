from datetime import date, datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.events import rules
from foyer.events.attendees import AttendeeResponse
from foyer.events.models import RsvpStatus
from foyer.locations.responses import SiteResponse
from foyer.storage.responses import CoverImageResponse
from foyer.tenants.responses import FamilyMemberResponse


class RsvpResponse(ApiStruct):
    status: RsvpStatus
    waitlist_position: int | None
    reminder_offset_min: int | None
    note: str


class FamilyRsvpResponse(FamilyMemberResponse):
    rsvp: RsvpResponse | None
    permitted_actions: list[rules.EventAction]


class AllDayResponse(ApiStruct):
    """These days are the same in every time zone."""

    first_day: date
    last_day: date


class SeriesResponse(ApiStruct):
    """Every `intervalWeeks` weeks, or else in week `weekOfMonth` (1 to 4; -1 is the last).

    `weekdays` are 1 (Monday) to 7, in the tenant's time zone.
    """

    id: UUID
    ends_on: date
    weekdays: list[int]
    interval_weeks: int | None
    week_of_month: int | None


class EventResponse(ApiStruct):
    """`faces` are up to three members who are going, or null if the tenant shows no attendees.

    `rsvp` and `permittedActions` are the reader's own. `family` has an item for each family member
    in the audience, the reader first, and is empty for a reader with no dependants.
    """

    id: UUID
    title: str
    description: str
    cover_image: CoverImageResponse | None
    starts_at: datetime
    ends_at: datetime
    all_day: AllDayResponse | None
    series: SeriesResponse | None
    site: SiteResponse | None
    address: str
    capacity: int | None
    accepted_count: int
    remaining_capacity: int | None
    waitlist_count: int
    faces: list[AttendeeResponse] | None
    reply_by: datetime | None
    is_cancelled: bool
    cancellation_reason: str
    rsvp: RsvpResponse | None
    rsvp_version: int
    permitted_actions: list[rules.EventAction]
    family: list[FamilyRsvpResponse] = []


class FamilyClaimResponse(FamilyMemberResponse):
    is_claimed: bool
    permitted_actions: list[rules.DutyAction]


class DutyResponse(ApiStruct):
    """For a reader with dependants, `family` has the reader and the dependants in the audience."""

    id: UUID
    title: str
    capacity: int
    claimed_count: int
    is_claimed: bool
    permitted_actions: list[rules.DutyAction]
    family: list[FamilyClaimResponse] = []


class EventDetailResponse(EventResponse, kw_only=True):
    duties: list[DutyResponse]


class EventPage(Page):
    results: list[EventResponse]


class AttendeePage(Page):
    """`unnamedCount` more members are going, whose names are not shown."""

    results: list[AttendeeResponse]
    unnamed_count: int


class DependantPreferenceResponse(FamilyMemberResponse):
    is_name_hidden: bool


class AttendeePreferenceResponse(ApiStruct):
    """`isNameHidden` is the member's choice, and `showsAttendees` the tenant's.

    `dependants` are those without a sign-in, for whom the member chooses.
    """

    is_name_hidden: bool
    shows_attendees: bool
    dependants: list[DependantPreferenceResponse] = []
