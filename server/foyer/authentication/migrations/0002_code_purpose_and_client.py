from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("authentication", "0001_initial")]

    operations = [
        migrations.RenameField("signincode", "unknown_address_client_hash", "client_hash"),
        migrations.AddField("signincode", "is_unknown_address", models.BooleanField(default=False)),
        migrations.AddField(
            "signincode", "invited_membership_id", models.UUIDField(default=None, null=True)
        ),
        migrations.AddField(
            "signincode",
            "purpose",
            models.CharField(
                choices=[
                    ("sign_in", "Sign In"),
                    ("email_change", "Email Change"),
                    ("deletion", "Deletion"),
                ],
                default="sign_in",
                max_length=20,
            ),
        ),
    ]
