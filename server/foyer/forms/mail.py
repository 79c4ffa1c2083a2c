"""The e-mail that notifies an administrator of a submission. It holds none of the answers."""

from django.conf import settings
from django.core.mail import EmailMessage
from django.urls import reverse

from foyer.forms.models import Form, Submission
from foyer.mail.kinds import MailKind, MailParameters
from foyer.mail.services import enqueue_mail
from foyer.tenants.queries import list_active_administrators


def prepare_reviewer_email(parameters: MailParameters) -> EmailMessage | None:
    submission = Submission.objects.filter(id=parameters["submission_id"]).first()
    reviewer = list_active_administrators().filter(id=parameters["reviewer_id"]).first()
    if submission is None or reviewer is None:
        return None
    verb = "corrected" if submission.earlier_versions.exists() else "sent"
    summary = f"{submission.sender} {verb} “{submission.form_title}”"
    if submission.guardian:
        summary += f" for {submission.membership}"
    prompt = "Read it and decide" if submission.decision else "Read it"
    url = settings.PUBLIC_URL + reverse("admin:forms_submission_change", args=[submission.id])
    return EmailMessage(
        subject=f"{submission.tenant}: {summary}",
        body=f"{summary}.\n\n{prompt}:\n{url}\n",
        to=[reviewer.email],
        headers={"Auto-Submitted": "auto-generated"},
    )


SUBMISSION_MAIL = MailKind(name="submission", prepare_message=prepare_reviewer_email)


def enqueue_reviewer_mail(form: Form, submission: Submission) -> None:
    """A submission that needs a decision goes to every administrator if none is chosen."""
    reviewers = list_active_administrators().filter(id__in=form.reviewer_ids)
    if submission.decision and not reviewers.exists():
        reviewers = list_active_administrators()
    parameter_sets = [
        {"submission_id": str(submission.id), "reviewer_id": str(reviewer_id)}
        for reviewer_id in reviewers.values_list("id", flat=True)
    ]
    enqueue_mail(SUBMISSION_MAIL, submission.tenant_id, parameter_sets)
