import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("events", "0006_flag_faces"),
        ("reminders", "0002_copy_event_reminders"),
    ]

    operations = [
        migrations.RemoveField(
            model_name="rsvp",
            name="missed_reminder_offset_min",
        ),
        migrations.RemoveField(
            model_name="rsvp",
            name="reminded_for",
        ),
        migrations.RemoveField(
            model_name="rsvp",
            name="reminder_offset_min",
        ),
        migrations.AddField(
            model_name="dutyclaim",
            name="claimed_at",
            field=models.DateTimeField(default=django.utils.timezone.now, editable=False),
        ),
        migrations.DeleteModel(
            name="ScheduledReminder",
        ),
    ]
