from collections.abc import Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from foyer.forms.models import Decision, Form, FormField, Submission
from foyer.tenants.models import Membership, build_audience_filter

FORM_FIELDS = ("title", "description", "due_on")


def list_visible_forms(membership: Membership) -> QuerySet[Form]:
    return Form.objects.filter(build_audience_filter(membership), is_open=True)


def list_form_summaries(membership: Membership) -> QuerySet[Form]:
    return list_visible_forms(membership).only(*FORM_FIELDS)


def load_form_fields(form_ids: Sequence[UUID]) -> dict[UUID, list[FormField]]:
    """Return the fields by form id. `prefetch_related` would build a queryset per form."""
    fields_by_form_id: dict[UUID, list[FormField]] = {id: [] for id in form_ids}
    for field in FormField.objects.filter(form_id__in=form_ids):
        fields_by_form_id[field.form_id].append(field)
    return fields_by_form_id


def list_own_submissions(membership: Membership) -> QuerySet[Submission]:
    return Submission.objects.filter(membership_id=membership.id)


def list_due_forms(membership: Membership) -> QuerySet[Form]:
    """Return the open forms with a due date that the member has not submitted."""
    if membership.is_guardian_only:
        return Form.objects.none()
    is_submitted = Exists(list_own_submissions(membership).filter(form_id=OuterRef("id")))
    return list_visible_forms(membership).filter(~is_submitted, due_on__isnull=False)


def list_submission_summaries(membership: Membership) -> QuerySet[Submission]:
    return list_own_submissions(membership).only(
        "form", "form_title", "status", "submitted_at", "decision"
    )


def list_correction_forms(membership: Membership, submission: Submission) -> QuerySet[Form]:
    """Return the submission's form if the member may still correct it, even once it is closed."""
    return Form.objects.filter(build_audience_filter(membership)).filter(submissions=submission)


def find_correction_form(membership: Membership, submission: Submission) -> Form | None:
    if submission.decision != Decision.SENT_BACK:
        return None
    return list_correction_forms(membership, submission).only(*FORM_FIELDS).first()
