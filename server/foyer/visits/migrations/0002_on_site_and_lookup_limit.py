import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("visits", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="OnSiteVisit",
            fields=[],
            options={
                "verbose_name": "visitor on site",
                "verbose_name_plural": "on site now",
                "proxy": True,
                "indexes": [],
                "constraints": [],
            },
            bases=("visits.visit",),
        ),
        migrations.AddField(
            model_name="kioskdevice",
            name="lookup_count",
            field=models.PositiveSmallIntegerField(default=0, editable=False),
        ),
        migrations.AddField(
            model_name="kioskdevice",
            name="lookup_period_started_at",
            field=models.DateTimeField(default=django.utils.timezone.now, editable=False),
        ),
    ]
