"""The replies that the bell offers and shows for an event or a meeting."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal
from uuid import UUID

import msgspec

from foyer.core.responses import ApiStruct
from foyer.delivery.domains import is_answerable
from foyer.delivery.rendering import BellEntry
from foyer.events import rules as event_rules
from foyer.events.models import Rsvp
from foyer.meetings import rules as meeting_rules
from foyer.meetings.models import MeetingResponse
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType

ReplyAction = Literal[event_rules.EventAction, "confirm"]
REPLY_MODELS: dict[str, type[Rsvp | MeetingResponse]] = {
    TargetType.EVENT: Rsvp,
    TargetType.MEETING: MeetingResponse,
}


class MemberReplyResponse(ApiStruct):
    """`status` is that of the member's RSVP or meeting response, or null if they have none."""

    membership_id: UUID
    name: str
    status: str | None
    permitted_actions: Sequence[ReplyAction]


class BellInvitationResponse(ApiStruct):
    """An event or meeting whose replies are open, with a reply per family member concerned."""

    title: str
    starts_at: datetime
    replies: list[MemberReplyResponse]


class Plan(msgspec.Struct):
    """The target values that decide who can reply, and how."""

    title: str
    starts_at: datetime
    cancelled_at: datetime | None
    audience_group_ids: list[UUID]
    capacity: int | None = None
    accepted_count: int = 0


def find_open_plan(entry: BellEntry, now: datetime) -> Plan | None:
    notification = entry.record.notification
    if entry.target_values is None or not is_answerable(notification):
        return None
    plan = msgspec.convert(entry.target_values, Plan)
    is_event = notification.target_type == TargetType.EVENT
    is_open = event_rules.is_rsvp_open if is_event else meeting_rules.is_reply_open
    return plan if is_open(plan.starts_at, plan.cancelled_at, now) else None


def list_permitted_actions(
    target_type: str, plan: Plan, status: str | None
) -> Sequence[ReplyAction]:
    if target_type == TargetType.MEETING:
        return ["confirm", "decline"]
    is_full = event_rules.get_remaining_capacity(plan.capacity, plan.accepted_count) == 0
    return event_rules.list_permitted_actions(status, is_full)


def load_family(reader: Membership, entries: Sequence[BellEntry]) -> list[Membership]:
    if not any(entry.record.concerned_membership_ids for entry in entries):
        return [reader]
    dependants = Membership.objects.filter(
        guardian_links__guardian_id=reader.id, status=Membership.Status.ACTIVE
    )
    return [reader, *dependants.order_by("name")]


def is_invited(member: Membership, plan: Plan) -> bool:
    group_ids = set(plan.audience_group_ids)
    is_in_audience = not group_ids or not group_ids.isdisjoint(member.group_ids)
    return is_in_audience and not member.is_guardian_only


def load_statuses(
    family: Sequence[Membership], entries: Sequence[BellEntry]
) -> dict[tuple[UUID, UUID], str]:
    """Return the status by target id and membership id, with a query per target type."""
    notifications = [entry.record.notification for entry in entries]
    statuses = {}
    for target_type in {notification.target_type for notification in notifications}:
        column = f"{target_type}_id"
        target_ids = [item.target_id for item in notifications if item.target_type == target_type]
        replies = REPLY_MODELS[target_type].objects.filter(
            membership_id__in=[member.id for member in family], **{f"{column}__in": target_ids}
        )
        for target_id, membership_id, status in replies.values_list(
            column, "membership_id", "status"
        ):
            statuses[target_id, membership_id] = status
    return statuses


def load_invitations(
    reader: Membership, entries: Sequence[BellEntry], now: datetime
) -> dict[UUID, BellInvitationResponse]:
    """Return by record id the invitations among `entries`."""
    plans = {entry.record.id: plan for entry in entries if (plan := find_open_plan(entry, now))}
    entries = [entry for entry in entries if entry.record.id in plans]
    family = load_family(reader, entries)
    statuses = load_statuses(family, entries)
    invitations = {}
    for record, *_ in entries:
        plan, notification = plans[record.id], record.notification
        concerned_ids = record.concerned_membership_ids or [reader.id]
        replies = []
        for member in family:
            if member.id in concerned_ids and is_invited(member, plan):
                status = statuses.get((notification.target_id, member.id))
                actions = list_permitted_actions(notification.target_type, plan, status)
                replies.append(MemberReplyResponse(member.id, member.name, status, actions))
        invitations[record.id] = BellInvitationResponse(plan.title, plan.starts_at, replies)
    return invitations
