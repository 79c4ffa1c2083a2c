import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0001_initial"),
        ("tenants", "0005_guardianship_and_language"),
    ]

    operations = [
        migrations.AlterField(
            model_name="asset",
            name="assignee",
            field=models.ForeignKey(
                blank=True,
                limit_choices_to={"status": "active"},
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="assets",
                to="tenants.membership",
            ),
        ),
    ]
