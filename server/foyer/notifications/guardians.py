"""What the end of a guardianship does to the guardian's bell and phones."""

from collections.abc import Collection
from uuid import UUID

from django.conf import settings

from foyer.core.job_queue import enqueue_job_on_commit
from foyer.notifications.live import publish_bell_change
from foyer.notifications.models import NotificationRecord, PushToken
from foyer.notifications.services import delete_records

SYNC_JOB_NAME = "foyer.delivery.jobs.request_sync"
UPDATE_BATCH_SIZE = 1000


def remove_dependants_from_records(id_pairs: Collection[tuple[UUID, UUID]]) -> None:
    """For each (guardian_id, dependant_id), remove the dependant from the guardian's records.

    A record that then concerns no member is deleted, and so is no longer delivered either.
    """
    guardian_ids = {guardian_id for guardian_id, _ in id_pairs}
    records = NotificationRecord.objects.filter(
        membership_id__in=guardian_ids,
        concerned_membership_ids__overlap=[dependant_id for _, dependant_id in id_pairs],
    )
    obsolete_ids, remaining_records = [], []
    for record in records:
        reader_id = record.membership_id
        ids = [id for id in record.concerned_membership_ids if (reader_id, id) not in id_pairs]
        if ids:
            record.concerned_membership_ids = [] if ids == [reader_id] else ids
            remaining_records.append(record)
        else:
            obsolete_ids.append(record.id)
    NotificationRecord.objects.bulk_update(
        remaining_records, ["concerned_membership_ids"], UPDATE_BATCH_SIZE
    )
    delete_records(NotificationRecord.objects.filter(id__in=obsolete_ids))
    publish_bell_change(guardian_ids)


def request_reminder_sync(guardian_ids: Collection[UUID]) -> None:
    """After commit, have closed apps cancel the reminders of a former dependant."""
    if not settings.PUSH_RELAY_URL:
        return
    tokens = PushToken.objects.filter(user__memberships__in=guardian_ids)
    for user_id in set(tokens.values_list("user_id", flat=True)):
        enqueue_job_on_commit(SYNC_JOB_NAME, str(user_id))
