"""A new relation to Membership or User fails here until its deletion and export are decided."""

from foyer.accounts.models import User
from foyer.privacy.export_sections import EXPORT_SECTIONS
from foyer.tenants.models import Membership

EXPECTED_DELETION_RULES = {
    "accounts.DeviceSession.user": "CASCADE",
    "admin.LogEntry.user": "CASCADE",
    # The organisation's own records stay, without the person.
    "assets.Asset.assignee": "SET_NULL",
    "forms.Submission.decided_by": "SET_NULL",
    "forms.SubmissionVersion.decided_by": "SET_NULL",
    "meetings.ActionItem.assignee": "SET_NULL",
    "visits.KioskDevice.created_by": "SET_NULL",
    # end_membership frees these first.
    "bookings.Booking.membership": "CASCADE",
    "events.DutyClaim.membership": "CASCADE",
    "events.Rsvp.membership": "CASCADE",
    # Their services delete the stored files first.
    "feedback.Feedback.user": "CASCADE",
    "uploads.Upload.membership": "CASCADE",
    "assets.AssetAssignment.membership": "CASCADE",
    "calendar_feed.CalendarFeed.membership": "CASCADE",
    "challenges.ChallengeEntry.membership": "CASCADE",
    "challenges.ChallengeParticipant.membership": "CASCADE",
    "forms.Submission.guardian": "CASCADE",
    "events.Attendance.membership": "CASCADE",
    "forms.Submission.membership": "CASCADE",
    "knowledge.ArticleConfirmation.membership": "CASCADE",
    "meetings.MeetingResponse.membership": "CASCADE",
    "members.Invitation.membership": "CASCADE",
    "news.PostRead.membership": "CASCADE",
    "notifications.MutedKind.membership": "CASCADE",
    "notifications.NotificationRecord.membership": "CASCADE",
    "notifications.PushToken.user": "CASCADE",
    "privacy.DeletionRequest.user": "CASCADE",
    "reminders.Reminder.membership": "CASCADE",
    "tasks.Task.membership": "CASCADE",
    "tenants.Guardianship.dependant": "CASCADE",
    "tenants.Guardianship.guardian": "CASCADE",
    "tenants.Leadership.membership": "CASCADE",
    "tenants.Membership.invited_user": "SET_NULL",
    "tenants.Membership.user": "CASCADE",
    "visits.Visit.host": "CASCADE",
}
LABELS_WITHOUT_EXPORT_SECTION = {
    "members.Invitation",  # Delivery state only.
    "notifications.NotificationRecord",  # Exported as rendered text.
    "uploads.Upload",  # Exported as files.
    "visits.KioskDevice",  # The organisation's device.
}


def list_relations(model):
    fields = model._meta.get_fields(include_hidden=True)
    return [field for field in fields if field.auto_created and not field.concrete]


def test_every_relation_has_a_deletion_rule():
    deletion_rules = {
        str(relation.field): relation.on_delete.__name__
        for relation in [*list_relations(Membership), *list_relations(User)]
    }

    assert deletion_rules == EXPECTED_DELETION_RULES


def test_every_membership_relation_is_exported_or_listed():
    related_labels = {relation.related_model._meta.label for relation in list_relations(Membership)}
    exported_labels = {section.model._meta.label for section in EXPORT_SECTIONS.values()}

    assert related_labels - exported_labels == LABELS_WITHOUT_EXPORT_SECTION
