from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from foyer.mail.models import encrypt_parameters


def enqueue_feedback(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for feedback in apps.get_model("feedback", "Feedback").objects.filter(is_email_pending=True):
        apps.get_model("mail", "OutgoingMail").objects.create(
            tenant_id=feedback.tenant_id,
            kind="feedback",
            encrypted_parameters=encrypt_parameters(
                feedback.tenant_id, {"feedback_id": str(feedback.id)}
            ),
            due_at=feedback.created_at,
        )


class Migration(migrations.Migration):
    dependencies = [("feedback", "0001_initial"), ("mail", "0001_initial")]

    operations = [
        migrations.RunPython(enqueue_feedback),
        migrations.RemoveIndex("feedback", "feedback_email_pending"),
        migrations.RemoveField("feedback", "is_email_pending"),
    ]
