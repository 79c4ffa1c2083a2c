from django.db import migrations

FLAG_FACES_SQL = """
    UPDATE events_rsvp SET is_face = true
    WHERE id IN (
        SELECT face.id
        FROM events_event AS event
        CROSS JOIN LATERAL (
            SELECT rsvp.id
            FROM events_rsvp AS rsvp
            JOIN tenants_membership AS membership ON membership.id = rsvp.membership_id
            WHERE rsvp.event_id = event.id AND rsvp.status = 'going'
                AND membership.status = 'active' AND membership.name <> ''
            ORDER BY rsvp.updated_at
            LIMIT 3
        ) AS face
    )
"""


class Migration(migrations.Migration):
    dependencies = [("events", "0005_seasons")]

    operations = [migrations.RunSQL(FLAG_FACES_SQL, migrations.RunSQL.noop)]
