from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from foyer.accounts.models import User
from foyer.reminders.models import Reminder
from foyer.reminders.plans import Commitment, CommitmentSource, Plan, PlanType, build_plan
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.queries import list_user_memberships

# The earliest commitments that a member's list holds, per source.
MAX_COMMITMENT_COUNT = 500
# A plan that is rescheduled this soon after its start keeps the member's offset.
REMINDER_RETENTION = timedelta(days=30)
IS_OF_ACTIVE_MEMBER = Q(membership__status=Membership.Status.ACTIVE)


def list_reminded_memberships(user: User) -> QuerySet[Membership]:
    """Return the user's active memberships. Needs no scope."""
    memberships = list_user_memberships(user).select_related("user")
    return memberships.filter(status=Membership.Status.ACTIVE)


def get_default_offset(membership: Membership) -> int | None:
    return membership.user.default_reminder_offset_min if membership.user else None


def select_stored_offset(membership: Membership, target_column: str) -> Subquery:
    reminders = Reminder.objects.filter(
        membership_id=membership.id, target_id=OuterRef(target_column)
    )
    return Subquery(reminders.values("offset_min"))


def load_dependant_names(membership: Membership) -> dict[UUID, str]:
    guardianships = Guardianship.objects.filter(guardian_id=membership.id)
    return dict(guardianships.values_list("dependant_id", "dependant__name"))


def load_commitments(
    source: CommitmentSource, condition: Q, limit: int | None = None
) -> list[Commitment]:
    """Return the commitments of active members that match `condition`, by start."""
    rows = source.model.objects.filter(source.condition, condition, IS_OF_ACTIVE_MEMBER).order_by(
        source.columns.starts_at
    )
    columns = [getattr(source.columns, name) for name in Commitment._fields]
    return list(map(Commitment._make, rows.values_list(*columns)[:limit]))


def load_plans(
    membership: Membership,
    dependant_ids: Collection[UUID],
    plan_types: Iterable[PlanType],
    now: datetime,
) -> list[Plan]:
    """Return the family's plans that have not started, with the offsets of `membership`."""
    commitments_by_target: dict[UUID, list[Commitment]] = defaultdict(list)
    type_by_target = {}
    for plan_type in plan_types:
        if not membership.tenant.has_module(plan_type.kind.module):
            continue
        member_ids = [membership.id, *(dependant_ids if plan_type.reminds_guardians else [])]
        for source in plan_type.sources:
            condition = Q((f"{source.columns.starts_at}__gt", now), membership_id__in=member_ids)
            for commitment in load_commitments(source, condition, MAX_COMMITMENT_COUNT):
                commitments_by_target[commitment.target_id].append(commitment)
                type_by_target[commitment.target_id] = plan_type

    reminders = Reminder.objects.filter(membership_id=membership.id, target_id__in=type_by_target)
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
