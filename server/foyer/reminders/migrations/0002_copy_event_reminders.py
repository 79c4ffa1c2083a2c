from django.db import migrations

# An RSVP that was too late for its default offset gets no row, so that the default applies again
# after a postponement.
COPY_OFFSETS = """
    INSERT INTO reminders_reminder
        (id, tenant_id, membership_id, target_type, target_id, offset_min, chosen_at, reminded_for)
    SELECT id, tenant_id, membership_id, 'event', event_id, COALESCE(reminder_offset_min, 0),
        updated_at, reminded_for
    FROM events_rsvp
    WHERE status IN ('going', 'waitlisted')
        AND (missed_reminder_offset_min IS NULL OR reminded_for IS NOT NULL)
"""
COPY_REPORTS = """
    INSERT INTO reminders_scheduledreminder (device_session_id, target_id, remind_at)
    SELECT report.device_session_id, rsvp.event_id, report.remind_at
    FROM events_scheduledreminder report JOIN events_rsvp rsvp ON rsvp.id = report.rsvp_id
"""


class Migration(migrations.Migration):
    dependencies = [("reminders", "0001_initial"), ("events", "0006_flag_faces")]

    operations = [migrations.RunSQL([COPY_OFFSETS, COPY_REPORTS])]
