from collections.abc import Collection
from uuid import UUID

from foyer.notifications.live import publish_bell_change
from foyer.notifications.models import NotificationRecord
from foyer.notifications.services import delete_records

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
