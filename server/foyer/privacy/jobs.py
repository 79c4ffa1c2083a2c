import logging

from celery import shared_task

from foyer.privacy.models import DeletionRequest
from foyer.privacy.queries import list_due_requests
from foyer.privacy.services import complete_deletion, send_confirmation

logger = logging.getLogger(__name__)


@shared_task
def complete_due_deletions() -> None:
    unconfirmed_requests = DeletionRequest.objects.exclude(confirmation_email="")
    for request_id in (list_due_requests() | unconfirmed_requests).values_list("id", flat=True):
        try:
            complete_deletion(request_id)
            send_confirmation(request_id)
        except Exception:
            logger.exception("Deletion will be retried: request_id=%s", request_id)
