"""Gives records with equal time, kind, target and text one Notification that holds the text."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from operator import itemgetter
from uuid import UUID

from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from foyer.mail.models import encrypt_parameters
from foyer.tenants.scope import activate_tenant

BATCH_RECORD_COUNT = 5000
URGENT_KINDS = {
    "event_promoted",
    "event_moved",
    "event_cancelled",
    "event_reminder",
    "visit_arrived",
}

RecordGroup = tuple[models.Model, list[UUID]]


def generate_groups(apps: Apps, tenant_id: UUID) -> Iterator[RecordGroup]:
    """Yield each unsaved Notification with its record ids, oldest first."""
    notification_model = apps.get_model("notifications", "Notification")
    rows = (
        apps.get_model("notifications", "NotificationRecord")
        .objects.filter(tenant_id=tenant_id)
        .order_by("sent_at")
        .values_list("sent_at", "id", "kind", "target_type", "target_id", "title", "body")
    )
    for sent_at, simultaneous_rows in groupby(rows.iterator(BATCH_RECORD_COUNT), itemgetter(0)):
        record_ids_by_content = defaultdict(list)
        for _, record_id, *content in simultaneous_rows:
            record_ids_by_content[tuple(content)].append(record_id)
        for content, record_ids in record_ids_by_content.items():
            kind, target_type, target_id, title, body = content
            notification = notification_model(
                tenant_id=tenant_id,
                kind=kind,
                target_type=target_type,
                target_id=target_id,
                stored_message={"title": title, "body": body},
                is_urgent=kind in URGENT_KINDS,
                sent_at=sent_at,
            )
            yield notification, record_ids


def save_groups(apps: Apps, connection: BaseDatabaseWrapper, groups: list[RecordGroup]) -> None:
    notifications = [notification for notification, _ in groups]
    apps.get_model("notifications", "Notification").objects.bulk_create(notifications)
    record_ids = [record_id for _, ids in groups for record_id in ids]
    notification_ids = [notification.id for notification, ids in groups for _ in ids]
    with connection.cursor() as cursor:
        cursor.execute(
            """
            UPDATE notifications_notificationrecord SET notification_id = link.notification_id
            FROM unnest(%s::uuid[], %s::bigint[]) AS link (record_id, notification_id)
            WHERE id = link.record_id
            """,
            [record_ids, notification_ids],
        )


def link_tenant_records(apps: Apps, connection: BaseDatabaseWrapper, tenant_id: UUID) -> None:
    groups, record_count = [], 0
    for notification, record_ids in generate_groups(apps, tenant_id):
        groups.append((notification, record_ids))
        record_count += len(record_ids)
        if record_count >= BATCH_RECORD_COUNT:
            save_groups(apps, connection, groups)
            groups, record_count = [], 0
    save_groups(apps, connection, groups)


def link_records(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for tenant_id in apps.get_model("tenants", "Tenant").objects.values_list("id", flat=True):
        # Encrypted columns use the active tenant's key.
        with activate_tenant(tenant_id):
            link_tenant_records(apps, schema_editor.connection, tenant_id)


def move_pending_emails(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    mail_model = apps.get_model("mail", "OutgoingMail")
    deliveries = apps.get_model("notifications", "PendingDelivery").objects.filter(route="email")
    for delivery in deliveries:
        mail_model.objects.bulk_create(
            mail_model(
                tenant_id=delivery.tenant_id,
                kind="notification",
                encrypted_parameters=encrypt_parameters(
                    delivery.tenant_id, {"record_id": str(record_id)}
                ),
                failure_count=delivery.failure_count,
                due_at=delivery.due_at,
            )
            for record_id in delivery.record_ids
        )
    deliveries.delete()


def link_pending_deliveries(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    records = apps.get_model("notifications", "NotificationRecord").objects.only("notification")
    for delivery in apps.get_model("notifications", "PendingDelivery").objects.all():
        if record := records.filter(id__in=delivery.record_ids).first():
            delivery.notification_id = record.notification_id
            delivery.save(update_fields=["notification"])
        else:
            delivery.delete()


class Migration(migrations.Migration):
    dependencies = [("mail", "0001_initial"), ("notifications", "0003_add_notification")]

    operations = [
        migrations.RunPython(link_records),
        migrations.RunPython(move_pending_emails),
        migrations.RunPython(link_pending_deliveries),
    ]
