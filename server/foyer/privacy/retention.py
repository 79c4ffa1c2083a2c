"""Deletes old rows after the periods that an organisation has set. Without one, nothing matches."""

from datetime import datetime, timedelta

from django.db.models import DateTimeField, ExpressionWrapper, F, Q, Value

from foyer.notifications.models import Notification
from foyer.notifications.services import delete_target_notifications
from foyer.tasks.models import Task
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.models import TenantModel
from foyer.visits.models import Visit

# Bounds one transaction: a notification takes a record per recipient with it.
BATCH_SIZE = 100


def build_cutoff(now: datetime, setting_name: str) -> ExpressionWrapper:
    period = F(f"tenant__{setting_name}") * timedelta(days=1)
    return ExpressionWrapper(Value(now) - period, DateTimeField())


def build_expiry_filters(now: datetime) -> dict[type[TenantModel], Q]:
    task_cutoff = build_cutoff(now, "done_task_retention_days")
    return {
        Notification: Q(sent_at__lt=build_cutoff(now, "notification_retention_days")),
        Visit: Q(occurs_at__lt=build_cutoff(now, "visit_retention_days")),
        # An assigned task that its member has removed is otherwise kept for the console.
        Task: Q(completed_at__lt=task_cutoff) | Q(deleted_at__lt=task_cutoff),
    }


def delete_in_batches(model: type[TenantModel], is_expired: Q) -> None:
    expired_rows = model.objects.filter(is_expired)
    while row_ids := list(expired_rows.values_list("id", flat=True)[:BATCH_SIZE]):
        if model is Visit:
            # The host's notification names the visitor.
            delete_target_notifications(row_ids)
        expired_rows.filter(id__in=row_ids).delete()


def delete_expired_rows(model: type[TenantModel], is_expired: Q) -> None:
    run_for_due_tenants(model, is_expired, lambda tenant: delete_in_batches(model, is_expired))
