from django.db import migrations

# Stored tasks record no common origin, so each becomes an assignment with the same id.
# Titles are copied as ciphertext, which depends only on the tenant's key.
CREATE_ASSIGNMENTS_SQL = """
    INSERT INTO tasks_taskassignment (
        id, tenant_id, title, due_at, due_on, notes, audience_group_ids, recipient_ids, created_at
    )
    SELECT id, tenant_id,
        CASE WHEN assigned_title = '' THEN title ELSE assigned_title END,
        CASE WHEN assigned_title = '' THEN due_at ELSE assigned_due_at END,
        CASE WHEN assigned_title = '' THEN due_on ELSE assigned_due_on END,
        '', '{}', ARRAY[membership_id], created_at
    FROM tasks_task WHERE source = 'assigned' AND assignment_id IS NULL;

    UPDATE tasks_task SET assignment_id = id WHERE source = 'assigned' AND assignment_id IS NULL;
"""


class Migration(migrations.Migration):
    dependencies = [("tasks", "0004_assignments_and_notes")]

    operations = [migrations.RunSQL(CREATE_ASSIGNMENTS_SQL, migrations.RunSQL.noop)]
