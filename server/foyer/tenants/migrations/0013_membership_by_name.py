import django.db.models.functions.text
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("tenants", "0012_substring_search"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="membership",
            index=models.Index(
                models.F("tenant"),
                django.db.models.functions.text.Lower("name"),
                models.F("email"),
                models.F("id"),
                name="membership_by_name",
            ),
        ),
    ]
