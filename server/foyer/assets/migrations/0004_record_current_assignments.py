from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("assets", "0003_assignments")]

    operations = [
        migrations.RunSQL(
            sql="""
                INSERT INTO assets_assetassignment
                    (id, tenant_id, asset_id, membership_id, assigned_at)
                SELECT gen_random_uuid(), tenant_id, id, assignee_id, coalesce(assigned_at, now())
                FROM assets_asset
                WHERE assignee_id IS NOT NULL
            """,
            reverse_sql="DELETE FROM assets_assetassignment",
        )
    ]
