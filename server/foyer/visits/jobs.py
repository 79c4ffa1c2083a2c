from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from foyer.tenants.iteration import run_for_due_tenants
from foyer.visits import services
from foyer.visits.models import OPEN_STATUSES, Visit


@shared_task
def close_past_visits() -> None:
    # The tenant's zone decides which of these belong to an earlier day.
    has_started = Q(status__in=OPEN_STATUSES, occurs_at__lt=timezone.now())
    run_for_due_tenants(Visit, has_started, services.close_past_visits)
