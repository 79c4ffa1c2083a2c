from datetime import timedelta

from django.utils import timezone

from foyer.mail.models import OutgoingMail
from foyer.notifications.models import PendingDelivery

INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300


def schedule_retry(row: PendingDelivery | OutgoingMail) -> None:
    """Save `row` as due again after a delay that doubles with each failure."""
    delay_seconds = min(INITIAL_RETRY_DELAY_SECONDS * 2**row.failure_count, MAX_RETRY_DELAY_SECONDS)
    row.failure_count += 1
    row.due_at = timezone.now() + timedelta(seconds=delay_seconds)
    row.save()
