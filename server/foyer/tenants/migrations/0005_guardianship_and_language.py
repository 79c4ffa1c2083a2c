import uuid

import django.contrib.postgres.indexes
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import foyer.core.text_search


class Migration(migrations.Migration):
    dependencies = [
        ("tenants", "0004_membership_name"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Guardianship",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="membership",
            name="is_guardian_only",
            field=models.BooleanField(default=False, verbose_name="guardian only"),
        ),
        migrations.AddField(
            model_name="tenant",
            name="language",
            field=models.CharField(
                choices=[("en", "English"), ("de", "German"), ("fr", "French"), ("es", "Spanish")],
                default="en",
                max_length=10,
            ),
        ),
        migrations.AlterField(
            model_name="membership",
            name="name",
            field=models.CharField(blank=True, max_length=100),
        ),
        migrations.AlterField(
            model_name="membership",
            name="user",
            field=models.ForeignKey(
                blank=True,
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="memberships",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddIndex(
            model_name="membership",
            index=django.contrib.postgres.indexes.GinIndex(
                foyer.core.text_search.WordVector("name"), name="membership_name_search"
            ),
        ),
        migrations.AddConstraint(
            model_name="membership",
            constraint=models.CheckConstraint(
                condition=models.Q(("user__isnull", False), ("role", "member"), _connector="OR"),
                name="membership_administrator_has_user",
                violation_error_message="An administrator needs an e-mail address.",
            ),
        ),
        migrations.AddField(
            model_name="guardianship",
            name="dependant",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="guardian_links",
                to="tenants.membership",
            ),
        ),
        migrations.AddField(
            model_name="guardianship",
            name="guardian",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="dependant_links",
                to="tenants.membership",
            ),
        ),
        migrations.AddField(
            model_name="guardianship",
            name="tenant",
            field=models.ForeignKey(
                editable=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="+",
                to="tenants.tenant",
            ),
        ),
        migrations.AddConstraint(
            model_name="guardianship",
            constraint=models.UniqueConstraint(
                fields=("guardian", "dependant"), name="guardianship_unique_pair"
            ),
        ),
        migrations.AddConstraint(
            model_name="guardianship",
            constraint=models.CheckConstraint(
                condition=models.Q(("guardian", models.F("dependant")), _negated=True),
                name="guardianship_distinct_members",
                violation_error_message="A member cannot be their own guardian.",
            ),
        ),
    ]
