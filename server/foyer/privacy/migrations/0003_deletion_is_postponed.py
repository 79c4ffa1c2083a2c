from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("privacy", "0002_enqueue_confirmation_mail")]

    operations = [
        migrations.AddField("deletionrequest", "is_postponed", models.BooleanField(default=False))
    ]
