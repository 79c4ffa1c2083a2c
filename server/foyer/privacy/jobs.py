import logging

from celery import shared_task
from django.utils import timezone

from foyer.delivery.reminders.plan_types import PLAN_TYPES
from foyer.privacy.dependants import services as dependant_services
from foyer.privacy.queries import list_due_requests
from foyer.privacy.retention import build_expiry_filters, delete_expired_rows
from foyer.privacy.services import complete_deletion
from foyer.reminders.models import Reminder
from foyer.reminders.queries import build_obsolete_filter
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.models import Membership

logger = logging.getLogger(__name__)


@shared_task
def complete_due_deletions() -> None:
    for request_id in list_due_requests(timezone.now()).values_list("id", flat=True):
        try:
            complete_deletion(request_id)
        except Exception:
            logger.exception("Deletion will be retried: request_id=%s", request_id)
    is_due = dependant_services.build_due_filter(timezone.now())
    run_for_due_tenants(Membership, is_due, lambda tenant: dependant_services.complete_deletions())


@shared_task
def apply_retention() -> None:
    now = timezone.now()
    for model, is_expired in build_expiry_filters(now).items():
        delete_expired_rows(model, is_expired)
    for plan_type in PLAN_TYPES:
        delete_expired_rows(Reminder, build_obsolete_filter(plan_type, now))
