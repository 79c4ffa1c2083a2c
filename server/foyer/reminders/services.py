from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from foyer.accounts.models import DeviceSession, User
from foyer.notifications.live import publish_update
from foyer.reminders.models import Reminder, ScheduledReminder
from foyer.reminders.offsets import MAX_OFFSET, NO_REMINDER
from foyer.reminders.plans import Plan, PlanType
from foyer.reminders.queries import load_plans, load_reminded_memberships
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.scope import activate_tenant

MAX_CLOCK_SKEW = timedelta(minutes=2)
MAX_REPORTED_REMINDERS = 200

# The `remind_at` and `target_id` of a ScheduledReminder.
Report = tuple[datetime, UUID]


def build_reminder(membership_id: UUID, plan: Plan) -> Reminder:
    """Return the row that gives `plan` the offset that it has now."""
    return Reminder(
        membership_id=membership_id,
        target_type=plan.target_type,
        target_id=plan.commitments[0].target_id,
        offset_min=plan.offset_min or NO_REMINDER,
        chosen_at=plan.commitments[0].committed_at,
    )


def upsert_reminders(reminders: Iterable[Reminder], update_fields: list[str]) -> None:
    Reminder.objects.bulk_create(
        reminders,
        update_conflicts=True,
        unique_fields=["membership", "target_id"],
        update_fields=update_fields,
    )


def store_offset(
    membership: Membership, target_type: TargetType, target_id: UUID, offset_min: int | None
) -> None:
    """None switches the reminder off. The caller checks that the target is a plan."""
    reminder = Reminder(
        membership=membership,
        target_type=target_type,
        target_id=target_id,
        offset_min=offset_min or NO_REMINDER,
    )
    upsert_reminders([reminder], ["offset_min", "chosen_at"])


def set_plan_offset(
    actor: Membership, plan_type: PlanType, target_id: UUID, offset_min: int | None
) -> None:
    """Raise Http404 unless the target is an upcoming plan of `actor` or of a dependant."""
    plans = load_plans(actor, [plan_type], timezone.now())
    if not any(plan.commitments[0].target_id == target_id for plan in plans):
        raise Http404
    store_offset(actor, plan_type.kind.target_type, target_id, offset_min)
    publish_update(plan_type.kind.target_type, target_id, [actor.id])


@transaction.atomic
def set_default_offset(user: User, plan_types: list[PlanType], offset_min: int | None) -> None:
    """The new default applies to later plans. Existing ones keep their offsets."""
    for membership in load_reminded_memberships(user):
        with activate_tenant(membership.tenant_id):
            plans = load_plans(membership, plan_types, timezone.now())
            reminders = [build_reminder(membership.id, plan) for plan in plans]
            Reminder.objects.bulk_create(reminders, ignore_conflicts=True)
    user.default_reminder_offset_min = offset_min
    user.save(update_fields=["default_reminder_offset_min"])


def select_fired_reports(reports: Iterable[Report], now: datetime) -> list[Report]:
    """Return the latest of `reports` that have fired and that a scan could still find due."""
    fired_reports = [
        (remind_at, target_id)
        for remind_at, target_id in reports
        if now - MAX_OFFSET <= remind_at <= now + MAX_CLOCK_SKEW
    ]
    return sorted(fired_reports)[-MAX_REPORTED_REMINDERS:]


@transaction.atomic
def replace_scheduled_reminders(
    device_session: DeviceSession, remind_at_by_target_id: Mapping[UUID, datetime]
) -> None:
    """Write only the difference: a report usually repeats all but one of the stored rows."""
    rows = ScheduledReminder.objects.filter(device_session_id=device_session.id)
    id_by_report = {
        (remind_at, target_id): row_id
        for row_id, remind_at, target_id in rows.values_list("id", "remind_at", "target_id")
    }
    reports = {(remind_at, target_id) for target_id, remind_at in remind_at_by_target_id.items()}
    # A reminder that has just fired is absent from the report. Its row stays, or the next scan
    # would push it again.
    retained_reports = reports.union(select_fired_reports(id_by_report, timezone.now()))
    if obsolete_reports := id_by_report.keys() - retained_reports:
        rows.filter(id__in=[id_by_report[report] for report in obsolete_reports]).delete()
    ScheduledReminder.objects.bulk_create(
        (
            ScheduledReminder(device_session=device_session, target_id=id, remind_at=remind_at)
            for remind_at, id in sorted(reports.difference(id_by_report))
        ),
        ignore_conflicts=True,
    )
