from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations


class Migration(migrations.Migration):
    # Every searchable table depends on the tenants app, and so on this configuration.
    run_before = [("tenants", "0001_initial")]

    operations = [
        UnaccentExtension(),
        migrations.RunSQL(
            sql=[
                "CREATE TEXT SEARCH CONFIGURATION foyer (COPY = simple)",
                "ALTER TEXT SEARCH CONFIGURATION foyer ALTER MAPPING FOR "
                "word, numword, hword, numhword, hword_part, hword_numpart WITH unaccent, simple",
            ],
            reverse_sql="DROP TEXT SEARCH CONFIGURATION foyer",
        ),
    ]
