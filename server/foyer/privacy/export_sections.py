"""The tables and columns that a data export lists for each membership."""

from dataclasses import dataclass, field
from typing import Any

from django.db.models import Q

from foyer.assets.models import Asset, AssetAssignment
from foyer.bookings.models import Booking
from foyer.calendar_feed.models import CalendarFeed
from foyer.challenges.models import ChallengeEntry, ChallengeParticipant
from foyer.events.models import Attendance, DutyClaim, Rsvp
from foyer.forms.models import Submission, SubmissionVersion
from foyer.knowledge.models import ArticleConfirmation
from foyer.meetings.models import ActionItem, MeetingResponse
from foyer.news.models import PostRead
from foyer.notifications.models import MutedKind
from foyer.reminders.models import Reminder
from foyer.tasks.models import Task
from foyer.tenants.models import Guardianship, Leadership, Membership, TenantModel
from foyer.visits.models import Visit


@dataclass(frozen=True)
class ExportSection:
    model: type[TenantModel]
    columns: tuple[str, ...]
    membership_field: str = "membership"
    condition: Q = field(default_factory=Q)

    def list_rows(self, membership: Membership) -> list[dict[str, Any]]:
        rows = self.model.objects.filter(self.condition, **{self.membership_field: membership})
        return list(rows.values(*self.columns))


VERSION_COLUMNS = ("questions", "answers", "submitted_at", "decision", "decision_note")

EXPORT_SECTIONS = {
    "guardians": ExportSection(Guardianship, ("guardian__name",), "dependant"),
    "dependants": ExportSection(Guardianship, ("dependant__name",), "guardian"),
    "led_groups": ExportSection(Leadership, ("group__name",)),
    "event_replies": ExportSection(
        Rsvp,
        ("event__title", "event__starts_at", "status", "note", "updated_at"),
    ),
    "attendance": ExportSection(Attendance, ("event__title", "event__starts_at")),
    "duties": ExportSection(
        DutyClaim, ("duty__title", "duty__event__title", "duty__event__starts_at")
    ),
    "meeting_replies": ExportSection(
        MeetingResponse, ("meeting__title", "meeting__starts_at", "status")
    ),
    "action_items": ExportSection(ActionItem, ("meeting__title", "text"), "assignee"),
    "tasks": ExportSection(
        Task,
        (
            "title",
            "notes",
            "assigned_title",
            "assigned_notes",
            "due_at",
            "due_on",
            "source",
            "done",
            "completed_at",
            "deleted_at",
        ),
    ),
    "bookings": ExportSection(Booking, ("resource__name", "starts_at", "ends_at", "status")),
    "posts_read": ExportSection(PostRead, ("post__title", "read_at")),
    "articles_confirmed": ExportSection(ArticleConfirmation, ("article__title", "confirmed_at")),
    "calendar_feed": ExportSection(CalendarFeed, ("created_at", "last_fetched_at")),
    "form_submissions": ExportSection(
        Submission, ("form_title", *VERSION_COLUMNS), condition=Q(guardian=None)
    ),
    "earlier_form_submissions": ExportSection(
        SubmissionVersion,
        ("submission__form_title", *VERSION_COLUMNS),
        "submission__membership",
        Q(submission__guardian=None),
    ),
    # Only its sender reads a submission's answers.
    "forms_sent_by_guardians": ExportSection(
        Submission, ("form_title", "submitted_at"), condition=~Q(guardian=None)
    ),
    "forms_sent_for_dependants": ExportSection(
        Submission, ("membership__name", "form_title", *VERSION_COLUMNS), "guardian"
    ),
    "earlier_forms_sent_for_dependants": ExportSection(
        SubmissionVersion, ("submission__form_title", *VERSION_COLUMNS), "submission__guardian"
    ),
    "assets": ExportSection(Asset, ("tag", "name", "condition", "due_back"), "assignee"),
    "asset_history": ExportSection(
        AssetAssignment, ("asset__tag", "asset__name", "assigned_at", "returned_at")
    ),
    "visits_hosted": ExportSection(
        Visit, ("visitor_name", "company", "status", "expected_at", "arrived_at", "left_at"), "host"
    ),
    "challenges": ExportSection(ChallengeParticipant, ("challenge__title", "total")),
    "challenge_entries": ExportSection(
        ChallengeEntry, ("challenge__title", "day", "value", "source")
    ),
    "reminders": ExportSection(Reminder, ("target_type", "target_id", "offset_min")),
    "muted_notifications": ExportSection(MutedKind, ("kind", "is_email_only")),
}
