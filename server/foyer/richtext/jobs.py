from celery import shared_task
from django.utils import timezone

from foyer.richtext import services
from foyer.storage.models import StoredImage
from foyer.tenants.iteration import run_for_due_tenants


@shared_task
def delete_unused_images() -> None:
    is_unused = services.build_unused_filter(timezone.now())
    run_for_due_tenants(StoredImage, is_unused, lambda tenant: services.delete_unused_images())
