import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("notifications", "0005_remove_record_text"),
        ("tenants", "0005_guardianship_and_language"),
    ]

    operations = [
        migrations.AlterField(
            model_name="notificationrecord",
            name="notification",
            field=models.ForeignKey(
                db_constraint=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="records",
                to="notifications.notification",
            ),
        ),
        migrations.AlterField(
            model_name="notificationrecord",
            name="tenant",
            field=models.ForeignKey(
                db_constraint=False,
                editable=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="+",
                to="tenants.tenant",
            ),
        ),
    ]
