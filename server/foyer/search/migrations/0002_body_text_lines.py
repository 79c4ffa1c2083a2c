from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from foyer.richtext.markup import extract_text


def split_body_text(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Give the stored `body_text` a line per block element, which snippets show separately."""
    for model_label in ["knowledge.Article", "news.Post"]:
        rows = apps.get_model(model_label).objects.all()
        for row_id, body_html in rows.values_list("id", "body_html").iterator(chunk_size=200):
            rows.filter(id=row_id).update(body_text=extract_text(body_html))


class Migration(migrations.Migration):
    dependencies = [
        ("knowledge", "0003_console_name"),
        ("news", "0004_console_name"),
        ("search", "0001_title_trigrams"),
    ]

    operations = [migrations.RunPython(split_body_text, migrations.RunPython.noop)]
