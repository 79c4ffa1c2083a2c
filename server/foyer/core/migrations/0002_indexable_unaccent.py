from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("core", "0001_text_search")]

    operations = [
        # A RETURN body is bound on creation, so it also works with a restore's empty search_path.
        migrations.RunSQL(
            sql="CREATE FUNCTION foyer_unaccent(text) RETURNS text IMMUTABLE PARALLEL SAFE STRICT "
            "RETURN unaccent('unaccent', $1)",
            reverse_sql="DROP FUNCTION foyer_unaccent",
        ),
    ]
