from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_user_name_search"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="user",
            name="user_name_search",
        ),
    ]
