"""Adds each due reminder to the bell, and delivers those that no phone has reported."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import DateTimeField, Exists, ExpressionWrapper, F, OuterRef, Q
from django.utils import timezone

from foyer.notifications.kinds import Parameters
from foyer.notifications.recipients import Recipients, map_recipients
from foyer.notifications.services import build_notification, save_notifications
from foyer.reminders.models import Reminder, ScheduledReminder
from foyer.reminders.offsets import MAX_OFFSET, OFFSETS_MIN
from foyer.reminders.plans import CommitmentSource, Plan, PlanType, build_plan
from foyer.reminders.queries import get_default_offset, load_commitments
from foyer.reminders.services import build_reminder, upsert_reminders
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.models import Membership, Tenant

# The relations from a commitment's row to a person reminded.
MEMBER = "membership"
GUARDIAN = "membership__guardian_links__guardian"

IS_OF_ACTIVE_MEMBER = Q(membership__status=Membership.Status.ACTIVE)


def list_recipient_routes(plan_type: PlanType) -> list[tuple[CommitmentSource, str]]:
    relations = [MEMBER, GUARDIAN] if plan_type.reminds_guardians else [MEMBER]
    return [(source, relation) for source in plan_type.sources for relation in relations]


def build_due_filter(source: CommitmentSource, recipient: str, now: datetime) -> Q:
    """Match the rows of `source` whose relation `recipient` has a reminder due. Needs no scope.

    A reminder time that had passed before the commitment or the choice is never due.
    """
    starts_at, committed_at = source.columns.starts_at, source.columns.committed_at
    stored_reminder = Reminder._base_manager.filter(
        membership_id=OuterRef(recipient), target_id=OuterRef(source.columns.target_id)
    )
    remind_at = ExpressionWrapper(
        OuterRef(starts_at) - F("offset_min") * timedelta(minutes=1), DateTimeField()
    )
    due_reminder = stored_reminder.alias(remind_at=remind_at).filter(
        Q(reminded_for=None) | ~Q(reminded_for=remind_at),
        chosen_at__lte=remind_at,
        remind_at__gte=OuterRef(committed_at),
        remind_at__lte=now,
    )
    is_default_due = Q()
    for offset_min in OFFSETS_MIN:
        offset = timedelta(minutes=offset_min)
        is_default_due |= Q(
            (f"{recipient}__user__default_reminder_offset_min__gte", offset_min),
            (f"{committed_at}__lt", F(starts_at) - offset),
            (f"{starts_at}__lte", now + offset),
        )
    return Q(
        source.condition,
        ~Q(source.columns.is_waitlisted),
        IS_OF_ACTIVE_MEMBER,
        (f"{recipient}__status", Membership.Status.ACTIVE),
        (f"{recipient}__user__isnull", False),
        (f"{starts_at}__gt", now),
        (f"{starts_at}__lte", now + MAX_OFFSET),
        Exists(due_reminder) | (~Exists(stored_reminder) & is_default_due),
    )


def load_due_recipient_ids(plan_type: PlanType, target_id: UUID, now: datetime) -> set[UUID]:
    recipient_ids: set[UUID] = set()
    for source, recipient in list_recipient_routes(plan_type):
        is_due = build_due_filter(source, recipient, now)
        rows = source.model.objects.filter(is_due, Q((source.columns.target_id, target_id)))
        recipient_ids.update(rows.values_list(recipient, flat=True))
    return recipient_ids


def load_plan_by_recipient(
    plan_type: PlanType, target_id: UUID, recipient_ids: Collection[UUID]
) -> dict[Membership, Plan]:
    commitments_by_member = defaultdict(list)
    for source in plan_type.sources:
        condition = Q(IS_OF_ACTIVE_MEMBER, (source.columns.target_id, target_id))
        for commitment in load_commitments(source, condition):
            if not commitment.is_waitlisted:
                commitments_by_member[commitment.membership_id].append(commitment)
    members = Membership.objects.filter(id__in=commitments_by_member)
    concerned_ids = map_recipients(members, plan_type.kind.recipient_rule)
    reminders = Reminder.objects.filter(membership_id__in=recipient_ids, target_id=target_id)
    stored_offsets = dict(reminders.values_list("membership_id", "offset_min"))

    plans = {}
    recipients = Membership.objects.filter(id__in=concerned_ids.keys() & recipient_ids)
    for recipient in recipients.select_related("user").only("user__default_reminder_offset_min"):
        member_ids = concerned_ids[recipient.id] or [recipient.id]
        commitments = [commitment for id in member_ids for commitment in commitments_by_member[id]]
        plans[recipient] = build_plan(
            plan_type, commitments, stored_offsets.get(recipient.id), get_default_offset(recipient)
        )
    return plans


def list_concerned_ids(recipient: Membership, plan: Plan) -> list[UUID]:
    member_ids = list(dict.fromkeys(commitment.membership_id for commitment in plan.commitments))
    return [] if member_ids == [recipient.id] else member_ids


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """A JavaScript date has no microseconds."""
    return timestamp - timedelta(microseconds=timestamp.microsecond % 1000)


@transaction.atomic
def send_target_reminders(plan_type: PlanType, target_id: UUID, now: datetime) -> None:
    # The target's lock makes overlapping scans send each reminder once.
    targets = plan_type.target_model.objects.select_for_update(no_key=True)
    target = targets.filter(id=target_id).first()
    if target is None:
        return
    recipient_ids = load_due_recipient_ids(plan_type, target_id, now)
    reports = ScheduledReminder.objects.filter(target_id=target_id)
    reported_times = {
        (user_id, truncate_to_milliseconds(remind_at))
        for user_id, remind_at in reports.values_list("device_session__user_id", "remind_at")
    }

    reminders = []
    batches: dict[tuple[Parameters, bool], Recipients] = defaultdict(dict)
    for recipient, plan in load_plan_by_recipient(plan_type, target_id, recipient_ids).items():
        reminder = build_reminder(recipient.id, plan)
        remind_at = plan.commitments[0].starts_at - timedelta(minutes=reminder.offset_min)
        reminder.reminded_for = remind_at
        reminders.append(reminder)
        is_on_device = (recipient.user_id, truncate_to_milliseconds(remind_at)) in reported_times
        batch = batches[plan_type.build_parameters(target, plan), is_on_device]
        batch[recipient.id] = list_concerned_ids(recipient, plan)
    upsert_reminders(reminders, ["reminded_for"])
    for (parameters, is_on_device), recipients in batches.items():
        notification = build_notification(plan_type.kind, target_id, parameters)
        save_notifications([(notification, recipients)], should_deliver=not is_on_device)


def send_route_reminders(plan_type: PlanType, source: CommitmentSource, recipient: str) -> None:
    now = timezone.now()
    is_due = build_due_filter(source, recipient, now)

    def send_tenant_reminders(tenant: Tenant) -> None:
        rows = source.model.objects.filter(is_due)
        for target_id in set(rows.values_list(source.columns.target_id, flat=True)):
            send_target_reminders(plan_type, target_id, now)

    run_for_due_tenants(source.model, is_due, send_tenant_reminders, plan_type.kind.module)


def send_reminders(plan_types: list[PlanType]) -> None:
    """Scan all tenants. One type's failure stops no other."""
    errors = []
    for plan_type in plan_types:
        for source, recipient in list_recipient_routes(plan_type):
            try:
                send_route_reminders(plan_type, source, recipient)
            except ExceptionGroup as error:
                errors.append(error)
    if errors:
        raise ExceptionGroup(f"The scan failed for route_count={len(errors)}.", errors)
