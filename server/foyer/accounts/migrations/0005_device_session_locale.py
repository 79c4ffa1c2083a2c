from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0004_remove_user_name_search")]

    operations = [
        migrations.AddField(
            "devicesession",
            "language_tag",
            models.CharField(blank=True, default="", max_length=100),
        ),
        migrations.AddField(
            "devicesession", "time_zone", models.CharField(blank=True, default="", max_length=64)
        ),
    ]
