from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from foyer.assets import services
from foyer.assets.models import Asset
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.modules import Module


@shared_task
def notify_due_assets() -> None:
    # No tenant's date is later than this.
    is_due = services.build_due_filter(timezone.now().date() + timedelta(days=1))
    run_for_due_tenants(Asset, is_due, services.notify_due_assets, Module.ASSETS)
