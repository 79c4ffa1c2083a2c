import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("forms", "0003_due_on"), ("tenants", "0009_dependants")]

    operations = [
        migrations.AddField(
            model_name="submission",
            name="guardian",
            field=models.ForeignKey(
                default=None,
                editable=False,
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="+",
                to="tenants.membership",
            ),
        ),
    ]
