from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.events import rules
from foyer.events.models import RsvpStatus
from foyer.locations.responses import SiteResponse, build_related_site_response


class RsvpResponse(ApiStruct):
    status: RsvpStatus
    waitlist_position: int | None
    reminder_offset_min: int | None


class EventResponse(ApiStruct):
    id: UUID
    title: str
    description: str
    starts_at: datetime
    ends_at: datetime
    site: SiteResponse | None
    capacity: int | None
    accepted_count: int
    remaining_capacity: int | None
    waitlist_count: int
    is_cancelled: bool
    rsvp: RsvpResponse | None
    permitted_actions: list[rules.EventAction]


class EventPage(Page):
    results: list[EventResponse]


class ReminderResponse(ApiStruct):
    tenant_id: UUID
    event_id: UUID
    title: str
    starts_at: datetime
    site_name: str | None
    reminder_offset_min: int


class ReminderListResponse(ApiStruct):
    results: list[ReminderResponse]


class ReminderPreferenceResponse(ApiStruct):
    default_offset_min: int | None


def build_rsvp_response(row: Mapping[str, Any]) -> RsvpResponse | None:
    if row["own_rsvp__status"] is None:
        return None
    return RsvpResponse(
        status=row["own_rsvp__status"],
        waitlist_position=row["own_rsvp__waitlist_position"],
        reminder_offset_min=row["own_rsvp__reminder_offset_min"],
    )


def build_event_response(row: Mapping[str, Any], now: datetime) -> EventResponse:
    """Build the response from a row of `queries.list_event_rows`."""
    remaining_capacity = rules.get_remaining_capacity(row["capacity"], row["accepted_count"])
    permitted_actions = []
    if rules.is_rsvp_open(row["starts_at"], row["cancelled_at"], now):
        permitted_actions = rules.list_permitted_actions(
            row["own_rsvp__status"], is_full=remaining_capacity == 0
        )
    return EventResponse(
        id=row["id"],
        title=row["title"],
        description=row["description"],
        starts_at=row["starts_at"],
        ends_at=row["ends_at"],
        site=build_related_site_response(row),
        capacity=row["capacity"],
        accepted_count=row["accepted_count"],
        remaining_capacity=remaining_capacity,
        waitlist_count=row["waitlist_count"],
        is_cancelled=row["cancelled_at"] is not None,
        rsvp=build_rsvp_response(row),
        permitted_actions=permitted_actions,
    )


def build_event_page(rows: list[Any], next_url: str | None, now: datetime) -> EventPage:
    return EventPage(results=[build_event_response(row, now) for row in rows], next=next_url)


def build_reminder_response(row: Mapping[str, Any], tenant_id: UUID) -> ReminderResponse:
    """Build the response from a row of `queries.list_reminder_rows`."""
    return ReminderResponse(
        tenant_id=tenant_id,
        event_id=row["id"],
        title=row["title"],
        starts_at=row["starts_at"],
        site_name=row["site__name"],
        reminder_offset_min=row["own_rsvp__reminder_offset_min"],
    )
