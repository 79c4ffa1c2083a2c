from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, lock_row, replace_child_rows
from foyer.events import announcements, waitlist
from foyer.events.models import Duty, DutyClaim, Event
from foyer.events.notifications import EVENT_REMINDER
from foyer.events.queries import list_visible_events
from foyer.events.services.locks import is_upcoming_or_running, require_open_rsvp
from foyer.notifications.corrections import correct_parameters
from foyer.notifications.kinds import join_details
from foyer.notifications.live import publish_update
from foyer.notifications.models import Notification
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import (
    build_visibility_filter,
    list_represented_members,
    lock_membership,
    require_acting_for,
)

MAX_DUTY_COUNT = 30


def lock_duty(actor: Membership, membership: Membership, duty_id: UUID) -> Duty:
    """Lock the duty's event, and return the duty as it is after the wait.

    Any member who sees the event can help, also a guardian who is not in its audience.
    """
    lock_membership(membership, list_represented_members())
    require_acting_for(actor, membership)
    event_id = get_object_or_404(Duty.objects.only("event"), id=duty_id).event_id
    event = lock_row(list_visible_events(membership), event_id)
    require_open_rsvp(event)
    return get_object_or_404(event.duties, id=duty_id)


def publish_claim_change(event: Event, membership: Membership) -> None:
    waitlist.save_member_change(event, membership)
    publish_update(TargetType.EVENT, event.id)


@transaction.atomic
def claim_duty(actor: Membership, membership: Membership, duty_id: UUID) -> Duty:
    duty = lock_duty(actor, membership, duty_id)
    helper_ids = set(duty.claims.values_list("membership_id", flat=True))
    if membership.id not in helper_ids:
        if len(helper_ids) >= duty.capacity:
            raise ConflictError("duty_full", _("Enough people are helping with this."))
        duty.claims.create(membership=membership)
        publish_claim_change(duty.event, membership)
    return duty


@transaction.atomic
def release_duty(actor: Membership, membership: Membership, duty_id: UUID) -> Duty:
    duty = lock_duty(actor, membership, duty_id)
    if claim := duty.claims.filter(membership=membership).first():
        claim.delete()
        publish_claim_change(duty.event, membership)
    return duty


def list_inaccessible_claims() -> QuerySet[DutyClaim]:
    return DutyClaim.objects.exclude(build_visibility_filter("duty__event"))


def revoke_claims(claims: QuerySet[DutyClaim]) -> None:
    """Delete `claims` on locked events. A helper is notified once per duty, for all its dates."""
    claims_by_series_key = defaultdict(list)
    for claim in claims.select_related("duty__event"):
        if is_upcoming_or_running(claim.duty.event):
            claims_by_series_key[claim.duty.series_key].append(claim)
    for duty_claims in claims_by_series_key.values():
        announcements.notify_claims_revoked(duty_claims)
    claims.delete()


def copy_duties(duties: Sequence[Duty], events: Sequence[Event]) -> None:
    """Create or update the copy of each of `duties` on each of `events`."""
    for duty in duties:
        values = {"title": duty.title, "capacity": duty.capacity}
        copies = Duty.objects.filter(event__in=events, series_key=duty.series_key)
        copies.update(**values)
        event_ids_with_copy = set(copies.values_list("event_id", flat=True))
        Duty.objects.bulk_create(
            Duty(event=event, series_key=duty.series_key, **values)
            for event in events
            if event.id not in event_ids_with_copy
        )


def correct_reminders(previous_duties: Sequence[Duty]) -> None:
    """Make the reminders that name one of `previous_duties` follow its renaming or deletion."""
    event_ids = {duty.event_id for duty in previous_duties}
    titles = dict(Duty.objects.filter(event__in=event_ids).values_list("id", "title"))
    for reminder in Notification.objects.filter(kind=EVENT_REMINDER.name, target_id__in=event_ids):
        # The result of `join_details` for all the duties of the member's family.
        previous_text = (reminder.parameters or {}).get("duty_title", "")
        current_titles = {
            titles.get(duty.id, "")
            for duty in previous_duties
            if duty.event_id == reminder.target_id and f"· {duty.title} ·" in f"· {previous_text} ·"
        }
        if (text := join_details(*sorted(current_titles))) != previous_text:
            correct_parameters([reminder], duty_title=text)


def replace_duties(event: Event, rows: Sequence[Values], later_events: Sequence[Event]) -> None:
    """Make `rows` the duties of `event`, and apply that to `later_events` of its series."""
    if len(rows) > MAX_DUTY_COUNT:
        raise ValidationError(f"An event can have up to {MAX_DUTY_COUNT} duties.")
    previous_duties = list(Duty.objects.filter(event__in=[event, *later_events]))
    dropped_duties = event.duties.exclude(id__in=[row["id"] for row in rows if row.get("id")])
    dropped_copies = Duty.objects.filter(
        event__in=[event, *later_events], series_key__in=dropped_duties.values("series_key")
    )
    revoke_claims(DutyClaim.objects.filter(duty__in=dropped_copies))
    dropped_copies.delete()
    copy_duties(replace_child_rows(event, "duties", rows), later_events)
    correct_reminders(previous_duties)
