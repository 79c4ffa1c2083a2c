from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, Subquery, Value

from foyer.accounts.models import User
from foyer.reminders.models import Reminder
from foyer.reminders.plans import Commitment, CommitmentSource, Plan, PlanType, build_plan
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_user_memberships, load_with_dependant_check

# The earliest commitments that a member's list holds, per source.
MAX_COMMITMENT_COUNT = 500
# A plan that is rescheduled this soon after its start keeps the member's offset.
REMINDER_RETENTION = timedelta(days=30)


def load_reminded_memberships(user: User) -> list[Membership]:
    """Return the user's active memberships, with what `load_plans` reads. Needs no scope."""
    rows = list_user_memberships(user).filter(status=Membership.Status.ACTIVE)
    memberships = load_with_dependant_check(rows.only("tenant__enabled_modules"))
    for membership in memberships:
        membership.user = user
    return memberships


def get_default_offset(membership: Membership) -> int | None:
    return membership.user.default_reminder_offset_min if membership.user else None


def select_stored_offset(membership: Membership, target_column: str) -> Subquery:
    reminders = Reminder.objects.filter(
        membership_id=membership.id, target_id=OuterRef(target_column)
    )
    return Subquery(reminders.values("offset_min"))


def load_commitments(
    source: CommitmentSource, condition: Q, limit: int | None = None
) -> list[Commitment]:
    """Return the commitments that match `condition`, by start."""
    # Constants stay out of the query, where each takes as long to compile as a condition.
    constants, columns = {}, {}
    for name, column in source.columns._asdict().items():
        if isinstance(column, Value):
            constants[name] = column.value
        else:
            columns[name] = column
    rows = source.model.objects.filter(source.condition, condition)
    return [
        Commitment(**constants, **dict(zip(columns, row, strict=True)))
        for row in rows.order_by(source.columns.starts_at).values_list(*columns.values())[:limit]
    ]


def load_plans(membership: Membership, plan_types: Iterable[PlanType], now: datetime) -> list[Plan]:
    """Return the family's plans that have not started, with the offsets of `membership`."""
    commitments_by_target: dict[UUID, list[Commitment]] = defaultdict(list)
    type_by_target = {}
    for plan_type in plan_types:
        if not membership.tenant.has_module(plan_type.kind.module):
            continue
        members = membership.family if plan_type.reminds_guardians else [membership]
        member_ids = [member.id for member in members]
        for source in plan_type.sources:
            condition = Q((f"{source.columns.starts_at}__gt", now), membership_id__any=member_ids)
            for commitment in load_commitments(source, condition, MAX_COMMITMENT_COUNT):
                commitments_by_target[commitment.target_id].append(commitment)
                type_by_target[commitment.target_id] = plan_type

    reminders = Reminder.objects.filter(membership_id=membership.id, target_id__any=type_by_target)
    stored_offsets = dict(reminders.values_list("target_id", "offset_min"))
    default_offset_min = get_default_offset(membership)
    plans = [
        build_plan(type_by_target[id], commitments, stored_offsets.get(id), default_offset_min)
        for id, commitments in commitments_by_target.items()
    ]
    return sorted(plans, key=lambda plan: plan.commitments[0].starts_at)


def build_obsolete_filter(plan_type: PlanType, now: datetime) -> Q:
    """Match the Reminders whose target is deleted or past REMINDER_RETENTION. Needs no scope."""
    is_past = Q((f"{plan_type.target_start_field}__lt", now - REMINDER_RETENTION))
    current_target = plan_type.target_model._base_manager.filter(~is_past, id=OuterRef("target_id"))
    return Q(~Exists(current_target), target_type=plan_type.kind.target_type)
