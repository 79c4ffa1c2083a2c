"""The frames that follow an RSVP. They spare the audience's apps from refetching the event."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from foyer.core.responses import ApiStruct
from foyer.events import rules
from foyer.events.attendees import AttendeeResponse, load_faces
from foyer.events.models import Event, RsvpStatus
from foyer.notifications.frames import UpdateFrame
from foyer.notifications.live import publish_frame, publish_update
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import include_guardians


class RsvpSummary(ApiStruct):
    """The keys of `permittedActionsByStatus` are the RSVP statuses and `unanswered`."""

    rsvp_version: int
    accepted_count: int
    remaining_capacity: int | None
    waitlist_count: int
    faces: list[AttendeeResponse] | None
    permitted_actions_by_status: dict[str, list[rules.EventAction]]


class RsvpSummaryFrame(UpdateFrame):
    """A member replied. The summary replaces the values of an event with a lower `rsvpVersion`."""

    rsvp_summary: RsvpSummary


class OwnRsvpFrame(UpdateFrame):
    """The RSVP of the recipient or of a dependant changed in `rsvpVersion`."""

    rsvp_version: int


def build_rsvp_summary(event: Event, faces: list[AttendeeResponse]) -> RsvpSummary:
    """Summarise an event whose RSVP is open."""
    remaining_capacity = rules.get_remaining_capacity(event.capacity, event.accepted_count)
    return RsvpSummary(
        rsvp_version=event.rsvp_version,
        accepted_count=event.accepted_count,
        remaining_capacity=remaining_capacity,
        waitlist_count=event.waitlist_count,
        faces=faces if event.tenant.shows_attendees else None,
        permitted_actions_by_status={
            status or "unanswered": rules.list_permitted_actions(status, remaining_capacity == 0)
            for status in [None, *RsvpStatus.values]
        },
    )


def load_audience_ids(event: Event) -> set[UUID] | None:
    """Return the audience and their guardians, or None for the whole tenant."""
    if not event.audience_group_ids:
        return None
    rows = event.list_audience_memberships().values_list("id", "guardian_links__guardian_id")
    return {membership_id for row in rows for membership_id in row if membership_id}


def publish_rsvp_summary(event: Event, faces: list[AttendeeResponse] | None) -> None:
    """After commit, send the event's counts and faces to its audience and their guardians.

    The audience, and the faces if `faces` is None, are loaded once the event's lock is released.
    """

    def send_summary() -> None:
        summary = build_rsvp_summary(event, load_faces(event) if faces is None else faces)
        frame = RsvpSummaryFrame(event.tenant_id, TargetType.EVENT.value, event.id, summary)
        publish_frame(frame, load_audience_ids(event))

    transaction.on_commit(send_summary, robust=True)


def publish_own_rsvp_change(event: Event, recipient_ids: Iterable[UUID]) -> None:
    """After commit, tell `recipient_ids` to refetch the event and their plans."""
    frame = OwnRsvpFrame(event.tenant_id, TargetType.EVENT.value, event.id, event.rsvp_version)
    publish_frame(frame, recipient_ids)


def publish_position_change(event: Event, membership_ids: Iterable[UUID]) -> None:
    """After commit, tell the members who moved up the waitlist to refetch the event."""
    publish_update(TargetType.EVENT, event.id, include_guardians(membership_ids))
