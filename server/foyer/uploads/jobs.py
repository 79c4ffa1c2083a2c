from celery import shared_task
from django.utils import timezone

from foyer.tenants.iteration import run_for_each_tenant
from foyer.uploads.queries import list_expired_uploads
from foyer.uploads.services import delete_uploads


@shared_task
def delete_expired_uploads() -> None:
    run_for_each_tenant(lambda tenant: delete_uploads(list_expired_uploads(timezone.now())))
