from typing import Any

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from foyer.mail.models import encrypt_parameters


def build_body(tenant: Any) -> str:
    if tenant is None:
        return "As you asked, your Foyer account and all its data have been deleted.\n"
    return f"As you asked, your membership and data at {tenant.name} have been deleted.\n"


def enqueue_confirmations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    requests = apps.get_model("privacy", "DeletionRequest").objects.exclude(confirmation_email="")
    for request in requests:
        parameters = {
            "email": request.confirmation_email,
            "subject": "Your data has been deleted",
            "body": build_body(request.tenant),
        }
        apps.get_model("mail", "OutgoingMail").objects.create(
            kind="text",
            encrypted_parameters=encrypt_parameters(None, parameters),
            due_at=request.requested_at,
        )


class Migration(migrations.Migration):
    dependencies = [("mail", "0001_initial"), ("privacy", "0001_initial")]

    operations = [
        migrations.RunPython(enqueue_confirmations),
        migrations.RemoveField("deletionrequest", "confirmation_email"),
    ]
