from datetime import date

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from foyer.forms.models import Decision, Form, Submission
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    ParametersT,
    PreferenceGroup,
    RecipientRule,
)
from foyer.notifications.services import notify_members, notify_recipients
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class FormParameters(Parameters, frozen=True):
    title: str
    due_on: date | None = None


class SubmissionParameters(Parameters, frozen=True):
    title: str
    decision: Decision


def render_due(form: FormParameters, formatter: Formatter) -> Message:
    title = _("Please fill in: %(form)s") % {"form": form.title}
    # The date follows the form, which can lose it.
    if form.due_on is None:
        return Message(title, _("A form is ready for you to fill in."))
    return Message(title, _("Due %(due)s") % {"due": formatter.format_day(form.due_on)})


def render_decided(submission: SubmissionParameters, formatter: Formatter) -> Message:
    title, body = {
        Decision.APPROVED: (_("Approved: %(form)s"), _("Your submission was approved.")),
        Decision.DECLINED: (_("Declined: %(form)s"), _("Your submission was declined.")),
        Decision.SENT_BACK: (_("Sent back: %(form)s"), _("Please correct it and send it again.")),
    }[submission.decision]
    return Message(title % {"form": submission.title}, body)


def render_deleted(submission: FormParameters, formatter: Formatter) -> Message:
    title = _("Deleted: %(form)s") % {"form": submission.title}
    return Message(title, _("An administrator deleted your submission without deciding on it."))


FORM_PUBLISHED = NotificationKind(
    name="form_published",
    target_type=TargetType.FORM,
    group=PreferenceGroup.REQUESTS,
    parameters_type=FormParameters,
    render=lambda form, formatter: Message(form.title, _("A form is ready for you to fill in.")),
)
FORM_DUE = NotificationKind(
    name="form_due",
    target_type=TargetType.FORM,
    group=PreferenceGroup.REQUESTS,
    parameters_type=FormParameters,
    render=render_due,
)
SUBMISSION_DECIDED = NotificationKind(
    name="submission_decided",
    target_type=TargetType.SUBMISSION,
    group=PreferenceGroup.REQUESTS,
    parameters_type=SubmissionParameters,
    render=render_decided,
    has_email_fallback=True,
    recipient_rule=RecipientRule.MEMBER,
)
SUBMISSION_DELETED = NotificationKind(
    name="submission_deleted",
    target_type=TargetType.SUBMISSION,
    group=PreferenceGroup.REQUESTS,
    parameters_type=FormParameters,
    render=render_deleted,
    has_email_fallback=True,
    recipient_rule=RecipientRule.MEMBER,
    is_cancellation=True,
)


def notify_form_published(form: Form) -> None:
    members = form.list_invited_memberships()
    notify_members(members, FORM_PUBLISHED, form.id, FormParameters(form.title))


def notify_form_due(form: Form, members: QuerySet[Membership]) -> None:
    notify_members(members, FORM_DUE, form.id, FormParameters(form.title, form.due_on))


def notify_sender(
    submission: Submission, kind: NotificationKind[ParametersT], parameters: ParametersT
) -> None:
    """Only the sender can open a submission, so the rest of the family is not notified."""
    concerned_ids = [submission.membership_id] if submission.guardian_id else []
    notify_recipients({submission.sender_id: concerned_ids}, kind, submission.id, parameters)


def notify_submission_decided(submission: Submission) -> None:
    parameters = SubmissionParameters(submission.form_title, Decision(submission.decision))
    notify_sender(submission, SUBMISSION_DECIDED, parameters)


def notify_submission_deleted(submission: Submission) -> None:
    parameters = FormParameters(submission.form_title)
    notify_sender(submission, SUBMISSION_DELETED, parameters)
