"""Sending, correcting, deciding and deleting submissions."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError, RateLimitError
from foyer.core.writes import Values, lock_row, require_field_names, save_values
from foyer.forms import notifications, queries
from foyer.forms.answers import assign_answers, compute_answers_digest
from foyer.forms.mail import enqueue_reviewer_mail
from foyer.forms.models import (
    FINAL_DECISIONS,
    OPEN_DECISIONS,
    Decision,
    Form,
    Submission,
    SubmissionVersion,
)
from foyer.forms.versions import compute_form_version
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import include_guardians
from foyer.uploads.models import Upload
from foyer.uploads.services import delete_uploads

MAX_DAILY_SUBMISSION_COUNT = 200
MAX_EARLIER_VERSION_COUNT = 50
VERSION_FIELDS = (
    "questions",
    "answers",
    "submitted_at",
    "decision",
    "decision_note",
    "decided_by_id",
    "decided_at",
)


def publish_submission_update(submission: Submission) -> None:
    publish_update(TargetType.SUBMISSION, submission.id, [submission.sender_id])
    if submission.form_id:
        publish_update(
            TargetType.FORM, submission.form_id, include_guardians([submission.membership_id])
        )


def enforce_daily_limit(membership: Membership) -> None:
    """Call after the insert, in its transaction."""
    since = timezone.now() - timedelta(days=1)
    recent_submissions = queries.list_own_submissions(membership).filter(submitted_at__gt=since)
    if recent_submissions.count() > MAX_DAILY_SUBMISSION_COUNT:
        detail = _("You’ve sent a lot of forms today. Try again tomorrow.")
        raise RateLimitError("submission_limit_reached", detail)


def is_repeated_request(submission: Submission, revision: int, answers_digest: str) -> bool:
    is_resent = submission.decision == Decision.SENT_BACK and revision > submission.revision
    return answers_digest == submission.answers_digest and not is_resent


def is_replaceable(submission: Submission) -> bool:
    """Once its form is closed, a submission can change only after being sent back."""
    if submission.earlier_versions.count() >= MAX_EARLIER_VERSION_COUNT:
        return False
    if submission.decision == Decision.SENT_BACK:
        return True
    is_form_open = Form.objects.filter(submissions=submission, is_open=True).exists()
    return is_form_open and submission.decision not in FINAL_DECISIONS


def archive_current_version(submission: Submission, revision: int) -> None:
    """Keep the version that `revision` is about to replace, or raise if it may not replace it."""
    if revision <= submission.revision or not is_replaceable(submission):
        detail = _("Your earlier answers have arrived, and can no longer be changed.")
        raise ConflictError("already_submitted", detail)
    values = {name: getattr(submission, name) for name in VERSION_FIELDS}
    SubmissionVersion.objects.create(submission=submission, **values)


def write_version(
    submission: Submission, form: Form, answers: Mapping[str, Any], form_version: str | None
) -> None:
    """Answers to an earlier `form_version` are accepted while they are valid for `form`."""
    fields = list(form.fields.all())
    try:
        assign_answers(submission, fields, answers)
    except ValidationError as error:
        if form_version in (None, compute_form_version(fields)):
            raise
        detail = _("This form has changed. Check your answers.")
        raise ConflictError("form_changed", detail) from error
    submission.form_id, submission.form_title = form.id, form.title
    submission.submitted_at = timezone.now()
    if form.requires_decision or submission.decision:
        submission.decision, submission.decision_note = Decision.PENDING, ""
        submission.decided_by, submission.decided_at = None, None
    submission.save()
    enqueue_reviewer_mail(form, submission)
    publish_submission_update(submission)


@transaction.atomic
def submit_form(
    actor: Membership,
    form_id: UUID,
    answers: Mapping[str, Any],
    client_id: UUID | None = None,
    form_version: str | None = None,
    revision: int | None = None,
    membership_id: UUID | None = None,
) -> Submission:
    """Create the submission `client_id`, or give it a new version if `revision` is higher.

    A new version corrects a submission that was sent back, or whose response was lost.
    `membership_id` is the dependant for whom `actor` sends it, if any.
    """
    member = actor.get_family_member(membership_id)
    guardian = None if member == actor else actor
    # Claim the id first: a repeated request waits for the original and returns its submission,
    # even if the form has changed since.
    own_submissions = queries.list_own_submissions(actor).filter(membership=member)
    submission, is_created = get_or_create_by_client_id(
        own_submissions.select_for_update(no_key=True),
        client_id,
        membership=member,
        guardian=guardian,
    )
    answers_digest = compute_answers_digest(answers)
    if is_created:
        enforce_daily_limit(actor)
        forms = queries.list_submittable_forms(member)
    elif revision is None or is_repeated_request(submission, revision, answers_digest):
        return submission
    else:
        archive_current_version(submission, revision)
        forms = queries.list_correction_forms(actor, submission)
    submission.revision, submission.answers_digest = revision or 1, answers_digest
    form = get_object_or_404(forms.only("title", "requires_decision", "reviewer_ids"), id=form_id)
    write_version(submission, form, answers, form_version)
    return submission


@transaction.atomic
def decide_submission(
    actor: Membership, submission_id: UUID, changes: Values, expected_revision: int | None = None
) -> None:
    """Set `decision` and `decision_note`. `expected_revision` is the one that `actor` has read."""
    require_field_names(changes, ["decision", "decision_note"])
    submission = lock_row(Submission.objects.exclude(decision=""), submission_id)
    if expected_revision not in (None, submission.revision):
        raise ConflictError(
            "submission_changed", "The member has sent new answers. Reload the page."
        )
    if changes.get("decision", submission.decision) in ("", Decision.PENDING):
        raise ValidationError({"decision": "Choose a decision."})
    if all(getattr(submission, name) == value for name, value in changes.items()):
        return
    submission.decided_by, submission.decided_at = actor, timezone.now()
    save_values(submission, changes)
    notifications.notify_submission_decided(submission)
    publish_submission_update(submission)


@transaction.atomic
def delete_submission(submission_id: UUID) -> None:
    """Delete every version, with its attachments."""
    submission = lock_row(Submission.objects.all(), submission_id)
    if submission.decision in OPEN_DECISIONS:
        notifications.notify_submission_deleted(submission)
    publish_submission_update(submission)
    publish_withdrawal(submission.id, [submission.sender_id])
    delete_uploads(Upload.objects.filter(parent_id=submission.id))
    submission.delete()
