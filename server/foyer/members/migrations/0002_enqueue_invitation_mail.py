from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from foyer.mail.models import encrypt_parameters


def enqueue_invitations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    mail_model = apps.get_model("mail", "OutgoingMail")
    invitations = apps.get_model("members", "Invitation").objects.filter(
        status="queued", membership__status="invited"
    )
    rows = (
        mail_model(
            tenant_id=invitation.tenant_id,
            kind="invitation",
            encrypted_parameters=encrypt_parameters(
                invitation.tenant_id, {"membership_id": str(invitation.membership_id)}
            ),
            is_bulk=True,
            failure_count=invitation.failed_attempt_count,
            due_at=invitation.due_at,
        )
        for invitation in invitations
    )
    mail_model.objects.bulk_create(rows, batch_size=1000)


class Migration(migrations.Migration):
    dependencies = [("mail", "0001_initial"), ("members", "0001_initial")]

    operations = [
        migrations.RunPython(enqueue_invitations),
        migrations.RemoveIndex("invitation", "invitation_queue"),
        migrations.RemoveField("invitation", "due_at"),
        migrations.RemoveField("invitation", "failed_attempt_count"),
    ]
