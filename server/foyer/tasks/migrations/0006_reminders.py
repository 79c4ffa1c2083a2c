import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("tasks", "0005_create_assignments"),
        ("tenants", "0008_retention"),
    ]

    operations = [
        migrations.AddField(
            model_name="task",
            name="scheduled_at",
            field=models.DateTimeField(default=django.utils.timezone.now, editable=False),
        ),
        migrations.AddIndex(
            model_name="task",
            index=models.Index(
                condition=models.Q(("done", False), ("due_on", None)),
                fields=["due_at"],
                name="task_open_by_due_time",
            ),
        ),
    ]
