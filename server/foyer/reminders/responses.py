from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.reminders.plans import Plan
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class ReminderResponse(ApiStruct):
    """A plan of the member (`isOwn`), of their dependants, or of both.

    `siteName` is the typed address of an event that has one. `eventId` is an event's `targetId`.
    A waitlisted plan has an offset, and no reminder until the promotion.
    """

    tenant_id: UUID
    target_type: TargetType
    target_id: UUID
    event_id: UUID | None
    title: str
    starts_at: datetime
    ends_at: datetime | None
    site_name: str | None
    reminder_offset_min: int | None
    is_waitlisted: bool
    is_own: bool
    dependant_names: list[str]
    duty_titles: list[str]


class ReminderListResponse(ApiStruct):
    results: list[ReminderResponse]


class ReminderPreferenceResponse(ApiStruct):
    default_offset_min: int | None


def build_reminder_response(plan: Plan, membership: Membership) -> ReminderResponse:
    first = plan.commitments[0]
    member_ids = {commitment.membership_id for commitment in plan.commitments}
    return ReminderResponse(
        tenant_id=membership.tenant_id,
        target_type=plan.target_type,
        target_id=first.target_id,
        event_id=first.target_id if plan.target_type == TargetType.EVENT else None,
        title=first.title,
        starts_at=first.starts_at,
        ends_at=first.ends_at,
        site_name=first.site_name or first.address or None,
        reminder_offset_min=plan.offset_min,
        is_waitlisted=first.is_waitlisted,
        is_own=membership.id in member_ids,
        dependant_names=sorted(
            member.name for member in membership.dependants if member.id in member_ids
        ),
        duty_titles=plan.duty_titles,
    )
