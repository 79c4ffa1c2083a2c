from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations

TABLES = [
    "bookings_resource",
    "events_event",
    "files_fileitem",
    "forms_form",
    "knowledge_article",
    "meetings_meeting",
    "news_post",
]


class Migration(migrations.Migration):
    dependencies = [
        ("bookings", "0001_initial"),
        ("events", "0001_initial"),
        ("files", "0001_initial"),
        ("forms", "0001_initial"),
        ("knowledge", "0001_initial"),
        ("meetings", "0001_initial"),
        ("news", "0002_initial"),
    ]

    operations = [
        TrigramExtension(),
        *(
            migrations.RunSQL(
                sql=f"CREATE INDEX {table}_title_trigrams ON {table} USING gin ((title_vector::text) gin_trgm_ops)",
                reverse_sql=f"DROP INDEX {table}_title_trigrams",
            )
            for table in TABLES
        ),
    ]
