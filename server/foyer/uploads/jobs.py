from celery import shared_task
from django.utils import timezone

from foyer.tenants.iteration import run_for_due_tenants
from foyer.uploads.models import Upload
from foyer.uploads.queries import build_expired_filter
from foyer.uploads.services import delete_uploads


@shared_task
def delete_expired_uploads() -> None:
    is_expired = build_expired_filter(timezone.now())
    run_for_due_tenants(
        Upload, is_expired, lambda tenant: delete_uploads(Upload.objects.filter(is_expired))
    )
