from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def copy_account_emails(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    users = apps.get_model("accounts", "User")._base_manager.filter(id=models.OuterRef("user_id"))
    memberships = apps.get_model("tenants", "Membership")._base_manager.exclude(user=None)
    memberships.update(email=models.Subquery(users.values("email")))


def mark_former_members(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """An inactive membership was active once if any table holds a row for it."""
    membership_model = apps.get_model("tenants", "Membership")
    memberships = membership_model._base_manager.exclude(status="active")
    for relation in membership_model._meta.get_fields(include_hidden=True):
        if relation.one_to_many:
            membership_ids = relation.related_model._base_manager.values(relation.field.attname)
            memberships.filter(id__in=membership_ids).update(has_left=True)


class Migration(migrations.Migration):
    dependencies = [("tenants", "0005_guardianship_and_language")]

    operations = [
        migrations.AddField(
            "membership",
            "email",
            models.EmailField(
                blank=True, default="", max_length=254, verbose_name="e-mail address"
            ),
        ),
        migrations.AddField(
            "membership", "has_left", models.BooleanField(default=False, editable=False)
        ),
        migrations.RunPython(copy_account_emails, migrations.RunPython.noop),
        migrations.RunPython(mark_former_members, migrations.RunPython.noop),
    ]
