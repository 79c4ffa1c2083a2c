import uuid

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.contrib.postgres.operations import CreateCollation
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("bookings", "0001_initial"),
        ("tenants", "0005_guardianship_and_language"),
    ]

    operations = [
        CreateCollation("foyer_natural", provider="icu", locale="und-u-kn-true"),
        migrations.AddField(
            model_name="booking",
            name="created_at",
            field=models.DateTimeField(default=django.utils.timezone.now, editable=False),
        ),
        migrations.AddField(
            model_name="resource",
            name="archived_at",
            field=models.DateTimeField(editable=False, null=True, verbose_name="archived"),
        ),
        migrations.AddField(
            model_name="resource",
            name="audience_group_ids",
            field=django.contrib.postgres.fields.ArrayField(
                base_field=models.UUIDField(),
                blank=True,
                default=list,
                size=None,
                verbose_name="audience",
            ),
        ),
        migrations.AddField(
            model_name="resource",
            name="horizon_days",
            field=models.PositiveSmallIntegerField(
                default=365,
                help_text="How far ahead members can book. 0 is today only.",
                validators=[django.core.validators.MaxValueValidator(730)],
                verbose_name="days ahead",
            ),
        ),
        migrations.AddField(
            model_name="resource",
            name="member_booking_limit",
            field=models.PositiveSmallIntegerField(
                default=50,
                help_text="How many upcoming bookings of this one member can hold.",
                validators=[django.core.validators.MinValueValidator(1)],
                verbose_name="bookings per member",
            ),
        ),
        migrations.AddField(
            model_name="resource",
            name="weekday_hours",
            field=models.JSONField(blank=True, default=dict, verbose_name="hours by weekday"),
        ),
        migrations.AlterField(
            model_name="resource",
            name="slot_minutes",
            field=models.PositiveSmallIntegerField(
                default=60,
                help_text="To book by the day, enter 1440 and open from 00:00 to 00:00.",
                validators=[
                    django.core.validators.MinValueValidator(5),
                    django.core.validators.MaxValueValidator(1440),
                ],
                verbose_name="slot length in minutes",
            ),
        ),
        migrations.CreateModel(
            name="Closure",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "reason",
                    models.CharField(
                        help_text="Members see this, as in “Closed: repairs”.", max_length=100
                    ),
                ),
                ("starts_on", models.DateField(verbose_name="first day")),
                ("ends_on", models.DateField(verbose_name="last day")),
                (
                    "resource",
                    models.ForeignKey(
                        blank=True,
                        limit_choices_to={"archived_at": None},
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="closures",
                        to="bookings.resource",
                    ),
                ),
                (
                    "tenant",
                    models.ForeignKey(
                        editable=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="tenants.tenant",
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["tenant", "ends_on"], name="closure_by_end")],
            },
        ),
    ]
