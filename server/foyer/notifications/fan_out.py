from collections import defaultdict
from uuid import UUID

import msgspec
from django.db import connection

from foyer.notifications.models import Notification
from foyer.notifications.recipients import Recipients
from foyer.tenants.scope import get_active_tenant_id

# SQL, because bulk_create spends over a second in Python on 10,000 records.
INSERT_RECORDS_SQL = """
    INSERT INTO notifications_notificationrecord
        (id, tenant_id, notification_id, membership_id, concerned_membership_ids, read)
    SELECT gen_random_uuid(), %s, notification_id, membership_id, concerned_ids, false
    FROM json_to_recordset(%s::json)
        AS record (notification_id bigint, membership_id uuid, concerned_ids uuid[])
    ORDER BY membership_id
    RETURNING notification_id, id
"""


def insert_records(entries: list[tuple[Notification, Recipients]]) -> dict[int, list[UUID]]:
    """Insert a record per recipient, and return the record ids by notification id."""
    rows = [
        {"notification_id": notification.id, "membership_id": membership_id, "concerned_ids": ids}
        for notification, recipients in entries
        for membership_id, ids in recipients.items()
    ]
    record_ids = defaultdict(list)
    with connection.cursor() as cursor:
        encoded_rows = msgspec.json.encode(rows).decode()
        cursor.execute(INSERT_RECORDS_SQL, [get_active_tenant_id(), encoded_rows])
        for notification_id, record_id in cursor.fetchall():
            record_ids[notification_id].append(record_id)
    return record_ids
