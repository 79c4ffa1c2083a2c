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
from foyer.reminders.queries import list_reminded_memberships, load_dependant_names, load_plans
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.scope import activate_tenant

MAX_CLOCK_SKEW = timedelta(minutes=2)
MAX_REPORTED_REMINDERS = 200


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
    plans = load_plans(actor, load_dependant_names(actor), [plan_type], timezone.now())
    if not any(plan.commitments[0].target_id == target_id for plan in plans):
        raise Http404
    store_offset(actor, plan_type.kind.target_type, target_id, offset_min)
    publish_update(plan_type.kind.target_type, target_id, [actor.id])


@transaction.atomic
def set_default_offset(user: User, plan_types: list[PlanType], offset_min: int | None) -> None:
    """The new default applies to later plans. Existing ones keep their offsets."""
    for membership in list_reminded_memberships(user):
        with activate_tenant(membership.tenant_id):
            dependant_names = load_dependant_names(membership)
            plans = load_plans(membership, dependant_names, plan_types, timezone.now())
            reminders = [build_reminder(membership.id, plan) for plan in plans]
            Reminder.objects.bulk_create(reminders, ignore_conflicts=True)
    user.default_reminder_offset_min = offset_min
    user.save(update_fields=["default_reminder_offset_min"])


@transaction.atomic
def replace_scheduled_reminders(
    device_session: DeviceSession, remind_at_by_target_id: Mapping[UUID, datetime]
) -> None:
    now = timezone.now()
    reports = ScheduledReminder.objects.filter(device_session=device_session)
    # A reminder that has just fired is absent from the report. Its row stays, or the next scan
    # would push it again.
    fired_reports = reports.filter(remind_at__range=(now - MAX_OFFSET, now + MAX_CLOCK_SKEW))
    reports.exclude(id__in=fired_reports.order_by("-remind_at")[:MAX_REPORTED_REMINDERS]).delete()
    ScheduledReminder.objects.bulk_create(
        (
            ScheduledReminder(device_session=device_session, target_id=id, remind_at=remind_at)
            for id, remind_at in remind_at_by_target_id.items()
        ),
        ignore_conflicts=True,
    )
