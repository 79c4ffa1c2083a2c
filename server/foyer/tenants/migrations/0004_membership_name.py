from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import OuterRef, Subquery


def copy_account_names(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Copy `display_name` to active memberships only: other tenants may not see it."""
    users = apps.get_model("accounts", "User").objects.filter(id=OuterRef("user_id"))
    memberships = apps.get_model("tenants", "Membership").objects.filter(status="active")
    memberships.exclude(user__display_name="").update(name=Subquery(users.values("display_name")))


class Migration(migrations.Migration):
    dependencies = [("tenants", "0003_speed_indexes")]

    operations = [
        migrations.RenameField("membership", "invited_name", "name"),
        migrations.RunPython(copy_account_names, migrations.RunPython.noop),
    ]
