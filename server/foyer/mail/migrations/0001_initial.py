import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import foyer.mail.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [("tenants", "0003_speed_indexes")]

    operations = [
        migrations.CreateModel(
            name="OutgoingMail",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("kind", models.CharField(default="", max_length=64)),
                ("encrypted_parameters", models.BinaryField(default=b"")),
                ("is_bulk", models.BooleanField(default=False)),
                ("failure_count", models.PositiveIntegerField(default=0)),
                ("due_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "expires_at",
                    models.DateTimeField(default=foyer.mail.models.compute_default_expiry),
                ),
                (
                    "tenant",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="tenants.tenant",
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["is_bulk", "due_at"], name="outgoing_mail_queue")]
            },
        ),
    ]
