import django.contrib.postgres.fields
import django.utils.timezone
from django.db import migrations, models

import foyer.tenants.fields


def build_unchecked_link() -> models.ForeignKey:
    """The index and constraint are added after the data is moved, which is faster."""
    return models.ForeignKey(
        "notifications.notification", models.CASCADE, null=True, db_index=False, db_constraint=False
    )


class Migration(migrations.Migration):
    dependencies = [("notifications", "0002_delivery")]

    operations = [
        migrations.CreateModel(
            name="Notification",
            fields=[
                ("id", models.BigAutoField(primary_key=True, serialize=False)),
                ("kind", models.CharField(default="", max_length=64)),
                ("target_type", models.CharField(default="", max_length=32)),
                ("target_id", models.UUIDField(db_index=True)),
                ("parameters", foyer.tenants.fields.EncryptedJsonField(default=None, null=True)),
                (
                    "stored_message",
                    foyer.tenants.fields.EncryptedJsonField(default=None, null=True),
                ),
                ("is_urgent", models.BooleanField(default=False)),
                ("sent_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "tenant",
                    models.ForeignKey(
                        editable=False,
                        on_delete=models.CASCADE,
                        related_name="+",
                        to="tenants.tenant",
                    ),
                ),
            ],
            options={"abstract": False},
        ),
        migrations.AddField("notificationrecord", "notification", build_unchecked_link()),
        migrations.AddField("pendingdelivery", "notification", build_unchecked_link()),
        migrations.AddField(
            "notificationrecord",
            "concerned_membership_ids",
            django.contrib.postgres.fields.ArrayField(
                base_field=models.UUIDField(), blank=True, default=list, size=None
            ),
        ),
        migrations.RemoveIndex("notificationrecord", "notification_newest"),
        migrations.RemoveIndex("notificationrecord", "notification_unread"),
        migrations.AlterField("mutedkind", "kind", models.CharField(max_length=64)),
    ]
