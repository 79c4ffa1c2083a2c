from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("mail", "0001_initial")]

    operations = [
        migrations.RemoveIndex(model_name="outgoingmail", name="outgoing_mail_queue"),
        migrations.AddField(
            model_name="outgoingmail",
            name="queue_index",
            field=models.PositiveIntegerField(default=0),
        ),
        migrations.AddIndex(
            model_name="outgoingmail",
            index=models.Index(
                fields=["is_bulk", "queue_index", "due_at"], name="outgoing_mail_queue"
            ),
        ),
    ]
