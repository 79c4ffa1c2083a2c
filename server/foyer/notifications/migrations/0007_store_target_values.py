"""Stores its target's values in each row with finished text, so that a correction is noticed."""

from uuid import UUID

import msgspec
from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Value
from django.db.models.functions import Coalesce

from foyer.tenants.scope import activate_tenant

BATCH_SIZE = 1000
SITE_NAME = Coalesce("site__name", Value(""))
TARGETS = {
    "event": ("events.Event", ["title", "starts_at", "ends_at", "site_name"]),
    "meeting": ("meetings.Meeting", ["title", "starts_at", "site_name"]),
    "task": ("tasks.Task", ["title"]),
    "post": ("news.Post", ["title", "excerpt"]),
    "article": ("knowledge.Article", ["title", "excerpt"]),
    "file": ("files.FileItem", ["name"]),
    "form": ("forms.Form", ["title"]),
    "asset": ("assets.Asset", ["name", "tag", "due_back"]),
    "challenge": ("challenges.Challenge", ["title"]),
}


def store_type_values(apps: Apps, tenant_id: UUID, target_type: str) -> None:
    model_label, names = TARGETS[target_type]
    notification_model = apps.get_model("notifications", "Notification")
    notifications = notification_model.objects.filter(
        tenant_id=tenant_id, target_type=target_type, stored_message__isnull=False
    ).only("target_id")
    rows = apps.get_model(model_label).objects.filter(
        tenant_id=tenant_id, id__in=notifications.values("target_id")
    )
    if "site_name" in names:
        rows = rows.annotate(site_name=SITE_NAME)
    targets = {row.pop("id"): row for row in rows.values("id", *names)}
    for notification in notifications:
        notification.parameters = msgspec.to_builtins(targets.get(notification.target_id))
    notification_model.objects.bulk_update(notifications, ["parameters"], BATCH_SIZE)


def store_target_values(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    notifications = apps.get_model("notifications", "Notification").objects.filter(
        target_type__in=TARGETS, stored_message__isnull=False
    )
    for tenant_id, target_type in notifications.values_list("tenant_id", "target_type").distinct():
        # Encrypted columns use the active tenant's key.
        with activate_tenant(tenant_id):
            store_type_values(apps, tenant_id, target_type)


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0001_initial"),
        ("challenges", "0001_initial"),
        ("events", "0001_initial"),
        ("files", "0001_initial"),
        ("forms", "0001_initial"),
        ("knowledge", "0001_initial"),
        ("meetings", "0001_initial"),
        ("news", "0002_initial"),
        ("notifications", "0006_unchecked_record_keys"),
        ("tasks", "0001_initial"),
    ]

    operations = [migrations.RunPython(store_target_values)]
