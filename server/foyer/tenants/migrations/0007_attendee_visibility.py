from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("tenants", "0006_membership_email")]

    operations = [
        migrations.AddField(
            model_name="membership",
            name="is_name_hidden",
            field=models.BooleanField(default=False, editable=False),
        ),
        # Members of an existing tenant replied while nobody else could see it.
        migrations.AddField(
            model_name="tenant", name="shows_attendees", field=models.BooleanField(default=False)
        ),
        migrations.AlterField(
            model_name="tenant",
            name="shows_attendees",
            field=models.BooleanField(
                "show who’s going",
                default=True,
                help_text="Members see first names with initials, and can hide their own.",
            ),
        ),
    ]
