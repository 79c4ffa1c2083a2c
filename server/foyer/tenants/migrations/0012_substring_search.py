import django.contrib.postgres.indexes
import django.db.models.functions.text
from django.conf import settings
from django.db import migrations

import foyer.core.lookups


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0002_indexable_unaccent"),
        # Creates the pg_trgm extension.
        ("search", "0001_title_trigrams"),
        ("tenants", "0011_last_guardians"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="membership",
            index=django.contrib.postgres.indexes.GinIndex(
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Upper(
                        foyer.core.lookups.IndexableUnaccent("name")
                    ),
                    "gin_trgm_ops",
                ),
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Upper("email"), "gin_trgm_ops"
                ),
                name="membership_substring_search",
            ),
        ),
    ]
